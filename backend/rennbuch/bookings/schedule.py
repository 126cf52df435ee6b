"""Expands a garage's weekly slots, overrides and closures into instants. Does no I/O."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

MIN_LEAD_TIME = timedelta(hours=2)
BOOKING_WINDOW_DAYS = 42
# Most garages share their time zone and their hours, and so their conversions.
CONVERSION_CACHE_SIZE = 2048


def iterate_dates(first_date: date, day_count: int) -> Iterator[date]:
    return (first_date + timedelta(days=offset) for offset in range(day_count))


@lru_cache(CONVERSION_CACHE_SIZE)
def convert_to_utc(local_date: date, local_time: time, time_zone: ZoneInfo) -> datetime | None:
    """Returns None for a time that a DST change skips, and the first of a time that it repeats."""
    instant = datetime.combine(local_date, local_time, time_zone).astimezone(UTC)
    return instant if instant.astimezone(time_zone).time() == local_time else None


@dataclass
class Schedule:
    time_zone: ZoneInfo
    # Indexed by weekday; Monday is 0.
    weekly_times: list[set[time]] = field(default_factory=lambda: [set() for _ in range(7)])
    # Whether the slot at a date and time is open, regardless of `weekly_times`.
    overrides: dict[date, dict[time, bool]] = field(default_factory=dict)
    # Inclusive date ranges. A closure takes precedence over an override.
    closures: list[tuple[date, date]] = field(default_factory=list)

    def is_closed_on(self, local_date: date) -> bool:
        return any(first <= local_date <= last for first, last in self.closures)

    def get_slots(self, local_date: date) -> dict[datetime, bool]:
        """Returns whether each slot of `local_date` is open, by UTC start in ascending order."""
        if self.is_closed_on(local_date):
            return {}
        is_open_by_time = dict.fromkeys(self.weekly_times[local_date.weekday()], True)
        for local_time, is_open in self.overrides.get(local_date, {}).items():
            if is_open or local_time in is_open_by_time:
                is_open_by_time[local_time] = is_open
        return {
            slot_start: is_open
            for local_time, is_open in sorted(is_open_by_time.items())
            if (slot_start := convert_to_utc(local_date, local_time, self.time_zone))
        }

    def list_bookable_slots(self, now: datetime) -> list[datetime]:
        """Returns the UTC starts of the booking window's open slots, occupied ones included."""
        today = now.astimezone(self.time_zone).date()
        earliest_start = now + MIN_LEAD_TIME
        return [
            slot_start
            for local_date in iterate_dates(today, BOOKING_WINDOW_DAYS)
            for slot_start, is_open in self.get_slots(local_date).items()
            if is_open and slot_start >= earliest_start
        ]
