"""The trained text classifier: an ensemble of networks and a linear model over one vocabulary."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

import torch

from harbour_jam_ml.moderation.examples import Example
from harbour_jam_ml.moderation.linear_model import LinearModel, train_linear_model
from harbour_jam_ml.moderation.training import train_network
from harbour_jam_ml.moderation.vocabulary import build_prior_table, build_vocabulary, encode_text

NETWORK_COUNT = 2


@dataclass
class TextClassifier:
    features: list[str]
    linear_model: LinearModel
    # Each network's embedding table and the state of its TextEncoder.
    networks: list[tuple[torch.Tensor, dict[str, torch.Tensor]]]


def train_classifier(
    examples: Sequence[Example], priors: Sequence[Mapping[str, torch.Tensor]], *, epoch_count: int
) -> TextClassifier:
    vocabulary = build_vocabulary(examples, (feature for prior in priors for feature in prior))
    prior_table = build_prior_table(vocabulary, priors)
    encoded_texts = [encode_text(example.text, vocabulary) for example in examples]
    networks = [
        train_network(examples, encoded_texts, prior_table, epoch_count=epoch_count, seed=seed)
        for seed in range(NETWORK_COUNT)
    ]
    return TextClassifier(
        list(vocabulary),
        train_linear_model(examples, encoded_texts, len(vocabulary)),
        [(table, encoder.state_dict()) for table, encoder in networks],
    )


def load_classifier(checkpoint_path: Path) -> TextClassifier:
    with torch.serialization.safe_globals([TextClassifier, LinearModel]):
        classifier: TextClassifier = torch.load(checkpoint_path)
    return classifier
