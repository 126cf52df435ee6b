"""Reads everything that the API returns of the scenario's data."""

from tests.catalog.factories import GOLF_R_KEY
from tests.release.scenario import CUSTOMER_EMAIL, authorize_client, fetch_json


async def read_snapshot(client):
    """Returns the responses by path, without the values that depend on the current time."""
    await authorize_client(client, "/auth/login", CUSTOMER_EMAIL)
    catalog_path = f"/catalog?fitmentKey={GOLF_R_KEY}&q=tune"
    snapshot = {
        path: await fetch_json(client, "GET", path)
        for path in ("/sync", "/orders", "/garages", catalog_path)
    }
    del snapshot["/sync"]["serverTime"]
    del snapshot["/garages"][0]["slots"]

    image_path = snapshot[catalog_path]["items"][0]["imageUrl"]
    for path in ("/attachments/photo.jpg", "/attachments/bill.pdf", image_path):
        snapshot[path] = (await client.get(path)).raise_for_status().content.hex()
    return snapshot
