"""Unit conversions, with the same factors as mobile/src/domain/units.ts."""

from typing import Literal

from rennbuch.vehicles.trims import HP_PER_KW, LB_FT_PER_NM

Unit = Literal["km", "mi", "kW", "hp", "Nm", "lbFt", "kPa", "psi", "bar", "celsius", "fahrenheit"]

# displayed = metric * factor + offset. A unit that is not listed is the metric one.
FACTORS: dict[Unit, float] = {
    "mi": 1 / 1.609344,
    "hp": HP_PER_KW,
    "lbFt": LB_FT_PER_NM,
    "psi": 1 / 6.894757,
    "bar": 0.01,
    "fahrenheit": 1.8,
}
OFFSETS: dict[Unit, float] = {"fahrenheit": 32}


def convert_from_metric(value: float, unit: Unit) -> float:
    return value * FACTORS.get(unit, 1) + OFFSETS.get(unit, 0)


def convert_to_metric(value: float, unit: Unit) -> float:
    return (value - OFFSETS.get(unit, 0)) / FACTORS.get(unit, 1)
