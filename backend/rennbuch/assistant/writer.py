"""Formats sentences and figures in the owner's language and units."""

import re
from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from babel import dates, lists, numbers

from rennbuch.assistant.knowledge import load_part_groups, load_sentences
from rennbuch.assistant.schemas import DisplayUnits
from rennbuch.assistant.units import Unit, convert_from_metric, convert_to_metric
from rennbuch.catalog.service import FittingPart
from rennbuch.formatting import BABEL_LOCALES
from rennbuch.schemas import Locale

NO_BREAK_SPACE = "\u00a0"
# A figure in a topic's text, such as {8000 km} or {34-38 psi}.
FIGURE_PATTERN = re.compile(r"\{(?P<values>\d+(?:-\d+)?) (?P<unit>km|psi|C)\}")
# A converted figure of a topic is as approximate as the original.
FIGURE_STEPS: dict[Unit, float] = {"mi": 500, "kPa": 5, "bar": 0.05, "fahrenheit": 5}


class Writer:
    def __init__(self, locale: Locale, units: DisplayUnits) -> None:
        self.locale = locale
        self.units = units
        self.babel_locale = BABEL_LOCALES[locale]
        # The passages that the app shows in bold.
        self.highlights: list[str] = []

    def format_sentence(self, key: str, **values: object) -> str:
        return load_sentences()[key].get_text(self.locale).format(**values)

    def highlight_text(self, text: str) -> str:
        self.highlights.append(text)
        return text

    def format_list(self, items: Iterable[str]) -> str:
        """Items that contain a comma, such as "Brake fluid, 1 L", are separated by semicolons."""
        texts = list(items)
        if len(texts) > 2 and any("," in text for text in texts):
            return "; ".join(texts)
        return lists.format_list(texts, locale=self.babel_locale)

    def format_names(self, names: Iterable[str]) -> str:
        return self.format_list(map(self.highlight_text, names))

    def get_part_name(self, part: FittingPart) -> str:
        return part.name_fr if self.locale == "fr" else part.name_en

    def format_groups(self, groups: Iterable[str]) -> str:
        known_groups = load_part_groups()
        return self.format_list(
            known_groups[group].get_text(self.locale)
            if group in known_groups
            else group.replace("_", " ")
            for group in groups
        )

    def format_number(self, value: float | Decimal, pattern: str = "#,##0") -> str:
        return numbers.format_decimal(value, pattern, locale=self.babel_locale)

    def format_money(self, cents: int) -> str:
        amount = self.format_number(Decimal(cents) / 100, "#,##0.00" if cents % 100 else "#,##0")
        return self.format_sentence("money", amount=amount)

    def format_date(self, value: date) -> str:
        return dates.format_date(value, "long", locale=self.babel_locale)

    def format_lap_time(self, time_ms: float) -> str:
        minutes, milliseconds = divmod(round(time_ms), 60_000)
        return f"{minutes}:{milliseconds / 1000:06.3f}"

    def append_unit(self, text: str, unit: Unit) -> str:
        return f"{text}{NO_BREAK_SPACE}{self.format_sentence(f'unit_{unit}')}"

    def format_quantity(self, metric_value: float, unit: Unit) -> str:
        return self.append_unit(self.format_number(convert_from_metric(metric_value, unit)), unit)

    def format_power(self, power_kw: float) -> str:
        """Kilowatts come with horsepower beside them, as on the dashboard."""
        horsepower = self.format_quantity(power_kw, "hp")
        if self.units.power == "hp":
            return horsepower
        return f"{self.format_quantity(power_kw, 'kW')} ({horsepower})"

    def format_torque(self, torque_nm: float) -> str:
        return self.format_quantity(torque_nm, self.units.torque)

    def format_distance(self, distance_km: float) -> str:
        return self.format_quantity(distance_km, self.units.distance)

    def format_pressures(self, pressures_kpa: Iterable[float]) -> str:
        unit = self.units.pressure
        pattern = {"kPa": "0", "psi": "0.#", "bar": "0.0#"}[unit]
        texts = [
            self.format_number(convert_from_metric(kpa, unit), pattern) for kpa in pressures_kpa
        ]
        return self.append_unit(" / ".join(texts), unit)

    def convert_figure(self, match: re.Match[str]) -> str:
        unit_pairs: dict[str, tuple[Unit, Unit]] = {
            "km": ("km", self.units.distance),
            "psi": ("psi", self.units.pressure),
            "C": ("celsius", self.units.temperature),
        }
        source_unit, unit = unit_pairs[match["unit"]]
        step = FIGURE_STEPS.get(unit, 1)
        values = [
            convert_from_metric(convert_to_metric(int(value), source_unit), unit)
            for value in match["values"].split("-")
        ]
        texts = [self.format_number(round(value / step) * step, "#,##0.##") for value in values]
        return self.append_unit(self.format_sentence("range_separator").join(texts), unit)

    def convert_figures(self, text: str) -> str:
        return FIGURE_PATTERN.sub(self.convert_figure, text)
