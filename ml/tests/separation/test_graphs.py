import numpy as np
import onnxruntime
import pytest
import torch

from harbour_jam_ml.separation.evaluation import calculate_sdr, separate_mixture
from harbour_jam_ml.separation.graphs import (
    PCM_FULL_SCALE,
    SAMPLES_PER_PEAK,
    PcmEncoder,
    export_separator,
)


class EqualSplitNetwork(torch.nn.Module):
    def forward(self, features):
        gains = torch.tensor([0.25, 0.25, 0.0])[:, None, None]
        return gains.expand(1, 4, 3, *features.shape[2:])


def test_exported_graph_reconstructs_every_sample_across_chunks(tmp_path):
    export_separator(EqualSplitNetwork(), tmp_path / "separation.onnx")
    mixture = np.random.default_rng(0).uniform(-1, 1, (2, 300_000)).astype(np.float32)

    stems = separate_mixture(onnxruntime.InferenceSession(tmp_path / "separation.onnx"), mixture)

    assert np.abs(stems - mixture / 4).max() < 2 / PCM_FULL_SCALE


def test_pcm_encoder_clips_instead_of_wrapping():
    pcm, _ = PcmEncoder()(torch.full((2, SAMPLES_PER_PEAK), 3.0), torch.eye(2))

    assert (pcm == 32_767).all()


def test_sdr_of_a_ten_percent_error_is_20_db():
    reference = np.ones((2, 100))

    assert calculate_sdr(reference, 0.9 * reference) == pytest.approx(20)


def test_sdr_of_a_silent_reference_is_undefined():
    assert np.isnan(calculate_sdr(np.zeros((2, 100)), np.ones((2, 100))))
