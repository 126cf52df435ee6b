import pytest

from tests.assistant.factories import FLUID, STAGE_1, STAGE_2, ask_question, build_listed_part

OIL_REMINDER = {
    "type": "oil",
    "isOverdue": False,
    "remainingKm": 1609,
    "lastDate": "2026-05-01",
    "lastOdometerKm": 80_467,
}


def test_current_power_counts_installed_parts_only():
    parts = [build_listed_part(STAGE_1), build_listed_part(STAGE_2, "planned")]

    assert "makes 308 hp" in ask_question("how much power do I have", parts=parts).text


def test_planned_tune_replaces_the_installed_one_in_the_projection():
    parts = [build_listed_part(STAGE_1), build_listed_part(STAGE_2, "planned")]

    assert "would make 329 hp" in ask_question("how much power do I have", parts=parts).text


@pytest.mark.parametrize(
    ("units", "expected_text"),
    [
        ({"power": "hp", "torque": "lbFt"}, "268 hp and 280 lb-ft"),
        ({"power": "kW", "torque": "Nm"}, "200 kW (268 hp) and 380 Nm"),
    ],
)
def test_power_follows_the_units(units, expected_text):
    assert expected_text in ask_question("how much power do I have", displayUnits=units).text


def test_spending_adds_bought_parts_and_service():
    parts = [
        {"name": "Tune", "system": "Engine", "state": "removed", "priceCents": 80_000},
        {"name": "Fluid", "system": "Braking", "priceCents": 6000, "quantity": 2},
        {"name": "Wing", "system": "Chassis", "state": "planned", "priceCents": 150_000},
    ]

    reply = ask_question(
        "combien ai-je dépensé", locale="fr", parts=parts, serviceSpendingCents=32_999
    )

    assert "Vous avez dépensé 1 249,99 $" in reply.text


def test_spending_without_prices_gives_no_total():
    assert "no spending recorded" in ask_question("how much have I spent").text


def test_next_oil_change_follows_the_units():
    reply = ask_question(
        "when is my next oil change",
        serviceReminders=[OIL_REMINDER],
        displayUnits={"distance": "mi"},
    )

    assert reply.text == (
        "Your next oil change is due in 1,000 mi. The last one was on May 1, 2026, at 50,000 mi."
    )


def test_overdue_service_is_reported():
    reminder = OIL_REMINDER | {"isOverdue": True, "remainingKm": None, "dueDate": "2026-11-01"}

    reply = ask_question("is any service overdue", serviceReminders=[reminder])

    assert "overdue since November 1, 2026" in reply.text


def test_oil_question_is_not_answered_with_another_reminder():
    reminders = [OIL_REMINDER | {"type": "tires"}]

    reply = ask_question("when is my next oil change", serviceReminders=reminders)

    assert "tire" not in reply.text


def test_weakest_system_gets_parts_of_that_system():
    deltas = {"boost": 9, "flow": 9, "grip": 9, "roll": 9, "weight": 9}
    parts = [{"name": "Package", "system": "Engine", "attributeDeltas": deltas}]

    reply = ask_question("what is my weakest system", [STAGE_1, FLUID], parts=parts)

    assert reply.text.startswith("Your weakest score is 50 out of 100, for Braking.")
    assert reply.parts == [FLUID]


def test_stock_car_has_no_weakest_system():
    assert "All six systems score 50" in ask_question("what is my weakest system").text


def test_braces_in_a_part_name_stay_text():
    parts = [{"name": "{total} {0.__class__}", "system": "Engine"}]

    assert "{total} {0.__class__}" in ask_question("list my mods", parts=parts).text
