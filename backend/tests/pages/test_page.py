import re

import pytest

from tests.helpers import PASSWORD, submit_form

SIGN_IN_PATH = "/back-office/sign-in"


async def test_form_without_a_csrf_token_is_refused(staff_browser):
    response = await staff_browser.post("/back-office/sign-out")

    assert response.status_code == 403
    assert "This form has expired" in response.text


async def test_csrf_token_of_another_session_is_refused(staff_browser, anonymous_client):
    anonymous_client.cookies["rennbuch_csrf"] = staff_browser.cookies["rennbuch_csrf"]
    page = await anonymous_client.get(SIGN_IN_PATH)
    csrf_token = re.search(r'name="csrf_token" value="(\w+)"', page.text)[1]

    response = await staff_browser.post("/back-office/sign-out", data={"csrf_token": csrf_token})

    assert response.status_code == 403


async def test_session_cookie_is_secure(anonymous_client, user):
    response = await submit_form(
        anonymous_client, "/garage/sign-in", {"email": user.email, "password": PASSWORD}
    )

    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(response.headers["Set-Cookie"].split("; "))


async def test_page_loads_nothing_from_another_host_and_cannot_be_framed(anonymous_client):
    policy = (await anonymous_client.get(SIGN_IN_PATH)).headers["Content-Security-Policy"]

    assert {"default-src 'none'", "frame-ancestors 'none'"} <= set(policy.split("; "))


async def test_language_follows_the_browser(anonymous_client):
    response = await anonymous_client.get(SIGN_IN_PATH, headers={"Accept-Language": "fr-CA,en"})

    assert "Se connecter" in response.text


async def test_chosen_language_is_remembered(anonymous_client):
    await anonymous_client.get(SIGN_IN_PATH, params={"lang": "fr"})

    assert "Se connecter" in (await anonymous_client.get(SIGN_IN_PATH)).text


async def test_rejected_value_is_echoed_as_text(anonymous_client):
    response = await submit_form(anonymous_client, SIGN_IN_PATH, {"email": '"><script>'})

    assert response.status_code == 422
    assert 'value="&#34;&gt;&lt;script&gt;"' in response.text


async def test_unknown_page_is_an_html_404(anonymous_client):
    response = await anonymous_client.get("/garage/nothing/here")

    assert response.status_code == 404
    assert "This page doesn’t exist" in response.text


@pytest.mark.parametrize(("name", "expected_status"), [("regular.ttf", 200), ("other.ttf", 404)])
async def test_only_listed_fonts_are_served(
    anonymous_client, settings, monkeypatch, tmp_path, name, expected_status
):
    monkeypatch.setattr(settings, "font_directory", tmp_path)
    (tmp_path / "barlow/400Regular").mkdir(parents=True)
    (tmp_path / "barlow/400Regular/Barlow_400Regular.ttf").touch()
    (tmp_path / "other.ttf").touch()

    assert (await anonymous_client.get(f"/fonts/{name}")).status_code == expected_status
