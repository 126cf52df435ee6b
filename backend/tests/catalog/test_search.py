import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rennbuch.catalog.search import correct_search_terms, parse_search_terms
from tests.catalog.factories import BMW_335I_KEY, build_part

PARTS = [
    ("RK-CAT-12", "Rohrklang", "Exhaust", "Cat-back exhaust", "Échappement cat-back"),
    ("HW-PAD-7", "Haltwerk", "Braking", "Track front pads", "Plaquettes de frein avant"),
    ("KL-ECU1", "Kraftlinie", "Engine", "Stage 1 tune, 2.0 TSI", "Reprogrammation Stage 1"),
    ("KL-ECU2", "Kraftlinie", "Engine", "Stage 2 tune", "Reprogrammation Stage 2"),
    ("ZF-PLUG", "Zündfels", "Engine", "Spark plug set", "Bougies à l’iridium"),
    ("EG-IC", "Eisgrat", "Engine", "Intercooler", "Refroidisseur intermédiaire"),
]


@pytest.fixture
async def searchable_parts(session):
    session.add_all(
        build_part(sku=sku, brand=brand, system=system, name_en=name_en, name_fr=name_fr)
        for sku, brand, system, name_en, name_fr in PARTS
    )
    await session.commit()


@pytest.mark.usefixtures("searchable_parts")
@pytest.mark.parametrize(
    ("query", "expected_skus"),
    [
        ("EXHAUST", {"RK-CAT-12"}),
        ("echappement", {"RK-CAT-12"}),
        ("exhuast", {"RK-CAT-12"}),
        ("exhua", {"RK-CAT-12"}),
        ("échapement", {"RK-CAT-12"}),
        ("catback", {"RK-CAT-12"}),
        ("rk-cat-12", {"RK-CAT-12"}),
        ("RKCAT12", {"RK-CAT-12"}),
        ("muffler", {"RK-CAT-12"}),
        ("plaquettes pour freins", {"HW-PAD-7"}),
        ("break pads", {"HW-PAD-7"}),
        ("zundfels", {"ZF-PLUG"}),
        ("spark plugs", {"ZF-PLUG"}),
        ("intercolor", {"EG-IC"}),
        ("inter cooler", {"EG-IC"}),
        ("kraftline", {"KL-ECU1", "KL-ECU2"}),
        ("stage 2", {"KL-ECU2"}),
        ("2,0 tsi", {"KL-ECU1"}),
        ("KL-ECU3", set()),
        ("exhaust pads", set()),
        ("windshield", set()),
        ("%", set()),
    ],
)
async def test_query_finds_the_expected_parts(list_skus, query, expected_skus):
    assert set(await list_skus(q=query)) == expected_skus


async def test_corrected_query_returns_only_fitting_parts(create_part, list_skus):
    await create_part(sku="GOLF", name_en="Exhaust")
    await create_part(sku="BMW", name_en="Exhaust", fitment_keys=[BMW_335I_KEY])

    assert await list_skus(q="exhuast") == ["GOLF"]


async def test_corrected_query_continues_on_the_next_page(create_part, get_page):
    await create_part(name_en="Exhaust")
    await create_part(name_en="Exhaust")
    first_page = await get_page(q="exhuast", limit=1)

    second_page = await get_page(q="exhuast", limit=1, cursor=first_page["nextCursor"])

    assert len({first_page["items"][0]["id"], second_page["items"][0]["id"]}) == 2


def test_word_that_a_part_contains_is_not_corrected():
    assert correct_search_terms([("wing",)], " wing ring ") == [("wing",)]


@given(st.text(max_size=100))
def test_terms_never_hold_a_like_wildcard(query):
    words = [word for term in parse_search_terms(query) for word in term]

    assert all(re.fullmatch(r"[a-z0-9.]+", word) for word in words)
