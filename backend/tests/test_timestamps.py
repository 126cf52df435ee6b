from datetime import datetime

import pytest
from hypothesis import example, given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from rennbuch.schemas import IsoTimestamp, Timestamp

ISO_TIMESTAMP = TypeAdapter(IsoTimestamp)
TIMESTAMP = TypeAdapter(Timestamp)

# Each field runs past its valid range.
TIMESTAMP_TEXTS = st.builds(
    "{:04}-{:02}-{:02}T{:02}:{:02}:{:02}.{:03}Z".format,
    st.sampled_from([1969, 1970, 2024, 2026, 2100, 3000]),
    st.integers(0, 13),
    st.integers(27, 32) | st.integers(0, 32),
    st.integers(0, 24),
    st.integers(0, 60),
    st.integers(0, 60),
    st.integers(0, 999),
)


def serialize_or_reject(adapter, value):
    try:
        return adapter.dump_python(adapter.validate_python(value), mode="json")
    except ValidationError:
        return "invalid"


@given(TIMESTAMP_TEXTS)
@example("2024-02-29T00:00:00.000Z")
@example("2026-02-29T00:00:00.000Z")
@example("2026-04-31T00:00:00.000Z")
@example("2026-06-01T00:00:00.000Z\n")
def test_iso_timestamp_agrees_with_timestamp(text):
    assert serialize_or_reject(ISO_TIMESTAMP, text) == serialize_or_reject(TIMESTAMP, text)


@pytest.mark.parametrize(
    "value", ["2026-06-01T10:00:00-04:00", datetime.fromisoformat("2026-06-01T14:00:00.000999Z")]
)
def test_iso_timestamp_formats_other_representations(value):
    assert ISO_TIMESTAMP.validate_python(value) == "2026-06-01T14:00:00.000Z"
