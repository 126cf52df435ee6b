"""What staff can do to parts. Unlike the customer's listing, it includes unlisted parts."""

from typing import Literal, NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.search import parse_search_terms
from rennbuch.catalog.service import PartNotFoundError, build_search_filter
from rennbuch.errors import ConflictError
from rennbuch.systems import VehicleSystem

INVENTORY_PAGE_SIZE = 50

Availability = Literal["in_stock", "out_of_stock", "unlisted"]

AVAILABILITY_FILTERS = {
    "in_stock": CatalogPart.is_listed & (CatalogPart.available_quantity > 0),
    "out_of_stock": CatalogPart.is_listed & (CatalogPart.available_quantity == 0),
    "unlisted": ~CatalogPart.is_listed,
}


class StockChangedError(ConflictError):
    code = "stock_changed"


class PartOffer(NamedTuple):
    price_cents: int
    stock_on_hand: int
    is_listed: bool


def get_offer(part: CatalogPart) -> PartOffer:
    return PartOffer(part.price_cents, part.stock_on_hand, part.is_listed)


async def search_inventory(
    session: AsyncSession,
    *,
    query: str,
    system: VehicleSystem | None,
    availability: Availability | None,
    page_number: int,
) -> tuple[list[CatalogPart], int]:
    """Returns one page in SKU order, and the number of matching parts."""
    filters = []
    if terms := parse_search_terms(query):
        filters.append(build_search_filter(query, terms))
    if system:
        filters.append(CatalogPart.system == system)
    if availability:
        filters.append(AVAILABILITY_FILTERS[availability])
    parts = await session.scalars(
        select(CatalogPart)
        .options(defer(CatalogPart.fitment_keys, raiseload=True))
        .where(*filters)
        .order_by(CatalogPart.sku)
        .offset((page_number - 1) * INVENTORY_PAGE_SIZE)
        .limit(INVENTORY_PAGE_SIZE)
    )
    total_count = await session.execute(select(func.count(CatalogPart.id)).where(*filters))
    return list(parts), total_count.scalar_one()


async def get_inventory_part(
    session: AsyncSession, part_id: UUID, *, for_update: bool = False
) -> CatalogPart:
    lock = {"key_share": True} if for_update else None
    part = await session.get(CatalogPart, part_id, with_for_update=lock)
    if part is None:
        raise PartNotFoundError(f"no part has id={part_id}")
    return part


def update_offer(part: CatalogPart, displayed: PartOffer, submitted: PartOffer) -> None:
    """Writes only the fields that staff edited, so that an open form cannot undo a sale.

    `part` must be locked. `displayed` is what the form showed when it was opened.
    """
    if submitted.stock_on_hand != displayed.stock_on_hand:
        if part.stock_on_hand not in (displayed.stock_on_hand, submitted.stock_on_hand):
            raise StockChangedError(
                f"stock_on_hand={part.stock_on_hand} was {displayed.stock_on_hand} in the form"
            )
        part.stock_on_hand = submitted.stock_on_hand
    if submitted.price_cents != displayed.price_cents:
        part.price_cents = submitted.price_cents
    if submitted.is_listed != displayed.is_listed:
        part.is_listed = submitted.is_listed
