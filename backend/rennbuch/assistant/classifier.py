"""A linear text classifier on NumPy alone.

Importing scikit-learn, which has the same algorithms, would add over 90 MB to each API process.
"""

from collections import Counter
from collections.abc import Mapping, Sequence
from math import log
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

# The features of one text, each with the weight of its kind.
Features = Mapping[str, float]

# A feature with a space joins two others, and is noise unless it occurs this often.
MIN_COMPOUND_FEATURE_COUNT = 2
REGULARIZATION_C = 1.5
EPOCH_COUNT = 5
SIMILARITY_WEIGHT = 3


class SparseVector(NamedTuple):
    indexes: NDArray[np.intp]
    values: NDArray[np.float32]


class LinearClassifier:
    """Scores a label by its SVM margin plus the cosine similarity to all its examples.

    Both are linear in the TF-IDF features, so one matrix gives their sum.
    """

    def __init__(self, examples: Sequence[Features], labels: Sequence[int]) -> None:
        counts = Counter(feature for features in examples for feature in features)
        vocabulary = [
            feature
            for feature, count in counts.items()
            if count >= MIN_COMPOUND_FEATURE_COUNT or " " not in feature
        ]
        self.indexes_by_feature = {feature: index for index, feature in enumerate(vocabulary)}
        self.idf = np.array(
            [1 + log(len(examples) / counts[feature]) for feature in vocabulary], np.float32
        )
        self.weights: NDArray[np.floating] = np.zeros(
            (len(vocabulary), max(labels) + 1), np.float32
        )
        self.intercepts = np.zeros(max(labels) + 1, np.float32)
        vectors = [self.encode_features(features) for features in examples]
        self.train_margins(vectors, labels)
        self.add_similarities(vectors, labels)
        # Scores need three digits, and this matrix is the largest object of an API process.
        self.weights = self.weights.astype(np.float16)

    def encode_features(self, features: Features) -> SparseVector:
        """Returns the TF-IDF vector of unit length. Unknown features are left out."""
        known = [feature for feature in features if feature in self.indexes_by_feature]
        indexes = np.array([self.indexes_by_feature[feature] for feature in known], np.intp)
        values = np.array([features[feature] for feature in known], np.float32) * self.idf[indexes]
        return SparseVector(indexes, values / np.linalg.norm(values) if known else values)

    def calculate_scores(self, vector: SparseVector) -> NDArray[np.float32]:
        return vector.values @ self.weights[vector.indexes] + self.intercepts

    def train_margins(self, vectors: Sequence[SparseVector], labels: Sequence[int]) -> None:
        """Trains all one-vs-rest SVMs at once: dual coordinate descent, squared hinge loss."""
        label_count = len(self.intercepts)
        signs_by_label = 2 * np.eye(label_count, dtype=np.float32) - 1
        duals = np.zeros((len(vectors), label_count), np.float32)
        ridge = 1 / (2 * REGULARIZATION_C)
        # The squared length of a vector is 2: 1 for its features and 1 for the intercept.
        curvature = 2 + ridge
        generator = np.random.default_rng(0)
        for _ in range(EPOCH_COUNT):
            for index in generator.permutation(len(vectors)).tolist():
                vector, signs = vectors[index], signs_by_label[labels[index]]
                rows = self.weights.take(vector.indexes, axis=0)
                scores = vector.values @ rows + self.intercepts
                gradients = signs * scores - 1 + ridge * duals[index]
                steps = np.maximum(-gradients / curvature, -duals[index])
                duals[index] += steps
                updates = steps * signs
                rows += np.dot(vector.values[:, np.newaxis], updates[np.newaxis])
                self.weights[vector.indexes] = rows
                self.intercepts += updates

    def add_similarities(self, vectors: Sequence[SparseVector], labels: Sequence[int]) -> None:
        """Treats each label's examples as one document, so a rare, decisive word counts."""
        counts_by_label: list[Counter[int]] = [Counter() for _ in self.intercepts]
        for vector, label in zip(vectors, labels, strict=True):
            counts_by_label[label].update(vector.indexes.tolist())
        label_counts = np.bincount([index for counts in counts_by_label for index in counts])
        for label, counts in enumerate(counts_by_label):
            indexes = list(counts)
            idf = np.log(len(counts_by_label) / label_counts[indexes])
            document = np.log1p(list(counts.values())) * idf
            self.weights[indexes, label] += SIMILARITY_WEIGHT * document / np.linalg.norm(document)
