from uuid import UUID

from tests.helpers import (
    create_build_part,
    create_tombstone,
    edit_record,
    get_timestamp,
    pull_records,
    push_records,
)
from tests.orders.helpers import (
    INSTALMENTS,
    VEHICLE_ID,
    create_order_request,
    place_order,
    pull_build_parts,
    refund_order,
)


async def push_build_part(client, part, state):
    fields = {"catalogPartId": str(part.id), "state": state, "notes": "After winter"}
    record = create_build_part({"id": VEHICLE_ID}, **fields)
    await push_records(client, record)
    return record


async def test_repeated_order_adds_each_part_once_as_purchased(buyer, part, create_part):
    second_part = await create_part(price_cents=8_000)
    request = create_order_request(part, second_part, quantity=2)

    order = (await buyer.post("/orders", json=request)).json()
    await buyer.post("/orders", json=request)

    fields = ("catalogPartId", "state", "orderId", "orderNumber", "priceCents", "quantity")
    build_parts = await pull_build_parts(buyer)
    assert [tuple(build_part[field] for field in fields) for build_part in build_parts] == [
        (str(part.id), "purchased", order["id"], order["number"], 50_000, 2),
        (str(second_part.id), "purchased", order["id"], order["number"], 8_000, 2),
    ]


async def test_purchased_part_carries_the_catalog_deltas(buyer, create_part):
    tune = await create_part(
        power_delta_kw=45, attribute_deltas={"boost": 20}, exclusive_group="ecu_tune"
    )

    await place_order(buyer, tune)

    [build_part] = await pull_build_parts(buyer)
    assert build_part["powerDeltaKw"] == 45
    assert build_part["attributeDeltas"] == {"boost": 20}
    assert build_part["exclusiveGroup"] == "ecu_tune"


async def test_planned_part_becomes_purchased(buyer, part):
    planned_part = await push_build_part(buyer, part, "planned")

    await place_order(buyer, part)

    [build_part] = await pull_build_parts(buyer)
    assert (build_part["id"], build_part["state"]) == (planned_part["id"], "purchased")
    assert build_part["notes"] == "After winter"


async def test_replacement_for_an_installed_part_is_a_second_part(buyer, part):
    await push_build_part(buyer, part, "installed")

    await place_order(buyer, part)

    states = [build_part["state"] for build_part in await pull_build_parts(buyer)]
    assert states == ["installed", "purchased"]


async def test_declined_order_adds_no_part(buyer, part):
    await place_order(buyer, part, paymentToken="decline")

    assert await pull_build_parts(buyer) == []


async def test_order_of_a_deleted_vehicle_is_paid_without_parts(buyer, part, ledger):
    order = await place_order(buyer, part, **INSTALMENTS)
    vehicle = (await pull_records(buyer))[VEHICLE_ID]
    await push_records(buyer, create_tombstone(vehicle, get_timestamp(seconds=1)))
    ledger.resolve_payment(UUID(order["id"]), "paid")

    response = await buyer.get(f"/orders/{order['id']}")

    assert response.json()["status"] == "paid"
    assert await pull_build_parts(buyer) == []


async def test_refund_returns_an_uninstalled_part_to_the_plan(buyer, part, gateway):
    order = await place_order(buyer, part)

    await refund_order(gateway, order)

    [build_part] = await pull_build_parts(buyer)
    assert (build_part["state"], build_part["orderId"]) == ("planned", None)


async def test_refund_keeps_an_installed_part(buyer, part, gateway):
    order = await place_order(buyer, part)
    [build_part] = await pull_build_parts(buyer)
    record = (await pull_records(buyer))[build_part["id"]]
    await push_records(buyer, edit_record(record, get_timestamp(seconds=1), state="installed"))

    await refund_order(gateway, order)

    assert [build_part["state"] for build_part in await pull_build_parts(buyer)] == ["installed"]
