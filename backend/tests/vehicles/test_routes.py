import pytest

from rennbuch.vehicles.trims import load_trims
from tests.vehicles.vins import add_check_digit


async def test_a_vin_decodes_to_year_make_model_and_trims(anonymous_client):
    response = await anonymous_client.get("/vin/WBSBL93414PN00001")

    body = response.json()
    assert (body["year"], body["make"], body["model"]) == (2004, "BMW", "M3")
    assert body["trims"][0] == {
        "make": "BMW",
        "model": "M3",
        "trim": "Base",
        "displayName": "M3",
        "generation": "E46",
        "yearFrom": 2001,
        "yearTo": 2006,
        "bodyStyle": "coupe",
        "bodyType": "coupe",
        "driveType": "RWD",
        "transmission": "manual",
        "fitmentKey": "bmw_m3_e46_s54_coupe_rwd_manual",
        "stockPowerKw": 248.32,
        "stockTorqueNm": 355.21,
        "engineCode": "S54",
        "displacementL": 3.2,
        "cylinderCount": 6,
        "aspiration": "natural",
        "fuel": "gasoline",
        "isPerformanceModel": True,
    }


@pytest.mark.parametrize(
    ("vin", "expected_year", "expected_model"),
    [("WP0AA2998VS320001", 1997, "911"), ("WVWVF7AU4JW000001", 2018, "Golf R")],
)
async def test_a_repeating_year_code_decodes(anonymous_client, vin, expected_year, expected_model):
    body = (await anonymous_client.get(f"/vin/{vin}")).json()

    assert (body["year"], body["model"]) == (expected_year, expected_model)


@pytest.mark.parametrize(
    ("vin", "expected_status", "expected_code"),
    [
        ("WVWZZZAUZJW000001", 422, "invalid_vin"),
        ("WBSBL91000JP00001", 422, "invalid_vin"),
        ("WBSBL93424PN00001", 422, "invalid_vin"),
        ("WBS", 422, "invalid_vin"),
        pytest.param("W" * 5000, 422, "invalid_vin", id="5000-characters"),
        ("WBSBL93414PN0000%00", 422, "invalid_vin"),
        ("11111111111111111", 422, "unsupported_make"),
        (add_check_digit("WAUZZZF40GA000001"), 404, "vin_not_decoded"),
        (add_check_digit("WBSBL91000JP00001"), 404, "vin_not_decoded"),
        (add_check_digit("WBA0000004A000001"), 404, "vin_not_decoded"),
    ],
)
async def test_a_refused_vin_names_the_cause(anonymous_client, vin, expected_status, expected_code):
    response = await anonymous_client.get(f"/vin/{vin}")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


async def test_an_error_does_not_repeat_the_vin(anonymous_client):
    response = await anonymous_client.get("/vin/WBSBL93424PN00001")

    assert "PN00001" not in response.text


@pytest.mark.parametrize(("accepted", "expected_encoding"), [("gzip", "gzip"), ("identity", None)])
async def test_the_trim_list_holds_every_variant(anonymous_client, accepted, expected_encoding):
    response = await anonymous_client.get("/vehicle-trims", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert [trim["fitmentKey"] for trim in response.json()] == [
        trim.fitment_key for trim in load_trims()
    ]


async def test_the_current_etag_gives_304_without_a_body(anonymous_client):
    etag = (await anonymous_client.get("/vehicle-trims")).headers["ETag"]

    response = await anonymous_client.get("/vehicle-trims", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_an_outdated_etag_gives_the_table(anonymous_client):
    response = await anonymous_client.get("/vehicle-trims", headers={"If-None-Match": '"old"'})

    assert response.status_code == 200
