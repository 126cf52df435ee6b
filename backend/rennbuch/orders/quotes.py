from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.models import CatalogPart
from rennbuch.orders.pricing import FREE_SHIPPING_MINIMUM_CENTS, calculate_totals
from rennbuch.orders.schemas import PartOffer, Quote, QuoteRequest


async def create_quote(
    session: AsyncSession, request: QuoteRequest, *, is_checkout_available: bool
) -> Quote:
    """Returns current prices and stock. Nothing is reserved."""
    quantities = {item.part_id: item.quantity for item in request.items}
    parts = await session.scalars(
        select(CatalogPart).where(CatalogPart.id.in_(quantities), CatalogPart.is_listed)
    )
    offers = [
        PartOffer(
            part_id=part.id,
            price_cents=part.price_cents,
            stock_qty=part.available_quantity,
            fits_vehicle=request.fitment_key in part.fitment_keys,
        )
        for part in parts
    ]
    subtotal_cents = sum(offer.price_cents * quantities[offer.part_id] for offer in offers)
    return Quote(
        offers=offers,
        totals=calculate_totals(subtotal_cents, request.province) if request.province else None,
        free_shipping_minimum_cents=FREE_SHIPPING_MINIMUM_CENTS,
        is_checkout_available=is_checkout_available,
    )
