import re
from html import unescape
from urllib.parse import urlencode

import pytest

from rennbuch.vehicles.trims import find_trims_by_fitment_key
from tests.helpers import (
    create_tombstone,
    create_vehicle,
    edit_record,
    pull_records,
    push_records,
    submit_form,
)

NEW_VEHICLE_PATH = "/garage/vehicles/new-id"
CUSTOM_FORM_PATH = f"{NEW_VEHICLE_PATH}/edit?year=1972&make=BMW&variant=custom"
CUSTOM_VALUES = {"model": "2002", "stock_power_hp": "130,5", "stock_torque_lb_ft": "131"}


@pytest.fixture
async def browser(create_browser, user):
    return await create_browser(user)


@pytest.fixture
async def vehicle(client):
    vehicle = create_vehicle(stockPowerKw=214.77, fitmentKey="golf-r")
    await push_records(client, vehicle)
    return vehicle


async def read_form_values(browser, path):
    """Returns what a browser submits for the untouched form."""
    html = (await browser.get(path)).text
    initial_values = re.findall(r'name="initial_(\w+)" value="([^"]*)"', html)
    return {
        prefix + name: unescape(value)
        for name, value in initial_values
        for prefix in ("", "initial_")
    }


async def edit_form(browser, path, **edits):
    return await submit_form(browser, path, await read_form_values(browser, path) | edits)


def get_edit_path(vehicle):
    return f"/garage/vehicles/{vehicle['id']}/edit"


async def pull_vehicle_data(client):
    [record] = (await pull_records(client)).values()
    return record["data"]


async def test_listed_car_reaches_the_phone_with_its_fitment_and_figures(browser, client):
    query = {"year": 2019, "make": "Volkswagen"}
    picker = await browser.get(f"{NEW_VEHICLE_PATH}/model", params=query)
    variant = re.search(r'<option value="([^"]+)">Golf R ', picker.text)[1]

    await edit_form(browser, f"{NEW_VEHICLE_PATH}/edit?{urlencode(query | {'variant': variant})}")

    data = await pull_vehicle_data(client)
    assert (data["year"], data["model"]) == (2019, "Golf R")
    trims = find_trims_by_fitment_key(data["fitmentKey"])
    assert data["stockPowerKw"] in [trim.stock_power_kw for trim in trims]


async def test_typed_in_car_is_stored_metric_with_no_fitment(browser, client):
    await edit_form(browser, CUSTOM_FORM_PATH, **CUSTOM_VALUES)

    data = await pull_vehicle_data(client)
    assert (data["model"], data["stockPowerKw"], data["fitmentKey"]) == ("2002", 97.32, None)


async def test_repeated_submit_adds_one_car(browser, client):
    values = await read_form_values(browser, CUSTOM_FORM_PATH) | CUSTOM_VALUES

    await submit_form(browser, CUSTOM_FORM_PATH, values)
    await submit_form(browser, CUSTOM_FORM_PATH, values)

    assert list(await pull_records(client)) == ["new-id"]


@pytest.mark.parametrize("text", ["84000", "84 000", "84\u202f000", "84,000", "84.000"])
async def test_odometer_accepts_any_digit_grouping(browser, client, vehicle, text):
    await edit_form(browser, get_edit_path(vehicle), odometer_km=text)

    assert (await pull_vehicle_data(client))["odometerKm"] == 84_000


async def test_unedited_power_keeps_its_exact_value(browser, client, vehicle):
    await edit_form(browser, get_edit_path(vehicle), paint_color="#112233")

    assert (await pull_vehicle_data(client))["stockPowerKw"] == 214.77


async def test_phone_edit_made_while_the_form_is_open_is_kept(browser, client, vehicle):
    values = await read_form_values(browser, get_edit_path(vehicle))
    await push_records(client, edit_record(vehicle, odometerKm=90_000))

    await submit_form(browser, get_edit_path(vehicle), values | {"vin": "wvwzzzauzjw000001"})

    data = await pull_vehicle_data(client)
    assert (data["odometerKm"], data["vin"]) == (90_000, "WVWZZZAUZJW000001")


async def test_model_cannot_diverge_from_the_fitment_key(browser, client, vehicle):
    await edit_form(browser, get_edit_path(vehicle), model="Jetta")

    assert (await pull_vehicle_data(client))["model"] == "Golf"


@pytest.mark.parametrize(
    ("name", "text", "expected_message"),
    [
        ("vin", "WVWZZZAUZJW00000O", "A VIN has 17 letters and digits"),
        ("stock_power_hp", "12,3,4", "Enter a number."),
        ("stock_power_hp", "9000", "Enter 2680 or less."),
        ("stock_power_hp", "", "This field is required."),
        ("odometer_km", "-5", "Enter 0 or more."),
    ],
)
async def test_invalid_value_is_shown_with_its_error(
    browser, vehicle, name, text, expected_message
):
    response = await edit_form(browser, get_edit_path(vehicle), **{name: text})

    assert response.status_code == 422
    assert expected_message in response.text
    assert re.search(f'name="{name}"[^>]* value="{text}"', response.text)


async def test_car_deleted_on_the_phone_is_not_recreated(browser, client, vehicle):
    path = f"{get_edit_path(vehicle)}?variant=custom"
    values = await read_form_values(browser, path)
    await push_records(client, create_tombstone(vehicle))

    response = await submit_form(browser, path, values)

    assert response.status_code == 404
    assert await pull_vehicle_data(client) is None
