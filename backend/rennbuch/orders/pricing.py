"""Shipping and sales tax. All amounts are integer cents."""

from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

from rennbuch.orders.provinces import TERRITORIES, Province
from rennbuch.schemas import Schema

CURRENCY = "CAD"
STANDARD_SHIPPING_CENTS = 1_995
TERRITORY_SHIPPING_CENTS = 4_995
FREE_SHIPPING_MINIMUM_CENTS = 25_000

TaxCode = Literal["GST", "HST", "PST", "QST", "RST"]

TAX_RATE_PERCENTS: dict[Province, dict[TaxCode, Decimal]] = {
    "AB": {"GST": Decimal(5)},
    "BC": {"GST": Decimal(5), "PST": Decimal(7)},
    "MB": {"GST": Decimal(5), "RST": Decimal(7)},
    "NB": {"HST": Decimal(15)},
    "NL": {"HST": Decimal(15)},
    "NS": {"HST": Decimal(14)},
    "NT": {"GST": Decimal(5)},
    "NU": {"GST": Decimal(5)},
    "ON": {"HST": Decimal(13)},
    "PE": {"HST": Decimal(15)},
    "QC": {"GST": Decimal(5), "QST": Decimal("9.975")},
    "SK": {"GST": Decimal(5), "PST": Decimal(6)},
    "YT": {"GST": Decimal(5)},
}


class TaxLine(Schema):
    code: TaxCode
    rate_percent: float
    amount_cents: int


class Totals(Schema):
    subtotal_cents: int
    shipping_cents: int
    taxes: list[TaxLine]
    total_cents: int


def calculate_shipping_cents(subtotal_cents: int, province: Province) -> int:
    if province in TERRITORIES:
        return TERRITORY_SHIPPING_CENTS
    return 0 if subtotal_cents >= FREE_SHIPPING_MINIMUM_CENTS else STANDARD_SHIPPING_CENTS


def calculate_tax_cents(taxable_cents: int, rate_percent: Decimal) -> int:
    return int((taxable_cents * rate_percent / 100).to_integral_value(ROUND_HALF_UP))


def calculate_totals(subtotal_cents: int, province: Province) -> Totals:
    """Applies each tax to parts plus shipping. No tax is compounded on another."""
    shipping_cents = calculate_shipping_cents(subtotal_cents, province)
    taxable_cents = subtotal_cents + shipping_cents
    taxes = [
        TaxLine(
            code=code,
            rate_percent=float(rate_percent),
            amount_cents=calculate_tax_cents(taxable_cents, rate_percent),
        )
        for code, rate_percent in TAX_RATE_PERCENTS[province].items()
    ]
    return Totals(
        subtotal_cents=subtotal_cents,
        shipping_cents=shipping_cents,
        taxes=taxes,
        total_cents=taxable_cents + sum(tax.amount_cents for tax in taxes),
    )
