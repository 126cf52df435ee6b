from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from rennbuch.catalog.images import IMAGE_FILE_NAME_PATTERN, IMAGE_MEDIA_TYPES, get_image_directory
from rennbuch.catalog.listing import list_catalog_page
from rennbuch.catalog.models import IMAGE_URL_PREFIX
from rennbuch.catalog.schemas import CatalogItem, CatalogPage, CatalogQuery
from rennbuch.catalog.service import PartNotFoundError, get_listed_part
from rennbuch.database import DatabaseSession
from rennbuch.errors import NotFoundError
from rennbuch.schemas import Locale

IMAGE_HEADERS = {
    "Cache-Control": "public, max-age=86400",
    # An SVG opened as a page must not run scripts on the back office's origin.
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def list_catalog_parts(
    query: Annotated[CatalogQuery, Query()], session: DatabaseSession
) -> CatalogPage:
    """Lists the parts whose fitment keys contain `fitmentKey`."""
    return await list_catalog_page(session, query)


@router.get("/catalog/{part_id}")
async def get_catalog_part(
    part_id: str, session: DatabaseSession, locale: Locale = "en"
) -> CatalogItem:
    """Answers 404 `part_not_found` for an unknown or discontinued part."""
    try:
        part_uuid = UUID(part_id)
    except ValueError as error:
        raise PartNotFoundError("part_id is not a UUID") from error
    return CatalogItem.from_part(await get_listed_part(session, part_uuid), locale)


@router.get(f"{IMAGE_URL_PREFIX}/{{file_name}}", include_in_schema=False)
def get_part_image(
    file_name: Annotated[str, Path(pattern=IMAGE_FILE_NAME_PATTERN)],
) -> FileResponse:
    path = get_image_directory() / file_name
    if not path.is_file():
        raise NotFoundError(f"no part image has file_name={file_name}")
    media_type = IMAGE_MEDIA_TYPES[path.suffix.lower()]
    return FileResponse(path, media_type=media_type, headers=IMAGE_HEADERS)
