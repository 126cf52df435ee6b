import pytest

from tests.helpers import PASSWORD, submit_form


async def sign_in(browser, email, password=PASSWORD):
    return await submit_form(
        browser, "/back-office/sign-in", {"email": email, "password": password}
    )


async def test_visitor_is_sent_to_sign_in(anonymous_client):
    response = await anonymous_client.get("/back-office")

    assert response.headers["Location"] == "/back-office/sign-in"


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

    assert (await browser.get("/back-office")).status_code == 403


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
