import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rennbuch.assistant.composer import describe_uncertainty
from rennbuch.assistant.context import VehicleContext
from rennbuch.assistant.intent import Intent
from rennbuch.assistant.knowledge import load_topics
from rennbuch.assistant.schemas import AssistantRequest
from tests.assistant.factories import (
    CATALOG,
    DOWNPIPE,
    FLUID,
    GOLF_R,
    INTAKE,
    NATURAL_911,
    ROTORS,
    SPORT_PADS,
    STAGE_1,
    STAGE_2,
    TRACK_PADS,
    ask_question,
    build_brake_part,
    build_fitting_part,
    build_listed_part,
)

FADE_QUESTION = "my brakes fade on track"


def ask_follow_up(text, first_question):
    part_ids = [str(part.id) for part in ask_question(first_question).parts]
    return ask_question(text, previousExchanges=[{"question": first_question, "partIds": part_ids}])


def test_symptom_gets_one_part_of_each_group_in_priority_order():
    assert ask_question(FADE_QUESTION).parts == [TRACK_PADS, FLUID, ROTORS]


def test_budget_limits_the_parts():
    reply = ask_question(f"{FADE_QUESTION}, I have $500")

    assert reply.parts == [TRACK_PADS, FLUID]
    assert "$460 of your $500" in reply.text


def test_excluded_group_is_not_recommended():
    assert ask_question("more power without a tune").parts == [DOWNPIPE, INTAKE]


def test_negated_symptom_excludes_no_group():
    assert TRACK_PADS in ask_question("I want to lap without brake fade").parts


def test_possible_danger_adds_a_warning_and_removes_the_parts():
    reply = ask_question("suspension clunks and the wheel feels loose")

    assert "mechanic" in reply.text
    assert reply.parts == []


def test_possible_danger_removes_the_parts_of_a_power_target():
    reply = ask_question("I want 320 hp, also the injector is dripping")

    assert reply.text.startswith("If “I smell fuel or see smoke” describes your case: Stop")
    assert reply.parts == []


def test_weakly_matched_description_starts_with_the_caution():
    reply = ask_question("my tire grew a tumor")

    assert reply.text.startswith("If the brakes, the steering or a tire seem wrong")


def test_unclear_question_still_warns_about_dangerous_symptoms():
    assert "stop driving" in ask_question("my car does a weird thing").text


def test_unclear_question_quotes_the_nearest_topic():
    request = AssistantRequest.model_validate({"text": "unclear", "vehicle": GOLF_R})
    topic = load_topics()["brake_fade"]
    intent = Intent(topic=None, tentative_topic=topic)

    text = describe_uncertainty(VehicleContext(request, CATALOG), intent, [topic.en.title])

    assert "not sure" in text
    assert f"If you meant the first one: {topic.en.answer}" in text


def test_insufficient_budget_is_explained():
    reply = ask_question(f"{FADE_QUESTION}, I have $20")

    assert reply.parts == []
    assert "Nothing in stock does this for $20" in reply.text


def test_part_out_of_stock_is_not_recommended():
    catalog = [TRACK_PADS._replace(available_quantity=0), SPORT_PADS]

    assert ask_question(FADE_QUESTION, catalog).parts == [SPORT_PADS]


@pytest.mark.parametrize("state", ["installed", "purchased"])
def test_owned_group_is_not_recommended(state):
    reply = ask_question(FADE_QUESTION, parts=[build_listed_part(TRACK_PADS, state)])

    assert reply.parts == [FLUID, ROTORS]


def test_removed_part_is_recommended_again():
    reply = ask_question(FADE_QUESTION, parts=[build_listed_part(TRACK_PADS, "removed")])

    assert TRACK_PADS in reply.parts


def test_purchased_part_is_to_be_installed_first():
    reply = ask_question(FADE_QUESTION, parts=[build_listed_part(FLUID, "purchased")])

    assert "First install what you already bought: Racing brake fluid." in reply.text


def test_custom_part_is_recognized_by_its_name():
    parts = [{"name": "Plaquettes Ferodo DS2500", "system": "Braking"}]

    assert ask_question(FADE_QUESTION, parts=parts).parts == [FLUID, ROTORS]


def test_parts_without_groups_are_classified_by_name():
    catalog = [part._replace(exclusive_group=None) for part in CATALOG]

    names = [part.name_en for part in ask_question(FADE_QUESTION, catalog).parts]

    assert names == ["Track pads", "Racing brake fluid", "Two-piece rotors"]


def test_part_of_unknown_kind_is_found_by_its_attributes():
    part = build_brake_part("XR-9 thermal kit", None, 300, 12)

    assert ask_question(FADE_QUESTION, [INTAKE, part]).parts == [part]


