import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar, TypeVar

import psycopg
from fastapi import Depends
from pydantic_core import from_json
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from rennbuch.config import get_settings

CONNECT_TIMEOUT_SECONDS = 10
DATABASE_UNAVAILABLE_ERRORS = (OperationalError, psycopg.OperationalError, PoolTimeoutError)

ResultT = TypeVar("ResultT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
    }


def create_database_engine() -> AsyncEngine:
    settings = get_settings()
    return create_async_engine(
        settings.sqlalchemy_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "options": "-c timezone=UTC",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # A prepared statement ends up with one plan for all parameters. Planned while an
            # account was small, it made the push of a large one twenty times slower.
            "prepare_threshold": None,
        },
    )


@cache
def get_engine() -> AsyncEngine:
    """Returns the API process's engine, whose connections belong to the server's event loop."""
    return create_database_engine()


@asynccontextmanager
async def open_session(engine: AsyncEngine | None = None) -> AsyncIterator[AsyncSession]:
    """Yields a session that commits on exit, or rolls back if the block raises."""
    async with AsyncSession(engine or get_engine(), expire_on_commit=False) as session:
        yield session
        await session.commit()


def run_with_session(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Runs `operation` from a Celery task or CLI command, on its own event loop and engine."""

    async def run_operation() -> ResultT:
        engine = create_database_engine()
        try:
            async with open_session(engine) as session:
                return await operation(session)
        finally:
            await engine.dispose()

    return asyncio.run(run_operation())


async def get_session() -> AsyncIterator[AsyncSession]:
    async with open_session() as session:
        yield session


# The function scope commits before the response is sent, so a failed commit is never a 200.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
