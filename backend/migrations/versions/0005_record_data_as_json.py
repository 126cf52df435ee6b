"""Stores the data of synced records as json, which is faster to write and to read whole."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"

RECORD_TABLES = (
    "vehicle_records",
    "build_part_records",
    "track_records",
    "lap_records",
    "service_entry_records",
    "booking_records",
)


def upgrade() -> None:
    for table_name in RECORD_TABLES:
        op.alter_column(table_name, "data", type_=sa.JSON)


def downgrade() -> None:
    for table_name in RECORD_TABLES:
        op.alter_column(table_name, "data", type_=JSONB)
