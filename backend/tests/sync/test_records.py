import pytest
from pydantic import ValidationError

from rennbuch.sync.record_types import RECORD_TYPES_BY_NAME
from tests.helpers import create_build_part, create_vehicle

UNKNOWN_KEYS = {f"key{index}": 0 for index in range(100)}


# Each error takes about 2 kB, so a large body of them would exhaust the process's memory.
@pytest.mark.parametrize(
    "record",
    [
        create_vehicle(serviceIntervals=UNKNOWN_KEYS),
        create_build_part(create_vehicle(), attributeDeltas=UNKNOWN_KEYS),
        create_build_part(create_vehicle(), previousInstalls=["invalid"] * 100),
    ],
    ids=["serviceIntervals", "attributeDeltas", "previousInstalls"],
)
def test_validation_of_a_collection_stops_at_its_first_invalid_item(record):
    with pytest.raises(ValidationError) as error:
        RECORD_TYPES_BY_NAME[record["type"]].schema.model_validate(record["data"])

    assert error.value.error_count() == 1
