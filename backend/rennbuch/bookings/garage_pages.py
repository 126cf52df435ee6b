"""The pages where staff manage garages and their logins."""

from typing import get_args
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.service import EmailTakenError
from rennbuch.bookings import garages, logins
from rennbuch.bookings.dependencies import RequestedGarage
from rennbuch.bookings.errors import GarageLimitError, TimeZoneInUseError
from rennbuch.bookings.forms import GarageForm, LoginForm, TimeZoneName
from rennbuch.bookings.models import PartnerGarage
from rennbuch.database import DatabaseSession
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage, Page

GARAGES_PATH = "/back-office/garages"

list_router = APIRouter(prefix="/garages")
detail_router = APIRouter(prefix="/garages/{garage_id}")


def create_garage_form(garage: PartnerGarage) -> Form:
    values = {name: getattr(garage, name) for name in GarageForm.model_fields}
    return Form(values | {"is_listed": "true" if garage.is_listed else ""})


async def render_garage(
    session: AsyncSession,
    page: Page,
    garage: PartnerGarage | None,
    form: Form,
    login_form: Form | None = None,
) -> Response:
    login_form = login_form or Form()
    return page.render(
        "bookings/templates/garage.html",
        422 if form.errors or login_form.errors else 200,
        garage=garage,
        form=form,
        login_form=login_form,
        partners=await logins.list_partners(session, garage) if garage else [],
        time_zones=get_args(TimeZoneName),
    )


@list_router.get("")
async def show_garages(session: DatabaseSession, page: CurrentPage) -> Response:
    available_garages = await garages.list_available_garages(session)
    return page.render(
        "bookings/templates/garages.html",
        garages=(await session.scalars(garages.ALL_GARAGES)).all(),
        free_slots={garage.id: garage.slots for garage in available_garages},
    )


@list_router.get("/new")
async def show_new_garage(session: DatabaseSession, page: CurrentPage) -> Response:
    form = Form({"locale": page.locale, "time_zone": "America/Toronto", "is_listed": "true"})
    return await render_garage(session, page, None, form)


@list_router.post("/new")
async def submit_new_garage(
    session: DatabaseSession, page: CurrentPage, form: SubmittedForm
) -> Response:
    fields = form.validate(GarageForm)
    if fields is None:
        return await render_garage(session, page, None, form)
    try:
        garage = await garages.create_garage(session, fields)
    except GarageLimitError:
        limit = garages.MAX_GARAGE_COUNT
        form.errors["form"] = page.translate("bookings.errors.garage_limit", limit=limit)
        return await render_garage(session, page, None, form)
    return page.redirect(f"{GARAGES_PATH}/{garage.id}", notice="bookings.notices.garage_created")


@detail_router.get("")
async def show_garage(
    session: DatabaseSession, page: CurrentPage, garage: RequestedGarage
) -> Response:
    return await render_garage(session, page, garage, create_garage_form(garage))


@detail_router.post("")
async def submit_garage(
    session: DatabaseSession, page: CurrentPage, form: SubmittedForm, garage: RequestedGarage
) -> Response:
    if fields := form.validate(GarageForm):
        try:
            await garages.update_garage(session, garage, fields)
        except TimeZoneInUseError:
            form.errors["time_zone"] = page.translate("bookings.errors.time_zone_in_use")
    if form.errors:
        return await render_garage(session, page, garage, form)
    return page.redirect(f"{GARAGES_PATH}/{garage.id}", notice="bookings.notices.saved")


@detail_router.post("/logins")
async def submit_login(
    session: DatabaseSession, page: CurrentPage, form: SubmittedForm, garage: RequestedGarage
) -> Response:
    if fields := form.validate(LoginForm):
        try:
            await logins.invite_partner(session, garage, fields.login_email)
        except EmailTakenError:
            form.errors["login_email"] = page.translate("bookings.errors.email_taken")
    if form.errors:
        return await render_garage(session, page, garage, create_garage_form(garage), form)
    return page.redirect(f"{GARAGES_PATH}/{garage.id}", notice="bookings.notices.invited")


@detail_router.post("/logins/{user_id}/remove")
async def remove_login(
    session: DatabaseSession, page: CurrentPage, garage: RequestedGarage, user_id: UUID
) -> Response:
    await logins.remove_partner(session, garage, user_id)
    return page.redirect(f"{GARAGES_PATH}/{garage.id}", notice="bookings.notices.login_removed")
