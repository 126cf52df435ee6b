import asyncio
from uuid import UUID

import httpx2
import pytest

from rennbuch.database import open_session
from rennbuch.orders.reconciliation import reconcile_due_orders
from tests.orders.helpers import (
    INSTALMENTS,
    expire_orders,
    get_payment_statuses,
    get_stock,
    list_orders,
    place_order,
    pull_build_parts,
    save_vehicle,
    schedule_reconciliation,
    update_part,
)


class ProcessCrashError(Exception):
    """Ends the request at the gateway call, with nothing after it committed."""


@pytest.fixture
async def pending_order(buyer, part):
    return await place_order(buyer, part, **INSTALMENTS)


@pytest.fixture
def submit_decision(transport, pending_order):
    """Submits the gateway's approval page as the customer's browser would."""

    async def post_form(decision):
        async with httpx2.AsyncClient(transport=transport) as browser:
            await browser.post(pending_order["approvalUrl"], data={"decision": decision})

    return post_form


async def get_outcome(client):
    [order] = await list_orders(client)
    return order["status"], order["failureReason"]


async def test_crash_between_charge_and_commit_is_reconciled(
    buyer, part, ledger, transport, run_reconciliation
):
    transport.response_error = ProcessCrashError()
    with pytest.raises(ProcessCrashError):
        await place_order(buyer, part)
    transport.clear_errors()
    assert await get_outcome(buyer) == ("pending", None)

    await run_reconciliation()

    assert await get_outcome(buyer) == ("paid", None)
    assert get_payment_statuses(ledger) == ["paid"]
    assert len(await pull_build_parts(buyer)) == 1


async def test_order_that_cannot_be_settled_does_not_block_the_others(
    buyer, part, create_part, create_account, create_client, transport, run_reconciliation
):
    other_user = await create_account()
    await save_vehicle(other_user)
    other_buyer = await create_client(other_user)
    transport.response_error = httpx2.ReadTimeout("no response")
    await place_order(buyer, part)
    await place_order(other_buyer, await create_part())
    transport.clear_errors()
    # No build part can hold this value.
    await update_part(part, power_delta_kw=5000)

    await run_reconciliation()

    assert await get_outcome(other_buyer) == ("paid", None)


async def test_crash_before_charge_expires_unpaid(
    buyer, part, ledger, transport, run_reconciliation
):
    transport.request_error = ProcessCrashError()
    with pytest.raises(ProcessCrashError):
        await place_order(buyer, part)
    transport.clear_errors()
    await expire_orders()

    await run_reconciliation()

    assert await get_outcome(buyer) == ("failed", "expired")
    assert get_payment_statuses(ledger) == ["cancelled"]


async def test_lookup_by_key_returns_the_outcome_after_a_timeout(buyer, part, transport):
    transport.response_error = httpx2.ReadTimeout("no response")
    await place_order(buyer, part, idempotencyKey="k" * 21)
    transport.clear_errors()

    response = await buyer.get(f"/orders/by-key/{'k' * 21}")

    assert response.json()["status"] == "paid"


async def test_instalments_stay_pending_and_reserve_stock(
    buyer, part, pending_order, run_reconciliation
):
    await run_reconciliation()

    assert await get_outcome(buyer) == ("pending", None)
    assert await get_stock(part) == {"on_hand": 5, "reserved": 1}


@pytest.mark.parametrize(
    ("decision", "expected_outcome"),
    [("paid", ("paid", None)), ("declined", ("failed", "declined"))],
)
async def test_instalment_decision_settles_the_order(
    buyer, submit_decision, run_reconciliation, decision, expected_outcome
):
    await submit_decision(decision)

    await run_reconciliation()

    assert await get_outcome(buyer) == expected_outcome


async def test_concurrent_reconciliations_apply_a_payment_once(
    buyer, part, pending_order, submit_decision, run_reconciliation, get_queued_mail
):
    await submit_decision("paid")
    polls = [buyer.get(f"/orders/{pending_order['id']}") for _ in range(4)]

    await asyncio.gather(*polls, run_reconciliation())

    assert await get_stock(part) == {"on_hand": 4, "reserved": 0}
    assert len(await get_queued_mail()) == 1


async def test_feed_refresh_does_not_release_a_reservation(buyer, part, pending_order):
    await update_part(part, stock_on_hand=1)

    quote = await buyer.post(
        "/orders/quote", json={"items": [{"partId": str(part.id), "quantity": 1}]}
    )

    assert quote.json()["offers"][0]["stockQty"] == 0


async def test_stock_lowered_below_a_reservation_stops_at_zero(
    part, submit_decision, run_reconciliation
):
    await update_part(part, stock_on_hand=0)
    await submit_decision("paid")

    await run_reconciliation()

    assert await get_stock(part) == {"on_hand": 0, "reserved": 0}


@pytest.mark.parametrize("request_error", [None, httpx2.ConnectError("refused")])
async def test_expired_order_releases_its_stock(
    buyer, part, pending_order, transport, run_reconciliation, request_error
):
    transport.request_error = request_error
    await expire_orders()

    await run_reconciliation()

    assert await get_outcome(buyer) == ("failed", "expired")
    assert await get_stock(part) == {"on_hand": 5, "reserved": 0}


async def test_order_expires_when_the_gateway_setting_was_removed(buyer, pending_order):
    await expire_orders()
    await schedule_reconciliation()

    async with open_session() as session:
        await reconcile_due_orders(session, None)

    assert await get_outcome(buyer) == ("failed", "expired")


async def test_approval_after_expiry_is_refunded(
    buyer, part, ledger, transport, submit_decision, run_reconciliation, get_queued_mail
):
    await expire_orders()
    transport.request_error = httpx2.ConnectError("refused")
    await run_reconciliation()
    transport.clear_errors()
    await submit_decision("paid")

    await run_reconciliation()

    assert await get_outcome(buyer) == ("refunded", "expired")
    assert get_payment_statuses(ledger) == ["refunded"]
    assert await get_stock(part) == {"on_hand": 5, "reserved": 0}
    assert await pull_build_parts(buyer) == []
    assert ["will not ship" in mail["body"] for mail in await get_queued_mail()] == [True]


async def test_cancellation_releases_stock_and_blocks_approval(
    buyer, part, ledger, pending_order, submit_decision
):
    await buyer.post(f"/orders/{pending_order['id']}/cancel")
    await submit_decision("paid")

    assert await get_outcome(buyer) == ("failed", "cancelled")
    assert ledger.entries[UUID(pending_order["id"])].status == "cancelled"
    assert await get_stock(part) == {"on_hand": 5, "reserved": 0}


async def test_cancellation_after_approval_returns_a_paid_order(
    buyer, pending_order, submit_decision
):
    await submit_decision("paid")

    response = await buyer.post(f"/orders/{pending_order['id']}/cancel")

    assert response.json()["status"] == "paid"


async def test_unconfirmed_cancellation_leaves_the_order_pending(buyer, pending_order, transport):
    transport.request_error = httpx2.ReadTimeout("no response")

    response = await buyer.post(f"/orders/{pending_order['id']}/cancel")

    assert response.json()["code"] == "cancellation_failed"
    assert await get_outcome(buyer) == ("pending", None)
