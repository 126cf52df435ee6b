from typing import Annotated
from uuid import UUID

from fastapi import Depends

from rennbuch.bookings.errors import GarageNotFoundError
from rennbuch.bookings.models import PartnerGarage
from rennbuch.database import DatabaseSession


async def get_requested_garage(session: DatabaseSession, garage_id: UUID) -> PartnerGarage:
    garage = await session.get(PartnerGarage, garage_id)
    if garage is None:
        raise GarageNotFoundError(f"no garage has id={garage_id}")
    return garage


RequestedGarage = Annotated[PartnerGarage, Depends(get_requested_garage)]
