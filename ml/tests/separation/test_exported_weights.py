import numpy as np
import onnxruntime
import pytest
import torch

from harbour_jam_ml.separation.export import CHUNK_SAMPLE_COUNT, ChunkSeparator
from harbour_jam_ml.separation.exported_weights import load_exported_network


def test_loaded_network_gives_the_stems_of_the_exported_graph(app_model_directory):
    model_path = app_model_directory / "separation.onnx"
    mixture = np.random.default_rng(0).integers(-9000, 9000, (2, CHUNK_SAMPLE_COUNT), np.int16)
    session = onnxruntime.InferenceSession(model_path)
    expected, _ = session.run(None, {"mixture": mixture, "state": np.zeros(1, np.float32)})

    separator = ChunkSeparator(load_exported_network(model_path))

    stems, _ = separator(torch.tensor(mixture), torch.zeros(1))
    assert np.abs(stems.numpy() - expected).max() <= 3


def test_another_model_is_refused(app_model_directory):
    with pytest.raises(ValueError, match="not a SeparationNetwork"):
        load_exported_network(app_model_directory / "pcm.onnx")
