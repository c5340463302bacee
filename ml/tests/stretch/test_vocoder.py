import torch

from harbour_jam_ml.fourier import HOP_SIZE, TAIL_SIZE
from harbour_jam_ml.stretch.vocoder import (
    BIN_COUNT,
    SEGMENT_SIZE,
    WINDOW_COUNT,
    PhaseVocoder,
    find_peak_indices,
)


def stretch_signal(signal, speed):
    segments = signal.unfold(0, SEGMENT_SIZE, round(HOP_SIZE * speed))[None, :WINDOW_COUNT]
    state = torch.zeros(BIN_COUNT), torch.zeros(1, TAIL_SIZE)
    audio, _, _ = PhaseVocoder()(segments.short(), torch.ones(1), *state)
    return audio[0, TAIL_SIZE:]


def test_bins_on_both_slopes_belong_to_their_peak():
    power = torch.zeros(1, BIN_COUNT)
    power[0, 10:15] = torch.tensor([1.0, 4.0, 9.0, 3.0, 2.0])

    assert find_peak_indices(power)[0, 10:15].tolist() == [12] * 5


def test_half_speed_keeps_the_frequency_and_amplitude_of_a_tone():
    output_length = WINDOW_COUNT * HOP_SIZE - TAIL_SIZE
    tone = 8000 * torch.sin(2 * torch.pi * 133 * torch.arange(30_000) / output_length)

    amplitudes = torch.fft.rfft(stretch_signal(tone, 0.5)).abs() * 2 / output_length

    assert abs(amplitudes[133] - 8000) < 80


def test_silence_stays_silent():
    assert (stretch_signal(torch.zeros(30_000), 1.5) == 0).all()
