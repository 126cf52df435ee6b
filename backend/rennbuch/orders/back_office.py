from typing import Annotated, Literal, get_args
from uuid import UUID

from fastapi import APIRouter, Query, Response
from pydantic import Field
from sqlalchemy.orm import joinedload

from rennbuch.accounts.models import User
from rennbuch.database import DatabaseSession
from rennbuch.orders.dependencies import OptionalGateway
from rennbuch.orders.models import Order, OrderStatus
from rennbuch.orders.reconciliation import refund_order
from rennbuch.orders.schemas import MAX_ORDER_NUMBER
from rennbuch.orders.service import OrderSelect, get_one_order, list_order_page, select_orders
from rennbuch.pages.forms import Form
from rennbuch.pages.page import CurrentPage
from rennbuch.schemas import SafeString, Schema

DISPLAY_TIME_ZONE = "America/Toronto"

router = APIRouter(prefix="/orders")


class OrderFilter(Schema):
    q: Annotated[SafeString, Field(max_length=254)] = ""
    status: OrderStatus | Literal[""] = ""
    cursor: Annotated[int, Field(ge=0, le=MAX_ORDER_NUMBER)] | None = None


def select_filtered_orders(order_filter: OrderFilter) -> OrderSelect:
    """`q` is an order number, with or without "#", or part of the customer's email."""
    statement = select_orders().options(joinedload(Order.user))
    if order_filter.status:
        statement = statement.filter_by(status=order_filter.status)
    term = order_filter.q.strip().removeprefix("#").lower()
    if term.isdecimal() and int(term) <= MAX_ORDER_NUMBER:
        return statement.filter_by(number=int(term))
    if term:
        return statement.where(Order.user.has(User.email.contains(term, autoescape=True)))
    return statement


@router.get("")
async def show_orders(
    page: CurrentPage, session: DatabaseSession, order_filter: Annotated[OrderFilter, Query()]
) -> Response:
    statement = select_filtered_orders(order_filter)
    orders, next_cursor = await list_order_page(session, statement, order_filter.cursor)
    return page.render(
        "orders/templates/orders.html",
        orders=orders,
        next_cursor=next_cursor,
        order_filter=order_filter,
        form=Form(values={"q": order_filter.q, "status": order_filter.status}),
        statuses=get_args(OrderStatus),
        time_zone=DISPLAY_TIME_ZONE,
    )


@router.get("/{order_id}")
async def show_order(page: CurrentPage, session: DatabaseSession, order_id: UUID) -> Response:
    statement = select_orders().options(joinedload(Order.user)).filter_by(id=order_id)
    order = await get_one_order(session, statement)
    return page.render("orders/templates/order.html", order=order, time_zone=DISPLAY_TIME_ZONE)


@router.post("/{order_id}/refund")
async def submit_refund(
    page: CurrentPage, session: DatabaseSession, gateway: OptionalGateway, order_id: UUID
) -> Response:
    order = await get_one_order(session, select_orders().filter_by(id=order_id))
    await refund_order(session, gateway, order)
    notice = "orders.refund_completed" if order.status == "refunded" else None
    return page.redirect(f"/back-office/orders/{order_id}", notice=notice)
