import re

import pytest

from tests.helpers import PASSWORD, submit_form

NEW_PASSWORD = "a new password"


@pytest.fixture
def request_reset(anonymous_client):
    return lambda email, **fields: anonymous_client.post(
        "/auth/password-reset", json={"email": email, **fields}
    )


@pytest.fixture
async def reset_url(request_reset, user, deliver_mail):
    await request_reset(user.email)
    [mail] = await deliver_mail()
    return re.search(r"https://\S+", mail)[0]


async def get_login_status(client, user, password):
    body = {"email": user.email, "password": password}
    return (await client.post("/auth/login", json=body)).status_code


async def test_mailed_link_replaces_the_password(anonymous_client, user, reset_url):
    assert user.email in (await anonymous_client.get(reset_url)).text

    await submit_form(anonymous_client, reset_url, {"password": NEW_PASSWORD})

    assert await get_login_status(anonymous_client, user, NEW_PASSWORD) == 200
    assert await get_login_status(anonymous_client, user, PASSWORD) == 401


async def test_reset_signs_out_every_device(anonymous_client, client, reset_url):
    await submit_form(anonymous_client, reset_url, {"password": NEW_PASSWORD})

    assert (await client.get("/sync")).status_code == 401


async def test_link_is_single_use(anonymous_client, reset_url):
    await submit_form(anonymous_client, reset_url, {"password": NEW_PASSWORD})

    response = await submit_form(anonymous_client, reset_url, {"password": "a third password"})

    assert "This link has expired or was already used." in response.text


async def test_short_password_is_refused(anonymous_client, reset_url):
    response = await submit_form(anonymous_client, reset_url, {"password": "short"})

    assert "Use at least 8 characters." in response.text


async def test_unknown_email_gets_the_same_response_and_no_mail(request_reset, user, deliver_mail):
    known, unknown = await request_reset(user.email), await request_reset("nobody@example.com")

    assert (unknown.status_code, unknown.content) == (known.status_code, known.content)
    assert len(await deliver_mail()) == 1


async def test_mail_is_in_the_accounts_language(client, request_reset, user, deliver_mail):
    await client.patch("/me", json={"locale": "fr"})

    await request_reset(user.email)

    [mail] = await deliver_mail()
    assert "Subject: Réinitialisez votre mot de passe Rennbuch" in mail


async def test_forgot_password_page_sends_the_mail(anonymous_client, user, deliver_mail):
    await submit_form(anonymous_client, "/account/forgot-password", {"email": user.email})

    [mail] = await deliver_mail()
    assert user.email in mail


@pytest.mark.parametrize("email", ["owner@example.com", "nobody@example.com"])
async def test_requests_are_limited_per_email(request_reset, user, settings, email):
    for _ in range(settings.password_reset_limit_per_email):
        await request_reset(email)

    assert (await request_reset(email)).status_code == 429
