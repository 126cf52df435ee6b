"""Catalog parts and CSV imports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # The columns that a listing filters and sorts on come first: they are the cheapest to read.
    op.create_table(
        "catalog_parts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("price_cents", sa.Integer, nullable=False),
        sa.Column("stock_on_hand", sa.Integer, nullable=False),
        sa.Column("reserved_quantity", sa.Integer, nullable=False),
        sa.Column("attribute_total", sa.Integer, nullable=False),
        sa.Column("power_delta_kw", sa.Double, nullable=False),
        sa.Column("torque_delta_nm", sa.Double, nullable=False),
        sa.Column("is_listed", sa.Boolean, nullable=False),
        sa.Column("system", sa.Text, nullable=False),
        sa.Column("search_text", sa.Text, nullable=False),
        sa.Column("sku", sa.Text, nullable=False, unique=True),
        sa.Column("brand", sa.Text, nullable=False),
        sa.Column("name_en", sa.Text, nullable=False),
        sa.Column("name_fr", sa.Text, nullable=False),
        sa.Column("description_en", sa.Text, nullable=False),
        sa.Column("description_fr", sa.Text, nullable=False),
        sa.Column("attribute_deltas", JSONB, nullable=False),
        sa.Column("exclusive_group", sa.Text),
        sa.Column("required_groups", ARRAY(sa.Text), nullable=False),
        sa.Column("image_file_name", sa.Text),
        sa.Column("fitment_keys", ARRAY(sa.Text), nullable=False),
        sa.CheckConstraint("price_cents > 0", name="price_cents"),
        sa.CheckConstraint("stock_on_hand >= 0", name="stock_on_hand"),
        sa.CheckConstraint("reserved_quantity >= 0", name="reserved_quantity"),
    )
    op.create_index(
        "ix_catalog_parts_fitment_keys", "catalog_parts", ["fitment_keys"], postgresql_using="gin"
    )
    op.create_table(
        "catalog_imports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("file_name", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("progress_percent", sa.Integer, nullable=False),
        sa.Column("report", JSONB),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("catalog_imports")
    op.drop_table("catalog_parts")
