from datetime import timedelta

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.outbox.service import run_due_jobs
from rennbuch.worker import register_periodic_task


@register_periodic_task(timedelta(seconds=2))
async def sweep_outbox(session: AsyncSession) -> None:
    await run_due_jobs(session)


@register_periodic_task(timedelta(minutes=5))
async def delete_consumed_broker_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport hides a consumed message but never deletes it."""
    if await session.scalar(select(func.to_regclass("kombu_message"))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
