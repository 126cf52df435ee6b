from fastapi import APIRouter

from rennbuch.bookings.back_office import router as bookings_router
from rennbuch.catalog.back_office import router as catalog_router
from rennbuch.orders.back_office import router as orders_router

router = APIRouter(prefix="/back-office")
router.include_router(catalog_router)
router.include_router(orders_router)
router.include_router(bookings_router)
