"""The six rated systems of a build, and the field types that describe a part's effect."""

from typing import Annotated, Literal

from pydantic import FailFast, Field, StringConstraints

VehicleSystem = Literal["Engine", "Exhaust", "Drivetrain", "Braking", "Suspension", "Chassis"]

AttributeKey = Literal[
    "airflow",
    "boost",
    "fuelling",
    "flow",
    "sound",
    "grip",
    "shiftSpeed",
    "bite",
    "fadeResistance",
    "feel",
    "roll",
    "damping",
    "ride",
    "stiffness",
    "cornering",
    "weight",
]

SYSTEM_ATTRIBUTES: dict[VehicleSystem, tuple[AttributeKey, ...]] = {
    "Engine": ("airflow", "boost", "fuelling"),
    "Exhaust": ("flow", "sound"),
    "Drivetrain": ("grip", "shiftSpeed"),
    "Braking": ("bite", "fadeResistance", "feel"),
    "Suspension": ("roll", "damping", "ride"),
    "Chassis": ("stiffness", "cornering", "weight"),
}

MAX_ATTRIBUTE_DELTA = 100
MAX_POWER_DELTA_KW = 1000
MAX_TORQUE_DELTA_NM = 2000
MAX_REQUIRED_GROUP_COUNT = 20
PART_GROUP_PATTERN = r"^[a-z0-9_]{1,40}$"

AttributeDelta = Annotated[int, Field(ge=-MAX_ATTRIBUTE_DELTA, le=MAX_ATTRIBUTE_DELTA)]
# Without FailFast, a map of unknown keys builds one error for each, at 2 kB an error.
AttributeDeltas = Annotated[dict[AttributeKey, AttributeDelta], FailFast()]
PowerDeltaKw = Annotated[float, Field(ge=-MAX_POWER_DELTA_KW, le=MAX_POWER_DELTA_KW)]
TorqueDeltaNm = Annotated[float, Field(ge=-MAX_TORQUE_DELTA_NM, le=MAX_TORQUE_DELTA_NM)]
PartGroup = Annotated[str, StringConstraints(pattern=PART_GROUP_PATTERN)]
PartGroups = Annotated[list[PartGroup], Field(max_length=MAX_REQUIRED_GROUP_COUNT)]
