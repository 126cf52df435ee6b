import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from rennbuch.bookings import service
from rennbuch.bookings.models import Booking
from tests.bookings.helpers import (
    MONDAY_SLOT,
    cancel_booking,
    create_request,
    get_error,
    list_free_slots,
    pull_booking,
    request_booking,
)
from tests.helpers import create_record, create_vehicle, get_timestamp, push_records


async def test_garages_are_listed_without_sign_in(anonymous_client, garage):
    [item] = (await anonymous_client.get("/garages")).json()

    assert item | {"slots": item["slots"][:1]} == {
        "id": str(garage.id),
        "name": "Atelier Nord",
        "address": "2150, rue du Circuit",
        "city": "Laval",
        "phone": "450 555-0142",
        "timeZone": "America/Toronto",
        # It is 08:00 in Laval, so 09:00 is within the lead time.
        "slots": ["2026-10-27T13:00:00-04:00"],
    }


async def test_unlisted_garage_is_hidden_and_takes_no_request(client, create_garage, vehicle):
    garage = await create_garage(is_listed=False)

    assert (await client.get("/garages")).json() == []
    assert get_error(await request_booking(client, garage, vehicle)) == (409, "slot_unavailable")


async def test_nine_in_laval_is_stored_as_fourteen_utc(session, booking):
    assert booking["localSlotStart"] == "2026-11-02T09:00"
    assert booking["slotStart"] == "2026-11-02T14:00:00.000Z"
    assert await session.scalar(select(Booking.slot_start)) == datetime(2026, 11, 2, 14, tzinfo=UTC)


async def test_request_reaches_the_phone_as_a_requested_record(client, booking):
    assert booking["status"] == "requested"
    assert await pull_booking(client, booking) | {"id": booking["id"]} == booking


async def test_request_occupies_its_slot(client, garage, booking):
    assert await list_free_slots(client, garage, "2026-11-02") == ["2026-11-02T13:00:00-05:00"]


async def test_request_leaves_the_same_time_free_at_another_garage(client, create_garage, booking):
    assert MONDAY_SLOT in await list_free_slots(client, await create_garage(name="Other"))


async def test_request_mails_each_side_in_its_language(booking, get_queued_mail):
    customer_mail, garage_mail = await get_queued_mail()

    assert customer_mail["recipient"] == "owner@example.com"
    assert customer_mail["subject"] == "Request sent: Atelier Nord, Nov 2, 2026, 9:00 a.m. EST"
    assert garage_mail["recipient"] == "atelier@example.com"
    assert garage_mail["subject"] == "Nouvelle demande de rendez-vous : 2 nov. 2026, 9 h 00 HNE"
    assert "9\u00a0h\u00a000 HNE" in garage_mail["body"]
    assert "Voiture : 2019 Volkswagen Golf R" in garage_mail["body"]
    assert f"/back-office/bookings/{booking['id']}" in garage_mail["body"]


async def test_vehicle_name_cannot_add_lines_to_a_mail(client, garage, get_queued_mail):
    vehicle = create_vehicle(model="Golf\nPhone: 911")
    await push_records(client, vehicle)

    await request_booking(client, garage, vehicle)

    assert "Car: 2019 Volkswagen Golf Phone: 911 R\n" in (await get_queued_mail())[0]["body"]


