"""Answers that are computed from the owner's laps."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from itertools import islice

from rennbuch.assistant.answer import Answer
from rennbuch.assistant.context import ListedPart, VehicleContext
from rennbuch.assistant.features import STOP_WORDS
from rennbuch.assistant.intent import Intent
from rennbuch.assistant.knowledge import load_part_groups
from rennbuch.assistant.matcher import load_matcher
from rennbuch.assistant.schemas import BestLap, TrackDay, TrackSummary
from rennbuch.assistant.text import normalize_text

MAX_PARAGRAPH_COUNT = 4
MAX_COMPARED_PART_COUNT = 20
GENERIC_TRACK_WORDS = STOP_WORDS | {"circuit", "track", "piste", "park", "course", "full", "best"}
# These occur in part names and in questions, but name no part.
GENERIC_CONCEPTS = frozenset({"track", "street", "race", "part", "modification", "lap", "factory"})


def describe_track(context: VehicleContext, track: TrackSummary) -> str:
    writer = context.writer
    return writer.format_sentence(
        "single_lap" if track.lap_count == 1 else "best_lap",
        track=track.track_name,
        best=writer.highlight_text(writer.format_lap_time(track.best_lap.time_ms)),
        average=writer.format_lap_time(track.average_lap_ms),
        count=writer.format_number(track.lap_count),
    )


def describe_lap_setup(context: VehicleContext, lap: BestLap) -> str:
    writer = context.writer
    details = [writer.format_sentence(f"conditions_{lap.conditions}")]
    if lap.tire:
        details.append(writer.format_sentence("lap_tire", tire=lap.tire))
    if lap.pressures_kpa:
        pressures = writer.format_pressures(lap.pressures_kpa)
        details.append(writer.format_sentence("lap_pressures", pressures=pressures))
    return writer.format_sentence(
        "lap_details", date=writer.format_date(lap.date), details=", ".join(details)
    )


def find_named_tracks(context: VehicleContext, intent: Intent) -> Sequence[TrackSummary]:
    """Returns the tracks that share the most words with the question; all of them if none does."""
    words = set(intent.text.split()) - GENERIC_TRACK_WORDS
    tracks = context.request.track_summaries
    names = [" ".join([track.track_name, *track.track_aliases]) for track in tracks]
    counts = [len(words.intersection(normalize_text(name).split())) for name in names]
    return [track for track, count in zip(tracks, counts, strict=True) if count == max(counts)]


def find_named_parts(context: VehicleContext, intent: Intent) -> list[tuple[ListedPart, date]]:
    """Returns the dated installs that the question names, or all if it names none, newest first."""
    extractor = load_matcher().extractor

    def list_part_concepts(texts: Iterable[str]) -> frozenset[str]:
        concepts = extractor.list_concepts(normalize_text(" ".join(texts)))
        return extractor.automotive_concepts.intersection(concepts) - GENERIC_CONCEPTS

    groups = load_part_groups()
    named_concepts = intent.concepts & list_part_concepts(info.en for info in groups.values())
    matches = []
    for part in context.get_parts("installed"):
        labels = [groups[group].en for group in part.occupied_groups if group in groups]
        concepts = list_part_concepts([part.name, *labels, part.data.system])
        if part.data.installed_at and named_concepts <= concepts:
            matches.append((part, part.data.installed_at))
    return sorted(matches, key=lambda match: match[1], reverse=True)[:MAX_COMPARED_PART_COUNT]


def group_comparable_days(context: VehicleContext, intent: Intent) -> list[list[TrackDay]]:
    """Groups the days of the named tracks by track and conditions, each group oldest first."""
    track_names = {track.track_name for track in find_named_tracks(context, intent)}
    days_by_key = defaultdict(list)
    for day in sorted(context.request.track_days, key=lambda day: day.date):
        if day.track_name in track_names:
            days_by_key[day.track_name, day.conditions].append(day)
    return sorted(days_by_key.values(), key=lambda days: days[-1].date, reverse=True)


def describe_change(context: VehicleContext, before_ms: float, after_ms: float) -> str:
    writer = context.writer
    if after_ms == before_ms:
        return writer.format_sentence("time_unchanged")
    seconds = writer.format_number(abs(after_ms - before_ms) / 1000, "0.000")
    key = "time_gained" if after_ms < before_ms else "time_lost"
    return writer.highlight_text(writer.format_sentence(key, seconds=seconds))


def answer_best_lap(context: VehicleContext, intent: Intent) -> Answer | None:
    tracks = find_named_tracks(context, intent)[:MAX_PARAGRAPH_COUNT]
    paragraphs = [
        [describe_track(context, track), describe_lap_setup(context, track.best_lap)]
        for track in tracks
    ]
    return Answer(paragraphs) if paragraphs else None


def answer_lap_progress(context: VehicleContext, intent: Intent) -> Answer | None:
    writer, all_days = context.writer, context.request.track_days
    if not all_days:
        return None
    last_day = max(all_days, key=lambda day: day.date)
    summary = writer.format_sentence(
        "track_day_count",
        count=len({day.date for day in all_days}),
        track=last_day.track_name,
        date=writer.format_date(last_day.date),
    )
    comparisons = [
        writer.format_sentence(
            "lap_progress",
            track=days[0].track_name,
            conditions=writer.format_sentence(f"conditions_{days[0].conditions}"),
            first=writer.format_lap_time(days[0].best_lap_ms),
            first_date=writer.format_date(days[0].date),
            last=writer.format_lap_time(days[-1].best_lap_ms),
            last_date=writer.format_date(days[-1].date),
            change=describe_change(context, days[0].best_lap_ms, days[-1].best_lap_ms),
        )
        for days in group_comparable_days(context, intent)
        if len(days) > 1
    ]
    return Answer([[text] for text in (*comparisons[:MAX_PARAGRAPH_COUNT], summary)])


def compare_laps(
    context: VehicleContext, part: ListedPart, installed_at: date, days: Sequence[TrackDay]
) -> str:
    writer = context.writer
    before_ms = min((day.best_lap_ms for day in days if day.date < installed_at), default=None)
    after_ms = min((day.best_lap_ms for day in days if day.date >= installed_at), default=None)
    if before_ms is None or after_ms is None:
        return ""
    return writer.format_sentence(
        "before_and_after",
        part=part.name,
        track=days[0].track_name,
        conditions=writer.format_sentence(f"conditions_{days[0].conditions}"),
        before=writer.format_lap_time(before_ms),
        after=writer.format_lap_time(after_ms),
        change=describe_change(context, before_ms, after_ms),
    )


def answer_part_effect(context: VehicleContext, intent: Intent) -> Answer | None:
    day_groups = group_comparable_days(context, intent)
    comparisons = (
        compare_laps(context, part, installed_at, days)
        for part, installed_at in find_named_parts(context, intent)
        for days in day_groups
    )
    paragraphs = [[text] for text in islice(filter(None, comparisons), MAX_PARAGRAPH_COUNT)]
    if not paragraphs:
        return None
    return Answer([*paragraphs, [context.writer.format_sentence("comparison_caveat")]])


def describe_usage(context: VehicleContext, part: ListedPart, installed_at: date) -> list[str]:
    writer = context.writer
    days = [day for day in context.request.track_days if day.date >= installed_at]
    sentences = [
        writer.format_sentence(
            "part_usage",
            part=writer.highlight_text(part.name),
            date=writer.format_date(installed_at),
            day_count=len({day.date for day in days}),
            lap_count=writer.format_number(sum(day.lap_count for day in days)),
        )
    ]
    start_km, current_km = part.data.installed_odo_km, context.vehicle.odometer_km
    if start_km and current_km > start_km:
        distance = writer.format_distance(current_km - start_km)
        sentences.append(writer.format_sentence("part_distance", distance=distance))
    return sentences


def answer_part_usage(context: VehicleContext, intent: Intent) -> Answer | None:
    installs = find_named_parts(context, intent)[:MAX_PARAGRAPH_COUNT]
    paragraphs = [describe_usage(context, part, installed_at) for part, installed_at in installs]
    return Answer(paragraphs) if paragraphs else None
