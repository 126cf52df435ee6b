from uuid import uuid4

import pytest

from rennbuch.orders import service
from tests.orders.helpers import FITMENT_KEY, INSTALMENTS, place_order


async def request_quote(client, *part_ids, **options):
    items = [{"partId": str(part_id), "quantity": 2} for part_id in part_ids]
    return (await client.post("/orders/quote", json={"items": items, **options})).json()


async def test_quote_returns_price_and_stock_without_sign_in(anonymous_client, part):
    quote = await request_quote(anonymous_client, part.id, fitmentKey=FITMENT_KEY)

    assert quote["offers"] == [
        {"partId": str(part.id), "priceCents": 50_000, "stockQty": 5, "fitsVehicle": True}
    ]


async def test_quote_totals_follow_the_province(anonymous_client, part):
    quote = await request_quote(anonymous_client, part.id, province="ON")

    assert quote["totals"]["totalCents"] == 113_000


async def test_quote_omits_discontinued_and_unknown_parts(anonymous_client, create_part):
    discontinued_part = await create_part(is_listed=False)

    quote = await request_quote(anonymous_client, discontinued_part.id, uuid4())

    assert quote["offers"] == []


async def test_quote_reports_that_checkout_needs_a_gateway(anonymous_client, part):
    assert (await request_quote(anonymous_client, part.id))["isCheckoutAvailable"] is False


async def test_history_is_paged_newest_first(buyer, part, monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)
    numbers = [(await place_order(buyer, part))["number"] for _ in range(3)]

    first_page = (await buyer.get("/orders")).json()
    last_page = (await buyer.get("/orders", params={"cursor": first_page["nextCursor"]})).json()

    assert [order["number"] for order in first_page["items"] + last_page["items"]] == numbers[::-1]
    assert last_page["nextCursor"] is None


async def test_history_omits_orders_of_other_users(buyer, other_client, part):
    await place_order(buyer, part)

    assert (await other_client.get("/orders")).json()["items"] == []


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/orders/{id}"), ("POST", "/orders/{id}/cancel"), ("GET", "/orders/by-key/{key}")],
)
async def test_order_of_another_user_is_not_found(buyer, other_client, part, method, path):
    order = await place_order(buyer, part, idempotencyKey="k" * 21, **INSTALMENTS)

    response = await other_client.request(method, path.format(id=order["id"], key="k" * 21))

    assert (response.status_code, response.json()["code"]) == (404, "order_not_found")
