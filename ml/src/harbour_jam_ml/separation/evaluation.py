"""Scores the app's own pipeline, with the committed model, on multitrack clips."""

import subprocess
import tempfile
from pathlib import Path

import numpy as np
import soundfile

from harbour_jam_ml.separation.effects import Audio
from harbour_jam_ml.separation.spectrum import SAMPLE_RATE, STEM_NAMES

SILENCE_POWER = 1e-8


def calculate_sdr(reference: Audio, estimate: Audio) -> float:
    """Return the signal-to-distortion ratio in dB, or NaN if reference is silent."""
    power = np.mean(reference**2)
    if power < SILENCE_POWER:
        return float("nan")
    return float(10 * np.log10(power / np.mean((reference - estimate) ** 2)))


def _read_stems(directory: Path, suffix: str) -> list[Audio]:
    return [
        soundfile.read(directory / f"{name}{suffix}", dtype="float32")[0].T for name in STEM_NAMES
    ]


def score_clip(clip_directory: Path) -> list[float]:
    """Separate the sum of the 44.1 kHz STEM.flac files in clip_directory, and return each SDR."""
    references = _read_stems(clip_directory, ".flac")
    with tempfile.TemporaryDirectory() as output_directory:
        mixture_path = Path(output_directory, "mixture.wav")
        soundfile.write(mixture_path, np.sum(references, axis=0).T, SAMPLE_RATE, "FLOAT")
        command = ["npm", "run", "--silent", "analyze:audio", "--", str(mixture_path)]
        subprocess.run([*command, "--output-directory", output_directory], check=True)
        estimates = _read_stems(Path(output_directory), ".wav")
    return list(map(calculate_sdr, references, estimates))
