"""Reads record rows."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    SQLColumnExpression,
    any_,
    bindparam,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.sync.record_types import RECORD_TYPES, RECORD_TYPES_BY_NAME, RecordType
from rennbuch.sync.resolution import RecordVersion

# PostgreSQL's spelling of `format_timestamp`, for a timestamp that is converted to UTC.
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'

AnySelect = Select[*tuple[Any, ...]]
VersionsByType = dict[RecordType, dict[str, RecordVersion]]


def match_any(record_ids: Iterable[str]) -> ColumnElement[Any]:
    """Returns `ANY(array)` for record ids, bound as one string: the driver adapts lists slowly."""
    return any_(func.string_to_array(",".join(record_ids), ","))


def format_timestamp_column(column: SQLColumnExpression[datetime | None]) -> ColumnElement[str]:
    return func.to_char(func.timezone("UTC", column), TIMESTAMP_FORMAT)


def select_versions(record_type: RecordType) -> AnySelect:
    """Selects the type's name and RecordVersion's fields, for the user in `:user_id`."""
    model = record_type.model
    return select(
        literal(record_type.name),
        model.id,
        format_timestamp_column(model.updated_at),
        model.data,
        model.vehicle_id,
        model.attachment_id,
        format_timestamp_column(model.capped_updated_at),
        model.revision,
    ).where(model.user_id == bindparam("user_id"))


def restrict_to_ids(record_type: RecordType, statement: AnySelect) -> AnySelect:
    """Runs `statement` for each of the comma-separated ids in the parameter named after the type.

    With `id = ANY(…)`, the planner assumes an account of average size and reads all of its rows.
    """
    record_ids = (
        func.unnest(func.string_to_array(bindparam(record_type.name), ","))
        .table_valued("id")
        .render_derived()
    )
    # The limit keeps the planner from turning the lookups into a hash join.
    row = (
        statement.where(record_type.model.id == record_ids.c.id)
        .limit(1)
        .correlate(record_ids)
        .lateral()
    )
    return select(row).select_from(record_ids).join(row, true())


@cache
def select_versions_by_id(record_types: frozenset[RecordType]) -> CompoundSelect[*tuple[Any, ...]]:
    return union_all(
        *(
            restrict_to_ids(record_type, select_versions(record_type))
            for record_type in record_types
        )
    )


async def load_versions(
    session: AsyncSession, user_id: UUID, record_type: RecordType, *filters: ColumnElement[bool]
) -> list[RecordVersion]:
    """Returns the user's matching records and tombstones."""
    rows = await session.execute(select_versions(record_type).where(*filters), {"user_id": user_id})
    return [RecordVersion(*fields) for _, *fields in rows]


async def load_versions_by_id(
    session: AsyncSession, user_id: UUID, ids_by_type: Mapping[RecordType, Iterable[str]]
) -> VersionsByType:
    """Returns the user's records and tombstones of several types with one statement."""
    parameters: dict[str, object] = {"user_id": user_id}
    for record_type, record_ids in ids_by_type.items():
        parameters[record_type.name] = ",".join(record_ids)
    statement = select_versions_by_id(frozenset(ids_by_type))
    versions: VersionsByType = defaultdict(dict)
    for type_name, *fields in await session.execute(statement, parameters):
        version = RecordVersion(*fields)
        versions[RECORD_TYPES_BY_NAME[type_name]][version.id] = version
    return versions


async def count_records(session: AsyncSession, user_id: UUID) -> int:
    """Counts the user's records and tombstones of every type."""
    record_count = 0
    for record_type in RECORD_TYPES:
        statement = select(func.count()).where(record_type.model.user_id == user_id)
        record_count += (await session.execute(statement)).scalar_one()
    return record_count
