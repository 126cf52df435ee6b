"""Accounts, rate limits, the outbox, attachments and synced records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

RECORD_TABLES = (
    "vehicle_records",
    "build_part_records",
    "track_records",
    "lap_records",
    "service_entry_records",
    "booking_records",
)
TIMESTAMP = sa.DateTime(timezone=True)


def create_user_reference() -> sa.ForeignKey:
    return sa.ForeignKey("users.id", ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("password_hash", sa.Text, nullable=False),
        sa.Column("role", sa.Text, nullable=False),
        sa.Column("locale", sa.Text, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("restore_id", sa.BigInteger, nullable=False),
        sa.Column("data_epoch", sa.Integer, nullable=False),
        sa.Column("data_erased_at", TIMESTAMP),
    )
    op.create_table(
        "login_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, create_user_reference(), nullable=False, index=True),
        sa.Column("exchanged_token_id", sa.Uuid),
        sa.Column("expires_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text, primary_key=True),
        sa.Column("request_count", sa.Integer, nullable=False),
        sa.Column("resets_at", TIMESTAMP, nullable=False, index=True),
    )
    op.create_table(
        "outbox_jobs",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("payload", JSONB, nullable=False),
        sa.Column("user_id", sa.Uuid, create_user_reference(), index=True),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("next_attempt_at", TIMESTAMP, index=True),
        sa.Column("last_error", sa.Text),
    )
    op.create_table(
        "attachments",
        sa.Column("user_id", sa.Uuid, create_user_reference(), primary_key=True),
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("storage_path", sa.Text, nullable=False),
        sa.Column("content_type", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("unreferenced_since", TIMESTAMP),
    )
    for table_name in RECORD_TABLES:
        op.create_table(
            table_name,
            sa.Column("user_id", sa.Uuid, primary_key=True),
            sa.Column("id", sa.Text, primary_key=True),
            sa.Column("revision", sa.BigInteger, nullable=False),
            sa.Column("updated_at", TIMESTAMP, nullable=False),
            sa.Column("deleted_at", TIMESTAMP),
            sa.Column("capped_updated_at", TIMESTAMP),
            sa.Column("data", JSONB),
            sa.Column("vehicle_id", sa.Text),
            sa.Column("attachment_id", sa.Text),
            sa.Index(f"ix_{table_name}_revision", "user_id", "revision"),
        )


def downgrade() -> None:
    for table_name in (
        *RECORD_TABLES,
        "attachments",
        "outbox_jobs",
        "rate_limit_counters",
        "login_sessions",
        "users",
    ):
        op.drop_table(table_name)
