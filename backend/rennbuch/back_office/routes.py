from fastapi import APIRouter, Depends, Response

from rennbuch.accounts.sign_in_pages import create_sign_in_router
from rennbuch.back_office.dependencies import (
    BACK_OFFICE_ROLES,
    BackOfficeUser,
    get_back_office_user,
    get_staff_user,
)
from rennbuch.bookings.back_office import router as bookings_router
from rennbuch.catalog.back_office import router as catalog_router
from rennbuch.orders.back_office import router as orders_router
from rennbuch.pages.csrf import verify_csrf_token
from rennbuch.pages.page import CurrentPage

HOME_PATH = "/back-office"

router = APIRouter(prefix=HOME_PATH)
router.include_router(
    create_sign_in_router(HOME_PATH, "back_office/templates/sign_in.html", BACK_OFFICE_ROLES)
)
for feature_router, check_role in (
    (catalog_router, get_staff_user),
    (orders_router, get_staff_user),
    (bookings_router, get_back_office_user),
):
    # The role comes first, because the CSRF check reads the body, which can be a large upload.
    router.include_router(
        feature_router, dependencies=[Depends(check_role), Depends(verify_csrf_token)]
    )


@router.get("")
async def show_back_office_home(page: CurrentPage, user: BackOfficeUser) -> Response:
    return page.redirect(f"{HOME_PATH}/{'orders' if user.role == 'staff' else 'bookings'}")
