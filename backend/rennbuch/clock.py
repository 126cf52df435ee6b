"""Timestamps are UTC with millisecond precision, which is all that JavaScript clients keep."""

from datetime import UTC, datetime


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def format_timestamp(value: datetime) -> str:
    """Returns the format of JavaScript's `Date.toISOString`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
