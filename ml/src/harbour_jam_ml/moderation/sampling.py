"""Selection and batching of the examples that the network sees in one epoch."""

import random
from collections import defaultdict
from collections.abc import Iterator, Sequence

import torch
from torch.nn.utils.rnn import pad_sequence

from harbour_jam_ml.moderation.examples import Example

BATCH_SIZE = 96
# Longer texts are slow to train on and unlike chat, so only the linear model learns from them.
MAX_TOKEN_COUNT = 48
CONCATENATION_RATE = 0.15
MIN_SAMPLING_WEIGHT = 0.08
# The model-labelled groups are small but closest to what users write, so they are oversampled.
SAMPLE_COUNTS = {
    "marketplace_allowed": 6000,
    "marketplace_abuse": 6500,
    "generated": 5500,
    "everyday": 14000,
    "contentious_allowed": 700,
    "public_harassment": 500,
    "public_scam": 200,
}


class ExampleSampler:
    """Draws from each group, preferring examples that are unseen or were misclassified."""

    def __init__(self, examples: Sequence[Example], encoded_texts: Sequence[torch.Tensor]) -> None:
        self._encoded_texts = encoded_texts
        self._weights = torch.ones(len(examples))
        self._rows_by_group: dict[str, list[int]] = defaultdict(list)
        for row, example in enumerate(examples):
            if len(encoded_texts[row]) <= MAX_TOKEN_COUNT:
                self._rows_by_group[example.group].append(row)

    def sample_batches(self) -> Iterator[tuple[list[int], torch.Tensor]]:
        """Yield the rows of the examples in each batch, with their feature indices."""
        samples = [
            (row, self._add_allowed_context(self._encoded_texts[row]))
            for group, rows in self._rows_by_group.items()
            for row in random.choices(rows, self._weights[rows].tolist(), k=SAMPLE_COUNTS[group])
        ]
        # Sorting by length leaves almost no padding, so the encoder needs no mask.
        samples.sort(key=lambda sample: (len(sample[1]), random.random()))
        start_indices = range(0, len(samples), BATCH_SIZE)
        for start_index in random.sample(start_indices, len(start_indices)):
            batch_rows, texts = zip(*samples[start_index : start_index + BATCH_SIZE], strict=True)
            yield list(batch_rows), pad_sequence(list(texts), batch_first=True)

    def record_errors(self, rows: list[int], error_probabilities: torch.Tensor) -> None:
        self._weights[rows] = MIN_SAMPLING_WEIGHT + error_probabilities

    def _add_allowed_context(self, indices: torch.Tensor) -> torch.Tensor:
        """Join allowed sentences to some texts, so that length and politeness decide nothing."""
        if random.random() >= CONCATENATION_RATE:
            return indices
        sentence_count = random.choice((1, 1, 1, 2, 4))
        for row in random.choices(self._rows_by_group["marketplace_allowed"], k=sentence_count):
            first, second = random.sample([indices, self._encoded_texts[row]], 2)
            # The slices drop the two boundary tokens at the joint.
            indices = torch.cat([first[:-1], second[1:]])
        return indices
