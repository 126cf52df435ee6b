from dataclasses import dataclass
from functools import cached_property
from typing import Literal

from pydantic import TypeAdapter

from rennbuch.sync import models, records

RecordTypeName = Literal["vehicle", "buildPart", "track", "lap", "serviceEntry", "booking"]


@dataclass(frozen=True, eq=False)
class RecordType:
    name: RecordTypeName
    model: type[models.RecordRow]
    schema: type[records.RecordData]
    is_read_only: bool = False

    @cached_property
    def adapter(self) -> TypeAdapter[records.RecordData]:
        return TypeAdapter(self.schema)


VEHICLE = RecordType("vehicle", models.VehicleRow, records.VehicleData)

# Rows are written in this order.
RECORD_TYPES = (
    VEHICLE,
    RecordType("buildPart", models.BuildPartRow, records.BuildPartData),
    RecordType("track", models.TrackRow, records.TrackData),
    RecordType("lap", models.LapRow, records.LapData),
    RecordType("serviceEntry", models.ServiceEntryRow, records.ServiceEntryData),
    RecordType("booking", models.BookingRow, records.BookingData, is_read_only=True),
)
RECORD_TYPES_BY_NAME = {record_type.name: record_type for record_type in RECORD_TYPES}
RECORD_TYPES_BY_SCHEMA = {record_type.schema: record_type for record_type in RECORD_TYPES}
