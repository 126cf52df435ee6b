import logging
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.catalog.importing import feed, jobs
from rennbuch.config import get_settings
from rennbuch.outbox.service import register_job_handler
from rennbuch.worker import register_periodic_task

# httpx logs each request's URL at INFO, and CATALOG_FEED_URL can hold a credential.
logging.getLogger("httpx2").setLevel(logging.WARNING)


@register_job_handler(jobs.PROCESS_IMPORT_JOB)
async def process_catalog_import(session: AsyncSession, payload: dict[str, Any]) -> None:
    await jobs.process_import(session, UUID(payload["import_id"]))


# Checking more often than FEED_INTERVAL starts the first download soon after the worker starts.
@register_periodic_task(timedelta(minutes=1))
async def refresh_catalog_feed(session: AsyncSession) -> None:
    if feed_url := get_settings().catalog_feed_url:
        await feed.refresh_feed_if_due(session, feed_url)


@register_periodic_task(timedelta(hours=6))
async def delete_expired_catalog_imports(session: AsyncSession) -> None:
    await jobs.delete_expired_imports(session)
