import httpx2
import pytest

from tests.helpers import submit_form
from tests.orders.helpers import (
    ADDRESS,
    INSTALMENTS,
    get_payment_statuses,
    list_orders,
    place_order,
)


@pytest.fixture
async def paid_order(buyer, part):
    return await place_order(buyer, part)


def get_order_path(order):
    return f"/back-office/orders/{order['id']}"


async def submit_refund(browser, order):
    return await submit_form(browser, f"{get_order_path(order)}/refund")


@pytest.mark.parametrize(
    ("parameters", "is_listed"),
    [
        ({}, True),
        ({"q": " Owner@Example.com "}, True),
        ({"q": "%"}, False),
        ({"q": "9" * 30}, False),
        ({"status": "paid"}, True),
        ({"status": "failed"}, False),
    ],
)
async def test_order_list_is_filtered(staff_browser, paid_order, parameters, is_listed):
    response = await staff_browser.get("/back-office/orders", params=parameters)

    assert response.status_code == 200
    assert (get_order_path(paid_order) in response.text) == is_listed


async def test_order_is_found_by_number(staff_browser, buyer, part, paid_order):
    other_order = await place_order(buyer, part)

    page = await staff_browser.get("/back-office/orders", params={"q": f"#{paid_order['number']}"})

    assert get_order_path(paid_order) in page.text
    assert get_order_path(other_order) not in page.text


async def test_order_page_escapes_the_address(staff_browser, buyer, part):
    order = await place_order(buyer, part, shippingAddress=ADDRESS | {"name": "<b>Roy</b>"})

    page = await staff_browser.get(get_order_path(order))

    assert "&lt;b&gt;Roy&lt;/b&gt;" in page.text


async def test_order_page_shows_an_anonymized_order(staff_browser, buyer, paid_order):
    await buyer.delete("/me/data")

    page = await staff_browser.get(get_order_path(paid_order))

    assert "The customer erased their data" in page.text


async def test_repeated_refund_refunds_and_mails_once(
    staff_browser, buyer, paid_order, ledger, get_queued_mail
):
    await submit_refund(staff_browser, paid_order)
    await submit_refund(staff_browser, paid_order)

    assert [order["status"] for order in await list_orders(buyer)] == ["refunded"]
    assert get_payment_statuses(ledger) == ["refunded"]
    assert ["refunded" in mail["subject"] for mail in await get_queued_mail()] == [False, True]


async def test_unconfirmed_refund_is_shown_as_pending(staff_browser, paid_order, transport):
    transport.request_error = httpx2.ConnectError("refused")

    await submit_refund(staff_browser, paid_order)

    assert "Refund pending" in (await staff_browser.get(get_order_path(paid_order))).text


async def test_worker_completes_an_unconfirmed_refund(
    staff_browser, buyer, paid_order, transport, run_reconciliation
):
    transport.request_error = httpx2.ConnectError("refused")
    await submit_refund(staff_browser, paid_order)
    transport.clear_errors()

    await run_reconciliation()

    assert [order["status"] for order in await list_orders(buyer)] == ["refunded"]


async def test_pending_order_is_not_refunded(staff_browser, buyer, part):
    await submit_refund(staff_browser, await place_order(buyer, part, **INSTALMENTS))

    [order] = await list_orders(buyer)
    assert (order["status"], order["isRefundPending"]) == ("pending", False)


async def test_refund_requires_a_csrf_token(staff_browser, paid_order):
    response = await staff_browser.post(f"{get_order_path(paid_order)}/refund")

    assert response.status_code == 403


@pytest.mark.parametrize("role", ["customer", "partner"])
async def test_only_staff_can_refund(create_browser, create_account, paid_order, ledger, role):
    browser = await create_browser(await create_account(role=role))

    response = await submit_refund(browser, paid_order)

    assert response.status_code == 403
    assert get_payment_statuses(ledger) == ["paid"]
