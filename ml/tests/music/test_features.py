import numpy as np
import pytest
import torch

from harbour_jam_ml.music.features import (
    BEAT_WINDOW_SIZE,
    INPUT_SAMPLE_RATE,
    SAMPLE_RATE,
    TARGET_RMS,
    BandSpectrogram,
    ConstantQSpectrogram,
    Decimator,
    build_band_filters,
    normalize_level,
)


def generate_sine(frequency_hz, sample_rate=SAMPLE_RATE):
    phases = 2 * np.pi * frequency_hz * np.arange(2 * sample_rate) / sample_rate
    return torch.tensor(np.sin(phases)).float()


def test_decimator_keeps_the_amplitude_and_phase_of_the_pass_band():
    decimated = Decimator(2)(generate_sine(3000, INPUT_SAMPLE_RATE))

    assert torch.allclose(decimated[50:-50], generate_sine(3000)[50:-50], atol=1e-3)


def test_decimator_removes_frequencies_that_would_alias():
    decimated = Decimator(2)(generate_sine(15_000, INPUT_SAMPLE_RATE))

    assert decimated[50:-50].abs().max() < 1e-3


def test_band_spectrogram_equals_a_filtered_fft_of_the_centred_frame():
    samples = torch.randn(SAMPLE_RATE)
    frame = samples[10 * 441 - BEAT_WINDOW_SIZE // 2 :][:BEAT_WINDOW_SIZE].numpy()
    magnitudes = np.abs(np.fft.rfft(frame * np.hanning(BEAT_WINDOW_SIZE)))
    expected = build_band_filters(np.arange(len(magnitudes))).numpy() @ magnitudes

    assert BandSpectrogram()(samples)[10].numpy() == pytest.approx(expected, abs=1e-3)


@pytest.mark.parametrize("pitch", [28, 47, 48, 69, 84, 105])
def test_constant_q_spectrogram_peaks_at_the_bin_of_the_pitch(pitch):
    magnitudes = ConstantQSpectrogram()(generate_sine(440 * 2 ** ((pitch - 69) / 12)))

    assert magnitudes[10].argmax() == 3 * (pitch - 24)


def test_normalized_level_ignores_surrounding_silence():
    sine = 0.01 * generate_sine(440)

    normalized = normalize_level(torch.cat([sine, torch.zeros(10 * SAMPLE_RATE)]))

    assert normalized[: len(sine)].std().item() == pytest.approx(TARGET_RMS, rel=0.01)


def test_normalized_silence_stays_silent():
    assert normalize_level(torch.zeros(SAMPLE_RATE)).abs().max() == 0
