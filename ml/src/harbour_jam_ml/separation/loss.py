"""The training loss, computed from band statistics without an inverse transform."""

import torch
from torch import Tensor

from harbour_jam_ml.separation.mixtures import Example
from harbour_jam_ml.separation.spectrum import Spectrum, compute_band_covariance

# Errors this far below the mixture's power stop mattering, so silent stems do not dominate.
ERROR_FLOOR = 4e-3


def compute_error_power(filters: Tensor, batch: Example) -> Tensor:
    """Return |stem - filter · mixture|², of shape (batch, stem, frame, band)."""
    covariance = compute_band_covariance(Spectrum(batch.low_bins, batch.high_covariance))
    mid_power, side_power, cross_power = covariance.chunk(3, dim=1)
    mid_gain, side_gain, cross_gain = filters.unbind(2)
    mid_match, side_match, cross_match = (2 * batch.cross_covariance).unbind(2)
    leakage = cross_gain * (2 * cross_power)
    return (
        batch.stem_power
        + mid_gain * (mid_gain * mid_power + leakage - mid_match)
        + side_gain * (side_gain * side_power + leakage - side_match)
        + cross_gain * (cross_gain * (mid_power + side_power) - 2 * cross_match)
    ).relu()


def compute_loss(filters: Tensor, batch: Example) -> Tensor:
    """Return the mean error level in dB relative to the mixture.

    The squared term is the negative SDR up to a constant. The absolute term gives weight to quiet
    bands, where leakage is audible although it hardly changes the SDR.
    """
    error_power = compute_error_power(filters, batch)
    total_power = batch.stem_power.sum(1, keepdim=True) + 1
    squared = error_power.mean((2, 3)) / total_power.mean((2, 3))
    absolute = (error_power + 1e-4 * total_power).sqrt().mean((2, 3))
    absolute = absolute / total_power.sqrt().mean((2, 3))
    losses = 8 * torch.log10(squared + ERROR_FLOOR) + 2 * torch.log10(absolute**2 + ERROR_FLOOR)
    return (losses * batch.loss_weights).mean()
