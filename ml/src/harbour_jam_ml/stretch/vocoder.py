"""A phase vocoder with identity phase locking and a phase reset at onsets.

One phase rotation is computed from the audible mix and applied to every stem and channel, so the
stems stay aligned and keep their stereo image.

The constants here have counterparts in frontend/src/practice/playback/stretchRenderer.ts.
"""

import math
from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.fourier import (
    FFT_SIZE,
    HOP_SIZE,
    RADIX,
    ROW_COUNT,
    TAIL_SIZE,
    MatrixFourierTransform,
    create_windows,
    overlap_add_frames,
    sort_bins,
)
from harbour_jam_ml.onnx_export import export_module

WINDOW_COUNT = 16
SEGMENT_SIZE = HOP_SIZE + FFT_SIZE
"""An analysis window, preceded by one hop that gives each bin's phase advance."""
BIN_COUNT = FFT_SIZE // 2
ONSET_POWER_RATIO = 4.0
"""A peak whose power grows by this factor within one hop takes its original phase."""


def find_peak_indices(power: Tensor) -> Tensor:
    """Return, for each (window, bin), the local maximum that is reached by moving uphill."""
    padded = functional.pad(power, (1, 1))
    lower, upper = padded[:, :-2], padded[:, 2:]
    steps = torch.where(upper > lower, 1, -1) * (torch.maximum(lower, upper) > power)
    indices = torch.arange(BIN_COUNT) + steps
    # Each pass doubles the distance covered.
    for _ in range(4):
        indices = indices.gather(1, indices)
    return indices


class PhaseVocoder(nn.Module):
    """Overlap-adds WINDOW_COUNT windows, HOP_SIZE apart.

    The caller sets the speed by the distance between the segments that it reads.
    """

    def __init__(self) -> None:
        super().__init__()
        self.fourier = MatrixFourierTransform()
        self.window, self.synthesis_window = map(nn.Buffer, create_windows())
        self.bin_indices = nn.Buffer(self.fourier.bin_indices.clamp(max=BIN_COUNT - 1).flatten())
        # Coefficients above the Nyquist frequency are conjugates, and 0 Hz must stay real.
        frequencies = torch.arange(ROW_COUNT)[:, None] + RADIX * torch.arange(RADIX)
        self.rotation_signs = nn.Buffer((frequencies * (BIN_COUNT - frequencies)).sign().float())

    def forward(
        self, segments: Tensor, gains: Tensor, phases: Tensor, tail: Tensor
    ) -> tuple[Tensor, Tensor, Tensor]:
        """Return audio (channel, sample), and the phases and tail for the next call.

        segments is int16 (channel, window, sample), and gains gives each channel's level in the
        mix. The first call passes zeros for phases and tail.
        """
        segments = segments.float()
        mix = (gains[None] @ segments.flatten(1)).reshape(WINDOW_COUNT, SEGMENT_SIZE)
        rotations, next_phases = self._compute_rotations(mix, phases)

        coefficients = self.fourier.transform_frames(segments[..., HOP_SIZE:] * self.window)
        windows = self.fourier.restore_frames(self._rotate_bins(coefficients, rotations))
        audio = overlap_add_frames(
            windows.reshape(-1, WINDOW_COUNT, FFT_SIZE) * self.synthesis_window
        )
        audio = audio + functional.pad(tail, (0, WINDOW_COUNT * HOP_SIZE))
        return audio[:, :-TAIL_SIZE], next_phases, audio[:, -TAIL_SIZE:]

    def _measure_bins(self, windows: Tensor) -> tuple[Tensor, Tensor]:
        """Return the power and the phase of each (window, bin)."""
        bins = sort_bins(self.fourier.transform_frames(windows * self.window), BIN_COUNT)
        real, imaginary = bins.unbind(1)
        # The offset avoids 0 / 0 in silence.
        return real * real + imaginary * imaginary, torch.atan2(imaginary, real + 1e-6)

    def _compute_rotations(self, mix: Tensor, output_phases: Tensor) -> tuple[Tensor, Tensor]:
        power, phases = self._measure_bins(mix[:, HOP_SIZE:])
        earlier_power, earlier_phases = self._measure_bins(mix[:, :FFT_SIZE])
        is_sustained = (power < ONSET_POWER_RATIO * earlier_power).float()
        peak_indices = find_peak_indices(power)

        rotations = []
        for index in range(WINDOW_COUNT):
            rotation = (output_phases - earlier_phases[index]) * is_sustained[index]
            rotations.append(rotation.gather(0, peak_indices[index]))
            output_phases = phases[index] + rotations[-1]
        return torch.stack(rotations).T, output_phases.remainder(2 * math.pi)

    def _rotate_bins(self, coefficients: Tensor, rotations: Tensor) -> Tensor:
        angles = rotations.index_select(0, self.bin_indices).reshape(ROW_COUNT, RADIX, -1)
        angles = (angles * self.rotation_signs[..., None]).transpose(1, 2)[:, None, :, None]
        cosines, sines = angles.cos(), angles.sin()
        channels = coefficients.reshape(ROW_COUNT, -1, WINDOW_COUNT, 2, RADIX)
        swapped = channels.index_select(3, torch.tensor([1, 0]))
        return channels * torch.cat([cosines, cosines], 3) + swapped * torch.cat([-sines, sines], 3)


def export_vocoder(path: Path) -> None:
    channel_count = 8
    inputs = {
        "segments": torch.zeros(channel_count, WINDOW_COUNT, SEGMENT_SIZE, dtype=torch.int16),
        "gains": torch.zeros(channel_count),
        "phases": torch.zeros(BIN_COUNT),
        "tail": torch.zeros(channel_count, TAIL_SIZE),
    }
    dynamic_shapes = {name: {0: "channel_count"} for name in ("segments", "gains", "tail")}
    export_module(PhaseVocoder(), inputs, dynamic_shapes, ["audio", "nextPhases", "nextTail"], path)
