from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.data_epoch import lock_user_in_epoch
from rennbuch.accounts.models import User
from rennbuch.attachments.service import find_missing_attachment_ids
from rennbuch.clock import get_current_time
from rennbuch.sync.pull import get_cursor_prefix, parse_cursor
from rennbuch.sync.record_types import RECORD_TYPES, RECORD_TYPES_BY_NAME, RecordType
from rennbuch.sync.resolution import RecordVersion, Resolution, resolve_write
from rennbuch.sync.schemas import PushRequest, PushResponse, PushResult, RejectionCode, SyncRecord
from rennbuch.sync.storage import (
    RecordWriter,
    count_records,
    create_version,
    load_deleted_vehicle_ids,
    load_versions,
    match_any,
)

MAX_ECHOED_LENGTH = 200
# Per account, tombstones included. The push that reaches the limit can exceed it by its own size.
MAX_RECORD_COUNT = 250_000


def sanitize_echoed_text(value: object) -> str:
    if not isinstance(value, str):
        return ""
    return value[:MAX_ECHOED_LENGTH].encode(errors="replace").decode()


def create_invalid_result(raw_record: object, code: RejectionCode, field: str = "") -> PushResult:
    fields = raw_record if isinstance(raw_record, dict) else {}
    return PushResult(
        type=sanitize_echoed_text(fields.get("type")),
        id=sanitize_echoed_text(fields.get("id")),
        status="invalid",
        code=code,
        field=sanitize_echoed_text(field) or None,
    )


def parse_record(raw_record: object) -> tuple[RecordType, RecordVersion] | PushResult:
    """Returns the validated record, or its `invalid` result."""
    try:
        record = SyncRecord.model_validate(raw_record)
        record_type = RECORD_TYPES_BY_NAME[record.type]
        if record_type.is_read_only:
            return create_invalid_result(raw_record, "read_only_record")
        data = None if record.deleted_at else record_type.schema.model_validate(record.data or {})
    except ValidationError as error:
        location = error.errors()[0]["loc"]
        return create_invalid_result(
            raw_record, "invalid_record", str(location[0]) if location else ""
        )
    return record_type, create_version(record.id, record.updated_at, data)


def create_result(
    record_type: RecordType, record_id: str, resolution: Resolution, stored: RecordVersion | None
) -> PushResult:
    record = None
    if stored and (resolution.status == "superseded" or resolution.is_data_amended):
        record = SyncRecord(
            type=record_type.name,
            id=record_id,
            updated_at=stored.updated_at,
            deleted_at=stored.deleted_at,
            data=stored.data,
        )
    return PushResult(
        type=record_type.name,
        id=record_id,
        status=resolution.status,
        updated_at=stored.updated_at if stored else None,
        code=resolution.code,
        record=record,
    )


async def has_reached_record_limit(session: AsyncSession, user: User) -> bool:
    # Each record took a revision, so an account with few revisions needs no count.
    return (
        user.revision >= MAX_RECORD_COUNT
        and await count_records(session, user.id) >= MAX_RECORD_COUNT
    )


async def apply_versions(
    writer: RecordWriter,
    record_type: RecordType,
    pushed_versions: Sequence[RecordVersion],
    *,
    erased_at: datetime | None,
    is_account_full: bool,
) -> list[PushResult]:
    session, user_id = writer.session, writer.user.id
    is_pushed = record_type.model.id == match_any(version.id for version in pushed_versions)
    stored_versions = await load_versions(session, user_id, record_type, is_pushed)
    deleted_vehicle_ids = await load_deleted_vehicle_ids(session, user_id, pushed_versions)
    now = get_current_time()

    results = []
    for pushed in pushed_versions:
        stored = stored_versions.get(pushed.id)
        if erased_at and pushed.updated_at < erased_at:
            resolution = Resolution("conflict", "data_erased")
        elif is_account_full and stored is None:
            resolution = Resolution("invalid", "record_limit_reached")
        else:
            resolution = resolve_write(
                pushed, stored, now=now, is_vehicle_deleted=pushed.vehicle_id in deleted_vehicle_ids
            )
        if resolution.version_to_write:
            writer.add(resolution.version_to_write, stored)
            stored = stored_versions[pushed.id] = resolution.version_to_write
        results.append(create_result(record_type, pushed.id, resolution, stored))
    await writer.flush(record_type)
    return results


def is_stored_as_sent(version: RecordVersion, raw_record: object) -> bool:
    """False for data that validation changed, and for a deletion, which can cascade."""
    sent_data = raw_record.get("data") if isinstance(raw_record, dict) else None
    return version.data is not None and version.data == sent_data


async def apply_push(session: AsyncSession, user_id: UUID, request: PushRequest) -> PushResponse:
    results: dict[int, PushResult] = {}
    versions_by_type: dict[RecordType, dict[int, RecordVersion]] = defaultdict(dict)
    is_batch_stored_as_sent = True
    for index, raw_record in enumerate(request.records):
        parsed = parse_record(raw_record)
        if isinstance(parsed, PushResult):
            results[index] = parsed
        else:
            record_type, version = parsed
            versions_by_type[record_type][index] = version
            is_batch_stored_as_sent &= is_stored_as_sent(version, raw_record)

    user = await lock_user_in_epoch(session, user_id, request.data_epoch)
    # Without an epoch, only its timestamp tells that a record predates an erasure.
    erased_at = user.data_erased_at if request.data_epoch is None else None
    is_account_full = await has_reached_record_limit(session, user)
    is_up_to_date = (
        request.cursor is not None and parse_cursor(user, request.cursor) == user.revision
    )
    writer = RecordWriter(session, user)
    attachment_ids = set()
    for record_type in RECORD_TYPES:
        if versions := versions_by_type.get(record_type):
            type_results = await apply_versions(
                writer,
                record_type,
                list(versions.values()),
                erased_at=erased_at,
                is_account_full=is_account_full,
            )
            results.update(zip(versions, type_results, strict=True))
            attachment_ids |= {
                version.attachment_id
                for index, version in versions.items()
                if version.attachment_id and results[index].status == "applied"
            }
    await writer.finish()

    # A pull from the client's cursor would return nothing but what the client has just sent.
    can_skip_pull = is_up_to_date and is_batch_stored_as_sent
    return PushResponse(
        results=[results[index] for index in range(len(request.records))],
        missing_attachment_ids=await find_missing_attachment_ids(session, user_id, attachment_ids),
        cursor=f"{get_cursor_prefix(user)}{user.revision}" if can_skip_pull else None,
        data_epoch=user.data_epoch,
        server_time=get_current_time(),
    )
