"""Sentences about the owner's build and about a recommended set of parts."""

from collections.abc import Collection, Sequence

from rennbuch.assistant.candidates import Candidate
from rennbuch.assistant.context import VehicleContext, list_occupied_groups
from rennbuch.assistant.schemas import AssistantBuildPart
from rennbuch.sync.records import PartState
from rennbuch.vehicles.build import Build

MAX_NAMED_PART_COUNT = 8


def format_part_names(context: VehicleContext, names: Sequence[str]) -> str:
    writer = context.writer
    items = [writer.highlight_text(name) for name in names[:MAX_NAMED_PART_COUNT]]
    if len(names) > len(items):
        items.append(writer.format_sentence("more_parts", count=len(names) - len(items)))
    return writer.format_list(items)


def describe_listed_parts(
    context: VehicleContext, state: PartState, groups: Collection[str] | None = None
) -> str:
    """Names the build's parts in `state`, optionally only those that fill one of `groups`."""
    names = [
        part.name
        for part in context.get_parts(state)
        if groups is None or not part.occupied_groups.isdisjoint(groups)
    ]
    if not names:
        return ""
    return context.writer.format_sentence(f"parts_{state}", parts=format_part_names(context, names))


def describe_imbalance(context: VehicleContext) -> str:
    if "added_power_on_stock_brakes" not in context.traits:
        return ""
    power = context.writer.format_power(context.build.power_delta_kw)
    return context.writer.format_sentence("stock_brakes", power=power)


def describe_unmet_requirement(
    context: VehicleContext, groups: Collection[str] | None = None
) -> str:
    """Names the first part on the build list, optionally among `groups`, that lacks another."""
    listed_groups = list_occupied_groups(context.listed_parts)
    for part in context.listed_parts:
        missing_groups = [group for group in part.required_groups if group not in listed_groups]
        related_groups = part.occupied_groups.union(missing_groups)
        if missing_groups and (groups is None or not related_groups.isdisjoint(groups)):
            return context.writer.format_sentence(
                "unmet_requirement",
                part=part.name,
                groups=context.writer.format_groups(missing_groups),
            )
    return ""


def calculate_total_cents(plan: Sequence[Candidate]) -> int:
    return sum(candidate.part.price_cents for candidate in plan)


def project_plan(context: VehicleContext, plan: Sequence[Candidate]) -> Build:
    """Returns the build with its purchased parts and `plan` installed."""
    added_groups = frozenset().union(*(candidate.occupied_groups for candidate in plan))
    kept_parts = [part for part in context.owned_parts if not part.occupied_groups & added_groups]
    added_parts = [
        AssistantBuildPart.model_construct(name=candidate.part.name_en, **candidate.part._asdict())
        for candidate in plan
    ]
    return context.create_build([*(part.data for part in kept_parts), *added_parts])


def describe_score_gain(context: VehicleContext, plan: Sequence[Candidate], build: Build) -> str:
    """Reports the score that rises most among the systems of the plan's parts."""
    before, after = context.build.calculate_system_scores(), build.calculate_system_scores()
    systems = [candidate.part.system for candidate in plan]
    system = max(systems, key=lambda system: after[system] - before[system])
    if after[system] <= before[system]:
        return ""
    counts_purchases = project_plan(context, []).calculate_system_scores()[system] != before[system]
    return context.writer.format_sentence(
        "resulting_score_with_purchases" if counts_purchases else "resulting_score",
        system=context.writer.format_sentence(f"system_{system}"),
        before=before[system],
        after=after[system],
    )


def describe_resulting_figures(context: VehicleContext, plan: Sequence[Candidate]) -> list[str]:
    writer, vehicle = context.writer, context.vehicle
    build = project_plan(context, plan)
    owned_build = project_plan(context, [])
    if build.power_delta_kw <= owned_build.power_delta_kw:
        return [describe_score_gain(context, plan, build)]
    counts_purchases = owned_build.power_delta_kw != context.build.power_delta_kw
    has_stock_brakes = all(part.system != "Braking" for part in build.parts)
    needs_brakes = has_stock_brakes and context.is_significant_gain(build.power_delta_kw)
    power = writer.format_power(vehicle.stock_power_kw + build.power_delta_kw)
    return [
        writer.format_sentence(
            "resulting_power_with_purchases" if counts_purchases else "resulting_power",
            power=writer.highlight_text(power),
            torque=writer.format_torque(vehicle.stock_torque_nm + build.torque_delta_nm),
        ),
        writer.format_sentence("plan_needs_brakes") if needs_brakes else "",
    ]


def describe_total(
    context: VehicleContext, plan: Sequence[Candidate], budget_cents: int | None
) -> str:
    writer = context.writer
    return writer.format_sentence(
        "total" if budget_cents is None else "total_within_budget",
        total=writer.format_money(calculate_total_cents(plan)),
        budget=writer.format_money(budget_cents or 0),
    )


def describe_plan(
    context: VehicleContext, plan: Sequence[Candidate], budget_cents: int | None
) -> list[str]:
    writer = context.writer
    names = [writer.get_part_name(candidate.part) for candidate in plan]
    sentences = [
        writer.format_sentence(
            "recommendation", vehicle=context.build.name, parts=format_part_names(context, names)
        ),
    ]
    explained_groups: set[str] = set()
    for candidate, name in zip(plan, names, strict=True):
        if not candidate.missing_groups <= explained_groups:
            explained_groups |= candidate.missing_groups | candidate.occupied_groups
            groups = writer.format_groups(sorted(candidate.missing_groups))
            sentences.append(writer.format_sentence("prerequisite", part=name, groups=groups))
        if candidate.replaced_parts:
            replaced = writer.format_list(part.name for part in candidate.replaced_parts)
            sentences.append(writer.format_sentence("replacement", part=name, replaced=replaced))
    return [
        *sentences,
        describe_total(context, plan, budget_cents),
        *describe_resulting_figures(context, plan),
    ]


def describe_effect(context: VehicleContext, candidate: Candidate) -> str:
    writer, part = context.writer, candidate.part
    effects = [
        f"{writer.format_sentence(f'attribute_{attribute}')} {delta:+}"
        for attribute, delta in sorted(part.attribute_deltas.items(), key=lambda item: -item[1])
    ]
    if part.power_delta_kw > 0:
        effects.insert(0, f"+{writer.format_power(part.power_delta_kw)}")
    return writer.format_sentence(
        "part_effect",
        part=writer.highlight_text(writer.get_part_name(part)),
        details=", ".join([writer.format_money(part.price_cents), *effects]),
    )


def describe_scores(context: VehicleContext) -> list[str]:
    writer = context.writer
    scores = context.build.calculate_system_scores()
    lowest_score = min(scores.values())
    if lowest_score == max(scores.values()):
        return [writer.format_sentence("equal_scores", score=lowest_score)]
    names = {system: writer.format_sentence(f"system_{system}") for system in scores}
    weakest_names = [names[system] for system in scores if scores[system] == lowest_score]
    other_scores = [
        f"{names[system]} {score}" for system, score in scores.items() if score > lowest_score
    ]
    return [
        writer.format_sentence(
            "weakest_system",
            systems=writer.format_names(weakest_names),
            score=lowest_score,
            other_scores=writer.format_list(other_scores),
        )
    ]
