import logging
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.clock import get_current_time
from rennbuch.outbox.models import OutboxJob

JobHandler = Callable[[AsyncSession, dict[str, Any]], Awaitable[None]]

MAX_ATTEMPT_COUNT = 60
INITIAL_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)
# While the mail server times out, an unbounded run would keep every worker process from the
# other periodic tasks, among them the reconciliation of payments.
FAILING_RUN_TIME_LIMIT = timedelta(seconds=10)

logger = logging.getLogger(__name__)
job_handlers: dict[str, JobHandler] = {}


def register_job_handler(name: str) -> Callable[[JobHandler], JobHandler]:
    """Registers a handler in a feature's tasks.py. It can run twice, and must not commit."""

    def register_handler(handler: JobHandler) -> JobHandler:
        job_handlers[name] = handler
        return handler

    return register_handler


def enqueue_job(
    session: AsyncSession, name: str, payload: dict[str, Any], *, user_id: UUID | None = None
) -> None:
    session.add(OutboxJob(name=name, payload=payload, user_id=user_id))


def calculate_next_attempt_time(attempt_count: int) -> datetime | None:
    if attempt_count >= MAX_ATTEMPT_COUNT:
        return None
    multiplier = min(2 ** (attempt_count - 1), MAX_RETRY_DELAY / INITIAL_RETRY_DELAY)
    return get_current_time() + INITIAL_RETRY_DELAY * float(multiplier)


async def lock_next_due_job(session: AsyncSession) -> OutboxJob | None:
    return await session.scalar(
        select(OutboxJob)
        .where(OutboxJob.next_attempt_at <= func.now())
        .order_by(OutboxJob.next_attempt_at, OutboxJob.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def run_job(session: AsyncSession, locked_job: OutboxJob) -> bool:
    """Deletes the job if it succeeds and reschedules it otherwise. Returns whether it succeeded."""
    try:
        async with session.begin_nested():
            await job_handlers[locked_job.name](session, locked_job.payload)
    except Exception as error:
        await session.refresh(locked_job)
        logger.exception("outbox job id=%s name=%s failed", locked_job.id, locked_job.name)
        locked_job.attempt_count += 1
        locked_job.next_attempt_at = calculate_next_attempt_time(locked_job.attempt_count)
        locked_job.last_error = repr(error)
        return False
    await session.delete(locked_job)
    return True


async def run_due_jobs(session: AsyncSession) -> None:
    """Runs each due job in its own transaction. A killed worker's job stays due."""
    deadline = get_current_time() + FAILING_RUN_TIME_LIMIT
    while job := await lock_next_due_job(session):
        has_succeeded = await run_job(session, job)
        await session.commit()
        if not has_succeeded and get_current_time() >= deadline:
            return
