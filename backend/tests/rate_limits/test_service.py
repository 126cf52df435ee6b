from datetime import timedelta

import pytest
from fastapi import Request

from rennbuch.clock import get_current_time
from rennbuch.rate_limits.dependencies import get_client_address
from rennbuch.rate_limits.service import RateLimitError, consume_rate_limit


async def count_request(session, key="key", window=timedelta(hours=1)):
    return await consume_rate_limit(session, key, limit=2, resets_at=get_current_time() + window)


async def test_request_over_the_limit_is_refused(session):
    assert [await count_request(session), await count_request(session)] == [1, 0]

    with pytest.raises(RateLimitError):
        await count_request(session)


async def test_keys_are_counted_separately(session):
    await count_request(session, "first")

    assert await count_request(session, "second") == 1


async def test_count_restarts_after_the_window(session):
    await count_request(session, window=timedelta(seconds=-1))

    assert await count_request(session) == 1


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
async def test_client_address_identifies_one_subscriber(host, expected_address):
    request = Request({"type": "http", "client": (host, 1234)})

    assert await get_client_address(request) == expected_address
