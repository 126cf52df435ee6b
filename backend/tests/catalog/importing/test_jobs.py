from datetime import timedelta
from functools import partial
from unittest.mock import AsyncMock

import httpx2
import psycopg
import pytest
from sqlalchemy import select, update

from rennbuch.catalog.importing import feed, jobs
from rennbuch.catalog.models import CatalogImport
from rennbuch.clock import get_current_time
from rennbuch.outbox.models import OutboxJob
from rennbuch.outbox.service import run_due_jobs
from tests.catalog.factories import GOLF_R_KEY, build_row, format_csv
from tests.helpers import list_stored_files, submit_form

FEED_URL = "https://feed.example.com/catalog.csv?key=secret-key"


@pytest.fixture
def tasks():
    # worker.py reads the settings on import, so it has to follow pytest_configure.
    from rennbuch.catalog import tasks

    return tasks


@pytest.fixture
def upload_rows(staff_browser, session, tasks):
    """Uploads a file, lets the worker check it, and returns the path of its page."""

    async def upload_file(*rows):
        files = {"file": ("prix.csv", format_csv(*rows, delimiter=";").encode("cp1252"))}
        response = await submit_form(staff_browser, "/back-office/parts/imports", files=files)
        await run_due_jobs(session)
        await session.commit()
        return response.headers["Location"]

    return upload_file


@pytest.fixture
def refresh_feed(session, settings, tasks, monkeypatch, staff_browser):
    """Runs the periodic task and its job against a feed that answers with `response`."""
    monkeypatch.setattr(settings, "catalog_feed_url", FEED_URL)

    async def run_refresh(response):
        transport = httpx2.MockTransport(lambda request: response)
        with monkeypatch.context() as patch:
            patch.setattr(httpx2, "AsyncClient", partial(httpx2.AsyncClient, transport=transport))
            await tasks.refresh_catalog_feed(session)
        await session.commit()
        await run_due_jobs(session)
        return (await session.scalars(select(CatalogImport))).one()

    return run_refresh


async def test_upload_is_previewed_without_importing(upload_rows, staff_browser, load_parts):
    page = await staff_browser.get(await upload_rows(build_row()))

    assert "Import these changes" in page.text
    assert "$1,499.00" in page.text
    assert await load_parts() == {}


async def test_confirmed_upload_is_imported(upload_rows, staff_browser, session, load_parts):
    path = await upload_rows(build_row())

    await submit_form(staff_browser, f"{path}/confirm")
    await run_due_jobs(session)

    assert (await load_parts())["RK-1"].name_fr == "Échappement cat-back"
    assert "The catalog is up to date" in (await staff_browser.get(path)).text


async def test_second_confirmation_queues_no_job(upload_rows, staff_browser, session):
    path = await upload_rows(build_row())

    await submit_form(staff_browser, f"{path}/confirm")
    await submit_form(staff_browser, f"{path}/confirm")

    assert len((await session.scalars(select(OutboxJob))).all()) == 1


async def test_rejected_upload_lists_its_problem_in_french(upload_rows, staff_browser):
    path = await upload_rows(build_row(stock="<douze>"))

    page = await staff_browser.get(path, params={"lang": "fr"})

    assert "&lt;douze&gt;" in page.text
    assert "Entrez un nombre entier" in page.text


async def test_template_can_be_downloaded(staff_browser):
    response = await staff_browser.get("/back-office/parts/imports/template.csv")

    assert response.content.decode("utf-8-sig").startswith("sku,brand,name_en")


async def test_fitment_key_list_names_each_vehicle(staff_browser):
    response = await staff_browser.get("/back-office/parts/imports/fitment-keys.csv")

    assert f"{GOLF_R_KEY},Volkswagen,Golf R,Mk7," in response.text


async def test_feed_is_imported_without_confirmation(refresh_feed, load_parts):
    await refresh_feed(httpx2.Response(200, text=format_csv(build_row())))

    assert list(await load_parts()) == ["RK-1"]


async def test_feed_is_not_downloaded_again_within_the_interval(refresh_feed):
    await refresh_feed(httpx2.Response(200, text=format_csv(build_row())))

    assert (await refresh_feed(httpx2.Response(503))).status == "imported"


async def test_only_the_latest_feed_file_is_kept(refresh_feed, monkeypatch):
    monkeypatch.setattr(feed, "FEED_INTERVAL", timedelta(0))
    first_import = await refresh_feed(httpx2.Response(200, text=format_csv(build_row())))

    latest_import = await refresh_feed(httpx2.Response(200, text=format_csv(build_row())))

    path = jobs.get_import_path(latest_import.id)
    assert latest_import.id != first_import.id
    assert list(path.parent.iterdir()) == [path]


async def test_failed_feed_is_shown_without_its_address(refresh_feed, staff_browser, caplog):
    catalog_import = await refresh_feed(httpx2.Response(503))

    page = await staff_browser.get(f"/back-office/parts/imports/{catalog_import.id}")

    assert "HTTP 503" in page.text
    assert "secret-key" not in page.text + caplog.text


async def test_expired_import_is_deleted_with_its_file(upload_rows, session, settings):
    await upload_rows(build_row())
    expired_time = get_current_time() - jobs.IMPORT_RETENTION - timedelta(hours=1)
    await session.execute(update(CatalogImport).values(created_at=expired_time))

    await jobs.delete_expired_imports(session)

    assert await jobs.list_recent_imports(session) == []
    assert list(settings.attachment_directory.rglob("*.csv")) == []


async def test_import_that_raises_is_rejected_with_the_cause(
    upload_rows, staff_browser, session, settings
):
    path = await upload_rows(build_row())
    [stored_file] = list_stored_files(settings)
    stored_file.unlink()

    await submit_form(staff_browser, f"{path}/confirm")
    await run_due_jobs(session)

    assert "FileNotFoundError" in (await staff_browser.get(path)).text


async def test_import_is_retried_after_a_database_outage(upload_rows, session, monkeypatch):
    monkeypatch.setattr(jobs, "import_catalog", AsyncMock(side_effect=psycopg.OperationalError))

    await upload_rows(build_row())

    assert await session.scalar(select(OutboxJob.attempt_count)) == 1
