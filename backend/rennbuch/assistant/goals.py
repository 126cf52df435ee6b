"""Extracts the budget and the power or torque target from a question."""

import re
from dataclasses import dataclass
from typing import Literal

from rennbuch.assistant.text import fold_text
from rennbuch.assistant.units import convert_to_metric

SMALL_NUMBER_WORDS = {
    **dict.fromkeys(("a", "one", "un"), 1),
    **dict.fromkeys(("two", "deux", "a couple", "a couple of"), 2),
    **dict.fromkeys(("three", "trois"), 3),
    **dict.fromkeys(("four", "quatre"), 4),
    **dict.fromkeys(("five", "cinq"), 5),
    "six": 6,
    **dict.fromkeys(("seven", "sept"), 7),
    **dict.fromkeys(("eight", "huit"), 8),
    **dict.fromkeys(("nine", "neuf"), 9),
    **dict.fromkeys(("ten", "dix"), 10),
    **dict.fromkeys(("twelve", "douze"), 12),
    **dict.fromkeys(("fifteen", "quinze"), 15),
    **dict.fromkeys(("twenty", "vingt"), 20),
}
SMALL_NUMBER = "|".join(SMALL_NUMBER_WORDS)
SPELLED_AMOUNT_PATTERN = re.compile(
    rf"\b(?=(?:(?:{SMALL_NUMBER}) )?mille\b|(?:{SMALL_NUMBER}) (?:thousand|grand|hundred|cent))"
    rf"(?:(?:(?P<thousands>{SMALL_NUMBER}) )?(?P<thousand_word>thousand|grand|mille)\b)?"
    rf"(?: ?(?P<hundreds>{SMALL_NUMBER}) (?:hundred|cents?)\b)?"
)

