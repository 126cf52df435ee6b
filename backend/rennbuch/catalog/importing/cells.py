"""Parsers of the text and list cells. Each takes a stripped cell or raises ImportProblemError."""

import re
import unicodedata
from fnmatch import fnmatchcase
from functools import lru_cache
from typing import get_args

from rennbuch.catalog.images import IMAGE_FILE_NAME_PATTERN
from rennbuch.catalog.importing.report import ImportProblemError, shorten_value
from rennbuch.catalog.schemas import MAX_FITMENT_KEY_LENGTH
from rennbuch.catalog.search import compact_text
from rennbuch.systems import (
    MAX_ATTRIBUTE_DELTA,
    MAX_REQUIRED_GROUP_COUNT,
    PART_GROUP_PATTERN,
    AttributeKey,
    VehicleSystem,
)
from rennbuch.vehicles.trims import load_trims

MAX_FITMENT_KEY_COUNT = 10_000

SKU_PATTERN = re.compile(r"[A-Z0-9][A-Z0-9._/-]{0,63}")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d(?:[.,]\d+)?E\+\d+")
GROUP_PATTERN = re.compile(PART_GROUP_PATTERN)
INVALID_FITMENT_CHARACTER_PATTERN = re.compile(r"[^a-z0-9_.*|;,\s-]")
LIST_SEPARATOR_PATTERN = re.compile(r"[|;,\n]")
ATTRIBUTE_PATTERN = re.compile(r"([^:=+\d-]{1,40}+)[:=]?\s*([+-]?)\s*(\d{1,3})")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f]")

SYSTEMS_BY_SPELLING: dict[str, VehicleSystem] = {
    **{system.lower(): system for system in get_args(VehicleSystem)},
    "brakes": "Braking",
    "moteur": "Engine",
    "echappement": "Exhaust",
    "transmission": "Drivetrain",
    "freinage": "Braking",
    "freins": "Braking",
}
ATTRIBUTES_BY_SPELLING: dict[str, AttributeKey] = {
    **{attribute.lower(): attribute for attribute in get_args(AttributeKey)},
    "fueling": "fuelling",
}
TRUE_SPELLINGS = frozenset({"yes", "y", "true", "1", "oui", "vrai"})
FALSE_SPELLINGS = frozenset({"no", "n", "false", "0", "non", "faux"})


def parse_sku(text: str) -> str:
    sku = text.upper()
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(sku):
        raise ImportProblemError("scientific_notation")
    if not SKU_PATTERN.fullmatch(sku):
        raise ImportProblemError("invalid_sku")
    return sku


def parse_text(text: str, *, max_length: int) -> str:
    # Normalization can lengthen the text, so it comes first.
    text = unicodedata.normalize("NFC", text)
    if len(text) > max_length:
        raise ImportProblemError("too_long", max_length=max_length)
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ImportProblemError("control_character")
    return text


def parse_name(text: str, *, max_length: int) -> str:
    return " ".join(parse_text(text, max_length=max_length).split())


def parse_system(text: str) -> VehicleSystem:
    system = SYSTEMS_BY_SPELLING.get(compact_text(text))
    if system is None:
        raise ImportProblemError("unknown_system", choices=", ".join(get_args(VehicleSystem)))
    return system


def parse_is_listed(text: str) -> bool:
    spelling = text.lower() or "yes"
    if spelling not in TRUE_SPELLINGS | FALSE_SPELLINGS:
        raise ImportProblemError("not_yes_or_no")
    return spelling in TRUE_SPELLINGS


def parse_image_file_name(text: str) -> str | None:
    if text and not re.fullmatch(IMAGE_FILE_NAME_PATTERN, text):
        raise ImportProblemError("invalid_image_file")
    return text or None


def parse_group(text: str) -> str | None:
    group = "_".join(text.lower().replace("-", " ").split())
    if text and not GROUP_PATTERN.fullmatch(group):
        raise ImportProblemError("invalid_group")
    return group or None


def parse_groups(text: str) -> list[str]:
    groups = [group for item in _split_list(text) if (group := parse_group(item))]
    if len(groups) > MAX_REQUIRED_GROUP_COUNT:
        raise ImportProblemError("too_many_items", max_count=MAX_REQUIRED_GROUP_COUNT)
    return list(dict.fromkeys(groups))


def parse_attribute_deltas(text: str) -> dict[AttributeKey, int]:
    """Reads "airflow +9|weight -2"."""
    deltas: dict[AttributeKey, int] = {}
    for item in _split_list(text.replace("\u2212", "-")):
        match = ATTRIBUTE_PATTERN.fullmatch(item)
        if match is None or int(match[3]) > MAX_ATTRIBUTE_DELTA:
            raise ImportProblemError("invalid_attribute", item=shorten_value(item))
        attribute = ATTRIBUTES_BY_SPELLING.get(compact_text(match[1]))
        if attribute is None:
            choices = ", ".join(get_args(AttributeKey))
            raise ImportProblemError("unknown_attribute", item=shorten_value(item), choices=choices)
        if attribute in deltas:
            raise ImportProblemError("repeated_attribute", item=attribute)
        deltas[attribute] = int(match[2] + match[3])
    return deltas


def parse_fitment_keys(text: str) -> list[str]:
    """Reads a list of keys. An item with `*` stands for the matching keys of the trim table."""
    lower_text = text.lower()
    items = lower_text.replace("|", " ").replace(";", " ").replace(",", " ").split()
    if (
        not items
        or INVALID_FITMENT_CHARACTER_PATTERN.search(lower_text)
        or max(map(len, items)) > MAX_FITMENT_KEY_LENGTH
    ):
        raise ImportProblemError("invalid_fitment_key")
    keys = set(items)
    if "*" in lower_text:
        keys = {key for item in keys for key in _expand_fitment_pattern(item)}
    if len(keys) > MAX_FITMENT_KEY_COUNT:
        raise ImportProblemError("too_many_items", max_count=MAX_FITMENT_KEY_COUNT)
    return sorted(keys)


@lru_cache(maxsize=4096)
def _expand_fitment_pattern(pattern: str) -> frozenset[str]:
    if "*" not in pattern:
        return frozenset({pattern})
    all_keys = (trim.fitment_key for trim in load_trims())
    keys = frozenset(key for key in all_keys if fnmatchcase(key, pattern))
    if not keys:
        raise ImportProblemError("unmatched_fitment_pattern", item=shorten_value(pattern))
    return keys


def _split_list(text: str) -> list[str]:
    return [item for item in map(str.strip, LIST_SEPARATOR_PATTERN.split(text)) if item]
