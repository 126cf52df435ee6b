from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.attachments.service import find_missing_attachment_ids
from rennbuch.errors import NotFoundError
from rennbuch.sync.records import BuildPartData, VehicleData
from rennbuch.sync.service import Record, find_record, list_records
from rennbuch.vehicles.build import Build, format_vehicle_name
from rennbuch.vehicles.queries import OutputDelta, sum_output_deltas


@dataclass(frozen=True)
class DisplayedBuild(Build):
    vehicle_id: str
    has_photo: bool


@dataclass(frozen=True)
class BuildSummary:
    """The attributes of a DisplayedBuild that a card of the garage page shows."""

    vehicle: VehicleData
    vehicle_id: str
    has_photo: bool
    name: str
    power_delta_kw: float
    torque_delta_nm: float


async def get_vehicle(session: AsyncSession, user_id: UUID, vehicle_id: str) -> Record[VehicleData]:
    vehicle = await find_record(session, user_id, VehicleData, vehicle_id)
    if vehicle is None:
        raise NotFoundError(f"vehicle id={vehicle_id} does not exist")
    return vehicle


async def find_stored_photo_ids(
    session: AsyncSession, user_id: UUID, vehicles: list[Record[VehicleData]]
) -> set[str]:
    photo_ids = {vehicle.data.photo_uri for vehicle in vehicles if vehicle.data.photo_uri}
    return photo_ids.difference(await find_missing_attachment_ids(session, user_id, photo_ids))


async def load_build(session: AsyncSession, user_id: UUID, vehicle_id: str) -> DisplayedBuild:
    vehicle = await get_vehicle(session, user_id, vehicle_id)
    parts = await list_records(session, user_id, BuildPartData, vehicle_id=vehicle_id)
    return DisplayedBuild(
        vehicle.data,
        [part.data for part in parts],
        vehicle_id=vehicle_id,
        has_photo=bool(await find_stored_photo_ids(session, user_id, [vehicle])),
    )


async def list_build_summaries(session: AsyncSession, user_id: UUID) -> list[BuildSummary]:
    """Returns the user's vehicles, the oldest first."""
    vehicles = await list_records(session, user_id, VehicleData)
    vehicles.sort(key=lambda vehicle: vehicle.data.created_at or vehicle.updated_at)
    photo_ids = await find_stored_photo_ids(session, user_id, vehicles)
    deltas = await sum_output_deltas(session, user_id)
    summaries = []
    for vehicle in vehicles:
        delta = deltas.get(vehicle.id, OutputDelta())
        summaries.append(
            BuildSummary(
                vehicle=vehicle.data,
                vehicle_id=vehicle.id,
                has_photo=vehicle.data.photo_uri in photo_ids,
                name=format_vehicle_name(vehicle.data.model, vehicle.data.trim),
                power_delta_kw=delta.power_kw,
                torque_delta_nm=delta.torque_nm,
            )
        )
    return summaries
