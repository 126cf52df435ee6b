import pytest
from hypothesis import given
from hypothesis import strategies as st

from rennbuch.assistant.goals import parse_goal


@pytest.mark.parametrize(
    ("question", "expected_cents"),
    [
        ("I have $1,500.", 150_000),
        ("max 1500$", 150_000),
        ("budget de 1\u202f249,99\u00a0$", 124_999),
        ("$2.5k for suspension", 250_000),
        ("4k to spend", 400_000),
        ("3k for brakes and tires", 300_000),
        ("two grand tops", 200_000),
        ("fifteen hundred bucks", 150_000),
        ("deux mille cinq cents dollars", 250_000),
        ("j'ai 800 piasses", 80_000),
        ("pads under 400?", 40_000),
        ("my budget is 2000", 200_000),
        ("between $1,000 and $2,000", 200_000),
        ("stage 2 500$", 50_000),
        ("brakes for my m3 900$", 90_000),
        ("I already spent $3,000 and have $400 left", 40_000),
        ("I have $0", 0),
        ("understeers, got 500", 50_000),
        ("2500 and I want it faster", 250_000),
        ("coilovers, 1800", 180_000),
        ("springs, 350", 35_000),
        ("what does 1000 get me", 100_000),
        ("2k ish for suspension", 200_000),
        ("je veux pas mettre plus que 700", 70_000),
        ("brakes with an 1100 cap", 110_000),
        ("is 400 hp under 2k possible?", 200_000),
        ("des pads en bas de 500", 50_000),
        ("jai 600 pour les freins", 60_000),
        ("is a tune worth it? I have $800", 80_000),
        ("is a tune worth it with a $800 budget", 80_000),
        ("quoted $3,000 for a big brake kit, what can I get under $900?", 90_000),
    ],
)
def test_budget_is_parsed(question, expected_cents):
    assert parse_goal(question).budget_cents == expected_cents


@pytest.mark.parametrize(
    "question",
    [
        "it misfires at 5500",
        "nothing happens under 3000 rpm",
        "I have 80k km on it",
        "I have 120,000 on the odometer",
        "tires for a 2019",
        "I want 400 hp",
        "my power goal, 450",
        "laggy under 3000",
        "pads for 997",
        "coilovers for 550i",
        "oil change every 5000",
        "coilovers for my 2000 Boxster",
        "I have 300 whp and want more",
        "I have 30000 on the clock",
        "it hesitates around 5k to 6k rpm",
        "I paid $900 for this tune",
    ],
)
def test_other_number_is_not_a_budget(question):
    assert parse_goal(question).budget_cents is None


@pytest.mark.parametrize(
    ("question", "expected_quantity", "expected_value", "is_increase"),
    [
        ("400hp", "power", 298.3, False),
        ("450 crank hp", "power", 335.6, False),
        ("de 300 à 400 chevaux", "power", 298.3, False),
        ("300 kW", "power", 300, False),
        ("add 50 hp", "power", 37.3, True),
        ("50 forces de plus", "power", 37.3, True),
        ("400 lb-ft", "torque", 542.3, False),
    ],
)
def test_target_is_converted_to_metric(question, expected_quantity, expected_value, is_increase):
    target = parse_goal(question).target

    assert (target.quantity, round(target.value, 1), target.is_increase) == (
        expected_quantity,
        expected_value,
        is_increase,
    )


@pytest.mark.parametrize(
    "question",
    [
        "is it worth $300?",
        "is a $300 catch can worth it",
        "the shop is charging $1,200 for pads, fair price?",
        "un short shifter à 400 $ ça vaut tu la peine",
    ],
)
def test_quoted_price_is_not_a_budget(question):
    assert parse_goal(question).budget_cents is None


def test_current_power_is_not_a_target():
    assert parse_goal("I have 350 hp, how do I get more?").target is None


@given(st.integers(1, 999_999), st.sampled_from(["${}", "{}$", "{} $"]), st.sampled_from(", "))
def test_amount_is_parsed_in_any_notation(dollars, template, separator):
    amount = template.format(f"{dollars:,}".replace(",", separator))

    assert parse_goal(f"brakes, {amount} please").budget_cents == dollars * 100


@given(st.text("0123456789$k ,.hp+mille cent", max_size=40))
def test_budget_is_never_negative(text):
    assert (parse_goal(text).budget_cents or 0) >= 0
