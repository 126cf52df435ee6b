"""The files that help staff write a catalog CSV."""

import csv
from collections.abc import Iterable
from io import StringIO

from rennbuch.catalog.importing.columns import COLUMNS
from rennbuch.vehicles.trims import load_trims

TRIM_FIELDS = (
    "fitment_key",
    "make",
    "display_name",
    "generation",
    "year_from",
    "year_to",
    "engine_code",
    "body_type",
    "drive_type",
    "transmission",
)


def build_template() -> bytes:
    """Returns the header and one example row."""
    header = [column.name for column in COLUMNS.values()]
    return _encode_csv([header, [column.example for column in COLUMNS.values()]])


def build_fitment_key_list() -> bytes:
    """Returns one row for each variant in the trim table."""
    rows = ([getattr(trim, field) for field in TRIM_FIELDS] for trim in load_trims())
    return _encode_csv([TRIM_FIELDS, *rows])


def _encode_csv(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(rows)
    # The BOM makes Excel read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")
