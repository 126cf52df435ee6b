import re

import pytest

from rennbuch.accounts.service import find_user_by_email
from rennbuch.bookings import garages
from tests.bookings.helpers import GARAGE_FIELDS, get_booking_path, pull_booking
from tests.helpers import PASSWORD, submit_form

PARTNER_EMAIL = "partner@example.com"


async def edit_garage(browser, garage, **fields):
    return await submit_form(browser, f"/back-office/garages/{garage.id}", GARAGE_FIELDS | fields)


async def invite(browser, garage, email=PARTNER_EMAIL):
    path = f"/back-office/garages/{garage.id}/logins"
    return await submit_form(browser, path, {"login_email": email})


@pytest.fixture
async def invited_browser(staff_browser, anonymous_client, garage, get_queued_mail):
    """A browser that has followed an invitation, chosen a password and signed in."""
    await invite(staff_browser, garage)
    reset_url = re.search(r"\S+reset-password\S+", (await get_queued_mail())[-1]["body"])[0]
    await submit_form(anonymous_client, reset_url, {"password": PASSWORD})
    credentials = {"email": PARTNER_EMAIL, "password": PASSWORD}
    await submit_form(anonymous_client, "/back-office/sign-in", credentials)
    return anonymous_client


async def test_new_garage_appears_in_the_app(staff_browser, anonymous_client):
    await submit_form(staff_browser, "/back-office/garages/new", GARAGE_FIELDS)

    [garage] = (await anonymous_client.get("/garages")).json()
    assert (garage["name"], garage["slots"]) == ("Atelier Nord", [])


async def test_garage_count_is_limited(staff_browser, garage, monkeypatch):
    monkeypatch.setattr(garages, "MAX_GARAGE_COUNT", 1)

    response = await submit_form(staff_browser, "/back-office/garages/new", GARAGE_FIELDS)

    assert "There can be at most 1 garages." in response.text


async def test_list_shows_the_next_slot_or_that_a_garage_is_unlisted(staff_browser, create_garage):
    await create_garage()
    await create_garage(is_listed=False)

    page = (await staff_browser.get("/back-office/garages")).text

    assert "Oct 27, 2026, 1:00" in page
    assert "Not shown in the app" in page


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "Line\nbreak"),
        ("phone", "450 555-0142 ext. 3"),
        ("email", "atelier"),
        ("time_zone", "../../etc/passwd"),
    ],
)
async def test_invalid_field_is_marked_and_the_rest_is_kept(staff_browser, field_name, value):
    values = GARAGE_FIELDS | {field_name: value}

    response = await submit_form(staff_browser, "/back-office/garages/new", values)

    assert response.status_code == 422
    assert f'class="field-error" id="note-{field_name}"' in response.text
    assert 'value="Laval"' in response.text


async def test_new_address_reaches_upcoming_bookings(client, staff_browser, garage, booking):
    await edit_garage(staff_browser, garage, address="1, rue Neuve")

    assert (await pull_booking(client, booking))["garageAddress"] == "1, rue Neuve"


async def test_time_zone_cannot_change_under_upcoming_bookings(
    client, staff_browser, garage, booking
):
    response = await edit_garage(staff_browser, garage, time_zone="America/Halifax")

    assert "This would move the garage’s upcoming bookings." in response.text
    assert (await client.get("/garages")).json()[0]["timeZone"] == "America/Toronto"


async def test_invited_partner_can_read_the_garages_bookings(invited_browser, booking):
    assert (await invited_browser.get(get_booking_path(booking))).status_code == 200


async def test_invitation_can_be_sent_again(staff_browser, garage, get_queued_mail):
    await invite(staff_browser, garage)
    await invite(staff_browser, garage, PARTNER_EMAIL.upper())

    assert [mail["recipient"] for mail in await get_queued_mail()] == [PARTNER_EMAIL] * 2


async def test_customer_account_is_not_promoted(staff_browser, garage, user, get_queued_mail):
    response = await invite(staff_browser, garage, user.email)

    assert "This email already belongs to" in response.text
    assert await get_queued_mail() == []


async def test_login_belongs_to_one_garage(staff_browser, garage, create_garage):
    await invite(staff_browser, garage)

    response = await invite(staff_browser, await create_garage(name="Other"))

    assert "This email already belongs to" in response.text


async def test_removed_partner_loses_access(
    staff_browser, invited_browser, create_browser, session, garage, booking
):
    partner = await find_user_by_email(session, PARTNER_EMAIL)

    await submit_form(staff_browser, f"/back-office/garages/{garage.id}/logins/{partner.id}/remove")

    assert (await invited_browser.get(get_booking_path(booking))).status_code == 303
    assert (await (await create_browser(partner)).get(get_booking_path(booking))).status_code == 404
