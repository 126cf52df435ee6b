from typing import get_args

from fastapi import APIRouter, Depends, Response

from rennbuch.accounts.models import Role
from rennbuch.accounts.sign_in_pages import create_sign_in_router
from rennbuch.attachments.responses import create_file_response
from rennbuch.attachments.service import get_attachment
from rennbuch.database import DatabaseSession
from rennbuch.pages.authentication import WebUser
from rennbuch.pages.csrf import verify_csrf_token
from rennbuch.pages.page import CurrentPage
from rennbuch.sync.records import BodyStyle, PaintColor, RecordId, VehicleData
from rennbuch.sync.service import delete_record
from rennbuch.vehicles.queries import load_odometer_km
from rennbuch.vehicles.trims import HP_PER_KW, LB_FT_PER_NM
from rennbuch.web_garage.editor_pages import router as editor_router
from rennbuch.web_garage.illustrations import render_illustration
from rennbuch.web_garage.service import get_vehicle, list_build_summaries, load_build

HOME_PATH = "/garage"
UNIT_FACTORS = {"hp": HP_PER_KW, "lb_ft": LB_FT_PER_NM}

router = APIRouter(prefix=HOME_PATH, dependencies=[Depends(verify_csrf_token)])
router.include_router(
    create_sign_in_router(HOME_PATH, "web_garage/templates/sign_in.html", get_args(Role))
)
router.include_router(editor_router)


@router.get("")
async def show_garage(session: DatabaseSession, page: CurrentPage, user: WebUser) -> Response:
    return page.render(
        "web_garage/templates/garage.html",
        builds=await list_build_summaries(session, user.id),
        unit_factors=UNIT_FACTORS,
    )


@router.get("/vehicles/{vehicle_id}")
async def show_vehicle(
    session: DatabaseSession, page: CurrentPage, user: WebUser, vehicle_id: RecordId
) -> Response:
    build = await load_build(session, user.id, vehicle_id)
    return page.render(
        "web_garage/templates/vehicle.html",
        build=build,
        odometer_km=await load_odometer_km(session, user.id, vehicle_id, build),
        unit_factors=UNIT_FACTORS,
    )


@router.post("/vehicles/{vehicle_id}/delete")
async def delete_vehicle(
    session: DatabaseSession, page: CurrentPage, user: WebUser, vehicle_id: RecordId
) -> Response:
    await delete_record(session, user.id, VehicleData, vehicle_id)
    return page.redirect(HOME_PATH, notice="web_garage.removed")


@router.get("/vehicles/{vehicle_id}/photo")
async def download_vehicle_photo(
    session: DatabaseSession, user: WebUser, vehicle_id: RecordId
) -> Response:
    photo_id = (await get_vehicle(session, user.id, vehicle_id)).data.photo_uri
    return await create_file_response(await get_attachment(session, user.id, photo_id or ""))


@router.get("/illustrations/{body_style}")
async def download_illustration(body_style: BodyStyle, color: PaintColor) -> Response:
    return Response(
        render_illustration(body_style, color),
        media_type="image/svg+xml",
        headers={"Cache-Control": "public, max-age=86400"},
    )
