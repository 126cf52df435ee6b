"""Stock reservations. A pending order holds one for each of its items."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.models import CatalogPart
from rennbuch.orders.errors import InsufficientStockError
from rennbuch.orders.models import Order


async def lock_parts(session: AsyncSession, part_ids: Collection[UUID]) -> dict[UUID, CatalogPart]:
    """Locks in id order, as the catalog import does, so that the two cannot deadlock."""
    parts = await session.scalars(
        select(CatalogPart)
        .where(CatalogPart.id.in_(part_ids))
        .order_by(CatalogPart.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {part.id: part for part in parts}


def reserve_stock(locked_part: CatalogPart, quantity: int) -> None:
    if quantity > locked_part.available_quantity:
        raise InsufficientStockError(
            f"quantity={quantity} of sku={locked_part.sku} "
            f"exceeds stockQty={locked_part.available_quantity}"
        )
    locked_part.reserved_quantity += quantity


async def release_reservations(session: AsyncSession, order: Order) -> None:
    parts = await lock_parts(session, [item.part_id for item in order.items])
    for item in order.items:
        parts[item.part_id].reserved_quantity -= item.quantity


async def consume_reservations(session: AsyncSession, order: Order) -> None:
    parts = await lock_parts(session, [item.part_id for item in order.items])
    for item in order.items:
        part = parts[item.part_id]
        part.reserved_quantity -= item.quantity
        # A feed may have lowered the stock below the reserved quantity.
        part.stock_on_hand = max(0, part.stock_on_hand - item.quantity)
