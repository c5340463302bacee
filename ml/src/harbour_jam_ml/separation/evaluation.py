"""Scores an exported graph on multitrack clips."""

from pathlib import Path

import numpy as np
import onnxruntime
import soundfile
from numpy.typing import NDArray

from harbour_jam_ml.separation.effects import Audio
from harbour_jam_ml.separation.graphs import (
    CHUNK_SAMPLE_COUNT,
    PCM_FULL_SCALE,
    STRIDE_SAMPLE_COUNT,
)
from harbour_jam_ml.separation.spectrum import STEM_NAMES

SILENCE_POWER = 1e-8


def separate_mixture(session: onnxruntime.InferenceSession, mixture: Audio) -> NDArray[np.float32]:
    """Return stems of shape (stem, 2, sample), with the same chunks as the app."""
    sample_count = mixture.shape[1]
    lead_in = CHUNK_SAMPLE_COUNT - STRIDE_SAMPLE_COUNT
    pcm = np.round(mixture * PCM_FULL_SCALE).astype(np.int16)
    pcm = np.pad(pcm, ((0, 0), (lead_in, CHUNK_SAMPLE_COUNT)), mode="wrap")
    state = np.zeros(1, dtype=np.float32)
    blocks = []
    for start in range(0, lead_in + sample_count, STRIDE_SAMPLE_COUNT):
        chunk = pcm[:, start : start + CHUNK_SAMPLE_COUNT]
        block, state = session.run(None, {"mixture": chunk, "state": state})
        blocks.append(block)
    stems = np.concatenate(blocks, axis=2)[..., lead_in : lead_in + sample_count]
    return np.asarray(stems / PCM_FULL_SCALE, dtype=np.float32)


def calculate_sdr(reference: Audio, estimate: Audio) -> float:
    """Return the signal-to-distortion ratio in dB, or NaN if reference is silent."""
    power = np.mean(reference**2)
    if power < SILENCE_POWER:
        return float("nan")
    return float(10 * np.log10(power / np.mean((reference - estimate) ** 2)))


def evaluate_model(model_path: Path, clips_directory: Path) -> dict[str, list[float]]:
    """Return each stem's SDR for each clips_directory/CLIP/STEM.flac."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(model_path, options)
    scores = {}
    for clip_directory in sorted(clips_directory.iterdir()):
        paths = [clip_directory / f"{stem_name}.flac" for stem_name in STEM_NAMES]
        references = np.stack([soundfile.read(path, dtype="float32")[0].T for path in paths])
        estimates = separate_mixture(session, references.sum(0))
        scores[clip_directory.name] = list(map(calculate_sdr, references, estimates))
    return scores
