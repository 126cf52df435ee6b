from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

from babel.numbers import format_currency
from fastapi import APIRouter, Form, HTTPException, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from dev.payment_gateway.ledger import Ledger

INSTALMENT_COUNT = 4

TEXTS = {
    "en": {
        "notice": "Test gateway. No money is charged.",
        "order": "Rennbuch order",
        "pending": "Pay in 4 instalments",
        "paid": "Instalment plan approved",
        "declined": "Instalment plan declined",
        "cancelled": "This order was cancelled",
        "refunded": "This order was refunded",
        "due_dates": ["Today", "In 1 month", "In 2 months", "In 3 months"],
        "total": "Total",
        "approve": "Approve",
        "decline": "Decline",
        "done": "You can close this page and return to the app.",
    },
    "fr": {
        "notice": "Passerelle d’essai. Aucun montant n’est prélevé.",
        "order": "Commande Rennbuch",
        "pending": "Payer en 4 versements",
        "paid": "Versements approuvés",
        "declined": "Versements refusés",
        "cancelled": "Cette commande a été annulée",
        "refunded": "Cette commande a été remboursée",
        "due_dates": ["Aujourd’hui", "Dans 1 mois", "Dans 2 mois", "Dans 3 mois"],
        "total": "Total",
        "approve": "Approuver",
        "decline": "Refuser",
        "done": "Vous pouvez fermer cette page et retourner à l’application.",
    },
}

templates = Jinja2Templates(Path(__file__).parent / "templates")


def split_into_instalments(amount_cents: int) -> list[int]:
    instalment_cents, remainder_cents = divmod(amount_cents, INSTALMENT_COUNT)
    return [instalment_cents + remainder_cents] + [instalment_cents] * (INSTALMENT_COUNT - 1)


def create_approval_router(ledger: Ledger) -> APIRouter:
    router = APIRouter(prefix="/approvals")

    @router.get("/{order_id}")
    async def show_approval_page(request: Request, order_id: UUID) -> Response:
        if order_id not in ledger.entries:
            raise HTTPException(404)
        entry = ledger.entries[order_id]
        locale = f"{entry.locale}_CA"
        context = {
            "entry": entry,
            "texts": TEXTS[entry.locale],
            "instalments": split_into_instalments(entry.amount_cents),
            "format_money": lambda cents: format_currency(cents / 100, "CAD", locale=locale),
        }
        return templates.TemplateResponse(request, "approval.html", context)

    @router.post("/{order_id}")
    async def submit_decision(
        request: Request, order_id: UUID, decision: Annotated[Literal["paid", "declined"], Form()]
    ) -> Response:
        if order_id not in ledger.entries:
            raise HTTPException(404)
        ledger.resolve_payment(order_id, decision)
        return RedirectResponse(request.url, status_code=303)

    return router
