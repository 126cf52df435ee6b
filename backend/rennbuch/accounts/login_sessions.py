from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import LoginSession, User
from rennbuch.accounts.schemas import TokenResponse
from rennbuch.accounts.tokens import (
    TOKEN_LIFETIMES,
    Audience,
    InvalidTokenError,
    TokenClaims,
    create_token,
    decode_token,
)
from rennbuch.clock import get_current_time


async def create_login_session(
    session: AsyncSession, user: User, audience: Audience
) -> LoginSession:
    login_session = LoginSession(
        user_id=user.id, expires_at=get_current_time() + TOKEN_LIFETIMES[audience]
    )
    session.add(login_session)
    await session.flush()
    return login_session


def create_token_response(user: User, login_session: LoginSession) -> TokenResponse:
    return TokenResponse(
        access_token=create_token("access", user.id, login_session_id=login_session.id),
        refresh_token=create_token(
            "refresh",
            user.id,
            login_session_id=login_session.id,
            parent_token_id=login_session.exchanged_token_id,
        ),
        user_id=user.id,
        email=user.email,
        data_epoch=user.data_epoch,
    )


async def issue_tokens(session: AsyncSession, user: User) -> TokenResponse:
    return create_token_response(user, await create_login_session(session, user, "refresh"))


async def rotate_tokens(session: AsyncSession, refresh_token: str) -> TokenResponse:
    """Exchanges a refresh token for a new pair.

    A token can be exchanged again until one of its successors is, so a retry after a lost
    response succeeds. Any other token of the session is a stolen copy and revokes the session.
    """
    claims = decode_token("refresh", refresh_token)
    login_session = await session.scalar(
        select(LoginSession).where(LoginSession.id == claims.login_session_id).with_for_update()
    )
    if login_session is None:
        raise InvalidTokenError("the refresh token's session was revoked")
    if login_session.exchanged_token_id not in (claims.token_id, claims.parent_token_id):
        await session.delete(login_session)
        await session.commit()
        raise InvalidTokenError("a rotated refresh token was reused; its session is revoked")

    login_session.exchanged_token_id = claims.token_id
    login_session.expires_at = get_current_time() + TOKEN_LIFETIMES["refresh"]
    return create_token_response(await session.get_one(User, login_session.user_id), login_session)


async def get_token_user(session: AsyncSession, claims: TokenClaims) -> User:
    user = await session.scalar(
        select(User).join(LoginSession).where(LoginSession.id == claims.login_session_id)
    )
    if user is None:
        raise InvalidTokenError("the token's session was revoked")
    return user


async def revoke_login_session(session: AsyncSession, audience: Audience, token: str) -> None:
    """Does nothing for an invalid token, since its holder is already signed out."""
    try:
        claims = decode_token(audience, token)
    except InvalidTokenError:
        return
    await session.execute(delete(LoginSession).where(LoginSession.id == claims.login_session_id))


async def revoke_all_login_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.user_id == user_id))
