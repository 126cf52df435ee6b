import pytest

from rennbuch.vehicles.build import format_vehicle_name


@pytest.mark.parametrize(
    ("model", "trim", "expected_name"),
    [
        ("Golf R", "Base", "Golf R"),
        ("Golf R", "", "Golf R"),
        ("3 Series", "335i", "335i"),
        ("C-Class", "C63 AMG", "C63 AMG"),
        ("911", "Carrera S", "911 Carrera S"),
    ],
)
def test_vehicle_name_omits_a_base_trim_and_a_model_family(model, trim, expected_name):
    assert format_vehicle_name(model, trim) == expected_name
