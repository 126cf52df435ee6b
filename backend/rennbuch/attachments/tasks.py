from datetime import timedelta
from typing import Any

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.attachments.models import Attachment
from rennbuch.attachments.service import IS_REFERENCED, REMOVE_FILES_JOB, delete_attachments
from rennbuch.attachments.storage import remove_stored_paths
from rennbuch.clock import get_current_time
from rennbuch.outbox.service import register_job_handler
from rennbuch.worker import register_periodic_task

# A phone that was offline can still push an edit that names a replaced file.
UNREFERENCED_RETENTION = timedelta(days=30)


@register_job_handler(REMOVE_FILES_JOB)
async def remove_files(session: AsyncSession, payload: dict[str, Any]) -> None:
    await remove_stored_paths(payload["storagePaths"])


@register_periodic_task(timedelta(hours=6))
async def delete_expired_attachments(session: AsyncSession) -> None:
    now = get_current_time()
    is_marked = Attachment.unreferenced_since.is_not(None)
    await session.execute(
        update(Attachment).where(is_marked, IS_REFERENCED).values(unreferenced_since=None)
    )
    await session.execute(
        update(Attachment).where(~is_marked, ~IS_REFERENCED).values(unreferenced_since=now)
    )
    await delete_attachments(
        session, Attachment.unreferenced_since < now - UNREFERENCED_RETENTION, ~IS_REFERENCED
    )
