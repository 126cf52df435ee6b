from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User


async def erase_user_data(session: AsyncSession, user: User) -> None:
    """Runs in the transaction of DELETE /me/data, under the user's row lock."""
