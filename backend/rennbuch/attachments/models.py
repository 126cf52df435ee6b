from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rennbuch.database import Base


class Attachment(Base):
    __tablename__ = "attachments"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    # Relative to ATTACHMENT_DIRECTORY, and never derived from the client's id.
    storage_path: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # When the cleanup task first saw that no record names this file.
    unreferenced_since: Mapped[datetime | None]
