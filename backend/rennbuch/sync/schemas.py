from typing import Annotated, Any, Literal

from pydantic import Field, SkipValidation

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


class PushResult(Schema):
    type: str
    id: str
    status: PushStatus
    updated_at: Timestamp | None = Field(None, description="The stored time, if any.")
    code: RejectionCode | None = None
    field: str | None = Field(None, description="The first invalid field.")
    record: SyncRecord | None = Field(
        None, description="The stored record, when the client has to adopt it."
    )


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
