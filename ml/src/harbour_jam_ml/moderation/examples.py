"""Labelled texts from the public corpora and from the model-labelled files."""

import json
import zlib
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

from harbour_jam.moderation.text_features import split_text

ALLOWED = "allowed"
LABELS = (ALLOWED, "harassment", "threat", "scam")
MODEL_LABELLED_SOURCE = "model_labelled"
GENERATED_SOURCE = "generated"
# The allowed rows of these corpora come from arguments, slur searches and abuse of chatbots.
CONTENTIOUS_SOURCES = frozenset({"cold", "convabuse", "davidson", "surge_toxicity"})


class Split(StrEnum):
    TRAINING = "training"
    VALIDATION = "validation"
    TEST = "test"


@dataclass(frozen=True)
class Example:
    text: str
    label: str
    source: str

    @property
    def group(self) -> str:
        """The set of examples that this one is sampled and reported with."""
        if self.source == GENERATED_SOURCE:
            return "generated"
        if self.source == MODEL_LABELLED_SOURCE:
            return "marketplace_allowed" if self.label == ALLOWED else "marketplace_abuse"
        if self.label == ALLOWED:
            return "contentious_allowed" if self.source in CONTENTIOUS_SOURCES else "everyday"
        return f"public_{self.label}"


def assign_split(text: str) -> Split:
    """Split 80:10:10 by the first tokens, so that variants of one template share a split."""
    bucket = zlib.crc32(" ".join(split_text(text)[:12]).encode()) % 10
    return {0: Split.TEST, 1: Split.VALIDATION}.get(bucket, Split.TRAINING)


def load_public_examples(corpus_directory: Path, split: Split) -> list[Example]:
    """Read JSON Lines files whose rows have text, label and source."""
    rows = (
        json.loads(line)
        for path in sorted(corpus_directory.glob("*.jsonl"))
        for line in path.read_bytes().splitlines()
    )
    return [
        Example(row["text"], row["label"], row["source"])
        for row in rows
        if assign_split(row["text"]) is split
    ]


def load_model_labelled_examples(example_directory: Path, split: Split) -> list[Example]:
    """Read SPLIT/LABEL/*.txt, which hold one example on each line."""
    return [
        Example(line, path.parent.name, MODEL_LABELLED_SOURCE)
        for path in sorted((example_directory / split).glob("*/*.txt"))
        for line in path.read_text(encoding="utf-8").splitlines()
    ]


def load_examples(corpus_directory: Path, example_directory: Path, split: Split) -> list[Example]:
    return [
        *load_public_examples(corpus_directory, split),
        *load_model_labelled_examples(example_directory, split),
    ]
