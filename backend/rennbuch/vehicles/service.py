"""Decodes a VIN into year, make, model and the trims that it may be."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache, lru_cache

from rennbuch.sync.records import Make
from rennbuch.vehicles.model_names import get_sibling_models, resolve_model
from rennbuch.vehicles.trim_ranking import has_matching_displacement, rank_trims
from rennbuch.vehicles.trims import Trim, load_trims
from rennbuch.vehicles.vin import VinNotDecodedError, get_make, get_model_year, parse_vin
from rennbuch.vehicles.vin_patterns import (
    VinAttributes,
    apply_corrections,
    find_pattern_attributes,
)

EUROPEAN_FILLER = "ZZZ"
ADJACENT_YEAR_OFFSETS = (-1, 1, -2, 2)


@dataclass(frozen=True, slots=True)
class DecodedVin:
    year: int
    make: Make
    model: str
    trims: tuple[Trim, ...]


def decode_vin(text: str) -> DecodedVin:
    """Raises InvalidVinError, UnsupportedMakeError or VinNotDecodedError, checked in that order."""
    vin = parse_vin(text)
    make = get_make(vin)
    if vin[3:6] == EUROPEAN_FILLER:
        raise VinNotDecodedError("positions 4 to 6 mark a European vin, which names no engine")
    year = get_model_year(vin)

    attributes = find_pattern_attributes(vin, year)
    if attributes is not None:
        return _identify_vehicle(year, make, apply_corrections(attributes, vin, year))

    # vPIC omits some years of a pattern. A candidate counts only if the trim table confirms it.
    candidates = [find_pattern_attributes(vin, year + offset) for offset in ADJACENT_YEAR_OFFSETS]
    for candidate in [*filter(None, candidates), VinAttributes()]:
        decoded_vin = _identify_vehicle(year, make, apply_corrections(candidate, vin, year))
        if decoded_vin.trims:
            return decoded_vin
    raise VinNotDecodedError(f"no pattern matches make={make} year={year}")


@lru_cache(maxsize=4096)
def _identify_vehicle(year: int, make: Make, attributes: VinAttributes) -> DecodedVin:
    named_model = resolve_model(attributes)
    trims_by_model = {
        model: trims
        for model in (named_model, *get_sibling_models(named_model))
        if (trims := _find_trims(year, make, model))
    }
    models_with_matching_engine = (
        model
        for model, trims in trims_by_model.items()
        if any(has_matching_displacement(trim, attributes) for trim in trims)
    )
    model = next(models_with_matching_engine, named_model)
    trims = rank_trims(trims_by_model.get(model, []), attributes)
    return DecodedVin(year, make, model, tuple(trims))


def _find_trims(year: int, make: Make, model: str) -> list[Trim]:
    trims = _index_trims_by_model().get((make, model), [])
    return [trim for trim in trims if trim.year_from <= year <= trim.year_to]


@cache
def _index_trims_by_model() -> dict[tuple[Make, str], list[Trim]]:
    index = defaultdict(list)
    for trim in load_trims():
        index[trim.make, trim.model].append(trim)
    return dict(index)
