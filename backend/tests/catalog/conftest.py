import pytest

from tests.catalog.factories import GOLF_R_KEY, build_part


@pytest.fixture
def create_part(session):
    """`await create_part(**overrides)` returns a committed CatalogPart."""

    async def create_committed_part(**overrides):
        part = build_part(**overrides)
        session.add(part)
        await session.commit()
        return part

    return create_committed_part


@pytest.fixture
def get_page(anonymous_client):
    """`await get_page(q="pads")` returns the body of GET /catalog, by default for GOLF_R_KEY."""

    async def request_page(**parameters):
        response = await anonymous_client.get(
            "/catalog", params={"fitmentKey": GOLF_R_KEY} | parameters
        )
        assert response.status_code == 200, response.text
        return response.json()

    return request_page


@pytest.fixture
def list_skus(get_page):
    async def request_skus(**parameters):
        return [item["sku"] for item in (await get_page(**parameters))["items"]]

    return request_skus
