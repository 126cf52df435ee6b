"""Chooses a set of parts under a budget and the group rules.

This is a knapsack problem with exclusions and prerequisites, solved by dynamic programming over
Pareto frontiers. Parts that share no group, directly or through others, are solved apart.
"""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from itertools import islice
from math import inf, sqrt
from typing import NamedTuple

import numpy as np

from rennbuch.assistant.candidates import Candidate
from rennbuch.assistant.frontier import (
    EMPTY_SET_FRONTIER,
    VALUE_EPSILON,
    Frontier,
    add_frontiers,
    merge_frontiers,
)

# Beyond these two limits the plan is valid but possibly not the best.
MAX_UNGROUPED_OPTION_COUNT = 12
MAX_STATE_COUNT = 256


class Option(NamedTuple):
    candidate: Candidate
    # 0 for a part that is only worth buying as another's prerequisite.
    value: float

    @property
    def price_cents(self) -> int:
        return self.candidate.part.price_cents


class GroupUse(NamedTuple):
    """The groups that a part, or a set of parts, fills and still requires."""

    filled: frozenset[str]
    required: frozenset[str]

    @property
    def groups(self) -> frozenset[str]:
        return self.filled | self.required


def list_group_uses(options: Sequence[Option]) -> list[GroupUse]:
    """Parts that require each other's group go together: a turbo takes the tune made for it."""
    candidates = [option.candidate for option in options]
    requirements = {
        (candidate.group, group) for candidate in candidates for group in candidate.missing_groups
    }
    uses = []
    for candidate in candidates:
        provided = {f"{candidate.group} for {group}" for group in candidate.missing_groups}
        needed = {
            f"{group} for {candidate.group}"
            for group in candidate.part.required_groups
            if (group, candidate.group) in requirements
        }
        own_groups = candidate.occupied_groups or frozenset({str(candidate.part.id)})
        filled = own_groups | provided if candidate.group else own_groups
        uses.append(GroupUse(filled, candidate.missing_groups | needed))
    return uses


def remove_unneeded_options(options: Sequence[Option]) -> list[Option]:
    """Keeps the options with a value and, transitively, their possible prerequisites."""
    needed_groups: set[str] = set()
    while True:
        kept_options = [
            option
            for option in options
            if option.value > 0 or option.candidate.occupied_groups & needed_groups
        ]
        groups = {
            group for option in kept_options for group in option.candidate.part.required_groups
        }
        if groups <= needed_groups:
            return kept_options
        needed_groups |= groups


def limit_ungrouped_options(options: Sequence[Option]) -> list[Option]:
    """Ungrouped parts do not exclude each other, so only the most efficient are considered."""
    ungrouped = sorted(
        (option for option in options if not option.candidate.occupied_groups),
        key=lambda option: -option.value / sqrt(option.price_cents + 1),
    )
    grouped = [option for option in options if option.candidate.occupied_groups]
    return grouped + ungrouped[:MAX_UNGROUPED_OPTION_COUNT]


def create_frontiers(options: Sequence[Option]) -> dict[GroupUse, Frontier]:
    """Returns one frontier for each class of interchangeable options."""
    indexes_by_use = defaultdict(list)
    for index, use in enumerate(list_group_uses(options)):
        indexes_by_use[use].append(index)
    prices = np.array([option.price_cents for option in options], np.int64)
    values = np.array([option.value for option in options], np.float64)
    return {
        use: merge_frontiers(
            [Frontier(prices[indexes], values[indexes], [(index,) for index in indexes])]
        )
        for use, indexes in indexes_by_use.items()
    }


def split_components(uses: Sequence[GroupUse]) -> Iterator[list[GroupUse]]:
    """Yields the connected components of the graph in which a shared group is an edge."""
    remaining = list(uses)
    while remaining:
        component = [remaining.pop()]
        for member in component:
            component += [use for use in remaining if not use.groups.isdisjoint(member.groups)]
            remaining = [use for use in remaining if use.groups.isdisjoint(member.groups)]
        yield component


def solve_component(
    uses: Sequence[GroupUse], frontiers: Mapping[GroupUse, Frontier], max_price: float
) -> Frontier:
    """A state holds only the groups that a later part can still fill or require."""
    uses = sorted(uses, key=lambda use: -len(use.required))
    initial_state = GroupUse(frozenset(), frozenset())
    states = {initial_state: EMPTY_SET_FRONTIER}
    for index, use in enumerate(uses):
        later_uses = uses[index + 1 :]
        fillable_groups = {group for later in later_uses for group in later.filled}
        relevant_groups = {group for later in later_uses for group in later.groups}
        transitions = list(states.items())
        for state, frontier in states.items():
            filled = state.filled | use.filled
            next_state = GroupUse(filled, (state.required | use.required) - filled)
            if state.filled.isdisjoint(use.filled) and next_state.required <= fillable_groups:
                transitions.append((next_state, add_frontiers(frontier, frontiers[use], max_price)))
        frontiers_by_state = defaultdict(list)
        for state, frontier in transitions:
            if frontier.index_sets and state.required <= fillable_groups:
                relevant_state = GroupUse(state.filled & relevant_groups, state.required)
                frontiers_by_state[relevant_state].append(frontier)
        states = {
            state: merge_frontiers(alternatives)
            for state, alternatives in islice(frontiers_by_state.items(), MAX_STATE_COUNT)
        }
    return states[initial_state]


def solve_plan(
    options: Sequence[Option], *, budget_cents: int | None = None, min_value: float | None = None
) -> list[Candidate]:
    """Returns the cheapest set that reaches `min_value`, or else the most valuable set.

    The most valuable part comes first.
    """
    max_price = inf if budget_cents is None else budget_cents
    affordable_options = [option for option in options if option.price_cents <= max_price]
    options = limit_ungrouped_options(remove_unneeded_options(affordable_options))
    frontiers = create_frontiers(options)
    frontier = EMPTY_SET_FRONTIER
    for component in split_components(list(frontiers)):
        component_frontier = solve_component(component, frontiers, max_price)
        frontier = add_frontiers(frontier, component_frontier, max_price)
    target_value = inf if min_value is None else min_value - VALUE_EPSILON
    position = min(int(np.searchsorted(frontier.values, target_value)), len(frontier.values) - 1)
    chosen = [options[index] for index in frontier.index_sets[position]]
    return [option.candidate for option in sorted(chosen, key=lambda option: -option.value)]
