from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from rennbuch.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed hash, so the table holds no email or IP address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime] = mapped_column(index=True)
