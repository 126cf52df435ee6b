from uuid import UUID

from fastapi import APIRouter, Response
from starlette.datastructures import UploadFile

from rennbuch.catalog.importing import jobs
from rennbuch.catalog.importing.columns import COLUMNS
from rennbuch.catalog.importing.downloads import build_fitment_key_list, build_template
from rennbuch.catalog.importing.reader import MAX_FILE_BYTES
from rennbuch.catalog.importing.report import ImportReport
from rennbuch.catalog.part_pages import PARTS_PATH
from rennbuch.config import get_settings
from rennbuch.database import DatabaseSession
from rennbuch.errors import InvalidRequestError
from rennbuch.pages.forms import Form
from rennbuch.pages.page import CurrentPage
from rennbuch.schemas import MULTIPART_OVERHEAD_BYTES

IMPORTS_PATH = f"{PARTS_PATH}/imports"

router = APIRouter(prefix="/parts/imports")


@router.get("")
async def show_imports(page: CurrentPage, session: DatabaseSession) -> Response:
    return page.render(
        "catalog/templates/imports.html",
        form=Form(),
        imports=await jobs.list_recent_imports(session),
        required_columns=[column.name for column in COLUMNS.values() if column.is_required],
        max_megabytes=MAX_FILE_BYTES // 1024**2,
        has_feed=get_settings().catalog_feed_url is not None,
    )


@router.get("/template.csv")
async def download_template() -> Response:
    return create_csv_response("catalog-template.csv", build_template())


@router.get("/fitment-keys.csv")
async def download_fitment_keys() -> Response:
    return create_csv_response("fitment-keys.csv", build_fitment_key_list())


@router.post("", max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_catalog(page: CurrentPage, session: DatabaseSession) -> Response:
    # FastAPI would read a declared UploadFile parameter before it checks the user's role.
    file = (await page.request.form()).get("file")
    if not isinstance(file, UploadFile):
        raise InvalidRequestError("form field file is missing")
    catalog_import = await jobs.create_upload(session, file.filename or "catalog.csv", file.file)
    return page.redirect(f"{IMPORTS_PATH}/{catalog_import.id}")


@router.get("/{import_id}")
async def show_import(import_id: UUID, page: CurrentPage, session: DatabaseSession) -> Response:
    catalog_import = await jobs.get_import(session, import_id)
    return page.render(
        "catalog/templates/import.html",
        catalog_import=catalog_import,
        report=ImportReport.model_validate(catalog_import.report or {}),
    )


@router.post("/{import_id}/confirm")
async def confirm_import(import_id: UUID, page: CurrentPage, session: DatabaseSession) -> Response:
    await jobs.confirm_upload(session, import_id)
    return page.redirect(f"{IMPORTS_PATH}/{import_id}")


def create_csv_response(file_name: str, content: bytes) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type="text/csv", headers=headers)
