"""Randomised studio effects that make clean sources resemble recorded ones."""

import numpy as np
from numpy.typing import NDArray
from scipy import signal

from harbour_jam_ml.separation.spectrum import SAMPLE_RATE

Audio = NDArray[np.float32]
"""Shape (2, sample) at SAMPLE_RATE."""


def normalize_level(audio: Audio) -> Audio:
    """Scale audio to unit RMS; silence stays silent."""
    return np.asarray(audio / (np.sqrt(np.mean(audio**2)) + 1e-5), dtype=np.float32)


def _filter_audio(audio: Audio, kind: str, cutoff_hz: float, order: int) -> Audio:
    sections = signal.butter(order, cutoff_hz, kind, fs=SAMPLE_RATE, output="sos")
    # The offset keeps the filter state out of the slow denormal range during silence.
    return np.asarray(signal.sosfilt(sections, audio + 1e-9), dtype=np.float32)


def _convolve_audio(audio: Audio, response: NDArray[np.float64]) -> Audio:
    convolved = signal.oaconvolve(audio, response.astype(np.float32), axes=1)
    return normalize_level(convolved[:, : audio.shape[1]])


def apply_guitar_amplifier(audio: Audio, rng: np.random.Generator) -> Audio:
    mono = _filter_audio(audio.mean(0, keepdims=True), "highpass", rng.uniform(80, 700), 1)
    driven = np.tanh(normalize_level(mono) * 10 ** rng.uniform(-0.3, 1.4) + rng.uniform(0, 0.4))
    driven = _filter_audio(driven, "highpass", rng.uniform(60, 140), 2)
    driven = _filter_audio(driven, "lowpass", rng.uniform(2800, 6500), 4)
    cabinet = rng.normal(0, 0.15, (2, 400)) * np.exp(-np.arange(400) / rng.uniform(15, 80))
    cabinet[:, 0] = 1
    return _convolve_audio(np.repeat(driven, 2, axis=0), cabinet)


def apply_bass_amplifier(audio: Audio, rng: np.random.Generator) -> Audio:
    clean = normalize_level(audio.mean(0, keepdims=True))
    driven = np.tanh(clean * 10 ** rng.uniform(-0.2, 1.2) + rng.uniform(0, 0.8))
    driven = _filter_audio(driven, "highpass", rng.uniform(30, 150), 2)
    driven = _filter_audio(driven, "lowpass", rng.uniform(600, 5000), 2)
    return np.repeat(normalize_level(driven) + rng.uniform(0, 1) * clean, 2, axis=0)


def apply_saturation(audio: Audio, rng: np.random.Generator) -> Audio:
    return np.asarray(np.tanh(normalize_level(audio) * rng.uniform(0.1, 0.7)), dtype=np.float32)


def apply_double_tracking(audio: Audio, rng: np.random.Generator) -> Audio:
    """Replace the right channel with a copy whose delay drifts, like a second take."""
    indices = np.arange(audio.shape[1])
    anchors = np.linspace(0, audio.shape[1], 6)
    delays = np.interp(indices, anchors, rng.uniform(0.008, 0.024, len(anchors)) * SAMPLE_RATE)
    return np.stack([audio[0], np.interp(indices - delays, indices, audio[1])], dtype=np.float32)


def apply_reverb(audio: Audio, rng: np.random.Generator, max_decay_sec: float) -> Audio:
    sample_count = int(rng.uniform(0.15, max_decay_sec) * SAMPLE_RATE)
    response = rng.normal(size=(2, sample_count)) * np.logspace(0, -3, sample_count)
    response[:, : rng.integers(100, 1500)] = 0
    response = signal.lfilter([1], [1, -rng.uniform(0.2, 0.85)], response)
    wet_gain = 10 ** (rng.uniform(-20, -5) / 20)
    return normalize_level(normalize_level(audio) + wet_gain * _convolve_audio(audio, response))


def apply_random_effects(audio: Audio, stem_name: str, rng: np.random.Generator) -> Audio:
    """Apply a random chain of the effects that are usual for stem_name."""
    if stem_name == "bass":
        return apply_bass_amplifier(audio, rng) if rng.random() < 0.45 else audio
    if stem_name == "drums":
        if rng.random() < 0.6:
            audio = apply_reverb(audio, rng, max_decay_sec=1.2)
        return apply_saturation(audio, rng) if rng.random() < 0.4 else audio
    if stem_name == "other":
        if rng.random() < 0.35:
            audio = apply_guitar_amplifier(audio, rng)
        if rng.random() < 0.15:
            audio = apply_double_tracking(audio, rng)
    if stem_name == "vocals" and rng.random() < 0.2:
        audio = apply_saturation(audio, rng)
    return apply_reverb(audio, rng, max_decay_sec=2.0) if rng.random() < 0.45 else audio
