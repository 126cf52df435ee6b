"""Answers that recommend parts: for a topic, a power target or the weakest system."""

from collections.abc import Sequence
from dataclasses import dataclass

from rennbuch.assistant.answer import Answer
from rennbuch.assistant.candidates import Candidate, get_power_kw, get_torque_nm, list_candidates
from rennbuch.assistant.context import VehicleContext
from rennbuch.assistant.goals import Target
from rennbuch.assistant.intent import Intent
from rennbuch.assistant.knowledge import Topic
from rennbuch.assistant.recommendations import (
    Need,
    choose_by_attribute,
    choose_by_group,
    choose_for_gain,
)
from rennbuch.assistant.remarks import (
    calculate_total_cents,
    describe_effect,
    describe_listed_parts,
    describe_plan,
    describe_resulting_figures,
    describe_scores,
    describe_total,
    describe_unmet_requirement,
    project_plan,
)
from rennbuch.assistant.topic_text import describe_topic, get_part_groups
from rennbuch.systems import SYSTEM_ATTRIBUTES

# "Cheaper" first tries a clear saving, then any saving.
CHEAPER_PRICE_FRACTION = 0.7
# A target is reached when the displayed figure, which is rounded, reaches it.
TARGET_TOLERANCE = 0.3


@dataclass(frozen=True)
class Advisor:
    context: VehicleContext
    intent: Intent
    topic: Topic

    def get_need(self) -> Need:
        topic = self.topic
        if not self.intent.allows_parts and topic.kind != "weakest_system":
            return Need()
        if topic.kind == "weakest_system":
            scores = self.context.build.calculate_system_scores()
            if len(set(scores.values())) == 1:
                return Need()
            return Need(attributes=SYSTEM_ATTRIBUTES[min(scores, key=scores.__getitem__)])
        groups = get_part_groups(self.context, topic)
        counts_power = topic.build_context == "power"
        return Need(groups, topic.attributes if groups else (), topic.preferred_names, counts_power)

    def get_target(self) -> Target | None:
        is_planning = self.topic.kind == "power_plan" and self.intent.follow_up != "alternatives"
        return self.intent.target if is_planning else None

    def calculate_shortfall(self, target: Target, plan: Sequence[Candidate]) -> float:
        """Returns the kW or Nm by which the owned parts and `plan` miss `target`."""
        vehicle, current = self.context.vehicle, self.context.build
        projected = project_plan(self.context, plan)
        stock, current_delta, projected_delta = (
            (vehicle.stock_power_kw, current.power_delta_kw, projected.power_delta_kw)
            if target.quantity == "power"
            else (vehicle.stock_torque_nm, current.torque_delta_nm, projected.torque_delta_nm)
        )
        required_delta = (
            current_delta + target.value if target.is_increase else target.value - stock
        )
        return required_delta - projected_delta

    def choose_parts(
        self, candidates: Sequence[Candidate], budget_cents: int | None
    ) -> list[Candidate]:
        need, target = self.get_need(), self.get_target()
        excluded_groups = self.intent.excluded_groups
        candidates = [entry for entry in candidates if entry.group not in excluded_groups]
        if target:
            required_gain = self.calculate_shortfall(target, []) - TARGET_TOLERANCE
            get_benefit = get_power_kw if target.quantity == "power" else get_torque_nm
            if required_gain <= 0:
                return []
            return choose_for_gain(get_benefit, candidates, budget_cents, required_gain)
        if self.topic.kind == "power_plan" and budget_cents is not None:
            return choose_for_gain(get_power_kw, candidates, budget_cents, None)
        plan = choose_by_group(need, candidates, budget_cents)
        if plan or not self.context.owned_groups.isdisjoint(need.groups[:1]):
            return plan
        return choose_by_attribute(need, candidates, budget_cents)

    def describe_target(self, target: Target, plan: Sequence[Candidate]) -> list[str]:
        writer = self.context.writer
        format_value = writer.format_power if target.quantity == "power" else writer.format_torque
        shortfall = self.calculate_shortfall(target, plan)
        if shortfall <= TARGET_TOLERANCE:
            key = "target_reached" if plan else "target_already_reached"
        else:
            has_budget = self.intent.budget_cents is not None or self.intent.follow_up == "cheaper"
            key = "target_over_budget" if has_budget else "target_unreachable"
        value = ("+" if target.is_increase else "") + format_value(target.value)
        return [
            writer.format_sentence(key, target=value, shortfall=format_value(shortfall)),
            writer.format_sentence("wheel_power") if target.is_at_wheels else "",
        ]

    def describe_empty_plan(self, candidates: Sequence[Candidate]) -> str:
        context, writer, need = self.context, self.context.writer, self.get_need()
        budget_cents = self.intent.budget_cents
        if not need.groups or self.get_target():
            return ""
        if not context.fitting_parts:
            return writer.format_sentence("no_fitment")
        if budget_cents is not None and (plan := self.choose_parts(candidates, None)):
            return writer.format_sentence(
                "nothing_within_budget",
                budget=writer.format_money(budget_cents),
                total=writer.format_money(calculate_total_cents(plan)),
            )
        is_covered = not context.owned_groups.isdisjoint(need.groups)
        return "" if is_covered else writer.format_sentence("nothing_in_stock")

    def compose_answer(
        self, introduction: Sequence[Sequence[str]], plan: Sequence[Candidate], empty_text: str = ""
    ) -> Answer:
        context, groups, target = self.context, self.get_need().groups, self.get_target()
        planned_groups = {group for candidate in plan for group in candidate.occupied_groups}
        is_repeated = self.intent.follow_up is not None
        build_remarks = [
            describe_listed_parts(context, "installed", groups),
            describe_listed_parts(context, "purchased", groups),
            describe_listed_parts(context, "planned", planned_groups),
            describe_unmet_requirement(context, groups),
        ]
        return Answer(
            paragraphs=[
                *introduction,
                [] if is_repeated else build_remarks,
                [
                    *(self.describe_target(target, plan) if target else []),
                    *(describe_plan(context, plan, self.intent.budget_cents) if plan else []),
                    empty_text,
                ],
            ],
            parts=[candidate.part for candidate in plan],
        )

    def answer_cheaper(self, previous_total_cents: int) -> Answer:
        writer, candidates = self.context.writer, list_candidates(self.context)
        for limit in (int(previous_total_cents * CHEAPER_PRICE_FRACTION), previous_total_cents - 1):
            budget_cents = self.intent.budget_cents
            plan = self.choose_parts(candidates, min(limit, budget_cents or limit))
            if plan:
                saving = writer.format_money(previous_total_cents - calculate_total_cents(plan))
                return self.compose_answer(
                    [[writer.format_sentence("saving", saving=saving)]], plan
                )
        return Answer([[writer.format_sentence("nothing_cheaper")]])

    def answer_alternatives(self) -> Answer:
        exchanges = self.context.request.previous_exchanges
        shown_ids = {part_id for exchange in exchanges for part_id in exchange.part_ids}
        plan = self.choose_parts(list_candidates(self.context, shown_ids), self.intent.budget_cents)
        if not plan:
            return Answer([[self.context.writer.format_sentence("no_alternatives")]])
        return self.compose_answer([], plan)

    def explain_plan(self, plan: Sequence[Candidate]) -> Answer:
        context = self.context
        effects = "\n".join(describe_effect(context, candidate) for candidate in plan)
        summary = [describe_total(context, plan, None), *describe_resulting_figures(context, plan)]
        return Answer([[effects], summary], [candidate.part for candidate in plan])

    def answer_question(self) -> Answer:
        context, intent = self.context, self.intent
        if intent.warning_topic:
            return Answer(self.write_introduction())
        need = self.get_need()
        candidates = list_candidates(context) if need.groups or need.attributes else []
        previous_plan = list_previous_plan(context, candidates) if intent.follow_up else []
        if intent.follow_up == "cheaper" and previous_plan:
            return self.answer_cheaper(calculate_total_cents(previous_plan))
        if intent.follow_up == "cheaper":
            return Answer([[context.writer.format_sentence("nothing_cheaper")]])
        if intent.follow_up == "alternatives":
            return self.answer_alternatives()
        if intent.follow_up == "explanation" and previous_plan:
            return self.explain_plan(previous_plan)
        plan = self.choose_parts(candidates, intent.budget_cents)
        empty_text = "" if plan else self.describe_empty_plan(candidates)
        is_repeated = intent.follow_up == "new_budget" and bool(need.groups)
        introduction = [] if is_repeated else self.write_introduction()
        return self.compose_answer(introduction, plan, empty_text)

    def write_introduction(self) -> list[list[str]]:
        if self.topic.kind == "weakest_system":
            return [describe_scores(self.context)]
        topics = filter(None, (self.topic, self.intent.second_topic))
        return [describe_topic(self.context, topic, self.intent) for topic in topics]


def list_previous_plan(context: VehicleContext, candidates: Sequence[Candidate]) -> list[Candidate]:
    """Returns the parts of the latest recommendation that can still be recommended."""
    exchanges = context.request.previous_exchanges
    part_ids = exchanges[-1].part_ids if exchanges else []
    candidates_by_id = {str(candidate.part.id): candidate for candidate in candidates}
    return [
        candidates_by_id[part_id]
        for part_id in dict.fromkeys(part_ids)
        if part_id in candidates_by_id
    ]
