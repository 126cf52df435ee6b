import re
from datetime import timedelta
from uuid import uuid4

from rennbuch.clock import format_timestamp, get_current_time

BASE_URL = "https://rennbuch.example.com"
PASSWORD = "correct horse battery"
JPEG_CONTENT = b"\xff\xd8\xff\xe0 image content"


def get_timestamp(**offset):
    """Returns the current time plus `offset`, such as `days=-1`, as the API formats it."""
    return format_timestamp(get_current_time() + timedelta(**offset))


def create_record(record_type, data, *, record_id=None, updated_at=None):
    return {
        "type": record_type,
        "id": record_id or str(uuid4()),
        "updatedAt": updated_at or get_timestamp(hours=-1),
        "deletedAt": None,
        "data": data,
    }


def create_vehicle(**fields):
    data = {
        "year": 2019,
        "make": "Volkswagen",
        "model": "Golf",
        "trim": "R",
        "stockPowerKw": 215,
        "stockTorqueNm": 380,
        "createdAt": "2026-01-01T00:00:00.000Z",
    }
    return create_record("vehicle", data | fields)


def create_build_part(vehicle, **fields):
    data = {"vehicleId": vehicle["id"], "name": "Intake", "system": "Engine", "state": "installed"}
    return create_record("buildPart", data | fields)


def create_lap(vehicle, **fields):
    data = {
        "vehicleId": vehicle["id"],
        "trackId": "builtin-mosport",
        "date": "2026-06-01",
        "timeMs": 105_200,
        "conditions": "dry",
    }
    return create_record("lap", data | fields)


def create_service_entry(vehicle, **fields):
    data = {"vehicleId": vehicle["id"], "type": "oil", "date": "2026-05-01"}
    return create_record("serviceEntry", data | fields)


def edit_record(record, updated_at=None, **fields):
    return record | {"updatedAt": updated_at or get_timestamp(), "data": record["data"] | fields}


def create_tombstone(record, deleted_at=None):
    deleted_at = deleted_at or get_timestamp()
    return record | {"updatedAt": deleted_at, "deletedAt": deleted_at, "data": None}


async def push_records(client, *records, **options):
    """Returns the results of one successful POST /sync."""
    response = await client.post("/sync", json={"records": records, **options})
    assert response.status_code == 200, response.text
    return response.json()["results"]


async def pull_page(client, cursor=""):
    return (await client.get("/sync", params={"since": cursor})).json()


async def pull_records(client):
    """Returns all of the account's records and tombstones by id."""
    records = {}
    page = {"cursor": "", "hasMore": True}
    while page["hasMore"]:
        page = (await client.get("/sync", params={"since": page["cursor"]})).json()
        records |= {record["id"]: record for record in page["records"]}
    return records


async def upload_file(client, attachment_id, content=JPEG_CONTENT, **params):
    return await client.put(f"/attachments/{attachment_id}", files={"file": content}, params=params)


def list_stored_files(settings):
    return [path for path in settings.attachment_directory.rglob("*") if path.is_file()]


async def submit_form(browser, path, values=None, *, files=None):
    """Posts `values` to `path` with the CSRF token of the browser's session."""
    page = await browser.get("/account/forgot-password")
    csrf_token = re.search(r'name="csrf_token" value="(\w+)"', page.text)[1]
    return await browser.post(path, data={"csrf_token": csrf_token, **(values or {})}, files=files)
