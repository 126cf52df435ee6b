from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.accounts.service import lock_user
from rennbuch.errors import ConflictError


class DataErasedError(ConflictError):
    code = "data_erased"


async def lock_user_in_epoch(session: AsyncSession, user_id: UUID, data_epoch: int | None) -> User:
    """Locks the user, and refuses a client whose copy of the data predates an erasure."""
    user = await lock_user(session, user_id)
    if data_epoch not in (None, user.data_epoch):
        raise DataErasedError(f"dataEpoch={data_epoch} is not the account's {user.data_epoch}")
    return user
