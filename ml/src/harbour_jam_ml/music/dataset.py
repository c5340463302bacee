"""Builds training examples: features and labels of rendered random arrangements."""

from dataclasses import replace
from pathlib import Path
from random import Random

import numpy as np
import soundfile
import soxr
import torch
from scipy import signal
from torch import Tensor

from harbour_jam_ml.music.features import (
    BEAT_FRAME_RATE,
    CHORD_FRAME_RATE,
    SAMPLE_RATE,
    BandSpectrogram,
    ConstantQSpectrogram,
    normalize_level,
)
from harbour_jam_ml.music.vocabulary import NO_BASS_CLASS, NO_CHORD_CLASS, get_chord_class
from harbour_jam_ml.synthesis.arrangement import GUITAR_PROGRAMS, Role, generate_arrangement
from harbour_jam_ml.synthesis.drums import load_grooves
from harbour_jam_ml.synthesis.plucked_strings import Samples, render_plucked_part
from harbour_jam_ml.synthesis.rendering import render_arrangement
from harbour_jam_ml.synthesis.score import Arrangement

EXAMPLE_DURATION_SEC = 20
SAMPLE_COUNT = EXAMPLE_DURATION_SEC * SAMPLE_RATE
Example = dict[str, Tensor]

# The roles of each ensemble, and its weight.
ENSEMBLES: dict[tuple[Role, ...], int] = {
    ("chords",): 45,
    ("chords", "melody"): 10,
    ("chords", "bass", "pad", "melody"): 5,
    ("chords", "bass", "drums"): 13,
    ("chords", "bass", "drums", "melody"): 17,
    ("chords", "chords", "bass", "drums", "melody"): 10,
    ("chords", "chords", "pad", "bass", "drums", "melody"): 12,
    ("chords", "drums"): 2,
    ("drums",): 3,
}


def load_mono(path: Path) -> Samples:
    samples, sample_rate = soundfile.read(path, dtype="float32", always_2d=True)
    resampled: Samples = soxr.resample(samples.mean(axis=1), sample_rate, SAMPLE_RATE)
    return resampled


def scale_to_unit_rms(samples: Samples) -> Samples:
    return samples / (float(samples.std()) + 1e-9)


def render_mixture(random: Random, arrangement: Arrangement, soundfont: Path) -> Samples:
    """Return SAMPLE_COUNT mono samples. A leading guitar part usually bypasses the soundfont."""
    mixture = np.zeros(SAMPLE_COUNT, dtype=np.float32)
    parts = list(arrangement.parts)
    if not parts[0].is_drums and parts[0].program in GUITAR_PROGRAMS and random.random() < 0.8:
        generator = np.random.default_rng(random.getrandbits(32))
        guitar = render_plucked_part(
            generator, arrangement, parts.pop(0), sample_rate=SAMPLE_RATE, sample_count=SAMPLE_COUNT
        )
        mixture += random.uniform(0.4, 1.2) * scale_to_unit_rms(guitar)
    if parts:
        stereo = render_arrangement(
            replace(arrangement, parts=parts), soundfont=soundfont, sample_rate=SAMPLE_RATE
        )[:SAMPLE_COUNT]
        mixture[: len(stereo)] += scale_to_unit_rms(stereo[:, 0] + stereo[:, 1])
    return mixture


