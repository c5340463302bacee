"""The separation graph that the app runs. It does all per-sample work, because Hermes has no JIT.

The constants here have counterparts in frontend/src/practice/.
"""

from pathlib import Path

import torch
from torch import Tensor, nn
from torch.nn import functional

from harbour_jam_ml.fourier import (
    HOP_SIZE,
    HOPS_PER_FRAME,
    RADIX,
    ROW_COUNT,
    TAIL_SIZE,
    MatrixFourierTransform,
    create_windows,
    overlap_add_frames,
    sort_bins,
)
from harbour_jam_ml.onnx_export import export_module
from harbour_jam_ml.pcm import PCM_FULL_SCALE, quantize_samples
from harbour_jam_ml.separation.network import CHUNK_FRAME_COUNT, extract_features
from harbour_jam_ml.separation.spectrum import (
    BAND_COUNT,
    BAND_WIDTHS,
    HIGH_BIN_COUNT,
    LOW_BIN_COUNT,
    STEM_NAMES,
    reduce_bins,
)

# The stride is odd, so a frame meets the network's pooling at a different phase in each of its
# two chunks, and the cross-fade averages two less correlated estimates.
STRIDE_FRAME_COUNT = 65
OVERLAP_FRAME_COUNT = CHUNK_FRAME_COUNT - STRIDE_FRAME_COUNT
CHUNK_SAMPLE_COUNT = CHUNK_FRAME_COUNT * HOP_SIZE + TAIL_SIZE
STRIDE_SAMPLE_COUNT = STRIDE_FRAME_COUNT * HOP_SIZE

# The last stem is the remainder, which makes the integer stems add up to the mixture exactly.
FILTERED_STEM_COUNT = len(STEM_NAMES) - 1
FILTER_STATE_SHAPE = torch.Size([FILTERED_STEM_COUNT, 3, OVERLAP_FRAME_COUNT, BAND_COUNT])
TAIL_STATE_SHAPE = torch.Size([FILTERED_STEM_COUNT, 2, TAIL_SIZE])
STATE_SIZE = FILTER_STATE_SHAPE.numel() + TAIL_STATE_SHAPE.numel()


class ChunkSeparator(nn.Module):
    """Separates the first STRIDE_SAMPLE_COUNT samples of an int16 stereo chunk.

    The state carries the previous chunk's overlapping filters and overlap-add tail, so that
    consecutive outputs join without a seam. The first call passes a single zero.
    """

    def __init__(self, network: nn.Module) -> None:
        super().__init__()
        self.network = network
        self.fourier = MatrixFourierTransform()
        self.window, self.synthesis_window = map(nn.Buffer, create_windows())
        self.fade_in = nn.Buffer(torch.linspace(0, 1, OVERLAP_FRAME_COUNT)[:, None])
        self.sum_and_difference = nn.Buffer(torch.tensor([[1.0, 1.0], [1.0, -1.0]]))
        # Bins above the top band share its filter.
        bands = torch.bucketize(self.fourier.bin_indices, BAND_WIDTHS.cumsum(0)[:-1], right=True)
        self.band_indices = nn.Buffer(bands)

    def forward(self, mixture: Tensor, state: Tensor) -> tuple[Tensor, Tensor]:
        state = functional.pad(state, (0, STATE_SIZE))[:STATE_SIZE]
        previous_filters = state[: FILTER_STATE_SHAPE.numel()].reshape(FILTER_STATE_SHAPE)
        previous_tail = state[FILTER_STATE_SHAPE.numel() :].reshape(TAIL_STATE_SHAPE)
        mixture = mixture.float()

        coefficients = self._analyze_mixture(mixture)
        filters = self._predict_filters(coefficients)
        overlap = filters[:, :, :OVERLAP_FRAME_COUNT]
        faded = previous_filters + self.fade_in * (overlap - previous_filters)
        faded = torch.cat([faded, filters[:, :, OVERLAP_FRAME_COUNT:STRIDE_FRAME_COUNT]], dim=2)
        mid_side = self._synthesize_stems(coefficients, faded)

        padding = (0, STRIDE_SAMPLE_COUNT - previous_tail.shape[-1])
        finished = mid_side[..., :STRIDE_SAMPLE_COUNT] + functional.pad(previous_tail, padding)
        stems = quantize_samples((self.sum_and_difference * PCM_FULL_SCALE) @ finished)
        remainder = quantize_samples(mixture[None, :, :STRIDE_SAMPLE_COUNT] - stems.sum(0))
        next_state = [filters[:, :, STRIDE_FRAME_COUNT:], mid_side[..., STRIDE_SAMPLE_COUNT:]]
        return torch.cat([stems, remainder]).short(), torch.cat([*map(torch.flatten, next_state)])

    def _analyze_mixture(self, mixture: Tensor) -> Tensor:
        mid_side = (self.sum_and_difference / (2 * PCM_FULL_SCALE)) @ mixture
        hops = mid_side.reshape(2, -1, HOP_SIZE)
        shifted = [hops[:, index : index + CHUNK_FRAME_COUNT] for index in range(HOPS_PER_FRAME)]
        return self.fourier.transform_frames(torch.cat(shifted, dim=2) * self.window)

    def _predict_filters(self, coefficients: Tensor) -> Tensor:
        bins = sort_bins(coefficients, LOW_BIN_COUNT + HIGH_BIN_COUNT)
        spectrum = reduce_bins(bins.reshape(1, 2, CHUNK_FRAME_COUNT, 2, -1).transpose(2, 3))
        filters: Tensor = self.network(extract_features(spectrum))
        return filters[0, :FILTERED_STEM_COUNT]

    def _synthesize_stems(self, coefficients: Tensor, filters: Tensor) -> Tensor:
        """Return the overlap-added mid and side of each filtered stem."""
        channels = coefficients.reshape(ROW_COUNT, 2, CHUNK_FRAME_COUNT, 2, RADIX)
        mid, side = channels[:, :, :STRIDE_FRAME_COUNT].unbind(1)
        signals = []
        # One channel at a time, so that the intermediate tensors stay in the processor's cache.
        for stem_filters in filters:
            mid_gain, side_gain, cross_gain = map(self._spread_gains, stem_filters)
            signals.append(self._restore_signal(mid_gain * mid + cross_gain * side))
            signals.append(self._restore_signal(side_gain * side + cross_gain * mid))
        return torch.cat(signals).reshape(FILTERED_STEM_COUNT, 2, -1)

    def _spread_gains(self, band_gains: Tensor) -> Tensor:
        """Repeat gains of shape (frame, band) for each coefficient."""
        gains = band_gains.T.index_select(0, self.band_indices.flatten())
        return gains.reshape(ROW_COUNT, RADIX, -1).transpose(1, 2)[:, :, None]

    def _restore_signal(self, coefficients: Tensor) -> Tensor:
        frames = self.fourier.restore_frames(coefficients) * self.synthesis_window
        return overlap_add_frames(frames)


def export_separator(network: nn.Module, path: Path) -> None:
    inputs = {
        "mixture": torch.zeros(2, CHUNK_SAMPLE_COUNT, dtype=torch.int16),
        "state": torch.zeros(STATE_SIZE),
    }
    dynamic_shapes = {"state": {0: "state_size"}}
    export_module(ChunkSeparator(network), inputs, dynamic_shapes, ["stems", "nextState"], path)
