"""Logistic regression over n-grams, which covers the long texts of the public corpora."""

from collections.abc import Sequence

import numpy as np
import torch
from scipy import sparse
from sklearn.linear_model import LogisticRegression
from torch import nn
from torch.nn import functional

from harbour_jam_ml.moderation.examples import Example
from harbour_jam_ml.moderation.vocabulary import UNKNOWN_INDEX

# Other groups have weight 1. Contentious rows differ from harassment in stance, which n-grams
# capture poorly. Marketplace abuse is left to the network.
SAMPLE_WEIGHTS = {"contentious_allowed": 0.1, "generated": 0.05, "marketplace_abuse": 0.2}
# The labels that each output detects. Scams are much easier to tell from chat than harassment is,
# so they have an output and a threshold of their own.
OUTPUT_LABELS = (("harassment", "threat"), ("scam",))


class LinearModel(nn.Module):
    def __init__(self, feature_count: int) -> None:
        super().__init__()
        self.inverse_frequencies = nn.Buffer(torch.ones(feature_count))
        self.weights = nn.Buffer(torch.zeros(feature_count, len(OUTPUT_LABELS)))
        self.bias = nn.Buffer(torch.zeros(len(OUTPUT_LABELS)))

    def forward(self, indices: torch.Tensor) -> torch.Tensor:
        """Return the log-odds of each output for the text with these feature indices."""
        values = self.inverse_frequencies[indices.flatten()]
        return functional.normalize(values, dim=0) @ self.weights[indices.flatten()] + self.bias


def train_linear_model(
    examples: Sequence[Example], encoded_texts: Sequence[torch.Tensor], feature_count: int
) -> LinearModel:
    columns = torch.cat(list(encoded_texts)).flatten().numpy()
    rows = np.repeat(np.arange(len(examples)), [indices.numel() for indices in encoded_texts])
    counts = sparse.csr_matrix(
        (np.ones(len(rows)), (rows, columns)), shape=(len(examples), feature_count)
    )
    inverse_frequencies = 1 + np.log(len(examples) / (1 + counts.getnnz(axis=0)))
    inverse_frequencies[UNKNOWN_INDEX] = 0
    norms = np.sqrt(counts @ inverse_frequencies**2)
    features = sparse.diags(1 / norms) @ counts @ sparse.diags(inverse_frequencies)
    sample_weights = [SAMPLE_WEIGHTS.get(example.group, 1) for example in examples]
    model = LinearModel(feature_count)
    model.inverse_frequencies.copy_(torch.from_numpy(inverse_frequencies))
    regression = LogisticRegression(C=10, solver="liblinear", dual=True, tol=0.05, random_state=0)
    for index, labels in enumerate(OUTPUT_LABELS):
        regression.fit(features, [example.label in labels for example in examples], sample_weights)
        model.weights[:, index] = torch.from_numpy(regression.coef_[0])
        model.bias[index] = regression.intercept_[0]
    return model
