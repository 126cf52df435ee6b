"""A vehicle's name and derived figures, by the same rules as the app's."""

from dataclasses import dataclass
from math import floor
from statistics import fmean

from rennbuch.sync.records import BuildPartData, ServiceEntryData, VehicleData
from rennbuch.systems import SYSTEM_ATTRIBUTES, AttributeKey, VehicleSystem

BASE_SCORE = 50
MAX_SCORE = 100
BASE_TRIM_NAME = "Base"


def format_vehicle_name(model: str, trim: str) -> str:
    """Returns the name without the make: "335i", "Golf R", "911 Carrera S"."""
    if trim in ("", BASE_TRIM_NAME):
        return model
    is_model_family = model.endswith((" Series", "-Class"))
    return trim if is_model_family else f"{model} {trim}"


@dataclass(frozen=True)
class Build:
    vehicle: VehicleData
    parts: list[BuildPartData]

    @property
    def name(self) -> str:
        return format_vehicle_name(self.vehicle.model, self.vehicle.trim)

    @property
    def installed_parts(self) -> list[BuildPartData]:
        return [part for part in self.parts if part.state == "installed"]

    @property
    def power_delta_kw(self) -> float:
        return sum(part.power_delta_kw for part in self.installed_parts)

    @property
    def torque_delta_nm(self) -> float:
        return sum(part.torque_delta_nm for part in self.installed_parts)

    def calculate_attribute_score(self, attribute: AttributeKey) -> int:
        delta = sum(part.attribute_deltas.get(attribute, 0) for part in self.installed_parts)
        return min(max(BASE_SCORE + delta, 0), MAX_SCORE)

    def calculate_system_scores(self) -> dict[VehicleSystem, int]:
        # Halves round up, as in JavaScript; `round` would round them to even.
        return {
            system: floor(fmean(map(self.calculate_attribute_score, attributes)) + 0.5)
            for system, attributes in SYSTEM_ATTRIBUTES.items()
        }

    def calculate_odometer_km(self, service_entries: list[ServiceEntryData]) -> int:
        """Returns the higher of the vehicle's own reading and its latest dated one, or 0."""
        periods = [period for part in self.parts for period in (part, *part.previous_installs)]
        readings = [
            *((entry.date, entry.odometer_km) for entry in service_entries),
            *((period.installed_at, period.installed_odo_km) for period in periods),
            *((period.removed_at, period.removed_odo_km) for period in periods),
        ]
        dated_readings = [(date, km) for date, km in readings if date and km]
        return max(self.vehicle.odometer_km, max(dated_readings)[1] if dated_readings else 0)
