import pytest

from rennbuch.bookings import (
    booking_pages,
    garages,
    queries,
    service,
    slot_calendar,
    slot_pages,
    slots,
)
from rennbuch.bookings.forms import GarageForm
from rennbuch.bookings.models import GarageLogin
from rennbuch.database import open_session
from tests.bookings.helpers import GARAGE_FIELDS, NOW, WEEKLY_TIMES, request_booking
from tests.helpers import create_vehicle, push_records

CLOCK_READERS = (booking_pages, garages, queries, service, slot_calendar, slot_pages, slots)


@pytest.fixture(autouse=True)
def set_time(monkeypatch):
    """Fixes the bookings package's clock at NOW; `set_time(value)` moves it."""

    def patch_clock(value):
        for module in CLOCK_READERS:
            monkeypatch.setattr(module, "get_current_time", lambda: value)

    patch_clock(NOW)
    return patch_clock


@pytest.fixture
def create_garage(clean_database):
    """Returns a committed garage that offers WEEKLY_TIMES from Monday to Friday."""

    async def create_committed_garage(**fields):
        async with open_session() as session:
            garage = await garages.create_garage(session, GarageForm(**GARAGE_FIELDS | fields))
            await slots.add_weekly_slots(session, garage, range(5), WEEKLY_TIMES)
        return garage

    return create_committed_garage


@pytest.fixture
async def garage(create_garage):
    return await create_garage()


@pytest.fixture
def create_partner_browser(create_account, create_browser):
    async def sign_in_partner(garage):
        partner = await create_account(role="partner")
        async with open_session() as session:
            session.add(GarageLogin(user_id=partner.id, garage_id=garage.id))
        return await create_browser(partner)

    return sign_in_partner


@pytest.fixture
async def partner_browser(create_partner_browser, garage):
    return await create_partner_browser(garage)


@pytest.fixture
async def vehicle(client):
    vehicle = create_vehicle(vin="WVWVF7AU4JW000001")
    await push_records(client, vehicle)
    return vehicle


@pytest.fixture
async def other_vehicle(other_client):
    vehicle = create_vehicle(make="Porsche", model="911", trim="GT3")
    await push_records(other_client, vehicle)
    return vehicle


@pytest.fixture
async def booking(client, garage, vehicle):
    response = await request_booking(client, garage, vehicle)
    assert response.status_code == 200, response.text
    return response.json()
