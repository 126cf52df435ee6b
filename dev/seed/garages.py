"""Fictional partner garages, each with a login and weekly slots."""

from dataclasses import dataclass
from datetime import time

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_login
from rennbuch.bookings.forms import GarageForm
from rennbuch.bookings.garages import create_garage
from rennbuch.bookings.models import GarageLogin, PartnerGarage
from rennbuch.bookings.slots import add_weekly_slots

MONDAY_TO_FRIDAY = (0, 1, 2, 3, 4)
TUESDAY_TO_SATURDAY = (1, 2, 3, 4, 5)


@dataclass(frozen=True)
class SampleGarage:
    fields: GarageForm
    weekdays: tuple[int, ...]
    times: tuple[time, ...]


SAMPLE_GARAGES = (
    SampleGarage(
        GarageForm(
            name="Atelier Nord",
            address="2150, rue du Circuit",
            city="Laval",
            phone="450 555-0142",
            email="atelier-nord@example.com",
            locale="fr",
            time_zone="America/Toronto",
            is_listed=True,
        ),
        (*MONDAY_TO_FRIDAY, 5),
        (time(9), time(10, 30), time(13), time(14, 30), time(16)),
    ),
    SampleGarage(
        GarageForm(
            name="Mécanique Point de Corde",
            address="480, avenue des Paddocks",
            city="Québec",
            phone="418 555-0177",
            email="point-de-corde@example.com",
            locale="fr",
            time_zone="America/Toronto",
            is_listed=True,
        ),
        MONDAY_TO_FRIDAY,
        (time(8), time(10), time(13, 30)),
    ),
    SampleGarage(
        GarageForm(
            name="Karussell Autowerks",
            address="77 Pitlane Drive",
            city="Mississauga",
            phone="905 555-0119",
            email="karussell@example.com",
            locale="en",
            time_zone="America/Toronto",
            is_listed=True,
        ),
        TUESDAY_TO_SATURDAY,
        (time(8, 30), time(11), time(14)),
    ),
    SampleGarage(
        GarageForm(
            name="Late Apex Motorsport",
            address="1320 Chicane Way",
            city="Vancouver",
            phone="604 555-0163",
            email="late-apex@example.com",
            locale="en",
            time_zone="America/Vancouver",
            is_listed=True,
        ),
        TUESDAY_TO_SATURDAY,
        (time(9), time(12), time(15)),
    ),
)


async def seed_garages(session: AsyncSession) -> None:
    """Runs on every start, so it changes nothing once a garage exists."""
    is_seeded = await session.scalar(select(PartnerGarage.id).limit(1)) is not None
    for sample in SAMPLE_GARAGES:
        partner = await seed_login(session, sample.fields.email, "partner")
        if not is_seeded:
            garage = await create_garage(session, sample.fields)
            await add_weekly_slots(session, garage, sample.weekdays, sample.times)
            session.add(GarageLogin(user_id=partner.id, garage_id=garage.id))
