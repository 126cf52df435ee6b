from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from rennbuch.schemas import Locale, SafeString, Schema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_EMAIL_LENGTH = 254
MAX_TOKEN_LENGTH = 1024


def normalize_email(email: str) -> str:
    # fastapi-mail raises on any other address, so its owner could never reset a password.
    if not email.isascii():
        raise ValueError("email must have only ASCII characters")
    return email.lower()


EmailAddress = Annotated[
    EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)
]
NewPassword = Annotated[
    SafeString, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Token = Annotated[SafeString, Field(max_length=MAX_TOKEN_LENGTH)]


class RegisterRequest(Schema):
    email: EmailAddress
    password: NewPassword
    locale: Locale | None = None


class LoginRequest(Schema):
    email: EmailAddress
    password: Annotated[SafeString, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
    locale: Locale | None = None


class RefreshTokenRequest(Schema):
    refresh_token: Token


class PasswordResetRequest(Schema):
    email: EmailAddress
    locale: Locale | None = None


class AccountUpdateRequest(Schema):
    locale: Locale


class TokenResponse(Schema):
    access_token: str
    refresh_token: str
    user_id: UUID
    email: str
    data_epoch: int


class ErasureResponse(Schema):
    data_epoch: int
