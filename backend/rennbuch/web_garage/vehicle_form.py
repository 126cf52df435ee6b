"""Converts between a vehicle's stored, metric fields and the text of its form."""

import re
from typing import Annotated, Any

from pydantic import BeforeValidator, Field
from pydantic_core import PydanticCustomError

from rennbuch.pages.forms import Form
from rennbuch.schemas import Schema
from rennbuch.sync.records import (
    DEFAULT_PAINT_COLOR,
    VIN_PATTERN,
    BodyStyle,
    Make,
    ModelName,
    ModelYear,
    OdometerKm,
    PaintColor,
    TrimName,
    VehicleData,
)
from rennbuch.vehicles.trims import HP_PER_KW, LB_FT_PER_NM

# These follow from the fitment key, so only a typed-in vehicle can edit them.
IDENTITY_FIELDS = {"year", "make", "model", "trim", "body_style"}
# Form field -> stored field and the factor from the stored to the displayed unit.
CONVERTED_FIELDS = {
    "stock_power_hp": ("stock_power_kw", HP_PER_KW),
    "stock_torque_lb_ft": ("stock_torque_nm", LB_FT_PER_NM),
}
GROUPED_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,2}(,\d{3})+")


def normalize_number(text: str) -> str:
    """Accepts "84 500", "84,500" and "288,5" in either language."""
    text = "".join(text.split())
    return text.replace(",", "" if GROUPED_INTEGER_PATTERN.fullmatch(text) else ".")


def normalize_odometer(text: str) -> str:
    # Pydantic would read "84.000" as 84, although an odometer has no decimals.
    return normalize_number(text.replace(".", ","))


def normalize_vin(text: str) -> str:
    vin = "".join(text.split()).upper()
    if not re.fullmatch(VIN_PATTERN, vin):
        raise PydanticCustomError("web_garage.form.invalid_vin", "vin has an invalid format")
    return vin


class VehicleForm(Schema, str_strip_whitespace=True):
    year: ModelYear
    make: Make
    model: ModelName
    trim: TrimName = ""
    body_style: BodyStyle = "sedan"
    vin: Annotated[str, BeforeValidator(normalize_vin)] | None = None
    stock_power_hp: Annotated[float, Field(ge=2, le=2680), BeforeValidator(normalize_number)]
    stock_torque_lb_ft: Annotated[float, Field(ge=1, le=2210), BeforeValidator(normalize_number)]
    odometer_km: Annotated[OdometerKm, BeforeValidator(normalize_odometer)] = 0
    paint_color: PaintColor = DEFAULT_PAINT_COLOR


def create_vehicle_form(fields: dict[str, Any]) -> Form:
    """Returns the form for VehicleData `fields`, with an `initial_` copy of each value."""
    fields = {"body_style": "sedan", "paint_color": DEFAULT_PAINT_COLOR} | fields
    values = {name: str(fields.get(name) or "") for name in VehicleForm.model_fields}
    # A colour input submits lower case.
    values["paint_color"] = values["paint_color"].lower()
    for name, (stored_name, factor) in CONVERTED_FIELDS.items():
        if stored_name in fields:
            values[name] = str(round(fields[stored_name] * factor))
    return Form(values | {f"initial_{name}": value for name, value in values.items()})


def apply_vehicle_form(form: Form, fields: dict[str, Any]) -> VehicleData | None:
    """Returns `fields` with the form's edits, or None after filling `form.errors`.

    A field that the user left alone keeps its stored value: no unit conversion rounds it, and a
    change that a phone made while the form was open is kept.
    """
    parsed_form = form.validate(VehicleForm)
    if parsed_form is None:
        return None
    updated_fields = dict(fields)
    for name, value in parsed_form:
        stored_name, factor = CONVERTED_FIELDS.get(name, (name, None))
        is_edited = form.values.get(name, "") != form.values.get(f"initial_{name}")
        is_locked = name in IDENTITY_FIELDS and fields.get("fitment_key")
        if stored_name not in fields or (is_edited and not is_locked):
            updated_fields[stored_name] = value if factor is None else round(value / factor, 2)
    return VehicleData.model_validate(updated_fields)
