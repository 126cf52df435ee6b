from sqlalchemy import select

from rennbuch.sync.models import LapRow
from tests.helpers import (
    create_build_part,
    create_lap,
    create_tombstone,
    create_vehicle,
    edit_record,
    get_timestamp,
    pull_records,
    push_records,
)


async def push_deleted_vehicle(client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    await push_records(client, create_tombstone(vehicle, get_timestamp(minutes=-10)))
    return vehicle


async def test_deleting_a_vehicle_deletes_only_its_own_children(client):
    vehicle, other_vehicle = create_vehicle(), create_vehicle()
    lap, part = create_lap(vehicle), create_build_part(vehicle)
    await push_records(client, vehicle, other_vehicle, lap, part, create_lap(other_vehicle))

    await push_records(client, create_tombstone(vehicle))

    records = (await pull_records(client)).values()
    deleted_ids = {record["id"] for record in records if record["deletedAt"]}
    assert deleted_ids == {vehicle["id"], lap["id"], part["id"]}


async def test_deletion_purges_the_content(client, session):
    lap = create_lap(create_vehicle(), notes="private")
    await push_records(client, lap)

    await push_records(client, create_tombstone(lap) | {"data": lap["data"]})

    assert (await session.execute(select(LapRow.data, LapRow.vehicle_id))).one() == (None, None)


async def test_deleted_vehicle_does_not_return_from_a_stale_phone(client):
    vehicle = await push_deleted_vehicle(client)

    [result] = await push_records(client, vehicle)

    assert (result["status"], result["record"]["data"]) == ("superseded", None)


async def test_newer_edit_of_a_deleted_vehicle_is_a_conflict(client):
    vehicle = await push_deleted_vehicle(client)

    [result] = await push_records(client, edit_record(vehicle, trim="GTI"))

    assert (result["status"], result["code"]) == ("conflict", "record_deleted")
    assert (await pull_records(client))[vehicle["id"]]["data"] is None


async def test_lap_of_a_deleted_vehicle_is_a_conflict(client):
    vehicle = await push_deleted_vehicle(client)

    [result] = await push_records(client, create_lap(vehicle))

    assert (result["status"], result["code"]) == ("conflict", "vehicle_deleted")


async def test_deletion_older_than_the_stored_edit_is_superseded(client):
    vehicle = create_vehicle()
    await push_records(client, vehicle)

    [result] = await push_records(client, create_tombstone(vehicle, get_timestamp(days=-1)))

    assert (result["status"], result["record"]["deletedAt"]) == ("superseded", None)


async def test_deletion_that_arrives_before_its_record_still_holds(client):
    vehicle = create_vehicle()
    await push_records(client, create_tombstone(vehicle))

    [result] = await push_records(client, vehicle)

    assert result["status"] == "superseded"


async def test_another_account_cannot_delete_a_vehicle_or_its_children(client, other_client):
    vehicle = create_vehicle()
    await push_records(client, vehicle, create_lap(vehicle))
    records_before = await pull_records(client)

    await push_records(other_client, create_tombstone(vehicle))

    assert await pull_records(client) == records_before
