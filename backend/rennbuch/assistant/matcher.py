"""Ranks the topics for a question, by a linear classifier's margin plus cosine similarity."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_matrix
from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.pipeline import FeatureUnion, Pipeline, make_pipeline
from sklearn.preprocessing import Normalizer, label_binarize, normalize
from sklearn.svm import LinearSVC

from rennbuch.assistant.features import FeatureExtractor, list_stems, remove_vehicle_names
from rennbuch.assistant.knowledge import Concepts, Topic, TopicText, load_concepts, load_topics
from rennbuch.assistant.text import normalize_text

REGULARIZATION_C = 2
TOLERANCE = 0.01
SIMILARITY_WEIGHT = 3
RANKED_TOPIC_COUNT = 6


@dataclass(frozen=True)
class TopicScore:
    topic: Topic
    # About 2 for a listed phrasing and -1 for a topic with nothing in common.
    score: float


@dataclass(frozen=True)
class Ranking:
    """The nearest topics, the best first."""

    scores: list[TopicScore]
    # Normalized, with its typos corrected.
    text: str
    concepts: frozenset[str]
    # The automotive concepts, apart from the car itself.
    subject_concepts: frozenset[str]
    is_automotive: bool
    known_word_fraction: float


def list_training_texts(topic: Topic, localized: TopicText) -> tuple[str, ...]:
    """An engine's topic learns only the names of its faults; weak_points finds it otherwise."""
    if topic.engine_pattern:
        return localized.phrasings
    return (localized.title, localized.answer, *localized.phrasings)


def create_encoder(extractor: FeatureExtractor) -> Pipeline:
    """Returns the pipeline from text to a TF-IDF vector, with a weight for each kind of feature."""
    feature_kinds: dict[str, tuple[float, dict[str, object]]] = {
        "automotive_concepts": (2, {"analyzer": extractor.list_automotive_concepts}),
        "general_concepts": (1.5, {"analyzer": extractor.list_general_concepts}),
        "concept_pairs": (1, {"analyzer": extractor.list_concept_pairs, "min_df": 2}),
        "stems": (1, {"analyzer": list_stems}),
        "word_pairs": (0.7, {"token_pattern": r"\w+", "ngram_range": (2, 2), "min_df": 2}),
        "characters": (0.4, {"analyzer": "char_wb", "ngram_range": (4, 4), "min_df": 3}),
    }
    vectorizers = [
        (name, TfidfVectorizer(binary=True, norm=None, **options))
        for name, (_, options) in feature_kinds.items()
    ]
    weights = {name: weight for name, (weight, _) in feature_kinds.items()}
    return make_pipeline(FeatureUnion(vectorizers, transformer_weights=weights), Normalizer())


def create_topic_documents(features: csr_matrix, labels: Sequence[int]) -> csr_matrix:
    """Returns one TF-IDF row per topic, in which a feature that few topics have weighs most."""
    membership = label_binarize(labels, classes=sorted(set(labels)), sparse_output=True)
    counts = membership.T @ (features > 0)
    idf = np.log(counts.shape[0] / counts.getnnz(axis=0))
    return normalize(counts.log1p().multiply(idf).tocsr())


def train_weights(
    features: csr_matrix, labels: Sequence[int]
) -> tuple[NDArray[np.float32], NDArray[np.float32]]:
    """Returns a column of weights and an intercept per label, in ascending order of label.

    The margin and the similarity are both linear in the features, so one matrix gives their sum.
    """
    documents = create_topic_documents(features, labels)
    weights = (SIMILARITY_WEIGHT * documents.T.astype(np.float32)).toarray(order="C")
    intercepts = np.zeros(weights.shape[1], np.float32)
    # One fit for all labels would hold several float64 copies of the matrix.
    label_array = np.array(labels)
    for column, label in enumerate(np.unique(label_array)):
        classifier = LinearSVC(C=REGULARIZATION_C, tol=TOLERANCE, random_state=0)
        classifier.fit(features, label_array == label)
        weights[:, column] += classifier.coef_[0]
        intercepts[column] = classifier.intercept_[0]
    return weights, intercepts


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
        self.encoder = create_encoder(self.extractor)
        subjects = [remove_vehicle_names(self.extractor.correct_text(text)) for text in texts]
        features = self.encoder.fit_transform(subjects)
        self.topics = [topics[index] for index in sorted(set(labels))]
        self.weights, self.intercepts = train_weights(features, labels)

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
            subject_concepts=frozenset(self.extractor.list_automotive_concepts(text)),
            known_word_fraction=self.extractor.calculate_known_fraction(subject),
            is_automotive=subject != text
            or not concepts.isdisjoint(self.extractor.automotive_concepts),
        )


@cache
def load_matcher() -> TopicMatcher:
    return TopicMatcher(list(load_topics().values()), load_concepts())
