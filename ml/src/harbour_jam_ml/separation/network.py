"""A U-Net with a dual-path LSTM core that predicts a stereo filter per stem, frame and band."""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.fourier import FFT_SIZE, HOP_SIZE
from harbour_jam_ml.separation.spectrum import (
    BAND_COUNT,
    HIGH_BAND_COUNT,
    LOW_BIN_COUNT,
    LOW_POOLING,
    STEM_NAMES,
    Spectrum,
    compute_band_covariance,
)

FEATURE_COUNT = 8
CHUNK_FRAME_COUNT = 128
"""The context in training and in the app: 3 s."""

_PHASE_ADVANCE = 2 * math.pi * torch.arange(LOW_BIN_COUNT) * HOP_SIZE / FFT_SIZE
PHASE_ADVANCE = torch.stack([_PHASE_ADVANCE.cos(), _PHASE_ADVANCE.sin()])[None, :, None]


def _multiply_conjugate(first: Tensor, second: Tensor) -> Tensor:
    real = first[:, 0] * second[:, 0] + first[:, 1] * second[:, 1]
    imaginary = first[:, 1] * second[:, 0] - first[:, 0] * second[:, 1]
    return torch.stack([real, imaginary], dim=1)


def _pool_phase(product: Tensor, power_floor: Tensor) -> Tensor:
    magnitude = product.square().sum(1, keepdim=True).sqrt()
    direction = (product @ LOW_POOLING) / (magnitude @ LOW_POOLING + power_floor)
    return functional.pad(direction, (0, HIGH_BAND_COUNT))


def extract_features(mixture: Spectrum) -> Tensor:
    """Return level-independent features of shape (batch, FEATURE_COUNT, frame, band).

    The phase differences resolve what 93 ms frames blur: over time they give a partial's exact
    frequency, and over frequency the position of an attack within the frame.
    """
    mid_power, side_power, cross_power = compute_band_covariance(mixture).chunk(3, dim=1)
    power = mid_power + side_power
    mean_power = power.mean((2, 3), keepdim=True) + 1e-8
    power_floor = 1e-6 * mean_power
    power = power + power_floor

    mid = mixture.low_bins[:, 0]
    frame_product = _multiply_conjugate(mid, functional.pad(mid[..., :-1, :], (0, 0, 1, 0)))
    bin_product = _multiply_conjugate(mid, functional.pad(mid[..., :-1], (1, 0)))
    features = [
        torch.log(power / mean_power) / 3 + 1,
        (power / mean_power).sqrt().sqrt() * 2 - 1,
        (side_power / power).sqrt() * 3 - 1,
        cross_power / power * 4,
        _pool_phase(_multiply_conjugate(frame_product, PHASE_ADVANCE), power_floor),
        _pool_phase(bin_product, power_floor),
    ]
    return torch.cat(features, dim=1)


class ConvolutionBlock(nn.Module):
    """A local convolution, then a linear layer across bands that relates a note's harmonics."""

    def __init__(self, channel_count: int, band_count: int) -> None:
        super().__init__()
        self.convolution = nn.Conv2d(channel_count, channel_count, 3, padding=1)
        self.band_mixer = nn.Parameter(torch.randn(band_count, band_count) * 0.2 / band_count**0.5)

    def forward(self, features: Tensor) -> Tensor:
        local = functional.relu(self.convolution(features), inplace=True).permute(0, 2, 3, 1)
        frames = local.flatten(0, 1)
        mixer = self.band_mixer + torch.eye(len(self.band_mixer))
        mixed = torch.bmm(mixer.expand(len(frames), -1, -1), frames)
        return features + mixed.view_as(local).permute(0, 3, 1, 2)


class RecurrentBlock(nn.Module):
    """Runs a residual BiLSTM along axis 2 of (batch, row, column, channel), then swaps the axes."""

    def __init__(self, channel_count: int) -> None:
        super().__init__()
        self.norm = nn.LayerNorm(channel_count)
        self.lstm = nn.LSTM(channel_count, channel_count // 2, batch_first=True, bidirectional=True)
        self.projection = nn.Linear(channel_count, channel_count)

    def forward(self, features: Tensor) -> Tensor:
        sequences, _ = self.lstm(self.norm(features).flatten(0, 1))
        update: Tensor = self.projection(sequences)
        return (features + update.view_as(features)).transpose(1, 2)


class SeparationNetwork(nn.Module):
    def __init__(self, channel_counts: tuple[int, int, int] = (32, 48, 96)) -> None:
        super().__init__()
        fine, medium, coarse = channel_counts
        self.input_layer = nn.Conv2d(FEATURE_COUNT, fine, 3, padding=1)
        self.band_embedding = nn.Parameter(torch.zeros(BAND_COUNT, fine))
        self.fine_to_medium = nn.Conv2d(fine, medium, 2, stride=2)
        self.medium_encoder = nn.Sequential(
            nn.GroupNorm(4, medium),
            ConvolutionBlock(medium, BAND_COUNT // 2),
            ConvolutionBlock(medium, BAND_COUNT // 2),
        )
        self.medium_to_coarse = nn.Conv2d(medium, coarse, (2, 4), stride=(2, 4))
        self.core = nn.Sequential(*(RecurrentBlock(coarse) for _ in range(6)), nn.LayerNorm(coarse))
        self.coarse_to_medium = nn.ConvTranspose2d(coarse, medium, (2, 4), stride=(2, 4))
        self.medium_decoder = nn.Sequential(
            nn.GroupNorm(4, medium), ConvolutionBlock(medium, BAND_COUNT // 2)
        )
        self.medium_to_fine = nn.ConvTranspose2d(medium, fine, 2, stride=2)
        self.fine_decoder = nn.Sequential(
            nn.ReLU(inplace=True), nn.Conv2d(fine, fine, 3, padding=1), nn.ReLU(inplace=True)
        )
        self.output_layer = nn.Conv2d(fine, len(STEM_NAMES) * 3, 1)

    def forward(self, features: Tensor) -> Tensor:
        """Return filters of shape (batch, stem, mid gain/side gain/cross gain, frame, band).

        A stem is [[mid gain, cross gain], [cross gain, side gain]] times the mixture's mid and
        side. The four matrices add up to the identity, so the stems add up to the mixture.
        """
        features = features.contiguous(memory_format=torch.channels_last)
        embedded = self.input_layer(features).permute(0, 2, 3, 1) + self.band_embedding
        fine = embedded.relu_().permute(0, 3, 1, 2)
        medium = self.medium_encoder(self.fine_to_medium(fine))
        coarse = self.core(self.medium_to_coarse(medium).permute(0, 2, 3, 1)).permute(0, 3, 1, 2)
        medium = self.medium_decoder(medium + self.coarse_to_medium(coarse))
        fine = self.fine_decoder(fine + self.medium_to_fine(medium))
        logits = self.output_layer(fine).contiguous().unflatten(1, (len(STEM_NAMES), 3))
        direct, crossed = logits.split([2, 1], dim=2)
        # A softmax, written out because ONNX Runtime's operator is slow over a short outer axis.
        shares = (direct - direct.detach().amax(1, keepdim=True)).exp()
        cross_gains = 0.1 * (crossed - crossed.mean(1, keepdim=True))
        return torch.cat([shares / shares.sum(1, keepdim=True), cross_gains], dim=2)
