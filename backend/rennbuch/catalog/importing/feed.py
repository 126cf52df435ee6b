"""Downloads the retailer's catalog feed. Only the latest download and its result are kept."""

import asyncio
import logging
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import httpx2
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.importing.jobs import enqueue_import, get_import_path
from rennbuch.catalog.importing.reader import MAX_FILE_BYTES
from rennbuch.catalog.importing.report import ImportProblemError, ImportReport
from rennbuch.catalog.models import CatalogImport
from rennbuch.clock import get_current_time

FEED_INTERVAL = timedelta(minutes=15)
# After this, a feed whose import job keeps failing is replaced by a new download.
FEED_IMPORT_TIMEOUT = timedelta(hours=1)
FEED_READ_TIMEOUT_SECONDS = 30
FEED_TOTAL_TIMEOUT_SECONDS = 600

logger = logging.getLogger(__name__)


async def refresh_feed_if_due(session: AsyncSession, feed_url: str) -> None:
    """Downloads the feed and queues its import. A failed download is listed as rejected."""
    has_lock = select(func.pg_try_advisory_xact_lock(func.hashtext("catalog_feed")))
    if not await session.scalar(has_lock):
        return
    previous_import = await session.scalar(select(CatalogImport).filter_by(source="feed"))
    if previous_import and not _is_refresh_due(previous_import):
        return

    catalog_import = CatalogImport(id=uuid4(), source="feed", file_name="", status="importing")
    try:
        await _download_feed(feed_url, get_import_path(catalog_import.id))
    except ImportProblemError as error:
        logger.warning("catalog feed download failed: %s", error)
        catalog_import.status = "rejected"
        catalog_import.report = ImportReport(problem_count=1, problems=[error.problem]).model_dump()
    else:
        enqueue_import(session, catalog_import.id)
    session.add(catalog_import)
    if previous_import:
        await session.delete(previous_import)
        get_import_path(previous_import.id).unlink(missing_ok=True)


def _is_refresh_due(previous_import: CatalogImport) -> bool:
    max_age = FEED_IMPORT_TIMEOUT if previous_import.status == "importing" else FEED_INTERVAL
    return get_current_time() - previous_import.created_at >= max_age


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
