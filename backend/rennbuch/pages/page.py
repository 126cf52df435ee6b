import secrets
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Annotated

from fastapi import Depends, Query, Request, status
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from rennbuch.accounts.models import Role
from rennbuch.config import get_settings
from rennbuch.formatting import FORMAT_FILTERS
from rennbuch.pages.cookies import (
    CSRF_COOKIE,
    LOCALE_COOKIE,
    NOTICE_COOKIE,
    PREFERENCE_LIFETIME,
    set_cookie,
)
from rennbuch.pages.csrf import compute_csrf_token
from rennbuch.pages.translations import load_translations, translate
from rennbuch.schemas import Locale

NOTICE_LIFETIME = timedelta(minutes=1)
MAX_PAGE_NUMBER = 100_000
SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; "
        "img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}

# A template's name is its path in the package: "web_garage/templates/garage.html".
environment = Environment(
    loader=PackageLoader("rennbuch", "."),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(FORMAT_FILTERS)


@dataclass(frozen=True)
class Viewer:
    """The signed-in user as the layout shows them."""

    email: str
    role: Role


def select_locale(request: Request) -> Locale:
    preference = (
        request.query_params.get("lang")
        or request.cookies.get(LOCALE_COOKIE)
        or request.headers.get("Accept-Language", "")
    )
    return "fr" if preference.lower().startswith("fr") else "en"


class Page:
    """Builds the responses of one browser request, in its language."""

    def __init__(self, request: Request) -> None:
        self.request = request
        self.locale = select_locale(request)

    def translate(self, key: str, /, **parameters: object) -> str:
        return translate(self.locale, key, **parameters)

    def build_url(self, **query_parameters: object) -> str:
        """Returns the current path and query with `query_parameters` added or replaced."""
        url = self.request.url.include_query_params(**query_parameters)
        return f"{url.path}?{url.query}"

    def render(self, template: str, /, status_code: int = 200, **context: object) -> HTMLResponse:
        """Templates also get `t`, `locale`, `path`, `viewer`, `csrf_token` and `build_url`."""
        request = self.request
        csrf_nonce = request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
        notice_key = request.cookies.get(NOTICE_COOKIE, "")
        content = environment.get_template(template).render(
            context,
            t=partial(translate, self.locale),
            locale=self.locale,
            path=request.url.path,
            is_get_request=request.method == "GET",
            build_url=self.build_url,
            viewer=getattr(request.state, "viewer", None),
            csrf_token=compute_csrf_token(request, csrf_nonce),
            notice=load_translations(self.locale).get(notice_key),
            has_fonts=get_settings().font_directory is not None,
        )
        response = HTMLResponse(content, status_code, SECURITY_HEADERS)
        set_cookie(request, response, CSRF_COOKIE, csrf_nonce, PREFERENCE_LIFETIME)
        if "lang" in request.query_params:
            set_cookie(request, response, LOCALE_COOKIE, self.locale, PREFERENCE_LIFETIME)
        if notice_key:
            response.delete_cookie(NOTICE_COOKIE)
        return response

    def redirect(self, url: str, *, notice: str | None = None) -> RedirectResponse:
        """`notice` is the key of a string without placeholders, shown once on the next page."""
        response = RedirectResponse(url, status.HTTP_303_SEE_OTHER)
        if notice:
            set_cookie(self.request, response, NOTICE_COOKIE, notice, NOTICE_LIFETIME)
        return response


async def get_page(request: Request) -> Page:
    return Page(request)


CurrentPage = Annotated[Page, Depends(get_page)]
PageNumber = Annotated[int, Query(alias="page", ge=1, le=MAX_PAGE_NUMBER)]
