import pytest

from dev.payment_gateway.app import create_gateway_app
from dev.payment_gateway.ledger import Ledger
from rennbuch.database import open_session
from rennbuch.orders.dependencies import get_optional_gateway
from rennbuch.orders.gateway import open_gateway
from rennbuch.orders.reconciliation import reconcile_due_orders
from tests.catalog.factories import build_part
from tests.orders.helpers import FITMENT_KEY, FaultTransport, save_vehicle, schedule_reconciliation

GATEWAY_URL = "https://gateway.example.com"
GATEWAY_KEY = "test-gateway-key"


@pytest.fixture
def ledger():
    return Ledger()


@pytest.fixture
def transport(ledger):
    return FaultTransport(create_gateway_app(GATEWAY_KEY, ledger))


@pytest.fixture
async def gateway(app, transport, settings, monkeypatch):
    """Connects the API to the stand-in gateway, in process."""
    async with open_gateway(GATEWAY_URL, GATEWAY_KEY, transport) as gateway:
        monkeypatch.setattr(settings, "payment_gateway_url", GATEWAY_URL)
        monkeypatch.setitem(app.dependency_overrides, get_optional_gateway, lambda: gateway)
        yield gateway


@pytest.fixture
def create_part(clean_database):
    async def create_committed_part(**overrides):
        defaults = {"fitment_keys": [FITMENT_KEY], "price_cents": 50_000, "stock_on_hand": 5}
        part = build_part(**defaults | overrides)
        async with open_session() as session:
            session.add(part)
        return part

    return create_committed_part


@pytest.fixture
async def part(create_part):
    return await create_part(name_en="Carbon intake", name_fr="Admission en carbone")


@pytest.fixture
async def buyer(client, user, gateway):
    """A signed-in client whose vehicle is synced."""
    await save_vehicle(user)
    return client


@pytest.fixture
def run_reconciliation(gateway):
    """Runs the worker's job as if every scheduled check were due."""

    async def run_job():
        await schedule_reconciliation()
        async with open_session() as session:
            await reconcile_due_orders(session, gateway)

    return run_job
