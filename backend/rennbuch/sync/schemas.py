from dataclasses import dataclass
from functools import reduce
from operator import or_
from typing import Annotated, Any, Literal

from pydantic import (
    Field,
    GetJsonSchemaHandler,
    GetPydanticSchema,
    InstanceOf,
    SkipValidation,
    TypeAdapter,
    with_config,
)
from pydantic.json_schema import JsonSchemaValue
from pydantic_core import CoreSchema

from rennbuch.schemas import IsoTimestamp, Schema, Timestamp
from rennbuch.sync.cursor import CURSOR_PATTERN
from rennbuch.sync.record_types import RECORD_TYPES, RecordTypeName
from rennbuch.sync.records import RecordId

MAX_PUSH_RECORD_COUNT = 1000

DataEpoch = Annotated[int, Field(ge=0)]
PushStatus = Literal["applied", "superseded", "conflict", "invalid"]
RejectionCode = Literal[
    "record_deleted",
    "vehicle_deleted",
    "data_erased",
    "invalid_record",
    "read_only_record",
    "record_limit_reached",
]


def describe_record_data(schema: CoreSchema, handler: GetJsonSchemaHandler) -> JsonSchemaValue:
    """Adds each type's schema to OpenAPI. `data` stays an open object, as the batch accepts any."""
    if handler.mode == "serialization":
        return handler(schema)
    record_data_union = reduce(or_, (record_type.schema for record_type in RECORD_TYPES))
    references = handler(TypeAdapter(record_data_union).core_schema)["anyOf"]
    return handler(schema) | {"x-record-schemas": references}


UnparsedRecordData = Annotated[
    InstanceOf[dict[str, Any]], GetPydanticSchema(get_pydantic_json_schema=describe_record_data)
]


# A push builds a thousand records and results, which a dataclass does far faster than a model.
@with_config(Schema.model_config)
@dataclass(slots=True)
class SyncRecord:
    """A record, or its tombstone when `deletedAt` is set. `type` selects the schema of `data`."""

    type: RecordTypeName
    id: RecordId
    updated_at: IsoTimestamp
    deleted_at: IsoTimestamp | None = None
    data: UnparsedRecordData | None = None


class PushRequest(Schema):
    # Records are validated one by one, so that a bad one does not block its batch.
    records: list[SkipValidation[SyncRecord]] = Field(max_length=MAX_PUSH_RECORD_COUNT)
    data_epoch: DataEpoch | None = None
    cursor: Annotated[str, Field(pattern=CURSOR_PATTERN)] | None = None


@with_config(Schema.model_config)
@dataclass(slots=True)
class PushResult:
    """`updatedAt` is the stored time. `record` is the stored record, for the client to adopt."""

    type: str
    id: str
    status: PushStatus
    updated_at: IsoTimestamp | None = None
    code: RejectionCode | None = None
    field: Annotated[str | None, Field(description="The first invalid field.")] = None
    record: SyncRecord | None = None


class CursorRange(Schema):
    start: str
    end: str


class PushResponse(Schema):
    results: list[PushResult] = Field(description="In the order of the request.")
    missing_attachment_ids: list[str]
    cursor: str | None = Field(
        description="The request's cursor, advanced past this push. Null if a pull is needed."
    )
    skippable_range: CursorRange | None = Field(
        description="For concurrent pushes: a client whose cursor is `start` can advance to `end`."
    )
    data_epoch: int
    server_time: Timestamp


class PullResponse(Schema):
    records: list[SyncRecord]
    cursor: str
    was_server_restored: bool = Field(
        description="`since` predates a restore from a backup, so the pull has started over. "
        "The client should push the records that it holds in a newer version."
    )
    has_more: bool
    remaining_count: int | None = Field(
        description="The number of records after this page. Null with `countRemaining=false`."
    )
    data_epoch: int
    server_time: Timestamp
