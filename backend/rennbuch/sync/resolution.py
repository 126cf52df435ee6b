"""The last-write-wins rules, free of I/O. Timestamps are `IsoTimestamp` text."""

from dataclasses import dataclass, replace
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
    updated_at: str
    data: dict[str, Any] | None = None
    vehicle_id: str | None = None
    attachment_id: str | None = None
    capped_updated_at: str | None = None
    revision: int = 0

    @property
    def deleted_at(self) -> str | None:
        return self.updated_at if self.data is None else None


@dataclass(slots=True)
class Resolution:
    status: PushStatus
    code: RejectionCode | None = None
    version_to_write: RecordVersion | None = None
    is_data_amended: bool = False


def shift_timestamp(timestamp: str, offset: timedelta) -> str:
    return format_timestamp(datetime.fromisoformat(timestamp) + offset)


def calculate_next_timestamp(stored: RecordVersion | None, now: str) -> str:
    """Returns `now`, or the first timestamp after the stored version's if that is later."""
    if stored is None or stored.updated_at < now:
        return now
    return shift_timestamp(stored.updated_at, TIMESTAMP_RESOLUTION)


def is_too_far_ahead(updated_at: str, stored: RecordVersion | None, now: str) -> bool:
    return updated_at > now and updated_at > max(
        shift_timestamp(now, CLOCK_TOLERANCE), calculate_next_timestamp(stored, now)
    )


def amend_data(
    data: dict[str, Any], stored: RecordVersion | None, updated_at: str
) -> dict[str, Any]:
    """Returns `data` with the values that a write cannot clear, or `data` itself if it has them."""
    stored_data = stored.data if stored and stored.data else {}
    if "createdAt" in data and data["createdAt"] is None:
        data = data | {"createdAt": stored_data.get("createdAt") or updated_at}
    if stored_data.get("orderId") and data["orderId"] != stored_data["orderId"]:
        # The part was edited on a phone that had not yet pulled its purchase.
        state = "purchased" if data["state"] == "planned" else data["state"]
        data = data | {name: stored_data[name] for name in PURCHASE_FIELDS} | {"state": state}
    return data


def resolve_write(
    pushed: RecordVersion, stored: RecordVersion | None, *, now: str, is_vehicle_deleted: bool
) -> Resolution:
    updated_at = pushed.updated_at
    capped_updated_at = stored.capped_updated_at if stored else None
    is_capped_retry = updated_at == capped_updated_at
    if is_too_far_ahead(updated_at, stored, now):
        updated_at, capped_updated_at = calculate_next_timestamp(stored, now), pushed.updated_at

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

    version = pushed
    if is_data_amended or capped_updated_at:
        version = replace(
            pushed, updated_at=updated_at, data=data, capped_updated_at=capped_updated_at
        )
    return Resolution("applied", version_to_write=version, is_data_amended=is_data_amended)
