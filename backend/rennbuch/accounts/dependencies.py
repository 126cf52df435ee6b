from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rennbuch.accounts.login_sessions import get_token_user
from rennbuch.accounts.models import User
from rennbuch.accounts.tokens import InvalidTokenError, decode_token
from rennbuch.database import DatabaseSession

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_optional_user(
    session: DatabaseSession, credentials: BearerCredentials
) -> User | None:
    """Returns None without a token. An invalid token is still a 401, so the client refreshes."""
    if credentials is None:
        return None
    return await get_token_user(session, decode_token("access", credentials.credentials))


OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise InvalidTokenError("the Authorization header has no bearer token")
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]
