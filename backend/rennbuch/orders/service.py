"""Reads and locks orders."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from rennbuch.accounts.models import User
from rennbuch.accounts.service import lock_user
from rennbuch.orders.errors import OrderNotFoundError, OrderPendingError
from rennbuch.orders.models import Order, OrderItem

PAGE_SIZE = 25

OrderSelect = Select[Order]


def select_orders() -> OrderSelect:
    return select(Order).options(selectinload(Order.items).joinedload(OrderItem.part))


def select_user_orders(user: User) -> OrderSelect:
    return select_orders().where(Order.user_id == user.id)


async def get_one_order(session: AsyncSession, statement: OrderSelect) -> Order:
    order = await session.scalar(statement)
    if order is None:
        raise OrderNotFoundError("no order has this order_id")
    return order


async def get_user_order(session: AsyncSession, user: User, order_id: UUID) -> Order:
    return await get_one_order(session, select_user_orders(user).where(Order.id == order_id))


async def find_order_by_key(
    session: AsyncSession, user: User, idempotency_key: str
) -> Order | None:
    """Takes the user's row lock, and so waits for a request that is still creating the order."""
    await lock_user(session, user.id)
    return await session.scalar(select_user_orders(user).filter_by(idempotency_key=idempotency_key))


async def list_order_page(
    session: AsyncSession, statement: OrderSelect, cursor: int | None
) -> tuple[list[Order], int | None]:
    """Returns the newest orders whose number is below `cursor`, and the next page's cursor."""
    if cursor is not None:
        statement = statement.where(Order.number < cursor)
    statement = statement.order_by(Order.number.desc()).limit(PAGE_SIZE + 1)
    orders = list(await session.scalars(statement))
    next_cursor = orders[PAGE_SIZE - 1].number if len(orders) > PAGE_SIZE else None
    return orders[:PAGE_SIZE], next_cursor


async def lock_order(session: AsyncSession, order: Order) -> None:
    """Locks the customer's row and then the order's, and reloads `order` in place."""
    if order.user_id is not None:
        await lock_user(session, order.user_id)
    await session.execute(
        select_orders()
        .where(Order.id == order.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def require_no_pending_order(session: AsyncSession, user: User) -> None:
    order_id = await session.scalar(select(Order.id).filter_by(user_id=user.id, status="pending"))
    if order_id is not None:
        raise OrderPendingError(f"order_id={order_id} is pending", details={"orderId": order_id})
