import asyncio
from datetime import datetime

import pytest

from rennbuch.assistant import service
from rennbuch.assistant.quota import get_next_midnight
from rennbuch.catalog.service import list_fitting_parts
from tests.assistant.factories import GOLF_R
from tests.catalog.factories import BMW_335I_KEY, build_part


def post_question(client, text="is an intake worth it?", installation_id=None):
    headers = {"X-Installation-Id": installation_id} if installation_id else {}
    body = {"text": text, "locale": "en", "vehicle": GOLF_R, "parts": []}
    return client.post("/assistant", json=body, headers=headers)


@pytest.fixture
def limit_of_two(monkeypatch, settings):
    monkeypatch.setattr(settings, "assistant_limit_per_user", 2)


async def test_minimal_request_gets_only_fitting_parts(anonymous_client, session):
    fitting_part = build_part()
    session.add_all([fitting_part, build_part(fitment_keys=[BMW_335I_KEY], price_cents=100)])
    await session.commit()

    body = (await post_question(anonymous_client)).json()

    assert body["partIds"] == [str(fitting_part.id)]
    assert body["parts"][0]["name"] == "Cold air intake"
    assert body["remainingMessageCount"] == 29


async def test_final_filter_drops_a_part_that_does_not_fit(anonymous_client, session, monkeypatch):
    session.add(build_part(fitment_keys=[BMW_335I_KEY]))
    await session.commit()
    monkeypatch.setattr(
        service, "list_fitting_parts", lambda session, _: list_fitting_parts(session, BMW_335I_KEY)
    )

    assert (await post_question(anonymous_client)).json()["partIds"] == []


@pytest.mark.parametrize("text", ["", "   ", "a" * 1001, "a\0"])
async def test_invalid_text_is_rejected_and_not_counted(client, text):
    assert (await post_question(client, text)).status_code == 422
    assert (await post_question(client)).json()["remainingMessageCount"] == 29


async def test_failed_request_is_not_counted(client, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("composer failed")

    with monkeypatch.context() as patch:
        patch.setattr(service, "compose_reply", raise_error)
        with pytest.raises(RuntimeError):
            await post_question(client)

    assert (await post_question(client)).json()["remainingMessageCount"] == 29


async def test_concurrent_requests_get_exactly_the_limit(client):
    responses = await asyncio.gather(*(post_question(client, "hello") for _ in range(34)))

    assert sorted(response.status_code for response in responses) == [200] * 30 + [429] * 4


@pytest.mark.usefixtures("limit_of_two")
async def test_refusal_has_the_reset_time(client):
    await post_question(client)
    resets_at = (await post_question(client)).json()["resetsAt"]

    body = (await post_question(client)).json()

    assert (body["code"], body["details"]) == ("assistant_limit_reached", {"resetsAt": resets_at})


async def test_user_has_one_counter_across_installations(client):
    await post_question(client, installation_id="phone")

    response = await post_question(client, installation_id="tablet")

    assert response.json()["remainingMessageCount"] == 28


async def test_users_have_separate_counters(client, other_client):
    await post_question(client)

    assert (await post_question(other_client)).json()["remainingMessageCount"] == 29


async def test_installations_have_separate_counters(anonymous_client):
    await post_question(anonymous_client, installation_id="phone")

    response = await post_question(anonymous_client, installation_id="tablet")

    assert response.json()["remainingMessageCount"] == 29


async def test_new_installation_ids_end_at_the_address_limit(
    anonymous_client, monkeypatch, settings
):
    monkeypatch.setattr(settings, "assistant_limit_per_address", 2)

    responses = [await post_question(anonymous_client, installation_id=name) for name in "abc"]

    assert [response.status_code for response in responses] == [200, 200, 429]


@pytest.mark.parametrize(
    ("now", "expected_reset"),
    [
        ("2026-07-02T03:59:00Z", "2026-07-02T04:00:00Z"),
        ("2026-11-01T04:00:00Z", "2026-11-02T05:00:00Z"),
    ],
)
def test_day_ends_at_midnight_eastern_time(now, expected_reset):
    assert get_next_midnight(datetime.fromisoformat(now)) == datetime.fromisoformat(expected_reset)
