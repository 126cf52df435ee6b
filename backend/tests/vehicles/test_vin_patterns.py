import pytest

from rennbuch.vehicles.model_names import SIBLING_MODEL_GROUPS, resolve_model
from rennbuch.vehicles.trims import load_trims
from rennbuch.vehicles.vin import MAKE_BY_WMI
from rennbuch.vehicles.vin_patterns import VinAttributes, index_patterns, load_corrections


@pytest.fixture(scope="module")
def table_models():
    return {trim.model for trim in load_trims()}


def test_every_wmi_in_the_patterns_has_a_make():
    assert {index_key[:3] for index_key in index_patterns()} <= MAKE_BY_WMI.keys()


def test_every_vpic_model_resolves_to_a_model_of_the_trim_table(table_models):
    attributes = {pattern.attributes for rows in index_patterns().values() for pattern in rows}

    assert set(map(resolve_model, attributes)) - table_models == set()


def test_every_sibling_model_is_in_the_trim_table(table_models):
    assert {model for group in SIBLING_MODEL_GROUPS for model in group} - table_models == set()


def test_every_corrected_model_is_in_the_trim_table(table_models):
    models = {
        resolve_model(VinAttributes(**correction.overrides))
        for correction in load_corrections()
        if "model" in correction.overrides
    }

    assert models - table_models == set()


def test_every_corrected_generation_is_in_the_trim_table():
    generations = {
        generation
        for correction in load_corrections()
        if "generation" in correction.overrides
        for generation in correction.overrides["generation"].split("|")
    }

    assert generations - {trim.generation for trim in load_trims()} == set()
