"""Expands each row of product_lines.csv into one product per application in the trim table.

A line's `scope` decides which vehicles share a product. Its `conditions` are tags that a vehicle
must all have. Its gains are percentages of the stock figures.
"""

import csv
import math
import random
from collections import defaultdict
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import NamedTuple

from rennbuch.vehicles.trims import Trim, find_trims_by_fitment_key, load_trims

PRODUCT_LINES_PATH = Path(__file__).parent / "product_lines.csv"
COPIED_COLUMNS = ("brand", "system", "name_en", "name_fr", "exclusive_group", "required_groups")

# Vehicles whose stock power differs by more than this ratio get separate engine products.
POWER_BAND_RATIO = 1.15
# A low car with this much power gets the track range even if it is no performance model.
PERFORMANCE_POWER_KW = 200
# Above this stock power, engines have less headroom and parts cost more.
HIGH_OUTPUT_POWER_KW = 300
HIGH_OUTPUT_GAIN_FACTOR = 0.8
MAKE_PRICE_FACTORS = {
    "Volkswagen": 1,
    "Audi": 1.1,
    "BMW": 1.1,
    "Mercedes-Benz": 1.2,
    "Porsche": 1.4,
}
OUT_OF_STOCK_SHARE = 0.07
LOW_STOCK_SHARE = 0.13
# Out of stock for every vehicle, so that each catalog shows that state.
SOLD_OUT_LINE_CODES = ("EG-ICC", "FG-BUSH")


class Vehicle(NamedTuple):
    """One fitment key, represented by its least powerful trim."""

    trim: Trim
    tags: frozenset[str]


def get_power_band(trim: Trim) -> int:
    return round(math.log(trim.stock_power_kw, POWER_BAND_RATIO))


APPLICATIONS: dict[str, Callable[[Trim], tuple[object, ...]]] = {
    "universal": lambda trim: (),
    "model": lambda trim: (trim.make, trim.model),
    "chassis": lambda trim: (trim.make, trim.model, trim.generation),
    "engine": lambda trim: (trim.make, trim.engine_code, get_power_band(trim)),
}


def describe_vehicle(fitment_key: str) -> Vehicle:
    trims = find_trims_by_fitment_key(fitment_key)
    trim = min(trims, key=lambda candidate: candidate.stock_power_kw)
    is_low = trim.body_style != "suv"
    is_performance = any(candidate.is_performance_model for candidate in trims)
    conditions = {
        "combustion": trim.fuel != "electric",
        "spark": trim.fuel in ("gasoline", "hybrid"),
        "low": is_low,
        "performance": is_performance or (is_low and trim.stock_power_kw >= PERFORMANCE_POWER_KW),
    }
    tags = {trim.aspiration, trim.fuel, trim.transmission}
    return Vehicle(trim, frozenset(tags | {tag for tag, applies in conditions.items() if applies}))


def generate_products() -> Iterator[dict[str, str]]:
    """Yields rows of the catalog CSV. The result depends only on the two tables."""
    fitment_keys = dict.fromkeys(trim.fitment_key for trim in load_trims())
    vehicles = [describe_vehicle(fitment_key) for fitment_key in fitment_keys]
    with PRODUCT_LINES_PATH.open(encoding="utf-8", newline="") as file:
        product_lines = list(csv.DictReader(file))
    for line in product_lines:
        required_tags = set(line["conditions"].split())
        trims_by_application = defaultdict(list)
        for trim, tags in vehicles:
            if required_tags <= tags:
                trims_by_application[APPLICATIONS[line["scope"]](trim)].append(trim)
        for number, trims in enumerate(trims_by_application.values(), start=1001):
            yield build_product(line, f"{line['code']}-{number}", trims)


def build_product(line: dict[str, str], sku: str, trims: list[Trim]) -> dict[str, str]:
    random_generator = random.Random(sku)
    trim = min(trims, key=lambda candidate: candidate.stock_power_kw)
    is_high_output = trim.stock_power_kw >= HIGH_OUTPUT_POWER_KW
    gain_factor = (HIGH_OUTPUT_GAIN_FACTOR if is_high_output else 1) / 100
    power_delta_kw = trim.stock_power_kw * float(line["power_percent"]) * gain_factor
    torque_delta_nm = trim.stock_torque_nm * float(line["torque_percent"]) * gain_factor
    return {name: line[name] for name in COPIED_COLUMNS} | {
        "sku": sku,
        "price": f"{calculate_price(line, trim):.2f}",
        "stock": str(choose_stock(line, random_generator)),
        "fitment_keys": "|".join(trim.fitment_key for trim in trims),
        "description_en": line["description_en"],
        "description_fr": line["description_fr"],
        "power_delta_kw": str(round(power_delta_kw)),
        "torque_delta_nm": str(round(torque_delta_nm)),
        "attribute_deltas": line["attributes"],
        "image_file": f"{line['illustration']}.svg",
    }


def calculate_price(line: dict[str, str], trim: Trim) -> int:
    base_price = int(line["price"])
    if line["scope"] == "universal":
        return base_price
    output_factor = 1.25 if trim.stock_power_kw >= HIGH_OUTPUT_POWER_KW else 1
    return round(base_price * MAKE_PRICE_FACTORS[trim.make] * output_factor / 10) * 10 - 1


def choose_stock(line: dict[str, str], random_generator: random.Random) -> int:
    if line["scope"] == "universal":
        return random_generator.randint(200, 400)
    sample = random_generator.random()
    if line["code"] in SOLD_OUT_LINE_CODES or sample < OUT_OF_STOCK_SHARE:
        return 0
    if sample < OUT_OF_STOCK_SHARE + LOW_STOCK_SHARE:
        return random_generator.randint(1, 3)
    return random_generator.randint(6, 40)
