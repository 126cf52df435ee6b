from fastapi import Request, Response

from rennbuch.errors import DomainError, UnauthorizedError
from rennbuch.pages.page import Page
from rennbuch.pages.translations import load_translations

# The first path segment of every page, and the home of its site.
HOME_PATHS = {"account": "/garage", "garage": "/garage", "back-office": "/back-office"}


def find_home_path(request: Request) -> str | None:
    """Returns None for an API request."""
    return HOME_PATHS.get(request.url.path.removeprefix("/").partition("/")[0])


def render_error_page(request: Request, error: DomainError, home_path: str) -> Response:
    page = Page(request)
    if isinstance(error, UnauthorizedError):
        query = f"?lang={page.locale}" if "lang" in request.query_params else ""
        return page.redirect(f"{home_path}/sign-in{query}")

    translations = load_translations(page.locale)
    return page.render(
        "pages/templates/error.html",
        error.status_code,
        message=translations.get(f"pages.errors.{error.code}", translations["pages.errors.other"]),
        home_path=home_path,
    )
