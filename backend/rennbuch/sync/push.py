from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.data_epoch import lock_user_in_epoch
from rennbuch.accounts.models import User
from rennbuch.attachments.service import find_missing_attachment_ids
from rennbuch.clock import format_timestamp, get_current_time
from rennbuch.sync.cursor import get_latest_cursor
from rennbuch.sync.parsing import parse_batch
from rennbuch.sync.queries import count_records
from rennbuch.sync.record_types import VEHICLE, RecordType
from rennbuch.sync.resolution import RecordVersion, Resolution, resolve_write
from rennbuch.sync.schemas import CursorRange, PushRequest, PushResponse, PushResult, SyncRecord
from rennbuch.sync.writer import RecordWriter

# Per account, tombstones included. The push that reaches the limit can exceed it by its own size.
MAX_RECORD_COUNT = 250_000


def create_result(
    record_type: RecordType, record_id: str, resolution: Resolution, stored: RecordVersion | None
) -> PushResult:
    result = PushResult(record_type.name, record_id, resolution.status, code=resolution.code)
    if stored:
        result.updated_at = stored.updated_at
        if resolution.status == "superseded" or resolution.is_data_amended:
            result.record = SyncRecord(
                record_type.name, record_id, stored.updated_at, stored.deleted_at, stored.data
            )
    return result


async def has_reached_record_limit(session: AsyncSession, user: User) -> bool:
    # Each record took a revision, so an account with few revisions needs no count.
    return (
        user.revision >= MAX_RECORD_COUNT
        and await count_records(session, user.id) >= MAX_RECORD_COUNT
    )


async def apply_versions(
    writer: RecordWriter,
    pushed_versions: Mapping[RecordType, Mapping[int, RecordVersion]],
    *,
    erased_at: str | None,
    is_account_full: bool,
) -> dict[int, PushResult]:
    """Returns the results by the same indexes as `pushed_versions`."""
    if not pushed_versions:
        return {}
    stored_versions, deleted_vehicle_ids = await writer.load_stored_versions(
        {record_type: versions.values() for record_type, versions in pushed_versions.items()}
    )
    now = format_timestamp(get_current_time())

    results = {}
    for record_type, versions in pushed_versions.items():
        for index, pushed in versions.items():
            stored = stored_versions[record_type].get(pushed.id)
            if erased_at and pushed.updated_at < erased_at:
                resolution = Resolution("conflict", "data_erased")
            elif is_account_full and stored is None:
                resolution = Resolution("invalid", "record_limit_reached")
            else:
                is_vehicle_deleted = pushed.vehicle_id in deleted_vehicle_ids
                resolution = resolve_write(
                    pushed, stored, now=now, is_vehicle_deleted=is_vehicle_deleted
                )
            if resolution.version_to_write:
                writer.add_version(record_type, resolution.version_to_write, stored)
                stored = stored_versions[record_type][pushed.id] = resolution.version_to_write
            results[index] = create_result(record_type, pushed.id, resolution, stored)
    await writer.flush_versions()
    return results


async def apply_push(session: AsyncSession, user_id: UUID, request: PushRequest) -> PushResponse:
    batch = parse_batch(request.records)

    user = await lock_user_in_epoch(session, user_id, request.data_epoch)
    # Without an epoch, only its timestamp tells that a record predates an erasure.
    erased_at = None
    if request.data_epoch is None and user.data_erased_at:
        erased_at = format_timestamp(user.data_erased_at)
    is_account_full = await has_reached_record_limit(session, user)
    start_cursor = get_latest_cursor(user)

    writer = RecordWriter(session, user)
    results = dict(batch.rejections)
    other_versions = dict(batch.versions)
    vehicle_versions = {VEHICLE: other_versions.pop(VEHICLE)} if VEHICLE in other_versions else {}
    # Vehicles are written first, so that the other records see their vehicle's deletion.
    for versions in (vehicle_versions, other_versions):
        results |= await apply_versions(
            writer, versions, erased_at=erased_at, is_account_full=is_account_full
        )
    await writer.finish_transaction()

    attachment_ids = {
        version.attachment_id
        for versions in batch.versions.values()
        for index, version in versions.items()
        if version.attachment_id and results[index].status == "applied"
    }
    # A pull of this range would return nothing but what the client has just sent.
    written_range = CursorRange(start=start_cursor, end=get_latest_cursor(user))
    skippable_range = written_range if batch.is_stored_as_sent else None
    return PushResponse(
        results=[results[index] for index in range(len(request.records))],
        missing_attachment_ids=await find_missing_attachment_ids(session, user_id, attachment_ids),
        cursor=written_range.end if skippable_range and request.cursor == start_cursor else None,
        skippable_range=skippable_range,
        data_epoch=user.data_epoch,
        server_time=get_current_time(),
    )
