from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from rennbuch.sync.resolution import CLOCK_TOLERANCE, RecordVersion, resolve_write, shift_timestamp

NOW = "2026-06-01T00:00:00.000Z"


def create_versions(offsets_seconds, data):
    return st.builds(
        lambda offset, content: RecordVersion(
            "id", shift_timestamp(NOW, timedelta(seconds=offset)), content
        ),
        offsets_seconds,
        data,
    )


CONTENT = st.fixed_dictionaries({"name": st.integers(0, 3)})
PAST_EDITS = create_versions(st.integers(-20, 0), CONTENT)
ANY_WRITES = create_versions(
    st.integers(-20, 20) | st.integers(-86_400, 86_400), CONTENT | st.none()
)


def apply_writes(writes, stored=None, now=NOW):
    for write in writes:
        resolution = resolve_write(write, stored, now=now, is_vehicle_deleted=False)
        stored = resolution.version_to_write or stored
    return stored


@given(st.lists(PAST_EDITS, min_size=1))
def test_first_of_the_newest_edits_wins_in_any_order(edits):
    assert apply_writes(edits) == max(edits, key=lambda edit: edit.updated_at)


@given(st.lists(ANY_WRITES, min_size=1, max_size=6))
def test_retrying_an_applied_write_later_changes_nothing(writes):
    stored = apply_writes(writes)

    assert apply_writes(writes[-1:], stored, shift_timestamp(NOW, timedelta(seconds=30))) == stored


@given(st.lists(ANY_WRITES, max_size=6))
def test_tombstone_is_final(writes):
    tombstone = RecordVersion("id", NOW)

    assert apply_writes(writes, tombstone) == tombstone


@given(ANY_WRITES)
def test_stored_time_is_never_far_ahead(write):
    assert apply_writes([write]).updated_at <= shift_timestamp(NOW, CLOCK_TOLERANCE)
