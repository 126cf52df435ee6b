"""The `data` of each synced record type. Unknown fields are ignored."""

import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from rennbuch.schemas import IsoTimestamp, SafeString, Schema, Timestamp
from rennbuch.systems import (
    AttributeDeltas,
    PartGroup,
    PartGroups,
    PowerDeltaKw,
    TorqueDeltaNm,
    VehicleSystem,
)

MAX_ODOMETER_KM = 2_000_000
VIN_PATTERN = r"^[A-HJ-NPR-Z0-9]{17}$"
DEFAULT_PAINT_COLOR = "#9AA0AA"

Make = Literal["Audi", "BMW", "Mercedes-Benz", "Porsche", "Volkswagen"]
BodyStyle = Literal["coupe", "hatchback", "sedan", "sports", "suv", "wagon"]
PartState = Literal["planned", "purchased", "installed", "removed"]
ServiceType = Literal["oil", "brakes", "tires", "inspection", "repair", "other"]
BookingStatus = Literal["requested", "confirmed", "declined", "cancelled"]

RecordId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
AttachmentId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_.-]{0,79}$")]
FileReference = Annotated[SafeString, Field(max_length=500)]
ExternalId = Annotated[SafeString, Field(max_length=120)]
ModelYear = Annotated[int, Field(ge=1900, le=2100)]
ModelName = Annotated[SafeString, Field(min_length=1, max_length=80)]
TrimName = Annotated[SafeString, Field(max_length=80)]
PaintColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
OdometerKm = Annotated[int, Field(ge=0, le=MAX_ODOMETER_KM)]
Cents = Annotated[int, Field(ge=0, le=100_000_000)]
Label = Annotated[SafeString, Field(max_length=120)]
Notes = Annotated[SafeString, Field(max_length=2000)]
PartName = Annotated[SafeString, Field(min_length=1, max_length=200)]
TirePressureKpa = Annotated[float, Field(ge=30, le=700)]


class RecordData(Schema):
    def get_vehicle_id(self) -> str | None:
        """Returns the vehicle whose deletion also deletes this record."""
        return None

    def get_attachment_id(self) -> str | None:
        return None


class DatedRecordData(RecordData):
    # The server fills in a missing value from the stored record or from `updatedAt`.
    created_at: IsoTimestamp | None = None


class VehicleChildData(RecordData):
    vehicle_id: RecordId

    def get_vehicle_id(self) -> str:
        return self.vehicle_id


class ServiceInterval(Schema):
    distance_km: Annotated[int, Field(ge=1, le=MAX_ODOMETER_KM)] | None = None
    months: Annotated[int, Field(ge=1, le=1200)] | None = None


class VehicleData(DatedRecordData):
    vin: Annotated[str, StringConstraints(pattern=VIN_PATTERN)] | None = None
    year: ModelYear
    make: Make
    model: ModelName
    trim: TrimName = ""
    fitment_key: ExternalId | None = None
    stock_power_kw: Annotated[float, Field(ge=1, le=2000)]
    stock_torque_nm: Annotated[float, Field(ge=1, le=3000)]
    photo_uri: FileReference | None = None
    odometer_km: OdometerKm = 0
    generation: Annotated[SafeString, Field(max_length=80)] | None = None
    body_style: BodyStyle = "sedan"
    paint_color: PaintColor = DEFAULT_PAINT_COLOR
    service_intervals: dict[ServiceType, ServiceInterval] = Field(
        default_factory=dict, fail_fast=True
    )

    def get_attachment_id(self) -> str | None:
        return self.photo_uri


class InstallPeriod(Schema):
    installed_at: datetime.date | None = None
    installed_odo_km: OdometerKm | None = None
    removed_at: datetime.date | None = None
    removed_odo_km: OdometerKm | None = None


class LocalizedNames(Schema):
    en: PartName
    fr: PartName


class BuildPartData(VehicleChildData, DatedRecordData, InstallPeriod):
    catalog_part_id: ExternalId | None = None
    name: PartName
    system: VehicleSystem
    state: PartState
    power_delta_kw: PowerDeltaKw = 0
    torque_delta_nm: TorqueDeltaNm = 0
    attribute_deltas: AttributeDeltas = Field(default_factory=dict)
    order_id: ExternalId | None = None
    order_number: Annotated[int, Field(ge=0, lt=2**53)] | None = None
    previous_installs: list[InstallPeriod] = Field(
        default_factory=list, max_length=500, fail_fast=True
    )
    localized_names: LocalizedNames | None = None
    price_cents: Cents | None = None
    quantity: Annotated[int, Field(ge=1, le=99)] = 1
    exclusive_group: PartGroup | None = None
    required_groups: PartGroups = Field(default_factory=list)
    notes: Notes = ""


class TrackData(RecordData):
    name: Annotated[SafeString, Field(min_length=1, max_length=120)]
    length_km: Annotated[float, Field(ge=0.1, le=100)] | None = None
    built_in: bool = False


class LapData(VehicleChildData, DatedRecordData):
    track_id: RecordId
    date: datetime.date
    time_ms: Annotated[int, Field(ge=20_000, le=900_000)]
    conditions: Literal["dry", "damp", "wet"]
    air_temp_c: Annotated[float, Field(ge=-50, le=60)] | None = None
    tire: Label = ""
    pressures_kpa: Annotated[list[TirePressureKpa], Field(min_length=4, max_length=4)] | None = None
    notes: Notes = ""
    import_id: ExternalId | None = None


class ServiceEntryData(VehicleChildData, DatedRecordData):
    type: ServiceType
    date: datetime.date
    odometer_km: OdometerKm | None = None
    cost_cents: Cents | None = None
    shop: Label = ""
    notes: Notes = ""
    attachment_uri: FileReference | None = None
    attachment_remote_path: FileReference | None = None
    import_id: ExternalId | None = None

    def get_attachment_id(self) -> str | None:
        return self.attachment_uri


class BookingData(VehicleChildData):
    garage_id: ExternalId
    slot_start: Timestamp
    service_type: ServiceType
    status: BookingStatus
    garage_name: Label
    garage_city: Label
    time_zone: Label
    # `slot_start` in `time_zone`, as YYYY-MM-DDTHH:MM.
    local_slot_start: Label
    garage_address: Annotated[SafeString, Field(max_length=200)]
    garage_phone: Label
    garage_note: Notes
    requested_at: Timestamp
