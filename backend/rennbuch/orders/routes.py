from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rennbuch.accounts.dependencies import CurrentUser
from rennbuch.config import get_settings
from rennbuch.database import DatabaseSession
from rennbuch.orders import checkout, quotes, reconciliation, service
from rennbuch.orders.dependencies import Gateway, OptionalGateway
from rennbuch.orders.errors import OrderNotFoundError
from rennbuch.orders.schemas import (
    MAX_ORDER_NUMBER,
    OrderPage,
    OrderRequest,
    OrderResponse,
    Quote,
    QuoteRequest,
)
from rennbuch.schemas import IdempotencyKey

router = APIRouter(prefix="/orders", tags=["orders"])


@router.post("/quote")
async def quote_order(session: DatabaseSession, request: QuoteRequest) -> Quote:
    """Returns current prices, stock, shipping and tax. Needs no sign-in and reserves nothing."""
    has_gateway = get_settings().payment_gateway_url is not None
    return await quotes.create_quote(session, request, is_checkout_available=has_gateway)


@router.post("")
async def place_order(
    session: DatabaseSession, user: CurrentUser, gateway: Gateway, request: OrderRequest
) -> OrderResponse:
    """Returns a paid, failed or pending order. A repeated request returns the same order."""
    order = await checkout.place_order(session, gateway, user, request)
    return OrderResponse.model_validate(order)


@router.get("")
async def list_orders(
    session: DatabaseSession,
    user: CurrentUser,
    cursor: Annotated[int | None, Query(ge=0, le=MAX_ORDER_NUMBER)] = None,
) -> OrderPage:
    statement = service.select_user_orders(user)
    orders, next_cursor = await service.list_order_page(session, statement, cursor)
    items = [OrderResponse.model_validate(order) for order in orders]
    return OrderPage(items=items, next_cursor=next_cursor)


@router.get("/by-key/{idempotency_key}")
async def get_order_by_key(
    session: DatabaseSession,
    user: CurrentUser,
    gateway: OptionalGateway,
    idempotency_key: IdempotencyKey,
) -> OrderResponse:
    """Finds the order of a request whose response was lost."""
    order = await service.find_order_by_key(session, user, idempotency_key)
    if order is None:
        raise OrderNotFoundError("no order has this idempotency_key")
    await reconciliation.reconcile_order(session, gateway, order)
    return OrderResponse.model_validate(order)


@router.get("/{order_id}")
async def get_order(
    session: DatabaseSession, user: CurrentUser, gateway: OptionalGateway, order_id: UUID
) -> OrderResponse:
    """Asks the gateway first when the order's status is not confirmed."""
    order = await service.get_user_order(session, user, order_id)
    await reconciliation.reconcile_order(session, gateway, order)
    return OrderResponse.model_validate(order)


@router.post("/{order_id}/cancel")
async def cancel_order(
    session: DatabaseSession, user: CurrentUser, gateway: Gateway, order_id: UUID
) -> OrderResponse:
    """Cancels a pending order, unless the gateway has already charged it."""
    order = await service.get_user_order(session, user, order_id)
    await reconciliation.cancel_order(session, gateway, order)
    return OrderResponse.model_validate(order)
