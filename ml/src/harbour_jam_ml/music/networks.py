"""The two networks that this project trains on generated arrangements."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.music.features import BEAT_BAND_COUNT, OCTAVE_COUNT
from harbour_jam_ml.music.vocabulary import QUALITIES


class TemporalConvolution(nn.Linear):
    """Convolves (batch, frame, channel) over frames. The weight is a matrix, as Muon requires."""

    def __init__(self, channel_count: int, kernel_size: int, dilation: int) -> None:
        super().__init__(channel_count * kernel_size, channel_count)
        self.dilation = dilation
        self.padding = dilation * (kernel_size // 2)

    def forward(self, features: Tensor) -> Tensor:
        kernels = torch.unflatten(self.weight, 1, (self.out_features, -1))
        return functional.conv1d(
            features.transpose(1, 2), kernels, self.bias, 1, self.padding, self.dilation
        ).transpose(1, 2)


class RootRotation(nn.Module):
    """Gives each of 12 roots the features of all pitch classes, ordered from that root.

    Layers that follow it share weights across roots, so one example trains all 12 keys.
    """

    indices: Tensor

    def __init__(self) -> None:
        super().__init__()
        indices = (torch.arange(12)[:, None] + torch.arange(12)) % 12
        self.register_buffer("indices", indices.flatten(), persistent=False)

    def forward(self, features: Tensor) -> Tensor:
        """Map (batch * 12, frame, channel) to (batch * 12, frame, 12 * channel)."""
        rotated = torch.unflatten(features, 0, (-1, 12)).index_select(1, self.indices)
        return rotated.reshape(-1, 12, *features.shape[1:]).transpose(1, 2).flatten(2)


def compute_positive_difference(features: Tensor) -> Tensor:
    """Return the increase of (batch, frame, band) since the previous frame."""
    return functional.pad((features[:, 1:] - features[:, :-1]).relu(), (0, 0, 1, 0))


class BeatNetwork(nn.Module):
    """A dilated convolutional network that runs at half the input frame rate."""

    CHANNEL_COUNT = 72
    DILATIONS = (1, 2, 4, 8, 16, 32, 3, 6, 12, 24, 5, 1)

    def __init__(self) -> None:
        super().__init__()
        width = self.CHANNEL_COUNT
        self.encoder = nn.Sequential(
            nn.Conv2d(2, 16, (3, 6), stride=(1, 4), padding=1),
            nn.ReLU(),
            nn.Conv2d(16, 32, (4, 2), stride=2, padding=(1, 0)),
            nn.ReLU(),
        )
        self.projection = nn.Linear(32 * BEAT_BAND_COUNT // 8, width)
        self.blocks = nn.ModuleList(
            nn.Sequential(
                nn.LayerNorm(width),
                TemporalConvolution(width, 5, dilation),
                nn.SiLU(),
                nn.Linear(width, width),
            )
            for dilation in self.DILATIONS
        )
        self.head = nn.Sequential(nn.LayerNorm(width), nn.Linear(width, 4))

    def forward(self, magnitudes: Tensor) -> Tensor:
        """Map (batch, frame, band) to beat and downbeat logits (batch, frame, 2)."""
        levels = torch.log10(1 + 4 * magnitudes)
        channels = torch.stack([levels - 0.5, 4 * compute_positive_difference(levels)], dim=-1)
        encoded = self.encoder(channels.permute(0, 3, 1, 2))
        features = self.projection(encoded.permute(0, 2, 3, 1).flatten(2))
        for block in self.blocks:
            features = features + block(features)
        logits: Tensor = self.head(features)
        return logits.reshape(magnitudes.shape[0], -1, 2)


class ChordNetwork(nn.Module):
    """A dilated convolutional network that scores each root with the same weights."""

    CHANNEL_COUNT = 48
    SHARED_CHANNEL_COUNT = 6
    SEMITONE_WINDOW_SIZE = 12 * OCTAVE_COUNT + 11
    DILATIONS = (1, 2, 4, 8, 12)

    def __init__(self) -> None:
        super().__init__()
        width = self.CHANNEL_COUNT
        self.encoder = nn.Sequential(nn.Conv2d(1, 4, (3, 7), (1, 3), (1, 3)), nn.SiLU())
        self.projection = nn.Linear(4 * self.SEMITONE_WINDOW_SIZE, width)
        self.blocks = nn.ModuleList()
        for dilation in self.DILATIONS:
            across_frames = [TemporalConvolution(width, 3, dilation)]
            across_roots = [
                nn.Linear(width, self.SHARED_CHANNEL_COUNT),
                RootRotation(),
                nn.Linear(12 * self.SHARED_CHANNEL_COUNT, width),
            ]
            for layers in (across_frames, across_roots):
                self.blocks.append(nn.Sequential(nn.LayerNorm(width), *layers, nn.SiLU()))
        self.head = nn.Sequential(nn.LayerNorm(width), nn.Linear(width, len(QUALITIES) + 3))

    def forward(self, magnitudes: Tensor) -> tuple[Tensor, Tensor]:
        """Map (batch, frame, bin) to chord logits and bass logits, both (batch, frame, class)."""
        semitones = self.encoder(torch.log(1 + 10 * magnitudes)[:, None] - 1)
        padded = functional.pad(semitones.transpose(1, 2), (11, 11))
        # Each root gets the whole spectrum, transposed so that the root is at a fixed position.
        windows = [padded[..., root : root + self.SEMITONE_WINDOW_SIZE] for root in range(12)]
        features = self.projection(torch.stack(windows, dim=1).flatten(3).flatten(0, 1))
        for block in self.blocks:
            features = features + block(features)
        logits = self.head(features).unflatten(0, (-1, 12)).permute(0, 2, 3, 1)
        chords, no_chord, bass, no_bass = logits.split([len(QUALITIES), 1, 1, 1], dim=2)
        return (
            torch.cat([chords.flatten(2), no_chord.mean(3)], dim=2),
            torch.cat([bass.flatten(2), no_bass.mean(3)], dim=2),
        )
