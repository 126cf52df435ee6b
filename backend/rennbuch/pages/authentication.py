"""Cookie sessions, shared by the web garage and the back office."""

from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.login_sessions import (
    create_login_session,
    get_token_user,
    revoke_login_session,
)
from rennbuch.accounts.models import User
from rennbuch.accounts.tokens import TOKEN_LIFETIMES, create_token, decode_token
from rennbuch.database import DatabaseSession
from rennbuch.pages.cookies import SESSION_COOKIE, set_cookie
from rennbuch.pages.page import Viewer


async def get_web_user(request: Request, session: DatabaseSession) -> User:
    """Raises InvalidTokenError without a session, which the error page turns into a redirect."""
    claims = decode_token("web", request.cookies.get(SESSION_COOKIE, ""))
    user = await get_token_user(session, claims)
    request.state.viewer = Viewer(user.email, user.role)
    return user


WebUser = Annotated[User, Depends(get_web_user)]


async def end_web_session(session: AsyncSession, request: Request, response: Response) -> None:
    await revoke_login_session(session, "web", request.cookies.get(SESSION_COOKIE, ""))
    response.delete_cookie(SESSION_COOKIE)


async def start_web_session(
    session: AsyncSession, request: Request, response: Response, user: User
) -> None:
    await revoke_login_session(session, "web", request.cookies.get(SESSION_COOKIE, ""))
    login_session = await create_login_session(session, user, "web")
    token = create_token("web", user.id, login_session_id=login_session.id)
    set_cookie(request, response, SESSION_COOKIE, token, TOKEN_LIFETIMES["web"])
