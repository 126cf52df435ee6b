from sqlalchemy.ext.asyncio import AsyncSession


async def seed_catalog(session: AsyncSession) -> None:
    """Runs on every start, so it changes nothing once its rows exist."""
