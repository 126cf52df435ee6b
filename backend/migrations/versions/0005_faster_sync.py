"""Synced records get json data, bytewise ids, and a revision index that only pulls can use."""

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


def alter_record_tables(
    data_type: type[sa.JSON], id_collation: str, index_condition: sa.TextClause | None
) -> None:
    for table_name in RECORD_TABLES:
        index_name = f"ix_{table_name}_revision"
        op.drop_index(index_name)
        op.alter_column(table_name, "data", type_=data_type)
        op.alter_column(table_name, "id", type_=sa.Text(collation=id_collation))
        op.create_index(
            index_name, table_name, ["user_id", "revision"], postgresql_where=index_condition
        )


def upgrade() -> None:
    alter_record_tables(sa.JSON, "C", sa.text("revision > 0"))


def downgrade() -> None:
    alter_record_tables(JSONB, "default", None)
