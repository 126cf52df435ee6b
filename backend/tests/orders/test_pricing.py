from typing import get_args

import pytest

from rennbuch.orders.pricing import calculate_shipping_cents, calculate_totals
from rennbuch.orders.provinces import Province

EXPECTED_TAX_CENTS_ON_1000_DOLLARS = {
    "AB": {"GST": 5_000},
    "BC": {"GST": 5_000, "PST": 7_000},
    "MB": {"GST": 5_000, "RST": 7_000},
    "NB": {"HST": 15_000},
    "NL": {"HST": 15_000},
    "NS": {"HST": 14_000},
    "NT": {"GST": 5_250},
    "NU": {"GST": 5_250},
    "ON": {"HST": 13_000},
    "PE": {"HST": 15_000},
    "QC": {"GST": 5_000, "QST": 9_975},
    "SK": {"GST": 5_000, "PST": 6_000},
    "YT": {"GST": 5_250},
}


@pytest.mark.parametrize("province", get_args(Province))
def test_taxes_follow_province(province):
    totals = calculate_totals(100_000, province)

    tax_cents = {tax.code: tax.amount_cents for tax in totals.taxes}
    assert tax_cents == EXPECTED_TAX_CENTS_ON_1000_DOLLARS[province]


@pytest.mark.parametrize(
    ("subtotal_cents", "province", "expected_cents"),
    [(24_999, "QC", 1_995), (25_000, "QC", 0), (25_000, "NU", 4_995)],
)
def test_shipping_follows_subtotal_and_province(subtotal_cents, province, expected_cents):
    assert calculate_shipping_cents(subtotal_cents, province) == expected_cents


def test_shipping_is_taxed():
    assert calculate_totals(10_000, "ON").total_cents == 10_000 + 1_995 + 1_559


def test_half_cent_of_tax_rounds_up():
    assert calculate_totals(25_010, "AB").taxes[0].amount_cents == 1_251
