from fastapi import APIRouter

from rennbuch.catalog.import_pages import router as import_pages_router
from rennbuch.catalog.part_pages import router as part_pages_router

router = APIRouter()
# The import pages come first, because /parts/{part_id} would match their addresses.
router.include_router(import_pages_router)
router.include_router(part_pages_router)
