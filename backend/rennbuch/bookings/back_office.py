from fastapi import APIRouter, Depends

from rennbuch.back_office.dependencies import get_staff_user
from rennbuch.bookings import booking_pages, garage_pages, slot_pages

router = APIRouter()
router.include_router(booking_pages.router)
router.include_router(garage_pages.router, dependencies=[Depends(get_staff_user)])
router.include_router(slot_pages.router, dependencies=[Depends(get_staff_user)])
