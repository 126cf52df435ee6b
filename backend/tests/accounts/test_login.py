import asyncio

import pytest

from rennbuch.accounts.service import find_user_by_email
from tests.helpers import PASSWORD


async def post_credentials(client, action, email, password=PASSWORD):
    return await client.post(f"/auth/{action}", json={"email": email, "password": password})


async def test_registration_returns_a_working_token(anonymous_client):
    tokens = (await post_credentials(anonymous_client, "register", "new@example.com")).json()

    response = await anonymous_client.get(
        "/sync", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )

    assert response.status_code == 200


async def test_email_is_taken_in_any_letter_case(anonymous_client, user):
    response = await post_credentials(anonymous_client, "register", user.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_registration_cannot_choose_a_role(anonymous_client, session):
    body = {"email": "new@example.com", "password": PASSWORD, "role": "staff"}

    await anonymous_client.post("/auth/register", json=body)

    assert (await find_user_by_email(session, "new@example.com")).role == "customer"


@pytest.mark.parametrize("password", ["short12", "x" * 129, "with a \x00 byte"])
async def test_bad_password_is_refused_without_being_echoed(anonymous_client, password):
    response = await post_credentials(anonymous_client, "register", "new@example.com", password)

    assert response.status_code == 422
    assert password not in response.json()["message"]


async def test_long_password_is_not_truncated(anonymous_client):
    await post_credentials(anonymous_client, "register", "new@example.com", "x" * 100 + "a")

    response = await post_credentials(anonymous_client, "login", "new@example.com", "x" * 100 + "b")

    assert response.status_code == 401


async def test_login_ignores_letter_case_and_surrounding_spaces(anonymous_client, user):
    response = await post_credentials(anonymous_client, "login", f" {user.email.upper()} ")

    assert response.json()["userId"] == str(user.id)


async def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client, user):
    unknown = await post_credentials(anonymous_client, "login", "nobody@example.com")
    wrong = await post_credentials(anonymous_client, "login", user.email, "wrong password")

    assert (unknown.status_code, unknown.json()) == (401, wrong.json())


@pytest.mark.parametrize("email", ["owner@example.com", "nobody@example.com"])
async def test_concurrent_login_attempts_stop_at_the_limit(anonymous_client, user, settings, email):
    attempt_count = settings.login_limit_per_email + 3

    responses = await asyncio.gather(
        *(post_credentials(anonymous_client, "login", email, "guess") for _ in range(attempt_count))
    )

    assert [response.status_code for response in responses].count(429) == 3


async def test_successful_logins_do_not_lock_the_account(anonymous_client, user, settings):
    for _ in range(settings.login_limit_per_email + 1):
        response = await post_credentials(anonymous_client, "login", user.email)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("action", "setting"),
    [("login", "login_limit_per_address"), ("register", "registration_limit_per_address")],
)
async def test_one_address_is_limited_across_emails(
    anonymous_client, settings, monkeypatch, action, setting
):
    monkeypatch.setattr(settings, setting, 1)
    await post_credentials(anonymous_client, action, "first@example.com")

    response = await post_credentials(anonymous_client, action, "second@example.com")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


async def test_oversized_body_is_refused(anonymous_client):
    response = await post_credentials(anonymous_client, "login", "a@example.com", "x" * 20_000)

    assert response.status_code == 413


@pytest.mark.parametrize(
    "email", ["éric@example.com", "eric@exämple.com", "eric@xn--exmple-cua.com"]
)
async def test_non_ascii_email_is_refused(anonymous_client, email):
    body = {"email": email, "password": PASSWORD}

    assert (await anonymous_client.post("/auth/register", json=body)).status_code == 422
