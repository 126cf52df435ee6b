import re
from collections import Counter
from string import Formatter

from rennbuch.assistant.knowledge import (
    DATA_DIRECTORY,
    load_concepts,
    load_part_groups,
    load_sentences,
    load_topics,
)
from rennbuch.assistant.text import normalize_text
from rennbuch.assistant.writer import FIGURE_PATTERN
from rennbuch.vehicles.trims import load_trims

TOPICS = list(load_topics().values())


def list_texts(topic, locale):
    conditional_texts = [text.get_text(locale) for text in (*topic.variants, *topic.notes)]
    return [topic.get_text(locale).answer, *conditional_texts]


def test_topic_file_names_are_unique():
    assert len(list(DATA_DIRECTORY.glob("topics/*/*.toml"))) == len(TOPICS)


def test_topics_have_several_phrasings_in_both_languages():
    sparse_ids = [
        topic.id
        for topic in TOPICS
        if not topic.engine_pattern and min(len(topic.en.phrasings), len(topic.fr.phrasings)) < 5
    ]

    assert sparse_ids == []


def test_no_phrasing_belongs_to_two_topics():
    counts = Counter(
        phrasing
        for topic in TOPICS
        for phrasing in set(map(normalize_text, topic.en.phrasings + topic.fr.phrasings))
    )

    assert [phrasing for phrasing, count in counts.items() if count > 1] == []


def test_topics_name_only_known_part_groups():
    groups = {
        group
        for topic in TOPICS
        for source in (topic, *topic.variants)
        for group in source.part_groups or ()
    }

    assert groups - set(load_part_groups()) == set()


def test_topics_name_only_known_concepts():
    concepts = load_concepts()
    key_concepts = {concept for topic in TOPICS for concept in topic.key_concepts}

    assert key_concepts - set(concepts.automotive | concepts.general) == set()


def test_both_languages_give_the_same_figures():
    def list_figures(topic, locale):
        return sorted(re.findall(r"\{.*?\}", " ".join(list_texts(topic, locale))))

    assert [
        topic.id for topic in TOPICS if list_figures(topic, "en") != list_figures(topic, "fr")
    ] == []


def test_every_figure_with_a_unit_is_convertible():
    texts = [FIGURE_PATTERN.sub("", text) for topic in TOPICS for text in list_texts(topic, "en")]

    assert [text for text in texts if re.search(r"[{}]|\d ?(km|psi|hp|°C)\b", text)] == []


def test_every_engine_pattern_matches_a_trim():
    engine_codes = {trim.engine_code for trim in load_trims()}
    patterns = [topic.engine_pattern for topic in TOPICS if topic.engine_pattern]

    assert [pattern for pattern in patterns if not any(map(pattern.search, engine_codes))] == []


def test_concept_terms_are_normalized_and_unique():
    concepts = load_concepts()
    terms = [term for terms in (concepts.automotive | concepts.general).values() for term in terms]

    assert [
        term
        for term, count in Counter(terms).items()
        if count > 1 or normalize_text(term) != term.removesuffix("*")
    ] == []


def test_abbreviations_are_normalized():
    texts = [text for entry in load_concepts().abbreviations.items() for text in entry]

    assert [text for text in texts if normalize_text(text) != text] == []


def test_both_languages_use_the_same_placeholders():
    def list_placeholders(text):
        return {name for _, name, _, _ in Formatter().parse(text) if name}

    assert [
        key
        for key, sentence in load_sentences().items()
        if list_placeholders(sentence.en) != list_placeholders(sentence.fr)
    ] == []
