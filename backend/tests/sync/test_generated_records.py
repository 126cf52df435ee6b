import json

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from rennbuch.sync.record_types import RECORD_TYPES_BY_NAME
from tests.helpers import create_build_part, create_lap, create_service_entry, create_vehicle

VEHICLE = create_vehicle()
TEMPLATES = [
    VEHICLE,
    create_build_part(VEHICLE),
    create_lap(VEHICLE),
    create_service_entry(VEHICLE),
]

TEXT = st.text(st.characters(exclude_categories=()), max_size=8)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | TEXT | st.dates().map(str),
    lambda values: st.lists(values, max_size=4) | st.dictionaries(TEXT, values, max_size=2),
    max_leaves=4,
)


@st.composite
def draw_mutated_record(draw):
    """A valid record with one field of its envelope or data replaced by any JSON value."""
    record = draw(st.sampled_from(TEMPLATES)) | {"id": str(draw(st.uuids()))}
    fields = RECORD_TYPES_BY_NAME[record["type"]].schema.model_fields.values()
    name = draw(st.sampled_from([*record, *(field.alias for field in fields)]))
    mutation = {name: draw(JSON_VALUES)}
    return record | (mutation if name in record else {"data": record["data"] | mutation})


@settings(max_examples=40, suppress_health_check=list(HealthCheck))
@given(st.lists(draw_mutated_record(), min_size=10, max_size=10))
async def test_any_record_gets_a_result_and_stored_data_is_valid_again(client, records):
    cursor = (await client.get("/sync")).json()["cursor"]

    response = await client.post(
        "/sync",
        content=json.dumps({"records": records}),
        headers={"Content-Type": "application/json"},
    )

    assert len(response.json()["results"]) == len(records)
    for record in (await client.get("/sync", params={"since": cursor})).json()["records"]:
        if record["data"] is not None:
            schema = RECORD_TYPES_BY_NAME[record["type"]].schema
            assert schema.model_validate(record["data"]).model_dump(mode="json") == record["data"]
