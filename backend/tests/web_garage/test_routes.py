import re

import pytest

from tests.helpers import (
    JPEG_CONTENT,
    create_build_part,
    create_lap,
    create_service_entry,
    create_tombstone,
    create_vehicle,
    pull_records,
    push_records,
    submit_form,
    upload_file,
)


@pytest.fixture
async def browser(create_browser, user):
    return await create_browser(user)


async def read_text(browser, path):
    html = (await browser.get(path)).text
    return " ".join(re.sub(r"<[^>]+>|&nbsp;", " ", html).split())


async def test_anonymous_request_is_redirected_to_sign_in(anonymous_client):
    assert (await anonymous_client.get("/garage")).headers["Location"] == "/garage/sign-in"


async def test_empty_garage_invites_the_first_car(browser):
    assert "Add your first car" in await read_text(browser, "/garage")


async def test_garage_shows_a_phones_car_with_its_installed_power(browser, client):
    vehicle = create_vehicle(stockPowerKw=200)
    installed_part = create_build_part(vehicle, powerDeltaKw=15)
    planned_part = create_build_part(vehicle, powerDeltaKw=50, state="planned")
    await push_records(client, vehicle, installed_part, planned_part)

    assert "2019 Volkswagen Golf R Power 288 hp +20" in await read_text(browser, "/garage")


async def test_garage_sums_the_parts_of_each_car_separately(browser, client):
    tuned_vehicle = create_vehicle(stockPowerKw=200, stockTorqueNm=400)
    stock_vehicle = create_vehicle(stockPowerKw=100, stockTorqueNm=200)
    parts = [create_build_part(tuned_vehicle, powerDeltaKw=7.5, torqueDeltaNm=20) for _ in range(2)]
    await push_records(client, tuned_vehicle, stock_vehicle, *parts)

    text = await read_text(browser, "/garage")

    assert "Power 288 hp +20 Torque 325 lb-ft +30" in text
    assert "Power 134 hp Torque 148 lb-ft" in text


async def test_garage_shows_stock_power_when_no_part_is_installed(browser, client):
    vehicle = create_vehicle(stockPowerKw=100, stockTorqueNm=200)
    planned_part = create_build_part(vehicle, powerDeltaKw=50, state="planned")
    await push_records(client, vehicle, planned_part)

    assert "Power 134 hp Torque 148 lb-ft" in await read_text(browser, "/garage")


async def test_scores_clamp_and_round_like_the_app(browser, client):
    vehicle = create_vehicle()
    part = create_build_part(vehicle, attributeDeltas={"airflow": 80, "flow": 5})
    await push_records(client, vehicle, part)

    text = await read_text(browser, f"/garage/vehicles/{vehicle['id']}")

    assert "67 Engine 53 Exhaust 50 Drivetrain" in text


async def test_odometer_follows_the_latest_dated_reading(browser, client):
    vehicle = create_vehicle(odometerKm=80_000)
    newer_entry = create_service_entry(vehicle, odometerKm=84_000)
    older_entry = create_service_entry(vehicle, date="2023-04-10", odometerKm=410_000)
    await push_records(client, vehicle, newer_entry, older_entry)

    assert "84,000 km" in await read_text(browser, f"/garage/vehicles/{vehicle['id']}")


async def test_garage_leaves_a_deleted_part_out_of_the_sum(browser, client):
    vehicle = create_vehicle(stockPowerKw=100, stockTorqueNm=200)
    part = create_build_part(vehicle, powerDeltaKw=7.5)
    await push_records(client, vehicle, part)
    await push_records(client, create_tombstone(part))

    assert "Power 134 hp Torque 148 lb-ft" in await read_text(browser, "/garage")


async def test_odometer_is_the_highest_reading_of_the_latest_day(browser, client):
    vehicle = create_vehicle()
    entries = [create_service_entry(vehicle, odometerKm=km) for km in (99_990, 100_010, 99_995)]
    await push_records(client, vehicle, *entries)

    assert "100,010 km" in await read_text(browser, f"/garage/vehicles/{vehicle['id']}")


