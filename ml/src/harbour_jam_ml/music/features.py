"""Resampling and spectral features, as modules that export to ONNX."""

import math

import numpy as np
import torch
from numpy.typing import NDArray
from scipy import signal
from torch import Tensor, nn
from torch.nn import functional

INPUT_SAMPLE_RATE = 44_100
SAMPLE_RATE = 22_050
BEAT_FRAME_RATE = 50
CHORD_FRAME_RATE = 10
TARGET_RMS = 0.12

# BeatNet's input format, which the project's own beat network shares.
BEAT_WINDOW_SIZE = 1411
BEAT_BAND_COUNT = 136

# crema's input format, which the project's own chord network shares.
LOWEST_FREQUENCY_HZ = 440 * 2 ** (-45 / 12)
BINS_PER_OCTAVE = 36
OCTAVE_COUNT = 7
# From the highest octaves to the lowest: (decimation of the previous stage, octave indices).
CONSTANT_Q_STAGES = ((1, (6,)), (3, (4, 5)), (3, (2, 3)), (5, (0, 1)))


class Decimator(nn.Module):
    """Low-pass filters and downsamples (sample_count,) by an integer factor.

    One convolution step computes BLOCK_SIZE consecutive outputs as channels, which is several
    times faster in ONNX Runtime than a convolution with one output channel.
    """

    BLOCK_SIZE = 49
    kernels: Tensor

    def __init__(self, factor: int) -> None:
        super().__init__()
        self.factor = factor
        self.padding = 16 * factor
        taps = signal.firwin(2 * self.padding + 1, 0.97 / factor, window=("kaiser", 8))
        kernels = [
            np.pad(taps, (index * factor, (self.BLOCK_SIZE - 1 - index) * factor))
            for index in range(self.BLOCK_SIZE)
        ]
        self.register_buffer("kernels", torch.tensor(np.stack(kernels)).float()[:, None])

    def forward(self, samples: Tensor) -> Tensor:
        stride = self.BLOCK_SIZE * self.factor
        blocks = functional.conv1d(samples[None, None], self.kernels, None, stride, self.padding)
        return blocks[0].T.flatten()


def build_band_filters(bins: NDArray[np.integer]) -> Tensor:
    """Return BeatNet's triangular filters, 24 per octave from 30 Hz, with shape (band, bins)."""
    bin_count = BEAT_WINDOW_SIZE // 2
    frequencies_hz = 440 * 2 ** (np.arange(-92, 127) / 24)
    nearest_bins = np.rint(frequencies_hz * 2 * bin_count / SAMPLE_RATE)
    corners = np.unique(np.minimum(nearest_bins, bin_count - 1))
    filters = np.stack(
        [np.interp(bins, corners[band : band + 3], [0, 1, 0]) for band in range(BEAT_BAND_COUNT)]
    )
    return torch.tensor(filters / filters.sum(axis=1, keepdims=True)).float()


