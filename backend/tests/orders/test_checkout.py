import asyncio
import logging

import httpx2
import pytest
from sqlalchemy import select

from rennbuch.models import metadata
from rennbuch.orders import checkout
from rennbuch.orders.inventory import lock_parts
from tests.orders.helpers import (
    ADDRESS,
    INSTALMENTS,
    PAYMENT_TOKEN,
    create_order_request,
    get_payment_statuses,
    get_stock,
    list_orders,
    place_order,
    save_vehicle,
    update_part,
    wait_for_blocked_sessions,
)


async def test_order_is_paid_with_server_computed_totals(buyer, part):
    order = await place_order(buyer, part, quantity=2)

    assert (order["status"], order["subtotalCents"]) == ("paid", 100_000)
    assert order["taxes"] == [
        {"code": "GST", "ratePercent": 5, "amountCents": 5_000},
        {"code": "QST", "ratePercent": 9.975, "amountCents": 9_975},
    ]


async def test_gateway_is_charged_the_total(buyer, part, ledger):
    await place_order(buyer, part, quantity=2)

    assert [entry.amount_cents for entry in ledger.entries.values()] == [114_975]


async def test_paid_order_lowers_stock_on_hand(buyer, part):
    await place_order(buyer, part, quantity=2)

    assert await get_stock(part) == {"on_hand": 3, "reserved": 0}


async def test_double_tap_charges_once(buyer, part, ledger, get_queued_mail):
    request = create_order_request(part)

    responses = await asyncio.gather(*(buyer.post("/orders", json=request) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert get_payment_statuses(ledger) == ["paid"]
    assert await get_stock(part) == {"on_hand": 4, "reserved": 0}
    assert len(await get_queued_mail()) == 1


async def test_retry_after_gateway_timeout_charges_once(buyer, part, ledger, transport):
    request = create_order_request(part)
    transport.response_error = httpx2.ReadTimeout("no response")
    first_response = await buyer.post("/orders", json=request)
    transport.clear_errors()

    second_response = await buyer.post("/orders", json=request)

    assert first_response.json()["status"] == "pending"
    assert second_response.json()["status"] == "paid"
    assert get_payment_statuses(ledger) == ["paid"]


async def test_idempotency_key_cannot_be_reused_for_another_purchase(buyer, part):
    await place_order(buyer, part, idempotencyKey="k" * 21)

    error = await place_order(buyer, part, quantity=2, idempotencyKey="k" * 21)

    assert error["code"] == "idempotency_key_reused"


async def test_second_order_is_refused_while_one_is_pending(buyer, part):
    pending_order = await place_order(buyer, part, **INSTALMENTS)

    error = await place_order(buyer, part)

    assert (error["code"], error["details"]) == ("order_pending", {"orderId": pending_order["id"]})


async def test_two_buyers_of_the_last_unit_produce_one_order(
    buyer, create_part, create_account, create_client, ledger
):
    last_unit = await create_part(stock_on_hand=1)
    other_user = await create_account()
    await save_vehicle(other_user)
    other_buyer = await create_client(other_user)

    results = await asyncio.gather(
        place_order(buyer, last_unit), place_order(other_buyer, last_unit)
    )

    outcomes = {result.get("status") or result["code"] for result in results}
    assert outcomes == {"paid", "insufficient_stock"}
    assert get_payment_statuses(ledger) == ["paid"]
    assert await get_stock(last_unit) == {"on_hand": 0, "reserved": 0}


async def test_checkout_times_out_on_a_locked_part(buyer, part, session, ledger, monkeypatch):
    monkeypatch.setattr(checkout, "PART_LOCK_TIMEOUT", "10ms")
    await lock_parts(session, [part.id])

    error = await place_order(buyer, part)

    assert error["code"] == "service_unavailable"
    assert ledger.entries == {}


async def test_lookup_by_key_waits_for_an_order_that_is_being_created(buyer, part, session):
    await lock_parts(session, [part.id])
    placement = asyncio.create_task(place_order(buyer, part, idempotencyKey="k" * 21))
    await wait_for_blocked_sessions(1)
    lookup = asyncio.create_task(buyer.get(f"/orders/by-key/{'k' * 21}"))
    await wait_for_blocked_sessions(2)

    await session.rollback()

    assert (await lookup).json()["id"] == (await placement)["id"]


async def test_tampered_unit_price_is_refused(buyer, part, ledger):
    request = create_order_request(part)
    request["items"][0]["priceCents"] = 1

    response = await buyer.post("/orders", json=request)

    assert (response.status_code, response.json()["code"]) == (409, "price_changed")
    assert ledger.entries == {}


async def test_tampered_total_is_refused_and_reserves_nothing(buyer, part):
    error = await place_order(buyer, part, totalCents=50_000)

    assert error["code"] == "price_changed"
    assert await get_stock(part) == {"on_hand": 5, "reserved": 0}


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        ({"price_cents": 50_001}, "price_changed"),
        ({"price_cents": 40_000}, "price_changed"),
        ({"stock_on_hand": 0}, "insufficient_stock"),
        ({"is_listed": False}, "part_unavailable"),
        ({"fitment_keys": ["another-car"]}, "part_unavailable"),
    ],
)
async def test_catalog_change_after_quote_is_refused(buyer, part, change, expected_code):
    await update_part(part, **change)

    error = await place_order(buyer, part)

    assert error["code"] == expected_code
    assert await list_orders(buyer) == []


