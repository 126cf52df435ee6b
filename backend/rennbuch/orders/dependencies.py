from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, nullcontext
from typing import Annotated

from fastapi import Depends

from rennbuch.config import get_settings
from rennbuch.orders.errors import CheckoutUnavailableError
from rennbuch.orders.gateway import PaymentGateway, open_gateway


def open_configured_gateway() -> AbstractAsyncContextManager[PaymentGateway | None]:
    settings = get_settings()
    if settings.payment_gateway_url is None:
        return nullcontext()
    api_key = settings.payment_gateway_key
    return open_gateway(
        settings.payment_gateway_url, api_key.get_secret_value() if api_key else None
    )


async def get_optional_gateway() -> AsyncIterator[PaymentGateway | None]:
    async with open_configured_gateway() as gateway:
        yield gateway


OptionalGateway = Annotated[PaymentGateway | None, Depends(get_optional_gateway)]


async def get_gateway(gateway: OptionalGateway) -> PaymentGateway:
    if gateway is None:
        raise CheckoutUnavailableError("PAYMENT_GATEWAY_URL is not set")
    return gateway


Gateway = Annotated[PaymentGateway, Depends(get_gateway)]
