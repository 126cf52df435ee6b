"""Produces the reply to a request. Pure and CPU-bound: it does no I/O."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from rennbuch.assistant.advice import Advisor
from rennbuch.assistant.answer import Answer
from rennbuch.assistant.context import VehicleContext
from rennbuch.assistant.garage_answers import GARAGE_ANSWER_FUNCTIONS
from rennbuch.assistant.intent import Intent, interpret_question
from rennbuch.assistant.knowledge import Topic, load_topics
from rennbuch.assistant.schemas import AssistantRequest
from rennbuch.assistant.topic_text import (
    describe_topic,
    find_excluding_trait,
    find_weak_points_topic,
)
from rennbuch.assistant.writer import NO_BREAK_SPACE
from rennbuch.catalog.service import FittingPart

# A line must not break before a French colon or inside guillemets.
FRENCH_SPACE_PATTERN = re.compile(r" (?=[:»])|(?<=«) ")
ADVICE_KINDS = ("advice", "power_plan", "weakest_system")
DEFAULT_SUGGESTION_IDS = ("next_upgrade", "first_track_day", "weak_points")


@dataclass(frozen=True)
class Reply:
    text: str
    parts: Sequence[FittingPart]
    highlights: list[str]
    suggestions: list[str]
    topic_ids: list[str]


def answer_topic(context: VehicleContext, intent: Intent, topic: Topic) -> Answer:
    if topic.kind in ADVICE_KINDS:
        return Advisor(context, intent, topic).answer_question()
    if topic.kind == "weak_points":
        topic = find_weak_points_topic(context, intent) or topic
    compute_answer = GARAGE_ANSWER_FUNCTIONS.get(topic.kind)
    computed_answer = compute_answer(context, intent) if compute_answer else None
    return computed_answer or Answer([describe_topic(context, topic, intent)])


def list_suggested_topics(context: VehicleContext, intent: Intent, answer: Answer) -> list[Topic]:
    topics = load_topics()
    if intent.topic is None:
        return [
            topic for topic in intent.nearest_topics if not find_excluding_trait(context, topic)
        ]
    if answer.parts:
        return [topics["cheaper"], topics["explanation"], topics["alternatives"]]
    if intent.topic.kind in ("refusal", "small_talk"):
        return [topics[topic_id] for topic_id in DEFAULT_SUGGESTION_IDS]
    return []


def describe_uncertainty(context: VehicleContext, intent: Intent, titles: Sequence[str]) -> str:
    """Lists the nearest topics' `titles`, and quotes the tentative topic without any part."""
    writer, topic = context.writer, intent.tentative_topic
    heading = writer.format_sentence("unsure_with_topics" if titles else "unsure")
    paragraphs = [["\n• ".join([heading, *titles])]]
    if topic and not find_excluding_trait(context, topic):
        introduction = writer.format_sentence("tentative_answer")
        paragraphs.append([introduction, *describe_topic(context, topic, intent)])
    return Answer(paragraphs).format_text()


def describe_warning(context: VehicleContext, intent: Intent, topic: Topic) -> str:
    title = topic.get_text(context.writer.locale).title
    condition = context.writer.format_sentence("possible_danger", title=title)
    return Answer([[condition, *describe_topic(context, topic, intent)]]).format_text()


def compose_reply(request: AssistantRequest, fitting_parts: Sequence[FittingPart]) -> Reply:
    context = VehicleContext(request, fitting_parts)
    writer = context.writer
    previous_questions = [exchange.question for exchange in request.previous_exchanges]
    intent = interpret_question(request.text, previous_questions)
    answer = answer_topic(context, intent, intent.topic) if intent.topic else Answer([])
    suggestions = [
        topic.get_text(request.locale).title
        for topic in list_suggested_topics(context, intent, answer)
    ]
    text = answer.format_text()
    if intent.topic is None:
        text = describe_uncertainty(context, intent, suggestions)
    if intent.warning_topic:
        text = f"{describe_warning(context, intent, intent.warning_topic)}\n\n{text}"
    elif intent.needs_caution and intent.follow_up is None:
        text = f"{writer.format_sentence('caution')}\n\n{text}"
    if request.locale == "fr":
        text = FRENCH_SPACE_PATTERN.sub(NO_BREAK_SPACE, text)
    topics = (intent.topic, intent.second_topic, intent.warning_topic)
    return Reply(
        text=text,
        parts=answer.parts,
        highlights=[passage for passage in dict.fromkeys(writer.highlights) if passage in text],
        suggestions=suggestions,
        topic_ids=[topic.id for topic in topics if topic],
    )
