"""Validates the records of a push, one by one, so that a bad one does not block its batch."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field

from pydantic import TypeAdapter, ValidationError

from rennbuch.sync.record_types import RECORD_TYPES_BY_NAME, RecordType
from rennbuch.sync.records import RecordData
from rennbuch.sync.resolution import RecordVersion
from rennbuch.sync.schemas import PushResult, RejectionCode, SyncRecord

MAX_ECHOED_LENGTH = 200

# This module calls pydantic's validators and serializers directly: for a record of this size,
# `model_validate` and `model_dump` spend much of their time on passing options.
ENVELOPE_VALIDATOR = TypeAdapter(SyncRecord).validator


@dataclass
class ParsedBatch:
    """The inner keys are indexes into the request's records."""

    versions: dict[RecordType, dict[int, RecordVersion]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    rejections: dict[int, PushResult] = field(default_factory=dict)
    # False after data that validation changed, and after a deletion, which can cascade.
    is_stored_as_sent: bool = True


def create_version(
    record_type: RecordType, record_id: str, updated_at: str, data: RecordData | None
) -> RecordVersion:
    if data is None:
        return RecordVersion(record_id, updated_at)
    return RecordVersion(
        record_id,
        updated_at,
        record_type.adapter.serializer.to_python(data, mode="json"),
        data.get_vehicle_id(),
        data.get_attachment_id(),
    )


def sanitize_echoed_text(value: object) -> str:
    if not isinstance(value, str):
        return ""
    return value[:MAX_ECHOED_LENGTH].encode(errors="replace").decode()


def create_rejection(raw_record: object, code: RejectionCode, field_name: str = "") -> PushResult:
    fields = raw_record if isinstance(raw_record, dict) else {}
    return PushResult(
        type=sanitize_echoed_text(fields.get("type")),
        id=sanitize_echoed_text(fields.get("id")),
        status="invalid",
        code=code,
        field=sanitize_echoed_text(field_name) or None,
    )


def get_first_invalid_field(error: ValidationError) -> str:
    location = error.errors()[0]["loc"]
    return str(location[0]) if location else ""


def parse_data(record_type: RecordType, record: SyncRecord) -> RecordData | None:
    if record.deleted_at:
        return None
    data: RecordData = record_type.adapter.validator.validate_python(record.data or {})
    return data


def parse_batch(raw_records: Iterable[object]) -> ParsedBatch:
    batch = ParsedBatch()
    for index, raw_record in enumerate(raw_records):
        try:
            record: SyncRecord = ENVELOPE_VALIDATOR.validate_python(raw_record)
            record_type = RECORD_TYPES_BY_NAME[record.type]
            if record_type.is_read_only:
                batch.rejections[index] = create_rejection(raw_record, "read_only_record")
                continue
            data = parse_data(record_type, record)
        except ValidationError as error:
            field_name = get_first_invalid_field(error)
            batch.rejections[index] = create_rejection(raw_record, "invalid_record", field_name)
            continue
        version = create_version(record_type, record.id, record.updated_at, data)
        batch.versions[record_type][index] = version
        if version.data is None or version.data != record.data:
            batch.is_stored_as_sent = False
    return batch
