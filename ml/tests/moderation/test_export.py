import numpy as np
import onnxruntime
import pytest
import torch
from harbour_jam.moderation.text_features import extract_features

from harbour_jam_ml.moderation.classifier import TextClassifier
from harbour_jam_ml.moderation.examples import LABELS, Example
from harbour_jam_ml.moderation.export import export_classifier
from harbour_jam_ml.moderation.linear_model import train_linear_model
from harbour_jam_ml.moderation.network import EMBEDDING_SIZE, TextEncoder
from harbour_jam_ml.moderation.vocabulary import build_vocabulary, encode_text

EXAMPLES = [
    Example("see you at eight", "allowed", "sample"),
    Example("you idiot", "harassment", "sample"),
    Example("claim your prize", "scam", "sample"),
] * 20
VOCABULARY = build_vocabulary(EXAMPLES, [])


@pytest.fixture
def encoder():
    torch.manual_seed(0)
    return TextEncoder().eval().requires_grad_(False)


@pytest.fixture
def classifier(encoder):
    encoded_texts = [encode_text(example.text, VOCABULARY) for example in EXAMPLES]
    linear_model = train_linear_model(EXAMPLES, encoded_texts, len(VOCABULARY))
    table = torch.randn(len(VOCABULARY), EMBEDDING_SIZE)
    return TextClassifier(list(VOCABULARY), linear_model, [(table, encoder.state_dict())])


def run_exported_model(classifier, text, output_name):
    session = onnxruntime.InferenceSession(export_classifier(classifier).SerializeToString())
    return session.run([output_name], {"input": np.array(extract_features(text), dtype=object)})[0]


def test_exported_network_matches_pytorch(classifier, encoder):
    text = "see your unknown prize at eight"
    table, _ = classifier.networks[0]
    logits = encoder(table[encode_text(text, VOCABULARY)].sum(dim=1)[None])[0]

    log_odds, *_ = run_exported_model(classifier, text, "log_odds")

    assert log_odds == pytest.approx((logits[1:].logsumexp(0) - logits[0]).item(), abs=0.005)


def test_exported_linear_model_matches_pytorch(classifier):
    text = "claim your unknown prize"
    expected = classifier.linear_model(encode_text(text, VOCABULARY)).tolist()

    _, *log_odds = run_exported_model(classifier, text, "log_odds")

    assert log_odds == pytest.approx(expected, abs=0.005)


def test_exported_model_blocks_a_learned_scam(classifier):
    assert run_exported_model(classifier, "claim your prize", "is_blocked").item() is True


def test_exported_model_allows_learned_chat(classifier, encoder):
    encoder.head.bias[LABELS.index("allowed")] = 2

    assert run_exported_model(classifier, "see you at eight", "is_blocked").item() is False


def test_reason_is_the_most_probable_abuse_label(classifier, encoder):
    encoder.head.bias[LABELS.index("threat")] = 10

    assert run_exported_model(classifier, "anything", "reason").item() == "threat"
