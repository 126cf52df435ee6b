from datetime import datetime
from math import ceil

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.clock import get_current_time
from rennbuch.errors import DomainError
from rennbuch.rate_limits.models import RateLimitCounter
from rennbuch.signing import compute_signature


class RateLimitError(DomainError):
    status_code = 429
    code = "rate_limited"


async def consume_rate_limit(
    session: AsyncSession,
    key: str,
    *,
    limit: int,
    resets_at: datetime,
    error_type: type[RateLimitError] = RateLimitError,
) -> int:
    """Counts one request for `key` and returns how many remain, or raises `error_type`.

    `resets_at` ends the window if this request opens one. The count is part of the session's
    transaction: commit it first if a request that later fails must still count.
    """
    now = get_current_time()
    is_expired = RateLimitCounter.resets_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=compute_signature("rate_limit", key), request_count=1, resets_at=resets_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "resets_at": case((is_expired, resets_at), else_=RateLimitCounter.resets_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
    )
    request_count, window_end = (await session.execute(statement)).one()
    if request_count > limit:
        retry_after_seconds = ceil((window_end - now).total_seconds())
        raise error_type(
            f"request count exceeds limit={limit}; retry in {retry_after_seconds} s",
            headers={"Retry-After": str(retry_after_seconds)},
        )
    return limit - request_count


async def reset_rate_limit(session: AsyncSession, key: str) -> None:
    key_hash = compute_signature("rate_limit", key)
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))
