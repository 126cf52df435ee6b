"""Text normalization and typo correction for the catalog search.

A part stores its searchable words in one space-delimited string, so the database only has to
test each fitting row with LIKE and needs no extension.
"""

import re
import unicodedata
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

MAX_TERM_COUNT = 8
MAX_CORRECTION_COUNT = 5
MIN_LENGTH_FOR_ONE_EDIT = 4
MIN_LENGTH_FOR_TWO_EDITS = 8

# A decimal such as "2.0" is one word, so that the query "stage 2" does not match it.
WORD_PATTERN = re.compile(r"\d+\.\d[a-z0-9]*|[a-z0-9]+", re.ASCII)
HYPHENATED_WORD_PATTERN = re.compile(r"[a-z0-9]+(?:-[a-z0-9]+)+")
DECIMAL_COMMA_PATTERN = re.compile(r"(?<=\d),(?=\d)")
COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")

SYSTEM_WORDS = {
    "Engine": "engine moteur",
    "Exhaust": "exhaust echappement",
    "Drivetrain": "drivetrain transmission",
    "Braking": "braking brake freinage",
    "Suspension": "suspension",
    "Chassis": "chassis",
}

STOP_WORDS = frozenset(
    {"a", "and", "for", "of", "the", "with"}
    | {"au", "avec", "d", "de", "des", "du", "en", "et", "l", "la", "le", "les", "pour"}
)

SYNONYMS = {
    "break": "brake",
    "chip": "tune",
    "disc": "rotor",
    "mag": "wheel",
    "muffler": "exhaust",
    "remap": "tune",
    "rim": "wheel",
    "roue": "jante",
    "shock": "damper",
    "silencieux": "echappement",
}

# The alternative spellings of one query word. A part must match one of them.
SearchTerm = tuple[str, ...]


def normalize_text(text: str) -> str:
    """Returns text in lower case, without accents or ligatures, and with decimal points."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold()).replace("œ", "oe")
    return DECIMAL_COMMA_PATTERN.sub(".", COMBINING_MARK_PATTERN.sub("", decomposed_text))


def compact_text(text: str) -> str:
    """Returns only the normalized letters and digits: "KL-ECU 1" gives "klecu1"."""
    return re.sub(r"[^a-z0-9]", "", normalize_text(text))


def build_search_text(*, sku: str, brand: str, name_en: str, name_fr: str, system: str) -> str:
    """Returns the distinct searchable words, each with a space before and after it."""
    text = normalize_text(f"{name_en} {name_fr} {brand} {SYSTEM_WORDS[system]}")
    joined_words = [word.replace("-", "") for word in HYPHENATED_WORD_PATTERN.findall(text)]
    sku_segments = re.findall(r"[a-z0-9]+", sku.lower())
    sku_suffixes = ["".join(sku_segments[index:]) for index in range(len(sku_segments))]
    words = dict.fromkeys([*WORD_PATTERN.findall(text), *joined_words, *sku_suffixes])
    return f" {' '.join(words)} "


def parse_search_terms(query: str) -> list[SearchTerm]:
    words = WORD_PATTERN.findall(normalize_text(query))
    significant_words = [word for word in words if word not in STOP_WORDS] or words
    return [_expand_word(word) for word in dict.fromkeys(significant_words)][:MAX_TERM_COUNT]


def build_word_substring(word: str) -> str:
    """Returns the substring that finds word in a search text.

    A word matches as a prefix, except a number of one or two digits, which must match whole.
    """
    return f" {word} " if word.isdigit() and len(word) <= 2 else f" {word}"


def correct_search_terms(terms: Iterable[SearchTerm], search_text: str) -> list[SearchTerm]:
    """Replaces each term that search_text lacks with the closest words that it contains."""
    vocabulary = set(filter(str.isalpha, search_text.split()))
    return [
        term
        if any(build_word_substring(word) in search_text for word in term)
        else _find_closest_words(term[0], vocabulary) or term
        for term in terms
    ]


def _expand_word(word: str) -> SearchTerm:
    is_plural = len(word) > 3 and word.isalpha() and word.endswith(("s", "x"))
    stem = word[:-1] if is_plural else word
    synonym = SYNONYMS.get(word) or SYNONYMS.get(stem)
    return (stem, synonym) if synonym else (stem,)


def _find_closest_words(word: str, vocabulary: set[str]) -> SearchTerm:
    # A word with a digit is a size or a SKU, where a near miss is a different product.
    if not word.isalpha() or len(word) < MIN_LENGTH_FOR_ONE_EDIT:
        return ()
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    # Prefixes are candidates, because the user may not have finished the word.
    prefixes = {
        candidate[:length]
        for length in range(len(word) - 1, len(word) + max_distance + 1)
        for candidate in vocabulary
        if length > MIN_LENGTH_FOR_ONE_EDIT or length >= len(candidate)
    }
    matches = process.extract(
        word, prefixes, scorer=OSA.distance, score_cutoff=max_distance, limit=None
    )
    closest_prefixes = sorted(
        prefix for prefix, distance, _ in matches if distance == matches[0][1]
    )
    return tuple(closest_prefixes[:MAX_CORRECTION_COUNT])