# Joined, so that "stage 2 500$" is not read as 2,500.
STAGE_PATTERN = re.compile(r"\b(?:stage|stg) ([123])\b")
NUMBER = (
    r"(?<![\w.,])(?P<integer>[1-9]\d{1,2}(?:[ ,.']\d{3})|[1-9](?:[ ,.']\d{3}){1,2}|\d{1,7})"
    r"(?:[.,](?P<fraction>\d{1,2}))?(?!\d)(?P<multiplier> ?(?:k|grand|thousand|mille)(?:ish)?\b)?"
)
CURRENCY = r"\$|(?:dollars?|bucks|cad|piasses?|piastres?|balles)\b"
AMOUNT_PATTERN = re.compile(rf"(?P<prefix>\$ ?)?{NUMBER}(?P<suffix> ?(?:{CURRENCY}))?")
# A bare number below MIN_UNMARKED_BUDGET needs a cue such as one of these.
BUDGET_CUE_BEFORE = re.compile(
    r"\b(budget|spend|afford|under|below|less than|up to|max(imum)?|at most|no more than|i have"
    r"|got|have|can do|budget.s|go over|with|w|for|sub|within|cap|limit|moins de"
    r"|en (bas|dessous) de|sous( les)?|pas plus (de|que)|jusqu.?a|j.?ai|reste|avec|pour|depenser"
    r"|mettre)"
    r"(\W+(is|of|de|est|d|about|around|only|like|just|environ|genre|juste|seulement|max\w*))*\W*$"
)
BUDGET_CUE_AFTER = re.compile(
    r"\W*(budget|to (spend|play|blow|burn|throw|work with|put)|max(imum)?\b|tops|or less|all in"
    r"|cap\b|limit\b|ceiling|de limite"
    r"|saved|ou moins|(a|pour) (depenser|mettre|investir)|de (budget|cote|lousse)|(gros|au) max)"
)
BARE_AMOUNT_END = re.compile(
    r"\s*($|[,.?!;]|(for|to|on|what|whats|and|left|pour|a|en|sur|et|pis|quoi|max|tops)\b)"
)
PAST_SPENDING_CUE = re.compile(r"\b(spent|paid|quoted( me)?|cost me|paye|depense|coute)( \w+)?\W*$")
# In a question with one of these, an amount is an item's price unless it is marked as a limit.
PRICE_QUESTION_CUE = re.compile(
    r"\b(worth|(good|fair|decent|bad) (deal|price)|rip.?off|overpriced|too (much|expensive)|quot\w+"
    r"|charging|asking|on sale|for sale|vaut|valent|(bon|beau) (deal|prix)|trop cher|arnaque"
    r"|soumission|me (charge|demande)|en (special|solde))\b"
)
LIMIT_CUE_BEFORE = re.compile(
    r"\b(budget|afford|under|below|less than|up to|max(imum)?|at most|no more than|have|got"
    r"|moins de|en bas de|pas plus de|jusqu.?a|j.?ai|can spend|peux mettre)"
    r"(\W+(is|of|de|est|about|around|only|like|just|environ|genre|juste|seulement))*\W*$"
)
MEASUREMENT_CUE = re.compile(
    r"\b(at|above|past|(?<!go )over|after|every|per|revs?|rpm|redline|idles?|hit|oci|my|an?|vers"
    r"|apres|aux?|dessus de|haut de|mon|ma|une?)\W*$"
)
SENTENCE_END_PATTERN = re.compile(r"[?!]|\. ")
MEASUREMENT_UNIT = re.compile(
    r"( ?(to|a|or|ou|-) ?\d+k?)?\+? ?(rpms?|kms?|kilo\w*|miles|tours|laps|kg|mm|tw|treadwear"
    r"|[bw]?hp|horse\w*|ch|chevaux|forces|w?tq|nm|lbs?|ft|kw|wheel|crank|aux roues|cell\w*"
    r"|^x?[id]|in \d\w*|on (it|them|the (clock|odo\w*|dash))|au compteur|oil changes?)\b"
)
BARE_BUDGET_RANGE = range(200, 20_001)
ROUND_AMOUNT_STEP = 50
# From this amount on, a round number without a unit is money unless a cue says otherwise.
MIN_UNMARKED_BUDGET = 700
MIN_ENGINE_SPEED = 2000
ENGINE_SPEED_CUE = re.compile(
    r"\b(lag\w*|boost|drones?|misfir\w+|stumbl\w+|hesit\w+|rattles?|buzz\w*|flat|dead|rates?)"
    r"( \w+){0,3} (under|below|around|near|up to|from|en bas de|autour de|jusqu.?a) $"
)
POWER_CUE = re.compile(r"\b(power|[bw]?hp|torque|puissance|chevaux|couple|dyno|goal|target)\b")
CLAUSE_START_PATTERN = re.compile(r"(^|[,.?!] )(~|<|around |about |genre |autour de )?$")
MODEL_YEAR_RANGE = range(1990, 2036)

POWER_UNITS = r"[bw]?hp|horse ?power|horses|ponies|chevaux|ch|cv|forces|kw"
TORQUE_UNITS = r"nm|lbs?.?(?:ft|pi)|ft.?lbs?|w?tq"
INCREASE_WORDS = r"more|extra|additional|de plus|supplementaires?|en plus"
TARGET_PATTERN = re.compile(
    r"(?P<increase_before>(?:\+|\b(?:add|adding|gain|another|extra|ajouter|gagner|chercher|by))"
    r" ?(?:about |around |environ |like |un )?)?"
    rf"(?<![\w.,$])(?P<value>\d{{2,4}})\+? ?(?P<increase_between>(?:{INCREASE_WORDS}) )?"
    rf"(?:(?P<wheel>wheel )|crank )?(?P<unit>{POWER_UNITS}|{TORQUE_UNITS})\b"
    rf"(?P<increase_after> (?:{INCREASE_WORDS})\b)?(?P<wheel_after> (?:at the wheels|aux roues))?"
)
CURRENT_FIGURE_CUE = re.compile(
    r"\b(i have|i.ve got|it has|makes|making|i.m at|j.ai|(il|elle) (fait|a)|rendue? a)( about)? $"
)


@dataclass(frozen=True)
class Target:
    quantity: Literal["power", "torque"]
    # In kW or Nm.
    value: float
    is_increase: bool = False
    is_at_wheels: bool = False


@dataclass(frozen=True)
class Goal:
    budget_cents: int | None
    target: Target | None
    # The folded question without its amounts of money.
    subject: str


