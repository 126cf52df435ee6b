"""The base schema and the field types that several features share."""

from datetime import UTC, datetime
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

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

Locale = Literal["en", "fr"]
