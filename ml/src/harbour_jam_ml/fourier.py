"""The STFT of the separation and stretch graphs.

The real FFT is two matrix products, which ONNX Runtime runs faster than its DFT operator.
With n = 64·n1 + n2 and k = k1 + 64·k2, the first product sums over n1 and the second over n2.
A real signal needs only k1 <= 32: the other bins are complex conjugates of these.
"""

import math

import torch
from torch import Tensor, nn
from torch.nn import functional

FFT_SIZE = 4096
HOP_SIZE = 1024
HOPS_PER_FRAME = FFT_SIZE // HOP_SIZE
TAIL_SIZE = FFT_SIZE - HOP_SIZE
"""The samples at the end of an overlap-add that later frames still add to."""

RADIX = math.isqrt(FFT_SIZE)
ROW_COUNT = RADIX // 2 + 1


class MatrixFourierTransform(nn.Module):
    """Coefficients have shape (k1, frame, real/imaginary, k2)."""

    def __init__(self) -> None:
        super().__init__()
        rows, columns = torch.arange(ROW_COUNT)[:, None], torch.arange(RADIX)
        angles = 2 * math.pi * (rows * columns).double() / RADIX
        first_stage = torch.stack([angles.cos(), -angles.sin()], dim=1).float()
        row_weights = torch.where(rows % (RADIX // 2) == 0, 1, 2)[:, None] / FFT_SIZE
        self.first_stage = nn.Buffer(first_stage.flatten(0, 1))
        self.inverse_first_stage = nn.Buffer((first_stage * row_weights).flatten(0, 1).T)

        frequencies = rows + RADIX * columns
        angles = 2 * math.pi * (columns[:, None] * frequencies[:, None]).double() / FFT_SIZE
        cosines, sines = angles.cos().float(), angles.sin().float()
        blocks = [torch.cat([cosines, -sines], dim=2), torch.cat([sines, cosines], dim=2)]
        self.second_stage = nn.Buffer(torch.cat(blocks, dim=1))

        self.bin_indices = torch.minimum(frequencies, FFT_SIZE - frequencies)
        """The one-sided bin that each coefficient (k1, k2) holds."""

    def transform_frames(self, frames: Tensor) -> Tensor:
        rows = self.first_stage @ frames.reshape(-1, RADIX, RADIX)
        rows = rows.reshape(-1, ROW_COUNT, 2 * RADIX).transpose(0, 1)
        return (rows @ self.second_stage).reshape(ROW_COUNT, -1, 2, RADIX)

    def restore_frames(self, coefficients: Tensor) -> Tensor:
        rows = coefficients.reshape(ROW_COUNT, -1, 2 * RADIX) @ self.second_stage.transpose(1, 2)
        rows = rows.transpose(0, 1).reshape(-1, 2 * ROW_COUNT, RADIX)
        return (self.inverse_first_stage @ rows).reshape(-1, FFT_SIZE)


def sort_bins(coefficients: Tensor, bin_count: int) -> Tensor:
    """Return the first bin_count bins, a multiple of RADIX, as (frame, real/imaginary, bin)."""
    column_count = bin_count // RADIX
    mirrored = coefficients[1:-1, :, :, -column_count:].flip(0, 3) * torch.tensor([[1.0], [-1.0]])
    rows = torch.cat([coefficients[..., :column_count], mirrored])
    return rows.reshape(RADIX, -1).T.reshape(-1, 2, bin_count)


def create_windows() -> tuple[Tensor, Tensor]:
    """Return an analysis window and a synthesis window whose product overlap-adds to 1."""
    window = torch.hann_window(FFT_SIZE)
    return window, window * HOP_SIZE / window.square().sum()


def overlap_add_frames(frames: Tensor) -> Tensor:
    """Map (..., frame, FFT_SIZE) to (..., frame * HOP_SIZE + TAIL_SIZE)."""
    first, *others = (
        functional.pad(hops.flatten(-2), (index * HOP_SIZE, TAIL_SIZE - index * HOP_SIZE))
        for index, hops in enumerate(frames.chunk(HOPS_PER_FRAME, dim=-1))
    )
    return sum(others, start=first)
