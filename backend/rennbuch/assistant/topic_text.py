"""Adapts a topic's text and part groups to the vehicle."""

from collections.abc import Sequence

from rennbuch.assistant.context import VehicleContext
from rennbuch.assistant.garage_answers import describe_reminder
from rennbuch.assistant.intent import Intent
from rennbuch.assistant.knowledge import Topic, Trait, Variant, load_topics
from rennbuch.assistant.lap_answers import describe_track, find_named_tracks
from rennbuch.assistant.remarks import describe_imbalance

FUEL_TRAITS: tuple[Trait, ...] = ("electric", "diesel", "gasoline")
ASPIRATION_TRAITS: tuple[Trait, ...] = ("electric", "natural", "supercharged", "turbo")


def find_variant(context: VehicleContext, topic: Topic) -> Variant | None:
    return next((variant for variant in topic.variants if variant.when & context.traits), None)


def find_excluding_trait(context: VehicleContext, topic: Topic) -> Trait | None:
    """Returns the trait, such as "natural" for a turbo topic, that rules the topic out."""
    if not topic.applies_to or topic.applies_to & context.traits:
        return None
    related_traits = ASPIRATION_TRAITS if topic.applies_to.isdisjoint(FUEL_TRAITS) else FUEL_TRAITS
    return next((trait for trait in related_traits if trait in context.traits), None)


def get_part_groups(context: VehicleContext, topic: Topic) -> Sequence[str]:
    if find_excluding_trait(context, topic):
        return ()
    variant = find_variant(context, topic)
    return variant.part_groups if variant and variant.part_groups else topic.part_groups


def matches_engine(context: VehicleContext, topic: Topic) -> bool:
    pattern = topic.engine_pattern
    engine_codes = [trim.engine_code for trim in context.trims]
    return bool(pattern and engine_codes and all(map(pattern.search, engine_codes)))


def find_weak_points_topic(context: VehicleContext, intent: Intent) -> Topic | None:
    """Returns the topic of the platform that the question names, or else of the owner's engine."""
    topics = load_topics().values()
    own_topics = [topic for topic in topics if matches_engine(context, topic)]
    named_topics = [
        topic
        for topic in (*own_topics, *topics)
        if topic.platform_pattern and topic.platform_pattern.search(intent.text)
    ]
    return next(iter(named_topics or own_topics), None)


def describe_applicability(context: VehicleContext, topic: Topic) -> str:
    writer, vehicle = context.writer, context.build.name
    if trait := find_excluding_trait(context, topic):
        return writer.format_sentence(f"not_applicable_{trait}", vehicle=vehicle)
    if topic.engine_pattern and context.trims and not matches_engine(context, topic):
        engine = context.trims[0].engine_code
        return writer.format_sentence("other_engine", vehicle=vehicle, engine=engine)
    return ""


def describe_build_context(context: VehicleContext, topic: Topic, intent: Intent) -> list[str]:
    if topic.build_context == "brakes":
        return [describe_imbalance(context)]
    if topic.build_context == "weak_points":
        engine_topic = find_weak_points_topic(context, intent)
        return [engine_topic.get_text(context.writer.locale).answer] if engine_topic else []
    if topic.build_context == "laps":
        return [describe_track(context, track) for track in find_named_tracks(context, intent)[:1]]
    return [
        describe_reminder(context, reminder)
        for reminder in context.request.service_reminders
        if topic.build_context == reminder.type
    ]


def describe_topic(context: VehicleContext, topic: Topic, intent: Intent) -> list[str]:
    locale = context.writer.locale
    variant = find_variant(context, topic)
    notes = () if find_excluding_trait(context, topic) else topic.notes
    texts = [
        variant.get_text(locale) if variant else topic.get_text(locale).answer,
        *(note.get_text(locale) for note in notes if note.when & context.traits),
    ]
    return [
        describe_applicability(context, topic),
        *map(context.writer.convert_figures, texts),
        *describe_build_context(context, topic, intent),
    ]
