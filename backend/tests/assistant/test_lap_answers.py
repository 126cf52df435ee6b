from tests.assistant.factories import GOLF_R, ask_question

TREMBLANT = "Circuit Mont-Tremblant"


def build_summary(track_name, time_ms, **fields):
    best_lap = {"timeMs": time_ms, "date": "2026-08-01", "conditions": "dry", "tire": "RE-71RS"}
    summary = {"trackName": track_name, "bestLap": best_lap, "averageLapMs": 106_100, "lapCount": 2}
    return summary | fields


def build_day(date, best_lap_ms, conditions="dry"):
    return {
        "trackName": TREMBLANT,
        "date": date,
        "conditions": conditions,
        "bestLapMs": best_lap_ms,
        "lapCount": 10,
    }


HISTORY = {
    "trackSummaries": [
        build_summary(TREMBLANT, 105_200),
        build_summary("Canadian Tire Motorsport Park", 95_000, trackAliases=["Mosport"]),
    ],
    "trackDays": [
        build_day("2026-05-01", 107_000),
        build_day("2026-05-20", 125_000, "wet"),
        build_day("2026-08-01", 105_200),
    ],
    "parts": [
        {"name": "KW V3 coilovers", "system": "Suspension", "installedAt": "2026-06-01"},
        {
            "name": "Track pads",
            "system": "Braking",
            "installedAt": "2026-05-10",
            "installedOdoKm": 50_000,
        },
    ],
    "vehicle": GOLF_R | {"odometerKm": 53_000},
}


def test_best_lap_is_that_of_the_named_track():
    reply = ask_question("my best lap at tremblant?", **HISTORY)

    assert reply.text == (
        "Your best lap at Circuit Mont-Tremblant is 1:45.200, with an average of 1:46.100 over 2 "
        "laps. You set it on August 1, 2026, in the dry, on RE-71RS tires."
    )


def test_track_is_found_by_its_alias():
    assert "1:45.200" not in ask_question("my best lap at mosport?", **HISTORY).text


def test_best_lap_without_laps_gives_no_time():
    assert ask_question("what is my best lap?").text.startswith("I have no lap")


def test_progress_compares_the_first_and_last_day_in_the_same_conditions():
    assert "1.800 s faster" in ask_question("am I getting faster?", **HISTORY).text


def test_part_effect_compares_laps_around_the_install_of_the_named_part():
    reply = ask_question("did my coilovers improve my lap times?", **HISTORY)

    assert "was 1:47.000 before the install and 1:45.200 after it" in reply.text
    assert "Track pads" not in reply.text


def test_part_effect_needs_laps_before_the_install():
    history = HISTORY | {"trackDays": [build_day("2026-08-01", 105_200)]}

    reply = ask_question("did my coilovers improve my lap times?", **history)

    assert reply.text.startswith("To compare, I need")


def test_part_usage_counts_from_the_install():
    reply = ask_question("how many laps have my brake pads done?", **HISTORY)

    assert reply.text == (
        "Track pads, installed on May 10, 2026. Since then, track days: 2; laps logged: 20. "
        "Distance driven: 3,000 km."
    )
