"""Combines the features and all networks into the one ONNX graph that the app runs."""

from collections.abc import Sequence
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn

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

PCM_FULL_SCALE = 16_384
WINDOW_DURATION_SEC = 40
OUTPUT_NAMES = ["beat", "downbeat", "chord", "bass", "power"]
BEATNET_WEIGHT = 0.3
CREMA_WEIGHT = 0.5


def compute_log(probabilities: Tensor) -> Tensor:
    return probabilities.clamp(min=1e-5).log()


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

        beat and downbeat are probabilities at BEAT_FRAME_RATE. chord and bass are log
        probabilities, and power is the input's mean square, at CHORD_FRAME_RATE.
        """
        samples = self.decimator(audio[0].float() + audio[1].float()) / (2 * PCM_FULL_SCALE)
        normalized = normalize_level(samples)
        power = measure_frame_power(samples)
        return *self.predict_beats(normalized), *self.predict_chords(normalized), power


def export_model(model: nn.Module, output_path: Path) -> None:
    program = torch.onnx.export(
        model.eval(),
        (torch.zeros(2, WINDOW_DURATION_SEC * INPUT_SAMPLE_RATE, dtype=torch.int16),),
        input_names=["audio"],
        output_names=OUTPUT_NAMES,
        opset_version=20,
        verbose=False,
    )
    assert program is not None
    model_proto = program.model_proto
    # Node metadata holds stack traces with the exporting machine's paths.
    for node in model_proto.graph.node:
        node.ClearField("metadata_props")
    onnx.save(model_proto, output_path)
