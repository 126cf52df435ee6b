import asyncio

from typer.testing import CliRunner

from rennbuch.accounts.service import find_user_by_email
from rennbuch.cli import app


async def create_staff(email, password):
    return await asyncio.to_thread(
        CliRunner().invoke, app, ["create-staff", email], input=f"{password}\n{password}\n"
    )


async def remove_staff(email):
    return await asyncio.to_thread(CliRunner().invoke, app, ["remove-staff", email])


async def test_create_staff_adds_a_staff_login(session):
    await create_staff("Chief@example.com", "long enough")

    assert (await find_user_by_email(session, "chief@example.com")).role == "staff"


async def test_create_staff_does_not_promote_an_existing_account(session, user):
    result = await create_staff(user.email, "long enough")

    assert result.exit_code == 2
    assert (await find_user_by_email(session, user.email)).role == "customer"


async def test_create_staff_refuses_a_short_password(session):
    result = await create_staff("chief@example.com", "short")

    assert result.exit_code == 2
    assert await find_user_by_email(session, "chief@example.com") is None


async def test_remove_staff_ends_the_access_of_an_open_session(staff_browser):
    await remove_staff("Staff@example.com")

    assert (await staff_browser.get("/back-office/orders")).status_code == 403


async def test_remove_staff_refuses_an_email_that_is_not_a_staff_login(user):
    assert (await remove_staff(user.email)).exit_code == 2
