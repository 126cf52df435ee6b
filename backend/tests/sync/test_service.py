from sqlalchemy import text

from rennbuch.sync.records import BuildPartData, TrackData, VehicleData
from rennbuch.sync.service import delete_record, find_record, list_records, save_record
from tests.helpers import (
    create_build_part,
    create_tombstone,
    create_vehicle,
    edit_record,
    get_timestamp,
    pull_records,
    push_records,
)


async def test_saved_records_reach_a_pull_when_the_transaction_commits(client, session, user):
    await save_record(session, user.id, "first", TrackData(name="Calabogie"))
    await save_record(session, user.id, "second", TrackData(name="Shannonville"))
    assert await pull_records(client) == {}

    await session.commit()

    assert list(await pull_records(client)) == ["first", "second"]


async def test_save_supersedes_a_stored_time_that_is_slightly_ahead(client, session, user):
    vehicle = edit_record(create_vehicle(), get_timestamp(seconds=30))
    await push_records(client, vehicle)

    await save_record(session, user.id, vehicle["id"], VehicleData(**vehicle["data"]))
    await session.commit()

    assert (await pull_records(client))[vehicle["id"]]["updatedAt"] > vehicle["updatedAt"]


async def test_save_refuses_a_part_of_a_deleted_vehicle(client, session, user):
    vehicle = create_vehicle()
    await push_records(client, create_tombstone(vehicle))
    part = BuildPartData(**create_build_part(vehicle)["data"])

    assert await save_record(session, user.id, "part", part) is False


async def test_save_does_not_recreate_a_deleted_record(session, user):
    await save_record(session, user.id, "track", TrackData(name="Calabogie"))
    await delete_record(session, user.id, TrackData, "track")

    await save_record(session, user.id, "track", TrackData(name="Calabogie"))

    assert await find_record(session, user.id, TrackData, "track") is None


async def test_list_filters_by_vehicle(client, session, user):
    vehicle = create_vehicle()
    part = create_build_part(vehicle)
    await push_records(client, part, create_build_part(create_vehicle()))

    records = await list_records(session, user.id, BuildPartData, vehicle_id=vehicle["id"])

    assert [record.id for record in records] == [part["id"]]


async def test_find_omits_another_users_record(other_client, session, user):
    vehicle = create_vehicle()
    await push_records(other_client, vehicle)

    assert await find_record(session, user.id, VehicleData, vehicle["id"]) is None


async def test_stored_time_is_read_in_utc_whatever_the_session_time_zone(client, user, session):
    vehicle = create_vehicle()
    await push_records(client, vehicle)
    await session.execute(text("SET LOCAL timezone = 'America/Toronto'"))

    record = await find_record(session, user.id, VehicleData, vehicle["id"])

    assert record.updated_at == vehicle["updatedAt"]
