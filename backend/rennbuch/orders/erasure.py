from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.orders.models import Order
from rennbuch.orders.service import require_no_pending_order


async def erase_user_data(session: AsyncSession, user: User) -> None:
    """Anonymizes the user's orders. Items, amounts and province remain for tax records.

    Runs in the transaction of DELETE /me/data, under the user's row lock.
    """
    await require_no_pending_order(session, user)
    await session.execute(
        update(Order)
        .filter_by(user_id=user.id)
        .values(user_id=None, vehicle_id=None, vehicle_name=None, shipping_address=None)
    )
