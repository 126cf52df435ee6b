from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Header

from rennbuch.accounts.dependencies import OptionalUser
from rennbuch.assistant.matcher import load_matcher
from rennbuch.assistant.quota import consume_message
from rennbuch.assistant.schemas import AssistantRequest, AssistantResponse
from rennbuch.assistant.service import answer_request
from rennbuch.database import DatabaseSession
from rennbuch.rate_limits.dependencies import ClientAddress


@asynccontextmanager
async def train_matcher(app: FastAPI) -> AsyncIterator[None]:
    """Trains at startup, so that the first request does not wait for it."""
    load_matcher()
    yield


router = APIRouter(tags=["assistant"], lifespan=train_matcher)


@router.post("/assistant")
async def ask_assistant(
    request: AssistantRequest,
    session: DatabaseSession,
    user: OptionalUser,
    address: ClientAddress,
    x_installation_id: Annotated[str | None, Header(max_length=100)] = None,
) -> AssistantResponse:
    """Answers 429 `assistant_limit_reached`, with `details.resetsAt`, past the daily limit."""
    quota = await consume_message(session, user, x_installation_id, address)
    return await answer_request(session, request, quota)
