from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Computed, Double, Index, Text, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from rennbuch.database import Base


class RecordRow(Base):
    """The columns of every synced record's table. A tombstone has `deleted_at` and no `data`."""

    __abstract__ = True

    # No foreign key: a writer holds the user's row lock, and a check per row slows a push.
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Compared byte by byte, which is faster than by the database's locale.
    id: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # The last future `updatedAt` that was capped, which identifies a retry of that write.
    capped_updated_at: Mapped[datetime | None]
    # Not jsonb, which PostgreSQL would convert on every push and back on every pull.
    data: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # Copied from `data` for cascading deletion.
    vehicle_id: Mapped[str | None]
    attachment_id: Mapped[str | None]

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        # Every row meets the condition. It keeps the planner from using this index to look up an
        # id, which reads all rows of the account.
        index_name = f"ix_{cls.__tablename__}_revision"
        return (Index(index_name, "user_id", "revision", postgresql_where=text("revision > 0")),)


class VehicleRow(RecordRow):
    __tablename__ = "vehicle_records"


def compute_installed_value(field_name: str) -> Computed:
    """Generates a number from a field of a part's `data`, or null unless the part is installed."""
    return Computed(
        f"CASE WHEN data ->> 'state' = 'installed' THEN (data ->> '{field_name}')::float8 END",
        persisted=True,
    )


class BuildPartRow(RecordRow):
    __tablename__ = "build_part_records"

    # Stored, so that a sum over an account's parts parses no JSON.
    installed_power_delta_kw: Mapped[float | None] = mapped_column(
        Double, compute_installed_value("powerDeltaKw")
    )
    installed_torque_delta_nm: Mapped[float | None] = mapped_column(
        Double, compute_installed_value("torqueDeltaNm")
    )


class TrackRow(RecordRow):
    __tablename__ = "track_records"


class LapRow(RecordRow):
    __tablename__ = "lap_records"


class ServiceEntryRow(RecordRow):
    __tablename__ = "service_entry_records"


class BookingRow(RecordRow):
    __tablename__ = "booking_records"
