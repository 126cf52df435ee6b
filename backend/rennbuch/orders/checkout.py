"""`POST /orders`: commits a pending order, charges it, then commits the result."""

import logging
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.clock import get_current_time
from rennbuch.errors import IdempotencyKeyReusedError
from rennbuch.orders.errors import (
    PartUnavailableError,
    PriceChangedError,
    VehicleNotFoundError,
)
from rennbuch.orders.gateway import (
    ChargeRequest,
    GatewayError,
    GatewayUnreachableError,
    PaymentGateway,
    PaymentMethod,
)
from rennbuch.orders.inventory import lock_parts, reserve_stock
from rennbuch.orders.models import Order, OrderItem
from rennbuch.orders.pricing import CURRENCY, calculate_totals
from rennbuch.orders.reconciliation import PENDING_RECONCILE_INTERVAL
from rennbuch.orders.schemas import OrderRequest
from rennbuch.orders.service import find_order_by_key, lock_order, require_no_pending_order
from rennbuch.orders.settlement import apply_payment, mark_failed
from rennbuch.rate_limits.service import consume_rate_limit
from rennbuch.sync.records import VehicleData
from rennbuch.sync.service import find_record
from rennbuch.vehicles.build import format_vehicle_name

RESERVATION_DURATIONS: dict[PaymentMethod, timedelta] = {
    "apple_pay": timedelta(minutes=5),
    "instalments": timedelta(minutes=30),
}
MAX_ORDERS_PER_HOUR = 30
# A catalog import can hold part locks for longer than the app waits for a response.
PART_LOCK_TIMEOUT = "5s"

logger = logging.getLogger(__name__)


async def place_order(
    session: AsyncSession, gateway: PaymentGateway, user: User, request: OrderRequest
) -> Order:
    existing_order = await find_order_by_key(session, user, request.idempotency_key)
    if existing_order:
        _require_same_purchase(existing_order, request)
    order = existing_order or await _create_pending_order(session, user, request)
    await session.commit()
    if order.status != "pending":
        return order

    try:
        payment = await gateway.charge_payment(order.id, _create_charge(order, request))
    except GatewayError as error:
        logger.warning("charge of order_id=%s failed: %s", order.id, error)
        # After any other error, or an earlier attempt, the gateway may hold a payment.
        if isinstance(error, GatewayUnreachableError) and not existing_order:
            await lock_order(session, order)
            if order.status == "pending":
                await mark_failed(session, order, "gateway_unreachable")
        return order
    await apply_payment(session, order, payment)
    return order


def _require_same_purchase(order: Order, request: OrderRequest) -> None:
    is_same_purchase = (
        order.vehicle_id == request.vehicle_id
        and order.total_cents == request.total_cents
        and order.payment_method == request.payment_method
        and order.shipping_address == request.shipping_address.model_dump()
        and {item.part_id: item.quantity for item in order.items}
        == {item.part_id: item.quantity for item in request.items}
    )
    if not is_same_purchase:
        raise IdempotencyKeyReusedError(
            f"idempotencyKey belongs to order_id={order.id}, which has different content"
        )


async def _create_pending_order(session: AsyncSession, user: User, request: OrderRequest) -> Order:
    now = get_current_time()
    await require_no_pending_order(session, user)
    await consume_rate_limit(
        session,
        f"order:user:{user.id}",
        limit=MAX_ORDERS_PER_HOUR,
        resets_at=now + timedelta(hours=1),
    )
    vehicle = await find_record(session, user.id, VehicleData, request.vehicle_id)
    if vehicle is None:
        raise VehicleNotFoundError(f"vehicleId={request.vehicle_id} is deleted or not synced")

    items = await _reserve_items(session, request, vehicle.data.fitment_key)
    subtotal_cents = sum(item.price_cents * item.quantity for item in items)
    totals = calculate_totals(subtotal_cents, request.shipping_address.province)
    if totals.total_cents != request.total_cents:
        raise PriceChangedError(
            f"totalCents={request.total_cents} differs from the current {totals.total_cents}"
        )

    model_name = format_vehicle_name(vehicle.data.model, vehicle.data.trim)
    order = Order(
        user_id=user.id,
        idempotency_key=request.idempotency_key,
        status="pending",
        payment_method=request.payment_method,
        locale=request.locale,
        vehicle_id=vehicle.id,
        vehicle_name=f"{vehicle.data.year} {model_name}",
        shipping_address=request.shipping_address.model_dump(),
        province=request.shipping_address.province,
        subtotal_cents=totals.subtotal_cents,
        shipping_cents=totals.shipping_cents,
        taxes=[tax.model_dump() for tax in totals.taxes],
        total_cents=totals.total_cents,
        created_at=now,
        expires_at=now + RESERVATION_DURATIONS[request.payment_method],
        reconcile_at=now + PENDING_RECONCILE_INTERVAL,
        items=items,
    )
    session.add(order)
    return order


async def _reserve_items(
    session: AsyncSession, request: OrderRequest, fitment_key: str | None
) -> list[OrderItem]:
    await session.execute(select(func.set_config("lock_timeout", PART_LOCK_TIMEOUT, True)))
    parts = await lock_parts(session, [item.part_id for item in request.items])
    items = []
    for line_index, requested_item in enumerate(request.items):
        part = parts.get(requested_item.part_id)
        if part is None or not part.is_listed or fitment_key not in part.fitment_keys:
            raise PartUnavailableError(
                f"partId={requested_item.part_id} is not sold for fitmentKey={fitment_key}"
            )
        if part.price_cents != requested_item.price_cents:
            raise PriceChangedError(
                f"priceCents={requested_item.price_cents} of sku={part.sku} "
                f"differs from the current {part.price_cents}"
            )
        reserve_stock(part, requested_item.quantity)
        items.append(
            OrderItem(
                part=part,
                line_index=line_index,
                sku=part.sku,
                name_en=part.name_en,
                name_fr=part.name_fr,
                price_cents=part.price_cents,
                quantity=requested_item.quantity,
            )
        )
    return items


def _create_charge(order: Order, request: OrderRequest) -> ChargeRequest:
    return ChargeRequest(
        order_number=order.number,
        amount_cents=order.total_cents,
        currency=CURRENCY,
        method=order.payment_method,
        token=request.payment_token.get_secret_value() if request.payment_token else None,
        locale=order.locale,
        expires_at=order.expires_at,
    )
