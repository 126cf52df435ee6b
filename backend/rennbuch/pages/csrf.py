"""Signed double-submit tokens, bound to the session cookie."""

import hmac

from fastapi import Request

from rennbuch.errors import ForbiddenError
from rennbuch.pages.cookies import CSRF_COOKIE, SESSION_COOKIE
from rennbuch.signing import compute_signature

CSRF_FIELD = "csrf_token"


class InvalidCsrfTokenError(ForbiddenError):
    code = "invalid_csrf_token"


def compute_csrf_token(request: Request, nonce: str) -> str:
    return compute_signature("csrf", f"{nonce}:{request.cookies.get(SESSION_COOKIE, '')}")


async def verify_csrf_token(request: Request) -> None:
    if request.method in ("GET", "HEAD"):
        return
    nonce = request.cookies.get(CSRF_COOKIE)
    token = str((await request.form()).get(CSRF_FIELD, "")).encode(errors="replace")
    if not nonce or not hmac.compare_digest(token, compute_csrf_token(request, nonce).encode()):
        raise InvalidCsrfTokenError(f"form field {CSRF_FIELD} does not match the request's cookies")
