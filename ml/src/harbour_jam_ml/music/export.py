"""Combines the features and all networks into the one ONNX graph that the app runs."""

from collections.abc import Sequence
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.music.features import (
    INPUT_SAMPLE_RATE,
    SAMPLE_RATE,
    BandSpectrogram,
    ConstantQSpectrogram,
    Decimator,
    measure_frame_power,
    normalize_level,
)
from harbour_jam_ml.music.networks import BeatNetwork, ChordNetwork
from harbour_jam_ml.onnx_export import export_module
from harbour_jam_ml.pcm import PCM_FULL_SCALE

WINDOW_DURATION_SEC = 40
OUTPUT_NAMES = ["beat", "downbeat", "chord", "bass", "power"]
BEATNET_WEIGHT = 0.4
CREMA_WEIGHT = 0.6
LEVEL_RADIUS_FRAMES = 7


def compute_log(probabilities: Tensor) -> Tensor:
    return probabilities.clamp(min=1e-5).log()


def compute_frame_weights(power: Tensor) -> Tensor:
    """Return (frame, 1) weights up to 1 that are low in rests, where the networks only guess."""
    centred = (power + functional.pad(power[:-1], (1, 0))).clamp(min=1e-9)[None, None]
    local_max = functional.max_pool1d(centred, 2 * LEVEL_RADIUS_FRAMES + 1, 1, LEVEL_RADIUS_FRAMES)
    return (centred / local_max).pow(0.25)[0].T


class MusicModel(nn.Module):
    def __init__(
        self,
        beat_network: BeatNetwork,
        chord_network: ChordNetwork,
        beatnets: Sequence[nn.Module],
        crema: nn.Module,
    ) -> None:
        super().__init__()
        self.decimator = Decimator(INPUT_SAMPLE_RATE // SAMPLE_RATE)
        self.band_spectrogram = BandSpectrogram()
        self.constant_q_spectrogram = ConstantQSpectrogram()
        self.beat_network = beat_network
        self.chord_network = chord_network
        self.beatnets = nn.ModuleList(beatnets)
        self.crema = crema

    def predict_beats(self, samples: Tensor) -> tuple[Tensor, ...]:
        magnitudes = self.band_spectrogram(samples)[None]
        published = torch.cat([beatnet(magnitudes) for beatnet in self.beatnets]).mean(0)
        trained = self.beat_network(magnitudes)[0].sigmoid()
        return torch.lerp(trained, published, BEATNET_WEIGHT).unbind(1)

    def predict_chords(self, samples: Tensor) -> tuple[Tensor, ...]:
        magnitudes = self.constant_q_spectrogram(samples)
        outputs = zip(self.chord_network(magnitudes[None]), self.crema(magnitudes), strict=True)
        return tuple(
            torch.lerp(logits[0], compute_log(probabilities), CREMA_WEIGHT).log_softmax(1)
            for logits, probabilities in outputs
        )

    def forward(self, audio: Tensor) -> tuple[Tensor, ...]:
        """Map int16 audio (2, sample_count) to the outputs in OUTPUT_NAMES.

        beat and downbeat are probabilities at BEAT_FRAME_RATE. chord and bass are weighted log
        probabilities, and power is the input's mean square, at CHORD_FRAME_RATE.
        """
        samples = self.decimator(audio[0].float() + audio[1].float()) / (2 * PCM_FULL_SCALE)
        normalized = normalize_level(samples)
        power = measure_frame_power(samples)
        chord, bass = self.predict_chords(normalized)
        weights = compute_frame_weights(power)
        return *self.predict_beats(normalized), weights * chord, weights * bass, power


def export_model(model: nn.Module, output_path: Path) -> None:
    audio = torch.zeros(2, WINDOW_DURATION_SEC * INPUT_SAMPLE_RATE, dtype=torch.int16)
    export_module(model, {"audio": audio}, {}, OUTPUT_NAMES, output_path)
