import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from rennbuch.accounts.login_sessions import get_token_user
from rennbuch.accounts.schemas import Token
from rennbuch.accounts.tokens import InvalidTokenError, TokenClaims, decode_token
from rennbuch.clock import get_current_time
from rennbuch.database import DATABASE_UNAVAILABLE_ERRORS, open_session
from rennbuch.schemas import Schema
from rennbuch.sync.notifications import SubscriptionLimitError, change_listener

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(Schema):
    access_token: Token


async def authenticate_socket(socket: WebSocket) -> TokenClaims:
    """Takes the token from the first message, which keeps it out of URLs and access logs."""
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    token = AuthenticationMessage.model_validate_json(message.get("text") or "").access_token
    claims = decode_token("access", token)
    async with open_session() as session:
        await get_token_user(session, claims)
    return claims


async def send_notifications(socket: WebSocket, change_event: asyncio.Event) -> None:
    with suppress(WebSocketDisconnect):
        await socket.send_json({"type": "ready"})
        while await change_event.wait():
            change_event.clear()
            await socket.send_json({"type": "changed"})


async def wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass


async def serve_notifications(socket: WebSocket) -> None:
    """Sends change notifications until the client leaves or its access token expires."""
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = await authenticate_socket(socket)
            token_lifetime = claims.expires_at - get_current_time()
            with change_listener.subscribe(claims.user_id) as change_event:
                async with (
                    asyncio.timeout(token_lifetime.total_seconds()),
                    asyncio.TaskGroup() as task_group,
                ):
                    sender = task_group.create_task(send_notifications(socket, change_event))
                    await wait_for_disconnect(socket)
                    sender.cancel()
        except (InvalidTokenError, ValidationError, TimeoutError):
            await socket.close(UNAUTHORIZED_CLOSE_CODE)
        except (SubscriptionLimitError, *DATABASE_UNAVAILABLE_ERRORS):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
