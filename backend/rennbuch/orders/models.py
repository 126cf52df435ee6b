from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rennbuch.accounts.models import User
from rennbuch.catalog.models import CatalogPart
from rennbuch.database import Base
from rennbuch.orders.gateway import PaymentMethod
from rennbuch.orders.provinces import Province
from rennbuch.schemas import Locale

OrderStatus = Literal["pending", "paid", "failed", "refunded"]
FailureReason = Literal["declined", "cancelled", "expired", "gateway_unreachable"]


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index("ix_orders_user_id_number", "user_id", "number"),
        Index("ix_orders_status_number", "status", "number"),
        Index(
            "ix_orders_pending_user_id",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_orders_reconcile_at",
            "reconcile_at",
            postgresql_where=text("reconcile_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    number: Mapped[int] = mapped_column(Identity(start=1001), unique=True)
    idempotency_key: Mapped[str]
    status: Mapped[OrderStatus] = mapped_column(Text)
    failure_reason: Mapped[FailureReason | None] = mapped_column(Text)
    payment_method: Mapped[PaymentMethod] = mapped_column(Text)
    approval_url: Mapped[str | None]
    locale: Mapped[Locale] = mapped_column(Text)

    # These four are null once the customer has erased their data.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    vehicle_id: Mapped[str | None]
    vehicle_name: Mapped[str | None]
    shipping_address: Mapped[dict[str, Any] | None]

    province: Mapped[Province] = mapped_column(Text)
    subtotal_cents: Mapped[int] = mapped_column(BigInteger)
    shipping_cents: Mapped[int]
    # Serialized `pricing.TaxLine` values, at the rates of the order's date.
    taxes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    total_cents: Mapped[int] = mapped_column(BigInteger)

    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
    refund_requested_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    # When the worker next calls the gateway. Null once the gateway has confirmed `status`.
    reconcile_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship(lazy="raise")
    items: Mapped[list["OrderItem"]] = relationship(lazy="raise", order_by="OrderItem.line_index")

    @property
    def is_refund_pending(self) -> bool:
        return self.refund_requested_at is not None and self.status != "refunded"


class OrderItem(Base):
    """One line of an order, with the part's names and price at the time of purchase."""

    __tablename__ = "order_items"
    __table_args__ = (CheckConstraint("quantity > 0", name="quantity"),)

    order_id: Mapped[UUID] = mapped_column(
        ForeignKey("orders.id", ondelete="CASCADE"), primary_key=True
    )
    part_id: Mapped[UUID] = mapped_column(ForeignKey("catalog_parts.id"), primary_key=True)
    line_index: Mapped[int]
    sku: Mapped[str]
    name_en: Mapped[str]
    name_fr: Mapped[str]
    price_cents: Mapped[int]
    quantity: Mapped[int]

    part: Mapped[CatalogPart] = relationship(lazy="raise")

    def get_name(self, locale: Locale) -> str:
        return self.name_fr if locale == "fr" else self.name_en
