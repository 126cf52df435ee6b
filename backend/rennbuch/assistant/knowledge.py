"""The models and loaders of the files in data/. docs/assistant.md describes their fields."""

import re
import tomllib
from functools import cache
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict

from rennbuch.schemas import Locale
from rennbuch.systems import AttributeKey

DATA_DIRECTORY = Path(__file__).parent / "data"

TopicKind = Literal[
    "advice",
    "power_plan",
    "weak_points",
    "safety",
    "refusal",
    "small_talk",
    "best_lap",
    "lap_progress",
    "part_effect",
    "part_usage",
    "spending",
    "next_service",
    "weakest_system",
    "current_power",
    "build_summary",
    "cheaper",
    "alternatives",
    "explanation",
]

Trait = Literal[
    "natural",
    "turbo",
    "supercharged",
    "electric",
    "gasoline",
    "diesel",
    "manual",
    "automatic",
    "dual_clutch",
    "FWD",
    "RWD",
    "AWD",
    "tuned",
    "added_power_on_stock_brakes",
]


class DataModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class LocalizedText(DataModel):
    en: str
    fr: str

    def get_text(self, locale: Locale) -> str:
        return self.fr if locale == "fr" else self.en


class ConditionalText(LocalizedText):
    """Applies to a vehicle that has any of the traits in `when`."""

    when: frozenset[Trait]


class Variant(ConditionalText):
    part_groups: tuple[str, ...] | None = None


class TopicText(DataModel):
    title: str
    answer: str
    phrasings: tuple[str, ...] = ()


class Topic(DataModel):
    id: str
    kind: TopicKind = "advice"
    en: TopicText
    fr: TopicText
    key_concepts: frozenset[str] = frozenset()
    applies_to: frozenset[Trait] = frozenset()
    engine_pattern: re.Pattern[str] | None = None
    platform_pattern: re.Pattern[str] | None = None
    trigger_patterns: tuple[re.Pattern[str], ...] = ()
    trigger_exception_pattern: re.Pattern[str] | None = None
    part_groups: tuple[str, ...] = ()
    preferred_names: dict[str, re.Pattern[str]] = {}
    attributes: tuple[AttributeKey, ...] = ()
    build_context: Literal["power", "brakes", "laps", "oil", "weak_points"] | None = None
    variants: tuple[Variant, ...] = ()
    notes: tuple[ConditionalText, ...] = ()

    @property
    def is_suggestible(self) -> bool:
        """Small talk and the weak points of one engine are answered only when asked about."""
        return self.kind != "small_talk" and self.engine_pattern is None

    def matches_trigger(self, text: str) -> bool:
        if self.trigger_exception_pattern and self.trigger_exception_pattern.search(text):
            return False
        return any(pattern.search(text) for pattern in self.trigger_patterns)

    def get_text(self, locale: Locale) -> TopicText:
        return self.fr if locale == "fr" else self.en


class PartGroupInfo(LocalizedText):
    name_pattern: re.Pattern[str]
    included_in_pattern: re.Pattern[str] | None = None


class Concepts(DataModel):
    automotive: dict[str, tuple[str, ...]]
    general: dict[str, tuple[str, ...]]
    abbreviations: dict[str, str]


class HazardRule(DataModel):
    topic: str
    requires: tuple[str, ...]
    unless: tuple[str, ...] = ()


class Hazards(DataModel):
    rules: tuple[HazardRule, ...]
    idioms: tuple[str, ...]
    request_terms: tuple[str, ...]
    vocabularies: dict[str, tuple[str, ...]]


def read_data_file(path: Path) -> dict[str, Any]:
    return tomllib.loads(path.read_text(encoding="utf-8"))


@cache
def load_topics() -> dict[str, Topic]:
    """Returns the topics by id, which is the file name without its extension."""
    paths = sorted(DATA_DIRECTORY.glob("topics/*/*.toml"))
    return {path.stem: Topic(id=path.stem, **read_data_file(path)) for path in paths}


@cache
def load_concepts() -> Concepts:
    files = {path.stem: read_data_file(path) for path in DATA_DIRECTORY.glob("concepts/*.toml")}
    return Concepts(
        automotive=files["powertrain"] | files["chassis"] | files["track_and_ownership"],
        general=files["general"],
        abbreviations=files["abbreviations"],
    )


@cache
def load_hazards() -> Hazards:
    return Hazards(**read_data_file(DATA_DIRECTORY / "hazards.toml"))


@cache
def load_part_groups() -> dict[str, PartGroupInfo]:
    entries = read_data_file(DATA_DIRECTORY / "part_groups.toml")
    return {group: PartGroupInfo(**entry) for group, entry in entries.items()}


@cache
def load_sentences() -> dict[str, LocalizedText]:
    entries = read_data_file(DATA_DIRECTORY / "sentences.toml")
    return {key: LocalizedText(**entry) for key, entry in entries.items()}
