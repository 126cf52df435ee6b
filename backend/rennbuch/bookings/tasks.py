from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.bookings.service import cancel_orphaned_bookings
from rennbuch.worker import register_periodic_task


@register_periodic_task(timedelta(minutes=1))
async def cancel_bookings_of_deleted_vehicles(session: AsyncSession) -> None:
    await cancel_orphaned_bookings(session)
