"""Looks a VIN up in the vPIC patterns and applies our corrections to the result."""

import csv
import re
import sys
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, fields, replace
from functools import cache
from pathlib import Path
from typing import Any

from rennbuch.vehicles.vin import CHARACTER_VALUES

DATA_DIRECTORY = Path(__file__).parent / "data"
VIN_ALPHABET = frozenset(CHARACTER_VALUES)
POSITION_REGEX = re.compile(r"\[[^\]]+\]|.")


@dataclass(frozen=True, slots=True)
class VinAttributes:
    """What is known about a VIN, in vPIC's spelling. An empty string or None means unknown."""

    model: str = ""
    series: str = ""
    trim: str = ""
    body: str = ""
    displacement_l: float | None = None
    cylinders: int | None = None
    fuel: str = ""
    generation: str = ""


@dataclass(frozen=True, slots=True)
class VinPattern:
    years: range
    # The allowed characters of positions 4 to 8, then of position 11.
    character_sets: tuple[frozenset[str], ...]
    attributes: VinAttributes


@dataclass(frozen=True, slots=True)
class VinCorrection:
    years: range
    vin_regex: re.Pattern[str]
    overrides: dict[str, Any]


def find_pattern_attributes(vin: str, year: int) -> VinAttributes | None:
    """Returns the attributes of the vPIC row that matches vin in year. Rows are disjoint."""
    characters = vin[3:8] + vin[10]
    for pattern in index_patterns().get(vin[:3] + vin[6:8], ()):
        if year in pattern.years and all(
            map(frozenset.__contains__, pattern.character_sets, characters)
        ):
            return pattern.attributes
    return None


def apply_corrections(attributes: VinAttributes, vin: str, year: int) -> VinAttributes:
    """Applies every matching correction in file order."""
    for correction in load_corrections():
        if year in correction.years and correction.vin_regex.match(vin):
            attributes = replace(attributes, **correction.overrides)
    return attributes


@cache
def index_patterns() -> dict[str, list[VinPattern]]:
    """Indexes the patterns by WMI and positions 7 and 8, which nearly all of them spell out."""
    index = defaultdict(list)
    for row in _read_rows("vin_patterns.csv"):
        positions = POSITION_REGEX.findall(row["pattern"] + row["plant"])
        pattern = VinPattern(
            years=_parse_years(row["year_from"], row["year_to"]),
            character_sets=tuple(map(_parse_character_set, positions)),
            attributes=VinAttributes(**_parse_attributes(row)),
        )
        for position_7 in pattern.character_sets[3]:
            for position_8 in pattern.character_sets[4]:
                index[row["wmi"] + position_7 + position_8].append(pattern)
    return dict(index)


@cache
def load_corrections() -> tuple[VinCorrection, ...]:
    return tuple(
        VinCorrection(
            _parse_years(row["year_from"], row["year_to"]),
            re.compile(row["vin_regex"]),
            _parse_attributes(row),
        )
        for row in _read_rows("vin_corrections.csv")
    )


def _read_rows(file_name: str) -> Iterator[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as csv_file:
        yield from csv.DictReader(csv_file)


@cache
def _parse_years(year_from: str, year_to: str) -> range:
    return range(int(year_from), int(year_to) + 1)


def _parse_attributes(row: dict[str, str]) -> dict[str, Any]:
    """Returns the non-empty attribute cells. Interning stores each repeated text once."""
    parsers = {"displacement_l": float, "cylinders": int}
    return {
        field.name: parsers.get(field.name, sys.intern)(row[field.name])
        for field in fields(VinAttributes)
        if row.get(field.name)
    }


@cache
def _parse_character_set(position: str) -> frozenset[str]:
    """Parses one position of a pattern: a literal, `*`, `[ABC]` or `[^ABC]`."""
    if position == "*":
        return VIN_ALPHABET
    characters = frozenset(position.strip("[^]"))
    return VIN_ALPHABET - characters if position.startswith("[^") else characters
