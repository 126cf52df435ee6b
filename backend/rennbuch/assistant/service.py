from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer
from starlette.concurrency import run_in_threadpool

from rennbuch.assistant.composer import compose_reply
from rennbuch.assistant.quota import Quota
from rennbuch.assistant.schemas import AssistantRequest, AssistantResponse
from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.schemas import CatalogItem
from rennbuch.catalog.service import build_fitment_filter, list_fitting_parts
from rennbuch.schemas import Locale


async def list_fitting_items(
    session: AsyncSession, part_ids: Sequence[UUID], fitment_key: str, locale: Locale
) -> list[CatalogItem]:
    """The final filter: returns those of `part_ids` that fit, in the given order."""
    if not part_ids:
        return []
    statement = (
        select(CatalogPart)
        .options(defer(CatalogPart.fitment_keys, raiseload=True))
        .where(CatalogPart.id.in_(part_ids), build_fitment_filter(fitment_key))
    )
    parts = sorted(await session.scalars(statement), key=lambda part: part_ids.index(part.id))
    return [CatalogItem.from_part(part, locale, [fitment_key]) for part in parts]


async def answer_request(
    session: AsyncSession, request: AssistantRequest, quota: Quota
) -> AssistantResponse:
    fitment_key = request.vehicle.fitment_key or ""
    fitting_parts = await list_fitting_parts(session, fitment_key) if fitment_key else []
    reply = await run_in_threadpool(compose_reply, request, fitting_parts)
    part_ids = [part.id for part in reply.parts]
    items = await list_fitting_items(session, part_ids, fitment_key, request.locale)
    return AssistantResponse(
        text=reply.text,
        part_ids=[item.id for item in items],
        parts=items,
        highlights=reply.highlights,
        suggestions=reply.suggestions,
        topic_ids=reply.topic_ids,
        remaining_message_count=quota.remaining_count,
        resets_at=quota.resets_at,
    )
