from datetime import timedelta

import pytest
from jose import jwt

from rennbuch.accounts.tokens import TOKEN_LIFETIMES
from tests.helpers import PASSWORD


@pytest.fixture
def log_in(anonymous_client, user):
    async def request_tokens():
        body = {"email": user.email, "password": PASSWORD}
        return (await anonymous_client.post("/auth/login", json=body)).json()

    return request_tokens


@pytest.fixture
def refresh_tokens(anonymous_client):
    async def exchange_tokens(tokens):
        body = {"refreshToken": tokens["refreshToken"]}
        return (await anonymous_client.post("/auth/refresh", json=body)).json()

    return exchange_tokens


@pytest.fixture
def is_accepted(anonymous_client):
    async def check_access_token(token):
        response = await anonymous_client.get("/sync", headers={"Authorization": f"Bearer {token}"})
        return {200: True, 401: False}[response.status_code]

    return check_access_token


async def test_refresh_rotates_the_refresh_token(log_in, refresh_tokens, is_accepted):
    tokens = await log_in()

    rotated = await refresh_tokens(tokens)

    assert rotated["refreshToken"] != tokens["refreshToken"]
    assert await is_accepted(rotated["accessToken"])


@pytest.mark.parametrize("kept_index", [0, 2])
async def test_any_response_to_a_retried_refresh_stays_usable(log_in, refresh_tokens, kept_index):
    tokens = await refresh_tokens(await log_in())

    responses = [await refresh_tokens(tokens) for _ in range(3)]

    assert "accessToken" in await refresh_tokens(responses[kept_index])


async def test_reusing_a_rotated_token_revokes_the_session(log_in, refresh_tokens, is_accepted):
    stolen = await log_in()
    current = await refresh_tokens(await refresh_tokens(stolen))

    assert (await refresh_tokens(stolen))["code"] == "invalid_token"
    assert (await refresh_tokens(current))["code"] == "invalid_token"
    assert not await is_accepted(current["accessToken"])


async def test_only_one_holder_of_a_copied_token_can_continue(log_in, refresh_tokens):
    tokens = await log_in()
    first_branch, second_branch = await refresh_tokens(tokens), await refresh_tokens(tokens)

    await refresh_tokens(first_branch)

    assert (await refresh_tokens(second_branch))["code"] == "invalid_token"


async def test_logout_revokes_only_its_own_session(
    anonymous_client, log_in, refresh_tokens, is_accepted
):
    phone, tablet = await log_in(), await log_in()

    await anonymous_client.post("/auth/logout", json={"refreshToken": phone["refreshToken"]})

    assert (await refresh_tokens(phone))["code"] == "invalid_token"
    assert not await is_accepted(phone["accessToken"])
    assert await is_accepted(tablet["accessToken"])


async def test_refresh_token_is_not_an_access_token(log_in, is_accepted):
    assert not await is_accepted((await log_in())["refreshToken"])


async def test_expired_access_token_is_refused(log_in, is_accepted, monkeypatch):
    monkeypatch.setitem(TOKEN_LIFETIMES, "access", timedelta(minutes=-1))

    assert not await is_accepted((await log_in())["accessToken"])


async def test_token_signed_with_another_key_is_refused(log_in, is_accepted):
    claims = jwt.get_unverified_claims((await log_in())["accessToken"])

    assert not await is_accepted(jwt.encode(claims, "another key"))


@pytest.mark.parametrize("token", ["", "é.é.é", "e30.e30.e30", "W10.W10.W10"])
async def test_malformed_refresh_token_is_refused(refresh_tokens, token):
    assert (await refresh_tokens({"refreshToken": token}))["code"] == "invalid_token"
