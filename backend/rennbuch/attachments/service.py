from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.data_epoch import lock_user_in_epoch
from rennbuch.accounts.models import User
from rennbuch.attachments.content_types import detect_content_type
from rennbuch.attachments.models import Attachment
from rennbuch.attachments.storage import get_epoch_directory, store_content
from rennbuch.config import get_settings
from rennbuch.errors import ConflictError, NotFoundError, PayloadTooLargeError
from rennbuch.outbox.service import enqueue_job
from rennbuch.sync.notifications import publish_change
from rennbuch.sync.record_types import RECORD_TYPES

MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024
# Per account. The quota in bytes alone would admit millions of tiny files.
MAX_ATTACHMENT_COUNT = 20_000
REMOVE_FILES_JOB = "attachments.remove_files"

IS_REFERENCED = or_(
    *(
        exists().where(
            record_type.model.user_id == Attachment.user_id,
            record_type.model.attachment_id == Attachment.id,
        )
        for record_type in RECORD_TYPES
    )
)


class AttachmentQuotaExceededError(ConflictError):
    code = "attachment_quota_exceeded"


def enqueue_file_removal(session: AsyncSession, storage_paths: list[str]) -> None:
    """Files are removed after the commit, so a rollback never leaves a row without its file."""
    if storage_paths:
        enqueue_job(session, REMOVE_FILES_JOB, {"storagePaths": storage_paths})


async def delete_attachments(session: AsyncSession, *filters: ColumnElement[bool]) -> None:
    statement = delete(Attachment).where(*filters).returning(Attachment.storage_path)
    enqueue_file_removal(session, list(await session.scalars(statement)))


async def delete_unreferenced_attachments(
    session: AsyncSession, user_id: UUID, attachment_ids: Collection[str]
) -> None:
    await delete_attachments(
        session, Attachment.user_id == user_id, Attachment.id.in_(attachment_ids), ~IS_REFERENCED
    )


async def erase_attachments(session: AsyncSession, user: User) -> str:
    """Deletes the user's attachments and returns the storage path that holds their files."""
    await session.execute(delete(Attachment).where(Attachment.user_id == user.id))
    directory = get_epoch_directory(user)
    enqueue_file_removal(session, [directory])
    return directory


async def check_quota(session: AsyncSession, user_id: UUID, added_bytes: int) -> None:
    usage = select(func.count(), func.sum(Attachment.size_bytes)).where(
        Attachment.user_id == user_id
    )
    attachment_count, used_bytes = (await session.execute(usage)).one()
    if attachment_count >= MAX_ATTACHMENT_COUNT:
        raise AttachmentQuotaExceededError(
            f"the account has MAX_ATTACHMENT_COUNT={MAX_ATTACHMENT_COUNT} attachments"
        )
    total_bytes = (used_bytes or 0) + added_bytes
    quota_bytes = get_settings().attachment_quota_bytes
    if total_bytes > quota_bytes:
        raise AttachmentQuotaExceededError(
            f"total_bytes={total_bytes} exceeds ATTACHMENT_QUOTA_BYTES={quota_bytes}"
        )


async def save_attachment(
    session: AsyncSession, user_id: UUID, attachment_id: str, content: bytes, data_epoch: int | None
) -> Attachment:
    """Creates the attachment, or replaces the one with the same id."""
    if len(content) > MAX_ATTACHMENT_BYTES:
        raise PayloadTooLargeError(
            f"attachment size_bytes={len(content)} exceeds "
            f"MAX_ATTACHMENT_BYTES={MAX_ATTACHMENT_BYTES}"
        )
    content_type = detect_content_type(content)
    user = await lock_user_in_epoch(session, user_id, data_epoch)
    await delete_attachments(session, Attachment.user_id == user_id, Attachment.id == attachment_id)
    await check_quota(session, user_id, len(content))

    attachment = Attachment(
        user_id=user_id,
        id=attachment_id,
        storage_path=await store_content(user, content),
        content_type=content_type,
        size_bytes=len(content),
    )
    session.add(attachment)
    await publish_change(session, user_id)
    return attachment


async def get_attachment(session: AsyncSession, user_id: UUID, attachment_id: str) -> Attachment:
    attachment = await session.get(Attachment, {"user_id": user_id, "id": attachment_id})
    if attachment is None:
        raise NotFoundError(f"attachment id={attachment_id} does not exist")
    return attachment


async def find_missing_attachment_ids(
    session: AsyncSession, user_id: UUID, attachment_ids: set[str]
) -> list[str]:
    if not attachment_ids:
        return []
    stored_ids = await session.scalars(
        select(Attachment.id).where(
            Attachment.user_id == user_id, Attachment.id.in_(attachment_ids)
        )
    )
    return sorted(attachment_ids.difference(stored_ids))
