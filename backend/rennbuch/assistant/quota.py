"""The daily message limit."""

from datetime import datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.clock import format_timestamp, get_current_time
from rennbuch.config import get_settings
from rennbuch.rate_limits.service import RateLimitError, consume_rate_limit

# One zone for everyone: a zone sent by the client could be changed to start a new day.
RESET_TIME_ZONE = ZoneInfo("America/Toronto")


class AssistantLimitError(RateLimitError):
    code = "assistant_limit_reached"


class Quota(NamedTuple):
    remaining_count: int
    resets_at: datetime


def get_next_midnight(now: datetime) -> datetime:
    tomorrow = now.astimezone(RESET_TIME_ZONE).date() + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, RESET_TIME_ZONE)


def get_limits(user: User | None, installation_id: str | None, address: str) -> dict[str, int]:
    """Returns the limit of each counter. Requests without an id count as one installation."""
    settings = get_settings()
    if user is not None:
        return {f"assistant:user:{user.id}": settings.assistant_limit_per_user}
    sender = f"installation:{installation_id}" if installation_id else f"unidentified:{address}"
    return {
        f"assistant:{sender}": settings.assistant_limit_per_user,
        f"assistant:address:{address}": settings.assistant_limit_per_address,
    }


async def consume_message(
    session: AsyncSession, user: User | None, installation_id: str | None, address: str
) -> Quota:
    """Counts in the request's transaction, so a request that fails is not counted."""
    resets_at = get_next_midnight(get_current_time())
    try:
        remaining_counts = [
            await consume_rate_limit(session, key, limit=limit, resets_at=resets_at)
            for key, limit in get_limits(user, installation_id, address).items()
        ]
    except RateLimitError as error:
        details = {"resetsAt": format_timestamp(resets_at)}
        raise AssistantLimitError(error.message, details=details, headers=error.headers) from error
    return Quota(min(remaining_counts), resets_at)
