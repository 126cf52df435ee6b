"""The columns of the catalog CSV. docs/catalog.md describes them."""

from collections.abc import Callable
from dataclasses import KW_ONLY, dataclass
from functools import partial

from rennbuch.catalog.importing import cells, numbers
from rennbuch.catalog.search import compact_text
from rennbuch.systems import MAX_POWER_DELTA_KW, MAX_TORQUE_DELTA_NM


@dataclass(frozen=True)
class Column:
    name: str
    parse: Callable[[str], object]
    example: str
    _: KW_ONLY
    # A required cell is never blank, and a new part needs every required column.
    is_required: bool = False
    aliases: tuple[str, ...] = ()


parse_part_name = partial(cells.parse_name, max_length=200)
parse_description = partial(cells.parse_text, max_length=2000)

# Keyed by the CatalogPart attribute that the column sets.
COLUMNS = {
    "sku": Column(
        "sku", cells.parse_sku, "EXAMPLE-001", is_required=True, aliases=("ugs", "part number")
    ),
    "brand": Column(
        "brand",
        partial(cells.parse_name, max_length=80),
        "Brand",
        is_required=True,
        aliases=("marque",),
    ),
    "name_en": Column(
        "name_en", parse_part_name, "Stage 2 ECU tune", is_required=True, aliases=("nom en",)
    ),
    "name_fr": Column(
        "name_fr", parse_part_name, "Reprogrammation Stage 2", is_required=True, aliases=("nom fr",)
    ),
    "system": Column(
        "system", cells.parse_system, "Engine", is_required=True, aliases=("systeme",)
    ),
    "price_cents": Column(
        "price",
        numbers.parse_price_cents,
        "1049.00",
        is_required=True,
        aliases=("price cad", "prix", "prix cad"),
    ),
    "stock_on_hand": Column(
        "stock",
        numbers.parse_stock_quantity,
        "12",
        is_required=True,
        aliases=("stock qty", "quantity", "quantite"),
    ),
    "fitment_keys": Column(
        "fitment_keys",
        cells.parse_fitment_keys,
        "volkswagen_golf-r_mk7_*|audi_s3_8v_*",
        is_required=True,
        aliases=("fitment", "compatibilite"),
    ),
    "description_en": Column("description_en", parse_description, "Needs 93 octane."),
    "description_fr": Column("description_fr", parse_description, "Exige l’essence à indice 93."),
    "power_delta_kw": Column(
        "power_delta_kw", partial(numbers.parse_delta, limit=MAX_POWER_DELTA_KW), "46.5"
    ),
    "torque_delta_nm": Column(
        "torque_delta_nm", partial(numbers.parse_delta, limit=MAX_TORQUE_DELTA_NM), "95"
    ),
    "attribute_deltas": Column(
        "attribute_deltas", cells.parse_attribute_deltas, "boost +22|fuelling +14"
    ),
    "exclusive_group": Column("exclusive_group", cells.parse_group, "ecu_tune"),
    "required_groups": Column("required_groups", cells.parse_groups, "downpipe|intercooler"),
    "image_file_name": Column("image_file", cells.parse_image_file_name, ""),
    "is_listed": Column("listed", cells.parse_is_listed, "yes"),
}

FIELDS_BY_SPELLING = {
    compact_text(spelling): field
    for field, column in COLUMNS.items()
    for spelling in (column.name, *column.aliases)
}


def find_field(header_cell: str) -> str | None:
    """Returns the key of COLUMNS for a header, whatever its case, accents and punctuation."""
    return FIELDS_BY_SPELLING.get(compact_text(header_cell))
