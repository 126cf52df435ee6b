"""Orders and their items."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("number", sa.Integer, sa.Identity(start=1001), nullable=False, unique=True),
        sa.Column("idempotency_key", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("failure_reason", sa.Text),
        sa.Column("payment_method", sa.Text, nullable=False),
        sa.Column("approval_url", sa.Text),
        sa.Column("locale", sa.Text, nullable=False),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id")),
        sa.Column("vehicle_id", sa.Text),
        sa.Column("vehicle_name", sa.Text),
        sa.Column("shipping_address", JSONB),
        sa.Column("province", sa.Text, nullable=False),
        sa.Column("subtotal_cents", sa.BigInteger, nullable=False),
        sa.Column("shipping_cents", sa.Integer, nullable=False),
        sa.Column("taxes", JSONB, nullable=False),
        sa.Column("total_cents", sa.BigInteger, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("paid_at", TIMESTAMP),
        sa.Column("refund_requested_at", TIMESTAMP),
        sa.Column("refunded_at", TIMESTAMP),
        sa.Column("reconcile_at", TIMESTAMP),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    op.create_index("ix_orders_user_id_number", "orders", ["user_id", "number"])
    op.create_index("ix_orders_status_number", "orders", ["status", "number"])
    op.create_index(
        "ix_orders_pending_user_id",
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_orders_reconcile_at",
        "orders",
        ["reconcile_at"],
        postgresql_where=sa.text("reconcile_at IS NOT NULL"),
    )
    op.create_table(
        "order_items",
        sa.Column(
            "order_id", sa.Uuid, sa.ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("part_id", sa.Uuid, sa.ForeignKey("catalog_parts.id"), primary_key=True),
        sa.Column("line_index", sa.Integer, nullable=False),
        sa.Column("sku", sa.Text, nullable=False),
        sa.Column("name_en", sa.Text, nullable=False),
        sa.Column("name_fr", sa.Text, nullable=False),
        sa.Column("price_cents", sa.Integer, nullable=False),
        sa.Column("quantity", sa.Integer, nullable=False),
        sa.CheckConstraint("quantity > 0", name="quantity"),
    )


def downgrade() -> None:
    op.drop_table("order_items")
    op.drop_table("orders")
