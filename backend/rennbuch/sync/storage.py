"""Reads and writes record rows. A writer must hold the user's row lock (`lock_user`)."""

from collections.abc import Collection, Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ColumnElement, any_, func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.attachments.service import delete_unreferenced_attachments
from rennbuch.sync.notifications import publish_change
from rennbuch.sync.record_types import RECORD_TYPES, VEHICLE, RecordType
from rennbuch.sync.records import RecordData, VehicleChildData
from rennbuch.sync.resolution import RecordVersion, calculate_next_timestamp

# One JSON parameter is three times as fast as a VALUES list.
UPSERT_SQL = """
    INSERT INTO {table} (user_id, id, revision, updated_at, deleted_at, capped_updated_at,
                         data, vehicle_id, attachment_id)
    SELECT :user_id, id, revision, updated_at, CASE WHEN data IS NULL THEN updated_at END,
           capped_updated_at, data, vehicle_id, attachment_id
    FROM jsonb_populate_recordset(NULL::{table}, CAST(:versions AS jsonb))
    ON CONFLICT (user_id, id) DO UPDATE SET
        revision = excluded.revision,
        updated_at = excluded.updated_at,
        deleted_at = excluded.deleted_at,
        capped_updated_at = excluded.capped_updated_at,
        data = excluded.data,
        vehicle_id = excluded.vehicle_id,
        attachment_id = excluded.attachment_id
"""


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


class RecordWriter:
    """Collects one transaction's writes. Call `flush` after each record type, then `finish`."""

    def __init__(self, session: AsyncSession, locked_user: User) -> None:
        self.session = session
        self.user = locked_user
        self.revision = locked_user.revision
        self.pending_versions: dict[str, RecordVersion] = {}
        self.released_attachment_ids: set[str] = set()

    def add(self, version: RecordVersion, stored: RecordVersion | None) -> None:
        self.pending_versions[version.id] = version
        if version.data is None and stored and stored.attachment_id:
            self.released_attachment_ids.add(stored.attachment_id)

    async def flush(self, record_type: RecordType) -> None:
        versions = list(self.pending_versions.values())
        if not versions:
            return
        self.pending_versions = {}
        for revision, version in enumerate(versions, start=self.revision + 1):
            version.revision = revision
        self.revision += len(versions)
        await self.session.execute(
            text(UPSERT_SQL.format(table=record_type.model.__tablename__)),
            {"user_id": self.user.id, "versions": to_json(versions).decode()},
        )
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
