"""Decides what a question asks, given the questions before it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Literal

from rennbuch.assistant.goals import Goal, Target, parse_goal
from rennbuch.assistant.hazards import find_hazard_topic, has_request_term
from rennbuch.assistant.knowledge import Topic, TopicKind, load_topics
from rennbuch.assistant.matcher import Ranking, TopicScore, load_matcher
from rennbuch.assistant.negation import find_excluded_groups

# Scores of the matcher. A question that names no part or symptom has to resemble a phrasing.
MIN_SCORE = -0.45
MIN_SCORE_WITHOUT_SUBJECT = -0.15
MIN_TENTATIVE_SCORE = -0.45
MIN_KNOWN_WORD_FRACTION = 0.6
MIN_REFUSAL_SCORE = -0.1
MIN_OVERRIDING_SCORE = 0.3
MIN_CERTAIN_SCORE = 0.9
MIN_RECOMMENDATION_SCORE = 0
MIN_SECOND_SUBJECT_SCORE = 0.1
MIN_SAFETY_WARNING_SCORE = -0.2
MAX_SAFETY_WARNING_GAP = 0.6
MIN_SCORE_WITHOUT_CAUTION = 1
MIN_RECORDS_SCORE_WITHOUT_CAUTION = 0.3
MAX_SECOND_TOPIC_GAP = 0.25
MAX_FOLLOW_UP_WORD_COUNT = 8
NEAREST_TOPIC_COUNT = 3

FOLLOW_UP_KINDS = ("cheaper", "alternatives", "explanation")
# "And at Calabogie?" repeats these for another track.
LAP_KINDS = ("best_lap", "lap_progress", "part_effect")
GENERIC_CONCEPTS = frozenset({"part", "modification"})
CONTINUATION_PATTERN = re.compile(r"(and|what about|how about|what if|et|pis|qu en est il)\b")
ADVICE_KINDS = ("advice", "power_plan")


@dataclass(frozen=True)
class Intent:
    # None when the question was not understood.
    topic: Topic | None
    text: str = ""
    concepts: frozenset[str] = frozenset()
    has_subject: bool = False
    # A topic that matches almost as well, whose answer is given too.
    second_topic: Topic | None = None
    # A safety topic that may apply. Its text comes first, and the answer has no parts.
    warning_topic: Topic | None = None
    # True when the question may describe a danger in words that nothing recognized.
    needs_caution: bool = False
    # For a question that was not understood: the nearest topic, if it is near enough to quote.
    tentative_topic: Topic | None = None
    nearest_topics: tuple[Topic, ...] = ()
    budget_cents: int | None = None
    target: Target | None = None
    excluded_groups: frozenset[str] = frozenset()
    # False when the topic is too uncertain to recommend parts.
    allows_parts: bool = True
    follow_up: TopicKind | Literal["new_budget"] | None = None


def find_triggered_topic(ranking: Ranking) -> Topic | None:
    """A pattern overrides the scores, and so does a close match with an illegal request."""
    for topic in load_topics().values():
        if topic.matches_trigger(ranking.text):
            return topic
    for entry in ranking.scores:
        is_illegal = entry.topic.kind == "refusal" and entry.topic.id != "unrelated"
        if is_illegal and entry.score >= MIN_OVERRIDING_SCORE:
            return entry.topic
    return None


def names_subject(ranking: Ranking) -> bool:
    has_part = bool(ranking.subject_concepts - GENERIC_CONCEPTS)
    return has_part or not ranking.concepts.isdisjoint({"unrelated", "sound"})


def remove_implausible_topics(ranking: Ranking, goal: Goal) -> Ranking:
    """A question about a part is not small talk, and one with a budget asks for parts."""
    has_subject = names_subject(ranking)

    def is_plausible(entry: TopicScore) -> bool:
        topic = entry.topic
        if has_subject and topic.kind in ("small_talk", *FOLLOW_UP_KINDS):
            return False
        is_answerable = goal.budget_cents is None or bool(topic.part_groups)
        return is_answerable or entry.score >= MIN_OVERRIDING_SCORE

    scores = list(filter(is_plausible, ranking.scores))
    return replace(ranking, scores=scores) if len(scores) > 1 else ranking


def is_confident(ranking: Ranking, goal: Goal) -> bool:
    best = ranking.scores[0]
    if best.score >= MIN_CERTAIN_SCORE:
        return True
    if best.topic.kind == "refusal":
        # A question that names a car part is more likely misunderstood than unrelated.
        is_doubtful = best.topic.id == "unrelated" and bool(ranking.subject_concepts)
        return best.score >= MIN_REFUSAL_SCORE and not is_doubtful
    if ranking.subject_concepts or (goal.budget_cents is not None and ranking.concepts):
        return best.score >= MIN_SCORE
    has_known_words = ranking.known_word_fraction >= MIN_KNOWN_WORD_FRACTION
    return has_known_words and best.score >= MIN_SCORE_WITHOUT_SUBJECT


def names_platform(text: str) -> bool:
    patterns = (topic.platform_pattern for topic in load_topics().values())
    return any(pattern.search(text) for pattern in patterns if pattern)


def choose_topic(ranking: Ranking, goal: Goal) -> Topic | None:
    topics = load_topics()
    best_topic = ranking.scores[0].topic
    if triggered_topic := find_triggered_topic(ranking):
        return triggered_topic
    is_best_unrelated = best_topic.id == "unrelated"
    is_close_to_unrelated = is_best_unrelated or any(
        entry.topic.id == "unrelated" and entry.score >= MIN_OVERRIDING_SCORE
        for entry in ranking.scores
    )
    if "unrelated" in ranking.concepts and (is_close_to_unrelated or not ranking.is_automotive):
        return topics["unrelated"]
    if is_confident(ranking, goal):
        return best_topic
    if goal.target:
        return topics["more_power"]
    if goal.budget_cents is not None:
        is_related = best_topic.part_groups and ranking.subject_concepts
        return best_topic if is_related else topics["next_upgrade"]
    has_tentative_topic = choose_tentative_topic(ranking) is not None
    if names_platform(ranking.text) and not has_tentative_topic:
        return topics["weak_points"]
    is_familiar = bool(ranking.concepts) or ranking.known_word_fraction == 1 or has_tentative_topic
    is_about_car = ranking.is_automotive or (is_familiar and not is_best_unrelated)
    return None if is_about_car else topics["unrelated"]


def choose_second_topic(ranking: Ranking, topic: Topic | None) -> Topic | None:
    """Returns a plausible safety topic, a near tie, or the topic of a second named subject."""
    best, *others = ranking.scores
    if topic is not best.topic or topic.kind not in ADVICE_KINDS:
        return None
    min_safety_score = max(MIN_SAFETY_WARNING_SCORE, best.score - MAX_SAFETY_WARNING_GAP)
    for entry in others:
        if entry.topic.kind == "safety" and entry.score >= min_safety_score:
            return entry.topic
    second = others[0]
    if second.topic.kind not in (*ADVICE_KINDS, "safety") or not second.topic.is_suggestible:
        return None
    is_named = bool(second.topic.key_concepts & ranking.concepts - topic.key_concepts)
    is_second_subject = is_named and second.score >= MIN_SECOND_SUBJECT_SCORE
    is_near_tie = best.score - second.score <= MAX_SECOND_TOPIC_GAP
    return second.topic if is_second_subject or is_near_tie else None


def may_describe_danger(ranking: Ranking, goal: Goal, topic: Topic | None) -> bool:
    """No vocabulary lists every wording, so a question is harmless only on evidence that it is.

    That is a close match with a topic, or a request for a part, a method or a goal.
    """
    if topic is None or topic.kind in ("safety", "small_talk", *FOLLOW_UP_KINDS):
        return False
    is_request = goal.budget_cents is not None or goal.target or has_request_term(ranking.text)
    is_about_records = topic.kind not in (*ADVICE_KINDS, "weak_points", "refusal")
    min_score = MIN_RECORDS_SCORE_WITHOUT_CAUTION if is_about_records else MIN_SCORE_WITHOUT_CAUTION
    return not is_request and ranking.scores[0].score < min_score


def add_warning(intent: Intent) -> Intent:
    """Sets `warning_topic` from the hazard rules, or else from a second or tentative topic."""
    topic = intent.topic
    if topic and topic.kind == "safety":
        return intent
    candidates = (find_hazard_topic(intent.text), intent.second_topic, intent.tentative_topic)
    warning_topic = next((entry for entry in candidates if entry and entry.kind == "safety"), None)
    if warning_topic is None:
        return intent
    # A question that describes a symptom is about the car, and is not a follow-up.
    if topic and (topic.id == "unrelated" or topic.kind in ("small_talk", *FOLLOW_UP_KINDS)):
        topic = None
    return replace(
        intent, topic=topic, warning_topic=warning_topic, second_topic=None, tentative_topic=None
    )


def can_recommend_parts(ranking: Ranking, goal: Goal, second_topic: Topic | None) -> bool:
    """Without a goal, parts need a clear match, or a near tie between topics that share a group."""
    if goal.budget_cents is not None or goal.target is not None:
        return True
    best, second = ranking.scores[:2]
    is_near_tie = second_topic is not None and best.score - second.score <= MAX_SECOND_TOPIC_GAP
    has_shared_group = not set(best.topic.part_groups).isdisjoint(second.topic.part_groups)
    return best.score >= MIN_RECOMMENDATION_SCORE and (has_shared_group or not is_near_tie)


def choose_tentative_topic(ranking: Ranking) -> Topic | None:
    best = ranking.scores[0]
    is_quotable = best.topic.kind in (*ADVICE_KINDS, "safety") and best.topic.is_suggestible
    return best.topic if is_quotable and best.score >= MIN_TENTATIVE_SCORE else None


def interpret_first_question(question: str) -> Intent:
    goal = parse_goal(question)
    ranking = remove_implausible_topics(load_matcher().rank_topics(goal.subject), goal)
    topic = choose_topic(ranking, goal)
    second_topic = choose_second_topic(ranking, topic)
    nearest_topics = [
        entry.topic
        for entry in ranking.scores
        if entry.topic.kind not in ("refusal", *FOLLOW_UP_KINDS) and entry.topic.is_suggestible
    ]
    intent = Intent(
        topic=topic,
        text=ranking.text,
        concepts=ranking.concepts,
        has_subject=names_subject(ranking),
        second_topic=second_topic,
        needs_caution=may_describe_danger(ranking, goal, topic),
        tentative_topic=None if topic else choose_tentative_topic(ranking),
        nearest_topics=tuple(nearest_topics[:NEAREST_TOPIC_COUNT]),
        budget_cents=goal.budget_cents,
        target=goal.target,
        excluded_groups=find_excluded_groups(ranking.text),
        allows_parts=can_recommend_parts(ranking, goal, second_topic),
    )
    return add_warning(intent)


def interpret_question(question: str, previous_questions: Sequence[str] = ()) -> Intent:
    """The server keeps no conversation, so a follow-up interprets `previous_questions` again."""
    intent = interpret_first_question(question)
    kind = intent.topic.kind if intent.topic else None
    if kind == "safety" or intent.warning_topic:
        return intent
    is_short = len(intent.text.split()) <= MAX_FOLLOW_UP_WORD_COUNT
    is_new_budget = is_short and intent.budget_cents is not None and not intent.has_subject
    is_continuation = is_short and CONTINUATION_PATTERN.match(intent.text) is not None
    if not previous_questions or not (is_new_budget or is_continuation or kind in FOLLOW_UP_KINDS):
        return intent

    previous = interpret_question(previous_questions[-1], previous_questions[:-1])
    if previous.topic is None or previous.topic.kind in ("refusal", *FOLLOW_UP_KINDS):
        return intent
    if is_new_budget:
        return replace(previous, budget_cents=intent.budget_cents, follow_up="new_budget")
    if kind in FOLLOW_UP_KINDS:
        return replace(previous, follow_up=kind)
    if previous.topic.kind in LAP_KINDS and intent.concepts <= {"track"}:
        return replace(previous, text=intent.text)
    if kind in (None, "refusal") and not intent.has_subject:
        intent = interpret_first_question(f"{previous.text} {question}")
    if intent.budget_cents is None:
        return replace(intent, budget_cents=previous.budget_cents)
    return intent
