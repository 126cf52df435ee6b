"""Timestamps are UTC with millisecond precision, which is all that JavaScript clients keep."""

from datetime import UTC, datetime, timedelta


def normalize_timestamp(value: datetime) -> datetime:
    value = value.astimezone(UTC)
    excess_microseconds = value.microsecond % 1000
    return value - timedelta(microseconds=excess_microseconds) if excess_microseconds else value


def get_current_time() -> datetime:
    return normalize_timestamp(datetime.now(UTC))


def format_timestamp(value: datetime) -> str:
    """Returns the format of JavaScript's `Date.toISOString`."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
