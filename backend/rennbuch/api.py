"""Assembles the routes. Reads no settings, so the OpenAPI file can be exported without any."""

from typing import Literal

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from sqlalchemy import select
from starlette.types import Lifespan

from rennbuch.accounts.password_pages import router as password_pages_router
from rennbuch.accounts.routes import router as accounts_router
from rennbuch.assistant.routes import router as assistant_router
from rennbuch.attachments.routes import router as attachments_router
from rennbuch.back_office.routes import router as back_office_router
from rennbuch.bookings.routes import router as bookings_router
from rennbuch.cache_control import NoStoreMiddleware
from rennbuch.catalog.routes import router as catalog_router
from rennbuch.database import DatabaseSession
from rennbuch.error_handlers import register_error_handlers
from rennbuch.json_limit import JsonLimitMiddleware
from rennbuch.orders.routes import router as orders_router
from rennbuch.pages.routes import STATIC_DIRECTORY
from rennbuch.pages.routes import router as pages_router
from rennbuch.schemas import ErrorResponse, Schema
from rennbuch.sync.routes import router as sync_router
from rennbuch.vehicles.routes import router as vehicles_router
from rennbuch.web_garage.routes import router as web_garage_router

# A route that needs more sets its own max_body_size.
DEFAULT_MAX_BODY_BYTES = 1024 * 1024

health_router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@health_router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
    return HealthResponse()


def create_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Rennbuch API",
        version="1.1.0",
        docs=None,
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        generate_unique_id_function=create_operation_id,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "A dependency is unavailable"},
        },
        lifespan=lifespan,
    )
    app.add_middleware(JsonLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in (
        health_router,
        accounts_router,
        sync_router,
        attachments_router,
        vehicles_router,
        catalog_router,
        orders_router,
        bookings_router,
        assistant_router,
    ):
        app.include_router(router)
    for router in (pages_router, password_pages_router, web_garage_router, back_office_router):
        app.include_router(router, include_in_schema=False)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
