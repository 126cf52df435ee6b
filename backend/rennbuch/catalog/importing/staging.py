"""A temporary table that holds a file's rows until all of them are known to be valid.

Parts are locked only by the final statements, so a checkout does not wait for the parsing.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Join,
    cast,
    column,
    func,
    insert,
    select,
    table,
    text,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import REGCLASS
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.importing.report import PartChange
from rennbuch.catalog.models import FITMENT_INDEX_NAME, CatalogPart

MAX_SAMPLE_CHANGE_COUNT = 50

parts = CatalogPart.metadata.tables[CatalogPart.__tablename__]
staged_parts = table("staged_parts", *(column(source.name, source.type) for source in parts.c))
has_same_sku = staged_parts.c.sku == parts.c.sku


class StagingTable:
    """`fields` are the columns that the file sets. An existing part keeps its other values."""

    def __init__(self, session: AsyncSession, fields: Sequence[str]) -> None:
        self._session = session
        self._fields = fields

    async def create(self) -> None:
        await self._session.execute(
            text("CREATE TEMPORARY TABLE staged_parts AS TABLE catalog_parts WITH NO DATA")
        )

    async def drop(self) -> None:
        await self._session.execute(text("DROP TABLE staged_parts"))

    async def add_rows(self, rows: Sequence[Mapping[str, object]]) -> None:
        await self._session.execute(
            text(
                "INSERT INTO staged_parts "
                "SELECT * FROM jsonb_populate_recordset(NULL::staged_parts, CAST(:rows AS jsonb))"
            ),
            {"rows": to_json(rows).decode()},
        )

    async def remove_unchanged_rows(self) -> tuple[int, int]:
        """Returns the numbers of new and of changed parts that remain."""
        # Autovacuum does not analyze temporary tables.
        await self._session.execute(text("ANALYZE staged_parts (sku)"))
        await self._session.execute(staged_parts.delete().where(has_same_sku, ~self._is_changed()))
        counts = select(func.count(), func.count(parts.c.id)).select_from(self._join_parts())
        remaining_count, updated_count = (await self._session.execute(counts)).one()
        return remaining_count - updated_count, updated_count

    async def list_sample_changes(self) -> list[PartChange]:
        """Lists changed parts before new ones."""
        new_values = [
            self._get_new_value(name).label(name)
            for name in ("sku", "name_en", "name_fr", "price_cents", "stock_on_hand")
        ]
        rows = await self._session.execute(
            select(
                *new_values,
                parts.c.price_cents.label("previous_price_cents"),
                parts.c.stock_on_hand.label("previous_stock_on_hand"),
            )
            .select_from(self._join_parts())
            .order_by(parts.c.id.is_(None), staged_parts.c.sku)
            .limit(MAX_SAMPLE_CHANGE_COUNT)
        )
        return [PartChange.model_validate(row) for row in rows.mappings()]

    async def apply(self) -> None:
        # Inserting first shortens the time for which existing parts stay locked.
        is_new = ~select(parts.c.id).where(has_same_sku).exists()
        await self._session.execute(
            insert(parts).from_select(parts.c.keys(), select(staged_parts).where(is_new))
        )
        # Checkout locks parts in id order too, so the two cannot deadlock.
        was_existing = has_same_sku & (staged_parts.c.id != parts.c.id)
        locked_ids = (
            select(parts.c.id)
            .where(was_existing)
            .order_by(parts.c.id)
            .with_for_update(of=parts, key_share=True)
            .subquery()
        )
        await self._session.execute(select(func.count()).select_from(locked_ids))
        new_values = {name: self._get_new_value(name) for name in self._fields if name != "sku"}
        await self._session.execute(update(parts).where(was_existing).values(new_values))

        # Without these, listings scan the index's unsorted entries or the whole table.
        await self._session.execute(
            select(func.gin_clean_pending_list(cast(FITMENT_INDEX_NAME, REGCLASS)))
        )
        await self._session.execute(text("ANALYZE catalog_parts"))

    def _join_parts(self) -> Join:
        return staged_parts.outerjoin(parts, has_same_sku)

    def _get_new_value(self, name: str) -> ColumnElement[Any]:
        if name not in self._fields:
            return parts.c[name]
        if name == "image_file_name":
            # A blank cell keeps the image, which staff may have uploaded in the back office.
            return func.coalesce(staged_parts.c[name], parts.c[name])
        return staged_parts.c[name]

    def _is_changed(self) -> ColumnElement[bool]:
        new_values = tuple_(*map(self._get_new_value, self._fields))
        return new_values.is_distinct_from(tuple_(*(parts.c[name] for name in self._fields)))
