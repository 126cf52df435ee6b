from collections import Counter

import pytest
from sqlalchemy.ext.asyncio import create_async_engine

from rennbuch import database


async def test_health_reports_ok(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}


async def test_unknown_path_returns_an_error_code(anonymous_client):
    response = await anonymous_client.get("/docs")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_operation_ids_are_unique(app):
    paths = app.openapi()["paths"].values()
    id_counts = Counter(operation["operationId"] for path in paths for operation in path.values())

    assert [name for name, count in id_counts.items() if count > 1] == []


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"\xff\xfe",
        b"[" * 10_000,
        b'{"email": "\\ud800@example.com", "password": "password"}',
        b'{"email": "a@example.com", "password": "\\ud800password"}',
    ],
    ids=["truncated", "not UTF-8", "deeply nested", "surrogate in email", "surrogate in password"],
)
async def test_malformed_body_gets_an_error_code(anonymous_client, content):
    response = await anonymous_client.post(
        "/auth/login", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] in ("bad_request", "invalid_request")


async def test_unreachable_database_is_a_503(anonymous_client, monkeypatch, tmp_path):
    engine = create_async_engine("postgresql+psycopg://", connect_args={"host": str(tmp_path)})
    monkeypatch.setattr(database, "get_engine", lambda: engine)

    response = await anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
