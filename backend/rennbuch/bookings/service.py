"""Creates bookings and changes their status."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import Text, and_, cast, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.accounts.service import lock_user
from rennbuch.bookings.errors import (
    BookingClosedError,
    BookingLimitError,
    DailyBookingLimitError,
    SlotUnavailableError,
    VehicleNotSyncedError,
)
from rennbuch.bookings.models import ACTIVE_SLOT_CONDITION, Booking, PartnerGarage
from rennbuch.bookings.notifications import publish_status
from rennbuch.bookings.queries import (
    get_booking,
    is_upcoming,
    lock_booking,
    match_upcoming,
    select_bookings,
    select_customer_bookings,
)
from rennbuch.bookings.schemas import BookingRequest
from rennbuch.bookings.slots import load_schedule
from rennbuch.clock import get_current_time
from rennbuch.errors import IdempotencyKeyReusedError
from rennbuch.rate_limits.service import consume_rate_limit
from rennbuch.sync.models import BookingRow
from rennbuch.sync.records import VehicleData
from rennbuch.sync.service import find_record
from rennbuch.vehicles.build import format_vehicle_name

MAX_UPCOMING_BOOKING_COUNT = 5
# Bounds the mail that booking and cancelling in a loop can send to a garage.
MAX_DAILY_BOOKING_COUNT = 20

Reply = Literal["confirmed", "declined"]


async def find_repeated_booking(
    session: AsyncSession, customer: User, request: BookingRequest
) -> Booking | None:
    booking = await session.scalar(
        select_customer_bookings(customer).where(Booking.idempotency_key == request.idempotency_key)
    )
    if booking and any(getattr(booking, name) != value for name, value in request):
        raise IdempotencyKeyReusedError("idempotencyKey belongs to a different booking request")
    return booking


async def get_vehicle_name(session: AsyncSession, customer: User, vehicle_id: str) -> str:
    record = await find_record(session, customer.id, VehicleData, vehicle_id)
    if record is None:
        raise VehicleNotSyncedError(f"the account has no vehicle with vehicleId={vehicle_id}")
    vehicle = record.data
    name = f"{vehicle.year} {vehicle.make} {format_vehicle_name(vehicle.model, vehicle.trim)}"
    # A line break would end a mail's subject.
    return " ".join(name.split())


async def check_slot_offered(session: AsyncSession, request: BookingRequest) -> None:
    garage = await session.get(PartnerGarage, request.garage_id)
    if garage is None or not garage.is_listed:
        raise SlotUnavailableError(f"no listed garage has garageId={request.garage_id}")
    schedule = await load_schedule(session, garage)
    if request.slot_start not in schedule.list_bookable_slots(get_current_time()):
        raise SlotUnavailableError(f"the garage does not offer slotStart={request.slot_start}")


async def check_booking_limits(session: AsyncSession, customer: User) -> None:
    upcoming_count = await session.execute(
        select(func.count()).where(Booking.user_id == customer.id, match_upcoming())
    )
    if upcoming_count.scalar_one() >= MAX_UPCOMING_BOOKING_COUNT:
        raise BookingLimitError(
            f"the account has MAX_UPCOMING_BOOKING_COUNT={MAX_UPCOMING_BOOKING_COUNT} bookings"
        )
    await consume_rate_limit(
        session,
        f"booking:user:{customer.id}",
        limit=MAX_DAILY_BOOKING_COUNT,
        resets_at=get_current_time() + timedelta(days=1),
        error_type=DailyBookingLimitError,
    )


async def request_booking(
    session: AsyncSession, customer: User, request: BookingRequest
) -> Booking:
    await lock_user(session, customer.id)
    if repeated_booking := await find_repeated_booking(session, customer, request):
        return repeated_booking

    vehicle_name = await get_vehicle_name(session, customer, request.vehicle_id)
    await check_slot_offered(session, request)
    await check_booking_limits(session, customer)
    # The partial unique index decides between concurrent requests for one slot.
    booking_id = await session.scalar(
        insert(Booking)
        .values(
            **dict(request),
            user_id=customer.id,
            vehicle_name=vehicle_name,
            status="requested",
            requested_at=get_current_time(),
        )
        .on_conflict_do_nothing(
            index_elements=[Booking.slot_start, Booking.garage_id],
            index_where=ACTIVE_SLOT_CONDITION,
        )
        .returning(Booking.id)
    )
    if booking_id is None:
        raise SlotUnavailableError(f"another booking occupies slotStart={request.slot_start}")

    booking = await get_booking(session, select_customer_bookings(customer), booking_id)
    await publish_status(session, booking)
    return booking


async def change_status(
    session: AsyncSession, locked_booking: Booking, status: Reply | Literal["cancelled"], note: str
) -> None:
    """Repeating the current status without a new `note` changes nothing, so it can be retried."""
    if locked_booking.status == status and note in ("", locked_booking.garage_note):
        return
    if not is_upcoming(locked_booking):
        raise BookingClosedError(
            f"a booking with status={locked_booking.status} and "
            f"slot_start={locked_booking.slot_start} cannot become {status}"
        )
    locked_booking.status = status
    locked_booking.garage_note = note
    await publish_status(session, locked_booking)


async def cancel_booking(session: AsyncSession, customer: User, booking_id: UUID) -> Booking:
    booking = await lock_booking(session, select_customer_bookings(customer), booking_id)
    await change_status(session, booking, "cancelled", note="")
    return booking


async def cancel_orphaned_bookings(
    session: AsyncSession, *, booking_id: UUID | None = None
) -> None:
    """Cancels the upcoming bookings whose vehicle is deleted, and commits each one.

    Deleting a vehicle leaves a tombstone in place of each of its booking records.
    """
    is_record_of_booking = and_(
        BookingRow.user_id == Booking.user_id, BookingRow.id == cast(Booking.id, Text)
    )
    statement = (
        select(Booking.id, Booking.user_id)
        .join(BookingRow, is_record_of_booking)
        .where(match_upcoming(), BookingRow.deleted_at.is_not(None))
    )
    if booking_id is not None:
        statement = statement.where(Booking.id == booking_id)

    for orphan_id, user_id in (await session.execute(statement)).all():
        await lock_user(session, user_id)
        # An erasure or a reply can have committed before the lock was granted.
        booking = await session.scalar(
            select_bookings()
            .where(Booking.id == orphan_id, match_upcoming())
            .execution_options(populate_existing=True)
        )
        if booking:
            await change_status(session, booking, "cancelled", note="")
        await session.commit()
