"""Reads and writes record rows. A writer must hold the user's row lock (`lock_user`)."""

from collections.abc import Collection, Iterable
from datetime import datetime
from typing import Any, cast
from uuid import UUID

from psycopg import AsyncConnection
from psycopg.types.json import set_json_dumps
from pydantic_core import to_json
from sqlalchemy import ColumnElement, any_, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.attachments.service import delete_unreferenced_attachments
from rennbuch.sync.notifications import publish_change
from rennbuch.sync.record_types import RECORD_TYPES, VEHICLE, RecordType
from rennbuch.sync.records import RecordData, VehicleChildData
from rennbuch.sync.resolution import RecordVersion, calculate_next_timestamp

COPY_COLUMN_TYPES = {
    "user_id": "uuid",
    "id": "text",
    "revision": "bigint",
    "updated_at": "timestamptz",
    "deleted_at": "timestamptz",
    "capped_updated_at": "timestamptz",
    "data": "jsonb",
    "vehicle_id": "text",
    "attachment_id": "text",
}


def create_version(record_id: str, updated_at: datetime, data: RecordData | None) -> RecordVersion:
    if data is None:
        return RecordVersion(record_id, updated_at)
    return RecordVersion(
        record_id,
        updated_at,
        data.model_dump(mode="json"),
        data.get_vehicle_id(),
        data.get_attachment_id(),
    )


def match_any(record_ids: Iterable[str]) -> ColumnElement[Any]:
    """Returns `ANY(array)` for record ids, bound as one string: the driver adapts lists slowly."""
    return any_(func.string_to_array(",".join(record_ids), ","))


async def load_versions(
    session: AsyncSession, user_id: UUID, record_type: RecordType, *filters: ColumnElement[bool]
) -> dict[str, RecordVersion]:
    """Returns the user's matching records and tombstones by id."""
    model = record_type.model
    rows = await session.execute(
        select(
            model.id,
            model.updated_at,
            model.data,
            model.vehicle_id,
            model.attachment_id,
            model.capped_updated_at,
            model.revision,
        ).where(model.user_id == user_id, *filters)
    )
    return {row.id: RecordVersion(*row) for row in rows}


async def load_deleted_vehicle_ids(
    session: AsyncSession, user_id: UUID, versions: Iterable[RecordVersion]
) -> Collection[str]:
    """Returns the deleted ones among the vehicles that `versions` belong to."""
    vehicle_ids = {version.vehicle_id for version in versions if version.vehicle_id}
    if not vehicle_ids:
        return ()
    model = VEHICLE.model
    return await load_versions(
        session, user_id, VEHICLE, model.id == match_any(vehicle_ids), model.data.is_(None)
    )


async def count_records(session: AsyncSession, user_id: UUID) -> int:
    """Counts the user's records and tombstones of every type."""
    record_count = 0
    for record_type in RECORD_TYPES:
        statement = select(func.count()).where(record_type.model.user_id == user_id)
        record_count += (await session.execute(statement)).scalar_one()
    return record_count


async def insert_versions(
    session: AsyncSession, user_id: UUID, record_type: RecordType, versions: list[RecordVersion]
) -> None:
    """Uses COPY, which takes half the time of the fastest INSERT, in the session's transaction."""
    connection = await (await session.connection()).get_raw_connection()
    table_name, column_names = record_type.model.__tablename__, ", ".join(COPY_COLUMN_TYPES)
    async with cast(AsyncConnection, connection.driver_connection).cursor() as cursor:
        set_json_dumps(to_json, cursor)
        async with cursor.copy(f"COPY {table_name} ({column_names}) FROM STDIN BINARY") as copy:
            copy.set_types(list(COPY_COLUMN_TYPES.values()))
            for version in versions:
                await copy.write_row(
                    (
                        user_id,
                        version.id,
                        version.revision,
                        version.updated_at,
                        version.deleted_at,
                        version.capped_updated_at,
                        version.data,
                        version.vehicle_id,
                        version.attachment_id,
                    )
                )


class RecordWriter:
    """Collects one transaction's writes. Call `flush` after each record type, then `finish`."""

    def __init__(self, session: AsyncSession, locked_user: User) -> None:
        self.session = session
        self.user = locked_user
        self.revision = locked_user.revision
        self.pending_versions: dict[str, RecordVersion] = {}
        self.replaced_ids: set[str] = set()
        self.released_attachment_ids: set[str] = set()

    def add(self, version: RecordVersion, stored: RecordVersion | None) -> None:
        self.pending_versions[version.id] = version
        if stored is None:
            return
        self.replaced_ids.add(stored.id)
        if version.data is None and stored.attachment_id:
            self.released_attachment_ids.add(stored.attachment_id)

    async def flush(self, record_type: RecordType) -> None:
        versions = list(self.pending_versions.values())
        if not versions:
            return
        replaced_ids = self.replaced_ids
        self.pending_versions, self.replaced_ids = {}, set()
        for revision, version in enumerate(versions, start=self.revision + 1):
            version.revision = revision
        self.revision += len(versions)
        if replaced_ids:
            model = record_type.model
            await self.session.execute(
                delete(model).where(
                    model.user_id == self.user.id, model.id == match_any(replaced_ids)
                ),
                execution_options={"synchronize_session": False},
            )
        await insert_versions(self.session, self.user.id, record_type, versions)
        if record_type is VEHICLE:
            await self.delete_children(
                {version.id: version.updated_at for version in versions if version.data is None}
            )

    async def delete_children(self, deletion_times: dict[str, datetime]) -> None:
        """Replaces the records of each vehicle in `deletion_times` with tombstones."""
        if not deletion_times:
            return
        for record_type in RECORD_TYPES:
            if not issubclass(record_type.schema, VehicleChildData):
                continue
            is_child = record_type.model.vehicle_id == match_any(deletion_times)
            children = await load_versions(self.session, self.user.id, record_type, is_child)
            for child in children.values():
                deleted_at = calculate_next_timestamp(child, deletion_times[str(child.vehicle_id)])
                self.add(RecordVersion(child.id, deleted_at), child)
            await self.flush(record_type)

    async def finish(self) -> None:
        if self.released_attachment_ids:
            await delete_unreferenced_attachments(
                self.session, self.user.id, self.released_attachment_ids
            )
        if self.revision != self.user.revision:
            self.user.revision = self.revision
            await publish_change(self.session, self.user.id)
