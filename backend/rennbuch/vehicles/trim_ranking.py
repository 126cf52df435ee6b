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
CYLINDER_WEIGHT = 2
FUEL_WEIGHT = 5
GENERATION_WEIGHT = 5
# When vPIC's name and engine contradict each other, both readings score within this margin.
SCORE_MARGIN = 1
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
    re.compile(r"\bgc\b|gran coupe|drive gt|^\d{3}i +\S* *gt"): {"liftback", "sedan"},
    re.compile(r"sports?back"): {"liftback", "hatchback", "suv_coupe"},
    re.compile(r"coupe"): {"coupe", "suv_coupe"},
    re.compile(r"cabrio|spyder"): {"convertible"},
}
ALL_WHEEL_DRIVE_REGEX = re.compile(
    r"quattro|xdrive|\dl?x[ie]\b|\b4[- ]?(?:matic|motion|mx?)\b\+?|syncro"
)
TOKEN_REPLACEMENTS = (
    (re.compile(r"\btype \w+|\(.*?wd\)|\b4[- ]?(matic|mx?)\b\+?|\bamg|\bbi-turbo|\bbase\b"), " "),
    (re.compile(r"\b([rs])[- ]line"), r"\1line"),
    (re.compile(r"(?<=\d)(l?)xi\b"), r"\1i"),
    (re.compile(r"(?<=63 )se\b"), "s e performance"),
)
TOKEN_REGEX = re.compile(r"[a-z]+|\d+(?:\.\d)?|\+")


def rank_trims(trims: Sequence[Trim], attributes: VinAttributes) -> list[Trim]:
    """Returns the plausible ones among the trims of one model and year, most likely first.

    Trims that share an engine with a best match stay in the list, because Competition, CS and GTS
    versions often have the VIN pattern of the base car. Ties keep the table's order.
    """
    if not trims:
        return []
    name_scores = _score_names(trims, attributes)
    scores = {
        trim: NAME_WEIGHT * name_scores[trim.trim] + _score_specification(trim, attributes)
        for trim in trims
    }
    minimum_score = max(scores.values()) - SCORE_MARGIN
    plausible_engines = {
        (trim.generation, trim.engine_code) for trim in trims if scores[trim] >= minimum_score
    }
    description = f"{attributes.model} {attributes.series} {attributes.trim}".lower()
    body_types = _get_body_types(description, attributes.body)
    is_all_wheel_drive = ALL_WHEEL_DRIVE_REGEX.search(description) is not None
    return sorted(
        (trim for trim in trims if (trim.generation, trim.engine_code) in plausible_engines),
        key=lambda trim: (
            -scores[trim],
            trim.body_type not in body_types,
            (trim.drive_type == "AWD") != is_all_wheel_drive,
        ),
    )


def has_matching_displacement(trim: Trim, attributes: VinAttributes) -> bool:
    if trim.displacement_l is None or attributes.displacement_l is None:
        return False
    return abs(trim.displacement_l - attributes.displacement_l) <= DISPLACEMENT_TOLERANCE_L


def _score_specification(trim: Trim, attributes: VinAttributes) -> int:
    has_matching_cylinders = bool(trim.cylinder_count) and (
        trim.cylinder_count == attributes.cylinders
    )
    return (
        DISPLACEMENT_WEIGHT * has_matching_displacement(trim, attributes)
        + CYLINDER_WEIGHT * has_matching_cylinders
        + FUEL_WEIGHT * (trim.fuel in FUELS_BY_VPIC_FUEL.get(attributes.fuel, ()))
        + GENERATION_WEIGHT * (trim.generation in attributes.generation.split("|"))
    )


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
