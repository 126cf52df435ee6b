import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from rennbuch.catalog.schemas import CatalogItem
from rennbuch.schemas import Locale, SafeString, Schema, Timestamp
from rennbuch.sync.records import (
    MAX_ODOMETER_KM,
    BuildPartData,
    ExternalId,
    Label,
    OdometerKm,
    PartState,
    RecordId,
    ServiceType,
    TirePressureKpa,
    VehicleData,
)

MAX_QUESTION_LENGTH = 1000
MAX_BUILD_PART_COUNT = 500
MAX_PREVIOUS_QUESTION_COUNT = 5
MAX_RECOMMENDED_PART_COUNT = 1000
MAX_TRACK_COUNT = 100
MAX_TRACK_ALIAS_COUNT = 20
MAX_TRACK_DAY_COUNT = 1000

Question = Annotated[
    SafeString,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH),
]
LapTimeMs = Annotated[float, Field(ge=0, le=900_000)]
LapCount = Annotated[int, Field(ge=1, le=1_000_000)]
Conditions = Literal["dry", "damp", "wet"]


class AssistantBuildPart(BuildPartData):
    """A buildPart record. Only `name` and `system` are required."""

    vehicle_id: RecordId = "vehicle"
    state: PartState = "installed"


class DisplayUnits(Schema):
    """The defaults are the units that Canadian owners speak in."""

    distance: Literal["km", "mi"] = "km"
    power: Literal["kW", "hp"] = "hp"
    torque: Literal["Nm", "lbFt"] = "lbFt"
    pressure: Literal["kPa", "psi", "bar"] = "psi"
    temperature: Literal["celsius", "fahrenheit"] = "celsius"


class BestLap(Schema):
    time_ms: LapTimeMs
    date: datetime.date
    conditions: Conditions
    tire: Label = ""
    pressures_kpa: Annotated[list[TirePressureKpa], Field(max_length=4)] | None = None


class TrackSummary(Schema):
    track_name: Label
    track_aliases: list[Label] = Field(default_factory=list, max_length=MAX_TRACK_ALIAS_COUNT)
    best_lap: BestLap
    average_lap_ms: LapTimeMs
    lap_count: LapCount


class TrackDay(Schema):
    """The laps of one date, track and conditions."""

    track_name: Label
    date: datetime.date
    conditions: Conditions
    best_lap_ms: LapTimeMs
    lap_count: LapCount


class ServiceReminder(Schema):
    """Has the more urgent of the two limits."""

    type: ServiceType
    is_overdue: bool
    remaining_km: Annotated[float, Field(ge=-MAX_ODOMETER_KM, le=MAX_ODOMETER_KM)] | None = None
    due_date: datetime.date | None = None
    last_date: datetime.date
    last_odometer_km: OdometerKm | None = None


class PreviousExchange(Schema):
    question: Question
    part_ids: list[ExternalId] = Field(default_factory=list, max_length=MAX_RECOMMENDED_PART_COUNT)


class AssistantRequest(Schema):
    text: Question
    locale: Locale = "en"
    vehicle: VehicleData
    parts: list[AssistantBuildPart] = Field(default_factory=list, max_length=MAX_BUILD_PART_COUNT)
    display_units: DisplayUnits = Field(default_factory=DisplayUnits)
    track_summaries: list[TrackSummary] = Field(
        default_factory=list, max_length=MAX_TRACK_COUNT, description="The most recent first."
    )
    track_days: list[TrackDay] = Field(default_factory=list, max_length=MAX_TRACK_DAY_COUNT)
    service_reminders: list[ServiceReminder] = Field(default_factory=list, max_length=10)
    service_spending_cents: Annotated[int, Field(ge=0, le=10**13)] = 0
    previous_exchanges: list[PreviousExchange] = Field(
        default_factory=list,
        max_length=MAX_PREVIOUS_QUESTION_COUNT,
        description="The oldest first.",
    )


class AssistantResponse(Schema):
    text: str = Field(description="Plain text. A blank line separates paragraphs.")
    part_ids: list[UUID]
    parts: list[CatalogItem] = Field(description="The parts of partIds, in the same order.")
    highlights: list[str] = Field(description="The passages of text to show in bold.")
    suggestions: list[str] = Field(description="Questions to offer next.")
    topic_ids: list[str] = Field(description="The topics answered, the best first; none if unsure.")
    remaining_message_count: int
    resets_at: Timestamp
