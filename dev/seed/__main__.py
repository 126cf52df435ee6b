"""Fills the database at DATABASE_URL with sample data. Running it again changes nothing."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_accounts
from dev.seed.catalog import seed_catalog
from dev.seed.garages import seed_garages
from rennbuch.database import run_with_session


async def seed_database(session: AsyncSession) -> None:
    await seed_accounts(session)
    await seed_catalog(session)
    await seed_garages(session)


if __name__ == "__main__":
    run_with_session(seed_database)
