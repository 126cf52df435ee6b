from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.attachments.service import find_missing_attachment_ids
from rennbuch.errors import NotFoundError
from rennbuch.sync.records import BuildPartData, VehicleData
from rennbuch.sync.service import Record, find_record, list_records
from rennbuch.vehicles.build import Build


@dataclass(frozen=True)
class DisplayedBuild(Build):
    vehicle_id: str
    has_photo: bool


async def get_vehicle(session: AsyncSession, user_id: UUID, vehicle_id: str) -> Record[VehicleData]:
    vehicle = await find_record(session, user_id, VehicleData, vehicle_id)
    if vehicle is None:
        raise NotFoundError(f"vehicle id={vehicle_id} does not exist")
    return vehicle


async def load_builds(
    session: AsyncSession, user_id: UUID, vehicles: list[Record[VehicleData]]
) -> list[DisplayedBuild]:
    vehicle_id = vehicles[0].id if len(vehicles) == 1 else None
    records = await list_records(session, user_id, BuildPartData, vehicle_id=vehicle_id)
    parts = [record.data for record in records]
    photo_ids = {vehicle.data.photo_uri for vehicle in vehicles if vehicle.data.photo_uri}
    photo_ids.difference_update(await find_missing_attachment_ids(session, user_id, photo_ids))
    return [
        DisplayedBuild(
            vehicle.data,
            [part for part in parts if part.vehicle_id == vehicle.id],
            vehicle_id=vehicle.id,
            has_photo=vehicle.data.photo_uri in photo_ids,
        )
        for vehicle in vehicles
    ]
