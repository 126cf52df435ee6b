from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.bookings.models import Booking
from rennbuch.bookings.notifications import enqueue_garage_mail
from rennbuch.bookings.queries import match_upcoming, select_customer_bookings


async def erase_user_data(session: AsyncSession, user: User) -> None:
    """Deletes the user's bookings, and tells each garage that an upcoming one is cancelled.

    Runs in the transaction of DELETE /me/data, under the user's row lock.
    """
    for booking in await session.scalars(select_customer_bookings(user).where(match_upcoming())):
        booking.status = "cancelled"
        enqueue_garage_mail(session, booking)
    await session.execute(delete(Booking).filter_by(user_id=user.id))
