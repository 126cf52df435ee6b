from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.service import lock_user
from rennbuch.bookings.errors import GarageLimitError, TimeZoneInUseError
from rennbuch.bookings.forms import GarageForm
from rennbuch.bookings.models import Booking, PartnerGarage
from rennbuch.bookings.notifications import save_booking_record
from rennbuch.bookings.queries import match_upcoming, select_bookings
from rennbuch.bookings.schedule import Schedule
from rennbuch.bookings.schemas import GarageResponse
from rennbuch.bookings.slots import load_schedules
from rennbuch.clock import get_current_time

# GET /garages is not paginated.
MAX_GARAGE_COUNT = 200

ALL_GARAGES = select(PartnerGarage).order_by(PartnerGarage.city, PartnerGarage.name)


def list_free_slots(
    schedule: Schedule, occupied_starts: set[datetime], now: datetime
) -> list[datetime]:
    """Returns the starts in the schedule's time zone."""
    return [
        slot_start.astimezone(schedule.time_zone)
        for slot_start in schedule.list_bookable_slots(now)
        if slot_start not in occupied_starts
    ]


async def list_available_garages(session: AsyncSession) -> list[GarageResponse]:
    """Returns every listed garage with its free slots, in five queries."""
    garages = (await session.scalars(ALL_GARAGES.where(PartnerGarage.is_listed))).all()
    schedules = await load_schedules(session, garages)
    occupied_starts: defaultdict[UUID, set[datetime]] = defaultdict(set)
    upcoming_slots = select(Booking.garage_id, Booking.slot_start).where(match_upcoming())
    for garage_id, slot_start in await session.execute(upcoming_slots):
        occupied_starts[garage_id].add(slot_start)
    now = get_current_time()
    return [
        GarageResponse(
            id=garage.id,
            name=garage.name,
            address=garage.address,
            city=garage.city,
            phone=garage.phone,
            time_zone=garage.time_zone,
            slots=list_free_slots(schedules[garage.id], occupied_starts[garage.id], now),
        )
        for garage in garages
    ]


async def create_garage(session: AsyncSession, fields: GarageForm) -> PartnerGarage:
    garage_count = (await session.execute(select(func.count(PartnerGarage.id)))).scalar_one()
    if garage_count >= MAX_GARAGE_COUNT:
        raise GarageLimitError(f"there are already MAX_GARAGE_COUNT={MAX_GARAGE_COUNT} garages")
    garage = PartnerGarage(**dict(fields))
    session.add(garage)
    await session.flush()
    return garage


async def update_garage(session: AsyncSession, garage: PartnerGarage, fields: GarageForm) -> None:
    """Also rewrites the synced records of upcoming bookings, which copy the garage's details."""
    is_affected = (Booking.garage_id == garage.id) & match_upcoming()
    # A fixed lock order keeps two updates from deadlocking.
    user_ids = select(Booking.user_id).where(is_affected).distinct().order_by(Booking.user_id)
    for user_id in (await session.scalars(user_ids)).all():
        await lock_user(session, user_id)
    bookings = (await session.scalars(select_bookings().where(is_affected))).all()
    if bookings and fields.time_zone != garage.time_zone:
        raise TimeZoneInUseError(
            f"time_zone={fields.time_zone} would move {len(bookings)} upcoming bookings"
        )

    for name, value in fields:
        setattr(garage, name, value)
    for booking in bookings:
        await save_booking_record(session, booking)
