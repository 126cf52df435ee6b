"""Bounds the number of values in a request body.

A byte limit is not enough: 8 MB of empty arrays take 200 MB once parsed.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.status import HTTP_413_CONTENT_TOO_LARGE
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Every nested value follows one of these, so their count is an upper bound that needs no parsing.
JSON_DELIMITERS = (b",", b"[", b"{")
MAX_JSON_DELIMITER_COUNT = 150_000


class JsonLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or is_multipart(scope):
            await self.app(scope, receive, send)
            return
        delimiter_count = 0

        async def receive_and_count() -> Message:
            nonlocal delimiter_count
            message = await receive()
            delimiter_count += sum(map(message.get("body", b"").count, JSON_DELIMITERS))
            if delimiter_count > MAX_JSON_DELIMITER_COUNT:
                # FastAPI turns any other exception from reading a body into a 400.
                raise HTTPException(
                    HTTP_413_CONTENT_TOO_LARGE, f"request body exceeds {MAX_JSON_DELIMITER_COUNT=}"
                )
            return message

        await self.app(scope, receive_and_count, send)


def is_multipart(scope: Scope) -> bool:
    return Headers(scope=scope).get("Content-Type", "").lower().startswith("multipart/")
