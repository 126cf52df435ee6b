from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ColumnElement, Double, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from rennbuch.clock import get_current_time
from rennbuch.database import Base
from rennbuch.systems import AttributeKey, VehicleSystem

IMAGE_URL_PREFIX = "/catalog/images"
FITMENT_INDEX_NAME = "ix_catalog_parts_fitment_keys"

ImportSource = Literal["upload", "feed"]
ImportStatus = Literal["checking", "rejected", "ready", "importing", "imported"]


class CatalogPart(Base):
    """A part is never deleted, because orders refer to it. It is unlisted instead."""

    __tablename__ = "catalog_parts"
    __table_args__ = (
        CheckConstraint("price_cents > 0", name="price_cents"),
        CheckConstraint("stock_on_hand >= 0", name="stock_on_hand"),
        CheckConstraint("reserved_quantity >= 0", name="reserved_quantity"),
        Index(FITMENT_INDEX_NAME, "fitment_keys", postgresql_using="gin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    price_cents: Mapped[int]
    stock_on_hand: Mapped[int]
    # Units held by pending orders. A feed can lower stock_on_hand below it.
    reserved_quantity: Mapped[int] = mapped_column(default=0)
    # The sum of attribute_deltas, stored for sorting.
    attribute_total: Mapped[int]
    power_delta_kw: Mapped[float] = mapped_column(Double)
    torque_delta_nm: Mapped[float] = mapped_column(Double)
    is_listed: Mapped[bool]
    system: Mapped[VehicleSystem] = mapped_column(Text)
    # Written by search.build_search_text.
    search_text: Mapped[str]
    sku: Mapped[str] = mapped_column(unique=True)
    brand: Mapped[str]
    name_en: Mapped[str]
    name_fr: Mapped[str]
    description_en: Mapped[str]
    description_fr: Mapped[str]
    attribute_deltas: Mapped[dict[AttributeKey, int]] = mapped_column(JSONB)
    exclusive_group: Mapped[str | None]
    required_groups: Mapped[list[str]] = mapped_column(ARRAY(Text))
    image_file_name: Mapped[str | None]
    fitment_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))

    @hybrid_property
    def available_quantity(self) -> int:
        return max(0, self.stock_on_hand - self.reserved_quantity)

    @available_quantity.inplace.expression
    @classmethod
    def _build_available_quantity_expression(cls) -> ColumnElement[int]:
        return func.greatest(0, cls.stock_on_hand - cls.reserved_quantity)

    @property
    def image_url(self) -> str | None:
        """A path relative to the API, so it is valid whatever address the client uses."""
        return f"{IMAGE_URL_PREFIX}/{self.image_file_name}" if self.image_file_name else None


class CatalogImport(Base):
    """One uploaded or downloaded file: checking, then rejected or ready, importing, imported."""

    __tablename__ = "catalog_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    source: Mapped[ImportSource] = mapped_column(Text)
    file_name: Mapped[str]
    status: Mapped[ImportStatus] = mapped_column(Text)
    progress_percent: Mapped[int] = mapped_column(default=0)
    # An ImportReport; null until the first check ends.
    report: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
