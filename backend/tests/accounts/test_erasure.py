import pytest
from sqlalchemy import func, select

from rennbuch.errors import ConflictError
from rennbuch.mail.service import enqueue_mail
from rennbuch.orders import erasure as orders_erasure
from rennbuch.sync.record_types import RECORD_TYPES
from tests.helpers import (
    create_lap,
    create_tombstone,
    create_vehicle,
    edit_record,
    list_stored_files,
    pull_records,
    push_records,
    upload_file,
)


@pytest.fixture
async def vehicle(client):
    vehicle = create_vehicle(photoUri="car.jpg")
    await push_records(client, vehicle, create_lap(vehicle), create_tombstone(create_vehicle()))
    await upload_file(client, "car.jpg")
    return vehicle


async def test_no_record_or_file_remains(client, vehicle, session, settings):
    await client.delete("/me/data")

    for record_type in RECORD_TYPES:
        assert await session.scalar(select(func.count()).select_from(record_type.model)) == 0
    assert (await client.get("/attachments/car.jpg")).status_code == 404
    assert list_stored_files(settings) == []


async def test_other_accounts_keep_their_data(other_client, client, vehicle):
    await other_client.delete("/me/data")

    assert vehicle["id"] in await pull_records(client)
    assert (await client.get("/attachments/car.jpg")).status_code == 200


async def test_pull_reports_the_new_epoch(client):
    await client.delete("/me/data")

    assert (await client.get("/sync")).json()["dataEpoch"] == 1


async def test_phone_in_the_old_epoch_cannot_push(client, vehicle):
    await client.delete("/me/data")

    response = await client.post("/sync", json={"records": [edit_record(vehicle)], "dataEpoch": 0})

    assert (response.status_code, response.json()["code"]) == (409, "data_erased")
    assert await pull_records(client) == {}


async def test_phone_in_the_old_epoch_cannot_upload(client, settings):
    await client.delete("/me/data")

    response = await upload_file(client, "car.jpg", dataEpoch=0)

    assert (response.json()["code"], list_stored_files(settings)) == ("data_erased", [])


async def test_client_without_an_epoch_can_push_only_new_records(client, vehicle):
    await client.delete("/me/data")

    results = await push_records(client, vehicle, edit_record(create_vehicle()))

    assert [result["status"] for result in results] == ["conflict", "applied"]


async def test_phone_in_the_new_epoch_can_push_old_records(client):
    await client.delete("/me/data")

    [result] = await push_records(client, create_vehicle(), dataEpoch=1)

    assert result["status"] == "applied"


async def test_unsent_mail_is_dropped(client, user, session, get_queued_mail):
    enqueue_mail(
        session,
        recipient=user.email,
        template="accounts/mail/password_reset",
        locale="en",
        context={"reset_url": ""},
        user_id=user.id,
    )
    await session.commit()

    await client.delete("/me/data")

    assert await get_queued_mail() == []


async def test_refusal_by_a_feature_erases_nothing(client, vehicle, monkeypatch):
    async def refuse_erasure(session, user):
        raise ConflictError("an order is pending")

    monkeypatch.setattr(orders_erasure, "erase_user_data", refuse_erasure)

    assert (await client.delete("/me/data")).status_code == 409
    assert vehicle["id"] in await pull_records(client)
    assert (await client.get("/attachments/car.jpg")).status_code == 200
