import pytest

from rennbuch.assistant.hazards import MAX_WORD_DISTANCE, find_hazard_topic
from rennbuch.assistant.intent import interpret_question
from rennbuch.assistant.knowledge import load_hazards, load_topics
from rennbuch.assistant.matcher import load_matcher


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("the hpfp line is spraying", "fuel_leak"),
        ("something is spraying from the hpfp", "fuel_leak"),
        ("the expansion tank is a geyser", "overheating"),
        ("the tread is peeling", "steering_failure"),
        ("on voit la broche sur mes pneus", "steering_failure"),
        ("faut que je pompe pour arreter", "brake_failure"),
    ],
)
def test_component_with_a_failure_selects_its_topic(text, expected_id):
    assert find_hazard_topic(text).id == expected_id


def test_distant_terms_do_not_match():
    assert find_hazard_topic(f"fuel {'word ' * MAX_WORD_DISTANCE}leak") is None


def test_one_word_does_not_meet_two_requirements():
    assert find_hazard_topic("battery") is None


def test_excluding_term_disables_a_rule():
    assert find_hazard_topic("how to prevent overheating") is None


def test_idiom_is_not_a_symptom():
    assert find_hazard_topic("fire extinguisher for the cabin") is None


def test_symptom_after_another_question_is_not_a_follow_up():
    intent = interpret_question("and why is the injector dripping?", ["I want 350 hp"])

    assert "fuel_leak" in {topic.id for topic in (intent.topic, intent.warning_topic) if topic}


@pytest.mark.parametrize(
    "question", ["my car understeers", "which shift knob suits my interior", "shiny bits, $300"]
)
def test_close_match_or_request_needs_no_caution(question):
    assert not interpret_question(question).needs_caution


def test_rules_name_only_safety_topics():
    assert {load_topics()[rule.topic].kind for rule in load_hazards().rules} == {"safety"}


def test_rules_use_every_vocabulary_and_no_other():
    hazards = load_hazards()
    entries = [entry for rule in hazards.rules for entry in (*rule.requires, *rule.unless)]

    assert {name for entry in entries for name in entry.split("|")} == set(hazards.vocabularies)


def test_spelling_correction_changes_no_term():
    hazards = load_hazards()
    term_lists = (*hazards.vocabularies.values(), hazards.idioms, hazards.request_terms)
    terms = [term for term_list in term_lists for term in term_list if "*" not in term]

    assert [term for term in terms if load_matcher().extractor.correct_text(term) != term] == []
