from dataclasses import dataclass
from typing import Annotated, Any, Literal

from pydantic import Field, SkipValidation, with_config

from rennbuch.schemas import Schema, Timestamp
from rennbuch.sync.record_types import RecordTypeName
from rennbuch.sync.records import RecordId

MAX_PUSH_RECORD_COUNT = 1000

DataEpoch = Annotated[int, Field(ge=0)]
PushStatus = Literal["applied", "superseded", "conflict", "invalid"]
RejectionCode = Literal[
    "record_deleted", "vehicle_deleted", "data_erased", "invalid_record", "read_only_record"
]


class SyncRecord(Schema):
    """A record, or its tombstone when `deletedAt` is set. docs/sync.md lists the `data` fields."""

    type: RecordTypeName
    id: RecordId
    updated_at: Timestamp
    deleted_at: Timestamp | None = None
    data: dict[str, Any] | None = None


class PushRequest(Schema):
    # Records are validated one by one, so that a bad one does not block its batch.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=MAX_PUSH_RECORD_COUNT)
    data_epoch: DataEpoch | None = None


# A push builds a thousand of these from validated values, which a dataclass does far faster.
@with_config(Schema.model_config)
@dataclass(slots=True)
class PushResult:
    """`updatedAt` is the stored time. `record` is the stored record, for the client to adopt."""

    type: str
    id: str
    status: PushStatus
    updated_at: Timestamp | None = None
    code: RejectionCode | None = None
    field: Annotated[str | None, Field(description="The first invalid field.")] = None
    record: SyncRecord | None = None


class PushResponse(Schema):
    results: list[PushResult] = Field(description="In the order of the request.")
    missing_attachment_ids: list[str]
    data_epoch: int
    server_time: Timestamp


class PullResponse(Schema):
    records: list[SyncRecord]
    cursor: str
    has_more: bool
    remaining_count: int = Field(description="The number of records after this page.")
    data_epoch: int
    server_time: Timestamp