def simulate_recording(random: Random, samples: Samples, vocals: Samples) -> Samples:
    """Randomly add unrelated singing, reverberation, saturation and noise."""
    generator = np.random.default_rng(random.getrandbits(32))
    noise = generator.standard_normal(len(samples), dtype=np.float32)
    samples = scale_to_unit_rms(samples)
    if random.random() < 0.3:
        start = random.randrange(len(vocals) - len(samples))
        excerpt = vocals[start : start + len(samples)]
        samples = samples + random.uniform(0.3, 1.0) * scale_to_unit_rms(excerpt)
    if random.random() < 0.8:
        decay_length = int(SAMPLE_RATE * random.choice([0.1, 0.3, 0.6, 1.2, 2.0]))
        response = noise[:decay_length] * np.logspace(0, -3, decay_length, dtype=np.float32)
        response *= random.uniform(0.1, 0.8) / np.linalg.norm(response)
        response[0] = 1
        samples = signal.oaconvolve(samples, response)[: len(samples)]
    if random.random() < 0.35:
        samples = np.tanh(scale_to_unit_rms(samples) * random.uniform(0.2, 1.0))
    if random.random() < 0.7:
        coloured_noise = signal.lfilter([1], [1, -random.uniform(0.5, 0.99)], noise)
        noise_gain = 10 ** (random.uniform(-55, -22) / 20)
        samples = scale_to_unit_rms(samples) + noise_gain * scale_to_unit_rms(coloured_noise)
    return samples


def build_beat_targets(arrangement: Arrangement) -> Tensor:
    """Return (frame, 2): a Gaussian pulse at each beat and at each downbeat."""
    frames = torch.arange(EXAMPLE_DURATION_SEC * BEAT_FRAME_RATE)
    beat_frames = torch.tensor(arrangement.beat_times_sec[:-1]) * BEAT_FRAME_RATE
    pulses = torch.exp(-0.5 * ((frames[:, None] - beat_frames) / 1.3) ** 2)
    downbeat_pulses = pulses[:, :: arrangement.sheet.style.beats_per_bar]
    return torch.stack([pulses.amax(1), downbeat_pulses.amax(1)], dim=1)


def build_chord_targets(arrangement: Arrangement) -> Tensor:
    """Return (frame, 2): the chord class and the bass class."""
    no_chord = (NO_CHORD_CLASS, NO_BASS_CLASS)
    has_harmony = any(not part.is_drums for part in arrangement.parts)
    beat_classes = [
        (get_chord_class(chord.root, chord.quality), chord.bass) if has_harmony else no_chord
        for chord in arrangement.sheet.beat_chords
    ]
    times_sec = torch.arange(EXAMPLE_DURATION_SEC * CHORD_FRAME_RATE) / CHORD_FRAME_RATE
    indices = torch.searchsorted(torch.tensor(arrangement.beat_times_sec), times_sec, right=True)
    return torch.tensor([no_chord, *beat_classes, no_chord])[indices]


def generate_examples(
    *, corpus_directory: Path, output_directory: Path, soundfonts: list[Path], seeds: range
) -> None:
    """Write one example per seed. An example depends only on its seed and the input files."""
    grooves = load_grooves(corpus_directory)
    vocal_paths = sorted(corpus_directory.glob("isolated/vocals/*.opus"))
    vocal_paths += sorted(corpus_directory.glob("estimated/*/vocals.opus"))
    vocals = np.concatenate([scale_to_unit_rms(load_mono(path)) for path in vocal_paths])
    band_spectrogram, constant_q_spectrogram = BandSpectrogram(), ConstantQSpectrogram()
    output_directory.mkdir(parents=True, exist_ok=True)
    for seed in seeds:
        random = Random(seed)
        # Some arrangements end early, so that the networks also learn endings.
        duration_sec = EXAMPLE_DURATION_SEC - random.choice([0, 0, 0, 5])
        [roles] = random.choices(list(ENSEMBLES), list(ENSEMBLES.values()))
        arrangement = generate_arrangement(
            random, roles=roles, duration_sec=duration_sec, grooves=grooves
        )
        mono = render_mixture(random, arrangement, random.choice(soundfonts))
        samples = normalize_level(torch.tensor(simulate_recording(random, mono, vocals)).float())
        example = {
            "beat_features": band_spectrogram(samples).half(),
            "beat_targets": build_beat_targets(arrangement).half(),
            "chord_features": constant_q_spectrogram(samples).half(),
            "chord_targets": build_chord_targets(arrangement),
        }
        torch.save(example, output_directory / f"{seed:06d}.pt")
