import csv
from io import StringIO
from uuid import uuid4

from rennbuch.catalog.models import CatalogPart
from rennbuch.catalog.search import build_search_text

GOLF_R_KEY = "volkswagen_golf-r_mk7_2-0t-ea888-gen3_hatchback_awd_dual-clutch"
BMW_335I_KEY = "bmw_3-series_e9x_n54_coupe_rwd_manual"


def build_part(**overrides) -> CatalogPart:
    """Returns an unsaved, listed part that fits GOLF_R_KEY, with its derived columns set."""
    part_id = uuid4()
    defaults = {
        "id": part_id,
        "sku": f"SKU-{part_id.int % 10**12}",
        "brand": "Luftkern",
        "name_en": "Cold air intake",
        "name_fr": "Admission d’air froid",
        "description_en": "",
        "description_fr": "",
        "system": "Engine",
        "price_cents": 47_900,
        "stock_on_hand": 10,
        "reserved_quantity": 0,
        "is_listed": True,
        "fitment_keys": [GOLF_R_KEY],
        "power_delta_kw": 0.0,
        "torque_delta_nm": 0.0,
        "attribute_deltas": {},
        "required_groups": [],
    }
    part = CatalogPart(**defaults | overrides)
    part.attribute_total = sum(part.attribute_deltas.values())
    part.search_text = build_search_text(
        sku=part.sku,
        brand=part.brand,
        name_en=part.name_en,
        name_fr=part.name_fr,
        system=part.system,
    )
    return part


def build_row(**overrides) -> dict[str, str]:
    """Returns the cells of a valid CSV row with the required columns."""
    return {
        "sku": "RK-1",
        "brand": "Rohrklang",
        "name_en": "Cat-back exhaust",
        "name_fr": "Échappement cat-back",
        "system": "Exhaust",
        "price": "1499.00",
        "stock": "4",
        "fitment_keys": GOLF_R_KEY,
    } | overrides


def format_csv(*rows: dict[str, str], delimiter: str = ",") -> str:
    output = StringIO()
    writer = csv.DictWriter(output, rows[0], delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()
