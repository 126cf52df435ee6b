from datetime import UTC, datetime, time
from uuid import uuid4

from tests.helpers import pull_records, submit_form

# A Tuesday. Daylight saving time ends on the following Sunday.
NOW = datetime(2026, 10, 27, 12, tzinfo=UTC)
WEEKLY_TIMES = [time(9), time(13)]
MONDAY_SLOT = "2026-11-02T09:00:00-05:00"
GARAGE_FIELDS = {
    "name": "Atelier Nord",
    "address": "2150, rue du Circuit",
    "city": "Laval",
    "phone": "450 555-0142",
    "email": "atelier@example.com",
    "locale": "fr",
    "time_zone": "America/Toronto",
    "is_listed": "true",
}


def create_request(garage, vehicle, **fields):
    return {
        "idempotencyKey": uuid4().hex,
        "vehicleId": vehicle["id"],
        "garageId": str(garage.id),
        "slotStart": MONDAY_SLOT,
        "serviceType": "inspection",
        **fields,
    }


async def request_booking(client, garage, vehicle, **fields):
    return await client.post("/bookings", json=create_request(garage, vehicle, **fields))


async def cancel_booking(client, booking):
    return await client.post(f"/bookings/{booking['id']}/cancel")


async def list_free_slots(client, garage, local_date=""):
    garages = {item["id"]: item for item in (await client.get("/garages")).json()}
    return [slot for slot in garages[str(garage.id)]["slots"] if slot.startswith(local_date)]


async def pull_booking(client, booking):
    return (await pull_records(client))[booking["id"]]["data"]


def get_booking_path(booking):
    return f"/back-office/bookings/{booking['id']}"


async def submit_reply(browser, booking, status, **values):
    return await submit_form(browser, get_booking_path(booking), {"status": status, **values})


def get_error(response):
    return response.status_code, response.json()["code"]
