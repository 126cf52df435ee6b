"""Reduces a vehicle's records in PostgreSQL, for pages that show a figure and not the records."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.sync.models import BuildPartRow, ServiceEntryRow
from rennbuch.sync.records import ServiceEntryData
from rennbuch.sync.service import find_record
from rennbuch.vehicles.build import Build


class OutputDelta(NamedTuple):
    power_kw: float = 0
    torque_nm: float = 0


async def sum_output_deltas(session: AsyncSession, user_id: UUID) -> dict[str | None, OutputDelta]:
    """Returns `Build.power_delta_kw` and `Build.torque_delta_nm` by vehicle id."""
    rows = await session.execute(
        select(
            BuildPartRow.vehicle_id,
            func.coalesce(func.sum(BuildPartRow.installed_power_delta_kw), 0),
            func.coalesce(func.sum(BuildPartRow.installed_torque_delta_nm), 0),
        )
        .where(BuildPartRow.user_id == user_id)
        .group_by(BuildPartRow.vehicle_id)
    )
    return {
        vehicle_id: OutputDelta(power_kw, torque_nm) for vehicle_id, power_kw, torque_nm in rows
    }


async def load_odometer_km(
    session: AsyncSession, user_id: UUID, vehicle_id: str, build: Build
) -> int:
    """Loads only the service entry with the latest reading, since no other affects the result."""
    odometer_km = ServiceEntryRow.data["odometerKm"].as_float()
    entry_id = await session.scalar(
        select(ServiceEntryRow.id)
        .filter_by(user_id=user_id, vehicle_id=vehicle_id)
        .where(odometer_km > 0)
        .order_by(ServiceEntryRow.data["date"].as_string().desc(), odometer_km.desc())
        .limit(1)
    )
    entry = await find_record(session, user_id, ServiceEntryData, entry_id) if entry_id else None
    return build.calculate_odometer_km([entry.data] if entry else [])
