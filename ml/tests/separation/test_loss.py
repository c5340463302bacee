import torch

from harbour_jam_ml.separation.loss import compute_error_power, compute_loss
from harbour_jam_ml.separation.mixtures import Example, mix_example
from harbour_jam_ml.separation.spectrum import (
    BAND_COUNT,
    LOW_BAND_COUNT,
    LOW_POOLING,
    compute_spectrum,
)

FILTER_SHAPE = (1, 4, 3, 5, BAND_COUNT)


def create_sources(source_count):
    return [compute_spectrum(torch.randn(2, 8192)) for _ in range(source_count)]


def create_batch(sources):
    return Example(*(tensor[None] for tensor in mix_example(sources)))


def test_error_from_band_statistics_equals_the_error_of_the_filtered_bins():
    sources = create_sources(4)
    batch = create_batch(sources)
    filters = torch.rand(FILTER_SHAPE)

    error_power = compute_error_power(filters, batch)[0, 0, :, :LOW_BAND_COUNT]

    mid, side = batch.low_bins[0]
    mid_gain, side_gain, cross_gain = filters[0, 0, ..., :LOW_BAND_COUNT] @ LOW_POOLING.T
    estimate = torch.stack(
        [mid_gain * mid + cross_gain * side, side_gain * side + cross_gain * mid]
    )
    expected = (sources[0].low_bins - estimate).square().sum((0, 1)) @ LOW_POOLING
    torch.testing.assert_close(error_power, expected, rtol=1e-3, atol=0.1)


def test_song_loss_ignores_how_the_accompaniment_is_split():
    batch = create_batch(create_sources(2))
    filters = torch.rand(FILTER_SHAPE)

    assert compute_loss(filters, batch) == compute_loss(filters[:, [0, 2, 3, 1]], batch)
