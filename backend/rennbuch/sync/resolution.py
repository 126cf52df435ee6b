"""The last-write-wins rules, free of I/O."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from rennbuch.clock import format_timestamp
from rennbuch.sync.schemas import PushStatus, RejectionCode

# A client's estimate of the server clock is off by up to its request timeout.
CLOCK_TOLERANCE = timedelta(seconds=60)
TIMESTAMP_RESOLUTION = timedelta(milliseconds=1)
PURCHASE_FIELDS = ("orderId", "orderNumber", "priceCents", "quantity")


@dataclass(slots=True)
class RecordVersion:
    """A record as pushed or stored; the fields are RecordRow's columns. A deletion has no data."""

    id: str
    updated_at: datetime
    data: dict[str, Any] | None = None
    vehicle_id: str | None = None
    attachment_id: str | None = None
    capped_updated_at: datetime | None = None
    revision: int = 0

    @property
    def deleted_at(self) -> datetime | None:
        return self.updated_at if self.data is None else None


@dataclass(slots=True)
class Resolution:
    status: PushStatus
    code: RejectionCode | None = None
    version_to_write: RecordVersion | None = None
    is_data_amended: bool = False


def calculate_next_timestamp(stored: RecordVersion | None, now: datetime) -> datetime:
    """Returns `now`, or the first timestamp after the stored version's if that is later."""
    return now if stored is None else max(now, stored.updated_at + TIMESTAMP_RESOLUTION)


def amend_data(
    data: dict[str, Any], stored: RecordVersion | None, updated_at: datetime
) -> dict[str, Any]:
    """Returns `data` with the values that a write cannot clear, or `data` itself if it has them."""
    stored_data = stored.data if stored and stored.data else {}
    if "createdAt" in data and data["createdAt"] is None:
        data = data | {"createdAt": stored_data.get("createdAt") or format_timestamp(updated_at)}
    if stored_data.get("orderId") and data["orderId"] != stored_data["orderId"]:
        # The part was edited on a phone that had not yet pulled its purchase.
        state = "purchased" if data["state"] == "planned" else data["state"]
        data = data | {name: stored_data[name] for name in PURCHASE_FIELDS} | {"state": state}
    return data


def resolve_write(
    pushed: RecordVersion, stored: RecordVersion | None, *, now: datetime, is_vehicle_deleted: bool
) -> Resolution:
    updated_at = pushed.updated_at
    capped_updated_at = stored.capped_updated_at if stored else None
    is_capped_retry = updated_at == capped_updated_at
    latest_timestamp = calculate_next_timestamp(stored, now)
    if updated_at > max(now + CLOCK_TOLERANCE, latest_timestamp):
        updated_at, capped_updated_at = latest_timestamp, pushed.updated_at

    data = None if pushed.data is None else amend_data(pushed.data, stored, updated_at)
    is_data_amended = data is not pushed.data

    if stored is not None:
        if data is None and stored.data is None:
            return Resolution("applied")
        if (is_capped_retry or updated_at == stored.updated_at) and data == stored.data:
            return Resolution("applied", is_data_amended=is_data_amended)
        if is_capped_retry or updated_at <= stored.updated_at:
            return Resolution("superseded")
    if is_vehicle_deleted:
        return Resolution("conflict", "vehicle_deleted")
    if stored is not None and stored.data is None:
        return Resolution("conflict", "record_deleted")

    version = RecordVersion(
        pushed.id, updated_at, data, pushed.vehicle_id, pushed.attachment_id, capped_updated_at
    )
    return Resolution("applied", version_to_write=version, is_data_amended=is_data_amended)
