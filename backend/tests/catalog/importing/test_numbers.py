from decimal import Decimal

import pytest
from babel.numbers import format_currency, format_decimal
from hypothesis import given
from hypothesis import strategies as st

from rennbuch.catalog.importing.numbers import (
    MAX_PRICE_CENTS,
    parse_price_cents,
    parse_stock_quantity,
)
from rennbuch.catalog.importing.report import ImportProblemError


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("1249.99", 124_999),
        ("1249,9", 124_990),
        ("1\u202f249,99\u00a0$", 124_999),
        ("1.249,99", 124_999),
        ("$1,249", 124_900),
        ("CA$19", 1900),
        ("19.9900 CAD", 1999),
        ("1.24999E+03", 124_999),
    ],
)
def test_price_is_parsed_in_each_notation(text, expected_cents):
    assert parse_price_cents(text) == expected_cents


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1,249", "ambiguous_price"),
        ("1.249", "ambiguous_price"),
        ("12,3,4", "not_a_number"),
        ("12 34", "not_a_number"),
        ("1$2", "not_a_number"),
        ("US$19", "not_a_number"),
        ("19 €", "not_a_number"),
        ("NaN", "not_a_number"),
        ("0.001", "fractional_cents"),
        ("0", "price_out_of_range"),
        ("9E+99", "price_out_of_range"),
        ("-5", "price_out_of_range"),
    ],
)
def test_invalid_price_is_refused_with_its_cause(text, expected_code):
    with pytest.raises(ImportProblemError) as error:
        parse_price_cents(text)

    assert error.value.problem.code == expected_code


@given(st.integers(1, MAX_PRICE_CENTS), st.sampled_from(["en_CA", "fr_CA"]))
def test_price_round_trips_through_spreadsheet_formats(cents, locale):
    amount = Decimal(cents) / 100
    spellings = [
        format_currency(amount, "CAD", locale=locale),
        format_decimal(amount, "#,##0.00", locale=locale),
        format_decimal(amount, "0.##", locale=locale),
    ]

    assert {parse_price_cents(spelling) for spelling in spellings} == {cents}


@pytest.mark.parametrize(
    ("text", "expected_quantity"), [("0", 0), ("12,0", 12), ("1 200", 1200), ("1,200", 1200)]
)
def test_stock_is_parsed_in_each_notation(text, expected_quantity):
    assert parse_stock_quantity(text) == expected_quantity


@pytest.mark.parametrize("text", ["-1", "2.5", "1,000", "1000001", "many"])
def test_invalid_stock_is_refused(text):
    with pytest.raises(ImportProblemError):
        parse_stock_quantity(text)
