"""The base schema and the field types that several features share."""

from datetime import UTC, datetime
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetCoreSchemaHandler,
    GetPydanticSchema,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

from rennbuch.clock import format_timestamp, normalize_timestamp

# The headers, boundaries and other fields that accompany an uploaded file.
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. A response always includes its defaults."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(BaseModel):
    code: str
    message: str
    details: dict[str, Any] | None = None


# PostgreSQL stores neither NUL nor a lone surrogate. Matching a pattern needs valid UTF-8, so
# this constraint rejects both. Add a length: `Annotated[SafeString, Field(max_length=80)]`.
SafeString = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]

SingleLine = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f]*$")]
IdempotencyKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{16,64}$")]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP),
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# What `format_timestamp` returns, on every valid date from 1970 to 2999 except 29 February.
ISO_TIMESTAMP_PATTERN = (
    r"^(19[7-9][0-9]|2[0-9]{3})-"
    r"((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)"
    r"T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]\.[0-9]{3}Z$"
)


def build_iso_timestamp_schema(source: object, handler: GetCoreSchemaHandler) -> CoreSchema:
    formatted_text = core_schema.str_schema(pattern=ISO_TIMESTAMP_PATTERN)
    any_timestamp = handler.generate_schema(Annotated[Timestamp, AfterValidator(format_timestamp)])
    return core_schema.union_schema(
        [formatted_text, any_timestamp],
        mode="left_to_right",
        serialization=core_schema.simple_ser_schema("str"),
    )


# Accepts any `Timestamp` and holds its formatted text, which sorts in time order. Sync handles
# thousands in a request, and text that is already formatted passes without a call into Python.
IsoTimestamp = Annotated[
    str,
    GetPydanticSchema(build_iso_timestamp_schema),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

Locale = Literal["en", "fr"]
