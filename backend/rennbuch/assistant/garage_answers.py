"""Answers that are computed from the owner's own records."""

from collections.abc import Callable, Sequence

from rennbuch.assistant.answer import Answer
from rennbuch.assistant.context import VehicleContext
from rennbuch.assistant.intent import Intent
from rennbuch.assistant.knowledge import TopicKind
from rennbuch.assistant.lap_answers import (
    answer_best_lap,
    answer_lap_progress,
    answer_part_effect,
    answer_part_usage,
)
from rennbuch.assistant.remarks import (
    describe_imbalance,
    describe_listed_parts,
    describe_unmet_requirement,
)
from rennbuch.assistant.schemas import ServiceReminder
from rennbuch.sync.records import BuildPartData, ServiceType
from rennbuch.systems import SYSTEM_ATTRIBUTES

SERVICE_TYPES_BY_CONCEPT: dict[str, ServiceType] = {
    "oil": "oil",
    "oil_change": "oil",
    "brake": "brakes",
    "tire": "tires",
    "inspection": "inspection",
}

# Returns None when the records hold nothing to compute from; the topic's own text then applies.
GarageAnswerFunction = Callable[[VehicleContext, Intent], Answer | None]


def sum_prices(parts: Sequence[BuildPartData]) -> int:
    return sum((part.price_cents or 0) * part.quantity for part in parts)


def describe_system_spending(context: VehicleContext, parts: Sequence[BuildPartData]) -> str:
    writer = context.writer
    totals = [
        f"{writer.format_sentence(f'system_{system}')} {writer.format_money(cents)}"
        for system in SYSTEM_ATTRIBUTES
        if (cents := sum_prices([part for part in parts if part.system == system]))
    ]
    return writer.format_sentence("spending_by_system", totals=writer.format_list(totals))


def answer_spending(context: VehicleContext, intent: Intent) -> Answer | None:
    writer, request = context.writer, context.request
    bought_parts = [part for part in request.parts if part.state != "planned"]
    parts_cents = sum_prices(bought_parts)
    planned_cents = sum_prices([part for part in request.parts if part.state == "planned"])
    total_cents = parts_cents + request.service_spending_cents
    if total_cents + planned_cents == 0:
        return None
    sentences = [
        writer.format_sentence(
            "spending",
            total=writer.highlight_text(writer.format_money(total_cents)),
            parts=writer.format_money(parts_cents),
            service=writer.format_money(request.service_spending_cents),
        )
    ]
    if parts_cents:
        sentences.append(describe_system_spending(context, bought_parts))
    if planned_cents:
        planned_total = writer.format_money(planned_cents)
        sentences.append(writer.format_sentence("planned_spending", total=planned_total))
    if unpriced_count := sum(part.price_cents is None for part in bought_parts):
        sentences.append(writer.format_sentence("unpriced_parts", count=unpriced_count))
    return Answer([sentences])


def describe_reminder(context: VehicleContext, reminder: ServiceReminder) -> str:
    writer = context.writer
    status = "overdue" if reminder.is_overdue else "due"
    if reminder.remaining_km is not None:
        key, limit = f"{status}_distance", writer.format_distance(abs(reminder.remaining_km))
    elif reminder.due_date is not None:
        key, limit = f"{status}_date", writer.format_date(reminder.due_date)
    else:
        return ""
    service = writer.format_sentence(f"service_{reminder.type}")
    return writer.format_sentence(key, service=service, limit=writer.highlight_text(limit))


def describe_last_service(context: VehicleContext, reminder: ServiceReminder) -> str:
    writer = context.writer
    return writer.format_sentence(
        "last_service_with_odometer" if reminder.last_odometer_km else "last_service",
        date=writer.format_date(reminder.last_date),
        odometer=writer.format_distance(reminder.last_odometer_km or 0),
    )


def answer_next_service(context: VehicleContext, intent: Intent) -> Answer | None:
    asked_types = {SERVICE_TYPES_BY_CONCEPT.get(concept) for concept in intent.concepts} - {None}
    paragraphs = [
        [describe_reminder(context, reminder), describe_last_service(context, reminder)]
        for reminder in context.request.service_reminders
        if not asked_types or reminder.type in asked_types
    ]
    return Answer(paragraphs) if paragraphs else None


def answer_current_power(context: VehicleContext, intent: Intent) -> Answer:
    writer, vehicle, build = context.writer, context.vehicle, context.build
    is_stock = build.power_delta_kw == 0 and build.torque_delta_nm == 0
    sentences = [
        writer.format_sentence(
            "stock_power" if is_stock else "current_power",
            vehicle=build.name,
            power=writer.highlight_text(
                writer.format_power(vehicle.stock_power_kw + build.power_delta_kw)
            ),
            torque=writer.format_torque(vehicle.stock_torque_nm + build.torque_delta_nm),
            stock_power=writer.format_power(vehicle.stock_power_kw),
            stock_torque=writer.format_torque(vehicle.stock_torque_nm),
        )
    ]
    future_parts = context.project_parts("purchased", "planned")
    future_build = context.create_build(part.data for part in future_parts)
    if future_build.power_delta_kw != build.power_delta_kw:
        power = writer.format_power(vehicle.stock_power_kw + future_build.power_delta_kw)
        sentences.append(writer.format_sentence("planned_power", power=power))
    caveat = "" if is_stock else writer.format_sentence("power_caveat")
    return Answer([sentences, [caveat, describe_imbalance(context)]])


def answer_build_summary(context: VehicleContext, intent: Intent) -> Answer | None:
    if not context.listed_parts:
        return None
    return Answer(
        [
            [describe_listed_parts(context, "installed")],
            [describe_listed_parts(context, "purchased")],
            [describe_listed_parts(context, "planned")],
            [describe_unmet_requirement(context), describe_imbalance(context)],
        ]
    )


GARAGE_ANSWER_FUNCTIONS: dict[TopicKind, GarageAnswerFunction] = {
    "best_lap": answer_best_lap,
    "lap_progress": answer_lap_progress,
    "part_effect": answer_part_effect,
    "part_usage": answer_part_usage,
    "spending": answer_spending,
    "next_service": answer_next_service,
    "current_power": answer_current_power,
    "build_summary": answer_build_summary,
}
