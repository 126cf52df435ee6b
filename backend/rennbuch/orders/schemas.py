from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    AliasPath,
    ConfigDict,
    Field,
    SecretStr,
    StringConstraints,
    model_validator,
)

from rennbuch.orders.gateway import PaymentMethod
from rennbuch.orders.models import FailureReason, OrderStatus
from rennbuch.orders.pricing import Totals
from rennbuch.orders.provinces import POSTAL_CODE_INITIALS, Province
from rennbuch.schemas import IdempotencyKey, Locale, Schema, SingleLine, Timestamp
from rennbuch.sync.records import Cents, ExternalId, RecordId
from rennbuch.systems import VehicleSystem

MAX_ITEM_COUNT = 50
MAX_ITEM_QUANTITY = 10
MAX_PAYMENT_TOKEN_LENGTH = 20_000
MAX_ORDER_NUMBER = 2**31 - 1

# Canada Post never uses D, F, I, O, Q or U.
POSTAL_CODE_PATTERN = r"^[ABCEGHJ-NPRSTVXY][0-9][ABCEGHJ-NPRSTV-Z] [0-9][ABCEGHJ-NPRSTV-Z][0-9]$"

AddressLine = Annotated[SingleLine, Field(max_length=120)]
RequiredAddressLine = Annotated[AddressLine, Field(min_length=1)]
PaymentToken = Annotated[SecretStr, Field(min_length=1, max_length=MAX_PAYMENT_TOKEN_LENGTH)]


class ShippingAddress(Schema):
    name: RequiredAddressLine
    line1: RequiredAddressLine
    line2: AddressLine = ""
    city: RequiredAddressLine
    province: Province
    postal_code: Annotated[str, StringConstraints(pattern=POSTAL_CODE_PATTERN)]

    @model_validator(mode="after")
    def validate_province(self) -> Self:
        if self.postal_code[0] not in POSTAL_CODE_INITIALS[self.province]:
            raise ValueError(f"postalCode is not in province={self.province}")
        return self


class QuoteItem(Schema):
    part_id: UUID
    quantity: Annotated[int, Field(ge=1, le=MAX_ITEM_QUANTITY)]


class OrderItemRequest(QuoteItem):
    price_cents: Cents = Field(description="The unit price that the customer saw.")


def validate_distinct_parts(items: list[QuoteItem]) -> list[QuoteItem]:
    if len({item.part_id for item in items}) < len(items):
        raise ValueError("each partId must occur once")
    return items


ITEM_LIST_LENGTH = Field(min_length=1, max_length=MAX_ITEM_COUNT)


class QuoteRequest(Schema):
    items: Annotated[list[QuoteItem], ITEM_LIST_LENGTH, AfterValidator(validate_distinct_parts)]
    fitment_key: ExternalId | None = None
    province: Province | None = None


class PartOffer(Schema):
    part_id: UUID
    price_cents: int
    stock_qty: int
    fits_vehicle: bool


class Quote(Schema):
    offers: list[PartOffer] = Field(description="A discontinued or unknown part has no offer.")
    totals: Totals | None = Field(description="Null when the request has no province.")
    free_shipping_minimum_cents: int
    is_checkout_available: bool


class OrderRequest(Schema):
    idempotency_key: IdempotencyKey
    vehicle_id: RecordId
    items: Annotated[
        list[OrderItemRequest], ITEM_LIST_LENGTH, AfterValidator(validate_distinct_parts)
    ]
    shipping_address: ShippingAddress
    total_cents: int = Field(ge=0, lt=2**53, description="The total that the customer saw.")
    payment_method: PaymentMethod
    payment_token: PaymentToken | None = None
    locale: Locale = "en"

    @model_validator(mode="after")
    def validate_payment_token(self) -> Self:
        if (self.payment_method == "apple_pay") != (self.payment_token is not None):
            raise ValueError("paymentToken is required for apple_pay and not allowed otherwise")
        return self


class OrderItemResponse(Schema):
    model_config = ConfigDict(from_attributes=True)

    part_id: UUID
    sku: str
    name_en: str
    name_fr: str
    price_cents: int
    quantity: int
    system: VehicleSystem = Field(validation_alias=AliasPath("part", "system"))
    image_url: str | None = Field(validation_alias=AliasPath("part", "image_url"))


class OrderResponse(Totals):
    model_config = ConfigDict(from_attributes=True)

    id: UUID
    number: int
    idempotency_key: str
    status: OrderStatus
    failure_reason: FailureReason | None
    is_refund_pending: bool
    payment_method: PaymentMethod
    approval_url: str | None = Field(description="Set while instalments await approval.")
    vehicle_id: str
    vehicle_name: str
    items: list[OrderItemResponse]
    shipping_address: ShippingAddress
    created_at: Timestamp
    expires_at: Timestamp
    paid_at: Timestamp | None
    refunded_at: Timestamp | None


class OrderPage(Schema):
    items: list[OrderResponse]
    next_cursor: int | None
