import pytest
from hypothesis import given
from hypothesis import strategies as st

from rennbuch.vehicles.vin import (
    CHARACTER_VALUES,
    InvalidVinError,
    VinNotDecodedError,
    get_model_year,
    parse_vin,
)
from tests.vehicles.vins import add_check_digit

VIN_ALPHABET = "".join(CHARACTER_VALUES)


def test_parse_vin_accepts_lower_case():
    assert parse_vin("wbsbl93414pn00001") == "WBSBL93414PN00001"


@pytest.mark.parametrize(
    "text",
    [
        "WBSBL93414PN0000",
        "WBSBL93414PN000011",
        "WBSBL93414PN0000I",
        "WBSBL93414PNO0001",
        "WBSBL93414PN00001\n",
        "WB\N{LATIN SMALL LETTER LONG S}BL93414PN00001",
    ],
)
def test_parse_vin_rejects_wrong_length_or_alphabet(text):
    with pytest.raises(InvalidVinError, match="17 characters"):
        parse_vin(text)


@given(st.text(VIN_ALPHABET, min_size=17, max_size=17))
def test_parse_vin_accepts_exactly_one_check_digit(text):
    valid_vin = add_check_digit(text)

    assert parse_vin(valid_vin) == valid_vin
    for character in VIN_ALPHABET.replace(valid_vin[8], ""):
        with pytest.raises(InvalidVinError, match="check digit"):
            parse_vin(valid_vin[:8] + character + valid_vin[9:])


@pytest.mark.parametrize(
    ("vin", "expected_year"),
    [
        ("WP0AA2998VS320001", 1997),
        ("WP0AA2A90VS220001", 2027),
        ("WVWVF7AU4JW000001", 2018),
        ("WBSBL93414PN00001", 2004),
    ],
)
def test_get_model_year_resolves_the_30_year_cycle(vin, expected_year):
    assert get_model_year(vin) == expected_year


def test_get_model_year_infers_nothing_from_a_zero():
    with pytest.raises(VinNotDecodedError):
        get_model_year("WBSBL91000JP00001")
