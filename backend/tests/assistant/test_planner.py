from itertools import combinations

from hypothesis import assume, given, settings
from hypothesis import strategies as st

from rennbuch.assistant.candidates import Candidate
from rennbuch.assistant.planner import Option, solve_plan
from tests.assistant.factories import build_fitting_part


def build_option(name, group, price, value, required_groups=()):
    part = build_fitting_part(name, group, price, required_groups=list(required_groups))
    occupied_groups = frozenset(filter(None, [group]))
    candidate = Candidate(part, group, occupied_groups, name, frozenset(required_groups), ())
    return Option(candidate, value)


# Each group may require only later ones; mutual requirements have their own test.
option_lists = st.lists(
    st.builds(
        lambda groups, price, value: build_option("part", groups[0], price, value, groups[1:]),
        st.sampled_from([("a",), ("a", "b"), ("a", "b", "c"), ("b",), ("b", "c"), ("c",), (None,)]),
        st.integers(1, 50),
        st.integers(0, 20),
    ),
    min_size=1,
    max_size=7,
)


def is_valid(options):
    groups = [group for option in options for group in option.candidate.occupied_groups]
    return len(groups) == len(set(groups)) and all(
        option.candidate.missing_groups <= set(groups) for option in options
    )


def list_valid_sets(options):
    subsets = (subset for size in range(len(options) + 1) for subset in combinations(options, size))
    return list(filter(is_valid, subsets))


def solve_for_options(options, **limits):
    plan = solve_plan(options, **limits)
    return [option for option in options if option.candidate in plan]


def sum_prices(options):
    return sum(option.price_cents for option in options)


def sum_values(options):
    return sum(option.value for option in options)


@settings(max_examples=60)
@given(option_lists, st.integers(0, 12_000))
def test_plan_has_the_highest_value_within_the_budget(options, budget_cents):
    affordable_sets = [
        subset for subset in list_valid_sets(options) if sum_prices(subset) <= budget_cents
    ]

    chosen = solve_for_options(options, budget_cents=budget_cents)

    assert tuple(chosen) in affordable_sets
    assert sum_values(chosen) == max(map(sum_values, affordable_sets))


@settings(max_examples=60)
@given(option_lists, st.integers(1, 20))
def test_plan_is_the_cheapest_that_reaches_the_value(options, min_value):
    prices = [
        sum_prices(subset) for subset in list_valid_sets(options) if sum_values(subset) >= min_value
    ]

    assume(prices)

    chosen = solve_for_options(options, min_value=min_value)

    assert (sum_prices(chosen), is_valid(chosen)) == (min(prices), True)


def test_one_cent_over_the_budget_is_too_much():
    options = [build_option("a", "a", 4000, 5), build_option("b", "b", 6000, 9)]

    assert solve_for_options(options, budget_cents=999_999) == [options[1]]


def test_turbo_takes_the_tune_that_requires_it():
    turbo = build_option("turbo", "turbo", 3000, 30, ["ecu_tune"])
    stage_1 = build_option("stage 1", "ecu_tune", 800, 30)
    stage_3 = build_option("stage 3", "ecu_tune", 1400, 50, ["turbo"])

    assert solve_for_options([turbo, stage_1, stage_3], min_value=60) == [turbo, stage_3]
