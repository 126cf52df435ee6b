"""Turns a question into the terms that the matcher compares."""

import re
import sys
from collections.abc import Iterable, Mapping, Sequence
from functools import lru_cache
from itertools import combinations, pairwise

from rapidfuzz import process
from rapidfuzz.distance import DamerauLevenshtein

from rennbuch.assistant.goals import parse_target
from rennbuch.assistant.knowledge import Concepts
from rennbuch.assistant.text import normalize_text

FEATURE_WEIGHTS = {
    "automotive": 2,
    "general": 1.5,
    "concept_pair": 1,
    "stem": 1,
    "word_pair": 0.7,
    "characters": 0.4,
}
NGRAM_LENGTH = 4
STEM_LENGTH = 6
MAX_TERM_WORD_COUNT = 4
MIN_CORRECTED_LENGTH = 5
MIN_SUBSTITUTED_LENGTH = 8
MIN_TWO_EDIT_LENGTH = 11
WORD_CACHE_SIZE = 4096
TARGET_CONCEPT = "power_target"
# Marks a question as automotive, but tells no topic from another.
VEHICLE_CONCEPT = "car"
# "stage2" and "92db" are two words each.
JOINED_NUMBER_PATTERN = re.compile(r"\b(stage|stg|dot)(?=\d)|\d(?=(db|mm|pt|psi|km|kg|lbs?)\b)")
DIGIT_PATTERN = re.compile(r"\d")
# French typed without its apostrophes: "lhuile", "jveux", "dembrayage".
ELISION_PATTERN = re.compile(r"([ldj]|qu)([a-z]{4,})")
# A make, model, generation or engine code says which car it is, not what the question is about.
VEHICLE_NAME_PATTERN = re.compile(
    r"\b(audi|bmw|bimmer|porsche|mercedes|benz|amg|vw|volkswagen|(golf|mk ?\d( 5)?)( r)?|gti|gli"
    r"|jetta|tt( ?rs)?|cayman|boxster|carrera|macan|cayenne|panamera|gt[234]|9[189]\d|718"
    r"|(rs|sq|[abmqrsxz])[1-35-9]|(rs|[amsxz])4|m?[1-8]\d\d(xi|i|d)|ea\d{3}|[mw][12]\d\d"
    r"|(?!e[1-5]0\b|e85\b)[befgmns]\d\d|(c|cla|gla|a) ?(43|45|63)s?)\b"
)

STOP_WORDS = frozenset(
    """a an the i im m s ve d ll t my me it its is are am be was were been of to in on at for with
    and or but so that this these those there do does did have has had got get you your we just
    really very bit kind about as if from by would could will can any some please like
    le la les l un une des de du j je ai mon ma mes moi ce c cet cette ces ca est sont suis il elle
    y en au aux et ou mais que qu qui se sa son ses sur dans pour par avec tu te vous ne n pis
    vraiment tres peu svp car cars vehicle auto voiture vehicule char""".split()  # noqa: SIM905
)


def remove_vehicle_names(text: str) -> str:
    return " ".join(VEHICLE_NAME_PATTERN.sub(" ", text).split())


def stem_word(word: str) -> str:
    """Truncates, which suits English, French and the mix of both that owners write."""
    return word.removesuffix("s")[:STEM_LENGTH] if len(word) > 3 else word


def get_phrase_prefix(words: Sequence[str]) -> str:
    """Returns the first word and the initial of the second, to rule out most phrase lookups."""
    return " ".join(words)[: len(words[0]) + 2]


def weight_features(features_by_kind: Mapping[str, Iterable[str]]) -> dict[str, float]:
    return {
        sys.intern(f"{kind}:{feature}"): FEATURE_WEIGHTS[kind]
        for kind, features in features_by_kind.items()
        for feature in features
    }


@lru_cache(WORD_CACHE_SIZE)
def extract_word_features(word: str) -> Mapping[str, float]:
    padded = f"_{word}_"
    starts = range(len(padded) - NGRAM_LENGTH + 1)
    ngrams = (padded[start : start + NGRAM_LENGTH] for start in starts)
    return weight_features({"stem": [stem_word(word)], "characters": ngrams})


