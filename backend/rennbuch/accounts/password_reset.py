from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.login_sessions import revoke_all_login_sessions
from rennbuch.accounts.models import User
from rennbuch.accounts.passwords import hash_password
from rennbuch.accounts.schemas import PasswordResetRequest
from rennbuch.accounts.service import lock_user, reset_login_limit
from rennbuch.accounts.tokens import InvalidTokenError, create_token, decode_token
from rennbuch.clock import get_current_time
from rennbuch.config import get_settings
from rennbuch.outbox.service import enqueue_job
from rennbuch.rate_limits.service import consume_rate_limit
from rennbuch.schemas import Locale
from rennbuch.signing import compute_signature

PREPARE_RESET_MAIL_JOB = "accounts.prepare_password_reset_mail"
PASSWORD_RESET_WINDOW = timedelta(hours=1)


def compute_password_fingerprint(user: User) -> str:
    """Changes with the password, which makes a reset token single-use."""
    return compute_signature("password_reset", user.password_hash)


def create_password_reset_url(user: User, locale: Locale) -> str:
    token = create_token(
        "password_reset", user.id, password_fingerprint=compute_password_fingerprint(user)
    )
    return f"{get_settings().public_url}/account/reset-password?lang={locale}&token={token}"


async def request_reset_mail(
    session: AsyncSession, request: PasswordResetRequest, client_address: str
) -> None:
    """The worker looks the email up, so neither the response nor its timing reveals an account."""
    settings = get_settings()
    resets_at = get_current_time() + PASSWORD_RESET_WINDOW
    for key, limit in (
        (f"password_reset:address:{client_address}", settings.password_reset_limit_per_address),
        (f"password_reset:email:{request.email}", settings.password_reset_limit_per_email),
    ):
        await consume_rate_limit(session, key, limit=limit, resets_at=resets_at)
    enqueue_job(session, PREPARE_RESET_MAIL_JOB, request.model_dump(mode="json"))


async def lock_reset_token_user(session: AsyncSession, token: str) -> User:
    claims = decode_token("password_reset", token)
    user = await lock_user(session, claims.user_id)
    if claims.password_fingerprint != compute_password_fingerprint(user):
        raise InvalidTokenError("the password changed after this reset token was issued")
    return user


async def reset_password(session: AsyncSession, user: User, password: str) -> None:
    """Sets the password of a locked user and signs the account out everywhere."""
    user.password_hash = await hash_password(password)
    await revoke_all_login_sessions(session, user.id)
    await reset_login_limit(session, user.email)
