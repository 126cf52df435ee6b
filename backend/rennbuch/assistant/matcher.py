"""Ranks the topics for a question, with a classifier trained on their phrasings."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

import numpy as np

from rennbuch.assistant.classifier import LinearClassifier
from rennbuch.assistant.features import VEHICLE_CONCEPT, FeatureExtractor, remove_vehicle_names
from rennbuch.assistant.knowledge import Concepts, Topic, load_concepts, load_topics
from rennbuch.assistant.negation import remove_negated_phrases

RANKED_TOPIC_COUNT = 12
KEY_CONCEPT_BONUS = 0.3


@dataclass(frozen=True)
class TopicScore:
    topic: Topic
    # About 2 for a listed phrasing and -1 for a topic with nothing in common.
    score: float


@dataclass(frozen=True)
class Ranking:
    # The nearest topics, the best first.
    scores: list[TopicScore]
    # Normalized, with typos corrected and negated phrases removed.
    text: str
    concepts: frozenset[str]
    # The automotive concepts, apart from the car itself.
    subject_concepts: frozenset[str]
    is_automotive: bool
    known_word_fraction: float


def list_training_texts(topic: Topic) -> list[str]:
    """An engine's topic learns only the names of its faults; weak_points finds it otherwise."""
    texts = [*topic.en.phrasings, *topic.fr.phrasings]
    if topic.engine_pattern:
        return texts
    return [*texts, topic.en.title, topic.fr.title, topic.en.answer, topic.fr.answer]


class TopicMatcher:
    def __init__(self, topics: Iterable[Topic], concepts: Concepts) -> None:
        self.topics = [topic for topic in topics if list_training_texts(topic)]
        examples = [
            (text, index)
            for index, topic in enumerate(self.topics)
            for text in list_training_texts(topic)
        ]
        texts, labels = zip(*examples, strict=True)
        self.extractor = FeatureExtractor(concepts, texts)
        subjects = (remove_vehicle_names(self.extractor.correct_text(text)) for text in texts)
        self.classifier = LinearClassifier(
            list(map(self.extractor.extract_features, subjects)), labels
        )

    def rank_topics(self, question: str) -> Ranking:
        extractor = self.extractor
        text = remove_negated_phrases(extractor.correct_text(question))
        subject = remove_vehicle_names(text)
        vector = self.classifier.encode_features(extractor.extract_features(subject))
        scores = self.classifier.calculate_scores(vector)
        concepts = frozenset(extractor.list_concepts(subject))
        scores += [KEY_CONCEPT_BONUS * bool(topic.key_concepts & concepts) for topic in self.topics]
        indexes = np.argsort(-scores)[:RANKED_TOPIC_COUNT]
        automotive_concepts = concepts & extractor.automotive_concepts
        return Ranking(
            scores=[TopicScore(self.topics[index], float(scores[index])) for index in indexes],
            text=text,
            concepts=concepts,
            subject_concepts=automotive_concepts - {VEHICLE_CONCEPT},
            is_automotive=subject != text or bool(automotive_concepts),
            known_word_fraction=extractor.calculate_known_fraction(subject),
        )


@cache
def load_matcher() -> TopicMatcher:
    return TopicMatcher(load_topics().values(), load_concepts())
