"""Classifies catalog and build parts, including those that declare no group."""

from functools import lru_cache
from typing import NamedTuple

from rennbuch.assistant.knowledge import load_part_groups
from rennbuch.assistant.text import normalize_text


class Classification(NamedTuple):
    # The group by which topics find the part, or None if it is not a known kind of part.
    group: str | None
    # Every group that the part fills: a coilover kit fills both springs and dampers.
    occupied_groups: frozenset[str]
    normalized_name: str


@lru_cache(maxsize=8192)
def classify_part(name: str, declared_group: str | None) -> Classification:
    """A retailer's own group still excludes other parts, but the name decides the kind of part."""
    known_groups = load_part_groups()
    normalized_name = normalize_text(name)
    group = declared_group if declared_group in known_groups else infer_group(normalized_name)
    included_groups = [
        included_group
        for included_group, info in known_groups.items()
        if info.included_in_pattern and info.included_in_pattern.search(normalized_name)
    ]
    occupied_groups = frozenset(filter(None, (group, declared_group, *included_groups)))
    return Classification(group, occupied_groups, normalized_name)


def infer_group(normalized_name: str) -> str | None:
    for group, info in load_part_groups().items():
        if info.name_pattern.search(normalized_name):
            return group
    return None
