from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Text, and_, cast, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.search import SearchTerm, build_word_substring, compact_text
from rennbuch.errors import NotFoundError
from rennbuch.systems import AttributeKey, VehicleSystem

MIN_COMPACT_QUERY_LENGTH = 3


class PartNotFoundError(NotFoundError):
    code = "part_not_found"


class FittingPart(NamedTuple):
    """A CatalogPart without its long columns, and without the cost of an ORM object."""

    id: UUID
    sku: str
    brand: str
    name_en: str
    name_fr: str
    system: VehicleSystem
    price_cents: int
    available_quantity: int
    power_delta_kw: float
    torque_delta_nm: float
    attribute_deltas: dict[AttributeKey, int]
    exclusive_group: str | None
    required_groups: list[str]


def build_fitment_filter(fitment_key: str | BindParameter[str]) -> ColumnElement[bool]:
    """The one condition that decides whether a customer may see a part for a vehicle."""
    fitment_keys = cast(array([fitment_key]), ARRAY(Text))
    return and_(CatalogPart.is_listed, CatalogPart.fitment_keys.contains(fitment_keys))


def build_search_filter(query: str, terms: Sequence[SearchTerm]) -> ColumnElement[bool]:
    """Matches every term, or the query without separators, which finds a SKU however typed."""

    def match_word(word: str) -> ColumnElement[bool]:
        # A word holds only letters, digits and periods, so it needs no LIKE escaping.
        return CatalogPart.search_text.like(f"%{build_word_substring(word)}%")

    term_filter = and_(*(or_(*map(match_word, term)) for term in terms))
    compact_query = compact_text(query)
    if len(terms) > 1 and len(compact_query) >= MIN_COMPACT_QUERY_LENGTH:
        return or_(term_filter, match_word(compact_query))
    return term_filter


async def list_fitting_parts(session: AsyncSession, fitment_key: str) -> list[FittingPart]:
    """Returns every listed part that fits, in SKU order, whether or not it is in stock."""
    columns = [getattr(CatalogPart, field_name) for field_name in FittingPart._fields]
    rows = await session.execute(select(*columns).where(build_fitment_filter(fitment_key)))
    return sorted(map(FittingPart._make, rows), key=lambda part: part.sku)


async def get_listed_part(session: AsyncSession, part_id: UUID) -> CatalogPart:
    part = await session.get(CatalogPart, part_id)
    if part is None or not part.is_listed:
        raise PartNotFoundError(f"no listed part has id={part_id}")
    return part
