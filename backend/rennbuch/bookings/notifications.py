"""Tells both sides about a booking: its synced record and its mail."""

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.bookings.models import Booking
from rennbuch.mail.service import enqueue_mail
from rennbuch.pages.translations import translate
from rennbuch.schemas import Locale
from rennbuch.sync.records import BookingData
from rennbuch.sync.service import save_record


def create_booking_data(booking: Booking) -> BookingData:
    garage = booking.garage
    return BookingData(
        vehicle_id=booking.vehicle_id,
        garage_id=str(garage.id),
        slot_start=booking.slot_start,
        local_slot_start=f"{garage.convert_to_local_time(booking.slot_start):%Y-%m-%dT%H:%M}",
        service_type=booking.service_type,
        status=booking.status,
        garage_name=garage.name,
        garage_address=garage.address,
        garage_city=garage.city,
        garage_phone=garage.phone,
        garage_note=booking.garage_note,
        time_zone=garage.time_zone,
        requested_at=booking.requested_at,
    )


async def save_booking_record(session: AsyncSession, booking: Booking) -> None:
    """Writes nothing once the booking's vehicle is deleted."""
    await save_record(session, booking.user_id, str(booking.id), create_booking_data(booking))


def enqueue_booking_mail(
    session: AsyncSession,
    booking: Booking,
    template_name: str,
    recipient: str,
    locale: Locale,
    *,
    is_erasable: bool = True,
) -> None:
    enqueue_mail(
        session,
        recipient=recipient,
        template=f"bookings/mail/{template_name}",
        locale=locale,
        context={
            "booking": booking,
            "garage": booking.garage,
            "service_name": translate(locale, f"bookings.service_types.{booking.service_type}"),
        },
        user_id=booking.user_id if is_erasable else None,
    )


def enqueue_customer_mail(session: AsyncSession, booking: Booking) -> None:
    enqueue_booking_mail(session, booking, "customer", booking.user.email, booking.user.locale)


def enqueue_garage_mail(session: AsyncSession, booking: Booking) -> None:
    """A cancellation outlives the customer's erasure, or the garage would still expect the car."""
    garage, is_erasable = booking.garage, booking.status != "cancelled"
    enqueue_booking_mail(
        session, booking, "garage", garage.email, garage.locale, is_erasable=is_erasable
    )


async def publish_status(session: AsyncSession, booking: Booking) -> None:
    await save_booking_record(session, booking)
    enqueue_customer_mail(session, booking)
    enqueue_garage_mail(session, booking)
