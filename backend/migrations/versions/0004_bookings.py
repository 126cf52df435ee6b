"""Partner garages, their logins and schedules, and bookings."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

TIMESTAMP = sa.DateTime(timezone=True)


def create_garage_id_column(*, primary_key: bool) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey("partner_garages.id")
    return sa.Column("garage_id", sa.Uuid, foreign_key, nullable=False, primary_key=primary_key)


def upgrade() -> None:
    op.create_table(
        "partner_garages",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("city", sa.Text, nullable=False),
        sa.Column("phone", sa.Text, nullable=False),
        sa.Column("email", sa.Text, nullable=False),
        sa.Column("locale", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("is_listed", sa.Boolean, nullable=False),
    )
    op.create_table(
        "garage_logins",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        create_garage_id_column(primary_key=False),
    )
    op.create_index("ix_garage_logins_garage_id", "garage_logins", ["garage_id"])
    op.create_table(
        "weekly_slots",
        create_garage_id_column(primary_key=True),
        sa.Column("weekday", sa.Integer, primary_key=True),
        sa.Column("time", sa.Time, primary_key=True),
        sa.CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
    )
    op.create_table(
        "slot_overrides",
        create_garage_id_column(primary_key=True),
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("time", sa.Time, primary_key=True),
        sa.Column("is_open", sa.Boolean, nullable=False),
    )
    op.create_table(
        "garage_closures",
        create_garage_id_column(primary_key=True),
        sa.Column("first_date", sa.Date, primary_key=True),
        sa.Column("last_date", sa.Date, primary_key=True),
        sa.CheckConstraint("first_date <= last_date", name="date_order"),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("idempotency_key", sa.Text, nullable=False),
        create_garage_id_column(primary_key=False),
        sa.Column("slot_start", TIMESTAMP, nullable=False),
        sa.Column("service_type", sa.Text, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("vehicle_id", sa.Text, nullable=False),
        sa.Column("vehicle_name", sa.Text, nullable=False),
        sa.Column("garage_note", sa.Text, nullable=False),
        sa.Column("requested_at", TIMESTAMP, nullable=False),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    op.create_index("ix_bookings_garage_id_slot_start", "bookings", ["garage_id", "slot_start"])
    op.create_index(
        "ix_bookings_active_slot",
        "bookings",
        ["slot_start", "garage_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('requested', 'confirmed')"),
    )


def downgrade() -> None:
    for table_name in (
        "bookings",
        "garage_closures",
        "slot_overrides",
        "weekly_slots",
        "garage_logins",
        "partner_garages",
    ):
        op.drop_table(table_name)
