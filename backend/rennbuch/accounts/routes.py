from fastapi import APIRouter, Response, status

from rennbuch.accounts.dependencies import CurrentUser
from rennbuch.accounts.erasure import erase_account_data
from rennbuch.accounts.login_sessions import issue_tokens, revoke_login_session, rotate_tokens
from rennbuch.accounts.password_reset import request_reset_mail
from rennbuch.accounts.schemas import (
    AccountUpdateRequest,
    ErasureResponse,
    LoginRequest,
    PasswordResetRequest,
    RefreshTokenRequest,
    RegisterRequest,
    TokenResponse,
)
from rennbuch.accounts.service import authenticate_user, register_customer
from rennbuch.database import DatabaseSession
from rennbuch.rate_limits.dependencies import ClientAddress

MAX_BODY_BYTES = 16 * 1024

router = APIRouter(tags=["accounts"], max_body_size=MAX_BODY_BYTES)


@router.post("/auth/register")
async def register_account(
    session: DatabaseSession, client_address: ClientAddress, request: RegisterRequest
) -> TokenResponse:
    """409 `email_taken`, 429 `rate_limited`."""
    return await issue_tokens(session, await register_customer(session, request, client_address))


@router.post("/auth/login")
async def log_in(
    session: DatabaseSession, client_address: ClientAddress, request: LoginRequest
) -> TokenResponse:
    """401 `invalid_credentials`, 429 `rate_limited`."""
    return await issue_tokens(session, await authenticate_user(session, request, client_address))


@router.post("/auth/refresh")
async def refresh_tokens(session: DatabaseSession, request: RefreshTokenRequest) -> TokenResponse:
    """Safe to retry until a returned refresh token is used. 401 `invalid_token`."""
    return await rotate_tokens(session, request.refresh_token)


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(session: DatabaseSession, request: RefreshTokenRequest) -> None:
    await revoke_login_session(session, "refresh", request.refresh_token)


@router.post("/auth/password-reset", status_code=status.HTTP_202_ACCEPTED, response_class=Response)
async def request_password_reset(
    session: DatabaseSession, client_address: ClientAddress, request: PasswordResetRequest
) -> None:
    """Mails a reset link if the account exists. 429 `rate_limited`."""
    await request_reset_mail(session, request, client_address)


@router.patch("/me", status_code=status.HTTP_204_NO_CONTENT)
async def update_account(user: CurrentUser, request: AccountUpdateRequest) -> None:
    """Sets the language of the account's mail."""
    user.locale = request.locale


@router.delete("/me/data")
async def delete_account_data(session: DatabaseSession, user: CurrentUser) -> ErasureResponse:
    """Erases the account's records and files. 409 `order_pending`."""
    user = await erase_account_data(session, user.id)
    return ErasureResponse(data_epoch=user.data_epoch)
