from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket

from rennbuch.accounts.dependencies import CurrentUser
from rennbuch.database import DatabaseSession
from rennbuch.sync.cursor import CURSOR_PATTERN
from rennbuch.sync.pull import render_pull_response
from rennbuch.sync.push import apply_push
from rennbuch.sync.schemas import PullResponse, PushRequest, PushResponse
from rennbuch.sync.websocket import serve_notifications

MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=PullResponse)
async def pull_records(
    session: DatabaseSession,
    user: CurrentUser,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN, description="The previous cursor.")] = "",
    count_remaining: Annotated[
        bool, Query(alias="countRemaining", description="Counting reads every remaining record.")
    ] = True,
) -> Response:
    content = await render_pull_response(session, user, since, count_remaining=count_remaining)
    return Response(content, media_type="application/json")


@router.post("/sync", max_body_size=MAX_PUSH_BODY_BYTES)
async def push_records(
    session: DatabaseSession, user: CurrentUser, request: PushRequest
) -> PushResponse:
    """409 `data_erased` if `dataEpoch` is not the account's current one."""
    return await apply_push(session, user.id, request)


@router.websocket("/sync/notifications")
async def subscribe_to_changes(socket: WebSocket) -> None:
    await serve_notifications(socket)
