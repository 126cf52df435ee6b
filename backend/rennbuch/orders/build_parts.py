"""Mirrors an order on the customer's build list. The caller holds the user's row lock."""

from uuid import uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.orders.models import Order, OrderItem
from rennbuch.sync.models import BuildPartRow
from rennbuch.sync.records import BuildPartData, LocalizedNames
from rennbuch.sync.service import load_records, save_record


async def add_purchased_parts(session: AsyncSession, order: Order) -> None:
    """Adds each item as purchased, or converts the planned part that refers to the same product.

    Nothing is written when the vehicle has been deleted.
    """
    user_id, vehicle_id = order.user_id, order.vehicle_id
    if not user_id or not vehicle_id:
        return
    part_ids = [str(item.part_id) for item in order.items]
    is_ordered = BuildPartRow.data["catalogPartId"].as_string().in_(part_ids)
    is_on_vehicle = BuildPartRow.vehicle_id == vehicle_id
    planned_parts = {
        part.data.catalog_part_id: part
        for part in await load_records(session, user_id, BuildPartData, is_on_vehicle, is_ordered)
        if part.data.state == "planned" and part.data.order_id is None
    }
    for item in order.items:
        if planned_part := planned_parts.get(str(item.part_id)):
            record_id, data = planned_part.id, planned_part.data
        else:
            record_id = uuid5(order.id, str(item.part_id)).hex
            data = _create_build_part(order, vehicle_id, item)
        data.state = "purchased"
        data.order_id = str(order.id)
        data.order_number = order.number
        data.price_cents = item.price_cents
        data.quantity = item.quantity
        await save_record(session, user_id, record_id, data)


async def revert_purchased_parts(session: AsyncSession, order: Order) -> None:
    """Returns the order's uninstalled parts to the plan. An installed part stays as it is."""
    if not order.user_id or not order.vehicle_id:
        return
    is_of_order = BuildPartRow.data["orderId"].as_string() == str(order.id)
    is_on_vehicle = BuildPartRow.vehicle_id == order.vehicle_id
    parts = await load_records(session, order.user_id, BuildPartData, is_on_vehicle, is_of_order)
    for part in parts:
        if part.data.state == "purchased":
            part.data.state = "planned"
            part.data.order_id = part.data.order_number = None
            await save_record(session, order.user_id, part.id, part.data)


def _create_build_part(order: Order, vehicle_id: str, item: OrderItem) -> BuildPartData:
    return BuildPartData(
        vehicle_id=vehicle_id,
        catalog_part_id=str(item.part_id),
        name=item.get_name(order.locale),
        localized_names=LocalizedNames(en=item.name_en, fr=item.name_fr),
        system=item.part.system,
        state="planned",
        power_delta_kw=item.part.power_delta_kw,
        torque_delta_nm=item.part.torque_delta_nm,
        attribute_deltas=item.part.attribute_deltas,
        exclusive_group=item.part.exclusive_group,
        required_groups=item.part.required_groups,
        created_at=order.paid_at,
    )
