"""Selects and orders the trims that a VIN's attributes may stand for."""

import re
from collections.abc import Sequence
from itertools import product

from rennbuch.vehicles.trims import Trim
from rennbuch.vehicles.vin_patterns import VinAttributes

# A whole name outweighs the displacement, which vPIC often leaves unchanged after a facelift,
# but not displacement and cylinder count together.
NAME_WEIGHT = 4
DISPLACEMENT_WEIGHT = 3
EXACT_DISPLACEMENT_BONUS = 0.5
CYLINDER_WEIGHT = 2
FUEL_WEIGHT = 5
GENERATION_WEIGHT = 5
# When vPIC's name and engine contradict each other, both readings score within this margin.
SCORE_MARGIN = 1.5
# Makers and vPIC round differently: the same V8 is a 5.4 or a 5.5.
DISPLACEMENT_TOLERANCE_L = 0.11

# vPIC reports a hybrid as either of its two fuels.
FUELS_BY_VPIC_FUEL = {
    "gasoline": {"gasoline", "hybrid"},
    "electric": {"electric", "hybrid"},
    "diesel": {"diesel"},
}
BODY_TYPES_BY_VPIC_BODY = {
    "sedan": {"sedan"},
    "coupe": {"coupe"},
    "convertible": {"convertible"},
    "roadster": {"convertible"},
    "hatchback": {"hatchback", "liftback"},
    "wagon": {"wagon"},
    "suv": {"suv"},
    "minivan": {"van"},
}
BODY_TYPES_BY_NAME_REGEX = {
    re.compile(r"targa"): {"targa"},
    re.compile(r"(sport|cross) to?uris"): {"wagon"},
    re.compile(r"\bgc\b|gran coupe"): {"liftback", "sedan"},
    re.compile(r"-series .*\bgt\b"): {"liftback"},
    re.compile(r"sports?back"): {"liftback", "hatchback", "suv_coupe"},
    re.compile(r"coupe"): {"coupe", "suv_coupe"},
    re.compile(r"cabrio|spyder"): {"convertible"},
}
ALL_WHEEL_DRIVE_REGEX = re.compile(
    r"quattro|xdrive|\dl?x[ie]\b|\b4[- ]?(?:matic|motion|mx?)\b\+?|syncro|\bawd\b"
)
TOKEN_REPLACEMENTS = (
    (re.compile(r"\btype \w+|\(.*?wd\)|\b4[- ]?(matic|mx?)\b\+?|\bamg|\bbi-turbo|\bbase\b"), " "),
    (re.compile(r"\b([rs])[- ]line"), r"\1line"),
    (re.compile(r"(?<=\d)(l?)xi\b"), r"\1i"),
    (re.compile(r"\d{3}l?i .*activehybrid"), "activehybrid"),
    (re.compile(r"\bx?b[678]\b"), "alpina"),
    (re.compile(r"(?<=63 )se\b"), "s e performance"),
)
MAKES_WITH_BADGE_NUMBERS = ("BMW", "Mercedes-Benz")
BADGE_NUMBER_REGEX = re.compile(r"\d{2,3}")
TOKEN_REGEX = re.compile(r"[a-z]+|\d+(?:\.\d)?|\+")


def rank_trims(trims: Sequence[Trim], attributes: VinAttributes) -> list[Trim]:
    """Returns the plausible ones among the trims of one model and year, most likely first.

    Trims that share generation, engine and badge number with a best match stay in the list, because
    Competition, CS and GTS often have the base car's pattern. Ties keep the table's order.
    """
    if not trims:
        return []
    name_scores = _score_names(trims, attributes)
    scores = {
        trim: NAME_WEIGHT * name_scores[trim.trim] + _score_specification(trim, attributes)
        for trim in trims
    }
    minimum_score = max(scores.values()) - SCORE_MARGIN
    best_trims = [trim for trim in trims if scores[trim] >= minimum_score]
    best_versions = set(map(_get_version, best_trims))
    description = f"{attributes.model} {attributes.series} {attributes.trim}".lower()
    body_types = _get_body_types(description, attributes.body)
    is_all_wheel_drive = ALL_WHEEL_DRIVE_REGEX.search(description) is not None
    trim_names = list(name_scores)
    return sorted(
        (trim for trim in trims if _get_version(trim) in best_versions),
        key=lambda trim: (
            -scores[trim],
            trim.body_type not in body_types,
            trim_names.index(trim.trim),
            (trim.drive_type == "AWD") != is_all_wheel_drive,
        ),
    )


def has_matching_displacement(trim: Trim, attributes: VinAttributes) -> bool:
    if trim.displacement_l is None or attributes.displacement_l is None:
        return False
    return abs(trim.displacement_l - attributes.displacement_l) <= DISPLACEMENT_TOLERANCE_L


def _get_version(trim: Trim) -> tuple[str, str, str]:
    """Returns generation, engine and badge number, which tells a CLA250 from a CLA35 AMG."""
    badge = BADGE_NUMBER_REGEX.search(trim.trim) if trim.make in MAKES_WITH_BADGE_NUMBERS else None
    return trim.generation, trim.engine_code, badge[0] if badge else ""


def _score_specification(trim: Trim, attributes: VinAttributes) -> float:
    return (
        DISPLACEMENT_WEIGHT * has_matching_displacement(trim, attributes)
        + EXACT_DISPLACEMENT_BONUS
        * _is_known_and_equal(trim.displacement_l, attributes.displacement_l)
        + CYLINDER_WEIGHT * _is_known_and_equal(trim.cylinder_count, attributes.cylinders)
        + FUEL_WEIGHT * (trim.fuel in FUELS_BY_VPIC_FUEL.get(attributes.fuel, ()))
        + GENERATION_WEIGHT * (trim.generation in attributes.generation.split("|"))
    )


def _is_known_and_equal(first: float | None, second: float | None) -> bool:
    return first is not None and first == second


def _score_names(trims: Sequence[Trim], attributes: VinAttributes) -> dict[str, float]:
    """Returns each trim name's best Jaccard similarity, 0 to 1, to a name that vPIC lists.

    Only words that occur in a trim name count, so equipment lines such as "Premium Plus" drop out.
    """
    model_tokens = _tokenize(trims[0].model)
    tokens_by_name = {trim.trim: _tokenize(trim.trim) - model_tokens for trim in trims}
    vocabulary = frozenset().union(*tokens_by_name.values())
    alternatives = (
        re.split(r"[,/]", text) for text in (attributes.model, attributes.series, attributes.trim)
    )
    listed_names = {_tokenize(" ".join(words)) & vocabulary for words in product(*alternatives)}
    return {
        name: max(_calculate_similarity(tokens, listed) for listed in listed_names)
        for name, tokens in tokens_by_name.items()
    }


def _tokenize(name: str) -> frozenset[str]:
    text = name.lower()
    for regex, replacement in TOKEN_REPLACEMENTS:
        text = regex.sub(replacement, text)
    return frozenset(TOKEN_REGEX.findall(text))


def _calculate_similarity(first: frozenset[str], second: frozenset[str]) -> float:
    return 1 if first == second else len(first & second) / len(first | second)


def _get_body_types(description: str, vpic_body: str) -> set[str]:
    for regex, body_types in BODY_TYPES_BY_NAME_REGEX.items():
        if regex.search(description):
            return body_types
    return BODY_TYPES_BY_VPIC_BODY.get(vpic_body, set())
