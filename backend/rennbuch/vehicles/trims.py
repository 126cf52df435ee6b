"""Loads the trim table and expands each row into one Trim per variant."""

import csv
import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import product
from pathlib import Path
from typing import Literal

from pydantic import TypeAdapter

from rennbuch.sync.records import BodyStyle, Make
from rennbuch.vehicles.build import format_vehicle_name

TRIM_TABLE_PATH = Path(__file__).parent / "data" / "trims.csv"
HP_PER_KW = 1.341
LB_FT_PER_NM = 0.7376

BodyType = Literal[
    "sedan",
    "coupe",
    "convertible",
    "targa",
    "hatchback",
    "liftback",
    "wagon",
    "suv",
    "suv_coupe",
    "van",
]
DriveType = Literal["FWD", "RWD", "AWD"]
Transmission = Literal["manual", "automatic", "dual_clutch"]
Aspiration = Literal["natural", "turbo", "supercharged", "electric"]
Fuel = Literal["gasoline", "diesel", "hybrid", "electric"]

BODY_STYLE_BY_BODY_TYPE: dict[str, BodyStyle] = {
    "sedan": "sedan",
    "coupe": "coupe",
    "convertible": "coupe",
    "targa": "coupe",
    "hatchback": "hatchback",
    "liftback": "sedan",
    "wagon": "wagon",
    "suv": "suv",
    "suv_coupe": "suv",
    "van": "suv",
}


@dataclass(frozen=True)
class Trim:
    """One trim in one combination of body type, drive type and transmission."""

    make: Make
    model: str
    trim: str
    display_name: str
    generation: str
    year_from: int
    year_to: int
    body_style: BodyStyle
    body_type: BodyType
    drive_type: DriveType
    transmission: Transmission
    fitment_key: str
    stock_power_kw: float
    stock_torque_nm: float
    engine_code: str
    displacement_l: float | None
    cylinder_count: int | None
    aspiration: Aspiration
    fuel: Fuel
    is_performance_model: bool


@cache
def load_trims() -> tuple[Trim, ...]:
    """Returns every variant in table order. An invalid cell raises a ValidationError."""
    adapter = TypeAdapter(Trim)
    with TRIM_TABLE_PATH.open(encoding="utf-8", newline="") as table_file:
        return tuple(
            adapter.validate_python(fields)
            for row in csv.DictReader(table_file)
            for fields in _expand_row(row)
        )


def find_trims_by_fitment_key(fitment_key: str) -> tuple[Trim, ...]:
    """Returns the trims that share fitment_key, or an empty tuple for an unknown key."""
    return _index_trims_by_fitment_key().get(fitment_key, ())


def build_fitment_key(*segments: str) -> str:
    """Joins segments with "_", each reduced to lowercase letters, digits and hyphens."""
    return "_".join(re.sub(r"[^a-z0-9]+", "-", segment.lower()).strip("-") for segment in segments)


@cache
def _index_trims_by_fitment_key() -> dict[str, tuple[Trim, ...]]:
    index: defaultdict[str, tuple[Trim, ...]] = defaultdict(tuple)
    for trim in load_trims():
        index[trim.fitment_key] += (trim,)
    return dict(index)


def _expand_row(row: dict[str, str]) -> Iterator[dict[str, object]]:
    variants = product(
        row["body_types"].split("|"), row["drive_types"].split("|"), row["transmissions"].split("|")
    )
    for body_type, drive_type, transmission in variants:
        yield row | {
            "display_name": format_vehicle_name(row["model"], row["trim"]),
            "body_style": row["body_style"] or BODY_STYLE_BY_BODY_TYPE.get(body_type),
            "body_type": body_type,
            "drive_type": drive_type,
            "transmission": transmission,
            "fitment_key": build_fitment_key(
                row["make"],
                row["model"],
                row["generation"],
                row["engine_code"],
                body_type,
                drive_type,
                transmission,
            ),
            # Two decimals keep the round trip to hp and lb-ft within 0.01 of the rating.
            "stock_power_kw": round(int(row["power_hp"]) / HP_PER_KW, 2),
            "stock_torque_nm": round(int(row["torque_lb_ft"]) / LB_FT_PER_NM, 2),
            "displacement_l": row["displacement_l"] or None,
            "cylinder_count": row["cylinder_count"] or None,
        }
