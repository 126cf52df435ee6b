"""One week of a garage's slots and bookings, as the back office displays it."""

from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.bookings.models import Booking, PartnerGarage
from rennbuch.bookings.queries import match_upcoming
from rennbuch.bookings.schedule import Schedule, iterate_dates
from rennbuch.clock import get_current_time

DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class CalendarSlot:
    time: time
    is_open: bool
    booking_id: UUID | None


@dataclass(frozen=True)
class CalendarDay:
    date: date
    is_closed: bool
    slots: list[CalendarSlot]


async def load_calendar_week(
    session: AsyncSession, garage: PartnerGarage, schedule: Schedule, first_date: date
) -> list[CalendarDay]:
    """Omits past slots. A booking appears even if its slot has since been removed or closed."""
    bookings = await session.execute(
        select(Booking.slot_start, Booking.id).where(
            Booking.garage_id == garage.id, match_upcoming()
        )
    )
    booking_ids: dict[datetime, UUID] = {row.slot_start: row.id for row in bookings}
    now = get_current_time()

    days = []
    for local_date in iterate_dates(first_date, DAYS_PER_WEEK):
        is_open_by_start = schedule.get_slots(local_date)
        slots = [
            CalendarSlot(
                local_start.time(), is_open_by_start.get(start, False), booking_ids.get(start)
            )
            for start in sorted(is_open_by_start.keys() | booking_ids.keys())
            if start > now
            and (local_start := garage.convert_to_local_time(start)).date() == local_date
        ]
        days.append(CalendarDay(local_date, schedule.is_closed_on(local_date), slots))
    return days
