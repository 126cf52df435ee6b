"""The catalog parts that may be recommended for a vehicle, and what each would change."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from functools import cache

from rennbuch.assistant.context import ListedPart, VehicleContext
from rennbuch.assistant.part_groups import classify_part
from rennbuch.catalog.service import FittingPart
from rennbuch.sync.records import BuildPartData

# A part replaces an installed one only if it does clearly more.
MIN_REPLACEMENT_RATIO = 1.25

BenefitFunction = Callable[[FittingPart | BuildPartData], float]


@dataclass(frozen=True)
class Candidate:
    part: FittingPart
    group: str | None
    occupied_groups: frozenset[str]
    normalized_name: str
    # The required groups that no owned part fills.
    missing_groups: frozenset[str]
    replaced_parts: tuple[ListedPart, ...]

    def calculate_gain(self, get_benefit: BenefitFunction) -> float:
        """Returns the part's benefit less that of the parts that it replaces."""
        return get_benefit(self.part) - sum(get_benefit(part.data) for part in self.replaced_parts)

    def is_improvement(self, get_benefit: BenefitFunction) -> bool:
        """A replaced part without recorded figures could be the better one, so it is kept."""
        if not self.replaced_parts:
            return True
        replaced_benefit = sum(get_benefit(part.data) for part in self.replaced_parts)
        return 0 < replaced_benefit * MIN_REPLACEMENT_RATIO <= get_benefit(self.part)


def get_power_kw(part: FittingPart | BuildPartData) -> float:
    return part.power_delta_kw


def get_torque_nm(part: FittingPart | BuildPartData) -> float:
    return part.torque_delta_nm


def list_candidates(context: VehicleContext, excluded_ids: Collection[str] = ()) -> list[Candidate]:
    """Returns the parts in stock that the owner lacks and that would displace no new purchase."""
    owned_parts = context.get_parts("installed", "purchased")
    unavailable_ids = {part.data.catalog_part_id for part in owned_parts} | set(excluded_ids)
    owned_names = {part.normalized_name for part in owned_parts}

    @cache
    def find_replaced_parts(groups: frozenset[str]) -> tuple[ListedPart, ...] | None:
        """Returns None if a displaced part is a new purchase, or fills more than `groups`."""
        parts = tuple(part for part in context.owned_parts if part.occupied_groups & groups)
        is_blocked = any(
            part.data.state == "purchased" or not part.occupied_groups <= groups for part in parts
        )
        return None if is_blocked else parts

    candidates = []
    for part_id, part in context.fitting_parts_by_id.items():
        if part.available_quantity <= 0 or part_id in unavailable_ids:
            continue
        group, occupied_groups, name = classify_part(part.name_en, part.exclusive_group)
        replaced_parts = find_replaced_parts(occupied_groups)
        if name in owned_names or replaced_parts is None:
            continue
        missing_groups = frozenset(part.required_groups) - context.owned_groups - occupied_groups
        candidates.append(
            Candidate(part, group, occupied_groups, name, missing_groups, replaced_parts)
        )
    return candidates
