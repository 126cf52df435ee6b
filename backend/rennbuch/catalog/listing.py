"""The paged catalog listing. Its cost depends on the fitting parts, not on the catalog's size."""

import base64
from typing import Any, NamedTuple
from uuid import UUID

from pydantic import FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, Double, cast, func, select, tuple_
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


def _build_filters(query: CatalogQuery, terms: list[SearchTerm]) -> list[ColumnElement[bool]]:
    filters = [build_fitment_filter(query.fitment_key)]
    if query.system:
        filters.append(CatalogPart.system == query.system)
    if query.in_stock:
        filters.append(CatalogPart.available_quantity > 0)
    if terms:
        filters.append(build_search_filter(query.q, terms))
    return filters


async def _select_page(
    session: AsyncSession, query: CatalogQuery, terms: list[SearchTerm]
) -> CatalogPage:
    # Counting and sorting read only ids and sort values; whole rows are read for one page.
    matches = (
        select(
            CatalogPart.id,
            cast(SORT_VALUES[query.sort], Double).label("sort_value"),
            func.count().over().label("total_count"),
        )
        .where(*_build_filters(query, terms))
        .subquery()
    )
    page_ids = select(matches).order_by(matches.c.sort_value, matches.c.id).limit(query.limit + 1)
    if query.cursor:
        cursor = decode_cursor(query.cursor, query.sort)
        position = tuple_(matches.c.sort_value, matches.c.id)
        page_ids = page_ids.where(position > (cursor.sort_value, cursor.part_id))
    page = page_ids.subquery()

    result = await session.execute(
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
