"""Selects the parts for a topic or for a power target."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from math import ceil, sqrt

from rennbuch.assistant.candidates import BenefitFunction, Candidate
from rennbuch.assistant.planner import Option, solve_plan
from rennbuch.catalog.service import FittingPart
from rennbuch.sync.records import BuildPartData
from rennbuch.systems import SYSTEM_ATTRIBUTES, AttributeKey

DEFAULT_GROUP_COUNT = 3
# A topic with this many groups is a package: a budget is spread over all of them.
MIN_PACKAGE_GROUP_COUNT = 6
FALLBACK_PART_COUNT = 2
# Each group is worth this share of the one before it, so the topic's order decides first.
GROUP_PRIORITY_DECAY = 0.6
# Values are rounded up to integers, which bounds the size of the planner's frontiers.
FIRST_GROUP_VALUE = 300
UNPREFERRED_NAME_FACTOR = 0.5


@dataclass(frozen=True)
class Need:
    """The parts that address a topic: its groups by priority, or else by attribute."""

    groups: Sequence[str] = ()
    attributes: Sequence[AttributeKey] = ()
    preferred_names: Mapping[str, re.Pattern[str]] = field(default_factory=dict)
    counts_power: bool = False

    def get_benefit(self, part: FittingPart | BuildPartData) -> float:
        deltas = part.attribute_deltas
        points = sum(deltas.get(attribute, 0) for attribute in self.attributes or deltas)
        return points + (part.power_delta_kw if self.counts_power else 0)

    def is_preferred(self, candidate: Candidate) -> bool:
        pattern = self.preferred_names.get(candidate.group or "")
        return pattern is None or pattern.search(candidate.normalized_name) is not None

    def calculate_efficiency(self, candidate: Candidate) -> float:
        """The square root favours the part that a shop would sell over the very cheapest."""
        gain = max(candidate.calculate_gain(self.get_benefit), 1)
        return gain / sqrt(candidate.part.price_cents + 1) / (1 + len(candidate.missing_groups))


def is_affordable(candidate: Candidate, budget_cents: int | None) -> bool:
    return budget_cents is None or candidate.part.price_cents <= budget_cents


def solve_with_values(
    candidates: Sequence[Candidate], values: Mapping[object, float], budget_cents: int | None
) -> list[Candidate]:
    options = [Option(candidate, values.get(candidate.part.id, 0)) for candidate in candidates]
    return solve_plan(options, budget_cents=budget_cents)


def list_alternatives(
    need: Need, candidates: Sequence[Candidate], budget_cents: int | None
) -> list[list[Candidate]]:
    """Returns the affordable candidates of each group worth considering, by priority."""
    is_package = budget_cents is not None and len(need.groups) >= MIN_PACKAGE_GROUP_COUNT
    alternatives_by_group: list[list[Candidate]] = []
    for group in need.groups:
        # A secondary part is not worth a prerequisite that has nothing to do with the topic.
        allows_any_prerequisite = is_package or not alternatives_by_group
        alternatives = [
            candidate
            for candidate in candidates
            if candidate.group == group
            and is_affordable(candidate, budget_cents)
            and candidate.is_improvement(need.get_benefit)
            and (allows_any_prerequisite or candidate.missing_groups <= set(need.groups))
        ]
        if alternatives:
            alternatives_by_group.append(alternatives)
    return alternatives_by_group if is_package else alternatives_by_group[:DEFAULT_GROUP_COUNT]


def choose_by_group(
    need: Need, candidates: Sequence[Candidate], budget_cents: int | None
) -> list[Candidate]:
    values: dict[object, float] = {}
    for rank, alternatives in enumerate(list_alternatives(need, candidates, budget_cents)):
        if budget_cents is None:
            preferred = [candidate for candidate in alternatives if need.is_preferred(candidate)]
            alternatives = [max(preferred or alternatives, key=need.calculate_efficiency)]
        gains = [max(candidate.calculate_gain(need.get_benefit), 0) for candidate in alternatives]
        for candidate, gain in zip(alternatives, gains, strict=True):
            value = FIRST_GROUP_VALUE * GROUP_PRIORITY_DECAY**rank * (1 + gain / max(*gains, 1) / 2)
            factor = 1 if need.is_preferred(candidate) else UNPREFERRED_NAME_FACTOR
            values[candidate.part.id] = ceil(value * factor)
    return solve_with_values(candidates, values, budget_cents)


def choose_by_attribute(
    need: Need, candidates: Sequence[Candidate], budget_cents: int | None
) -> list[Candidate]:
    """Chooses among the parts of the attributes' systems, whatever their group."""
    systems = {
        system for system, keys in SYSTEM_ATTRIBUTES.items() if set(keys) & set(need.attributes)
    }
    relevant = [
        candidate
        for candidate in candidates
        if candidate.part.system in systems
        and candidate.is_improvement(need.get_benefit)
        and candidate.calculate_gain(need.get_benefit) > 0
        and is_affordable(candidate, budget_cents)
    ]
    if need.groups:
        # The topic's own groups had nothing, so only parts of an unknown kind can still apply.
        relevant = [candidate for candidate in relevant if candidate.group is None]
    if need.groups or budget_cents is None:
        part_count = FALLBACK_PART_COUNT if need.groups else DEFAULT_GROUP_COUNT
        relevant = sorted(relevant, key=need.calculate_efficiency, reverse=True)[:part_count]
    values: dict[object, float] = {
        candidate.part.id: candidate.calculate_gain(need.get_benefit) for candidate in relevant
    }
    return solve_with_values(candidates, values, budget_cents)


def choose_for_gain(
    get_benefit: BenefitFunction,
    candidates: Sequence[Candidate],
    budget_cents: int | None,
    required_gain: float | None,
) -> list[Candidate]:
    """Returns the cheapest set that adds `required_gain`, or else the set that adds the most."""
    options = [
        Option(candidate, candidate.calculate_gain(get_benefit))
        for candidate in candidates
        if candidate.is_improvement(get_benefit)
    ]
    return solve_plan(options, budget_cents=budget_cents, min_value=required_gain)
