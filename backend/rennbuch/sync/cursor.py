from rennbuch.accounts.models import User

# `[<restore_id>-]<revision>`, or empty for the first pull.
CURSOR_PATTERN = r"^(([0-9]{1,18}-)?[0-9]{1,18})?$"


def get_cursor_prefix(user: User) -> str:
    return f"{user.restore_id}-" if user.restore_id else ""


def get_latest_cursor(user: User) -> str:
    return f"{get_cursor_prefix(user)}{user.revision}"


def parse_cursor(user: User, cursor: str) -> int | None:
    """Returns the cursor's revision, or None if it was issued before a restore from a backup."""
    if not cursor:
        return 0
    restore_id, _, revision = cursor.rpartition("-")
    # A revision that is yet to be assigned reveals a restore without `rennbuch finish-restore`.
    is_current = int(restore_id or 0) == user.restore_id and int(revision) <= user.revision
    return int(revision) if is_current else None
