from datetime import timedelta

import pytest

from rennbuch.attachments import service, tasks
from rennbuch.attachments.service import MAX_ATTACHMENT_BYTES
from rennbuch.outbox.service import run_due_jobs
from tests.helpers import (
    JPEG_CONTENT,
    create_service_entry,
    create_tombstone,
    create_vehicle,
    edit_record,
    list_stored_files,
    push_records,
    upload_file,
)


async def is_downloadable(client, attachment_id):
    return (await client.get(f"/attachments/{attachment_id}")).status_code == 200


@pytest.mark.parametrize(
    ("content", "content_type"),
    [
        (JPEG_CONTENT, "image/jpeg"),
        (b"\x89PNG\r\n\x1a\n\x00", "image/png"),
        (b"RIFF\n\x00\x00\x00WEBPVP8 ", "image/webp"),
        (b"\x00\x00\x00\x18ftypheic", "image/heic"),
        (b"%PDF-1.7\n", "application/pdf"),
    ],
)
async def test_download_returns_the_upload_typed_by_content(client, content, content_type):
    await upload_file(client, "bill.bin", content)

    response = await client.get("/attachments/bill.bin")

    assert (response.content, response.headers["Content-Type"]) == (content, content_type)
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("content", [b"<svg onload='alert(1)'/>", b"<html>%PDF-", b""])
async def test_other_content_is_refused_whatever_its_name(client, content):
    response = await client.put(
        "/attachments/bill.jpg", files={"file": ("bill.jpg", content, "image/jpeg")}
    )

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_attachment_type")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_size_limit_is_exact(client, excess_bytes, expected_status):
    content = JPEG_CONTENT.ljust(MAX_ATTACHMENT_BYTES + excess_bytes)

    assert (await upload_file(client, "bill.jpg", content)).status_code == expected_status


async def test_stream_without_a_length_is_refused_at_the_limit(client):
    chunks = iter([b"x" * 1024 * 1024] * 60)

    async def stream_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        for chunk in chunks:
            yield chunk

    response = await client.put(
        "/attachments/bill.jpg",
        content=stream_body(),
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )

    assert response.status_code == 413
    assert len(list(chunks)) == 49


async def test_upload_over_the_quota_is_refused(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "attachment_quota_bytes", len(JPEG_CONTENT))
    await upload_file(client, "first.jpg")

    assert (await upload_file(client, "second.jpg")).json()["code"] == "attachment_quota_exceeded"
    assert (await upload_file(client, "first.jpg")).status_code == 200


@pytest.mark.parametrize("attachment_id", ["%2E%2E", ".hidden", "a%00b", "x" * 81])
async def test_unsafe_id_is_refused(client, attachment_id):
    assert (await upload_file(client, attachment_id)).status_code == 422


async def test_another_account_can_neither_read_nor_replace_a_file(client, other_client):
    await upload_file(client, "bill.jpg")
    assert not await is_downloadable(other_client, "bill.jpg")

    await upload_file(other_client, "bill.jpg", b"%PDF-1.7")

    assert (await client.get("/attachments/bill.jpg")).content == JPEG_CONTENT


async def test_repeated_upload_leaves_one_file(client, session, settings):
    await upload_file(client, "bill.jpg")
    await upload_file(client, "bill.jpg")

    await run_due_jobs(session)

    assert [path.read_bytes() for path in list_stored_files(settings)] == [JPEG_CONTENT]


async def test_push_lists_the_files_still_to_upload(client):
    await upload_file(client, "uploaded.jpg")
    records = [create_vehicle(photoUri="uploaded.jpg"), create_vehicle(photoUri="missing.jpg")]

    response = await client.post("/sync", json={"records": records})

    assert response.json()["missingAttachmentIds"] == ["missing.jpg"]


async def test_deleting_a_vehicle_removes_its_photo_and_bills(client, session, settings):
    vehicle = create_vehicle(photoUri="car.jpg")
    await push_records(client, vehicle, create_service_entry(vehicle, attachmentUri="bill.jpg"))
    await upload_file(client, "car.jpg")
    await upload_file(client, "bill.jpg")

    await push_records(client, create_tombstone(vehicle))
    await run_due_jobs(session)

    assert list_stored_files(settings) == []


async def test_file_that_another_record_names_is_kept_after_a_deletion(client):
    vehicle = create_vehicle(photoUri="car.jpg")
    await push_records(client, vehicle)
    await upload_file(client, "car.jpg")

    await push_records(client, create_tombstone(vehicle), create_vehicle(photoUri="car.jpg"))

    assert await is_downloadable(client, "car.jpg")


@pytest.mark.parametrize(("retention_days", "is_old_photo_kept"), [(30, True), (-1, False)])
async def test_replaced_photo_is_kept_for_the_retention_period(
    client, session, monkeypatch, retention_days, is_old_photo_kept
):
    monkeypatch.setattr(tasks, "UNREFERENCED_RETENTION", timedelta(days=retention_days))
    vehicle = create_vehicle(photoUri="old.jpg")
    await push_records(client, vehicle, edit_record(vehicle, photoUri="new.jpg"))
    await upload_file(client, "old.jpg")
    await upload_file(client, "new.jpg")

    await tasks.delete_expired_attachments(session)
    await session.commit()

    assert await is_downloadable(client, "old.jpg") is is_old_photo_kept
    assert await is_downloadable(client, "new.jpg")


async def test_attachment_whose_file_is_missing_is_not_found(client, settings):
    await upload_file(client, "bill.jpg")
    [stored_file] = list_stored_files(settings)
    stored_file.unlink()

    assert (await client.get("/attachments/bill.jpg")).status_code == 404


async def test_number_of_files_is_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_ATTACHMENT_COUNT", 1)
    await upload_file(client, "first.jpg")

    assert (await upload_file(client, "second.jpg")).json()["code"] == "attachment_quota_exceeded"
