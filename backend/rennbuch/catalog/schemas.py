from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from rennbuch.catalog.models import CatalogPart
from rennbuch.schemas import Locale, SafeString, Schema
from rennbuch.systems import AttributeKey, VehicleSystem

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 200
MAX_QUERY_LENGTH = 100
MAX_FITMENT_KEY_LENGTH = 200
# A universal part has thousands of keys, which would make one page several megabytes.
MAX_LISTED_FITMENT_KEY_COUNT = 50

CatalogSort = Literal["score_gain", "power_gain", "price_ascending", "price_descending"]


class CatalogQuery(Schema):
    fitment_key: Annotated[SafeString, Field(min_length=1, max_length=MAX_FITMENT_KEY_LENGTH)]
    q: Annotated[SafeString, Field(max_length=MAX_QUERY_LENGTH)] = ""
    system: VehicleSystem | None = None
    in_stock: bool = False
    sort: CatalogSort = "score_gain"
    locale: Locale = "en"
    cursor: Annotated[SafeString, Field(max_length=200)] | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE

    @model_validator(mode="before")
    @classmethod
    def drop_empty_parameters(cls, parameters: dict[str, Any]) -> dict[str, Any]:
        """Treats `system=` like an absent parameter."""
        return {name: value for name, value in parameters.items() if value != ""}


class CatalogItem(Schema):
    id: UUID
    sku: str
    brand: str
    name: str
    name_en: str
    name_fr: str
    description: str
    system: VehicleSystem
    price_cents: int
    currency: Literal["CAD"] = "CAD"
    stock_qty: int = Field(description="Stock on hand less reservations.")
    image_url: str | None = Field(description="A path relative to the API's address.")
    fitment_keys: list[str] = Field(
        description=f"In a listing, at most {MAX_LISTED_FITMENT_KEY_COUNT} of the part's keys, "
        "always with the requested one."
    )
    power_delta_kw: float
    torque_delta_nm: float
    attribute_deltas: dict[AttributeKey, int]
    exclusive_group: str | None
    required_groups: list[str]

    @classmethod
    def from_part(
        cls, part: CatalogPart, locale: Locale, fitment_keys: list[str] | None = None
    ) -> Self:
        """Pass fitment_keys when the part was loaded without that column."""
        is_french = locale == "fr"
        french_description = part.description_fr or part.description_en
        return cls(
            id=part.id,
            sku=part.sku,
            brand=part.brand,
            name=part.name_fr if is_french else part.name_en,
            name_en=part.name_en,
            name_fr=part.name_fr,
            description=french_description if is_french else part.description_en,
            system=part.system,
            price_cents=part.price_cents,
            stock_qty=part.available_quantity,
            image_url=part.image_url,
            fitment_keys=part.fitment_keys if fitment_keys is None else fitment_keys,
            power_delta_kw=part.power_delta_kw,
            torque_delta_nm=part.torque_delta_nm,
            attribute_deltas=part.attribute_deltas,
            exclusive_group=part.exclusive_group,
            required_groups=part.required_groups,
        )


class CatalogPage(Schema):
    items: list[CatalogItem]
    next_cursor: str | None
    total_count: int = Field(description="The fitting parts that match the query, on all pages.")
