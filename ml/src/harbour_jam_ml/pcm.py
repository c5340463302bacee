"""The int16 format in which the app stores audio, and the graph that converts audio to it.

The constants here have counterparts in frontend/src/practice/.
"""

from pathlib import Path

import torch
from torch import Tensor, nn

from harbour_jam_ml.onnx_export import export_module

PCM_FULL_SCALE = 16_384
"""The int16 value of amplitude 1. A stem can peak above its mixture, so 6 dB stay free."""
SAMPLES_PER_PEAK = 882
PEAKS_PER_BLOCK = 250


def quantize_samples(samples: Tensor) -> Tensor:
    return samples.round().clamp(-32_768, 32_767)


class PcmEncoder(nn.Module):
    def forward(self, audio: Tensor, downmix: Tensor) -> tuple[Tensor, Tensor]:
        """Convert float audio (channel, sample) to int16 stereo and waveform peaks of 0 to 255."""
        stereo = downmix @ audio
        peaks = stereo.abs().reshape(2, -1, SAMPLES_PER_PEAK).amax(2).amax(0).clamp(max=1)
        return quantize_samples(stereo * PCM_FULL_SCALE).short(), (peaks * 255).round().short()


def export_pcm_encoder(path: Path) -> None:
    inputs = {
        "audio": torch.zeros(6, SAMPLES_PER_PEAK * PEAKS_PER_BLOCK),
        "downmix": torch.zeros(2, 6),
    }
    dynamic_shapes = {"audio": {0: "channel_count"}, "downmix": {1: "channel_count"}}
    export_module(PcmEncoder(), inputs, dynamic_shapes, ["pcm", "peaks"], path)
