from dataclasses import replace
from uuid import uuid4

from rennbuch.assistant.composer import Reply, compose_reply
from rennbuch.assistant.schemas import AssistantRequest
from rennbuch.catalog.service import FittingPart
from tests.catalog.factories import GOLF_R_KEY

GOLF_R = {
    "year": 2017,
    "make": "Volkswagen",
    "model": "Golf R",
    "trim": "Base",
    "fitmentKey": GOLF_R_KEY,
    "stockPowerKw": 200,
    "stockTorqueNm": 380,
}
NATURAL_911 = GOLF_R | {
    "make": "Porsche",
    "model": "911",
    "trim": "Carrera S",
    "fitmentKey": "porsche_911_997-1_m97-3-8_coupe_rwd_manual",
}


def build_fitting_part(name, group=None, price=100, system="Engine", **overrides) -> FittingPart:
    """Returns a part in stock. `price` is in dollars."""
    fields = {
        "id": uuid4(),
        "sku": name,
        "brand": "Luftkern",
        "name_en": name,
        "name_fr": f"{name} (fr)",
        "system": system,
        "price_cents": price * 100,
        "available_quantity": 5,
        "power_delta_kw": 0,
        "torque_delta_nm": 0,
        "attribute_deltas": {},
        "exclusive_group": group,
        "required_groups": [],
    }
    return FittingPart(**fields | overrides)


def build_brake_part(name, group, price, fade_resistance, **overrides) -> FittingPart:
    deltas = {"fadeResistance": fade_resistance}
    return build_fitting_part(name, group, price, "Braking", attribute_deltas=deltas, **overrides)


def build_listed_part(part: FittingPart, state="installed") -> dict:
    """Returns the catalog part as a request's build part."""
    return {
        "catalogPartId": str(part.id),
        "name": part.name_en,
        "system": part.system,
        "state": state,
        "powerDeltaKw": part.power_delta_kw,
        "attributeDeltas": part.attribute_deltas,
    }


FLUID = build_brake_part("Racing brake fluid", "brake_fluid", 60, 10)
SPORT_PADS = build_brake_part("Sport pads", "front_pads", 190, 5)
TRACK_PADS = build_brake_part("Track pads", "front_pads", 400, 16)
ROTORS = build_brake_part("Two-piece rotors", "front_rotors", 1200, 14)
STAGE_1 = build_fitting_part("Stage 1 tune", "ecu_tune", 800, power_delta_kw=30)
STAGE_2 = build_fitting_part(
    "Stage 2 tune", "ecu_tune", 1000, power_delta_kw=45, required_groups=["downpipe"]
)
DOWNPIPE = build_fitting_part("Catted downpipe", "downpipe", 1300, "Exhaust", power_delta_kw=10)
INTAKE = build_fitting_part("Cold air intake", "intake", 500, power_delta_kw=4)
CATALOG = [FLUID, SPORT_PADS, TRACK_PADS, ROTORS, STAGE_1, STAGE_2, DOWNPIPE, INTAKE]


def ask_question(text, catalog=CATALOG, **fields) -> Reply:
    """`fields` are those of the request. No-break spaces in the reply become ordinary ones."""
    request = AssistantRequest.model_validate({"text": text, "vehicle": GOLF_R} | fields)
    reply = compose_reply(request, catalog)
    return replace(reply, text=reply.text.replace("\u00a0", " "), parts=list(reply.parts))
