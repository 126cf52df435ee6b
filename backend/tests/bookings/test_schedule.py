from datetime import UTC, date, datetime, time, timedelta
from typing import get_args
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from rennbuch.bookings.forms import TimeZoneName
from rennbuch.bookings.schedule import BOOKING_WINDOW_DAYS, MIN_LEAD_TIME, Schedule

TORONTO = ZoneInfo("America/Toronto")
MONDAY = date(2026, 11, 2)


def create_daily_schedule(*times, time_zone=TORONTO, **fields):
    return Schedule(time_zone, [set(times)] * 7, **fields)


def list_utc_times(schedule, local_date):
    slots = schedule.get_slots(local_date)
    return [f"{start:%H:%M}" for start, is_open in slots.items() if is_open]


def test_weekly_slot_keeps_its_local_time_when_dst_ends():
    schedule = create_daily_schedule(time(9))

    assert list_utc_times(schedule, MONDAY - timedelta(weeks=1)) == ["13:00"]
    assert list_utc_times(schedule, MONDAY) == ["14:00"]


def test_time_that_dst_skips_is_not_offered():
    schedule = create_daily_schedule(time(2, 30), time(3, 30))

    assert list_utc_times(schedule, date(2027, 3, 14)) == ["07:30"]


def test_time_that_dst_repeats_is_offered_once():
    assert list_utc_times(create_daily_schedule(time(1, 30)), date(2026, 11, 1)) == ["05:30"]


def test_overrides_close_and_add_slots_on_their_date_only():
    overrides = {MONDAY: {time(9): False, time(8): True}}
    schedule = create_daily_schedule(time(9), overrides=overrides)

    assert list_utc_times(schedule, MONDAY) == ["13:00"]
    assert list_utc_times(schedule, MONDAY + timedelta(weeks=1)) == ["14:00"]


def test_closure_includes_both_dates_and_takes_precedence_over_an_override():
    schedule = create_daily_schedule(
        time(9),
        overrides={MONDAY: {time(8): True}},
        closures=[(MONDAY, MONDAY + timedelta(days=1))],
    )

    slot_counts = [len(schedule.get_slots(MONDAY + timedelta(days=day))) for day in range(-1, 3)]
    assert slot_counts == [1, 0, 0, 1]


def test_window_starts_on_the_garages_date_rather_than_the_utc_date():
    now = datetime(2026, 11, 3, 1, tzinfo=UTC)

    first_slot = create_daily_schedule(time(23)).list_bookable_slots(now)[0]

    assert first_slot == datetime(2026, 11, 2, 23, tzinfo=TORONTO)


@given(
    time_zone=st.sampled_from(get_args(TimeZoneName)).map(ZoneInfo),
    times=st.sets(st.builds(time, st.integers(0, 23), st.sampled_from([0, 30])), max_size=6),
    now=st.dates(date(2026, 1, 1), date(2030, 1, 1)).map(
        lambda day: datetime.combine(day, time(6), UTC)
    ),
)
def test_bookable_slots_are_distinct_ordered_and_at_the_weekly_times(time_zone, times, now):
    slots = create_daily_schedule(*times, time_zone=time_zone).list_bookable_slots(now)

    assert slots == sorted(set(slots))
    assert {slot.astimezone(time_zone).time() for slot in slots} == times
    assert all(MIN_LEAD_TIME <= slot - now < timedelta(BOOKING_WINDOW_DAYS + 1) for slot in slots)
