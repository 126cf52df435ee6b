"""Reads and writes a user's synced records on the server's side: orders, bookings, web garage.

The class of the data selects the record type. A write locks the user's row, supersedes the stored
version, and reaches the user's phones when the caller's transaction commits. To change a record
based on its current value, call `lock_user` before reading it.
"""

from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.service import lock_user
from rennbuch.clock import format_timestamp, get_current_time
from rennbuch.sync.parsing import create_version
from rennbuch.sync.queries import load_versions
from rennbuch.sync.record_types import RECORD_TYPES, RECORD_TYPES_BY_SCHEMA
from rennbuch.sync.records import DatedRecordData, RecordData
from rennbuch.sync.resolution import calculate_next_timestamp
from rennbuch.sync.writer import RecordWriter

DataT = TypeVar("DataT", bound=RecordData)


@dataclass(frozen=True)
class Record(Generic[DataT]):
    id: str
    updated_at: str
    data: DataT


async def load_records(
    session: AsyncSession, user_id: UUID, schema: type[DataT], *filters: ColumnElement[bool]
) -> list[Record[DataT]]:
    record_type = RECORD_TYPES_BY_SCHEMA[schema]
    is_live = record_type.model.deleted_at.is_(None)
    versions = await load_versions(session, user_id, record_type, is_live, *filters)
    return [
        Record(version.id, version.updated_at, schema.model_validate(version.data))
        for version in sorted(versions, key=lambda version: version.revision)
    ]


async def find_record(
    session: AsyncSession, user_id: UUID, schema: type[DataT], record_id: str
) -> Record[DataT] | None:
    """Returns None for a record that is unknown, deleted or another user's."""
    model = RECORD_TYPES_BY_SCHEMA[schema].model
    return next(iter(await load_records(session, user_id, schema, model.id == record_id)), None)


async def list_records(
    session: AsyncSession, user_id: UUID, schema: type[DataT], *, vehicle_id: str | None = None
) -> list[Record[DataT]]:
    """Returns the user's live records of one type, least recently changed first."""
    model = RECORD_TYPES_BY_SCHEMA[schema].model
    filters = [] if vehicle_id is None else [model.vehicle_id == vehicle_id]
    return await load_records(session, user_id, schema, *filters)


async def write_record(
    session: AsyncSession,
    user_id: UUID,
    schema: type[RecordData],
    record_id: str,
    data: RecordData | None,
) -> bool:
    record_type = RECORD_TYPES_BY_SCHEMA[schema]
    writer = RecordWriter(session, await lock_user(session, user_id))
    version = create_version(record_type, record_id, format_timestamp(get_current_time()), data)
    stored_versions, deleted_vehicle_ids = await writer.load_stored_versions(
        {record_type: [version]}
    )
    stored = stored_versions[record_type].get(record_id)
    is_already_deleted = stored is not None and stored.data is None
    has_nothing_to_delete = stored is None and data is None
    if is_already_deleted or has_nothing_to_delete or version.vehicle_id in deleted_vehicle_ids:
        return False

    version.updated_at = calculate_next_timestamp(stored, version.updated_at)
    version.capped_updated_at = stored.capped_updated_at if stored else None
    if version.data and isinstance(data, DatedRecordData) and data.created_at is None:
        version.data["createdAt"] = version.updated_at
    writer.add_version(record_type, version, stored)
    await writer.flush_versions()
    await writer.finish_transaction()
    return True


async def save_record(
    session: AsyncSession, user_id: UUID, record_id: str, data: RecordData
) -> bool:
    """Creates or replaces a record. Returns False if it or its vehicle is deleted."""
    return await write_record(session, user_id, type(data), record_id, data)


async def delete_record(
    session: AsyncSession, user_id: UUID, schema: type[RecordData], record_id: str
) -> bool:
    """Deletes a record, its file and a vehicle's children. Returns False if there is none."""
    return await write_record(session, user_id, schema, record_id, None)


async def erase_records(session: AsyncSession, user_id: UUID) -> None:
    """Removes every record and tombstone. The caller advances the data epoch."""
    for record_type in RECORD_TYPES:
        await session.execute(delete(record_type.model).filter_by(user_id=user_id))