class FeatureExtractor:
    def __init__(self, concepts: Concepts, known_texts: Iterable[str]) -> None:
        self.automotive_concepts = frozenset(concepts.automotive) | {TARGET_CONCEPT}
        self.abbreviations = concepts.abbreviations
        self.concepts_by_term = {
            term: concept
            for concept, terms in (concepts.automotive | concepts.general).items()
            for term in terms
        }
        # Training looks up each word many times.
        self.find_concept = lru_cache(WORD_CACHE_SIZE)(self.match_concept)
        self.phrase_prefixes = {
            get_phrase_prefix(term.split()) for term in self.concepts_by_term if " " in term
        }
        words = normalize_text(" ".join([*known_texts, *self.concepts_by_term])).split()
        self.known_words = frozenset(words)
        # Only automotive terms with the same first letter are candidates: the topics contain a
        # small part of each language, so most unknown words are not typos.
        self.words_by_initial: dict[str, list[str]] = {}
        for word in sorted(self.known_words):
            if self.find_concept(word) in self.automotive_concepts:
                self.words_by_initial.setdefault(word[0], []).append(word)

    def match_concept(self, phrase: str) -> str | None:
        if phrase in self.concepts_by_term:
            return self.concepts_by_term[phrase]
        last_word_start = phrase.rfind(" ") + 1
        prefixes = (f"{phrase[:end]}*" for end in range(len(phrase), last_word_start, -1))
        return next(filter(None, map(self.concepts_by_term.get, prefixes)), None)

    def correct_word(self, word: str) -> str:
        is_correctable = len(word) >= MIN_CORRECTED_LENGTH and word.isalpha()
        if not is_correctable or self.find_concept(word):
            return word
        elision = ELISION_PATTERN.fullmatch(word)
        if elision and self.find_concept(elision[2]) in self.automotive_concepts:
            return f"{elision[1]} {elision[2]}"
        if word in self.known_words:
            return word
        if elision and (elision[2] in self.known_words or self.find_concept(elision[2])):
            return f"{elision[1]} {elision[2]}"
        match = process.extractOne(
            word,
            self.words_by_initial.get(word[0], []),
            scorer=DamerauLevenshtein.distance,
            score_cutoff=2 if len(word) >= MIN_TWO_EDIT_LENGTH else 1,
        )
        if match is None:
            return word
        # Short words differ from each other by one substitution, so only omissions and swaps count.
        is_plausible = len(word) >= MIN_SUBSTITUTED_LENGTH or len(match[0]) > len(word)
        return match[0] if is_plausible or sorted(word) == sorted(match[0]) else word

    def correct_text(self, text: str) -> str:
        """Returns normalized text with abbreviations expanded and automotive terms respelled."""
        words = JOINED_NUMBER_PATTERN.sub(r"\g<0> ", normalize_text(text)).split()
        return " ".join(self.abbreviations.get(word) or self.correct_word(word) for word in words)

    def list_concepts(self, text: str) -> list[str]:
        """Returns the distinct concepts of normalized text. The longest term at a position wins."""
        words = text.split()
        has_target = DIGIT_PATTERN.search(text) and parse_target(text)
        concepts = {TARGET_CONCEPT, "power"} if has_target else set()
        start = 0
        while start < len(words):
            next_start = start + 1
            is_phrase = get_phrase_prefix(words[start : start + 2]) in self.phrase_prefixes
            max_word_count = MAX_TERM_WORD_COUNT if is_phrase else 1
            for end in range(min(len(words), start + max_word_count), start, -1):
                if concept := self.find_concept(" ".join(words[start:end])):
                    concepts.add(concept)
                    next_start = end
                    break
            start = next_start
        return sorted(concepts)

    def extract_features(self, text: str) -> dict[str, float]:
        """Returns the features of normalized text, each with the weight of its kind."""
        words = text.split()
        content_words = [word for word in words if word not in STOP_WORDS]
        concepts = [concept for concept in self.list_concepts(text) if concept != VEHICLE_CONCEPT]
        features_by_kind: dict[str, Iterable[str]] = {
            "automotive": (name for name in concepts if name in self.automotive_concepts),
            "general": (name for name in concepts if name not in self.automotive_concepts),
            "concept_pair": map(" ".join, combinations(concepts, 2)),
            "word_pair": map(" ".join, pairwise(words)),
        }
        features = weight_features(features_by_kind)
        for word in content_words:
            features.update(extract_word_features(word))
        return features

    def calculate_known_fraction(self, text: str) -> float:
        """Returns the share of the words, stop words aside, that a topic or a concept contains."""
        words = [word for word in text.split() if word not in STOP_WORDS]
        known_count = sum(
            bool(word in self.known_words or self.find_concept(word)) for word in words
        )
        return known_count / max(len(words), 1)
