from fastapi import APIRouter, Depends

from rennbuch.back_office.dependencies import get_staff_user
from rennbuch.bookings import booking_pages, garage_pages, slot_pages

STAFF_ROUTERS = (garage_pages.list_router, garage_pages.detail_router, slot_pages.router)

router = APIRouter()
router.include_router(booking_pages.router)
for staff_router in STAFF_ROUTERS:
    router.include_router(staff_router, dependencies=[Depends(get_staff_user)])
