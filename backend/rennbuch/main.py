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

GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def manage_connections(app: FastAPI) -> AsyncIterator[None]:
    # Imported modules are never freed. Rescanning them took a tenth of a large push's time.
    gc.freeze()
    # At the default of 700, one push starts dozens of collections that find nothing to free.
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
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
