"""Writes record rows. A writer must hold the user's row lock (`lock_user`)."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from functools import cache
from typing import cast
from uuid import UUID

from psycopg import AsyncConnection
from pydantic_core import to_json
from sqlalchemy import ColumnClause, Delete, any_, bindparam, column, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.attachments.service import delete_unreferenced_attachments
from rennbuch.sync.notifications import publish_change
from rennbuch.sync.queries import (
    VersionsByType,
    load_versions,
    load_versions_by_id,
    match_any,
    restrict_to_ids,
)
from rennbuch.sync.record_types import RECORD_TYPES, VEHICLE, RecordType
from rennbuch.sync.records import VehicleChildData
from rennbuch.sync.resolution import RecordVersion, calculate_next_timestamp

COPY_COLUMNS = (
    "user_id, id, revision, updated_at, deleted_at, capped_updated_at, data, vehicle_id, "
    "attachment_id"
)


@cache
def build_deletion_by_id(record_type: RecordType) -> Delete:
    """Finds the rows as `restrict_to_ids` does, and deletes them by their physical location."""
    model = record_type.model
    location: ColumnClause[str] = column("ctid")
    user_rows = select(location).where(model.user_id == bindparam("user_id"))
    locations = restrict_to_ids(record_type, user_rows).scalar_subquery()
    return (
        delete(model)
        .where(location == any_(func.array(locations)))
        .execution_options(synchronize_session=False)
    )


async def insert_versions(
    session: AsyncSession, user_id: UUID, record_type: RecordType, versions: Iterable[RecordVersion]
) -> None:
    """Uses COPY, which takes half the time of the fastest INSERT, in the session's transaction."""
    connection = await (await session.connection()).get_raw_connection()
    statement = f"COPY {record_type.model.__tablename__} ({COPY_COLUMNS}) FROM STDIN"
    user_id_text = str(user_id)
    async with (
        cast(AsyncConnection, connection.driver_connection).cursor() as cursor,
        cursor.copy(statement) as copy,
    ):
        for version in versions:
            await copy.write_row(
                (
                    user_id_text,
                    version.id,
                    version.revision,
                    version.updated_at,
                    version.deleted_at,
                    version.capped_updated_at,
                    None if version.data is None else to_json(version.data).decode(),
                    version.vehicle_id,
                    version.attachment_id,
                )
            )


class RecordWriter:
    """One transaction's writes: load, add and flush versions in rounds, then finish once."""

    def __init__(self, session: AsyncSession, locked_user: User) -> None:
        self.session = session
        self.user = locked_user
        self.revision = locked_user.revision
        self.pending_versions: VersionsByType = defaultdict(dict)
        self.replaced_ids: dict[RecordType, set[str]] = defaultdict(set)
        self.released_attachment_ids: set[str] = set()

    async def load_stored_versions(
        self, versions_by_type: Mapping[RecordType, Collection[RecordVersion]]
    ) -> tuple[VersionsByType, set[str]]:
        """Returns the stored versions of these records, and the ids of their deleted vehicles."""
        ids_by_type: dict[RecordType, set[str]] = defaultdict(set)
        for record_type, versions in versions_by_type.items():
            ids_by_type[record_type] |= {version.id for version in versions}
            ids_by_type[VEHICLE] |= {
                version.vehicle_id for version in versions if version.vehicle_id
            }
        stored_versions = await load_versions_by_id(self.session, self.user.id, ids_by_type)
        vehicles = stored_versions[VEHICLE].values()
        return stored_versions, {vehicle.id for vehicle in vehicles if vehicle.data is None}

    def add_version(
        self, record_type: RecordType, version: RecordVersion, stored: RecordVersion | None
    ) -> None:
        self.pending_versions[record_type][version.id] = version
        if stored is None:
            return
        self.replaced_ids[record_type].add(stored.id)
        if version.data is None and stored.attachment_id:
            self.released_attachment_ids.add(stored.attachment_id)

    async def flush_versions(self) -> None:
        # Vehicles come first, so the tombstones of their children are written by the same loop.
        for record_type in RECORD_TYPES:
            if versions := self.pending_versions.pop(record_type, None):
                await self.replace_rows(record_type, versions.values())
                if record_type is VEHICLE:
                    await self.add_child_tombstones(versions.values())

    async def replace_rows(
        self, record_type: RecordType, versions: Collection[RecordVersion]
    ) -> None:
        for revision, version in enumerate(versions, start=self.revision + 1):
            version.revision = revision
        self.revision += len(versions)
        if replaced_ids := self.replaced_ids.pop(record_type, None):
            parameters = {"user_id": self.user.id, record_type.name: ",".join(replaced_ids)}
            await self.session.execute(build_deletion_by_id(record_type), parameters)
        await insert_versions(self.session, self.user.id, record_type, versions)

    async def add_child_tombstones(self, vehicles: Iterable[RecordVersion]) -> None:
        deletion_times = {
            vehicle.id: vehicle.updated_at for vehicle in vehicles if not vehicle.data
        }
        if not deletion_times:
            return
        for record_type in RECORD_TYPES:
            if not issubclass(record_type.schema, VehicleChildData):
                continue
            is_child = record_type.model.vehicle_id == match_any(deletion_times)
            for child in await load_versions(self.session, self.user.id, record_type, is_child):
                deleted_at = calculate_next_timestamp(child, deletion_times[str(child.vehicle_id)])
                self.add_version(record_type, RecordVersion(child.id, deleted_at), child)

    async def finish_transaction(self) -> None:
        if self.released_attachment_ids:
            await delete_unreferenced_attachments(
                self.session, self.user.id, self.released_attachment_ids
            )
        if self.revision != self.user.revision:
            self.user.revision = self.revision
            await publish_change(self.session, self.user.id)
