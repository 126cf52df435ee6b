from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.accounts.service import lock_user
from rennbuch.attachments.service import erase_attachments
from rennbuch.attachments.storage import remove_stored_paths
from rennbuch.bookings import erasure as bookings_erasure
from rennbuch.clock import get_current_time
from rennbuch.orders import erasure as orders_erasure
from rennbuch.outbox.models import OutboxJob
from rennbuch.sync.notifications import publish_change
from rennbuch.sync.service import erase_records


async def erase_account_data(session: AsyncSession, user_id: UUID) -> User:
    """Erases everything but the login itself, and commits. Raises while an order is pending."""
    user = await lock_user(session, user_id)
    await session.execute(delete(OutboxJob).where(OutboxJob.user_id == user.id))
    await orders_erasure.erase_user_data(session, user)
    await bookings_erasure.erase_user_data(session, user)
    await erase_records(session, user.id)
    attachment_directory = await erase_attachments(session, user)
    user.data_epoch += 1
    user.data_erased_at = get_current_time()
    await publish_change(session, user.id)

    # Files go only once the rows have. If this process dies first, the outbox removes them.
    await session.commit()
    await remove_stored_paths([attachment_directory])
    return user
