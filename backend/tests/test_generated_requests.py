"""Valid and invalid requests for every operation, which schemathesis derives from OpenAPI."""

import asyncio
import os

import httpx2
import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from dev.payment_gateway.app import create_gateway_app
from dev.payment_gateway.ledger import Ledger
from rennbuch.api import create_api
from rennbuch.orders.dependencies import get_optional_gateway
from rennbuch.orders.gateway import open_gateway

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "15"))

SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture(autouse=True)
async def connect_gateway(app, monkeypatch):
    """Without a gateway, checkout answers 503 before it looks at the request."""
    transport = httpx2.ASGITransport(create_gateway_app("key", Ledger()))
    async with open_gateway("https://gateway.example.com", "key", transport) as gateway:
        monkeypatch.setitem(app.dependency_overrides, get_optional_gateway, lambda: gateway)
        yield


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_no_request_causes_a_server_error(server_url, client, operation):
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
    def send_request(case):
        headers = {"Authorization": client.headers["Authorization"]}
        case.call_and_validate(server_url, headers=headers, checks=[not_a_server_error])

    await asyncio.to_thread(send_request)
