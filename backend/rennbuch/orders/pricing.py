"""Shipping and sales tax. All amounts are integer cents."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from rennbuch.orders.provinces import TERRITORIES, Province

CURRENCY = "CAD"
STANDARD_SHIPPING_CENTS = 1_995
TERRITORY_SHIPPING_CENTS = 4_995
FREE_SHIPPING_MINIMUM_CENTS = 25_000


class TaxCode(StrEnum):
    GST = "GST"
    HST = "HST"
    PST = "PST"
    QST = "QST"
    RST = "RST"


GST_RATE = {TaxCode.GST: Decimal(5)}

TAX_RATE_PERCENTS: dict[Province, dict[TaxCode, Decimal]] = {
    Province.AB: GST_RATE,
    Province.BC: GST_RATE | {TaxCode.PST: Decimal(7)},
    Province.MB: GST_RATE | {TaxCode.RST: Decimal(7)},
    Province.NB: {TaxCode.HST: Decimal(15)},
    Province.NL: {TaxCode.HST: Decimal(15)},
    Province.NS: {TaxCode.HST: Decimal(14)},
    Province.NT: GST_RATE,
    Province.NU: GST_RATE,
    Province.ON: {TaxCode.HST: Decimal(13)},
    Province.PE: {TaxCode.HST: Decimal(15)},
    Province.QC: GST_RATE | {TaxCode.QST: Decimal("9.975")},
    Province.SK: GST_RATE | {TaxCode.PST: Decimal(6)},
    Province.YT: GST_RATE,
}


@dataclass(frozen=True)
class Tax:
    code: TaxCode
    rate_percent: Decimal
    amount_cents: int


@dataclass(frozen=True)
class Totals:
    subtotal_cents: int
    shipping_cents: int
    taxes: list[Tax]

    @property
    def total_cents(self) -> int:
        tax_cents = sum(tax.amount_cents for tax in self.taxes)
        return self.subtotal_cents + self.shipping_cents + tax_cents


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
        Tax(code, rate_percent, calculate_tax_cents(taxable_cents, rate_percent))
        for code, rate_percent in TAX_RATE_PERCENTS[province].items()
    ]
    return Totals(subtotal_cents, shipping_cents, taxes)
