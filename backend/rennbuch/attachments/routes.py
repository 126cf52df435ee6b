from typing import Annotated

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from rennbuch.accounts.dependencies import CurrentUser
from rennbuch.attachments.content_types import FILE_SIGNATURES
from rennbuch.attachments.responses import create_file_response
from rennbuch.attachments.service import MAX_ATTACHMENT_BYTES, get_attachment, save_attachment
from rennbuch.database import DatabaseSession
from rennbuch.schemas import MULTIPART_OVERHEAD_BYTES, Schema
from rennbuch.sync.records import AttachmentId

router = APIRouter(tags=["attachments"])


class AttachmentResponse(Schema):
    id: str
    content_type: str
    size_bytes: int


@router.put(
    "/attachments/{attachment_id}", max_body_size=MAX_ATTACHMENT_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def upload_attachment(
    session: DatabaseSession,
    user: CurrentUser,
    attachment_id: AttachmentId,
    file: UploadFile,
    data_epoch: Annotated[int | None, Query(alias="dataEpoch", ge=0)] = None,
) -> AttachmentResponse:
    """413 over 10 MiB, 415 `unsupported_attachment_type`, 409 `attachment_quota_exceeded`."""
    content = await file.read()
    attachment = await save_attachment(session, user.id, attachment_id, content, data_epoch)
    return AttachmentResponse.model_validate(attachment, from_attributes=True)


@router.get(
    "/attachments/{attachment_id}",
    response_class=FileResponse,
    responses={200: {"content": {content_type: {} for content_type in FILE_SIGNATURES}}},
)
async def download_attachment(
    session: DatabaseSession, user: CurrentUser, attachment_id: AttachmentId
) -> FileResponse:
    return await create_file_response(await get_attachment(session, user.id, attachment_id))
