from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from rennbuch.database import Base


class OutboxJob(Base):
    """Background work, written in the transaction that caused it and deleted once it succeeds."""

    __tablename__ = "outbox_jobs"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str]
    payload: Mapped[dict[str, Any]]
    # Set when the payload holds the user's data: DELETE /me/data then drops the job.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once every attempt has failed.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=func.now(), index=True)
    last_error: Mapped[str | None]
