"""Brings orders in line with the gateway. No transaction is open during a gateway call."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.clock import get_current_time
from rennbuch.orders.errors import CancellationFailedError
from rennbuch.orders.gateway import GatewayError, Payment, PaymentGateway
from rennbuch.orders.models import Order
from rennbuch.orders.service import lock_order, select_orders
from rennbuch.orders.settlement import apply_payment, schedule_refund

PENDING_RECONCILE_INTERVAL = timedelta(seconds=15)
RETRY_INTERVAL = timedelta(minutes=2)
BATCH_SIZE = 50
MAX_BATCHES_PER_RUN = 10

logger = logging.getLogger(__name__)


async def reconcile_due_orders(session: AsyncSession, gateway: PaymentGateway | None) -> None:
    for _ in range(MAX_BATCHES_PER_RUN):
        orders = await _claim_due_orders(session)
        if not orders:
            return
        payments = await asyncio.gather(*(_request_payment(gateway, order) for order in orders))
        for order, payment in zip(orders, payments, strict=True):
            await _commit_payment(session, order, payment)


async def reconcile_order(
    session: AsyncSession, gateway: PaymentGateway | None, order: Order
) -> None:
    """Reconciles one order ahead of the worker. Does nothing when its status is confirmed."""
    if order.reconcile_at is not None:
        await session.commit()
        await apply_payment(session, order, await _request_payment(gateway, order))


async def cancel_order(session: AsyncSession, gateway: PaymentGateway, order: Order) -> None:
    """Cancels a pending order. It becomes paid instead if the gateway has already charged it."""
    if order.status != "pending":
        return
    await session.commit()
    try:
        payment = await gateway.cancel_payment(order.id)
    except GatewayError as error:
        logger.warning("cancellation of order_id=%s failed: %s", order.id, error)
        raise CancellationFailedError("the payment gateway did not confirm") from error
    await apply_payment(session, order, payment)


async def refund_order(session: AsyncSession, gateway: PaymentGateway | None, order: Order) -> None:
    """Refunds a paid order in full. The worker retries until the gateway confirms."""
    await lock_order(session, order)
    if order.status == "paid":
        schedule_refund(order)
        await reconcile_order(session, gateway, order)


async def _claim_due_orders(session: AsyncSession) -> list[Order]:
    """Postpones `reconcile_at` and commits, so other workers skip these and a crash retries."""
    now = get_current_time()
    orders = list(
        await session.scalars(
            select_orders()
            .where(Order.reconcile_at <= now)
            .order_by(Order.reconcile_at)
            .limit(BATCH_SIZE)
            .with_for_update(key_share=True, skip_locked=True)
            .execution_options(populate_existing=True)
        )
    )
    for order in orders:
        is_pending = order.status == "pending"
        order.reconcile_at = now + (PENDING_RECONCILE_INTERVAL if is_pending else RETRY_INTERVAL)
    await session.commit()
    return orders


async def _commit_payment(session: AsyncSession, order: Order, payment: Payment | None) -> None:
    """Logs a failure, which would otherwise block the same later orders on every run."""
    order_id = order.id
    try:
        async with session.begin_nested():
            await apply_payment(session, order, payment)
    except Exception:
        logger.exception("settlement of order_id=%s failed", order_id)
    await session.commit()


async def _request_payment(gateway: PaymentGateway | None, order: Order) -> Payment | None:
    """Sends the operation that `order` is waiting for, and returns the resulting payment."""
    if gateway is None:
        return None
    try:
        if order.refund_requested_at is not None:
            return await gateway.refund_payment(order.id)
        if order.status == "failed" or order.expires_at <= get_current_time():
            return await gateway.cancel_payment(order.id)
        return await gateway.find_payment(order.id)
    except GatewayError as error:
        logger.warning("reconciliation of order_id=%s failed: %s", order.id, error)
        return None
