import asyncio

from sqlalchemy import func, select
from typer.testing import CliRunner

from rennbuch.cli import app
from rennbuch.restore import SKIPPED_ORDER_NUMBER_COUNT
from tests.helpers import create_vehicle, list_stored_files, pull_page, push_records, upload_file


async def finish_restore():
    result = await asyncio.to_thread(CliRunner().invoke, app, ["finish-restore"])
    assert result.exit_code == 0, result.exception
    return result.output


async def test_cursor_from_before_the_restore_restarts_the_pull(client):
    await push_records(client, create_vehicle())
    cursor = (await pull_page(client))["cursor"]

    await finish_restore()

    page = await pull_page(client, cursor)
    assert (len(page["records"]), page["wasServerRestored"]) == (1, True)


async def test_cursor_from_after_the_restore_continues_the_pull(client):
    await push_records(client, create_vehicle())
    await finish_restore()

    page = await pull_page(client, (await pull_page(client))["cursor"])

    assert (page["records"], page["wasServerRestored"]) == ([], False)


async def test_second_restore_invalidates_the_cursors_of_the_first(client):
    await finish_restore()
    cursor = (await pull_page(client))["cursor"]

    await finish_restore()

    assert (await pull_page(client, cursor))["wasServerRestored"]


async def test_order_numbers_are_skipped(session):
    next_order_number = select(func.nextval("orders_number_seq"))
    previous_number = await session.scalar(next_order_number)

    await finish_restore()

    assert await session.scalar(next_order_number) > previous_number + SKIPPED_ORDER_NUMBER_COUNT


async def test_missing_files_are_counted(client, settings):
    await upload_file(client, "photo.jpg")
    await upload_file(client, "bill.jpg")
    list_stored_files(settings)[0].unlink()

    assert "Attachments without a file: 1" in await finish_restore()
