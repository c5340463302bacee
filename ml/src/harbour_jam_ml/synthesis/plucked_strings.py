"""A modal synthesiser for acoustic guitars with random timbres.

It adds what soundfonts lack: strings that stop at once when damped, pick noise, and body
resonances that sound at every stroke and resemble a bass note.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy import signal

from harbour_jam_ml.synthesis.rendering import list_timed_notes
from harbour_jam_ml.synthesis.score import Arrangement, Part

Samples = NDArray[np.floating]
BLOCK_SIZE = 256
MAX_PARTIAL_COUNT = 48
ATTACK_SEC = 0.3


@dataclass(frozen=True)
class Timbre:
    spectral_slope: float
    # Amplitude decay rates in 1/s: of every partial, and in addition per kHz of its frequency.
    decay_rate: float
    decay_rate_per_khz: float
    inharmonicity: float


def sum_modes(
    amplitudes: Samples, frequencies_hz: Samples, decay_rates: Samples, sample_rate: int
) -> Samples:
    """Return BLOCK_SIZE ** 2 samples of a sum of decaying sines, as one matrix product."""
    exponents = (2j * np.pi * frequencies_hz - decay_rates) / sample_rate
    offsets = np.arange(BLOCK_SIZE)[:, None] * exponents
    samples: Samples = ((amplitudes * np.exp(BLOCK_SIZE * offsets)) @ np.exp(offsets).T).imag
    return samples.flatten().astype(np.float32)


def synthesize_string(
    generator: np.random.Generator, timbre: Timbre, pitch: float, sample_rate: int
) -> Samples:
    fundamental_hz = 440 * 2 ** ((pitch + generator.normal(0, 0.06) - 69) / 12)
    numbers = np.arange(1.0, min(MAX_PARTIAL_COUNT, 0.42 * sample_rate / fundamental_hz))
    frequencies_hz = fundamental_hz * numbers * np.sqrt(1 + timbre.inharmonicity * numbers**2)
    pluck_position = generator.uniform(0.1, 0.3)
    amplitudes = np.sin(np.pi * numbers * pluck_position) / numbers**timbre.spectral_slope
    amplitudes *= generator.lognormal(0, 0.5, len(numbers)) / np.linalg.norm(amplitudes)
    decay_rates = timbre.decay_rate + timbre.decay_rate_per_khz * frequencies_hz / 1000
    decay_rates *= generator.lognormal(0, 0.35, len(numbers))
    return sum_modes(amplitudes, frequencies_hz, decay_rates, sample_rate)


def synthesize_attack(generator: np.random.Generator, sample_rate: int) -> Samples:
    """Return the unpitched part of a stroke: the air and top-plate resonances, and pick noise."""
    times_sec = np.arange(round(ATTACK_SEC * sample_rate)) / sample_rate
    resonances = sum_modes(
        generator.uniform(0, [0.9, 0.8, 0.4]) ** 2,
        generator.uniform([75, 160, 300], [130, 260, 500]),
        generator.uniform([10, 20, 30], [35, 60, 90]),
        sample_rate,
    )
    pole = generator.uniform(0.2, 0.9)
    noise = signal.lfilter([1 - pole], [1, -pole], generator.standard_normal(len(times_sec)))
    noise *= generator.uniform(0.05, 0.7) * np.exp(-times_sec * generator.uniform(40, 200))
    attack: Samples = resonances[: len(times_sec)] + noise
    return attack


def render_plucked_part(
    generator: np.random.Generator,
    arrangement: Arrangement,
    part: Part,
    *,
    sample_rate: int,
    sample_count: int,
) -> Samples:
    """Return sample_count mono samples of one part of arrangement."""
    timbre = Timbre(*generator.uniform([0.8, 0.5, 0.6, 0], [2.2, 2.5, 4, 1e-4]))
    damping_rate = generator.uniform(25, 120)
    release = np.exp(-damping_rate * np.arange(sample_rate // 5) / sample_rate)
    detuning = arrangement.detune_cents / 100
    strings = {
        pitch: synthesize_string(generator, timbre, pitch + detuning, sample_rate)
        for pitch in sorted({note.pitch for note in part.notes})
    }
    tones, strokes = np.zeros((2, sample_count), dtype=np.float32)
    for note in list_timed_notes(part, arrangement.beat_times_sec):
        start = note.start_ms * sample_rate // 1000
        if start >= sample_count:
            continue
        held_count = (note.end_ms - note.start_ms) * sample_rate // 1000
        gain = (note.velocity / 127) ** 2
        tone = gain * strings[note.pitch][: min(held_count + len(release), sample_count - start)]
        tone[held_count:] *= release[: len(tone[held_count:])]
        tones[start : start + len(tone)] += tone
        strokes[start] += gain * generator.lognormal(0, 0.4)
    attacks: Samples = signal.oaconvolve(strokes, synthesize_attack(generator, sample_rate))
    return tones + attacks[:sample_count]
