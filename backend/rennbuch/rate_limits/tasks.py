from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.clock import get_current_time
from rennbuch.rate_limits.models import RateLimitCounter
from rennbuch.worker import register_periodic_task


@register_periodic_task(timedelta(hours=1))
async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.resets_at < get_current_time())
    )
