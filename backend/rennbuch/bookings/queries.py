"""The statements that every read of bookings builds on."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from rennbuch.accounts.models import User
from rennbuch.accounts.service import lock_user
from rennbuch.bookings.errors import BookingNotFoundError
from rennbuch.bookings.models import ACTIVE_STATUSES, Booking, GarageLogin
from rennbuch.clock import get_current_time

BookingStatement = Select[Booking]


def match_upcoming() -> ColumnElement[bool]:
    """Matches the bookings that occupy a future slot, which are the ones that can still change."""
    return and_(Booking.status.in_(ACTIVE_STATUSES), Booking.slot_start > get_current_time())


def is_upcoming(booking: Booking) -> bool:
    return booking.status in ACTIVE_STATUSES and booking.slot_start > get_current_time()


def select_bookings() -> BookingStatement:
    return select(Booking).options(
        joinedload(Booking.garage, innerjoin=True), joinedload(Booking.user, innerjoin=True)
    )


def select_customer_bookings(customer: User) -> BookingStatement:
    return select_bookings().where(Booking.user_id == customer.id)


def select_managed_bookings(viewer: User) -> BookingStatement:
    """Selects every booking for staff, and only their garage's for anyone else."""
    if viewer.role == "staff":
        return select_bookings()
    garage_ids = select(GarageLogin.garage_id).where(GarageLogin.user_id == viewer.id)
    return select_bookings().where(Booking.garage_id.in_(garage_ids))


async def get_booking(
    session: AsyncSession, statement: BookingStatement, booking_id: UUID
) -> Booking:
    booking = await session.scalar(
        statement.where(Booking.id == booking_id).execution_options(populate_existing=True)
    )
    if booking is None:
        raise BookingNotFoundError(f"no accessible booking has id={booking_id}")
    return booking


async def lock_booking(
    session: AsyncSession, statement: BookingStatement, booking_id: UUID
) -> Booking:
    """Returns the booking's current values under its customer's lock, which every writer holds."""
    await lock_user(session, (await get_booking(session, statement, booking_id)).user_id)
    return await get_booking(session, statement, booking_id)
