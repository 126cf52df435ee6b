from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import Role, User
from rennbuch.accounts.passwords import hash_password, verify_password
from rennbuch.accounts.schemas import LoginRequest, RegisterRequest
from rennbuch.clock import get_current_time
from rennbuch.config import get_settings
from rennbuch.errors import ConflictError, UnauthorizedError
from rennbuch.rate_limits.service import consume_rate_limit, reset_rate_limit
from rennbuch.schemas import Locale

LOGIN_WINDOW = timedelta(minutes=15)
REGISTRATION_WINDOW = timedelta(hours=1)


class EmailTakenError(ConflictError):
    code = "email_taken"


class InvalidCredentialsError(UnauthorizedError):
    code = "invalid_credentials"


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email.lower()))


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Locks the user's row until the transaction ends, and returns its current values.

    Every write to a user's records or files holds this lock. Take it before other row locks.
    """
    await session.flush()
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def create_user(
    session: AsyncSession,
    email: str,
    password: str,
    *,
    role: Role = "customer",
    locale: Locale = "en",
) -> User:
    password_hash = await hash_password(password)
    user = await session.scalar(
        insert(User)
        .values(email=email.lower(), password_hash=password_hash, role=role, locale=locale)
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError("an account with this email already exists")
    return user


async def revoke_staff_role(session: AsyncSession, email: str) -> bool:
    """Returns False if `email` is not a staff login. Open sessions lose their access at once."""
    user = await find_user_by_email(session, email)
    if user is None or user.role != "staff":
        return False
    user.role = "customer"
    return True


async def register_customer(
    session: AsyncSession, request: RegisterRequest, client_address: str
) -> User:
    await consume_rate_limit(
        session,
        f"registration:address:{client_address}",
        limit=get_settings().registration_limit_per_address,
        resets_at=get_current_time() + REGISTRATION_WINDOW,
    )
    # A refused registration must still count.
    await session.commit()
    return await create_user(
        session, request.email, request.password, locale=request.locale or "en"
    )


async def reset_login_limit(session: AsyncSession, email: str) -> None:
    await reset_rate_limit(session, f"login:email:{email}")


async def authenticate_user(
    session: AsyncSession, request: LoginRequest, client_address: str
) -> User:
    settings = get_settings()
    resets_at = get_current_time() + LOGIN_WINDOW
    for key, limit in (
        (f"login:address:{client_address}", settings.login_limit_per_address),
        (f"login:email:{request.email}", settings.login_limit_per_email),
    ):
        await consume_rate_limit(session, key, limit=limit, resets_at=resets_at)
    user = await find_user_by_email(session, request.email)
    # A failed attempt must still count, and hashing must not hold a pooled connection.
    await session.commit()

    password_hash = user.password_hash if user else None
    if await verify_password(request.password, password_hash) and user:
        # A password reset during the hash has revoked every session, and must cover this one.
        user = await lock_user(session, user.id)
        if user.password_hash == password_hash:
            await reset_login_limit(session, user.email)
            user.locale = request.locale or user.locale
            return user
    raise InvalidCredentialsError("email or password is incorrect")
