import asyncio

from rennbuch.database import open_session
from rennbuch.sync import pull
from rennbuch.sync.records import TrackData
from rennbuch.sync.schemas import PullResponse
from rennbuch.sync.service import save_record
from tests.helpers import (
    create_lap,
    create_vehicle,
    edit_record,
    get_timestamp,
    pull_page,
    push_records,
)


def get_record_ids(page):
    return [record["id"] for record in page["records"]]


async def test_response_matches_its_documented_schema(client):
    await push_records(client, create_vehicle())

    page = await pull_page(client)

    assert PullResponse.model_validate(page).model_dump(mode="json") == page


async def test_pull_requires_a_token(anonymous_client):
    assert (await anonymous_client.get("/sync")).status_code == 401


async def test_pull_omits_other_accounts(client, other_client):
    await push_records(client, create_vehicle())

    assert (await pull_page(other_client))["records"] == []


async def test_pages_span_record_types_in_revision_order(client, monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 2)
    records = [create_vehicle(), create_lap(create_vehicle()), create_vehicle()]
    for record in records:
        await push_records(client, record)

    first_page = await pull_page(client)
    last_page = await pull_page(client, first_page["cursor"])

    assert get_record_ids(first_page) + get_record_ids(last_page) == [r["id"] for r in records]
    assert (first_page["hasMore"], first_page["remainingCount"]) == (True, 1)
    assert (last_page["hasMore"], last_page["remainingCount"]) == (False, 0)


async def test_full_last_page_has_no_more(client, monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 2)
    await push_records(client, create_vehicle(), create_vehicle())

    page = await pull_page(client)

    assert (page["hasMore"], page["remainingCount"]) == (False, 0)


async def test_client_can_skip_the_count_of_remaining_records(client, monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 1)
    await push_records(client, create_vehicle(), create_vehicle())

    page = (await client.get("/sync", params={"countRemaining": False})).json()

    assert (page["hasMore"], page["remainingCount"]) == (True, None)


async def test_late_upload_of_an_old_record_is_not_skipped(client):
    await push_records(client, create_vehicle())
    cursor = (await pull_page(client))["cursor"]
    old_vehicle = edit_record(create_vehicle(), get_timestamp(days=-30))

    await push_records(client, old_vehicle)

    assert get_record_ids(await pull_page(client, cursor)) == [old_vehicle["id"]]


async def test_cursor_beyond_the_last_revision_restarts_the_pull(client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)

    page = await pull_page(client, "999")

    assert (get_record_ids(page), page["wasServerRestored"]) == ([vehicle["id"]], True)


async def test_malformed_cursor_is_refused(client):
    assert (await pull_page(client, "-1"))["code"] == "invalid_request"


async def test_push_cannot_commit_ahead_of_an_open_write(client, user):
    vehicle = create_vehicle()
    async with open_session() as slow_session:
        await save_record(slow_session, user.id, "slow-track", TrackData(name="Calabogie"))
        push_task = asyncio.create_task(push_records(client, vehicle))
        await asyncio.wait([push_task], timeout=0.2)
        early_page = await pull_page(client)
    await push_task

    late_page = await pull_page(client, early_page["cursor"])

    assert get_record_ids(early_page) + get_record_ids(late_page) == ["slow-track", vehicle["id"]]


async def test_concurrent_pushes_never_make_a_pull_skip_a_record(client, monkeypatch):
    monkeypatch.setattr(pull, "PULL_PAGE_SIZE", 7)
    batches = [
        [create_vehicle(), *(create_lap(create_vehicle()) for _ in range(index % 5))]
        for index in range(30)
    ]
    pushes = asyncio.gather(*(push_records(client, *batch) for batch in batches))

    pulled_ids, cursor, is_complete = [], "", False
    while not is_complete:
        were_pushes_done = pushes.done()
        page = await pull_page(client, cursor)
        pulled_ids += get_record_ids(page)
        cursor, is_complete = page["cursor"], were_pushes_done and not page["hasMore"]

    assert sorted(pulled_ids) == sorted(record["id"] for batch in batches for record in batch)
