from typing import get_args
from uuid import uuid4

import pytest

from rennbuch.catalog.schemas import MAX_LISTED_FITMENT_KEY_COUNT, CatalogSort
from rennbuch.catalog.service import list_fitting_parts
from tests.catalog.factories import BMW_335I_KEY, GOLF_R_KEY, build_part


async def test_listing_holds_only_parts_with_the_fitment_key(create_part, list_skus):
    await create_part(sku="BOTH", fitment_keys=[BMW_335I_KEY, GOLF_R_KEY])
    await create_part(sku="BMW", fitment_keys=[BMW_335I_KEY])
    await create_part(sku="LONGER-KEY", fitment_keys=[f"{GOLF_R_KEY}-2"])

    assert await list_skus() == ["BOTH"]


async def test_listing_omits_an_unlisted_part(create_part, list_skus):
    await create_part(is_listed=False)

    assert await list_skus() == []


async def test_system_filter_keeps_one_system(create_part, list_skus):
    await create_part(sku="PADS", system="Braking")
    await create_part(sku="INTAKE", system="Engine")

    assert await list_skus(system="Braking") == ["PADS"]


async def test_empty_parameters_are_ignored(create_part, list_skus):
    await create_part(sku="INTAKE")

    assert await list_skus(q="", system="", locale="", cursor="") == ["INTAKE"]


async def test_in_stock_filter_omits_a_fully_reserved_part(create_part, list_skus):
    await create_part(sku="AVAILABLE", stock_on_hand=2, reserved_quantity=1)
    await create_part(sku="RESERVED", stock_on_hand=1, reserved_quantity=1)

    assert await list_skus(inStock="true") == ["AVAILABLE"]


async def test_stock_quantity_is_never_negative(create_part, get_page):
    await create_part(stock_on_hand=1, reserved_quantity=3)

    assert (await get_page())["items"][0]["stockQty"] == 0


@pytest.mark.parametrize(
    ("sort", "expected_skus"),
    [
        ("score_gain", ["B", "C", "A"]),
        ("power_gain", ["C", "A", "B"]),
        ("price_ascending", ["A", "B", "C"]),
        ("price_descending", ["C", "B", "A"]),
    ],
)
async def test_parts_are_listed_in_the_requested_order(create_part, list_skus, sort, expected_skus):
    await create_part(sku="A", price_cents=100, power_delta_kw=2, attribute_deltas={"boost": 1})
    await create_part(sku="B", price_cents=200, power_delta_kw=1, attribute_deltas={"boost": 9})
    await create_part(sku="C", price_cents=300, power_delta_kw=3, attribute_deltas={"boost": 5})

    assert await list_skus(sort=sort) == expected_skus


@pytest.mark.parametrize("sort", get_args(CatalogSort))
async def test_paging_returns_each_part_once_despite_ties(session, get_page, list_skus, sort):
    session.add_all(
        build_part(price_cents=100 + index % 2, power_delta_kw=index % 3 * 0.1)
        for index in range(9)
    )
    await session.commit()

    pages = [await get_page(sort=sort, limit=3)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await get_page(sort=sort, limit=3, cursor=cursor))

    assert [item["sku"] for page in pages for item in page["items"]] == await list_skus(sort=sort)
    assert [page["totalCount"] for page in pages] == [9, 9, 9]


async def test_cursor_of_another_sort_is_refused(create_part, get_page, anonymous_client):
    await create_part()
    await create_part()
    cursor = (await get_page(limit=1))["nextCursor"]

    response = await anonymous_client.get(
        "/catalog", params={"fitmentKey": GOLF_R_KEY, "cursor": cursor, "sort": "power_gain"}
    )

    assert response.json()["code"] == "invalid_cursor"


@pytest.mark.parametrize(
    "parameters",
    [
        {"fitmentKey": ""},
        {"fitmentKey": "a\x00"},
        {"cursor": "é"},
        {"cursor": "W10="},
        {"limit": 201},
        {"q": "a" * 101},
        {"system": "Interior"},
    ],
)
async def test_invalid_parameter_is_refused(anonymous_client, parameters):
    response = await anonymous_client.get(
        "/catalog", params={"fitmentKey": GOLF_R_KEY} | parameters
    )

    assert response.status_code == 422


async def test_name_and_description_follow_the_locale(create_part, get_page):
    await create_part(name_fr="Admission", description_en="Cone.", description_fr="Cône.")

    item = (await get_page(locale="fr"))["items"][0]

    assert (item["name"], item["description"]) == ("Admission", "Cône.")


async def test_long_fitment_list_is_shortened_but_keeps_the_requested_key(create_part, get_page):
    await create_part(fitment_keys=[*(f"key-{index}" for index in range(500)), GOLF_R_KEY])

    fitment_keys = (await get_page())["items"][0]["fitmentKeys"]

    assert len(fitment_keys) == MAX_LISTED_FITMENT_KEY_COUNT
    assert GOLF_R_KEY in fitment_keys


async def test_single_part_has_all_its_fitment_keys(create_part, anonymous_client):
    part = await create_part(fitment_keys=[f"key-{index}" for index in range(500)])

    response = await anonymous_client.get(f"/catalog/{part.id}")

    assert response.json()["fitmentKeys"] == part.fitment_keys


async def test_unlisted_part_is_not_found(create_part, anonymous_client):
    part = await create_part(is_listed=False)

    response = await anonymous_client.get(f"/catalog/{part.id}")

    assert (response.status_code, response.json()["code"]) == (404, "part_not_found")


@pytest.mark.parametrize("part_id", [uuid4(), "intake"], ids=["uuid", "text"])
async def test_unknown_part_is_not_found(anonymous_client, part_id):
    response = await anonymous_client.get(f"/catalog/{part_id}")

    assert (response.status_code, response.json()["code"]) == (404, "part_not_found")


async def test_list_fitting_parts_includes_parts_without_stock(session, create_part):
    await create_part(sku="B", stock_on_hand=0)
    await create_part(sku="A", stock_on_hand=5, reserved_quantity=2)
    await create_part(sku="BMW", fitment_keys=[BMW_335I_KEY])

    parts = await list_fitting_parts(session, GOLF_R_KEY)

    assert [(part.sku, part.available_quantity) for part in parts] == [("A", 3), ("B", 0)]
