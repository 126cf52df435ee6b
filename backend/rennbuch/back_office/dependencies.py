from typing import Annotated

from fastapi import Depends

from rennbuch.accounts.models import Role, User
from rennbuch.errors import ForbiddenError
from rennbuch.pages.authentication import WebUser

BACK_OFFICE_ROLES: tuple[Role, ...] = ("staff", "partner")


async def get_back_office_user(user: WebUser) -> User:
    if user.role not in BACK_OFFICE_ROLES:
        raise ForbiddenError(f"role={user.role} has no access to the back office")
    return user


async def get_staff_user(user: WebUser) -> User:
    if user.role != "staff":
        raise ForbiddenError(f"role={user.role} has no access to staff pages")
    return user


# Staff or a partner. The route must limit a partner to their own garage.
BackOfficeUser = Annotated[User, Depends(get_back_office_user)]
