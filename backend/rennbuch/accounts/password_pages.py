from fastapi import APIRouter, Depends, Response

from rennbuch.accounts.password_reset import (
    lock_reset_token_user,
    request_reset_mail,
    reset_password,
)
from rennbuch.accounts.schemas import NewPassword, PasswordResetRequest, Token
from rennbuch.accounts.tokens import InvalidTokenError
from rennbuch.database import DatabaseSession
from rennbuch.pages.csrf import verify_csrf_token
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage, Page
from rennbuch.rate_limits.dependencies import ClientAddress
from rennbuch.schemas import Schema

FORGOT_PASSWORD_TEMPLATE = "accounts/templates/forgot_password.html"
RESET_PASSWORD_TEMPLATE = "accounts/templates/reset_password.html"

router = APIRouter(prefix="/account", dependencies=[Depends(verify_csrf_token)])


class NewPasswordForm(Schema):
    password: NewPassword


def render_expired_link(page: Page) -> Response:
    form = Form(errors={"form": page.translate("accounts.reset.link_expired")})
    return page.render(FORGOT_PASSWORD_TEMPLATE, 400, form=form)


@router.get("/forgot-password")
async def show_forgot_password(page: CurrentPage) -> Response:
    return page.render(FORGOT_PASSWORD_TEMPLATE, form=Form())


@router.post("/forgot-password")
async def submit_forgot_password(
    session: DatabaseSession, page: CurrentPage, form: SubmittedForm, address: ClientAddress
) -> Response:
    request = form.validate(PasswordResetRequest)
    if request is None:
        return page.render(FORGOT_PASSWORD_TEMPLATE, 422, form=form)
    request.locale = page.locale
    await request_reset_mail(session, request, address)
    return page.redirect("/account/forgot-password", notice="accounts.forgot.sent")


@router.get("/reset-password")
async def show_reset_password(
    session: DatabaseSession, page: CurrentPage, token: Token = ""
) -> Response:
    try:
        user = await lock_reset_token_user(session, token)
    except InvalidTokenError:
        return render_expired_link(page)
    return page.render(RESET_PASSWORD_TEMPLATE, form=Form(), email=user.email)


@router.post("/reset-password")
async def submit_reset_password(
    session: DatabaseSession, page: CurrentPage, form: SubmittedForm, token: Token = ""
) -> Response:
    try:
        user = await lock_reset_token_user(session, token)
    except InvalidTokenError:
        return render_expired_link(page)
    new_password = form.validate(NewPasswordForm)
    if new_password is None:
        return page.render(RESET_PASSWORD_TEMPLATE, 422, form=form, email=user.email)

    await reset_password(session, user, new_password.password)
    home_path = "/garage" if user.role == "customer" else "/back-office"
    return page.redirect(f"{home_path}/sign-in", notice="accounts.reset.done")
