from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rennbuch.catalog.importing import reader as reader_module
from rennbuch.catalog.importing.columns import COLUMNS
from rennbuch.catalog.importing.downloads import build_template
from rennbuch.catalog.importing.reader import open_catalog
from rennbuch.catalog.importing.report import ImportProblemError, ImportReport
from rennbuch.vehicles.trims import load_trims
from tests.catalog.factories import build_row, format_csv

CLEAN_CSV = format_csv(build_row())


@pytest.fixture
def read_file(tmp_path):
    """`read_file(content)` returns the values of the valid rows, and the report."""

    def read_content(content, encoding="utf-8"):
        path = tmp_path / "catalog.csv"
        path.write_bytes(content if isinstance(content, bytes) else content.encode(encoding))
        report = ImportReport()
        with open_catalog(path, report) as reader:
            return [row.values for row in reader.read_rows()], report

    return read_content


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_excel_encodings_and_delimiters_are_detected(read_file, encoding, delimiter):
    name = "Cœur d’échappement, « sport »"
    content = format_csv(build_row(name_fr=name, price="1 499,50 $"), delimiter=delimiter)

    rows, _ = read_file(content, encoding)

    assert [(row["name_fr"], row["price_cents"]) for row in rows] == [(name, 149_950)]


@given(st.text("aeÉéàçœ’−°«» ", min_size=1, max_size=20), st.sampled_from(["utf-8", "cp1252"]))
def test_decoding_preserves_accents(tmp_path_factory, text, encoding):
    # In Windows-1252, "é " is not valid UTF-8, so the bytes have only one reading.
    description = f"é {text}.".encode(encoding, errors="ignore").decode(encoding)
    path = tmp_path_factory.getbasetemp() / "accents.csv"
    path.write_text(f"sku,description_fr\nA,{description}\n", encoding=encoding)

    with open_catalog(path, ImportReport()) as reader:
        assert next(reader.read_rows()).values["description_fr"] == description


def test_accent_after_a_long_ascii_prefix_is_decoded(read_file, monkeypatch):
    monkeypatch.setattr(reader_module, "ENCODING_SAMPLE_BYTES", 200)
    ascii_rows = [build_row(sku=f"A{index}", name_fr="Silencieux") for index in range(9)]

    rows, _ = read_file(format_csv(*ascii_rows, build_row()), "cp1252")

    assert rows[-1]["name_fr"] == "Échappement cat-back"


@pytest.mark.parametrize(
    "content",
    [
        f'sep=,\nPrice list, 19" wheels\n\n{CLEAN_CSV}',
        f"{CLEAN_CSV}\n,,,,,,,\n",
        CLEAN_CSV.replace("sku,brand,name_en", "UGS, Marque ,Name (EN)"),
        format_csv(build_row(sku=" rk-1 ", system="ÉCHAPPEMENT")),
        CLEAN_CSV.replace("\r\n", "\r"),
    ],
    ids=["title rows", "empty rows", "header spelling", "letter case", "carriage returns"],
)
def test_irregular_file_is_parsed_like_the_canonical_one(read_file, content):
    assert read_file(content)[0] == read_file(CLEAN_CSV)[0]


def test_template_is_valid_and_has_every_column(read_file):
    rows, report = read_file(build_template())

    assert report.problems == []
    assert rows[0].keys() == COLUMNS.keys()


def test_problem_names_the_spreadsheet_row_the_column_and_the_value(read_file):
    first_row = build_row(description_en="Two\nlines")
    content = "Title\n" + format_csv(first_row, build_row(sku="RK-2", price="call us"))

    (problem,) = read_file(content)[1].problems

    assert (problem.row_number, problem.column, problem.value) == (4, "price", "call us")


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ({"name_fr": ""}, "required"),
        ({"name_en": "a" * 201}, "too_long"),
        ({"name_en": "a\x00b"}, "control_character"),
        ({"sku": "1.23E+11"}, "scientific_notation"),
        ({"sku": "RK 1"}, "invalid_sku"),
        ({"system": "Interior"}, "unknown_system"),
        ({"fitment_keys": "golf (2019)"}, "invalid_fitment_key"),
        ({"fitment_keys": "lada_*"}, "unmatched_fitment_pattern"),
        ({"power_delta_kw": "1001"}, "delta_out_of_range"),
        ({"attribute_deltas": "boost +101"}, "invalid_attribute"),
        ({"attribute_deltas": "boost 1,5"}, "invalid_attribute"),
        ({"attribute_deltas": "comfort +1"}, "unknown_attribute"),
        ({"attribute_deltas": "boost 1|Boost 2"}, "repeated_attribute"),
        ({"exclusive_group": "a|b"}, "invalid_group"),
        ({"image_file": "../secret.png"}, "invalid_image_file"),
        ({"listed": "maybe"}, "not_yes_or_no"),
    ],
)
def test_invalid_cell_is_reported_with_its_cause(read_file, cells, expected_code):
    _, report = read_file(format_csv(build_row(**cells)))

    assert [problem.code for problem in report.problems] == [expected_code]


def test_attribute_names_ignore_case_and_spaces(read_file):
    rows, _ = read_file(format_csv(build_row(attribute_deltas="Fade resistance: 9; weight −2")))

    assert rows[0]["attribute_deltas"] == {"fadeResistance": 9, "weight": -2}


def test_fitment_pattern_expands_to_the_keys_of_the_trim_table(read_file):
    rows, _ = read_file(format_csv(build_row(fitment_keys="porsche_*")))

    expected_keys = {trim.fitment_key for trim in load_trims() if trim.make == "Porsche"}
    assert set(rows[0]["fitment_keys"]) == expected_keys


def test_repeated_sku_names_its_first_row(read_file):
    (problem,) = read_file(format_csv(build_row(), build_row(sku="rk-1")))[1].problems

    assert (problem.row_number, problem.parameters) == (3, {"first_row_number": 2})


def test_unquoted_decimal_comma_is_not_read_as_whole_dollars(read_file):
    _, report = read_file("sku,price\nRK-1,1499,50\n")

    assert [problem.code for problem in report.problems] == ["too_many_cells"]


def test_unknown_column_is_reported_as_ignored(read_file):
    assert read_file(format_csv(build_row(prcie="5")))[1].ignored_columns == ["prcie"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "no_header"),
        (b"name,price\nIntake,5\n", "no_header"),
        (b"sku,price\n", "no_rows"),
        (b"sku,price,prix\nA,1,2\n", "repeated_column"),
        (b'sku,name_en\nA,"Intake\nB,Pads\n', "invalid_quotes"),
        (b"PK\x03\x04\x14\x00\xe9\xff", "workbook"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(read_file, content, expected_code):
    with pytest.raises(ImportProblemError) as error:
        read_file(content)

    assert error.value.problem.code == expected_code


@given(st.sampled_from(list(COLUMNS.values())), st.text(max_size=30).map(str.strip))
def test_any_cell_gives_a_storable_value_or_a_problem(column, text):
    with suppress(ImportProblemError):
        assert "\\x00" not in repr(column.parse(text)).replace("\\\\", "")
