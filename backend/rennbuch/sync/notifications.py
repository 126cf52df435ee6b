"""Tells a user's open WebSockets, in any API process, that something changed."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.config import get_settings

CHANNEL = "rennbuch_changes"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
MAX_SUBSCRIPTIONS_PER_USER = 20

logger = logging.getLogger(__name__)


async def publish_change(session: AsyncSession, user_id: UUID) -> None:
    """PostgreSQL delivers the notification when the transaction commits."""
    await session.execute(select(func.pg_notify(CHANNEL, str(user_id))))


class SubscriptionLimitError(Exception):
    pass


class ChangeListener:
    """Shares one LISTEN connection among the WebSockets of a process."""

    def __init__(self) -> None:
        self.events_by_user_id: dict[str, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yields an event that is set on each change, so a burst of changes coalesces."""
        event = asyncio.Event()
        events = self.events_by_user_id[str(user_id)]
        if len(events) >= MAX_SUBSCRIPTIONS_PER_USER:
            raise SubscriptionLimitError(f"user_id={user_id} has {MAX_SUBSCRIPTIONS_PER_USER=}")
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self.events_by_user_id[str(user_id)]

    def notify_subscribers(self, user_ids: Iterable[str]) -> None:
        for user_id in user_ids:
            for event in self.events_by_user_id.get(user_id, ()):
                event.set()

    async def forward_notifications(self) -> None:
        url = get_settings().sqlalchemy_url.set(drivername="postgresql")
        async with await psycopg.AsyncConnection.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Anything published while there was no connection is lost.
            self.notify_subscribers(self.events_by_user_id)
            async for notification in connection.notifies():
                self.notify_subscribers([notification.payload])

    async def listen_with_reconnection(self) -> None:
        while True:
            try:
                await self.forward_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self.listen_with_reconnection())
            yield
            task.cancel()


change_listener = ChangeListener()
