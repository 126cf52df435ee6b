from uuid import UUID

from fastapi import APIRouter

from rennbuch.accounts.dependencies import CurrentUser
from rennbuch.bookings import garages, service
from rennbuch.bookings.models import Booking
from rennbuch.bookings.notifications import create_booking_data
from rennbuch.bookings.schemas import BookingRequest, BookingResponse, GarageResponse
from rennbuch.database import DatabaseSession

router = APIRouter(tags=["bookings"])


def create_booking_response(booking: Booking) -> BookingResponse:
    return BookingResponse(id=booking.id, **dict(create_booking_data(booking)))


@router.get("/garages")
async def list_garages(session: DatabaseSession) -> list[GarageResponse]:
    """Returns the partner garages and their free slots. Needs no sign-in."""
    return await garages.list_available_garages(session)


@router.post("/bookings")
async def request_booking(
    session: DatabaseSession, user: CurrentUser, request: BookingRequest
) -> BookingResponse:
    """Holds the slot with the status `requested`. A repeated request returns the same booking."""
    return create_booking_response(await service.request_booking(session, user, request))


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    session: DatabaseSession, user: CurrentUser, booking_id: UUID
) -> BookingResponse:
    """Cancels a requested or confirmed booking that has not started, and frees its slot."""
    return create_booking_response(await service.cancel_booking(session, user, booking_id))
