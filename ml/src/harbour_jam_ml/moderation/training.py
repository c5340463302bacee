"""The training loop of the network."""

import logging
import random
from collections.abc import Sequence
from itertools import chain
from statistics import fmean

import torch
from torch.nn import functional
from torch.optim.lr_scheduler import LinearLR

from harbour_jam_ml.moderation.examples import LABELS, Example
from harbour_jam_ml.moderation.network import FeatureEmbedding, TextEncoder
from harbour_jam_ml.moderation.sampling import BATCH_SIZE, SAMPLE_COUNTS, ExampleSampler

LEARNING_RATE = 8e-3
# Low, so that the network relies on the priors instead of memorizing n-grams.
EMBEDDING_LEARNING_RATE = 7e-4
WEIGHT_DECAY = 0.2
LABEL_SMOOTHING = 0.02

logger = logging.getLogger(__name__)


def train_network(
    examples: Sequence[Example],
    encoded_texts: Sequence[torch.Tensor],
    prior_table: torch.Tensor,
    *,
    epoch_count: int,
    seed: int,
) -> tuple[torch.Tensor, TextEncoder]:
    """Return the embedding table, with one row for each feature, and the encoder."""
    random.seed(seed)
    torch.manual_seed(seed)
    sampler = ExampleSampler(examples, encoded_texts)
    labels = torch.tensor([LABELS.index(example.label) for example in examples])
    embedding, encoder = FeatureEmbedding(prior_table), TextEncoder()
    dense_parameters = chain(embedding.projection.parameters(), encoder.parameters())
    optimizers = [
        torch.optim.AdamW(dense_parameters, LEARNING_RATE, weight_decay=WEIGHT_DECAY, fused=True),
        torch.optim.SparseAdam(embedding.learned.parameters(), EMBEDDING_LEARNING_RATE),
    ]
    step_count = epoch_count * sum(SAMPLE_COUNTS.values()) // BATCH_SIZE
    schedulers = [LinearLR(optimizer, 1, 0.01, step_count) for optimizer in optimizers]
    for epoch_index in range(epoch_count):
        losses = []
        for rows, indices in sampler.sample_batches():
            logits = encoder(embedding(indices))
            probabilities = logits.detach().softmax(dim=1)
            sampler.record_errors(rows, 1 - probabilities[range(len(rows)), labels[rows]])
            loss = functional.cross_entropy(logits, labels[rows], label_smoothing=LABEL_SMOOTHING)
            torch.autograd.backward(loss)
            losses.append(loss.item())
            for optimizer, scheduler in zip(optimizers, schedulers, strict=True):
                optimizer.step()
                optimizer.zero_grad()
                scheduler.step()
        logger.info("seed=%d epoch_index=%d loss=%.4f", seed, epoch_index, fmean(losses))
    return embedding.build_table(), encoder.eval()