async def test_declined_order_releases_its_stock(buyer, part):
    order = await place_order(buyer, part, paymentToken="decline")

    assert (order["status"], order["failureReason"]) == ("failed", "declined")
    assert await get_stock(part) == {"on_hand": 5, "reserved": 0}


async def test_unreachable_gateway_fails_the_order_and_releases_its_stock(buyer, part, transport):
    transport.request_error = httpx2.ConnectError("refused")

    order = await place_order(buyer, part)

    assert (order["status"], order["failureReason"]) == ("failed", "gateway_unreachable")
    assert await get_stock(part) == {"on_hand": 5, "reserved": 0}


async def test_nothing_is_paid_without_a_gateway(client, user, part):
    await save_vehicle(user)

    response = await client.post("/orders", json=create_order_request(part))

    assert (response.status_code, response.json()["code"]) == (503, "checkout_unavailable")
    assert await list_orders(client) == []


async def test_checkout_requires_sign_in(anonymous_client, part, gateway):
    response = await anonymous_client.post("/orders", json=create_order_request(part))

    assert response.status_code == 401


async def test_vehicle_of_another_user_is_refused(buyer, other_client, part):
    assert (await place_order(other_client, part))["code"] == "vehicle_not_found"


async def test_orders_per_hour_are_limited(buyer, part, monkeypatch):
    monkeypatch.setattr(checkout, "MAX_ORDERS_PER_HOUR", 1)
    await place_order(buyer, part, paymentToken="decline")

    assert (await place_order(buyer, part))["code"] == "rate_limited"


@pytest.mark.parametrize(
    "overrides",
    [
        {"quantity": 0},
        {"quantity": 11},
        {"items": []},
        {"paymentToken": None},
        {"paymentToken": "x" * 20_001},
        {"paymentMethod": "instalments"},
        {"shippingAddress": ADDRESS | {"province": "AB"}},
        {"shippingAddress": ADDRESS | {"postalCode": "90210"}},
        {"shippingAddress": ADDRESS | {"name": "  "}},
        {"shippingAddress": ADDRESS | {"line1": "a\nb"}},
    ],
)
async def test_invalid_request_is_refused(buyer, part, overrides):
    assert (await place_order(buyer, part, **overrides))["code"] == "invalid_request"


async def test_repeated_part_is_refused(buyer, part):
    assert (await place_order(buyer, part, part))["code"] == "invalid_request"


@pytest.mark.parametrize("response_error", [None, httpx2.ReadTimeout("no response")])
async def test_payment_token_is_neither_stored_nor_logged(
    buyer, part, transport, session, caplog, response_error
):
    transport.response_error = response_error
    caplog.set_level(logging.DEBUG)

    order = await place_order(buyer, part)

    rows = [(await session.execute(select(table))).all() for table in metadata.sorted_tables]
    stored_text = repr([tuple(row) for table_rows in rows for row in table_rows])
    assert order["id"] in stored_text
    assert PAYMENT_TOKEN not in stored_text + caplog.text + repr(order)


@pytest.mark.parametrize(
    ("locale", "expected_lines"),
    [
        ("en", ["QST (9.975%): $49.88", "Total: $574.88", "Laval QC  H7X 1Y4"]),
        ("fr", ["TVQ (9,975\u00a0%)\u00a0: 49,88\u00a0$", "Total\u00a0: 574,88\u00a0$"]),
    ],
)
async def test_confirmation_mail_is_a_receipt_in_the_order_locale(
    buyer, part, get_queued_mail, locale, expected_lines
):
    order = await place_order(buyer, part, locale=locale)

    [mail] = await get_queued_mail()
    assert mail["recipient"] == "owner@example.com"
    assert str(order["number"]) in mail["subject"]
    assert set(expected_lines) <= set(mail["body"].splitlines())
