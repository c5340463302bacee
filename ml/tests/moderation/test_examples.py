import json
from itertools import combinations
from pathlib import Path

import pytest
from harbour_jam.moderation.text_features import tokenize_text

from harbour_jam_ml.moderation.examples import (
    LABELS,
    Split,
    assign_split,
    load_model_labelled_examples,
    load_public_examples,
)
from harbour_jam_ml.moderation.grammars import generate_examples

EXAMPLE_DIRECTORY = Path(__file__).parents[2] / "data" / "moderation"


def load_token_sequences(split):
    examples = load_model_labelled_examples(EXAMPLE_DIRECTORY, split)
    return {tuple(tokenize_text(example.text)) for example in examples}


def test_variants_of_one_template_share_a_split():
    assert len({assign_split(f"You won ${amount}, claim now") for amount in range(100, 200)}) == 1


def test_each_public_row_is_in_exactly_one_split(tmp_path):
    texts = [chr(code_point) for code_point in range(0x4E00, 0x4E64)]
    rows = [json.dumps({"text": text, "label": "allowed", "source": "sample"}) for text in texts]
    (tmp_path / "sample.jsonl").write_text("\n".join(rows))

    examples = [example for split in Split for example in load_public_examples(tmp_path, split)]

    assert sorted(example.text for example in examples) == texts


@pytest.mark.parametrize("split", Split)
def test_each_model_labelled_split_has_every_label(split):
    examples = load_model_labelled_examples(EXAMPLE_DIRECTORY, split)

    assert {example.label for example in examples} == set(LABELS)


@pytest.mark.parametrize(("first", "second"), list(combinations(Split, 2)))
def test_model_labelled_splits_share_no_example(first, second):
    assert load_token_sequences(first) & load_token_sequences(second) == set()


def test_grammars_expand_every_rule_reference():
    examples = generate_examples(EXAMPLE_DIRECTORY / "grammars")

    assert {"{" in example.text for example in examples} == {False}
