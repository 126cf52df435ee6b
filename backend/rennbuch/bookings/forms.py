"""The back-office forms. An error's type is the key of its message."""

import datetime
from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    Field,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic_core import PydanticCustomError

from rennbuch.accounts.schemas import EmailAddress
from rennbuch.schemas import Locale, SafeString, Schema, SingleLine

MAX_NOTE_LENGTH = 500
SLOT_INTERVALS_MINUTES = (30, 60, 90, 120, 180, 240)
WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")

TimeZoneName = Literal[
    "America/St_Johns",
    "America/Halifax",
    "America/Toronto",
    "America/Winnipeg",
    "America/Regina",
    "America/Edmonton",
    "America/Whitehorse",
    "America/Vancouver",
]


def validate_local_time(value: datetime.time) -> datetime.time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("a local time has only hours and minutes")
    return value


LocalTime = Annotated[datetime.time, AfterValidator(validate_local_time)]
LocalDate = Annotated[
    datetime.date, Field(ge=datetime.date(2000, 1, 1), le=datetime.date(2100, 1, 1))
]


class GarageForm(Schema):
    name: Annotated[SingleLine, Field(max_length=120)]
    address: Annotated[SingleLine, Field(max_length=200)]
    city: Annotated[SingleLine, Field(max_length=120)]
    phone: Annotated[SingleLine, Field(max_length=30)]
    email: EmailAddress
    locale: Locale
    time_zone: TimeZoneName
    is_listed: bool = False

    @field_validator("phone")
    @classmethod
    def validate_phone(cls, phone: str) -> str:
        """The app dials every digit, so an extension or a second number is refused."""
        digits = "".join(character for character in phone if character not in "+-.() ")
        if not (digits.isascii() and digits.isdigit() and len(digits.removeprefix("1")) == 10):
            raise PydanticCustomError("bookings.errors.phone", "phone must have 10 digits")
        return phone


class LoginForm(Schema):
    login_email: EmailAddress


class ReplyForm(Schema):
    status: Literal["confirmed", "declined"]
    note: Annotated[SafeString, Field(max_length=MAX_NOTE_LENGTH)] = ""
    close_slot: bool = False

    @field_validator("note", mode="before")
    @classmethod
    def normalize_note(cls, note: str) -> str:
        """A browser counts a line break as one character and submits it as two."""
        return note.replace("\r\n", "\n").strip()


class WeeklySlotsForm(Schema):
    monday: bool = False
    tuesday: bool = False
    wednesday: bool = False
    thursday: bool = False
    friday: bool = False
    saturday: bool = False
    sunday: bool = False
    first_time: LocalTime
    last_time: LocalTime | None = None
    interval_minutes: Annotated[
        int, Field(ge=SLOT_INTERVALS_MINUTES[0], le=SLOT_INTERVALS_MINUTES[-1])
    ]

    @field_validator("last_time")
    @classmethod
    def validate_last_time(cls, last_time: datetime.time, info: ValidationInfo) -> datetime.time:
        if last_time < info.data.get("first_time", last_time):
            raise PydanticCustomError("bookings.errors.time_order", "last_time < first_time")
        return last_time

    @model_validator(mode="after")
    def validate_weekdays(self) -> Self:
        if not self.list_weekdays():
            raise PydanticCustomError("bookings.errors.no_weekday", "no weekday is selected")
        return self

    def list_weekdays(self) -> list[int]:
        return [weekday for weekday, name in enumerate(WEEKDAY_NAMES) if getattr(self, name)]

    def list_times(self) -> list[datetime.time]:
        first_minute, last_minute = (
            time.hour * 60 + time.minute
            for time in (self.first_time, self.last_time or self.first_time)
        )
        minutes = range(first_minute, last_minute + 1, self.interval_minutes)
        return [datetime.time(*divmod(minute, 60)) for minute in minutes]


class SingleSlotForm(Schema):
    date: LocalDate
    time: LocalTime


class ClosureForm(Schema):
    first_date: LocalDate
    last_date: LocalDate | None = None

    @field_validator("last_date")
    @classmethod
    def validate_last_date(cls, last_date: datetime.date, info: ValidationInfo) -> datetime.date:
        if last_date < info.data.get("first_date", last_date):
            raise PydanticCustomError("bookings.errors.date_order", "last_date < first_date")
        return last_date
