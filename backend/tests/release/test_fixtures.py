"""The database of each release, restored and migrated to the current schema."""

import json
import re
import shutil
from pathlib import Path

import httpx2
import psycopg
import pytest
from pydantic import SecretStr
from sqlalchemy import func, select, update

from dev.benchmarks.support.server import create_temporary_database
from rennbuch import database
from rennbuch.cli import migrate_database
from rennbuch.database import create_database_engine, open_session
from rennbuch.models import metadata
from rennbuch.outbox.models import OutboxJob
from tests.helpers import BASE_URL, create_lap, push_records
from tests.release.scenario import (
    CUSTOMER_EMAIL,
    PARTNER_EMAIL,
    STAFF_EMAIL,
    authorize_client,
    create_credentials,
    submit_valid_form,
)
from tests.release.snapshot import read_snapshot

FIXTURE_DIRECTORIES = sorted((Path(__file__).parent / "fixtures").iterdir())
PAGE_PATHS = {
    "orders": "/back-office/orders/{}",
    "bookings": "/back-office/bookings/{}",
    "catalog_parts": "/back-office/parts/{}",
    "catalog_imports": "/back-office/parts/imports/{}",
    "partner_garages": "/back-office/garages/{}/slots",
}


@pytest.fixture(params=FIXTURE_DIRECTORIES, ids=lambda directory: directory.name)
def fixture_directory(request):
    return request.param


@pytest.fixture
async def restored_client(app, fixture_directory, settings, monkeypatch):
    """An HTTP client of the app, which uses the restored database and files."""
    shutil.copytree(fixture_directory / "attachments", settings.attachment_directory)
    with create_temporary_database() as database_url:
        monkeypatch.setattr(settings, "database_url", SecretStr(database_url))
        with psycopg.connect(database_url.replace("+psycopg", "", 1)) as connection:
            connection.execute((fixture_directory / "database.sql").read_bytes())
        migrate_database()
        engine = create_database_engine()
        monkeypatch.setattr(database, "get_engine", lambda: engine)
        yield httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url=BASE_URL)
        await engine.dispose()


def remove_added_fields(actual, expected):
    """A later version may add fields to a response, but not remove or change one."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {key: remove_added_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(actual, list) and isinstance(expected, list):
        return [remove_added_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


async def list_ids(table_name):
    async with open_session() as session:
        return list(await session.scalars(select(metadata.tables[table_name].c.id)))


def test_every_table_has_a_row(fixture_directory):
    sql = (fixture_directory / "database.sql").read_text(encoding="utf-8")

    assert set(re.findall(r"INSERT INTO (\S+)", sql)) == set(re.findall(r"CREATE TABLE (\S+)", sql))


async def test_api_returns_what_the_release_returned(restored_client, fixture_directory):
    expected = json.loads((fixture_directory / "snapshot.json").read_bytes())

    assert remove_added_fields(await read_snapshot(restored_client), expected) == expected


async def test_released_cursor_receives_only_later_records(restored_client, fixture_directory):
    cursor = json.loads((fixture_directory / "snapshot.json").read_bytes())["/sync"]["cursor"]
    await authorize_client(restored_client, "/auth/login", CUSTOMER_EMAIL)
    [vehicle_id] = await list_ids("vehicle_records")
    lap = create_lap({"id": vehicle_id})

    await push_records(restored_client, lap)

    page = (await restored_client.get("/sync", params={"since": cursor})).json()
    assert [record["id"] for record in page["records"]] == [lap["id"]]


async def test_staff_can_open_the_page_of_every_row(restored_client):
    credentials = create_credentials(STAFF_EMAIL)
    await submit_valid_form(restored_client, "/back-office/sign-in", credentials)

    status_codes = {
        (await restored_client.get(path.format(row_id))).status_code
        for table_name, path in PAGE_PATHS.items()
        for row_id in await list_ids(table_name)
    }

    assert status_codes == {200}


@pytest.mark.parametrize(
    ("email", "path", "table_name"),
    [
        (CUSTOMER_EMAIL, "/garage/vehicles/{}", "vehicle_records"),
        (PARTNER_EMAIL, "/back-office/bookings/{}", "bookings"),
    ],
    ids=["customer", "partner"],
)
async def test_account_can_open_its_own_page(restored_client, email, path, table_name):
    await submit_valid_form(restored_client, "/garage/sign-in", create_credentials(email))
    [row_id] = await list_ids(table_name)

    assert "Golf R" in (await restored_client.get(path.format(row_id))).text


async def test_queued_jobs_succeed(restored_client, deliver_mail):
    async with open_session() as session:
        await session.execute(update(OutboxJob).values(next_attempt_at=func.now()))

    received_mail = await deliver_mail()

    assert any("is confirmed" in mail for mail in received_mail)
    assert await list_ids("outbox_jobs") == []
