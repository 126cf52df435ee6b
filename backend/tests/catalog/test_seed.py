from collections import defaultdict

import pytest
from sqlalchemy import func, select

from dev.seed.catalog import ILLUSTRATION_DIRECTORY, seed_catalog
from dev.seed.catalog.products import generate_products
from rennbuch.catalog.models import CatalogPart
from rennbuch.systems import SYSTEM_ATTRIBUTES
from rennbuch.vehicles.trims import load_trims


@pytest.fixture(scope="module")
def products():
    return list(generate_products())


@pytest.fixture(scope="module")
def list_products(products):
    """`list_products(trims)` returns one list of fitting products for each trim."""
    products_by_key = defaultdict(list)
    for product in products:
        for fitment_key in product["fitment_keys"].split("|"):
            products_by_key[fitment_key].append(product)
    return lambda trims: [products_by_key[trim.fitment_key] for trim in trims]


def filter_trims(**fields):
    trims = [
        trim
        for trim in load_trims()
        if all(getattr(trim, name) == value for name, value in fields.items())
    ]
    assert trims
    return trims


async def test_seed_imports_every_product(session, products):
    await seed_catalog(session)

    assert await session.scalar(select(func.count(CatalogPart.id))) == len(products) >= 150


def test_every_trim_has_parts(list_products):
    assert min(map(len, list_products(load_trims()))) >= 10


def test_every_performance_model_with_an_engine_has_forty_parts(list_products):
    trims = [trim for trim in filter_trims(is_performance_model=True) if trim.fuel != "electric"]

    assert min(map(len, list_products(trims))) >= 40


def test_golf_r_has_parts_in_all_six_systems(list_products):
    for fitting_products in list_products(filter_trims(display_name="Golf R")):
        assert {product["system"] for product in fitting_products} == SYSTEM_ATTRIBUTES.keys()


def test_no_part_adds_boost_to_a_naturally_aspirated_engine(list_products):
    for fitting_products in list_products(filter_trims(aspiration="natural")):
        assert not any("boost" in product["attribute_deltas"] for product in fitting_products)


def test_no_engine_or_exhaust_part_fits_an_electric_vehicle(list_products):
    for fitting_products in list_products(filter_trims(fuel="electric")):
        assert {product["system"] for product in fitting_products}.isdisjoint({"Engine", "Exhaust"})


def test_every_prerequisite_is_sold_for_the_same_vehicle(list_products):
    for fitting_products in list_products(load_trims()):
        groups = {product["exclusive_group"] for product in fitting_products} | {""}
        for product in fitting_products:
            assert set(product["required_groups"].split("|")) <= groups, product["sku"]


def test_products_and_illustrations_correspond(products):
    file_names = {path.name for path in ILLUSTRATION_DIRECTORY.iterdir()}

    assert {product["image_file"] for product in products} == file_names
