from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.clock import format_timestamp, get_current_time
from rennbuch.sync.record_types import RECORD_TYPES

PULL_PAGE_SIZE = 1000
# `[<restore_id>-]<revision>`, or empty for the first pull.
CURSOR_PATTERN = r"^(([0-9]{1,18}-)?[0-9]{1,18})?$"

CHANGED_ROWS_FILTER = "WHERE user_id = :user_id AND revision > :since"
PAGE_CANDIDATES_SQL = " UNION ALL ".join(
    f"(SELECT '{record_type.name}' AS type, id, revision, updated_at, deleted_at, data"
    f" FROM {record_type.model.__tablename__} {CHANGED_ROWS_FILTER}"
    " ORDER BY revision LIMIT :page_size)"
    for record_type in RECORD_TYPES
)
CHANGED_COUNT_SQL = " + ".join(
    f"(SELECT count(*) FROM {record_type.model.__tablename__} {CHANGED_ROWS_FILTER})"
    for record_type in RECORD_TYPES
)

# One statement reads every table from one snapshot, so a page never has a gap in its revisions.
# PostgreSQL renders the PullResponse: going through Python objects takes five times as long.
PULL_STATEMENT = text(f"""
    WITH page AS ({PAGE_CANDIDATES_SQL} ORDER BY revision LIMIT :page_size),
    changed AS MATERIALIZED (SELECT {CHANGED_COUNT_SQL} AS row_count)
    SELECT json_build_object(
        'records', coalesce(json_agg(json_build_object(
            'type', type,
            'id', id,
            'updatedAt', to_char(updated_at AT TIME ZONE 'UTC', :timestamp_format),
            'deletedAt', to_char(deleted_at AT TIME ZONE 'UTC', :timestamp_format),
            'data', data
        ) ORDER BY revision), '[]'),
        'cursor', CAST(:cursor_prefix AS text) || coalesce(max(revision), :since),
        'wasServerRestored', CAST(:was_server_restored AS boolean),
        'hasMore', (SELECT row_count FROM changed) > count(*),
        'remainingCount', (SELECT row_count FROM changed) - count(*),
        'dataEpoch', CAST(:data_epoch AS integer),
        'serverTime', CAST(:server_time AS text)
    )::text
    FROM page
""").bindparams(timestamp_format='YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')


def get_cursor_prefix(user: User) -> str:
    return f"{user.restore_id}-" if user.restore_id else ""


def parse_cursor(user: User, cursor: str) -> int | None:
    """Returns the cursor's revision, or None if it was issued before a restore from a backup."""
    if not cursor:
        return 0
    restore_id, _, revision = cursor.rpartition("-")
    # A revision that is yet to be assigned reveals a restore without `rennbuch finish-restore`.
    is_current = int(restore_id or 0) == user.restore_id and int(revision) <= user.revision
    return int(revision) if is_current else None


async def render_pull_response(session: AsyncSession, user: User, cursor: str) -> str:
    """Returns the JSON of a PullResponse with the records changed after `cursor`."""
    since = parse_cursor(user, cursor)
    result = await session.execute(
        PULL_STATEMENT,
        {
            "user_id": user.id,
            "since": since or 0,
            "cursor_prefix": get_cursor_prefix(user),
            "was_server_restored": since is None,
            "page_size": PULL_PAGE_SIZE,
            "data_epoch": user.data_epoch,
            "server_time": format_timestamp(get_current_time()),
        },
    )
    return str(result.scalar_one())
