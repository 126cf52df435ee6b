"""The pages where staff and partners read and answer bookings."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.back_office.dependencies import BackOfficeUser
from rennbuch.bookings.errors import BookingClosedError
from rennbuch.bookings.forms import MAX_NOTE_LENGTH, ReplyForm
from rennbuch.bookings.garages import ALL_GARAGES
from rennbuch.bookings.logins import find_partner_garage
from rennbuch.bookings.models import ACTIVE_STATUSES, Booking
from rennbuch.bookings.queries import (
    get_booking,
    is_upcoming,
    lock_booking,
    match_upcoming,
    select_managed_bookings,
)
from rennbuch.bookings.service import cancel_orphaned_bookings, change_status
from rennbuch.bookings.slots import set_slot_open
from rennbuch.clock import get_current_time
from rennbuch.database import DatabaseSession
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage, Page, PageNumber
from rennbuch.sync.records import BuildPartData, VehicleData
from rennbuch.sync.service import find_record, list_records
from rennbuch.vehicles.build import Build
from rennbuch.vehicles.queries import load_odometer_km
from rennbuch.vehicles.trims import HP_PER_KW, LB_FT_PER_NM

PAGE_SIZE = 50
# How long after the slot the garage can still read the customer's vehicle.
VEHICLE_ACCESS_PERIOD = timedelta(days=7)

router = APIRouter(prefix="/bookings")


async def load_shared_vehicle(session: AsyncSession, booking: Booking) -> dict[str, object] | None:
    """Returns the vehicle as it is now, or None once the garage has no reason to read it."""
    is_expired = booking.slot_start + VEHICLE_ACCESS_PERIOD < get_current_time()
    if is_expired or booking.status not in ACTIVE_STATUSES:
        return None
    user_id, vehicle_id = booking.user_id, booking.vehicle_id
    vehicle = await find_record(session, user_id, VehicleData, vehicle_id)
    if vehicle is None:
        return None
    parts = await list_records(session, user_id, BuildPartData, vehicle_id=vehicle_id)
    build = Build(vehicle.data, [part.data for part in parts])
    return {
        "vin": vehicle.data.vin,
        "generation": vehicle.data.generation,
        "odometer_km": await load_odometer_km(session, user_id, vehicle_id, build),
        "power_hp": (vehicle.data.stock_power_kw + build.power_delta_kw) * HP_PER_KW,
        "stock_power_hp": vehicle.data.stock_power_kw * HP_PER_KW,
        "torque_lb_ft": (vehicle.data.stock_torque_nm + build.torque_delta_nm) * LB_FT_PER_NM,
        "stock_torque_lb_ft": vehicle.data.stock_torque_nm * LB_FT_PER_NM,
        "installed_parts": build.installed_parts,
    }


async def render_booking(
    session: AsyncSession, page: Page, booking: Booking, form: Form, status_code: int = 200
) -> Response:
    return page.render(
        "bookings/templates/booking.html",
        status_code,
        booking=booking,
        vehicle=await load_shared_vehicle(session, booking),
        is_upcoming=is_upcoming(booking),
        form=form,
        max_note_length=MAX_NOTE_LENGTH,
    )


@router.get("")
async def show_bookings(
    session: DatabaseSession,
    page: CurrentPage,
    user: BackOfficeUser,
    view: Literal["upcoming", "history"] = "upcoming",
    garage: UUID | Literal[""] = "",
    page_number: PageNumber = 1,
) -> Response:
    statement = select_managed_bookings(user)
    if garage:
        statement = statement.where(Booking.garage_id == garage)
    if view == "upcoming":
        is_answered = Booking.status != "requested"
        statement = statement.where(match_upcoming()).order_by(is_answered, Booking.slot_start)
    else:
        statement = statement.where(~match_upcoming()).order_by(Booking.slot_start.desc())
    statement = statement.order_by(Booking.id).offset((page_number - 1) * PAGE_SIZE)
    bookings = (await session.scalars(statement.limit(PAGE_SIZE + 1))).all()

    return page.render(
        "bookings/templates/bookings.html",
        bookings=bookings[:PAGE_SIZE],
        view=view,
        page_number=page_number,
        has_next_page=len(bookings) > PAGE_SIZE,
        form=Form({"garage": str(garage)}),
        garages=(await session.scalars(ALL_GARAGES)).all() if user.role == "staff" else [],
        partner_garage=await find_partner_garage(session, user),
    )


@router.get("/{booking_id}")
async def show_booking(
    session: DatabaseSession, page: CurrentPage, user: BackOfficeUser, booking_id: UUID
) -> Response:
    booking = await get_booking(session, select_managed_bookings(user), booking_id)
    return await render_booking(session, page, booking, Form())


@router.post("/{booking_id}")
async def submit_reply(
    session: DatabaseSession,
    page: CurrentPage,
    user: BackOfficeUser,
    form: SubmittedForm,
    booking_id: UUID,
) -> Response:
    booking = await get_booking(session, select_managed_bookings(user), booking_id)
    # The vehicle can have been deleted since the periodic task last ran.
    await cancel_orphaned_bookings(session, booking_id=booking.id)
    booking = await lock_booking(session, select_managed_bookings(user), booking.id)
    reply = form.validate(ReplyForm)
    if reply is None:
        return await render_booking(session, page, booking, form, 422)
    try:
        await change_status(session, booking, reply.status, reply.note)
    except BookingClosedError:
        form.errors["form"] = page.translate("bookings.errors.booking_closed")
        return await render_booking(session, page, booking, form, 409)

    if reply.status == "declined" and reply.close_slot:
        start = booking.garage.convert_to_local_time(booking.slot_start)
        await set_slot_open(session, booking.garage, start.date(), start.time(), is_open=False)
    return page.redirect(page.request.url.path, notice=f"bookings.notices.{reply.status}")
