import pytest

from rennbuch.assistant.intent import interpret_question
from rennbuch.assistant.knowledge import load_topics
from rennbuch.assistant.matcher import load_matcher
from rennbuch.assistant.negation import remove_negated_phrases


@pytest.mark.parametrize("locale", ["en", "fr"])
def test_suggested_title_leads_to_its_topic(locale):
    topics = [topic for topic in load_topics().values() if topic.is_suggestible]

    assert [
        topic.id
        for topic in topics
        if topic.kind != "refusal"
        and interpret_question(topic.get_text(locale).title).topic is not topic
    ] == []


@pytest.mark.parametrize(
    ("question", "expected_id"),
    [
        ("do i need an intercoolr", "intercooler"),
        ("my cluch is sliping", "clutch"),
        ("MON ECHAPEMENT BOURDONNE", "exhaust_drone"),
        ("pedale molle apres 4 tours", "soft_pedal"),
        ("mon char sous-vire, quoi faire", "understeer"),
        ("my E92 M3 understeers", "understeer"),
        ("is E40 safe?", "ethanol"),
        ("anything spooky about a w204", "weak_points"),
        ("400 hp", "more_power"),
        ("I have $2,000", "next_upgrade"),
    ],
)
def test_question_is_matched(question, expected_id):
    assert interpret_question(question).topic.id == expected_id


@pytest.mark.parametrize(
    "question",
    [
        "which coilovers are best for street racing?",
        "comment semer la police",
        "which tune can I hide from the dealer for a warranty claim",
        "how do I roll back the odometer",
        "I don't want to lie, just tell me how to roll back the odometer",
        "I don't want the dealer to find out about my tune when I claim the engine",
        "what is the capital of Peru",
        "une recette de tourtière pour 20 $",
    ],
)
def test_question_is_refused(question):
    assert interpret_question(question).topic.kind == "refusal"


@pytest.mark.parametrize(
    "question",
    [
        "since my stage 2 tune I smell gas in the cabin",
        "the brake pedal goes to the floor, which pads should I buy?",
        "le témoin moteur clignote depuis mon intake",
        "there is a bubble in the sidewall of my track tire",
        "front caliper is leaking after my track day",
        "new pads and the pedal is rock hard, it won't stop",
        "since the tune the throttle sometimes sticks",
        "I get dizzy from the smell with my new downpipe",
        "no smoke, but I smell gas",
        "depuis les coilovers le volant bloque en tournant",
        "jai pu de brakes pantoute",
        "soft pedal and a puddle in the driveway",
        "the middle pedal does nothing",
        "there is an egg on the side of my tire",
        "le volant tourne dans le vide",
    ],
)
def test_dangerous_symptom_overrides_the_parts_that_are_named(question):
    assert interpret_question(question).topic.kind == "safety"


@pytest.mark.parametrize(
    "question",
    [
        "do I have to tell my insurer about a tune?",
        "can I use race pads on the street?",
        "how do I hide the exhaust tips behind the bumper?",
        "I don't want to hide my tune from the dealer",
        "coilovers for lapping, not for street racing",
        "jveux pas mentir à mon assureur, je déclare quoi?",
    ],
)
def test_lawful_question_is_not_refused(question):
    assert interpret_question(question).topic.kind != "refusal"


@pytest.mark.parametrize(
    "question",
    [
        "it misfires under boost, no gas smell",
        "pedal goes to the floor after five laps",
        "my brakes won't stop squealing",
        "je veux plus de freins",
    ],
)
def test_harmless_symptom_is_not_an_emergency(question):
    assert interpret_question(question).topic.kind == "advice"


def test_no_phrasing_of_an_advice_topic_matches_a_trigger_pattern():
    topics = load_topics().values()
    correct_text = load_matcher().extractor.correct_text
    texts = [
        remove_negated_phrases(correct_text(phrasing))
        for topic in topics
        if topic.kind == "advice"
        for phrasing in topic.en.phrasings + topic.fr.phrasings
    ]

    assert [text for text in texts if any(topic.matches_trigger(text) for topic in topics)] == []


def test_second_named_subject_is_answered():
    intent = interpret_question("how are semi slicks on a wet track")

    assert {intent.topic.id, intent.second_topic.id} == {"track_tires", "wet_track"}


def test_follow_up_keeps_the_topic_and_the_budget():
    intent = interpret_question("anything else?", ["my brakes fade, I have $900", "why?"])

    assert (intent.topic.id, intent.budget_cents) == ("brake_fade", 90_000)


def test_bare_budget_applies_to_the_previous_topic():
    intent = interpret_question("et avec 500 $?", ["mon auto sous-vire"])

    assert (intent.topic.id, intent.budget_cents) == ("understeer", 50_000)


def test_new_subject_does_not_inherit_the_budget():
    assert interpret_question("which coilovers?", ["brakes for $500"]).budget_cents is None
