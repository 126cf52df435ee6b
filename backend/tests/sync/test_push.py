import json

import pytest

from rennbuch.sync import push
from tests.helpers import (
    create_build_part,
    create_lap,
    create_record,
    create_service_entry,
    create_vehicle,
    edit_record,
    get_timestamp,
    pull_records,
    push_records,
)


async def test_every_record_type_is_pulled_as_it_was_pushed(client):
    vehicle = create_vehicle(vin="WVWVF7AU4JW000001", paintColor="#1F5FBF")
    records = [
        create_lap(vehicle, pressuresKpa=[220, 220.5, 230, 230], notes='Sec, "à fond"\n🏁'),
        vehicle,
        create_build_part(vehicle, attributeDeltas={"airflow": 10}, installedAt="2026-04-02"),
        create_service_entry(vehicle, costCents=48995),
        create_record("track", {"name": "Mont-Tremblant", "lengthKm": 4.265}),
    ]

    results = await push_records(client, *records)

    assert [(result["id"], result["status"]) for result in results] == [
        (record["id"], "applied") for record in records
    ]
    pulled = await pull_records(client)
    for record in records:
        assert pulled[record["id"]]["updatedAt"] == record["updatedAt"]
        assert record["data"].items() <= pulled[record["id"]]["data"].items()


async def test_omitted_fields_get_defaults_and_unknown_fields_are_dropped(client):
    vehicle = create_vehicle(createdAt=None, userId="someone")

    await push_records(client, vehicle)

    data = (await pull_records(client))[vehicle["id"]]["data"]
    assert (data["bodyStyle"], data["createdAt"]) == ("sedan", vehicle["updatedAt"])
    assert "userId" not in data


async def test_time_is_stored_in_utc_to_the_millisecond(client):
    [result] = await push_records(
        client, edit_record(create_vehicle(), "2026-06-01T20:00:00.123456+19:30")
    )

    assert result["updatedAt"] == "2026-06-01T00:30:00.123Z"


async def test_newer_edit_wins(client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)

    await push_records(client, edit_record(vehicle, trim="GTI"))

    assert (await pull_records(client))[vehicle["id"]]["data"]["trim"] == "GTI"


@pytest.mark.parametrize("is_tie", [False, True])
async def test_edit_that_is_not_newer_is_superseded_by_the_stored_record(client, is_tie):
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    updated_at = vehicle["updatedAt"] if is_tie else get_timestamp(days=-1)

    [result] = await push_records(client, edit_record(vehicle, updated_at, trim="GTI"))

    assert result["status"] == "superseded"
    assert result["record"] == (await pull_records(client))[vehicle["id"]]
    assert result["record"]["data"]["trim"] == "R"


