import asyncio
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Header, HTTPException, Request
from pydantic import HttpUrl

from dev.payment_gateway.approval_page import create_approval_router
from dev.payment_gateway.ledger import Ledger, LedgerEntry
from rennbuch.orders.gateway import GATEWAY_TIMEOUT_SECONDS, ChargeRequest, Payment

# An Apple Pay token that contains this marker is charged, but the response exceeds the timeout.
TIMEOUT_MARKER = "timeout"


def create_payment_router(ledger: Ledger) -> APIRouter:
    router = APIRouter(prefix="/payments")

    def create_response(request: Request, order_id: UUID) -> Payment:
        status = ledger.entries[order_id].status
        if status != "pending":
            return Payment(status=status)
        approval_url = request.url_for("show_approval_page", order_id=order_id)
        return Payment(status=status, approval_url=HttpUrl(str(approval_url)))

    @router.get("")
    async def list_payments() -> dict[UUID, LedgerEntry]:
        """Not part of the contract: tests and benchmarks compare this ledger with the orders."""
        return ledger.entries

    @router.put("/{order_id}")
    async def charge_payment(request: Request, order_id: UUID, charge: ChargeRequest) -> Payment:
        ledger.charge_payment(order_id, charge)
        if charge.token and TIMEOUT_MARKER in charge.token:
            await asyncio.sleep(GATEWAY_TIMEOUT_SECONDS + 1)
        return create_response(request, order_id)

    @router.get("/{order_id}")
    async def get_payment(request: Request, order_id: UUID) -> Payment:
        if order_id not in ledger.entries:
            raise HTTPException(404)
        return create_response(request, order_id)

    @router.post("/{order_id}/cancel")
    async def cancel_payment(request: Request, order_id: UUID) -> Payment:
        ledger.cancel_payment(order_id)
        return create_response(request, order_id)

    @router.post("/{order_id}/refund")
    async def refund_payment(request: Request, order_id: UUID) -> Payment:
        if order_id not in ledger.entries:
            raise HTTPException(404)
        ledger.refund_payment(order_id)
        return create_response(request, order_id)

    return router


def create_gateway_app(api_key: str, ledger: Ledger) -> FastAPI:
    async def require_api_key(authorization: Annotated[str, Header()] = "") -> None:
        if authorization != f"Bearer {api_key}":
            raise HTTPException(401)

    app = FastAPI(openapi_url=None)
    app.include_router(create_payment_router(ledger), dependencies=[Depends(require_api_key)])
    app.include_router(create_approval_router(ledger))

    @app.get("/health")
    async def get_health() -> dict[str, str]:
        return {"status": "ok"}

    return app
