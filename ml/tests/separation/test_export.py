import numpy as np
import onnxruntime
import torch

from harbour_jam_ml.separation.export import (
    CHUNK_SAMPLE_COUNT,
    STRIDE_SAMPLE_COUNT,
    export_separator,
)


class EqualSplitNetwork(torch.nn.Module):
    def forward(self, features):
        gains = torch.tensor([0.25, 0.25, 0.0])[:, None, None]
        return gains.expand(1, 4, 3, *features.shape[2:])


def test_exported_graph_reconstructs_every_sample_across_chunks(tmp_path):
    export_separator(EqualSplitNetwork(), tmp_path / "separation.onnx")
    session = onnxruntime.InferenceSession(tmp_path / "separation.onnx")
    shape = (2, STRIDE_SAMPLE_COUNT + CHUNK_SAMPLE_COUNT)
    mixture = np.random.default_rng(0).integers(-9000, 9000, shape, dtype=np.int16)
    first_chunk, second_chunk = mixture[:, :CHUNK_SAMPLE_COUNT], mixture[:, STRIDE_SAMPLE_COUNT:]

    _, state = session.run(None, {"mixture": first_chunk, "state": np.zeros(1, np.float32)})
    stems, _ = session.run(None, {"mixture": second_chunk, "state": state})

    assert np.abs(stems - second_chunk[:, :STRIDE_SAMPLE_COUNT] / 4).max() < 2
