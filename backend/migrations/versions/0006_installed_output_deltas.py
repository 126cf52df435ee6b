"""Build parts get generated columns with the power and torque that they add while installed."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

FIELD_NAMES_BY_COLUMN = {
    "installed_power_delta_kw": "powerDeltaKw",
    "installed_torque_delta_nm": "torqueDeltaNm",
}


def upgrade() -> None:
    for column_name, field_name in FIELD_NAMES_BY_COLUMN.items():
        expression = (
            f"CASE WHEN data ->> 'state' = 'installed' THEN (data ->> '{field_name}')::float8 END"
        )
        op.add_column(
            "build_part_records",
            sa.Column(column_name, sa.Double(), sa.Computed(expression, persisted=True)),
        )


def downgrade() -> None:
    for column_name in FIELD_NAMES_BY_COLUMN:
        op.drop_column("build_part_records", column_name)
