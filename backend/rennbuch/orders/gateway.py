"""Client of the retailer's payment gateway. docs/payments.md specifies the HTTP contract."""

import asyncio
import ssl
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from typing import Literal
from uuid import UUID

import httpx2
from pydantic import Field, HttpUrl, ValidationError

from rennbuch.schemas import Locale, Schema, Timestamp

# Below the app's 10 s timeout, so that the app receives a pending order instead of no response.
GATEWAY_TIMEOUT_SECONDS = 8

PaymentMethod = Literal["apple_pay", "instalments"]
PaymentStatus = Literal["pending", "paid", "declined", "cancelled", "refunded"]


class ChargeRequest(Schema):
    order_number: int
    amount_cents: int
    currency: str
    method: PaymentMethod
    token: str | None = Field(default=None, repr=False)
    locale: Locale
    expires_at: Timestamp


class Payment(Schema):
    status: PaymentStatus
    approval_url: HttpUrl | None = None


class GatewayError(Exception):
    """The gateway returned no valid response. It may have executed the request."""


class GatewayUnreachableError(GatewayError):
    """No connection was established, so the gateway did not receive the request."""


class PaymentGateway:
    """Every operation is idempotent, with the order id as its key."""

    def __init__(self, http_client: httpx2.AsyncClient) -> None:
        self._http_client = http_client

    async def charge_payment(self, order_id: UUID, charge: ChargeRequest) -> Payment:
        body = charge.model_dump(mode="json")
        return _parse_payment(await self._send_request("PUT", f"payments/{order_id}", body))

    async def find_payment(self, order_id: UUID) -> Payment | None:
        response = await self._send_request("GET", f"payments/{order_id}")
        return None if response.status_code == httpx2.codes.NOT_FOUND else _parse_payment(response)

    async def cancel_payment(self, order_id: UUID) -> Payment:
        return _parse_payment(await self._send_request("POST", f"payments/{order_id}/cancel"))

    async def refund_payment(self, order_id: UUID) -> Payment:
        return _parse_payment(await self._send_request("POST", f"payments/{order_id}/refund"))

    async def _send_request(self, method: str, path: str, body: object = None) -> httpx2.Response:
        try:
            # The client's own timeouts apply per read; this one bounds the whole exchange.
            async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
                return await self._http_client.request(method, path, json=body)
        except httpx2.ConnectError as error:
            raise GatewayUnreachableError(f"{method} {path} could not connect: {error}") from error
        except (httpx2.HTTPError, TimeoutError) as error:
            raise GatewayError(f"{method} {path} raised {type(error).__name__}") from error


def _parse_payment(response: httpx2.Response) -> Payment:
    # Errors omit the response body, because a gateway may echo the payment token in it.
    request_line = f"{response.request.method} {response.request.url.path}"
    if not response.is_success:
        raise GatewayError(f"{request_line} returned status_code={response.status_code}")
    try:
        return Payment.model_validate_json(response.content)
    except ValidationError:
        raise GatewayError(f"{request_line} returned a body that is not a payment") from None


@cache
def _get_ssl_context() -> ssl.SSLContext:
    """Loads the CA certificates once per process instead of once per client."""
    return httpx2.create_ssl_context()


@asynccontextmanager
async def open_gateway(
    base_url: str, api_key: str | None, transport: httpx2.AsyncBaseTransport | None = None
) -> AsyncIterator[PaymentGateway]:
    async with httpx2.AsyncClient(
        base_url=base_url,
        headers={"Authorization": f"Bearer {api_key}"} if api_key else {},
        timeout=GATEWAY_TIMEOUT_SECONDS,
        verify=_get_ssl_context(),
        transport=transport,
    ) as http_client:
        yield PaymentGateway(http_client)