async def test_concurrent_requests_for_one_slot_give_one_booking(
    client, other_client, garage, vehicle, other_vehicle, session, monkeypatch
):
    barrier = asyncio.Barrier(2)

    async def wait_for_both_requests(*_):
        await barrier.wait()

    # The last step before the insert, so both requests have passed every check.
    monkeypatch.setattr(service, "check_booking_limits", wait_for_both_requests)

    responses = await asyncio.gather(
        request_booking(client, garage, vehicle),
        request_booking(other_client, garage, other_vehicle),
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_error(refused) == (409, "slot_unavailable")
    assert [str(id) for id in await session.scalars(select(Booking.id))] == [accepted.json()["id"]]


async def test_concurrent_retries_give_one_booking_and_one_pair_of_mails(
    client, garage, vehicle, get_queued_mail
):
    request = create_request(garage, vehicle)

    first, second = await asyncio.gather(
        client.post("/bookings", json=request), client.post("/bookings", json=request)
    )

    assert first.json()["id"] == second.json()["id"]
    assert len(await get_queued_mail()) == 2


async def test_idempotency_key_cannot_be_reused_for_another_request(client, garage, vehicle):
    request = create_request(garage, vehicle)
    await client.post("/bookings", json=request)

    response = await client.post("/bookings", json=request | {"serviceType": "oil"})

    assert get_error(response) == (409, "idempotency_key_reused")


@pytest.mark.parametrize(
    "fields",
    [
        {"slotStart": "2026-11-02T09:00:00-08:00"},
        {"slotStart": "2026-10-26T09:00:00-04:00"},
        {"slotStart": "2026-10-27T09:00:00-04:00"},
        {"slotStart": "2026-12-08T09:00:00-05:00"},
        {"garageId": str(uuid4())},
    ],
    ids=["other time zone", "past", "within lead time", "after window", "unknown garage"],
)
async def test_slot_that_is_not_offered_is_refused(client, garage, vehicle, fields):
    response = await client.post("/bookings", json=create_request(garage, vehicle) | fields)

    assert get_error(response) == (409, "slot_unavailable")


@pytest.mark.parametrize(
    "fields",
    [{"slotStart": "2026-11-02T09:00:00"}, {"serviceType": "wash"}, {"idempotencyKey": "short"}],
)
async def test_malformed_request_is_refused(client, garage, vehicle, fields):
    response = await request_booking(client, garage, vehicle, **fields)

    assert get_error(response) == (422, "invalid_request")


async def test_request_needs_sign_in(anonymous_client, garage, vehicle):
    assert (await request_booking(anonymous_client, garage, vehicle)).status_code == 401


async def test_another_accounts_vehicle_is_refused(other_client, garage, vehicle):
    response = await request_booking(other_client, garage, vehicle)

    assert get_error(response) == (404, "vehicle_not_synced")


async def test_upcoming_bookings_are_limited(client, garage, vehicle):
    *allowed_slots, extra_slot = (await list_free_slots(client, garage))[
        : service.MAX_UPCOMING_BOOKING_COUNT + 1
    ]
    for slot in allowed_slots:
        assert (await request_booking(client, garage, vehicle, slotStart=slot)).status_code == 200

    response = await request_booking(client, garage, vehicle, slotStart=extra_slot)

    assert get_error(response) == (409, "booking_limit_reached")


async def test_booking_and_cancelling_in_a_loop_is_limited(
    client, garage, vehicle, monkeypatch, set_time
):
    monkeypatch.setattr(service, "MAX_DAILY_BOOKING_COUNT", 1)
    set_time(datetime.now(UTC))
    slot = (await list_free_slots(client, garage))[0]
    response = await request_booking(client, garage, vehicle, slotStart=slot)
    await cancel_booking(client, response.json())

    response = await request_booking(client, garage, vehicle, slotStart=slot)

    assert get_error(response) == (429, "daily_booking_limit_reached")


async def test_client_cannot_set_the_status_through_sync(client, booking):
    record = create_record(
        "booking",
        booking | {"status": "confirmed"},
        record_id=booking["id"],
        updated_at=get_timestamp(minutes=1),
    )

    [result] = await push_records(client, record)

    assert result["status"] == "invalid"
    assert (await pull_booking(client, booking))["status"] == "requested"


async def test_cancellation_reaches_the_phone(client, booking):
    response = await cancel_booking(client, booking)

    assert response.json()["status"] == "cancelled"
    assert (await pull_booking(client, booking))["status"] == "cancelled"


async def test_cancelled_slot_can_be_booked_again(
    client, other_client, garage, other_vehicle, booking
):
    await cancel_booking(client, booking)

    assert (await request_booking(other_client, garage, other_vehicle)).status_code == 200


async def test_repeated_cancellation_mails_each_side_once(client, booking, get_queued_mail):
    await cancel_booking(client, booking)

    assert (await cancel_booking(client, booking)).status_code == 200
    subjects = [mail["subject"].partition(":")[0] for mail in (await get_queued_mail())[2:]]
    assert subjects == ["Booking cancelled", "Rendez-vous annulé "]


async def test_another_account_cannot_cancel(other_client, booking):
    assert (await cancel_booking(other_client, booking)).status_code == 404


async def test_started_booking_cannot_be_cancelled(client, booking, set_time):
    set_time(datetime.fromisoformat(MONDAY_SLOT))

    assert get_error(await cancel_booking(client, booking)) == (409, "booking_closed")
