"""The paged catalog listing. Its cost depends on the fitting parts, not on the catalog's size."""

import base64
import math
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Double,
    Executable,
    Uuid,
    bindparam,
    cast,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.schemas import (
    MAX_LISTED_FITMENT_KEY_COUNT,
    CatalogItem,
    CatalogPage,
    CatalogQuery,
    CatalogSort,
)
from rennbuch.catalog.search import SearchTerm, correct_search_terms, parse_search_terms
from rennbuch.catalog.service import build_fitment_filter, build_search_filter
from rennbuch.errors import InvalidRequestError
from rennbuch.systems import VehicleSystem

# Every sort is ascending on (value, id), so one keyset comparison serves all of them.
SORT_VALUES: dict[CatalogSort, ColumnElement[Any]] = {
    "score_gain": -CatalogPart.attribute_total,
    "power_gain": -CatalogPart.power_delta_kw,
    "price_ascending": CatalogPart.price_cents.expression,
    "price_descending": -CatalogPart.price_cents,
}


class InvalidCursorError(InvalidRequestError):
    code = "invalid_cursor"


class Cursor(NamedTuple):
    sort: CatalogSort
    sort_value: FiniteFloat
    part_id: UUID


CURSOR_ADAPTER = TypeAdapter(Cursor)


def encode_cursor(cursor: Cursor) -> str:
    return base64.urlsafe_b64encode(CURSOR_ADAPTER.dump_json(cursor)).decode()


def decode_cursor(text: str, sort: CatalogSort) -> Cursor:
    try:
        cursor = CURSOR_ADAPTER.validate_json(base64.urlsafe_b64decode(text))
    except ValueError as error:
        raise InvalidCursorError("cursor is not the nextCursor of a previous page") from error
    if cursor.sort != sort:
        raise InvalidCursorError(f"cursor has sort={cursor.sort}, but the request has sort={sort}")
    return cursor


async def list_catalog_page(session: AsyncSession, query: CatalogQuery) -> CatalogPage:
    """Corrects typos only when the query as typed matches nothing."""
    terms = parse_search_terms(query.q)
    if query.q.strip() and not terms:
        return CatalogPage(items=[], next_cursor=None, total_count=0)

    page = await _select_page(session, query, terms)
    if page.items or not terms:
        return page

    # Only the words of this vehicle's parts are candidates, so a correction can have results.
    fitting_search_text = await session.scalar(
        select(func.string_agg(CatalogPart.search_text, "")).where(
            build_fitment_filter(query.fitment_key)
        )
    )
    corrected_terms = correct_search_terms(terms, fitting_search_text or "")
    return page if corrected_terms == terms else await _select_page(session, query, corrected_terms)


# Building the statement costs as much as running it, so it is reused for all vehicles and pages.
@lru_cache(maxsize=256)
def _build_page_statement(
    sort: CatalogSort,
    system: VehicleSystem | None,
    is_in_stock_only: bool,
    search_query: str,
    terms: tuple[SearchTerm, ...],
) -> Executable:
    filters = [build_fitment_filter(bindparam("fitment_key"))]
    if system:
        filters.append(CatalogPart.system == system)
    if is_in_stock_only:
        filters.append(CatalogPart.available_quantity > 0)
    if terms:
        filters.append(build_search_filter(search_query, terms))

    # Counting and sorting read only ids and sort values; whole rows are read for one page.
    matches = (
        select(
            CatalogPart.id,
            cast(SORT_VALUES[sort], Double).label("sort_value"),
            func.count().over().label("total_count"),
        )
        .where(*filters)
        .subquery()
    )
    cursor_position = tuple_(
        bindparam("sort_value", type_=Double), bindparam("part_id", type_=Uuid)
    )
    page = (
        select(matches)
        .where(tuple_(matches.c.sort_value, matches.c.id) > cursor_position)
        .order_by(matches.c.sort_value, matches.c.id)
        .limit(bindparam("row_count"))
        .subquery()
    )
    return (
        select(
            CatalogPart,
            CatalogPart.fitment_keys[1:MAX_LISTED_FITMENT_KEY_COUNT].label("leading_keys"),
            page.c.sort_value,
            page.c.total_count,
        )
        .join(page, page.c.id == CatalogPart.id)
        .options(defer(CatalogPart.fitment_keys, raiseload=True))
        .order_by(page.c.sort_value, page.c.id)
    )


async def _select_page(
    session: AsyncSession, query: CatalogQuery, terms: list[SearchTerm]
) -> CatalogPage:
    cursor = Cursor(query.sort, -math.inf, UUID(int=0))
    if query.cursor:
        cursor = decode_cursor(query.cursor, query.sort)
    result = await session.execute(
        _build_page_statement(query.sort, query.system, query.in_stock, query.q, tuple(terms)),
        {
            "fitment_key": query.fitment_key,
            "sort_value": cursor.sort_value,
            "part_id": cursor.part_id,
            # The extra row tells whether another page follows.
            "row_count": query.limit + 1,
        },
    )
    rows = result.all()
    items = [
        CatalogItem.from_part(part, query.locale, _include_key(leading_keys, query.fitment_key))
        for part, leading_keys, _, _ in rows[: query.limit]
    ]
    next_cursor = None
    if len(rows) > query.limit:
        last_sort_value = rows[query.limit - 1].sort_value
        next_cursor = encode_cursor(Cursor(query.sort, last_sort_value, items[-1].id))
    total_count = rows[0].total_count if rows else 0
    return CatalogPage(items=items, next_cursor=next_cursor, total_count=total_count)


def _include_key(leading_keys: list[str], fitment_key: str) -> list[str]:
    return leading_keys if fitment_key in leading_keys else [*leading_keys[:-1], fitment_key]