@pytest.mark.parametrize("odometer_km", [None, 0])
async def test_odometer_skips_an_entry_without_a_reading(browser, client, odometer_km):
    vehicle = create_vehicle()
    newer_entry = create_service_entry(vehicle, odometerKm=odometer_km)
    older_entry = create_service_entry(vehicle, date="2023-04-10", odometerKm=84_000)
    await push_records(client, vehicle, newer_entry, older_entry)

    assert "84,000 km" in await read_text(browser, f"/garage/vehicles/{vehicle['id']}")


async def test_odometer_skips_a_deleted_entry(browser, client):
    vehicle = create_vehicle()
    newer_entry = create_service_entry(vehicle, odometerKm=90_000)
    older_entry = create_service_entry(vehicle, date="2023-04-10", odometerKm=84_000)
    await push_records(client, vehicle, newer_entry, older_entry)
    await push_records(client, create_tombstone(newer_entry))

    assert "84,000 km" in await read_text(browser, f"/garage/vehicles/{vehicle['id']}")


async def test_french_page_uses_the_french_part_name_and_price(browser, client):
    vehicle = create_vehicle()
    names = {"en": "Intake", "fr": "Admission"}
    await push_records(
        client, vehicle, create_build_part(vehicle, localizedNames=names, priceCents=124999)
    )

    text = await read_text(browser, f"/garage/vehicles/{vehicle['id']}?lang=fr")

    assert "Admission Moteur 1 249,99 $" in text


async def test_users_text_is_escaped(browser, client):
    vehicle = create_vehicle(model="<script>{name}")
    await push_records(client, vehicle, create_build_part(vehicle, name="<script>"))

    html = (await browser.get(f"/garage/vehicles/{vehicle['id']}")).text

    assert "<script>" not in html
    assert "&lt;script&gt;{name}" in html


async def test_photo_replaces_the_illustration_once_uploaded(browser, client):
    vehicle = create_vehicle(photoUri="car.jpg")
    photo_path = f"/garage/vehicles/{vehicle['id']}/photo"
    await push_records(client, vehicle)
    assert photo_path not in (await browser.get("/garage")).text

    await upload_file(client, "car.jpg")

    assert photo_path in (await browser.get("/garage")).text
    assert (await browser.get(photo_path)).content == JPEG_CONTENT


async def test_illustration_has_the_paint_color(anonymous_client):
    response = await anonymous_client.get("/garage/illustrations/suv", params={"color": "#123456"})

    assert 'color="#123456"' in response.text


async def test_removal_reaches_the_phone(browser, client):
    vehicle = create_vehicle()
    await push_records(client, vehicle, create_lap(vehicle))

    await submit_form(browser, f"/garage/vehicles/{vehicle['id']}/delete")

    assert [record["data"] for record in (await pull_records(client)).values()] == [None, None]


@pytest.mark.parametrize("suffix", ["", "/edit", "/photo"])
async def test_another_users_car_is_not_found(browser, other_client, suffix):
    vehicle = create_vehicle(photoUri="car.jpg")
    await push_records(other_client, vehicle)
    await upload_file(other_client, "car.jpg")

    assert (await browser.get(f"/garage/vehicles/{vehicle['id']}{suffix}")).status_code == 404


async def test_another_users_car_cannot_be_removed(browser, other_client):
    vehicle = create_vehicle()
    await push_records(other_client, vehicle)

    await submit_form(browser, f"/garage/vehicles/{vehicle['id']}/delete")

    assert (await pull_records(other_client))[vehicle["id"]]["deletedAt"] is None


@pytest.mark.parametrize("action", ["edit", "delete"])
async def test_change_without_a_csrf_token_is_refused(browser, client, action):
    vehicle = create_vehicle()
    await push_records(client, vehicle)

    assert (await browser.post(f"/garage/vehicles/{vehicle['id']}/{action}")).status_code == 403
