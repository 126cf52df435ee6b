import pytest

from rennbuch.bookings import slots
from tests.bookings.helpers import get_booking_path, list_free_slots, pull_booking
from tests.helpers import submit_form

MONDAY = "2026-11-02"
WEEKLY_VALUES = {"saturday": "true", "first_time": "08:00", "interval_minutes": "90"}


@pytest.fixture
def submit_change(staff_browser, garage):
    async def submit_schedule_form(action, values=None):
        path = f"/back-office/garages/{garage.id}/slots/{action}"
        return await submit_form(staff_browser, path, values)

    return submit_schedule_form


@pytest.fixture
def list_times(anonymous_client, garage):
    async def list_free_times(local_date):
        return [slot[11:16] for slot in await list_free_slots(anonymous_client, garage, local_date)]

    return list_free_times


async def test_weekly_slots_repeat_at_the_same_local_times_across_dst(submit_change, list_times):
    await submit_change("weekly", WEEKLY_VALUES | {"last_time": "11:30"})

    assert await list_times("2026-10-31") == ["08:00", "09:30", "11:00"]
    assert await list_times("2026-11-07") == ["08:00", "09:30", "11:00"]


async def test_adding_an_existing_weekly_slot_changes_nothing(submit_change, list_times):
    response = await submit_change(
        "weekly", {"monday": "true", "first_time": "09:00", "interval_minutes": "60"}
    )

    assert response.status_code == 303
    assert await list_times(MONDAY) == ["09:00", "13:00"]


async def test_weekly_slot_is_removed_from_its_weekday_only(submit_change, list_times):
    await submit_change("weekly/remove?weekday=0&time=09:00")

    assert await list_times(MONDAY) == ["13:00"]
    assert await list_times("2026-11-03") == ["09:00", "13:00"]


async def test_one_occurrence_can_be_closed(submit_change, list_times):
    await submit_change(f"state?state=closed&date={MONDAY}&time=09:00")

    assert await list_times(MONDAY) == ["13:00"]
    assert await list_times("2026-11-09") == ["09:00", "13:00"]


async def test_reopened_occurrence_follows_its_weekly_slot_again(submit_change, list_times):
    await submit_change(f"state?state=closed&date={MONDAY}&time=09:00")
    await submit_change(f"state?state=open&date={MONDAY}&time=09:00")
    assert await list_times(MONDAY) == ["09:00", "13:00"]

    await submit_change("weekly/remove?weekday=0&time=09:00")

    assert await list_times(MONDAY) == ["13:00"]


async def test_extra_slot_is_offered_and_its_week_is_shown(submit_change, list_times):
    response = await submit_change("single", {"date": "2026-11-08", "time": "10:15"})

    assert await list_times("2026-11-08") == ["10:15"]
    assert response.headers["Location"].endswith("?week=1")


async def test_closure_removes_slots_until_it_is_deleted(submit_change, list_times):
    await submit_change("closures", {"first_date": MONDAY})
    assert await list_times(MONDAY) == []

    await submit_change(f"closures/remove?first_date={MONDAY}&last_date={MONDAY}")

    assert await list_times(MONDAY) == ["09:00", "13:00"]


async def test_closure_keeps_a_booking_and_the_calendar_shows_it(
    client, staff_browser, submit_change, garage, booking
):
    await submit_change("closures", {"first_date": MONDAY})

    page = await staff_browser.get(f"/back-office/garages/{garage.id}/slots")

    assert get_booking_path(booking) in page.text
    assert (await pull_booking(client, booking))["status"] == "requested"


async def test_extra_slot_on_a_closed_day_is_refused(submit_change):
    await submit_change("closures", {"first_date": MONDAY})

    response = await submit_change("single", {"date": MONDAY, "time": "10:00"})

    assert "The garage is closed on this day." in response.text


@pytest.mark.parametrize(
    ("action", "values", "message"),
    [
        ("weekly", WEEKLY_VALUES | {"saturday": ""}, "Choose at least one day."),
        ("weekly", WEEKLY_VALUES | {"last_time": "07:00"}, "isn’t before the first slot"),
        ("weekly", WEEKLY_VALUES | {"first_time": "08:00Z"}, "Check this value."),
        ("weekly", WEEKLY_VALUES | {"interval_minutes": "0"}, "Enter 30 or more."),
        ("single", {"date": "2027-03-14", "time": "02:30"}, "the clocks move forward"),
        ("single", {"date": "2026-10-27", "time": "07:00"}, "within the coming year"),
        ("single", {"date": "2028-01-01", "time": "09:00"}, "within the coming year"),
        ("single", {"date": "9999-12-31", "time": "23:00"}, "or less"),
        ("closures", {"first_date": MONDAY, "last_date": "2026-11-01"}, "before the first day"),
        ("closures", {"first_date": "2026-10-01"}, "already passed"),
    ],
)
async def test_invalid_change_names_its_cause(submit_change, action, values, message):
    response = await submit_change(action, values)

    assert response.status_code == 422
    assert message in response.text


@pytest.mark.parametrize(
    ("limit_name", "action", "values"),
    [
        ("MAX_WEEKLY_SLOT_COUNT", "weekly", WEEKLY_VALUES),
        ("MAX_OVERRIDE_COUNT", "single", {"date": MONDAY, "time": "10:00"}),
        ("MAX_CLOSURE_COUNT", "closures", {"first_date": MONDAY}),
    ],
)
async def test_change_over_a_limit_is_refused(
    submit_change, list_times, monkeypatch, limit_name, action, values
):
    times_before = await list_times("")
    monkeypatch.setattr(slots, limit_name, 0)

    response = await submit_change(action, values)

    assert response.status_code == 422
    assert await list_times("") == times_before
