import re

import pytest
from fastapi import FastAPI

from rennbuch.back_office.routes import router
from tests.helpers import PASSWORD, submit_form


def list_protected_routes():
    """Returns the method and a sample path of every back-office route but sign-in and sign-out."""
    app = FastAPI()
    app.include_router(router)
    return [
        (method, re.sub(r"{\w+}", "1", path))
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if "/sign-" not in path
    ]


async def sign_in(browser, email, password=PASSWORD):
    return await submit_form(
        browser, "/back-office/sign-in", {"email": email, "password": password}
    )


async def test_every_route_redirects_an_anonymous_request_to_sign_in(anonymous_client):
    for method, path in list_protected_routes():
        response = await anonymous_client.request(method, path)

        assert response.headers.get("Location") == "/back-office/sign-in", path


async def test_every_form_requires_a_csrf_token(staff_browser):
    for method, path in list_protected_routes():
        if method != "get":
            response = await staff_browser.request(method, path)

            assert "This form has expired" in response.text, path


@pytest.mark.parametrize(("role", "section"), [("staff", "orders"), ("partner", "bookings")])
async def test_each_role_starts_on_its_section(anonymous_client, create_account, role, section):
    await sign_in(anonymous_client, (await create_account(role=role)).email)

    response = await anonymous_client.get("/back-office")

    assert response.headers["Location"] == f"/back-office/{section}"


async def test_customer_cannot_sign_in(anonymous_client, user):
    response = await sign_in(anonymous_client, user.email)

    assert response.status_code == 403
    assert "rennbuch_session" not in anonymous_client.cookies


async def test_customer_with_a_garage_session_is_refused(create_browser, user):
    browser = await create_browser(user)

    for method, path in list_protected_routes():
        assert "doesn’t have access" in (await browser.request(method, path)).text, path


@pytest.mark.parametrize("section", ["parts", "orders"])
async def test_partner_cannot_open_staff_sections(create_browser, create_account, section):
    browser = await create_browser(await create_account(role="partner"))

    assert (await browser.get(f"/back-office/{section}")).status_code == 403


async def test_wrong_password_keeps_the_email_but_not_the_password(anonymous_client, user):
    response = await sign_in(anonymous_client, user.email, "wrong-password")

    assert "The email or password is incorrect." in response.text
    assert f'value="{user.email}"' in response.text
    assert "wrong-password" not in response.text


async def test_access_token_does_not_open_the_back_office(create_client, create_account):
    client = await create_client(await create_account(role="staff"))
    client.cookies["rennbuch_session"] = client.headers["Authorization"].split()[1]

    assert (await client.get("/back-office")).headers["Location"] == "/back-office/sign-in"


async def test_sign_out_revokes_the_cookie(staff_browser, anonymous_client):
    anonymous_client.cookies["rennbuch_session"] = staff_browser.cookies["rennbuch_session"]

    await submit_form(staff_browser, "/back-office/sign-out")

    response = await anonymous_client.get("/back-office")
    assert response.headers["Location"] == "/back-office/sign-in"
