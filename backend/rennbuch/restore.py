"""What a database needs after a restore from a backup. docs/deployment.md has the procedure."""

import time

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import User
from rennbuch.attachments.models import Attachment
from rennbuch.attachments.storage import is_file_stored
from rennbuch.orders.models import Order

# Orders placed after the backup are lost, but their numbers are on receipts and at the gateway.
SKIPPED_ORDER_NUMBER_COUNT = 100_000


async def prepare_restored_database(session: AsyncSession) -> None:
    """Invalidates every sync cursor, and skips the order numbers that may have been issued."""
    # A counter would repeat its value when one backup is restored twice.
    await session.execute(update(User).values(restore_id=time.time_ns() // 1_000_000))
    sequence = func.pg_get_serial_sequence(Order.__tablename__, Order.number.key)
    await session.execute(
        select(func.setval(sequence, func.nextval(sequence) + SKIPPED_ORDER_NUMBER_COUNT))
    )


async def count_missing_files(session: AsyncSession) -> int:
    storage_paths = await session.stream_scalars(select(Attachment.storage_path))
    return sum([not await is_file_stored(storage_path) async for storage_path in storage_paths])
