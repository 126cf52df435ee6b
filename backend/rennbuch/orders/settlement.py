"""The order's state machine. Each transition runs once, under the order's row lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.clock import get_current_time
from rennbuch.mail.service import enqueue_mail
from rennbuch.orders.build_parts import add_purchased_parts, revert_purchased_parts
from rennbuch.orders.gateway import Payment
from rennbuch.orders.inventory import consume_reservations, release_reservations
from rennbuch.orders.models import FailureReason, Order
from rennbuch.orders.service import lock_order


async def apply_payment(session: AsyncSession, order: Order, payment: Payment | None) -> None:
    """Updates `order` from the gateway's response, which is None when there was none.

    A repeated or outdated response matches no case and changes nothing.
    """
    await lock_order(session, order)
    now = get_current_time()
    is_expired = order.expires_at <= now
    match order.status, payment:
        case "pending", Payment(status="paid"):
            await _mark_paid(session, order)
        case "pending", Payment(status="declined"):
            await mark_failed(session, order, "declined")
            order.reconcile_at = None
        case "pending", Payment(status="cancelled" | "refunded"):
            await mark_failed(session, order, "expired" if is_expired else "cancelled")
            order.reconcile_at = None
        case "pending", _ if is_expired:
            await mark_failed(session, order, "expired")
        case "pending", Payment(approval_url=approval_url) if approval_url:
            order.approval_url = str(approval_url)
        case "failed", Payment(status="declined" | "cancelled"):
            order.reconcile_at = None
        case "failed", Payment(status="paid"):
            # The reservation was released, so the stock may have been sold to someone else.
            schedule_refund(order)
        case "paid" | "failed", Payment(status="refunded"):
            await _mark_refunded(session, order)


def schedule_refund(locked_order: Order) -> None:
    if locked_order.refund_requested_at is None:
        locked_order.refund_requested_at = locked_order.reconcile_at = get_current_time()


async def mark_failed(session: AsyncSession, locked_order: Order, reason: FailureReason) -> None:
    """Leaves `reconcile_at` set, so that the worker confirms that nothing was charged."""
    locked_order.status = "failed"
    locked_order.failure_reason = reason
    locked_order.approval_url = None
    await release_reservations(session, locked_order)


async def _mark_paid(session: AsyncSession, order: Order) -> None:
    order.status = "paid"
    order.paid_at = get_current_time()
    order.approval_url = None
    order.reconcile_at = None
    await add_purchased_parts(session, order)
    await _enqueue_order_mail(session, order, "confirmation")
    # Last, because other customers' checkouts wait for the part locks.
    await consume_reservations(session, order)


async def _mark_refunded(session: AsyncSession, order: Order) -> None:
    order.status = "refunded"
    order.refunded_at = get_current_time()
    order.reconcile_at = None
    await revert_purchased_parts(session, order)
    await _enqueue_order_mail(session, order, "refund")


async def _enqueue_order_mail(session: AsyncSession, order: Order, template_name: str) -> None:
    if order.user_id is None:
        return
    user = await session.get_one(User, order.user_id)
    enqueue_mail(
        session,
        recipient=user.email,
        template=f"orders/mail/{template_name}",
        locale=order.locale,
        context={"order": order},
        user_id=user.id,
    )
