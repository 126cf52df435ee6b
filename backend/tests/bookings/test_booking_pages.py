import asyncio
import re
from datetime import datetime, timedelta

import pytest

from rennbuch.bookings import booking_pages
from rennbuch.bookings.back_office import STAFF_ROUTERS
from tests.bookings.helpers import (
    MONDAY_SLOT,
    cancel_booking,
    get_booking_path,
    list_free_slots,
    pull_booking,
    request_booking,
    submit_reply,
)
from tests.helpers import create_build_part, push_records, submit_form


async def list_booking_ids(browser, **params):
    response = await browser.get("/back-office/bookings", params=params)
    assert response.status_code == 200
    return re.findall(r'href="/back-office/bookings/([\w-]+)"', response.text)


@pytest.fixture
async def other_partner_browser(create_partner_browser, create_garage):
    return await create_partner_browser(await create_garage(name="Other"))


async def test_partner_lists_its_own_bookings(partner_browser, booking):
    assert await list_booking_ids(partner_browser) == [booking["id"]]


async def test_staff_list_every_garage_and_can_filter(staff_browser, create_garage, booking):
    other_garage = await create_garage(name="Other")

    assert await list_booking_ids(staff_browser, garage="") == [booking["id"]]
    assert await list_booking_ids(staff_browser, garage=other_garage.id) == []


async def test_requests_precede_confirmed_bookings_across_pages(
    client, partner_browser, garage, vehicle, booking, monkeypatch
):
    monkeypatch.setattr(booking_pages, "PAGE_SIZE", 1)
    later = await request_booking(client, garage, vehicle, slotStart="2026-11-09T09:00:00-05:00")
    await submit_reply(partner_browser, booking, "confirmed")

    assert await list_booking_ids(partner_browser) == [later.json()["id"]]
    assert await list_booking_ids(partner_browser, page=2) == [booking["id"]]


async def test_cancelled_booking_moves_to_the_history(client, partner_browser, booking):
    await cancel_booking(client, booking)

    assert await list_booking_ids(partner_browser) == []
    assert await list_booking_ids(partner_browser, view="history") == [booking["id"]]


async def test_partner_cannot_list_another_garages_bookings(
    client, other_partner_browser, garage, booking
):
    assert await list_booking_ids(other_partner_browser, garage=garage.id) == []
    await cancel_booking(client, booking)
    assert await list_booking_ids(other_partner_browser, garage=garage.id, view="history") == []


async def test_partner_of_another_garage_is_refused_at_every_address(
    client, other_partner_browser, garage, booking, user
):
    identifiers = {"garage_id": garage.id, "booking_id": booking["id"], "user_id": user.id}
    routers = (booking_pages.router, *STAFF_ROUTERS)
    routes = [route for router in routers for route in router.routes if route.path != "/bookings"]
    status_codes = set()
    for route in routes:
        path = f"/back-office{route.path.format(**identifiers)}"
        if "GET" in route.methods:
            response = await other_partner_browser.get(path)
        else:
            response = await submit_form(other_partner_browser, path, {"status": "declined"})
        status_codes.add((route.path.split("/")[1], response.status_code))

    assert status_codes == {("bookings", 404), ("garages", 403)}
    assert (await pull_booking(client, booking))["status"] == "requested"


async def test_partner_without_a_garage_sees_nothing(create_browser, create_account, booking):
    browser = await create_browser(await create_account(role="partner"))

    assert await list_booking_ids(browser) == []
    assert (await browser.get(get_booking_path(booking))).status_code == 404


async def test_booking_shows_the_vehicle_and_only_its_installed_parts(
    client, partner_browser, vehicle, booking
):
    await push_records(
        client,
        create_build_part(vehicle, name="<b>Tune</b>", powerDeltaKw=50, notes="Private note"),
        create_build_part(vehicle, name="Planned turbo", state="planned"),
    )

    page = (await partner_browser.get(get_booking_path(booking))).text

    for expected in ("2019 Volkswagen Golf R", "WVWVF7AU4JW000001", "355 hp", "&lt;b&gt;Tune"):
        assert expected in page
    assert "Planned turbo" not in page
    assert "Private note" not in page


