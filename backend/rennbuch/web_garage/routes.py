from typing import get_args

from fastapi import APIRouter

from rennbuch.accounts.models import Role
from rennbuch.accounts.sign_in_pages import create_sign_in_router

router = APIRouter(prefix="/garage")
router.include_router(
    create_sign_in_router("/garage", "web_garage/templates/sign_in.html", get_args(Role))
)
