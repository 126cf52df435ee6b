"""Jinja filters that format values in the template's `locale`, for pages and mail."""

from collections.abc import Callable
from datetime import date, datetime, time
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel import dates, numbers
from jinja2 import pass_context
from jinja2.runtime import Context

from rennbuch.schemas import Locale

BABEL_LOCALES: dict[Locale, str] = {"en": "en_CA", "fr": "fr_CA"}
# Babel's short fr_CA pattern pads the hour, and its spaces allow a line break.
TIME_PATTERNS: dict[Locale, str] = {"en": "short", "fr": "H\u00a0'h'\u00a0mm"}


def format_time(value: time, locale: Locale) -> str:
    return dates.format_time(value, TIME_PATTERNS[locale], locale=BABEL_LOCALES[locale])


@pass_context
def format_money(context: Context, cents: int) -> str:
    locale = BABEL_LOCALES[context["locale"]]
    return numbers.format_currency(Decimal(cents) / 100, "CAD", locale=locale)


@pass_context
def format_number(context: Context, value: float, pattern: str = "#,##0.#") -> str:
    return numbers.format_decimal(value, pattern, locale=BABEL_LOCALES[context["locale"]])


@pass_context
def format_date(context: Context, value: date) -> str:
    return dates.format_date(value, "medium", locale=BABEL_LOCALES[context["locale"]])


@pass_context
def format_date_time(context: Context, value: datetime, time_zone: str = "UTC") -> str:
    locale = BABEL_LOCALES[context["locale"]]
    local_time = value.astimezone(ZoneInfo(time_zone))
    date_text = dates.format_date(local_time, "medium", locale=locale)
    time_text = format_time(local_time.time(), context["locale"])
    return f"{date_text}, {time_text} {dates.format_datetime(local_time, 'z', locale=locale)}"


FORMAT_FILTERS: dict[str, Callable[..., str]] = {
    "money": format_money,
    "number": format_number,
    "date": format_date,
    "date_time": format_date_time,
}
