from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import Role, User
from rennbuch.accounts.service import create_user, find_user_by_email

TEST_PASSWORD = "rennbuch-dev"


async def seed_login(session: AsyncSession, email: str, role: Role) -> User:
    """Creates the test login unless it exists, and prints it."""
    user = await find_user_by_email(session, email)
    print(f"Test login ({role}): {email} / {TEST_PASSWORD}")
    return user or await create_user(session, email, TEST_PASSWORD, role=role)


async def seed_accounts(session: AsyncSession) -> None:
    await seed_login(session, "customer@example.com", "customer")
    await seed_login(session, "staff@example.com", "staff")
