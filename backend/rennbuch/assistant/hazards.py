"""Finds a dangerous symptom as a component and a failure that are named close together.

The matcher scores a question as a whole, so it misses a symptom that is worded unlike any phrasing,
or that shares the question with another subject. These rules ignore word order and topic.
"""

import re
from collections.abc import Mapping
from functools import cache

from rennbuch.assistant.knowledge import HazardRule, Topic, load_hazards, load_topics

MAX_WORD_DISTANCE = 10

# The word index of each term that a text has, by vocabulary.
TermIndexes = Mapping[str, set[int]]


@cache
def compile_terms(terms: tuple[str, ...]) -> re.Pattern[str]:
    return re.compile(r"\b(?:" + "|".join(terms).replace("*", r"\w*") + r")\b")


def find_term_indexes(text: str) -> TermIndexes:
    hazards = load_hazards()
    text = compile_terms(hazards.idioms).sub("", text)
    return {
        name: {text.count(" ", 0, match.start()) for match in compile_terms(terms).finditer(text)}
        for name, terms in hazards.vocabularies.items()
    }


def matches_rule(rule: HazardRule, term_indexes: TermIndexes) -> bool:
    """A word that is in two vocabularies counts as one of them, so "fumes" alone is no match."""
    if any(term_indexes[name] for name in rule.unless):
        return False
    anchors, *requirements = (
        {index for name in names.split("|") for index in term_indexes[name]}
        for names in rule.requires
    )
    return any(
        all(
            any(0 < abs(index - anchor) <= MAX_WORD_DISTANCE for index in indexes)
            for indexes in requirements
        )
        for anchor in anchors
    )


def find_hazard_topic(text: str) -> Topic | None:
    """Returns the safety topic of the first rule that `text`, which is normalized, matches."""
    term_indexes = find_term_indexes(text)
    rules = (rule for rule in load_hazards().rules if matches_rule(rule, term_indexes))
    return next((load_topics()[rule.topic] for rule in rules), None)


def has_request_term(text: str) -> bool:
    return compile_terms(load_hazards().request_terms).search(text) is not None
