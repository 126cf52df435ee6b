"""Chooses a set of parts under a budget and the group rules, as a 0/1 integer program."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from scipy.optimize import Bounds, LinearConstraint, milp

from rennbuch.assistant.candidates import Candidate

MAX_PLAN_PART_COUNT = 12
# Bounds the search on a pathological catalog; the best set found so far is then used.
SOLVER_TIME_LIMIT_SECONDS = 1.0
# All prices together weigh less than this much value, so price only breaks ties.
PRICE_TIE_BREAK_WEIGHT = 0.01


class Option(NamedTuple):
    candidate: Candidate
    # 0 for a part that is only worth buying as another's prerequisite.
    value: float

    @property
    def price_cents(self) -> int:
        return self.candidate.part.price_cents


def remove_dominated_options(options: Sequence[Option]) -> list[Option]:
    """Drops each option that an interchangeable one beats in both price and value."""
    kept_options = []
    values_by_groups: defaultdict[object, list[float]] = defaultdict(list)
    for option in sorted(options, key=lambda option: (option.price_cents, -option.value)):
        candidate = option.candidate
        cheaper_values = values_by_groups[candidate.occupied_groups, candidate.missing_groups]
        # Parts without a group do not exclude each other, so a plan could hold several.
        capacity = 1 if candidate.occupied_groups else MAX_PLAN_PART_COUNT
        if sum(value >= option.value for value in cheaper_values) < capacity:
            cheaper_values.append(option.value)
            kept_options.append(option)
    return kept_options


def remove_unneeded_options(options: Sequence[Option]) -> list[Option]:
    """Keeps the options with a value and, transitively, their possible prerequisites."""
    needed_groups: frozenset[str] = frozenset()
    while True:
        kept_options = [
            option
            for option in options
            if option.value > 0 or option.candidate.occupied_groups & needed_groups
        ]
        groups = needed_groups.union(
            *(option.candidate.part.required_groups for option in kept_options)
        )
        if groups == needed_groups:
            return kept_options
        needed_groups = groups


def build_group_constraints(options: Sequence[Option]) -> list[LinearConstraint]:
    """At most one part fills a group, and a part comes only with its missing groups filled."""
    candidates = [option.candidate for option in options]
    rows, upper_bounds = [], []
    groups = {group for candidate in candidates for group in candidate.occupied_groups}
    for group in sorted(groups.union(*(candidate.missing_groups for candidate in candidates))):
        fills = np.array([group in candidate.occupied_groups for candidate in candidates], float)
        requires = np.array([group in candidate.missing_groups for candidate in candidates], float)
        rows.append(fills)
        upper_bounds.append(1)
        if requires.any():
            rows.append(requires - fills * min(requires.sum(), MAX_PLAN_PART_COUNT))
            upper_bounds.append(0)
    return [LinearConstraint(np.array(rows), ub=upper_bounds)] if rows else []


def build_pairing_constraints(options: Sequence[Option]) -> list[LinearConstraint]:
    """Parts that require each other's group go together: a turbo takes the tune made for it."""
    candidates = [option.candidate for option in options]
    constraints = []
    for index, candidate in enumerate(candidates):
        if not candidate.part.required_groups:
            continue
        partners = np.array(
            [
                other.group in candidate.part.required_groups
                and candidate.group in other.missing_groups
                for other in candidates
            ],
            float,
        )
        if partners.any():
            partners[index] = -1
            constraints.append(LinearConstraint(partners, lb=0))
    return constraints


def solve_plan(
    options: Sequence[Option],
    *,
    budget_cents: int | None = None,
    min_value: float | None = None,
    max_part_count: int = MAX_PLAN_PART_COUNT,
) -> list[Candidate]:
    """Returns the most valuable set or, given `min_value`, the cheapest set that reaches it.

    The most valuable part comes first. The list is empty when no set meets the constraints.
    """
    affordable_options = [
        option for option in options if budget_cents is None or option.price_cents <= budget_cents
    ]
    options = remove_dominated_options(remove_unneeded_options(affordable_options))
    if not options:
        return []
    dollars = np.array([option.price_cents / 100 for option in options])
    values = np.array([option.value for option in options])
    constraints = [
        LinearConstraint(np.ones(len(options)), ub=max_part_count),
        *build_group_constraints(options),
        *build_pairing_constraints(options),
    ]
    if budget_cents is not None:
        constraints.append(LinearConstraint(dollars, ub=budget_cents / 100))
    if min_value is None:
        costs = PRICE_TIE_BREAK_WEIGHT * (dollars + 1) / (dollars + 1).max() / max_part_count
        costs -= values
    else:
        constraints.append(LinearConstraint(values, lb=min_value))
        costs = dollars + PRICE_TIE_BREAK_WEIGHT
    result = milp(
        costs,
        constraints=constraints,
        integrality=np.ones(len(options)),
        bounds=Bounds(0, 1),
        options={"time_limit": SOLVER_TIME_LIMIT_SECONDS, "mip_rel_gap": 0},
    )
    if result.x is None:
        return []
    chosen = [option for option, share in zip(options, result.x, strict=True) if share > 0.5]
    return [option.candidate for option in sorted(chosen, key=lambda option: -option.value)]
