"""The ASGI entry point: `uvicorn rennbuch.main:app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from rennbuch.api import create_api
from rennbuch.config import get_settings
from rennbuch.database import get_engine
from rennbuch.sync.notifications import change_listener


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    # Imported modules are never freed. Rescanning them took a tenth of a large push's time.
    gc.freeze()
    async with change_listener.run_in_background():
        yield
    await get_engine().dispose()


app = create_api(manage_connections)
app.add_middleware(
    CORSMiddleware,
    allow_origins=get_settings().cors_origins,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["ETag", "Retry-After"],
)
