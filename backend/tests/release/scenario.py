"""Fills every table of an empty server through its API and pages, as its users would."""

import asyncio
import re
from datetime import timedelta
from importlib import import_module
from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from rennbuch.accounts.service import create_user
from rennbuch.catalog.importing.downloads import build_template
from rennbuch.clock import get_current_time
from rennbuch.database import open_session
from rennbuch.outbox.models import OutboxJob
from rennbuch.outbox.service import run_due_jobs
from tests import helpers
from tests.bookings.helpers import GARAGE_FIELDS
from tests.catalog.factories import GOLF_R_KEY
from tests.orders.helpers import ADDRESS, INSTALMENTS

CUSTOMER_EMAIL = "customer@example.com"
PARTNER_EMAIL = "partner@example.com"
STAFF_EMAIL = "staff@example.com"


def create_credentials(email):
    return {"email": email, "password": helpers.PASSWORD}


async def fetch_json(client, method, path, **options):
    return (await client.request(method, path, **options)).raise_for_status().json()


async def submit_valid_form(browser, path, values=None, **options):
    """Returns the path that the form redirects to."""
    response = await helpers.submit_form(browser, path, values, **options)
    assert response.status_code == 303, response.text
    return response.headers["Location"]


async def authorize_client(client, path, email):
    tokens = await fetch_json(client, "POST", path, json=create_credentials(email))
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"


async def run_outbox():
    import_module("rennbuch.catalog.tasks")
    async with open_session() as session:
        await run_due_jobs(session)


async def import_part(staff_browser):
    files = {"file": ("catalog.csv", build_template())}
    import_path = await submit_valid_form(staff_browser, "/back-office/parts/imports", files=files)
    await run_outbox()
    await submit_valid_form(staff_browser, f"{import_path}/confirm")
    await run_outbox()

    [part] = (await fetch_json(staff_browser, "GET", f"/catalog?fitmentKey={GOLF_R_KEY}"))["items"]
    image = BytesIO()
    Image.new("RGB", (8, 8), "orange").save(image, "PNG")
    files = {"image": ("part.png", image.getvalue())}
    await submit_valid_form(staff_browser, f"/back-office/parts/{part['id']}/image", files=files)
    return part


async def add_garage(staff_browser, partner_browser):
    path = await submit_valid_form(staff_browser, "/back-office/garages/new", GARAGE_FIELDS)
    today = get_current_time().date()
    for form_path, values in {
        "slots/weekly": {"monday": "true", "first_time": "09:00", "interval_minutes": "60"},
        "slots/single": {"date": str(today + timedelta(days=3)), "time": "17:30"},
        "slots/closures": {"first_date": str(today + timedelta(days=20))},
        "logins": {"login_email": PARTNER_EMAIL},
    }.items():
        await submit_valid_form(staff_browser, f"{path}/{form_path}", values)

    async with open_session() as session:
        invitation = (await session.scalars(select(OutboxJob.payload))).one()
    reset_path = re.search(r"/account/reset-password\S+", invitation["body"])[0]
    await submit_valid_form(partner_browser, reset_path, {"password": helpers.PASSWORD})
    credentials = create_credentials(PARTNER_EMAIL)
    await submit_valid_form(partner_browser, "/back-office/sign-in", credentials)


async def push_garage(client):
    """Pushes a record of each type and a tombstone, uploads two files, and returns the vehicle."""
    vehicle = helpers.create_vehicle(
        vin="WVWVF7AU4JW000001",
        fitmentKey=GOLF_R_KEY,
        photoUri="photo.jpg",
        serviceIntervals={"oil": {"distanceKm": 8000}},
    )
    track = helpers.create_record("track", {"name": "Circuit de l’Île", "lengthKm": 3.4})
    await helpers.push_records(
        client,
        vehicle,
        track,
        helpers.create_build_part(
            vehicle,
            powerDeltaKw=7.5,
            attributeDeltas={"airflow": 10},
            installedAt="2026-04-01",
            previousInstalls=[{"installedAt": "2025-04-01", "removedAt": "2025-11-01"}],
        ),
        helpers.create_lap(vehicle, trackId=track["id"], pressuresKpa=[220, 220, 210, 210]),
        helpers.create_service_entry(
            vehicle, costCents=48_995, notes='Huile "5W-40",\nfiltre', attachmentUri="bill.pdf"
        ),
        helpers.create_tombstone(helpers.create_lap(vehicle)),
    )
    (await helpers.upload_file(client, "photo.jpg")).raise_for_status()
    (await helpers.upload_file(client, "bill.pdf", b"%PDF-1.7 bill")).raise_for_status()
    return vehicle


async def place_order(client, vehicle, part, **overrides):
    items = [{"partId": part["id"], "quantity": 1, "priceCents": part["priceCents"]}]
    quote = await fetch_json(
        client, "POST", "/orders/quote", json={"items": items, "province": "QC"}
    )
    request = {
        "idempotencyKey": uuid4().hex,
        "vehicleId": vehicle["id"],
        "items": items,
        "shippingAddress": ADDRESS,
        "totalCents": quote["totals"]["totalCents"],
        "paymentMethod": "apple_pay",
        "paymentToken": "token",
    }
    return await fetch_json(client, "POST", "/orders", json=request | overrides)


async def place_order_of_each_status(client, staff_browser, vehicle, part):
    await place_order(client, vehicle, part)
    await place_order(client, vehicle, part, paymentToken="decline")
    order = await place_order(client, vehicle, part)
    await submit_valid_form(staff_browser, f"/back-office/orders/{order['id']}/refund")
    await place_order(client, vehicle, part, **INSTALMENTS)


async def book_service(client, partner_browser, vehicle):
    [garage] = await fetch_json(client, "GET", "/garages")
    request = {
        "idempotencyKey": uuid4().hex,
        "vehicleId": vehicle["id"],
        "garageId": garage["id"],
        "slotStart": garage["slots"][0],
        "serviceType": "brakes",
    }
    booking = await fetch_json(client, "POST", "/bookings", json=request)
    reply = {"status": "confirmed", "note": "À bientôt"}
    await submit_valid_form(partner_browser, f"/back-office/bookings/{booking['id']}", reply)


async def run_scenario(create_client):
    """Leaves the mail of these actions in the outbox. The first order is of an erased account."""
    staff_browser, partner_browser, client, erased_client = (create_client() for _ in range(4))
    async with open_session() as session:
        await create_user(session, STAFF_EMAIL, helpers.PASSWORD, role="staff")
    await submit_valid_form(staff_browser, "/back-office/sign-in", create_credentials(STAFF_EMAIL))
    part = await import_part(staff_browser)
    await add_garage(staff_browser, partner_browser)

    await asyncio.gather(
        authorize_client(client, "/auth/register", CUSTOMER_EMAIL),
        authorize_client(erased_client, "/auth/register", "erased@example.com"),
    )
    await place_order(erased_client, await push_garage(erased_client), part)
    await fetch_json(erased_client, "DELETE", "/me/data")

    vehicle = await push_garage(client)
    await place_order_of_each_status(client, staff_browser, vehicle, part)
    await book_service(client, partner_browser, vehicle)
