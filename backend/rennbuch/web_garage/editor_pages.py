"""Adding and editing. A new vehicle gets its id first, so a repeated submit adds no second car."""

from typing import Annotated, Any, get_args
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, Response
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.service import lock_user
from rennbuch.clock import get_current_time
from rennbuch.database import DatabaseSession
from rennbuch.errors import NotFoundError
from rennbuch.pages.authentication import WebUser
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage, Page
from rennbuch.sync.records import BodyStyle, Make, RecordId, VehicleData
from rennbuch.sync.service import find_record, save_record
from rennbuch.vehicles.build import format_vehicle_name
from rennbuch.web_garage.variants import (
    CUSTOM_VARIANT,
    VariantQuery,
    get_variant_fields,
    list_variants,
)
from rennbuch.web_garage.vehicle_form import (
    IDENTITY_FIELDS,
    apply_vehicle_form,
    create_vehicle_form,
)

FIRST_LISTED_YEAR = 1950
MAKE_OPTIONS = [(make, make) for make in get_args(Make)]

Selection = Annotated[VariantQuery, Query()]

router = APIRouter()


async def load_vehicle_fields(
    session: AsyncSession, user_id: UUID, vehicle_id: str, selection: VariantQuery
) -> dict[str, Any]:
    """Returns the stored vehicle's fields, overlaid with those of the selected variant."""
    vehicle = await find_record(session, user_id, VehicleData, vehicle_id)
    if vehicle is None and selection.variant is None:
        raise NotFoundError(f"vehicle id={vehicle_id} does not exist")
    stored_fields = vehicle.data.model_dump(by_alias=False) if vehicle else {}
    return stored_fields | get_variant_fields(selection)


def render_vehicle_form(
    page: Page, vehicle_id: str, fields: dict[str, Any], form: Form
) -> Response:
    return page.render(
        "web_garage/templates/vehicle_form.html",
        422 if form.errors else 200,
        vehicle_id=vehicle_id,
        form=form,
        is_new="created_at" not in fields,
        has_fitment=bool(fields.get("fitment_key")),
        fields=fields,
        vehicle_name=format_vehicle_name(fields.get("model", ""), fields.get("trim", "")),
        identity_fields=IDENTITY_FIELDS,
        make_options=MAKE_OPTIONS,
        body_style_options=[
            (style, page.translate(f"web_garage.bodies.{style}")) for style in get_args(BodyStyle)
        ],
    )


@router.get("/new-vehicle")
async def start_new_vehicle(page: CurrentPage, user: WebUser) -> Response:
    return page.redirect(f"/garage/vehicles/{uuid4()}/model")


@router.get("/vehicles/{vehicle_id}/model")
async def show_model_picker(
    page: CurrentPage, user: WebUser, vehicle_id: RecordId, selection: Selection
) -> Response:
    years = range(get_current_time().year + 1, FIRST_LISTED_YEAR - 1, -1)
    return page.render(
        "web_garage/templates/model_picker.html",
        vehicle_id=vehicle_id,
        selection=selection,
        form=Form(),
        year_options=[(year, year) for year in years],
        make_options=MAKE_OPTIONS,
        variants=list_variants(selection),
        custom_variant=CUSTOM_VARIANT,
    )


@router.get("/vehicles/{vehicle_id}/edit")
async def show_vehicle_form(
    session: DatabaseSession,
    page: CurrentPage,
    user: WebUser,
    vehicle_id: RecordId,
    selection: Selection,
) -> Response:
    fields = await load_vehicle_fields(session, user.id, vehicle_id, selection)
    return render_vehicle_form(page, vehicle_id, fields, create_vehicle_form(fields))


@router.post("/vehicles/{vehicle_id}/edit")
async def submit_vehicle_form(
    session: DatabaseSession,
    page: CurrentPage,
    user: WebUser,
    vehicle_id: RecordId,
    selection: Selection,
    form: SubmittedForm,
) -> Response:
    await lock_user(session, user.id)
    fields = await load_vehicle_fields(session, user.id, vehicle_id, selection)
    vehicle = apply_vehicle_form(form, fields)
    if vehicle is None:
        return render_vehicle_form(page, vehicle_id, fields, form)
    if not await save_record(session, user.id, vehicle_id, vehicle):
        raise NotFoundError(f"vehicle id={vehicle_id} is deleted")
    return page.redirect(f"/garage/vehicles/{vehicle_id}", notice="web_garage.saved")
