from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from rennbuch.clock import get_current_time
from rennbuch.database import Base
from rennbuch.schemas import Locale

Role = Literal["customer", "staff", "partner"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Always lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[Role] = mapped_column(Text, default="customer")
    locale: Mapped[Locale] = mapped_column(Text, default="en")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The last revision assigned to one of the user's records.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Identifies the last restore from a backup, which makes earlier cursors invalid. 0 if none.
    restore_id: Mapped[int] = mapped_column(BigInteger, default=0)
    # The number of times that DELETE /me/data has run, and when it last did.
    data_epoch: Mapped[int] = mapped_column(default=0)
    data_erased_at: Mapped[datetime | None]


class LoginSession(Base):
    """One signed-in phone or browser. Deleting the row revokes its tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The refresh token that was exchanged last. Only it and its direct successors are valid.
    exchanged_token_id: Mapped[UUID | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
