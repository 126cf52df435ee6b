"""The Pareto frontier of sets of parts: no other set is both cheaper and more valuable."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

# Absorbs the rounding error of sums of values.
VALUE_EPSILON = 1e-6


class Frontier(NamedTuple):
    """Parallel sequences, in ascending order of both price and value."""

    prices: NDArray[np.int64]
    values: NDArray[np.float64]
    # The indexes of each set's options.
    index_sets: Sequence[tuple[int, ...]]


EMPTY_SET_FRONTIER = Frontier(np.zeros(1, np.int64), np.zeros(1), [()])


def find_efficient_indexes(
    prices: NDArray[np.int64], values: NDArray[np.float64], max_price: float
) -> NDArray[np.intp]:
    indexes = np.flatnonzero(prices <= max_price)
    indexes = indexes[np.lexsort((-values[indexes], prices[indexes]))]
    best_cheaper_values = np.maximum.accumulate(np.append(-np.inf, values[indexes]))[:-1]
    return indexes[values[indexes] > best_cheaper_values + VALUE_EPSILON]


def merge_frontiers(frontiers: Sequence[Frontier]) -> Frontier:
    """Returns the frontier of taking a set from any one of `frontiers`."""
    prices = np.concatenate([frontier.prices for frontier in frontiers])
    values = np.concatenate([frontier.values for frontier in frontiers])
    index_sets = [index_set for frontier in frontiers for index_set in frontier.index_sets]
    kept = find_efficient_indexes(prices, values, np.inf)
    return Frontier(prices[kept], values[kept], [index_sets[index] for index in kept.tolist()])


def add_frontiers(first: Frontier, second: Frontier, max_price: float) -> Frontier:
    """Returns the frontier of taking a set from each, for at most `max_price` together."""
    prices = np.add.outer(first.prices, second.prices).ravel()
    values = np.add.outer(first.values, second.values).ravel()
    kept = find_efficient_indexes(prices, values, max_price)
    pairs = (divmod(index, len(second.prices)) for index in kept.tolist())
    index_sets = [first.index_sets[row] + second.index_sets[column] for row, column in pairs]
    return Frontier(prices[kept], values[kept], index_sets)
