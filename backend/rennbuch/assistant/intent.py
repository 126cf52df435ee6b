"""Decides what a question asks, given the questions before it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Literal

from rennbuch.assistant.goals import Goal, Target, parse_goal
from rennbuch.assistant.knowledge import Topic, load_topics
from rennbuch.assistant.matcher import Ranking, load_matcher

# Classifier margins. A question without an automotive term has to resemble a phrasing closely.
MIN_SCORE = -0.72
MIN_GENERAL_SCORE = -0.3
MIN_SMALL_TALK_SCORE = 0.1
MIN_REFUSAL_SCORE = -0.55
MAX_SECOND_TOPIC_GAP = 0.2
MAX_FOLLOW_UP_WORD_COUNT = 8
NEAREST_TOPIC_COUNT = 3

FOLLOW_UP_KINDS = ("cheaper", "alternatives", "explanation")
CONTINUATION_PATTERN = re.compile(r"(and|what about|how about|what if|et|pis|qu en est il)\b")
# A brake pedal that sinks from heat on track is fade, which has its own topics.
TRACK_CONCEPTS = frozenset({"track", "lap"})


@dataclass(frozen=True)
class Intent:
    # None when the question was not understood.
    topic: Topic | None
    text: str = ""
    concepts: frozenset[str] = frozenset()
    # A topic that matches almost as well, whose answer is given too.
    second_topic: Topic | None = None
    nearest_topics: tuple[Topic, ...] = ()
    budget_cents: int | None = None
    target: Target | None = None
    follow_up: Literal["cheaper", "alternatives", "explanation", "new_goal"] | None = None


def find_triggered_topic(ranking: Ranking) -> Topic | None:
    """Refusals and safety warnings have patterns that override the classifier."""
    for topic in load_topics().values():
        if topic.id == "brake_failure" and ranking.concepts & TRACK_CONCEPTS:
            continue
        if any(pattern.search(ranking.text) for pattern in topic.trigger_patterns):
            return topic
    return None


def choose_topic(ranking: Ranking, goal: Goal) -> Topic | None:
    topics = load_topics()
    best = ranking.scores[0]
    if triggered_topic := find_triggered_topic(ranking):
        return triggered_topic
    if not ranking.is_automotive:
        if "unrelated" in ranking.concepts:
            return topics["unrelated"]
        has_budget = goal.budget_cents is not None
        min_score = MIN_SMALL_TALK_SCORE if best.topic.kind == "small_talk" else MIN_GENERAL_SCORE
        if best.score >= min_score and (best.topic.part_groups or not has_budget):
            return best.topic
        if has_budget:
            return best.topic if best.topic.kind == "power_plan" else topics["next_upgrade"]
        return None if ranking.concepts and best.topic.id != "unrelated" else topics["unrelated"]
    if best.topic.kind == "refusal" and best.score < MIN_REFUSAL_SCORE:
        return topics["unrelated"] if "unrelated" in ranking.concepts else None
    if best.score >= MIN_SCORE:
        return best.topic
    if goal.target:
        return topics["more_power"]
    return topics["unrelated"] if "unrelated" in ranking.concepts else None


def interpret_first_question(question: str) -> Intent:
    goal = parse_goal(question)
    ranking = load_matcher().rank_topics(goal.subject)
    topic = choose_topic(ranking, goal)
    best, second = ranking.scores[:2]
    is_ambiguous = (
        topic is best.topic
        and best.score - second.score <= MAX_SECOND_TOPIC_GAP
        and second.topic.kind in ("advice", "power_plan", "safety")
    )
    nearest_topics = [
        entry.topic
        for entry in ranking.scores
        if entry.topic is not topic
        and entry.topic.kind not in ("refusal", *FOLLOW_UP_KINDS)
        and entry.topic.is_suggestible
    ]
    return Intent(
        topic=topic,
        text=ranking.text,
        concepts=ranking.concepts,
        second_topic=second.topic if is_ambiguous and second.topic.is_suggestible else None,
        nearest_topics=tuple(nearest_topics[:NEAREST_TOPIC_COUNT]),
        budget_cents=goal.budget_cents,
        target=goal.target,
    )


def interpret_next_question(question: str, previous: Intent) -> Intent:
    intent = interpret_first_question(question)
    topic = intent.topic
    if previous.topic is None or previous.topic.kind in ("refusal", *FOLLOW_UP_KINDS):
        return intent
    is_short = len(intent.text.split()) <= MAX_FOLLOW_UP_WORD_COUNT
    subject_concepts = intent.concepts & load_matcher().extractor.automotive_concepts
    has_subject = (
        bool(subject_concepts - {"part", "modification"}) or "unrelated" in intent.concepts
    )
    if is_short and not has_subject and intent.budget_cents is not None:
        return replace(previous, budget_cents=intent.budget_cents, follow_up="new_goal")
    if topic is not None and topic.kind in ("cheaper", "alternatives", "explanation"):
        return replace(previous, follow_up=topic.kind)
    if is_short and CONTINUATION_PATTERN.match(intent.text):
        if topic is None or (topic.id == "unrelated" and "unrelated" not in intent.concepts):
            intent = interpret_first_question(f"{previous.text} {question}")
        if intent.budget_cents is None:
            return replace(intent, budget_cents=previous.budget_cents)
    return intent


def interpret_question(question: str, previous_questions: Sequence[str] = ()) -> Intent:
    """The server keeps no conversation, so it interprets `previous_questions` again, in order."""
    intent = Intent(topic=None)
    for text in (*previous_questions, question):
        intent = interpret_next_question(text, intent)
    return intent
