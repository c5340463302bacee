"""Loads the three BeatNet networks (Heydari, Cwitkowitz and Duan, 2021; CC BY 4.0).

The exporter takes minutes to trace nn.LSTM frame by frame, so the module emits ONNX LSTM nodes
directly: its output is valid only in the exported graph.
"""

from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.music.networks import compute_positive_difference
from harbour_jam_ml.onnx_export import convert_to_onnx_gate_order


class BeatNet(nn.Module):
    """Attribute names match the keys of the published state dictionaries."""

    def __init__(self) -> None:
        super().__init__()
        self.conv1 = nn.Conv1d(1, 2, 10)
        self.linear0 = nn.Linear(262, 150)
        self.lstm = nn.LSTM(150, 150, num_layers=2, batch_first=True)
        self.linear = nn.Linear(150, 3)

    def apply_lstm_layer(self, index: int, features: Tensor) -> Tensor:
        weight, recurrent_weight, bias, recurrent_bias = (
            convert_to_onnx_gate_order(self.lstm.get_parameter(f"{name}_l{index}"))[None]
            for name in ("weight_ih", "weight_hh", "bias_ih", "bias_hh")
        )
        states = torch.onnx.ops.symbolic(
            "LSTM",
            [features[:, None], weight, recurrent_weight, torch.cat([bias, recurrent_bias], dim=1)],
            {"hidden_size": self.lstm.hidden_size},
            dtype=features.dtype,
            shape=(features.shape[0], 1, 1, self.lstm.hidden_size),
        )
        return states.flatten(1)

    def forward(self, magnitudes: Tensor) -> Tensor:
        """Map (1, frame, band) to beat and downbeat probabilities (1, frame, 2)."""
        levels = torch.log10(1 + magnitudes)
        frames = torch.cat([levels, compute_positive_difference(levels)], dim=2).transpose(0, 1)
        encoded = functional.max_pool1d(self.conv1(frames).relu(), 2).flatten(1)
        states = self.apply_lstm_layer(1, self.apply_lstm_layer(0, self.linear0(encoded)))
        other_beat, downbeat, _ = self.linear(states)[None].softmax(2).unbind(2)
        return torch.stack([other_beat + downbeat, downbeat], dim=2)


def load_beatnets(wheel_path: Path) -> list[BeatNet]:
    networks = [BeatNet() for _ in range(3)]
    with ZipFile(wheel_path) as wheel:
        for number, network in enumerate(networks, start=1):
            weights = wheel.read(f"BeatNet/models/model_{number}_weights.pt")
            network.load_state_dict(torch.load(BytesIO(weights), map_location="cpu"))
    return networks
