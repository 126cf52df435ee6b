import csv
import re
from collections import Counter

from rennbuch.vehicles.trims import (
    HP_PER_KW,
    LB_FT_PER_NM,
    TRIM_TABLE_PATH,
    find_trims_by_fitment_key,
    load_trims,
)


def test_a_variant_occurs_once_in_a_model_year():
    counts = Counter(
        (year, t.make, t.model, t.trim, t.generation, t.body_type, t.drive_type, t.transmission)
        for t in load_trims()
        for year in range(t.year_from, t.year_to + 1)
    )

    assert [variant for variant, count in counts.items() if count > 1] == []


def test_every_make_has_trims_in_exactly_the_supported_years():
    make_years = {
        (trim.make, year)
        for trim in load_trims()
        for year in range(trim.year_from, trim.year_to + 1)
    }

    makes = ("Audi", "BMW", "Mercedes-Benz", "Porsche", "Volkswagen")
    assert make_years == {(make, year) for make in makes for year in range(1995, 2028)}


def test_no_year_range_is_reversed():
    assert [trim for trim in load_trims() if trim.year_from > trim.year_to] == []


def test_torque_is_plausible_for_the_power():
    outliers = [t for t in load_trims() if not 0.9 <= t.stock_torque_nm / t.stock_power_kw <= 3.7]

    assert outliers == []


def test_stored_figures_convert_back_to_the_rated_ones():
    with TRIM_TABLE_PATH.open(encoding="utf-8", newline="") as table_file:
        rows = list(csv.DictReader(table_file))

    converted_figures = {
        (round(trim.stock_power_kw * HP_PER_KW, 1), round(trim.stock_torque_nm * LB_FT_PER_NM, 1))
        for trim in load_trims()
    }

    assert converted_figures == {(int(row["power_hp"]), int(row["torque_lb_ft"])) for row in rows}


def test_an_engine_code_has_one_specification():
    specifications = {
        (t.engine_code, t.displacement_l, t.cylinder_count, t.aspiration, t.fuel)
        for t in load_trims()
    }

    assert len(specifications) == len({trim.engine_code for trim in load_trims()})


def test_every_fitment_key_has_seven_segments_and_at_most_100_characters():
    key_regex = re.compile(r"(?=.{1,100}$)[a-z0-9-]+(_[a-z0-9-]+){6}")

    assert [trim for trim in load_trims() if not key_regex.fullmatch(trim.fitment_key)] == []


def test_trims_with_the_same_generation_and_engine_share_a_fitment_key():
    trims = find_trims_by_fitment_key("bmw_m3_f80_s55_sedan_rwd_dual-clutch")

    assert [trim.display_name for trim in trims] == ["M3", "M3 Competition", "M3 CS"]


def test_an_engine_change_within_a_trim_changes_the_fitment_key():
    n54_trims = find_trims_by_fitment_key("bmw_1-series_e8x_n54_coupe_rwd_manual")

    assert [(trim.trim, trim.year_to) for trim in n54_trims] == [("135i", 2010)]


def test_an_unknown_fitment_key_has_no_trims():
    assert find_trims_by_fitment_key("unknown") == ()