class BandSpectrogram(nn.Module):
    """Maps (sample_count,) at SAMPLE_RATE to magnitudes (frame, band) at BEAT_FRAME_RATE.

    ONNX Runtime's STFT is slow, above all for a size that is not a power of two, so the DFT is one
    Cooley-Tukey step of two matrix products: BEAT_WINDOW_SIZE = FIRST_RADIX * SECOND_RADIX.
    """

    FIRST_RADIX, SECOND_RADIX = 83, 17
    window: Tensor
    first_transform: Tensor
    second_transforms: Tensor
    filters: Tensor

    def __init__(self) -> None:
        super().__init__()
        indices = np.arange(self.FIRST_RADIX)
        bins = indices[:, None] + self.FIRST_RADIX * np.arange(self.SECOND_RADIX // 2 + 1)
        first = np.exp(-2j * np.pi * indices[:, None] * indices / self.FIRST_RADIX)
        turns = bins[:, :, None] * np.arange(self.SECOND_RADIX) / BEAT_WINDOW_SIZE
        second = np.exp(-2j * np.pi * turns)
        buffers = {
            "window": np.hanning(BEAT_WINDOW_SIZE)[:, None],
            "first_transform": np.hstack([first.real, first.imag]).reshape(-1, self.FIRST_RADIX),
            "second_transforms": np.block(
                [[second.real, -second.imag], [second.imag, second.real]]
            ),
        }
        for name, values in buffers.items():
            self.register_buffer(name, torch.tensor(values).float())
        self.register_buffer("filters", build_band_filters(bins.flatten()))

    def forward(self, samples: Tensor) -> Tensor:
        frames = split_into_frames(samples) * self.window
        frame_count = frames.shape[1]
        partial = self.first_transform @ frames.reshape(self.FIRST_RADIX, -1)
        spectrum = self.second_transforms @ partial.reshape(self.FIRST_RADIX, -1, frame_count)
        real, imaginary = spectrum.chunk(2, dim=1)
        return (self.filters @ (real * real + imaginary * imaginary).sqrt().flatten(0, 1)).T


def split_into_frames(samples: Tensor) -> Tensor:
    """Return (BEAT_WINDOW_SIZE, frame), with frame centres at BEAT_FRAME_RATE."""
    hop_size = SAMPLE_RATE // BEAT_FRAME_RATE
    frame_count = len(samples) // hop_size
    hop_count = math.ceil(BEAT_WINDOW_SIZE / hop_size)
    padding = BEAT_WINDOW_SIZE // 2
    hops = (
        functional.pad(samples, (padding, hop_count * hop_size - padding)).reshape(-1, hop_size).T
    )
    return torch.cat(
        [
            hops[: BEAT_WINDOW_SIZE - index * hop_size, index : index + frame_count]
            for index in range(hop_count)
        ]
    )


class ConstantQStage(nn.Module):
    """Computes the constant-Q magnitudes (bin, frame) of adjacent octaves by convolution."""

    kernels: Tensor

    def __init__(self, sample_rate: int, octaves: tuple[int, ...]) -> None:
        super().__init__()
        self.hop_size = sample_rate // CHORD_FRAME_RATE
        bins = np.arange(octaves[0] * BINS_PER_OCTAVE, (octaves[-1] + 1) * BINS_PER_OCTAVE)
        frequencies_hz = LOWEST_FREQUENCY_HZ * 2 ** (bins[:, None] / BINS_PER_OCTAVE)
        durations_sec = 1 / (2 ** (1 / BINS_PER_OCTAVE) - 1) / frequencies_hz
        self.padding = math.ceil(durations_sec.max() * sample_rate / 2)
        times_sec = np.arange(-self.padding, self.padding + 1) / sample_rate
        windows = np.cos(np.pi * np.clip(times_sec / durations_sec, -0.5, 0.5)) ** 2
        # crema was trained with librosa's scaling: the square root of the length at 44.1 kHz.
        windows *= np.sqrt(durations_sec * INPUT_SAMPLE_RATE) / windows.sum(axis=1, keepdims=True)
        phases = 2 * np.pi * frequencies_hz * times_sec
        kernels = np.concatenate([windows * np.cos(phases), windows * np.sin(phases)])
        self.register_buffer("kernels", torch.tensor(kernels.round(9)).float()[:, None])

    def forward(self, samples: Tensor) -> Tensor:
        components = functional.conv1d(
            samples[None, None], self.kernels, None, self.hop_size, self.padding
        )
        return torch.unflatten(components[0], 0, (2, -1)).square().sum(0).sqrt()


class ConstantQSpectrogram(nn.Module):
    """Maps (sample_count,) at SAMPLE_RATE to magnitudes (frame, bin) at CHORD_FRAME_RATE."""

    def __init__(self) -> None:
        super().__init__()
        self.decimators = nn.ModuleList()
        self.stages = nn.ModuleList()
        sample_rate = SAMPLE_RATE
        for factor, octaves in CONSTANT_Q_STAGES:
            sample_rate //= factor
            self.decimators.append(Decimator(factor) if factor > 1 else nn.Identity())
            self.stages.append(ConstantQStage(sample_rate, octaves))

    def forward(self, samples: Tensor) -> Tensor:
        magnitudes = []
        for decimator, stage in zip(self.decimators, self.stages, strict=True):
            samples = decimator(samples)
            magnitudes.append(stage(samples))
        return torch.cat(magnitudes[::-1]).T


def measure_frame_power(samples: Tensor) -> Tensor:
    """Return the mean square of each frame at CHORD_FRAME_RATE."""
    frames = samples.reshape(-1, SAMPLE_RATE // CHORD_FRAME_RATE)
    return (frames * frames).mean(1)


def normalize_level(samples: Tensor) -> Tensor:
    """Scale samples to TARGET_RMS. Frames are weighted by level, so silence has no effect."""
    power = measure_frame_power(samples)
    weights = power.sqrt().clamp(min=1e-9)
    mean_power = (power * weights).sum() / weights.sum()
    return samples * (TARGET_RMS / mean_power.sqrt().clamp(min=1e-4))
