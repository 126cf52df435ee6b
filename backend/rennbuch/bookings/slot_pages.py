"""The page where staff edit a garage's schedule."""

from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Annotated, Literal

from babel.dates import format_date
from fastapi import APIRouter, Depends, Query, Response

from rennbuch.bookings import slots
from rennbuch.bookings.dependencies import RequestedGarage
from rennbuch.bookings.errors import ScheduleLimitError
from rennbuch.bookings.forms import (
    SLOT_INTERVALS_MINUTES,
    WEEKDAY_NAMES,
    ClosureForm,
    LocalDate,
    LocalTime,
    SingleSlotForm,
    WeeklySlotsForm,
)
from rennbuch.bookings.schedule import BOOKING_WINDOW_DAYS, convert_to_utc
from rennbuch.bookings.slot_calendar import DAYS_PER_WEEK, load_calendar_week
from rennbuch.clock import get_current_time
from rennbuch.database import DatabaseSession
from rennbuch.formatting import BABEL_LOCALES, format_time
from rennbuch.pages.forms import Form, SubmittedForm
from rennbuch.pages.page import CurrentPage

MAX_WEEK_INDEX = 52

router = APIRouter(prefix="/garages/{garage_id}/slots")


@dataclass
class SchedulePage:
    """The schedule page of one request. `week` counts the calendar's weeks from today."""

    session: DatabaseSession
    page: CurrentPage
    garage: RequestedGarage
    week: Annotated[int, Query(ge=0, le=MAX_WEEK_INDEX)] = 0

    @property
    def path(self) -> str:
        return f"/back-office/garages/{self.garage.id}/slots"

    async def render(self, **rejected_forms: Form) -> Response:
        schedule = await slots.load_schedule(self.session, self.garage)
        today = slots.get_local_date(self.garage)
        first_date = today + timedelta(weeks=self.week)
        locale = BABEL_LOCALES[self.page.locale]
        empty_forms = {
            "weekly_form": Form({"interval_minutes": "60"}),
            "single_form": Form(),
            "closure_form": Form(),
        }
        return self.page.render(
            "bookings/templates/slots.html",
            422 if rejected_forms else 200,
            **(empty_forms | rejected_forms),
            garage=self.garage,
            schedule=schedule,
            schedule_path=self.path,
            today=today,
            days=await load_calendar_week(self.session, self.garage, schedule, first_date),
            week=self.week,
            max_week=MAX_WEEK_INDEX,
            window_week_count=BOOKING_WINDOW_DAYS // DAYS_PER_WEEK,
            weekday_names=WEEKDAY_NAMES,
            intervals=SLOT_INTERVALS_MINUTES,
            format_day=partial(format_date, format="full", locale=locale),
            format_time=partial(format_time, locale=self.page.locale),
        )

    def redirect(self) -> Response:
        return self.page.redirect(f"{self.path}?week={self.week}", notice="bookings.notices.saved")

    def add_error(self, form: Form, field_name: str, error_name: str) -> None:
        form.errors[field_name] = self.page.translate(f"bookings.errors.{error_name}")


CurrentSchedulePage = Annotated[SchedulePage, Depends()]


@router.get("")
async def show_slots(view: CurrentSchedulePage) -> Response:
    return await view.render()


@router.post("/weekly")
async def submit_weekly_slots(view: CurrentSchedulePage, form: SubmittedForm) -> Response:
    if fields := form.validate(WeeklySlotsForm):
        try:
            await slots.add_weekly_slots(
                view.session, view.garage, fields.list_weekdays(), fields.list_times()
            )
        except ScheduleLimitError:
            form.errors["form"] = view.page.translate(
                "bookings.errors.weekly_limit", limit=slots.MAX_WEEKLY_SLOT_COUNT
            )
    return await view.render(weekly_form=form) if form.errors else view.redirect()


@router.post("/weekly/remove")
async def remove_weekly_slot(
    view: CurrentSchedulePage, weekday: Annotated[int, Query(ge=0, le=6)], time: LocalTime
) -> Response:
    await slots.remove_weekly_slot(view.session, view.garage, weekday, time)
    return view.redirect()


@router.post("/single")
async def submit_single_slot(view: CurrentSchedulePage, form: SubmittedForm) -> Response:
    if fields := form.validate(SingleSlotForm):
        schedule = await slots.load_schedule(view.session, view.garage)
        slot_start = convert_to_utc(fields.date, fields.time, schedule.time_zone)
        week = (fields.date - slots.get_local_date(view.garage)).days // DAYS_PER_WEEK
        if slot_start is None:
            view.add_error(form, "time", "skipped_time")
        elif slot_start <= get_current_time() or week > MAX_WEEK_INDEX:
            view.add_error(form, "date", "date_range")
        elif schedule.is_closed_on(fields.date):
            view.add_error(form, "date", "closed_date")
        else:
            view.week = week
            return await set_slot_state(view, "open", fields.date, fields.time)
    return await view.render(single_form=form)


@router.post("/state")
async def set_slot_state(
    view: CurrentSchedulePage, state: Literal["open", "closed"], date: LocalDate, time: LocalTime
) -> Response:
    try:
        await slots.set_slot_open(view.session, view.garage, date, time, is_open=state == "open")
    except ScheduleLimitError:
        form = Form({"date": f"{date}", "time": f"{time:%H:%M}"})
        view.add_error(form, "form", "schedule_limit")
        return await view.render(single_form=form)
    return view.redirect()


@router.post("/closures")
async def submit_closure(view: CurrentSchedulePage, form: SubmittedForm) -> Response:
    if fields := form.validate(ClosureForm):
        last_date = fields.last_date or fields.first_date
        if last_date < slots.get_local_date(view.garage):
            view.add_error(form, "first_date", "past_date")
        else:
            try:
                await slots.add_closure(view.session, view.garage, fields.first_date, last_date)
            except ScheduleLimitError:
                view.add_error(form, "form", "schedule_limit")
    return await view.render(closure_form=form) if form.errors else view.redirect()


@router.post("/closures/remove")
async def remove_closure(
    view: CurrentSchedulePage, first_date: LocalDate, last_date: LocalDate
) -> Response:
    await slots.remove_closure(view.session, view.garage, first_date, last_date)
    return view.redirect()
