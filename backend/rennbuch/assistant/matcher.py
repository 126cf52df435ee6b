"""Ranks the topics for a question, with a linear classifier trained on their phrasings."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.pipeline import FeatureUnion, make_pipeline
from sklearn.preprocessing import Normalizer
from sklearn.svm import LinearSVC

from rennbuch.assistant.features import FeatureExtractor, list_stems, remove_vehicle_names
from rennbuch.assistant.knowledge import Concepts, Topic, TopicText, load_concepts, load_topics
from rennbuch.assistant.text import normalize_text

# Chosen by cross-validation on the phrasings.
FEATURE_WEIGHTS = {"concepts": 3, "concept_pairs": 1, "stems": 1, "characters": 0.4}
REGULARIZATION_C = 2
RANKED_TOPIC_COUNT = 6


@dataclass(frozen=True)
class TopicScore:
    topic: Topic
    # The classifier's margin: about 1 for a listed phrasing and -1 for an unrelated topic.
    score: float


@dataclass(frozen=True)
class Ranking:
    """The nearest topics, the best first."""

    scores: list[TopicScore]
    # Normalized, with its typos corrected.
    text: str
    concepts: frozenset[str]
    is_automotive: bool


def list_training_texts(topic: Topic, localized: TopicText) -> tuple[str, ...]:
    """An engine's topic learns only the names of its faults; weak_points finds it otherwise."""
    if topic.engine_pattern:
        return localized.phrasings
    return (localized.title, localized.answer, *localized.phrasings)


class TopicMatcher:
    def __init__(self, topics: Sequence[Topic], concepts: Concepts) -> None:
        examples = [
            (normalize_text(text), index)
            for index, topic in enumerate(topics)
            for localized in (topic.en, topic.fr)
            for text in list_training_texts(topic, localized)
        ]
        texts, labels = zip(*examples, strict=True)
        self.extractor = FeatureExtractor(concepts, texts)
        analyzers: dict[str, dict[str, object]] = {
            "concepts": {"analyzer": self.extractor.list_concepts},
            "concept_pairs": {"analyzer": self.extractor.list_concept_pairs, "min_df": 2},
            "stems": {"analyzer": list_stems},
            "characters": {"analyzer": "char_wb", "ngram_range": (4, 4), "min_df": 3},
        }
        vectorizers = [
            (name, TfidfVectorizer(binary=True, norm=None, **options))
            for name, options in analyzers.items()
        ]
        self.encoder = make_pipeline(
            FeatureUnion(vectorizers, transformer_weights=FEATURE_WEIGHTS), Normalizer()
        )
        classifier = LinearSVC(C=REGULARIZATION_C, random_state=0)
        subjects = [remove_vehicle_names(self.extractor.correct_text(text)) for text in texts]
        classifier.fit(self.encoder.fit_transform(subjects), labels)
        self.topics = [topics[index] for index in classifier.classes_]
        # Half the classifier's memory, with one row per feature so that scoring copies nothing.
        self.weights = np.ascontiguousarray(classifier.coef_.T, dtype=np.float32)
        self.intercepts = classifier.intercept_.copy()

    def rank_topics(self, question: str) -> Ranking:
        text = self.extractor.correct_text(question)
        subject = remove_vehicle_names(text)
        features = self.encoder.transform([subject]).astype(np.float32)
        scores = (features @ self.weights)[0] + self.intercepts
        indexes = np.argsort(-scores)[:RANKED_TOPIC_COUNT]
        concepts = frozenset(self.extractor.list_concepts(text))
        return Ranking(
            scores=[TopicScore(self.topics[index], float(scores[index])) for index in indexes],
            text=text,
            concepts=concepts,
            is_automotive=subject != text
            or not concepts.isdisjoint(self.extractor.automotive_concepts),
        )


@cache
def load_matcher() -> TopicMatcher:
    return TopicMatcher(list(load_topics().values()), load_concepts())
