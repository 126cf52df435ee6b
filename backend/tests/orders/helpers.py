import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import httpx2
from sqlalchemy import text, update

from rennbuch.catalog.models import CatalogPart
from rennbuch.clock import get_current_time
from rennbuch.database import open_session
from rennbuch.orders import reconciliation
from rennbuch.orders.models import Order
from rennbuch.orders.pricing import calculate_totals
from rennbuch.orders.service import select_orders
from rennbuch.sync.records import VehicleData
from rennbuch.sync.service import save_record
from tests.helpers import pull_records

FITMENT_KEY = "volkswagen-golf-r-test"
VEHICLE_ID = "0b0f3a52-6d0e-4c57-9a55-3f1f6f1c2a01"
PAYMENT_TOKEN = "opaque-payment-token-4111"
ADDRESS = {
    "name": "Camille Roy",
    "line1": "120 rue Principale",
    "city": "Laval",
    "province": "QC",
    "postalCode": "H7X 1Y4",
}
INSTALMENTS = {"paymentMethod": "instalments", "paymentToken": None}


class FaultTransport(httpx2.ASGITransport):
    """Calls the stand-in gateway, and raises an error before or after it handles a request."""

    request_error = None
    response_error = None

    async def handle_async_request(self, request):
        if self.request_error:
            raise self.request_error
        response = await super().handle_async_request(request)
        if self.response_error:
            raise self.response_error
        return response

    def clear_errors(self):
        self.request_error = self.response_error = None


def create_order_request(*parts, quantity=1, **overrides):
    subtotal_cents = sum(part.price_cents * quantity for part in parts)
    return {
        "idempotencyKey": uuid4().hex,
        "vehicleId": VEHICLE_ID,
        "items": [
            {"partId": str(part.id), "quantity": quantity, "priceCents": part.price_cents}
            for part in parts
        ],
        "shippingAddress": ADDRESS,
        "totalCents": calculate_totals(subtotal_cents, "QC").total_cents,
        "paymentMethod": "apple_pay",
        "paymentToken": PAYMENT_TOKEN,
        **overrides,
    }


async def place_order(client, *parts, **options):
    """Returns the response body: an order or an error."""
    return (await client.post("/orders", json=create_order_request(*parts, **options))).json()


async def list_orders(client):
    """Reads the stored orders. Unlike the single-order routes, it does not call the gateway."""
    return (await client.get("/orders")).json()["items"]


async def save_vehicle(user):
    vehicle = VehicleData(
        year=2019,
        make="Volkswagen",
        model="Golf R",
        fitment_key=FITMENT_KEY,
        stock_power_kw=215,
        stock_torque_nm=380,
    )
    async with open_session() as session:
        await save_record(session, user.id, VEHICLE_ID, vehicle)


async def pull_build_parts(client):
    records = (await pull_records(client)).values()
    return [
        {"id": record["id"], **record["data"]}
        for record in records
        if record["type"] == "buildPart" and record["data"]
    ]


async def get_stock(part):
    async with open_session() as session:
        stored_part = await session.get_one(CatalogPart, part.id)
    return {"on_hand": stored_part.stock_on_hand, "reserved": stored_part.reserved_quantity}


async def update_part(part, **values):
    async with open_session() as session:
        await session.execute(update(CatalogPart).filter_by(id=part.id).values(**values))


async def expire_orders():
    async with open_session() as session:
        expires_at = get_current_time() - timedelta(seconds=1)
        await session.execute(update(Order).values(expires_at=expires_at))


def get_payment_statuses(ledger):
    return [entry.status for entry in ledger.entries.values()]


async def schedule_reconciliation():
    """Makes every scheduled gateway check due now."""
    async with open_session() as session:
        statement = update(Order).where(Order.reconcile_at.is_not(None))
        await session.execute(statement.values(reconcile_at=get_current_time()))


async def refund_order(gateway, order):
    async with open_session() as session:
        stored_order = await session.scalar(select_orders().filter_by(id=UUID(order["id"])))
        await reconciliation.refund_order(session, gateway, stored_order)


async def wait_for_blocked_sessions(session_count):
    query = text(
        "SELECT count(*) FROM pg_stat_activity "
        "WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(5):
        while True:
            async with open_session() as session:
                if await session.scalar(query) >= session_count:
                    return
            await asyncio.sleep(0.01)
