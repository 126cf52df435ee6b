import pytest

from tests.helpers import create_record, create_tombstone, create_vehicle, pull_page, push_records

TRACK_DATA = {"name": "Calabogie", "lengthKm": 5.05, "builtIn": False}


def create_track():
    return create_record("track", TRACK_DATA)


async def push_with_cursor(client, record, cursor):
    response = await client.post("/sync", json={"records": [record], "cursor": cursor})
    return response.raise_for_status().json()["cursor"]


async def test_returned_cursor_skips_the_push_and_no_later_write(client):
    cursor = (await pull_page(client))["cursor"]
    later_track = create_track()

    cursor = await push_with_cursor(client, create_track(), cursor)
    await push_records(client, later_track)

    page = await pull_page(client, cursor)
    assert [record["id"] for record in page["records"]] == [later_track["id"]]


async def test_cursor_that_is_behind_another_write_is_not_advanced(client):
    cursor = (await pull_page(client))["cursor"]
    await push_records(client, create_track())

    assert await push_with_cursor(client, create_track(), cursor) is None


@pytest.mark.parametrize("cursor", [None, "7", "3-0"], ids=["missing", "ahead", "other restore"])
async def test_cursor_that_the_server_did_not_issue_is_not_advanced(client, cursor):
    assert await push_with_cursor(client, create_track(), cursor) is None


async def test_cursor_is_not_advanced_past_data_that_validation_changed(client):
    cursor = (await pull_page(client))["cursor"]
    track = create_record("track", {"name": "Calabogie"})

    assert await push_with_cursor(client, track, cursor) is None


async def test_cursor_is_not_advanced_past_a_deletion(client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    cursor = (await pull_page(client))["cursor"]

    assert await push_with_cursor(client, create_tombstone(vehicle), cursor) is None


async def push_for_range(client, record):
    return (await client.post("/sync", json={"records": [record]})).json()["skippableRange"]


async def test_skippable_ranges_of_consecutive_pushes_lead_from_cursor_to_cursor(client):
    cursor_before = (await pull_page(client))["cursor"]

    first_range = await push_for_range(client, create_track())
    second_range = await push_for_range(client, create_track())

    assert first_range == {"start": cursor_before, "end": second_range["start"]}
    assert second_range["end"] == (await pull_page(client))["cursor"]


async def test_push_with_a_deletion_has_no_skippable_range(client):
    assert await push_for_range(client, create_tombstone(create_vehicle())) is None
