"""Loads crema's chord network (McFee and Bello, 2017; BSD 2-Clause) from its Keras weights.

PyTorch has no GRU with Keras's hard sigmoid, so the module emits ONNX GRU nodes directly: its
output is valid only in the exported graph.
"""

from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import h5py
import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.music.features import BINS_PER_OCTAVE
from harbour_jam_ml.music.vocabulary import NO_CHORD_CLASS, QUALITIES, get_chord_class

ROOT_NAMES = ("C", "C#", "D", "D#", "E", "F", "F#", "G", "G#", "A", "A#", "B")
MERGED_QUALITIES = {"maj6": "maj", "min6": "min", "minmaj7": "min"}
DYNAMIC_RANGE_DB = 80
GRU_HIDDEN_SIZE = 128


def build_class_mapping() -> Tensor:
    """Return the matrix that sums crema's 170 classes, sorted by label, into the project's."""
    classes = {"N": NO_CHORD_CLASS, "X": NO_CHORD_CLASS + 1} | {
        f"{root_name}:{quality}": get_chord_class(root, MERGED_QUALITIES.get(quality, quality))
        for root, root_name in enumerate(ROOT_NAMES)
        for quality in [*QUALITIES, *MERGED_QUALITIES]
    }
    indices = torch.tensor([classes[label] for label in sorted(classes)])
    # Dropping the last column discards X, crema's class for chords outside its vocabulary.
    return functional.one_hot(indices)[:, :-1].float()


class Crema(nn.Module):
    class_mapping: Tensor

    def __init__(self, weights: dict[str, Tensor]) -> None:
        super().__init__()
        self.register_buffer("class_mapping", build_class_mapping())
        for name, tensor in weights.items():
            self.register_buffer(name, tensor)

    def get_weights(self, layer: str, *names: str) -> list[Tensor]:
        return [self.get_buffer(f"{layer}_{name}") for name in names]

    def apply_normalization(self, number: int, features: Tensor) -> Tensor:
        mean, variance, gamma, beta = self.get_weights(
            f"batch_normalization_{number}", "moving_mean", "moving_variance", "gamma", "beta"
        )
        return (features - mean) * (gamma / (variance + 0.001).sqrt()) + beta

    def apply_convolution(self, number: int, features: Tensor, padding: int) -> Tensor:
        kernel, bias = self.get_weights(f"conv2d_{number}", "kernel", "bias")
        channels = features.permute(0, 3, 1, 2)
        convolved = functional.conv2d(channels, kernel.permute(3, 2, 0, 1), bias, padding=padding)
        return convolved.relu().permute(0, 2, 3, 1)

    def apply_gru(self, number: int, features: Tensor) -> Tensor:
        directions = [
            self.get_weights(f"{direction}_gru_{number}", "kernel", "recurrent_kernel", "bias")
            for direction in ("forward", "backward")
        ]
        kernel, recurrent_kernel, bias = map(torch.stack, zip(*directions, strict=True))
        states = torch.onnx.ops.symbolic(
            "GRU",
            [
                features[:, None],
                kernel.transpose(1, 2),
                recurrent_kernel.transpose(1, 2),
                torch.cat([bias, torch.zeros_like(bias)], dim=1),
            ],
            {
                "direction": "bidirectional",
                "hidden_size": GRU_HIDDEN_SIZE,
                "activations": ["HardSigmoid", "Tanh"] * 2,
                "activation_alpha": [0.2] * 2,
                "activation_beta": [0.5] * 2,
            },
            dtype=features.dtype,
            shape=(features.shape[0], 2, 1, GRU_HIDDEN_SIZE),
        )
        return states.flatten(1)

    def apply_dense(self, layer: str, features: Tensor) -> Tensor:
        kernel, bias = self.get_weights(layer, "kernel", "bias")
        return features @ kernel + bias

    def forward(self, magnitudes: Tensor) -> tuple[Tensor, Tensor]:
        """Map (frame, bin) to chord and bass probabilities, both (frame, class)."""
        harmonics = [magnitudes[:, :-BINS_PER_OCTAVE], magnitudes[:, BINS_PER_OCTAVE:]]
        levels_db = 20 * torch.stack(harmonics, dim=2).clamp(min=1e-5).log10()
        features = (levels_db - levels_db.amax((0, 1))).clamp(min=-DYNAMIC_RANGE_DB)[None]
        features = self.apply_convolution(1, self.apply_normalization(1, features), padding=2)
        features = self.apply_convolution(2, self.apply_normalization(2, features), padding=0)
        features = self.apply_gru(1, self.apply_normalization(3, features)[0, :, 0])
        features = self.apply_gru(2, self.apply_normalization(4, features))
        pitches = self.apply_dense("chord_pitch", features).sigmoid()
        roots = self.apply_dense("chord_root", features).softmax(1)
        bass = self.apply_dense("chord_bass", features).softmax(1)
        features = self.apply_normalization(5, torch.cat([features, pitches, roots, bass], dim=1))
        return self.apply_dense("chord_tag", features).softmax(1) @ self.class_mapping, bass


def load_crema(wheel_path: Path) -> Crema:
    weights = {}

    def collect_weight(path: str, item: h5py.HLObject) -> None:
        if isinstance(item, h5py.Dataset):
            layer, name = path.removesuffix(":0").split("/")[-2:]
            weights[f"{layer}_{name}"] = torch.tensor(item[()])

    with ZipFile(wheel_path) as wheel:
        contents = BytesIO(wheel.read("crema/models/chord/model.h5"))
    with h5py.File(contents) as model_file:
        model_file["model_weights"].visititems(collect_weight)
    return Crema(weights)
