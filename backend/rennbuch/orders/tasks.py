from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.orders.dependencies import open_configured_gateway
from rennbuch.orders.reconciliation import PENDING_RECONCILE_INTERVAL, reconcile_due_orders
from rennbuch.worker import register_periodic_task


@register_periodic_task(PENDING_RECONCILE_INTERVAL)
async def reconcile_orders(session: AsyncSession) -> None:
    async with open_configured_gateway() as gateway:
        await reconcile_due_orders(session, gateway)
