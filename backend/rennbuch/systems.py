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

AttributeDelta = Annotated[int, Field(ge=-100, le=100)]
# Without FailFast, a map of unknown keys builds one error for each, at 2 kB an error.
AttributeDeltas = Annotated[dict[AttributeKey, AttributeDelta], FailFast()]
PowerDeltaKw = Annotated[float, Field(ge=-1000, le=1000)]
TorqueDeltaNm = Annotated[float, Field(ge=-2000, le=2000)]
PartGroup = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]{1,40}$")]
PartGroups = Annotated[list[PartGroup], Field(max_length=20)]
