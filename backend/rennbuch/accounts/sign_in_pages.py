"""The sign-in and sign-out pages, which the web garage and the back office each mount."""

from collections.abc import Collection

from fastapi import APIRouter, Depends, Response

from rennbuch.accounts.models import Role
from rennbuch.accounts.schemas import LoginRequest
from rennbuch.accounts.service import InvalidCredentialsError, authenticate_user
from rennbuch.database import DatabaseSession
from rennbuch.pages.authentication import end_web_session, start_web_session
from rennbuch.pages.csrf import verify_csrf_token
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage, Page
from rennbuch.rate_limits.dependencies import ClientAddress
from rennbuch.rate_limits.service import RateLimitError


def create_sign_in_router(home_path: str, template: str, roles: Collection[Role]) -> APIRouter:
    router = APIRouter(dependencies=[Depends(verify_csrf_token)])

    def render_refusal(page: Page, form: Form, message_key: str, status_code: int) -> Response:
        form.errors["form"] = page.translate(message_key)
        return page.render(template, status_code, form=form)

    @router.get("/sign-in")
    async def show_sign_in(page: CurrentPage) -> Response:
        return page.render(template, form=Form())

    @router.post("/sign-in")
    async def submit_sign_in(
        session: DatabaseSession, page: CurrentPage, form: SubmittedForm, address: ClientAddress
    ) -> Response:
        credentials = form.validate(LoginRequest)
        if credentials is None:
            return page.render(template, 422, form=form)
        try:
            user = await authenticate_user(session, credentials, address)
        except (InvalidCredentialsError, RateLimitError) as error:
            return render_refusal(page, form, f"pages.errors.{error.code}", error.status_code)
        if user.role not in roles:
            return render_refusal(page, form, "pages.errors.forbidden", 403)

        response = page.redirect(home_path)
        await start_web_session(session, page.request, response, user)
        return response

    @router.post("/sign-out")
    async def submit_sign_out(session: DatabaseSession, page: CurrentPage) -> Response:
        response = page.redirect(f"{home_path}/sign-in")
        await end_web_session(session, page.request, response)
        return response

    return router
