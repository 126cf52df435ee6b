"""Selects a row of the trim table through the query of the vehicle form's address."""

from typing import Annotated, Any

from pydantic import BaseModel, Field

from rennbuch.errors import NotFoundError
from rennbuch.sync.records import Make, ModelYear
from rennbuch.vehicles.trims import Trim, load_trims

CUSTOM_VARIANT = "custom"


class VariantQuery(BaseModel):
    year: ModelYear | None = None
    make: Make | None = None
    variant: Annotated[str, Field(max_length=300)] | None = None


def list_variants(query: VariantQuery) -> dict[str, Trim]:
    """Returns the trims of the query's year and make, by the value that selects each one."""
    return {
        f"{trim.fitment_key}:{trim.trim}": trim
        for trim in load_trims()
        if query.year and trim.make == query.make and trim.year_from <= query.year <= trim.year_to
    }


def get_variant_fields(query: VariantQuery) -> dict[str, Any]:
    """Returns the VehicleData fields that the selection sets; none if nothing is selected."""
    if query.variant is None:
        return {}
    fields = query.model_dump(include={"year", "make"}, exclude_none=True)
    if query.variant == CUSTOM_VARIANT:
        return fields | {"fitment_key": None, "generation": None}
    trim = list_variants(query).get(query.variant)
    if trim is None:
        raise NotFoundError(f"variant is not in the trim table for year={query.year}")
    return fields | {
        "model": trim.model,
        "trim": trim.trim,
        "generation": trim.generation,
        "body_style": trim.body_style,
        "fitment_key": trim.fitment_key,
        "stock_power_kw": trim.stock_power_kw,
        "stock_torque_nm": trim.stock_torque_nm,
    }
