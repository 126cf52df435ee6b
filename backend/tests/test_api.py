from collections import Counter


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
