import torch

from harbour_jam_ml.separation.network import SeparationNetwork, extract_features
from harbour_jam_ml.separation.spectrum import FFT_SIZE, HOP_SIZE, Spectrum, compute_spectrum

SAMPLE_COUNT = FFT_SIZE + 7 * HOP_SIZE


def compute_features(audio):
    return extract_features(Spectrum(*(tensor[None] for tensor in compute_spectrum(audio))))


def test_filters_add_up_to_the_identity():
    filters = SeparationNetwork()(compute_features(torch.randn(2, SAMPLE_COUNT)))

    total = filters.sum(1).movedim(1, -1)
    torch.testing.assert_close(total, torch.tensor([1.0, 1.0, 0.0]).expand_as(total))


def test_features_do_not_depend_on_level():
    audio = torch.randn(2, SAMPLE_COUNT)

    torch.testing.assert_close(compute_features(audio / 64), compute_features(audio))


def test_features_of_silence_are_finite():
    assert compute_features(torch.zeros(2, SAMPLE_COUNT)).isfinite().all()
