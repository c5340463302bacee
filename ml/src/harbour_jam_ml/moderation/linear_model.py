"""Logistic regression over n-grams, which covers the long texts of the public corpora."""

from collections.abc import Sequence

import numpy as np
import torch
from scipy import sparse
from sklearn.linear_model import LogisticRegression
from torch import nn

from harbour_jam_ml.moderation.examples import ALLOWED, Example
from harbour_jam_ml.moderation.vocabulary import UNKNOWN_INDEX

# Other groups have weight 1. Contentious rows differ from harassment in stance, which n-grams
# capture poorly. Marketplace abuse is left to the network.
SAMPLE_WEIGHTS = {"contentious_allowed": 0.1, "generated": 0.05, "marketplace_abuse": 0.2}


class LinearModel(nn.Module):
    def __init__(self, feature_count: int) -> None:
        super().__init__()
        self.inverse_frequencies = nn.Buffer(torch.ones(feature_count))
        self.weights = nn.Buffer(torch.zeros(feature_count))
        self.bias = nn.Buffer(torch.zeros(()))

    def forward(self, indices: torch.Tensor) -> torch.Tensor:
        """Return the log-odds that the text with these feature indices is abusive."""
        values = self.inverse_frequencies[indices]
        return (values * self.weights[indices]).sum() / values.square().sum().sqrt() + self.bias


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
    regression = LogisticRegression(C=10, solver="liblinear", dual=True, tol=0.05, random_state=0)
    regression.fit(
        sparse.diags(1 / norms) @ counts @ sparse.diags(inverse_frequencies),
        [example.label != ALLOWED for example in examples],
        [SAMPLE_WEIGHTS.get(example.group, 1) for example in examples],
    )
    model = LinearModel(feature_count)
    model.inverse_frequencies.copy_(torch.from_numpy(inverse_frequencies))
    model.weights.copy_(torch.from_numpy(regression.coef_[0]))
    model.bias.fill_(regression.intercept_[0])
    return model