def replace_spelled_amount(match: re.Match[str]) -> str:
    thousands = SMALL_NUMBER_WORDS.get(match["thousands"], 1) if match["thousand_word"] else 0
    hundreds = SMALL_NUMBER_WORDS.get(match["hundreds"], 0)
    amount = thousands * 1000 + hundreds * 100
    if amount == 0:
        return match[0]
    return f"${amount}" if match["thousand_word"] == "grand" else str(amount)


def get_amount_cents(match: re.Match[str]) -> int:
    cents = int(re.sub(r"\D", "", match["integer"])) * 100
    cents += int((match["fraction"] or "").ljust(2, "0"))
    return cents * 1000 if match["multiplier"] else cents


def is_money(match: re.Match[str]) -> bool:
    """Tells an amount from an engine speed, a distance, a power figure, a year or a model name."""
    if match["prefix"] or match["suffix"] or "grand" in match[0]:
        return True
    before, after = match.string[: match.start()], match.string[match.end() :]
    dollars = get_amount_cents(match) // 100
    if BUDGET_CUE_AFTER.match(after) or re.search(r"budget( is| of| de| est de)?\W*$", before):
        return True
    if dollars not in BARE_BUDGET_RANGE or MEASUREMENT_UNIT.match(after):
        return False
    if dollars % ROUND_AMOUNT_STEP != 0:
        is_model_year = match[0].isdigit() and dollars in MODEL_YEAR_RANGE
        is_limit = LIMIT_CUE_BEFORE.search(before) and BARE_AMOUNT_END.match(after)
        return bool(is_limit) and not is_model_year
    if dollars >= MIN_ENGINE_SPEED and ENGINE_SPEED_CUE.search(before):
        return False
    if LIMIT_CUE_BEFORE.search(before):
        return True
    if dollars >= MIN_UNMARKED_BUDGET:
        return not MEASUREMENT_CUE.search(before)
    starts_clause = CLAUSE_START_PATTERN.search(before) and not POWER_CUE.search(match.string)
    is_standalone = starts_clause and BARE_AMOUNT_END.match(after)
    return bool(is_standalone or BUDGET_CUE_BEFORE.search(before))


def is_budget(match: re.Match[str]) -> bool:
    """Returns False for an amount that was already spent or that is a quoted price."""
    before, after = match.string[: match.start()], match.string[match.end() :]
    if LIMIT_CUE_BEFORE.search(before) or BUDGET_CUE_AFTER.match(after):
        return True
    sentence = SENTENCE_END_PATTERN.split(before)[-1] + after
    return not (PAST_SPENDING_CUE.search(before) or PRICE_QUESTION_CUE.search(sentence))


def parse_target(text: str) -> Target | None:
    """Returns the last figure, since "from 300 hp to 400 hp" ends with the target."""
    matches = [
        match
        for match in TARGET_PATTERN.finditer(text)
        if not CURRENT_FIGURE_CUE.search(text[: match.start()])
    ]
    if not matches:
        return None
    match = matches[-1]
    unit, value = match["unit"], int(match["value"])
    is_power = re.fullmatch(POWER_UNITS, unit) is not None
    is_metric = unit in ("kw", "nm")
    return Target(
        quantity="power" if is_power else "torque",
        value=value if is_metric else convert_to_metric(value, "hp" if is_power else "lbFt"),
        is_increase=any(match[f"increase_{name}"] for name in ("before", "between", "after")),
        is_at_wheels=bool(unit.startswith("w") or match["wheel"] or match["wheel_after"]),
    )


def parse_goal(question: str) -> Goal:
    """Of several amounts the last one counts, which is also the upper end of a range."""
    text = STAGE_PATTERN.sub(r"stage\1", " ".join(fold_text(question).split()))
    text = SPELLED_AMOUNT_PATTERN.sub(replace_spelled_amount, text)
    amounts = [match for match in AMOUNT_PATTERN.finditer(text) if is_money(match)]
    budgets = list(filter(is_budget, amounts))
    subject = text
    for match in reversed(amounts):
        subject = f"{subject[: match.start()]} {subject[match.end() :]}"
    return Goal(
        budget_cents=get_amount_cents(budgets[-1]) if budgets else None,
        target=parse_target(subject),
        subject=subject,
    )
