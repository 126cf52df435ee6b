"""Loads and edits garage schedules."""

from collections.abc import Sequence
from datetime import date, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.bookings.errors import ScheduleLimitError
from rennbuch.bookings.models import GarageClosure, PartnerGarage, SlotOverride, WeeklySlot
from rennbuch.bookings.schedule import Schedule
from rennbuch.clock import get_current_time

MAX_WEEKLY_SLOT_COUNT = 200
MAX_OVERRIDE_COUNT = 1000
MAX_CLOSURE_COUNT = 100


def get_local_date(garage: PartnerGarage) -> date:
    return garage.convert_to_local_time(get_current_time()).date()


async def load_schedules(
    session: AsyncSession, garages: Sequence[PartnerGarage]
) -> dict[UUID, Schedule]:
    """Returns each garage's schedule by id, without the overrides and closures that have passed."""
    schedules = {garage.id: Schedule(ZoneInfo(garage.time_zone)) for garage in garages}
    # The earliest date that is today in any time zone.
    first_date = get_current_time().date() - timedelta(days=1)

    weekly_slots = select(WeeklySlot.garage_id, WeeklySlot.weekday, WeeklySlot.time).where(
        WeeklySlot.garage_id.in_(schedules)
    )
    for garage_id, weekday, local_time in await session.execute(weekly_slots):
        schedules[garage_id].weekly_times[weekday].add(local_time)

    overrides = select(SlotOverride.__table__).where(
        SlotOverride.garage_id.in_(schedules), SlotOverride.date >= first_date
    )
    for row in await session.execute(overrides):
        schedules[row.garage_id].overrides.setdefault(row.date, {})[row.time] = row.is_open

    closures = select(GarageClosure.__table__).where(
        GarageClosure.garage_id.in_(schedules), GarageClosure.last_date >= first_date
    )
    for row in await session.execute(closures.order_by(GarageClosure.first_date)):
        schedules[row.garage_id].closures.append((row.first_date, row.last_date))
    return schedules


async def load_schedule(session: AsyncSession, garage: PartnerGarage) -> Schedule:
    return (await load_schedules(session, [garage]))[garage.id]


def check_count(name: str, count: int, limit: int) -> None:
    if count > limit:
        raise ScheduleLimitError(f"{name}={count} exceeds limit={limit}")


async def add_weekly_slots(
    session: AsyncSession, garage: PartnerGarage, weekdays: Sequence[int], times: Sequence[time]
) -> None:
    schedule = await load_schedule(session, garage)
    for weekday in weekdays:
        schedule.weekly_times[weekday].update(times)
    check_count("weekly_slot_count", sum(map(len, schedule.weekly_times)), MAX_WEEKLY_SLOT_COUNT)
    rows = [
        {"garage_id": garage.id, "weekday": weekday, "time": local_time}
        for weekday in weekdays
        for local_time in times
    ]
    await session.execute(insert(WeeklySlot).values(rows).on_conflict_do_nothing())


async def remove_weekly_slot(
    session: AsyncSession, garage: PartnerGarage, weekday: int, local_time: time
) -> None:
    await session.execute(
        delete(WeeklySlot).filter_by(garage_id=garage.id, weekday=weekday, time=local_time)
    )


async def set_slot_open(
    session: AsyncSession,
    garage: PartnerGarage,
    local_date: date,
    local_time: time,
    *,
    is_open: bool,
) -> None:
    """Opens or closes one slot. Stores an override only where the weekly slots say otherwise."""
    key = {"garage_id": garage.id, "date": local_date, "time": local_time}
    await session.execute(delete(SlotOverride).filter_by(**key))
    schedule = await load_schedule(session, garage)
    if is_open != (local_time in schedule.weekly_times[local_date.weekday()]):
        override_count = sum(map(len, schedule.overrides.values())) + 1
        check_count("override_count", override_count, MAX_OVERRIDE_COUNT)
        await session.execute(
            insert(SlotOverride).values(**key, is_open=is_open).on_conflict_do_nothing()
        )


async def add_closure(
    session: AsyncSession, garage: PartnerGarage, first_date: date, last_date: date
) -> None:
    schedule = await load_schedule(session, garage)
    check_count("closure_count", len(schedule.closures) + 1, MAX_CLOSURE_COUNT)
    await session.execute(
        insert(GarageClosure)
        .values(garage_id=garage.id, first_date=first_date, last_date=last_date)
        .on_conflict_do_nothing()
    )


async def remove_closure(
    session: AsyncSession, garage: PartnerGarage, first_date: date, last_date: date
) -> None:
    await session.execute(
        delete(GarageClosure).filter_by(
            garage_id=garage.id, first_date=first_date, last_date=last_date
        )
    )
