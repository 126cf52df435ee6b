"""What happens to a booking when its vehicle or the account's data is deleted."""

from sqlalchemy import select

from rennbuch.bookings.models import Booking
from rennbuch.bookings.tasks import cancel_bookings_of_deleted_vehicles
from tests.bookings.helpers import (
    MONDAY_SLOT,
    cancel_booking,
    get_booking_path,
    list_free_slots,
    pull_booking,
    request_booking,
    submit_reply,
)
from tests.helpers import create_tombstone, push_records


async def test_deleting_the_vehicle_frees_the_slot(client, session, garage, vehicle, booking):
    await push_records(client, create_tombstone(vehicle))

    await cancel_bookings_of_deleted_vehicles(session)

    assert MONDAY_SLOT in await list_free_slots(client, garage)


async def test_deleting_the_vehicle_mails_each_side_once(
    client, session, vehicle, booking, get_queued_mail
):
    await push_records(client, create_tombstone(vehicle))

    await cancel_bookings_of_deleted_vehicles(session)
    await cancel_bookings_of_deleted_vehicles(session)

    customer_mail, garage_mail = (await get_queued_mail())[2:]
    assert customer_mail["subject"].startswith("Booking cancelled")
    assert garage_mail["subject"].startswith("Rendez-vous annulé")


async def test_deleting_a_vehicle_keeps_other_bookings(
    client, other_client, session, other_vehicle, booking
):
    await push_records(other_client, create_tombstone(other_vehicle))

    await cancel_bookings_of_deleted_vehicles(session)

    assert (await pull_booking(client, booking))["status"] == "requested"


async def test_booking_of_a_deleted_vehicle_cannot_be_confirmed(
    client, partner_browser, session, vehicle, booking
):
    await push_records(client, create_tombstone(vehicle))

    response = await submit_reply(partner_browser, booking, "confirmed")

    assert response.status_code == 409
    assert await session.scalar(select(Booking.status)) == "cancelled"


async def test_erasure_deletes_only_the_accounts_bookings(
    client, other_client, staff_browser, garage, other_vehicle, booking
):
    response = await request_booking(
        other_client, garage, other_vehicle, slotStart="2026-11-03T09:00:00-05:00"
    )

    await client.delete("/me/data")

    assert (await staff_browser.get(get_booking_path(booking))).status_code == 404
    assert (await staff_browser.get(get_booking_path(response.json()))).status_code == 200


async def test_erasure_tells_the_garage_without_naming_the_customer(
    client, user, booking, get_queued_mail
):
    await client.delete("/me/data")

    [mail] = await get_queued_mail()
    assert mail["recipient"] == "atelier@example.com"
    assert mail["subject"].startswith("Rendez-vous annulé")
    assert user.email not in mail["body"]


async def test_erasure_keeps_the_garages_unsent_cancellation(client, booking, get_queued_mail):
    await cancel_booking(client, booking)

    await client.delete("/me/data")

    assert (await get_queued_mail())[-1]["subject"].startswith("Rendez-vous annulé")
