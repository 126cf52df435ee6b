from pydantic import ConfigDict

from rennbuch.schemas import Schema
from rennbuch.sync.records import Make
from rennbuch.vehicles.trims import Trim


# The table holds thousands of Trim dataclasses, which take far less memory than models would.
class VehicleTrim(Schema, Trim):
    model_config = ConfigDict(from_attributes=True)


class DecodedVinResponse(Schema):
    model_config = ConfigDict(from_attributes=True)

    year: int
    make: Make
    model: str
    trims: list[VehicleTrim]
