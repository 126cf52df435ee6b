import logging

from fastapi.responses import FileResponse

from rennbuch.attachments.models import Attachment
from rennbuch.attachments.storage import is_file_stored, resolve_storage_path
from rennbuch.errors import NotFoundError

# An uploaded file must never run as a document of this origin, nor stay in a shared cache.
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}

logger = logging.getLogger(__name__)


async def create_file_response(attachment: Attachment) -> FileResponse:
    if not await is_file_stored(attachment.storage_path):
        logger.error("storage_path=%s is not in ATTACHMENT_DIRECTORY", attachment.storage_path)
        raise NotFoundError(f"the file of attachment id={attachment.id} is missing")
    return FileResponse(
        resolve_storage_path(attachment.storage_path),
        media_type=attachment.content_type,
        filename=attachment.id,
        headers=DOWNLOAD_HEADERS,
    )
