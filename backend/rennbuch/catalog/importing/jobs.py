"""Imports that the worker runs: files uploaded in the back office, and the retailer's feed."""

import asyncio
import logging
import shutil
from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import httpx2
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from rennbuch.catalog.importing.importer import import_catalog
from rennbuch.catalog.importing.reader import MAX_FILE_BYTES
from rennbuch.catalog.importing.report import ImportProblemError, ImportReport, shorten_value
from rennbuch.catalog.models import CatalogImport, ImportStatus
from rennbuch.clock import get_current_time
from rennbuch.config import get_settings
from rennbuch.database import open_session
from rennbuch.errors import NotFoundError
from rennbuch.outbox.service import enqueue_job

PROCESS_IMPORT_JOB = "process_catalog_import"
FEED_FILE_NAME = "feed.csv"
FEED_READ_TIMEOUT_SECONDS = 30
FEED_TOTAL_TIMEOUT_SECONDS = 600
# After this, a feed whose job keeps failing is replaced by a new download.
FEED_IMPORT_TIMEOUT = timedelta(hours=1)
RECENT_IMPORT_COUNT = 20
IMPORT_RETENTION = timedelta(days=7)

logger = logging.getLogger(__name__)


def get_import_path(import_id: UUID) -> Path:
    directory = get_settings().attachment_directory / "catalog-imports"
    directory.mkdir(parents=True, exist_ok=True)
    return directory / f"{import_id}.csv"


async def get_import(
    session: AsyncSession, import_id: UUID, *, for_update: bool = False
) -> CatalogImport:
    catalog_import = await session.get(CatalogImport, import_id, with_for_update=for_update or None)
    if catalog_import is None:
        raise NotFoundError(f"no catalog import has id={import_id}")
    return catalog_import


async def list_recent_imports(session: AsyncSession) -> list[CatalogImport]:
    statement = select(CatalogImport).order_by(CatalogImport.created_at.desc())
    return list(await session.scalars(statement.limit(RECENT_IMPORT_COUNT)))


async def create_upload(session: AsyncSession, file_name: str, content: BinaryIO) -> CatalogImport:
    """Stores the file and queues its preview."""
    catalog_import = CatalogImport(
        id=uuid4(), source="upload", file_name=shorten_value(file_name), status="checking"
    )
    with get_import_path(catalog_import.id).open("wb") as file:
        await asyncio.to_thread(shutil.copyfileobj, content, file)
    session.add(catalog_import)
    enqueue_job(session, PROCESS_IMPORT_JOB, {"import_id": str(catalog_import.id)})
    return catalog_import


async def confirm_upload(session: AsyncSession, import_id: UUID) -> None:
    """Queues the import of a previewed file. A second confirmation changes nothing."""
    catalog_import = await get_import(session, import_id, for_update=True)
    if catalog_import.status == "ready":
        catalog_import.status = "importing"
        catalog_import.progress_percent = 0
        enqueue_job(session, PROCESS_IMPORT_JOB, {"import_id": str(import_id)})


async def process_import(session: AsyncSession, import_id: UUID) -> None:
    """Previews a file whose status is checking, or applies one whose status is importing."""
    # One sweep of the outbox can run both the preview and the import of a file.
    catalog_import = await session.get(CatalogImport, import_id, populate_existing=True)
    if catalog_import is None or catalog_import.status not in ("checking", "importing"):
        return
    engine = session.bind
    assert isinstance(engine, AsyncEngine)

    async def save_progress(percent: int) -> None:
        # A second connection makes the progress visible while the import's transaction is open.
        async with open_session(engine) as progress_session:
            statement = update(CatalogImport).filter_by(id=import_id)
            await progress_session.execute(statement.values(progress_percent=percent))

    is_preview = catalog_import.status == "checking"
    report = await import_catalog(
        session, get_import_path(import_id), is_preview=is_preview, report_progress=save_progress
    )
    success_status: ImportStatus = "ready" if is_preview else "imported"
    catalog_import.status = "rejected" if report.problem_count else success_status
    catalog_import.report = report.model_dump()


async def refresh_from_feed(session: AsyncSession, feed_url: str) -> None:
    """Downloads the feed and queues its import. A failed download is listed as rejected."""
    pending_feed = select(CatalogImport.id).filter_by(source="feed", status="importing")
    is_recent = CatalogImport.created_at > get_current_time() - FEED_IMPORT_TIMEOUT
    if await session.scalar(pending_feed.where(is_recent)):
        return
    # Only the latest feed file is kept, and only its result is listed.
    previous_feeds = delete(CatalogImport).filter_by(source="feed").returning(CatalogImport.id)
    catalog_import = CatalogImport(
        id=uuid4(), source="feed", file_name=FEED_FILE_NAME, status="importing"
    )
    try:
        await _download_feed(feed_url, get_import_path(catalog_import.id))
    except ImportProblemError as error:
        logger.warning("catalog feed download failed: %s", error)
        catalog_import.status = "rejected"
        catalog_import.report = ImportReport(problem_count=1, problems=[error.problem]).model_dump()
    else:
        enqueue_job(session, PROCESS_IMPORT_JOB, {"import_id": str(catalog_import.id)})
    for previous_id in await session.scalars(previous_feeds):
        get_import_path(previous_id).unlink(missing_ok=True)
    session.add(catalog_import)


async def delete_expired_imports(session: AsyncSession) -> None:
    is_expired = CatalogImport.created_at < get_current_time() - IMPORT_RETENTION
    statement = delete(CatalogImport).where(is_expired).returning(CatalogImport.id)
    for import_id in await session.scalars(statement):
        get_import_path(import_id).unlink(missing_ok=True)


async def _download_feed(feed_url: str, path: Path) -> None:
    # The URL can hold a credential, so no problem quotes it or an exception's message.
    try:
        async with (
            asyncio.timeout(FEED_TOTAL_TIMEOUT_SECONDS),
            httpx2.AsyncClient(timeout=FEED_READ_TIMEOUT_SECONDS, follow_redirects=True) as client,
            client.stream("GET", feed_url) as response,
        ):
            if response.status_code != httpx2.codes.OK:
                raise ImportProblemError("feed_failed", cause=f"HTTP {response.status_code}")
            await _save_response(response, path)
    except (httpx2.HTTPError, httpx2.InvalidURL, TimeoutError) as error:
        raise ImportProblemError("feed_failed", cause=type(error).__name__) from error


async def _save_response(response: httpx2.Response, path: Path) -> None:
    with path.open("wb") as file:
        async for chunk in response.aiter_bytes():
            file.write(chunk)
            if file.tell() > MAX_FILE_BYTES:
                raise ImportProblemError("file_too_large", max_megabytes=MAX_FILE_BYTES // 1024**2)