async def test_retried_push_is_applied_and_changes_nothing(client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    cursor = (await client.get("/sync")).json()["cursor"]

    [result] = await push_records(client, vehicle)

    assert result["status"] == "applied"
    assert (await client.get("/sync", params={"since": cursor})).json()["records"] == []


async def test_newest_of_two_versions_in_one_batch_is_stored(client):
    vehicle = create_vehicle()

    results = await push_records(client, edit_record(vehicle, trim="GTI"), vehicle)

    assert [result["status"] for result in results] == ["applied", "superseded"]


async def test_future_time_is_capped(client):
    [result] = await push_records(client, edit_record(create_vehicle(), get_timestamp(days=1)))

    assert result["updatedAt"] <= get_timestamp()


async def test_retry_of_a_capped_write_does_not_overwrite_a_later_edit(client):
    future_vehicle = edit_record(create_vehicle(), get_timestamp(days=1))
    await push_records(client, future_vehicle)
    await push_records(client, edit_record(future_vehicle, get_timestamp(seconds=1), trim="GTI"))

    [result] = await push_records(client, future_vehicle)

    assert (result["status"], result["record"]["data"]["trim"]) == ("superseded", "GTI")


async def test_edit_made_before_pulling_a_purchase_keeps_the_purchase(client):
    part = create_build_part(create_vehicle(), state="purchased", orderId="order", orderNumber=7)
    await push_records(client, part)

    [result] = await push_records(
        client, edit_record(part, state="planned", orderId=None, orderNumber=None, notes="Red")
    )

    expected = {"orderId": "order", "orderNumber": 7, "state": "purchased", "notes": "Red"}
    assert result["status"] == "applied"
    assert expected.items() <= result["record"]["data"].items()


@pytest.mark.parametrize(
    ("bad_record", "expected_field"),
    [
        (create_vehicle(make="Ford"), "make"),
        (create_vehicle(model="a\x00b"), "model"),
        (create_vehicle(model="\ud800"), "model"),
        (create_vehicle(stockPowerKw=float("nan")), "stockPowerKw"),
        (create_lap(create_vehicle(), timeMs=19_999), "timeMs"),
        (create_lap(create_vehicle(), date="2025-02-30"), "date"),
        (create_vehicle() | {"type": "boat"}, "type"),
        (create_vehicle() | {"id": "\ud800"}, "id"),
        (create_vehicle() | {"updatedAt": "0001-01-01T00:00:00+14:00"}, "updatedAt"),
        (create_vehicle() | {"updatedAt": "2026-01-01T00:00:00"}, "updatedAt"),
        (create_vehicle() | {"data": None}, "year"),
        ("not a record", None),
    ],
)
async def test_invalid_record_does_not_block_its_batch(client, bad_record, expected_field):
    body = json.dumps({"records": [bad_record, create_vehicle()]})

    response = await client.post(
        "/sync", content=body, headers={"Content-Type": "application/json"}
    )

    rejected, accepted = response.json()["results"]
    assert (rejected["status"], rejected["field"]) == ("invalid", expected_field)
    assert accepted["status"] == "applied"


async def test_booking_cannot_be_pushed(client):
    [result] = await push_records(client, create_record("booking", {"status": "confirmed"}))

    assert (result["status"], result["code"]) == ("invalid", "read_only_record")


async def test_batch_over_the_limit_is_refused(client):
    response = await client.post("/sync", json={"records": [create_vehicle()] * 1001})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_same_id_in_another_account_is_another_record(client, other_client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)

    await push_records(other_client, edit_record(vehicle, trim="GTI"))

    assert (await pull_records(client))[vehicle["id"]]["data"]["trim"] == "R"


async def test_edit_does_not_replace_the_same_id_in_another_account(client, other_client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    await push_records(other_client, vehicle)

    await push_records(other_client, edit_record(vehicle, trim="GTI"))

    assert (await pull_records(client))[vehicle["id"]]["data"]["trim"] == "R"


async def test_edit_made_before_pulling_a_purchase_keeps_its_price_and_quantity(client):
    part = create_build_part(create_vehicle(), orderId="order", priceCents=45_000, quantity=4)
    await push_records(client, part)

    [result] = await push_records(
        client, edit_record(part, orderId=None, priceCents=47_900, quantity=1)
    )

    assert {"priceCents": 45_000, "quantity": 4}.items() <= result["record"]["data"].items()


async def test_full_account_can_edit_but_not_add_records(client, monkeypatch):
    monkeypatch.setattr(push, "MAX_RECORD_COUNT", 2)
    vehicle = create_vehicle()
    await push_records(client, vehicle, create_lap(vehicle))

    edit_result, addition_result = await push_records(
        client, edit_record(vehicle, odometerKm=84_000), create_lap(vehicle)
    )

    assert edit_result["status"] == "applied"
    assert addition_result["code"] == "record_limit_reached"


async def test_edits_do_not_count_toward_the_record_limit(client, monkeypatch):
    monkeypatch.setattr(push, "MAX_RECORD_COUNT", 2)
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    await push_records(client, edit_record(vehicle, odometerKm=84_000))

    [result] = await push_records(client, create_lap(vehicle))

    assert result["status"] == "applied"
