from fastapi.responses import FileResponse

from rennbuch.attachments.models import Attachment
from rennbuch.attachments.storage import resolve_storage_path

# An uploaded file must never run as a document of this origin, nor stay in a shared cache.
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}


def create_file_response(attachment: Attachment) -> FileResponse:
    return FileResponse(
        resolve_storage_path(attachment.storage_path),
        media_type=attachment.content_type,
        filename=attachment.id,
        headers=DOWNLOAD_HEADERS,
    )
