import asyncio
from collections.abc import Callable
from typing import Annotated, Literal, get_args
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile
from fastapi import Form as FormField

from rennbuch.catalog import inventory
from rennbuch.catalog.images import MAX_IMAGE_BYTES, InvalidImageError, store_uploaded_image
from rennbuch.catalog.importing.numbers import parse_price_cents, parse_stock_quantity
from rennbuch.catalog.importing.report import ImportProblemError
from rennbuch.catalog.inventory import INVENTORY_PAGE_SIZE, Availability, PartOffer
from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.schemas import MAX_QUERY_LENGTH
from rennbuch.database import DatabaseSession
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage, Page, PageNumber
from rennbuch.schemas import MULTIPART_OVERHEAD_BYTES
from rennbuch.systems import VehicleSystem
from rennbuch.vehicles.trims import find_trims_by_fitment_key

PARTS_PATH = "/back-office/parts"
MAX_DISPLAYED_VEHICLE_COUNT = 40

router = APIRouter(prefix="/parts")


@router.get("")
async def show_parts(
    page: CurrentPage,
    session: DatabaseSession,
    q: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
    system: VehicleSystem | Literal[""] = "",
    availability: Availability | Literal[""] = "",
    page_number: PageNumber = 1,
) -> Response:
    parts, total_count = await inventory.search_inventory(
        session,
        query=q,
        system=system or None,
        availability=availability or None,
        page_number=page_number,
    )
    has_next_page = page_number * INVENTORY_PAGE_SIZE < total_count
    return page.render(
        "catalog/templates/parts.html",
        form=Form({"q": q, "system": system, "availability": availability}),
        systems=get_args(VehicleSystem),
        availabilities=get_args(Availability),
        parts=parts,
        total_count=total_count,
        previous_url=page.build_url(page=page_number - 1) if page_number > 1 else None,
        next_url=page.build_url(page=page_number + 1) if has_next_page else None,
    )


@router.get("/{part_id}")
async def show_part(part_id: UUID, page: CurrentPage, session: DatabaseSession) -> Response:
    part = await inventory.get_inventory_part(session, part_id)
    return render_part(page, part, build_offer_form(page, part))


@router.post("/{part_id}")
async def save_part_offer(
    part_id: UUID,
    page: CurrentPage,
    session: DatabaseSession,
    form: SubmittedForm,
    displayed_price_cents: Annotated[int, FormField()],
    displayed_stock_on_hand: Annotated[int, FormField()],
    displayed_is_listed: Annotated[bool, FormField()],
) -> Response:
    part = await inventory.get_inventory_part(session, part_id, for_update=True)
    displayed = PartOffer(displayed_price_cents, displayed_stock_on_hand, displayed_is_listed)
    price_cents = parse_field(page, form, "price", parse_price_cents)
    stock_on_hand = parse_field(page, form, "stock", parse_stock_quantity)
    if price_cents is None or stock_on_hand is None:
        return render_part(page, part, form, displayed)
    try:
        submitted = PartOffer(price_cents, stock_on_hand, "is_listed" in form.values)
        inventory.update_offer(part, displayed, submitted)
    except inventory.StockChangedError:
        form.errors["stock"] = page.translate("catalog.stock_changed", stock=part.stock_on_hand)
        return render_part(page, part, form, displayed._replace(stock_on_hand=part.stock_on_hand))
    return page.redirect(f"{PARTS_PATH}/{part_id}", notice="catalog.part_saved")


@router.post("/{part_id}/image", max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def save_part_image(
    part_id: UUID, image: UploadFile, page: CurrentPage, session: DatabaseSession
) -> Response:
    part = await inventory.get_inventory_part(session, part_id)
    try:
        part.image_file_name = await asyncio.to_thread(store_uploaded_image, await image.read())
    except InvalidImageError:
        form = build_offer_form(page, part)
        form.errors["image"] = page.translate("catalog.invalid_image")
        return render_part(page, part, form)
    return page.redirect(f"{PARTS_PATH}/{part_id}", notice="catalog.image_saved")


@router.post("/{part_id}/image/remove")
async def remove_part_image(part_id: UUID, page: CurrentPage, session: DatabaseSession) -> Response:
    # The file stays, because other parts can share it.
    (await inventory.get_inventory_part(session, part_id)).image_file_name = None
    return page.redirect(f"{PARTS_PATH}/{part_id}", notice="catalog.image_removed")


def parse_field(page: Page, form: Form, name: str, parse: Callable[[str], int]) -> int | None:
    """Returns the parsed value, or None after adding the field's error to the form."""
    try:
        return parse(form.values.get(name, ""))
    except ImportProblemError as error:
        form.errors[name] = error.problem.describe(page.locale)
        return None


def build_offer_form(page: Page, part: CatalogPart) -> Form:
    dollars, cents = divmod(part.price_cents, 100)
    decimal_separator = "," if page.locale == "fr" else "."
    return Form(
        {
            "price": f"{dollars}{decimal_separator}{cents:02}",
            "stock": str(part.stock_on_hand),
            "is_listed": "true" if part.is_listed else "",
        }
    )


def list_vehicle_names(part: CatalogPart) -> list[str]:
    """Returns the fitting trims' names. A key that the trim table lacks stands for itself."""
    names = set()
    for fitment_key in part.fitment_keys:
        trims = find_trims_by_fitment_key(fitment_key)
        trim_names = {f"{trim.make} {trim.display_name} ({trim.generation})" for trim in trims}
        names |= trim_names or {fitment_key}
    return sorted(names)


def render_part(
    page: Page, part: CatalogPart, form: Form, displayed: PartOffer | None = None
) -> Response:
    vehicle_names = list_vehicle_names(part)
    return page.render(
        "catalog/templates/part.html",
        422 if form.errors else 200,
        part=part,
        form=form,
        displayed=displayed or inventory.get_offer(part),
        vehicle_names=vehicle_names[:MAX_DISPLAYED_VEHICLE_COUNT],
        hidden_vehicle_count=max(0, len(vehicle_names) - MAX_DISPLAYED_VEHICLE_COUNT),
    )
