import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rennbuch.accounts.models import User
from rennbuch.database import Base
from rennbuch.schemas import Locale
from rennbuch.sync.records import BookingStatus, ServiceType

# A booking with one of these statuses occupies its slot.
ACTIVE_STATUSES: tuple[BookingStatus, ...] = ("requested", "confirmed")
ACTIVE_SLOT_CONDITION = text("status IN ('requested', 'confirmed')")


class PartnerGarage(Base):
    __tablename__ = "partner_garages"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    address: Mapped[str]
    city: Mapped[str]
    phone: Mapped[str]
    # The recipient and language of the garage's booking mail.
    email: Mapped[str]
    locale: Mapped[Locale] = mapped_column(Text)
    time_zone: Mapped[str]
    # An unlisted garage takes no new request and keeps its bookings.
    is_listed: Mapped[bool]

    def convert_to_local_time(self, value: datetime.datetime) -> datetime.datetime:
        return value.astimezone(ZoneInfo(self.time_zone))


class GarageLogin(Base):
    """Gives a user with the partner role access to one garage's bookings."""

    __tablename__ = "garage_logins"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    garage_id: Mapped[UUID] = mapped_column(ForeignKey("partner_garages.id"), index=True)


class ScheduleRow(Base):
    """A part of a garage's schedule. Its dates and times are in the garage's time zone."""

    __abstract__ = True

    garage_id: Mapped[UUID] = mapped_column(
        ForeignKey("partner_garages.id"), primary_key=True, sort_order=-1
    )


class WeeklySlot(ScheduleRow):
    __tablename__ = "weekly_slots"
    __table_args__ = (CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),)

    # Monday is 0.
    weekday: Mapped[int] = mapped_column(primary_key=True)
    time: Mapped[datetime.time] = mapped_column(primary_key=True)


class SlotOverride(ScheduleRow):
    """Adds a single slot, or closes one occurrence of a weekly slot."""

    __tablename__ = "slot_overrides"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    time: Mapped[datetime.time] = mapped_column(primary_key=True)
    is_open: Mapped[bool]


class GarageClosure(ScheduleRow):
    """Closes every slot from `first_date` to `last_date` inclusive."""

    __tablename__ = "garage_closures"
    __table_args__ = (CheckConstraint("first_date <= last_date", name="date_order"),)

    first_date: Mapped[datetime.date] = mapped_column(primary_key=True)
    last_date: Mapped[datetime.date] = mapped_column(primary_key=True)


class Booking(Base):
    """The authoritative row. The customer's synced `booking` record is a copy with the same id."""

    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index("ix_bookings_garage_id_slot_start", "garage_id", "slot_start"),
        Index(
            "ix_bookings_active_slot",
            "slot_start",
            "garage_id",
            unique=True,
            postgresql_where=ACTIVE_SLOT_CONDITION,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    idempotency_key: Mapped[str]
    garage_id: Mapped[UUID] = mapped_column(ForeignKey("partner_garages.id"))
    slot_start: Mapped[datetime.datetime]
    service_type: Mapped[ServiceType] = mapped_column(Text)
    status: Mapped[BookingStatus] = mapped_column(Text)
    vehicle_id: Mapped[str]
    vehicle_name: Mapped[str]
    # The garage's message to the customer, from its latest reply.
    garage_note: Mapped[str] = mapped_column(default="")
    requested_at: Mapped[datetime.datetime]

    user: Mapped[User] = relationship(lazy="raise")
    garage: Mapped[PartnerGarage] = relationship(lazy="raise")
