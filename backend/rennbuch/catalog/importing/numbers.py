"""Parses numbers as spreadsheets write them in English and French Canada."""

import re
from contextlib import suppress
from decimal import Decimal

from rennbuch.catalog.importing.report import ImportProblemError

MAX_PRICE_CENTS = 100_000_000
MAX_STOCK_QUANTITY = 1_000_000

CURRENCY_PATTERN = re.compile(r"^(?:CAD|CA?\$|\$)|(?:CAD|\$\s?CAD?|\$)$", re.IGNORECASE)
DECIMAL_PATTERN = re.compile(
    r"[+-]?(?:\d{1,12}(?:[.,]\d{1,20})?|[.,]\d{1,20})(?:[eE][+-]?\d{1,2})?", re.ASCII
)
# One separator before exactly three digits: "1,250" may be 1250 or 1.25.
AMBIGUOUS_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}", re.ASCII)
COMMA_GROUPED_PATTERN = re.compile(r"[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?", re.ASCII)
PERIOD_GROUPED_PATTERN = re.compile(r"[1-9]\d{0,2}(?:\.\d{3})+,\d+", re.ASCII)
GROUPING_SPACE_PATTERN = re.compile(r"(?<=\d)[\s'’](?=\d{3}(?!\d))")


def parse_decimal(text: str) -> Decimal:
    """Reads a comma or a period as the decimal separator, and spaces as grouping."""
    digits = GROUPING_SPACE_PATTERN.sub("", text.strip()).replace("\u2212", "-")
    if not DECIMAL_PATTERN.fullmatch(digits):
        raise ImportProblemError("not_a_number")
    return Decimal(digits.replace(",", "."))


def parse_price_cents(text: str) -> int:
    amount_text = CURRENCY_PATTERN.sub("", text).strip()
    is_english_currency = text.lstrip().startswith("$") and "," in amount_text
    if AMBIGUOUS_PATTERN.fullmatch(amount_text) and not is_english_currency:
        raise ImportProblemError("ambiguous_price")
    cents = _parse_grouped_decimal(amount_text) * 100
    if cents != cents.to_integral_value():
        raise ImportProblemError("fractional_cents")
    if not 0 < cents <= MAX_PRICE_CENTS:
        raise ImportProblemError("price_out_of_range", maximum=MAX_PRICE_CENTS // 100)
    return int(cents)


def parse_stock_quantity(text: str) -> int:
    digits = text.strip()
    if AMBIGUOUS_PATTERN.fullmatch(digits):
        # A quantity is whole, so "1,200" is 1200. Only "1,000" has two whole readings.
        if digits.endswith("000"):
            raise ImportProblemError("ambiguous_quantity")
        return int(re.sub("[.,]", "", digits))
    with suppress(ImportProblemError):
        quantity = _parse_grouped_decimal(digits)
        if quantity == quantity.to_integral_value() and 0 <= quantity <= MAX_STOCK_QUANTITY:
            return int(quantity)
    raise ImportProblemError("invalid_quantity", maximum=MAX_STOCK_QUANTITY)


def parse_delta(text: str, *, limit: int) -> float:
    delta = parse_decimal(text or "0")
    if abs(delta) > limit:
        raise ImportProblemError("delta_out_of_range", limit=limit)
    return float(delta)


def _parse_grouped_decimal(text: str) -> Decimal:
    if COMMA_GROUPED_PATTERN.fullmatch(text):
        return parse_decimal(text.replace(",", ""))
    if PERIOD_GROUPED_PATTERN.fullmatch(text):
        return parse_decimal(text.replace(".", ""))
    return parse_decimal(text)
