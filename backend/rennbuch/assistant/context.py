"""What the assistant knows about the vehicle, derived from the request and the catalog."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from rennbuch.assistant.knowledge import Trait
from rennbuch.assistant.part_groups import classify_part
from rennbuch.assistant.schemas import AssistantRequest
from rennbuch.assistant.writer import Writer
from rennbuch.catalog.service import FittingPart
from rennbuch.schemas import Locale
from rennbuch.sync.records import BuildPartData, PartState, VehicleData
from rennbuch.vehicles.build import Build
from rennbuch.vehicles.trims import Trim, find_trims_by_fitment_key, load_trims

# From this gain over stock, the factory brakes are worth a remark.
SIGNIFICANT_POWER_GAIN_FRACTION = 0.1


@dataclass(frozen=True)
class ListedPart:
    """A part on the build list that has not been removed."""

    data: BuildPartData
    name: str
    occupied_groups: frozenset[str]
    required_groups: tuple[str, ...]
    normalized_name: str


def find_trims(vehicle: VehicleData) -> Sequence[Trim]:
    """Returns the trims that the vehicle can be. One typed in by its owner may have none."""
    trims = find_trims_by_fitment_key(vehicle.fitment_key or "")
    return trims or [
        trim
        for trim in load_trims()
        if (trim.make, trim.model, trim.trim) == (vehicle.make, vehicle.model, vehicle.trim)
        and trim.year_from <= vehicle.year <= trim.year_to
    ]


def get_trim_traits(trim: Trim) -> set[Trait]:
    fuel = "gasoline" if trim.fuel == "hybrid" else trim.fuel
    return {trim.aspiration, fuel, trim.transmission, trim.drive_type}


def describe_listed_part(
    part: BuildPartData, catalog_part: FittingPart | None, locale: Locale
) -> ListedPart:
    """The catalog supplies the groups that the request leaves out."""
    names = part.localized_names
    classification = classify_part(
        catalog_part.name_en if catalog_part else part.name,
        part.exclusive_group or (catalog_part.exclusive_group if catalog_part else None),
    )
    required_groups = part.required_groups or (catalog_part.required_groups if catalog_part else [])
    return ListedPart(
        data=part,
        name=(names.fr if locale == "fr" else names.en) if names else part.name,
        occupied_groups=classification.occupied_groups,
        required_groups=tuple(required_groups),
        normalized_name=classification.normalized_name,
    )


def list_occupied_groups(parts: Iterable[ListedPart]) -> frozenset[str]:
    return frozenset(group for part in parts for group in part.occupied_groups)


class VehicleContext:
    def __init__(self, request: AssistantRequest, fitting_parts: Sequence[FittingPart]) -> None:
        self.request = request
        self.vehicle = request.vehicle
        self.fitting_parts = fitting_parts
        self.fitting_parts_by_id = {str(part.id): part for part in fitting_parts}
        self.writer = Writer(request.locale, request.display_units)
        self.build = Build(request.vehicle, list(request.parts))
        self.trims = find_trims(request.vehicle)
        self.listed_parts = [
            describe_listed_part(
                part, self.fitting_parts_by_id.get(part.catalog_part_id or ""), request.locale
            )
            for part in request.parts
            if part.state != "removed"
        ]

    def get_parts(self, *states: PartState) -> list[ListedPart]:
        return [part for part in self.listed_parts if part.data.state in states]

    @cached_property
    def owned_parts(self) -> list[ListedPart]:
        """The build once its purchased parts are installed, in place of those they replace."""
        return self.project_parts("purchased")

    @cached_property
    def owned_groups(self) -> frozenset[str]:
        return list_occupied_groups(self.owned_parts)

    def project_parts(self, *added_states: PartState) -> list[ListedPart]:
        """Returns the installed parts after adding those in `added_states`, one state at a time."""
        parts = self.get_parts("installed")
        for state in added_states:
            added_parts = self.get_parts(state)
            added_groups = list_occupied_groups(added_parts)
            parts = [part for part in parts if not part.occupied_groups & added_groups]
            parts += added_parts
        return parts

    def create_build(self, parts: Iterable[BuildPartData]) -> Build:
        """Returns the vehicle's build with exactly `parts` installed."""
        installed_parts = [part.model_copy(update={"state": "installed"}) for part in parts]
        return replace(self.build, parts=installed_parts)

    @cached_property
    def traits(self) -> frozenset[Trait]:
        """The traits that all of the vehicle's possible trims share, and those of its build."""
        traits = set.intersection(*map(get_trim_traits, self.trims)) if self.trims else set()
        installed_parts = self.get_parts("installed")
        if "natural" in traits and "supercharger" in list_occupied_groups(installed_parts):
            traits = traits - {"natural"} | {"supercharged"}
        if "ecu_tune" in self.owned_groups:
            traits.add("tuned")
        has_stock_brakes = all(part.data.system != "Braking" for part in installed_parts)
        if has_stock_brakes and self.is_significant_gain(self.build.power_delta_kw):
            traits.add("added_power_on_stock_brakes")
        return frozenset(traits)

    def is_significant_gain(self, power_delta_kw: float) -> bool:
        return power_delta_kw >= self.vehicle.stock_power_kw * SIGNIFICANT_POWER_GAIN_FRACTION
