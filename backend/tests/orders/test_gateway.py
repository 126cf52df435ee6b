import asyncio
import json
from uuid import uuid4

import httpx2
import pytest

from rennbuch.clock import get_current_time
from rennbuch.orders import gateway as gateway_module
from rennbuch.orders.gateway import ChargeRequest, GatewayError, open_gateway

ORDER_ID = uuid4()
CHARGE = ChargeRequest(
    order_number=1001,
    amount_cents=57_488,
    currency="CAD",
    method="apple_pay",
    token='{"paymentData": "ciphertext"}',
    locale="en",
    expires_at=get_current_time(),
)


async def charge_payment(handle_request):
    transport = httpx2.MockTransport(handle_request)
    async with open_gateway("https://gateway.example.com/v1", "key", transport) as gateway:
        return await gateway.charge_payment(ORDER_ID, CHARGE)


async def test_charge_forwards_the_token_under_the_order_id():
    requests = []

    def record_request(request):
        requests.append(request)
        return httpx2.Response(200, json={"status": "paid"})

    await charge_payment(record_request)

    [request] = requests
    assert (request.method, request.url.path) == ("PUT", f"/v1/payments/{ORDER_ID}")
    assert request.headers["Authorization"] == "Bearer key"
    assert json.loads(request.content)["token"] == CHARGE.token


@pytest.mark.parametrize(
    "response",
    [
        httpx2.Response(500, json={"status": "paid"}),
        httpx2.Response(302, json={"status": "paid"}),
        httpx2.Response(200, text="OK"),
        httpx2.Response(200, json={"status": "ciphertext"}),
        httpx2.Response(200, json={"status": "pending", "approvalUrl": "javascript:void(0)"}),
    ],
)
async def test_invalid_response_raises_without_quoting_its_body(response):
    with pytest.raises(GatewayError) as raised:
        await charge_payment(lambda request: response)

    assert "ciphertext" not in str(raised.value)


async def test_unanswered_request_times_out(monkeypatch):
    monkeypatch.setattr(gateway_module, "GATEWAY_TIMEOUT_SECONDS", 0.01)

    async def block_indefinitely(request):
        await asyncio.Event().wait()

    with pytest.raises(GatewayError, match="TimeoutError"):
        await charge_payment(block_indefinitely)
