"""A bidirectional LSTM over word vectors, which generalizes to wording that no example has."""

import torch
from torch import nn
from torch.nn import functional

from harbour_jam_ml.moderation.examples import LABELS
from harbour_jam_ml.moderation.vocabulary import UNKNOWN_INDEX

EMBEDDING_SIZE = 32
HIDDEN_SIZE = 64
DROPOUT_RATE = 0.1
LEARNED_DROPOUT_RATE = 0.5


class FeatureEmbedding(nn.Module):
    """Embeds a token as the sum over its features of a projected prior and a learned vector."""

    def __init__(self, prior_table: torch.Tensor) -> None:
        super().__init__()
        self.prior_table = prior_table
        self.projection = nn.Linear(prior_table.shape[1], EMBEDDING_SIZE, bias=False)
        self.learned = nn.EmbeddingBag(
            len(prior_table), EMBEDDING_SIZE, mode="sum", padding_idx=UNKNOWN_INDEX, sparse=True
        )
        nn.init.zeros_(self.learned.weight)

    def forward(self, indices: torch.Tensor) -> torch.Tensor:
        """Map (batch, token, feature) indices to (batch, token, EMBEDDING_SIZE) vectors."""
        bags = indices.flatten(0, 1)
        priors = functional.embedding_bag(bags, self.prior_table, mode="sum")
        priors = functional.dropout(priors, DROPOUT_RATE)
        # Dropping learned vectors makes the priors sufficient for features that no example has.
        is_dropped = torch.rand(bags.shape) < LEARNED_DROPOUT_RATE
        vectors: torch.Tensor = self.projection(priors) + self.learned(
            bags.masked_fill(is_dropped, UNKNOWN_INDEX)
        )
        return vectors.view(*indices.shape[:2], EMBEDDING_SIZE)

    def build_table(self) -> torch.Tensor:
        """Return each feature's vector, so that inference needs neither priors nor projection."""
        table: torch.Tensor = self.projection(self.prior_table) + self.learned.weight
        return table.detach()


class TextEncoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.lstm = nn.LSTM(EMBEDDING_SIZE, HIDDEN_SIZE, batch_first=True, bidirectional=True)
        self.dropout = nn.Dropout(DROPOUT_RATE)
        self.head = nn.Linear(2 * HIDDEN_SIZE, len(LABELS))

    def forward(self, embeddings: torch.Tensor) -> torch.Tensor:
        """Return logits of shape (batch, label)."""
        states, _ = self.lstm(self.dropout(embeddings))
        logits: torch.Tensor = self.head(self.dropout(states.max(dim=1).values))
        return logits