async def test_cancellation_ends_access_to_the_vehicle(client, partner_browser, booking):
    await cancel_booking(client, booking)

    assert "WVWVF7AU4JW000001" not in (await partner_browser.get(get_booking_path(booking))).text


async def test_access_to_the_vehicle_expires_after_the_slot(partner_browser, booking, set_time):
    set_time(datetime.fromisoformat(MONDAY_SLOT) + timedelta(days=8))

    assert "WVWVF7AU4JW000001" not in (await partner_browser.get(get_booking_path(booking))).text


@pytest.mark.parametrize("status", ["confirmed", "declined"])
async def test_reply_reaches_the_phone(client, partner_browser, booking, status):
    await submit_reply(partner_browser, booking, status, note="Door 2\r\nRing twice ")

    record = await pull_booking(client, booking)
    assert (record["status"], record["garageNote"]) == (status, "Door 2\nRing twice")


@pytest.mark.parametrize(
    ("status", "customer_subject", "garage_subject"),
    [
        ("confirmed", "Booking confirmed", "Rendez-vous confirmé"),
        ("declined", "Booking declined", "Rendez-vous refusé"),
    ],
)
async def test_reply_mails_both_sides(
    partner_browser, booking, get_queued_mail, status, customer_subject, garage_subject
):
    await submit_reply(partner_browser, booking, status, note="Door 2")

    customer_mail, garage_mail = (await get_queued_mail())[2:]
    assert customer_mail["subject"].startswith(customer_subject)
    assert "Door 2" in customer_mail["body"]
    assert garage_mail["subject"].startswith(garage_subject)


@pytest.mark.parametrize(("close_slot", "is_offered"), [("", True), ("true", False)])
async def test_decline_frees_or_closes_the_slot(
    client, partner_browser, garage, booking, close_slot, is_offered
):
    await submit_reply(partner_browser, booking, "declined", close_slot=close_slot)

    assert (MONDAY_SLOT in await list_free_slots(client, garage)) == is_offered


async def test_confirmed_booking_can_still_be_declined(client, partner_browser, booking):
    await submit_reply(partner_browser, booking, "confirmed")

    await submit_reply(partner_browser, booking, "declined")

    assert (await pull_booking(client, booking))["status"] == "declined"


@pytest.mark.parametrize(
    ("second_note", "expected_note", "mail_count"), [("", "Door 1", 4), ("Door 2", "Door 2", 6)]
)
async def test_second_confirmation_is_sent_only_with_a_new_note(
    client, partner_browser, booking, get_queued_mail, second_note, expected_note, mail_count
):
    await submit_reply(partner_browser, booking, "confirmed", note="Door 1")

    await submit_reply(partner_browser, booking, "confirmed", note=second_note)

    assert (await pull_booking(client, booking))["garageNote"] == expected_note
    assert len(await get_queued_mail()) == mail_count


async def test_cancelled_booking_cannot_be_confirmed(client, partner_browser, booking):
    await cancel_booking(client, booking)

    response = await submit_reply(partner_browser, booking, "confirmed")

    assert response.status_code == 409
    assert "Your reply wasn’t sent" in response.text


async def test_cancellation_wins_against_a_concurrent_confirmation(
    client, partner_browser, booking
):
    await asyncio.gather(
        submit_reply(partner_browser, booking, "confirmed"), cancel_booking(client, booking)
    )

    assert (await pull_booking(client, booking))["status"] == "cancelled"


async def test_overlong_note_is_refused_and_kept(client, partner_browser, booking):
    response = await submit_reply(partner_browser, booking, "confirmed", note="x" * 501)

    assert "Use at most 500 characters." in response.text
    assert "x" * 501 in response.text
    assert (await pull_booking(client, booking))["status"] == "requested"
