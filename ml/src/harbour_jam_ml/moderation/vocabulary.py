"""The classifier's features and what is known of each before training."""

import re
import tomllib
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from pathlib import Path

import numpy as np
import torch
from harbour_jam.moderation.text_features import extract_features, tokenize_text

from harbour_jam_ml.moderation.examples import MODEL_LABELLED_SOURCE, Example

UNKNOWN_INDEX = 0
MIN_FEATURE_COUNT = 12
# A feature that occurs in two model-labelled examples is kept.
MODEL_LABELLED_COUNT_WEIGHT = 6
WORD_VECTORS_PER_LANGUAGE = 25_000
WORD_VECTOR_SIZE = 128
# These set the initial influence of each prior on the network.
WORD_VECTOR_NORM = 3.5
WORD_CLASS_VALUE = 2

ENGLISH_WORD = re.compile(r"[a-z]+")
CHINESE_WORD = re.compile(r"[\u3400-\u9fff]{1,4}")


def load_lexicon(path: Path) -> dict[str, torch.Tensor]:
    """Map each term's feature to a vector that is non-zero for each word class of the term."""
    word_classes = tomllib.loads(path.read_text(encoding="utf-8"))
    vectors: dict[str, torch.Tensor] = {}
    for class_index, terms in enumerate(word_classes.values()):
        for term in terms.split(","):
            vector = vectors.setdefault(_get_feature(term), torch.zeros(len(word_classes)))
            vector[class_index] = WORD_CLASS_VALUE
    return vectors


def load_word_vectors(path: Path, word_pattern: re.Pattern[str]) -> dict[str, torch.Tensor]:
    """Map the most frequent words' features to the principal components of their vectors.

    path is an .npz file with words (most frequent first), rows (an index for each) and vectors.
    """
    archive = np.load(path)
    row_by_feature: dict[str, int] = {}
    for word, row in zip(archive["words"].tolist(), archive["rows"].tolist(), strict=True):
        if word_pattern.fullmatch(word):
            row_by_feature.setdefault(_get_feature(word), row)
        if len(row_by_feature) == WORD_VECTORS_PER_LANGUAGE:
            break
    vectors = torch.from_numpy(archive["vectors"][list(row_by_feature.values())])
    vectors = torch.nn.functional.normalize(vectors)
    vectors -= vectors.mean(dim=0)
    left, singular_values, _ = torch.linalg.svd(vectors, full_matrices=False)
    # The square root keeps the first components, which mostly encode frequency, from dominating.
    components = (left * singular_values.sqrt())[:, :WORD_VECTOR_SIZE]
    return dict(
        zip(
            row_by_feature,
            WORD_VECTOR_NORM * torch.nn.functional.normalize(components),
            strict=True,
        )
    )


def build_vocabulary(examples: Iterable[Example], prior_features: Iterable[str]) -> dict[str, int]:
    """Index prior_features and the frequent features of examples. "" has UNKNOWN_INDEX."""
    counts: Counter[str] = Counter()
    for example in examples:
        weight = MODEL_LABELLED_COUNT_WEIGHT if example.source == MODEL_LABELLED_SOURCE else 1
        counts.update(
            {feature: weight for row in extract_features(example.text) for feature in row}
        )
    frequent_features = {feature for feature, count in counts.items() if count >= MIN_FEATURE_COUNT}
    features = sorted({"", *frequent_features, *prior_features})
    return {feature: index for index, feature in enumerate(features)}


def build_prior_table(
    vocabulary: Mapping[str, int], priors: Sequence[Mapping[str, torch.Tensor]]
) -> torch.Tensor:
    """Concatenate each feature's vectors from priors, with zeros where a prior lacks it."""
    tables = []
    for prior in priors:
        vectors = torch.stack(list(prior.values()))
        table = torch.zeros(len(vocabulary), vectors.shape[1])
        table[[vocabulary[feature] for feature in prior]] = vectors
        tables.append(table)
    return torch.cat(tables, dim=1)


def encode_text(text: str, vocabulary: Mapping[str, int]) -> torch.Tensor:
    """Return feature indices of shape (token_count, FEATURES_PER_TOKEN)."""
    return torch.tensor(
        [
            [vocabulary.get(feature, UNKNOWN_INDEX) for feature in row]
            for row in extract_features(text)
        ]
    )


def _get_feature(term: str) -> str:
    return " ".join(tokenize_text(term))
