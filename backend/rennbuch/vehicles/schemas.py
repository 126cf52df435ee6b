from pydantic import ConfigDict

from rennbuch.schemas import Schema
from rennbuch.sync.records import BodyStyle, Make
from rennbuch.vehicles.trims import Aspiration, BodyType, DriveType, Fuel, Transmission


class VehicleTrim(Schema):
    model_config = ConfigDict(from_attributes=True)

    make: Make
    model: str
    trim: str
    display_name: str
    generation: str
    year_from: int
    year_to: int
    body_style: BodyStyle
    body_type: BodyType
    drive_type: DriveType
    transmission: Transmission
    fitment_key: str
    stock_power_kw: float
    stock_torque_nm: float
    engine_code: str
    displacement_l: float | None
    cylinder_count: int | None
    aspiration: Aspiration
    fuel: Fuel
    is_performance_model: bool


class DecodedVinResponse(Schema):
    model_config = ConfigDict(from_attributes=True)

    year: int
    make: Make
    model: str
    trims: list[VehicleTrim]
