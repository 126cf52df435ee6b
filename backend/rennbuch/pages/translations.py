"""Page strings. A feature keeps its own in `<feature>/lang/en.toml` and `fr.toml`."""

import tomllib
from collections.abc import Iterator
from functools import cache
from pathlib import Path
from typing import Any

from rennbuch.schemas import Locale

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def flatten_table(prefix: str, table: dict[str, Any]) -> Iterator[tuple[str, str]]:
    for name, value in table.items():
        if isinstance(value, dict):
            yield from flatten_table(f"{prefix}.{name}", value)
        else:
            yield f"{prefix}.{name}", value


@cache
def load_translations(locale: Locale) -> dict[str, str]:
    """Returns every string by its dotted key, which starts with the feature's package name."""
    translations: dict[str, str] = {}
    for path in PACKAGE_DIRECTORY.glob(f"*/lang/{locale}.toml"):
        table = tomllib.loads(path.read_text(encoding="utf-8"))
        translations.update(flatten_table(path.parent.parent.name, table))
    return translations


def translate(locale: Locale, key: str, /, **parameters: object) -> str:
    """Returns the string for `key` with its `{name}` placeholders filled in."""
    return load_translations(locale)[key].format(**parameters)
