from uuid import UUID

from rennbuch.orders.models import Order
from tests.orders.helpers import INSTALMENTS, get_payment_statuses, place_order, refund_order


async def test_erasure_anonymizes_a_paid_order(buyer, part, session):
    order_id = UUID((await place_order(buyer, part))["id"])

    await buyer.delete("/me/data")

    order = await session.get_one(Order, order_id)
    assert {order.user_id, order.vehicle_id, order.vehicle_name, order.shipping_address} == {None}
    assert (order.status, order.total_cents, order.province) == ("paid", 57_488, "QC")


async def test_erasure_is_refused_while_an_order_is_pending(buyer, part):
    await place_order(buyer, part, **INSTALMENTS)

    response = await buyer.delete("/me/data")

    assert (response.status_code, response.json()["code"]) == (409, "order_pending")


async def test_anonymized_order_is_refunded_without_mail(
    buyer, part, gateway, ledger, get_queued_mail
):
    order = await place_order(buyer, part)
    await buyer.delete("/me/data")

    await refund_order(gateway, order)

    assert get_payment_statuses(ledger) == ["refunded"]
    assert await get_queued_mail() == []
