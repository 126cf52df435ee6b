from tests.helpers import PASSWORD


async def test_tokens_are_not_stored(anonymous_client, user):
    credentials = {"email": user.email, "password": PASSWORD}

    response = await anonymous_client.post("/auth/login", json=credentials)

    assert response.headers["Cache-Control"] == "no-store"


async def test_records_are_not_stored(client):
    assert (await client.get("/sync")).headers["Cache-Control"] == "no-store"


async def test_route_keeps_its_own_header(anonymous_client):
    response = await anonymous_client.get("/garage/illustrations/suv", params={"color": "#112233"})

    assert response.headers["Cache-Control"] == "public, max-age=86400"


async def test_static_file_stays_cacheable(anonymous_client):
    assert "Cache-Control" not in (await anonymous_client.get("/static/site.css")).headers
