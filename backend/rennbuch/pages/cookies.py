from datetime import timedelta

from fastapi import Request, Response

from rennbuch.config import get_settings

SESSION_COOKIE = "rennbuch_session"
CSRF_COOKIE = "rennbuch_csrf"
LOCALE_COOKIE = "rennbuch_locale"
NOTICE_COOKIE = "rennbuch_notice"

PREFERENCE_LIFETIME = timedelta(days=365)


def set_cookie(
    request: Request, response: Response, name: str, value: str, lifetime: timedelta
) -> None:
    is_https = request.url.scheme == "https" or get_settings().public_url.startswith("https:")
    response.set_cookie(
        name,
        value,
        max_age=int(lifetime.total_seconds()),
        secure=is_https,
        httponly=True,
        samesite="lax",
    )
