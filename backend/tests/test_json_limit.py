from rennbuch.json_limit import MAX_JSON_DELIMITER_COUNT
from tests.helpers import JPEG_CONTENT, create_build_part, create_vehicle, push_records, upload_file


async def test_small_body_with_too_many_values_is_refused(client):
    part = create_build_part(create_vehicle(), previousInstalls=[{}] * 500)

    response = await client.post("/sync", json={"records": [part] * 1000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_full_batch_of_detailed_records_is_accepted(client):
    vehicle = create_vehicle()
    install = {"installedAt": "2025-04-01", "installedOdoKm": 1, "removedAt": "2025-11-01"}
    fields = {"previousInstalls": [install] * 10, "notes": "front, rear, " * 25}

    results = await push_records(
        client, *(create_build_part(vehicle, **fields) for _ in range(1000))
    )

    assert {result["status"] for result in results} == {"applied"}


async def test_uploaded_file_is_not_counted(client):
    content = JPEG_CONTENT + b"," * (MAX_JSON_DELIMITER_COUNT + 1)

    assert (await upload_file(client, "photo.jpg", content)).status_code == 200
