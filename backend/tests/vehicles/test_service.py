import pytest
from hypothesis import given
from hypothesis import strategies as st

from rennbuch.vehicles.service import decode_vin
from rennbuch.vehicles.trims import HP_PER_KW
from rennbuch.vehicles.vin import MAKE_BY_WMI, VinNotDecodedError
from rennbuch.vehicles.vin_patterns import VIN_ALPHABET, index_patterns
from tests.vehicles.vins import create_vin


def list_trim_names(vin):
    return list(dict.fromkeys(trim.trim for trim in decode_vin(vin).trims))


@pytest.mark.parametrize(
    ("vin", "expected_name", "expected_hp"),
    [
        (create_vin("WBAVB735", 2007), "335i", 300),
        (create_vin("WBAKG1C5", 2011), "335is", 320),
        (create_vin("WBAPN735", 2010), "335d", 265),
        (create_vin("WBS33AY0", 2021), "M3 Competition", 503),
        (create_vin("5YMGZ0C5", 2012), "X6 M", 555),
        (create_vin("55SWF8HB", 2016), "C63 S AMG", 503),
        (create_vin("WDD7X8KB", 2019), "AMG GT 63 S", 630),
        (create_vin("WP0AF2A9", 2016, "S1"), "911 GT3 RS", 500),
        (create_vin("WP1AF2A2", 2014, "LA"), "Cayenne Diesel", 240),
        (create_vin("WUAKBAFX", 2017), "R8 V10 plus", 610),
        (create_vin("WVWEV71K", 2007), "Golf GTI", 200),
        (create_vin("9BWDE61J", 2004), "Golf GTI 1.8T", 180),
        (create_vin("3VWLL7AJ", 2012), "Jetta TDI", 140),
    ],
)
def test_the_most_likely_trim_is_first(vin, expected_name, expected_hp):
    trim = decode_vin(vin).trims[0]

    assert trim.display_name == expected_name
    assert round(trim.stock_power_kw * HP_PER_KW) == expected_hp


@pytest.mark.parametrize(
    ("vin", "expected_name"),
    [
        (create_vin("WAUXL68E", 2004), "S4"),
        (create_vin("TRUB3AFK", 2012), "TT RS"),
        (create_vin("WVWAN7AN", 2013), "CC 2.0T"),
        (create_vin("4JGBB86E", 2008), "ML350"),
        (create_vin("1V2HE2CA", 2023), "Atlas Cross Sport V6"),
        (create_vin("WP0CB2A8", 2017, "S2"), "718 Boxster S"),
        (create_vin("WP0CA298", 2005, "L0"), "Carrera GT"),
    ],
)
def test_a_wrong_vpic_row_is_corrected(vin, expected_name):
    assert decode_vin(vin).trims[0].display_name == expected_name


@pytest.mark.parametrize(
    ("positions_11_and_12", "expected_trim", "expected_generation"),
    [("S6", "Turbo", "996"), ("S7", "Carrera S", "997.1")],
)
def test_position_12_selects_the_911_generation(
    positions_11_and_12, expected_trim, expected_generation
):
    trim = decode_vin(create_vin("WP0AB299", 2005, positions_11_and_12)).trims[0]

    assert (trim.trim, trim.generation) == (expected_trim, expected_generation)


def test_trims_that_share_the_base_pattern_are_offered():
    assert list_trim_names(create_vin("WBS8M9C5", 2018)) == ["Base", "Competition", "CS"]


def test_both_trims_of_a_shared_pattern_are_offered():
    assert list_trim_names(create_vin("WP0CD2A9", 2021, "S2")) == ["Turbo", "Turbo S"]


def test_another_badge_with_the_same_engine_is_not_offered():
    assert list_trim_names(create_vin("W1N4M4HB", 2023)) == ["GLB250"]


def test_an_alpina_that_shares_a_pattern_is_offered():
    assert "Alpina B7" in list_trim_names(create_vin("WBAYE8C5", 2013))


@pytest.mark.parametrize(
    ("vin", "expected_variant"),
    [
        (create_vin("WBAWL135", 2009), ("convertible", "RWD")),
        (create_vin("WBA8A3C5", 2018), ("sedan", "AWD")),
        (create_vin("WBA3X5C5", 2014), ("liftback", "AWD")),
        (create_vin("WP0BB299", 2008, "S7"), ("targa", "AWD")),
    ],
)
def test_the_variant_that_the_vin_names_is_first(vin, expected_variant):
    trim = decode_vin(vin).trims[0]

    assert (trim.body_type, trim.drive_type) == expected_variant


def test_a_year_that_vpic_omits_uses_the_adjacent_year():
    assert decode_vin(create_vin("WAURGBFR", 2015)).model == "S5"


def test_an_adjacent_year_is_not_used_for_a_discontinued_model():
    with pytest.raises(VinNotDecodedError):
        decode_vin(create_vin("WVWKG61J", 2007))


def test_a_decoded_car_without_a_trim_has_an_empty_list():
    decoded_vin = decode_vin(create_vin("WDDRJ7JA", 2016))

    assert (decoded_vin.model, decoded_vin.trims) == ("SLS", ())


@st.composite
def generate_vins_that_match_a_pattern(draw):
    index_key = draw(st.sampled_from(list(index_patterns())))
    pattern = draw(st.sampled_from(index_patterns()[index_key]))
    characters = [draw(st.sampled_from(sorted(allowed))) for allowed in pattern.character_sets]
    year = draw(st.sampled_from(pattern.years))
    return create_vin(index_key[:3] + "".join(characters[:5]), year, characters[5] + "0")


random_vins = st.builds(
    lambda wmi, descriptor, year: create_vin(wmi + descriptor, year),
    st.sampled_from(list(MAKE_BY_WMI)),
    st.text(sorted(VIN_ALPHABET), min_size=5, max_size=5),
    st.integers(1995, 2027),
)


@given(generate_vins_that_match_a_pattern() | random_vins)
def test_a_valid_vin_is_refused_or_offers_only_trims_of_its_year_make_and_model(vin):
    try:
        decoded_vin = decode_vin(vin)
    except VinNotDecodedError:
        return

    assert decoded_vin.make == MAKE_BY_WMI[vin[:3]]
    for trim in decoded_vin.trims:
        assert (trim.make, trim.model) == (decoded_vin.make, decoded_vin.model)
        assert trim.year_from <= decoded_vin.year <= trim.year_to
