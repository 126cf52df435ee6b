"""Signs and verifies JWTs. The audience keeps a token from being used for another purpose."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4

from jose import JWTError, jwt
from pydantic import BaseModel, Field

from rennbuch.clock import get_current_time
from rennbuch.config import get_settings
from rennbuch.errors import UnauthorizedError

Audience = Literal["access", "refresh", "web", "password_reset"]

ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[Audience, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=180),
    "web": timedelta(days=14),
    "password_reset": timedelta(hours=1),
}


class InvalidTokenError(UnauthorizedError):
    code = "invalid_token"

    def __init__(self, message: str) -> None:
        super().__init__(message, headers={"WWW-Authenticate": "Bearer"})


class TokenClaims(BaseModel):
    token_id: UUID = Field(alias="jti")
    user_id: UUID = Field(alias="sub")
    expires_at: datetime = Field(alias="exp")
    login_session_id: UUID | None = None
    parent_token_id: UUID | None = None
    password_fingerprint: str | None = None


def create_token(audience: Audience, user_id: UUID, **extra_claims: UUID | str | None) -> str:
    claims = {
        "jti": str(uuid4()),
        "sub": str(user_id),
        "aud": audience,
        "exp": get_current_time() + TOKEN_LIFETIMES[audience],
        **{name: str(value) for name, value in extra_claims.items() if value is not None},
    }
    return jwt.encode(claims, get_settings().secret_key.get_secret_value(), ALGORITHM)


def decode_token(audience: Audience, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            get_settings().secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require_exp": True, "require_sub": True, "require_aud": True},
        )
    except JWTError as error:
        raise InvalidTokenError(f"{audience} token is malformed or expired") from error
    return TokenClaims.model_validate(claims)