def test_coilovers_and_dampers_are_not_recommended_together():
    coilovers = build_fitting_part("Coilover kit", "springs", 1500, "Suspension")
    dampers = build_fitting_part("Sport dampers", "dampers", 900, "Suspension")

    assert ask_question("improve handling for $5,000", [coilovers, dampers]).parts == [coilovers]


def test_added_power_on_stock_brakes_is_pointed_out():
    reply = ask_question(FADE_QUESTION, parts=[build_listed_part(STAGE_1)])

    assert "You have added 40 hp and your brakes are still stock." in reply.text


def test_missing_prerequisite_of_an_installed_part_is_pointed_out():
    reply = ask_question("I want more power", parts=[build_listed_part(STAGE_2)])

    assert "Still missing for your Stage 2 tune: downpipe." in reply.text


def test_part_is_not_recommended_without_its_prerequisite():
    assert ask_question("what do I need for stage 2", [STAGE_2, INTAKE]).parts == [INTAKE]


def test_power_target_gets_the_cheapest_set_with_prerequisites():
    reply = ask_question("I want 255 kW")

    assert reply.parts == [STAGE_2, DOWNPIPE]
    assert "The total is $2,300" in reply.text
    assert "you would have 342 hp" in reply.text


def test_replaced_tune_is_not_counted_twice():
    reply = ask_question("I want 255 kW", parts=[build_listed_part(STAGE_1)])

    assert "Stage 2 tune would replace your Stage 1 tune." in reply.text
    assert "you would have 342 hp" in reply.text


def test_target_beyond_the_budget_gets_the_closest_set():
    reply = ask_question("I want 400 hp for $1,400")

    assert reply.parts == [STAGE_1, INTAKE]
    assert "can’t reach 400 hp: the closest is 86 hp short" in reply.text


def test_target_already_reached_gets_no_parts():
    reply = ask_question("I want 300 hp", parts=[build_listed_part(STAGE_1)])

    assert (reply.parts, "already reaches 300 hp" in reply.text) == ([], True)


def test_answer_follows_the_engine_type():
    assert "naturally aspirated" in ask_question("is stage 1 worth it", vehicle=NATURAL_911).text


def test_turbo_topic_gets_no_parts_on_an_engine_without_one():
    reply = ask_question("is a downpipe worth it", vehicle=NATURAL_911)

    assert reply.text.startswith("Your 911 Carrera S has no turbo")
    assert reply.parts == []


def test_weak_points_are_those_of_the_owners_engine():
    assert "IMS bearing" in ask_question("any common problems?", vehicle=NATURAL_911).text


def test_weak_points_of_another_engine_are_marked_as_such():
    assert "has a different engine" in ask_question("common problems on the N54?").text


def test_vehicle_without_fitment_gets_advice_and_no_parts():
    reply = ask_question(FADE_QUESTION, [], vehicle=GOLF_R | {"fitmentKey": None})

    assert "The catalog lists no parts for your exact car" in reply.text


def test_figures_of_a_topic_follow_the_units():
    reply = ask_question(
        "pression des pneus en piste", locale="fr", displayUnits={"pressure": "bar"}
    )

    assert "2,35 à 2,6 bar" in reply.text


def test_cheaper_gets_a_lower_total():
    reply = ask_follow_up("cheaper?", FADE_QUESTION)

    assert reply.parts == [TRACK_PADS, FLUID]
    assert "This saves $1,200." in reply.text


def test_alternatives_exclude_the_previous_parts():
    assert ask_follow_up("what else?", FADE_QUESTION).parts == [SPORT_PADS]


def test_explanation_lists_the_effect_of_each_part():
    assert "Track pads: $400, fade resistance +16" in ask_follow_up("why?", FADE_QUESTION).text


def test_dangerous_symptom_gets_a_mechanic_and_no_parts():
    reply = ask_question("my brake pedal goes to the floor")

    assert (reply.parts, "mechanic" in reply.text) == ([], True)


def test_unclear_question_gets_the_nearest_topics():
    reply = ask_question("the thingamajig on my car is all wonky")

    assert reply.text.startswith("I’m not sure")
    assert len(reply.suggestions) == 3


@settings(max_examples=40)
@given(
    st.sampled_from([FADE_QUESTION, "more power", "stage 2", "400 hp", "what should I do next"]),
    st.integers(0, 5000),
    st.lists(st.sampled_from(CATALOG), unique_by=lambda part: part.exclusive_group),
)
def test_parts_are_new_and_within_the_budget(question, budget, owned_parts):
    parts = [build_listed_part(part) for part in owned_parts]

    reply = ask_question(f"{question}, ${budget}", parts=parts)

    assert sum(part.price_cents for part in reply.parts) <= budget * 100
    assert not any(part in owned_parts for part in reply.parts)


@settings(max_examples=40)
@given(st.text(st.characters(codec="utf-8", exclude_characters="\0"), max_size=200))
def test_any_text_gets_an_answer(text):
    assert ask_question(f"?{text}").text != ""
