"""Turns the training corpus into a cache of augmented clips, stored as spectra.

The cache has one directory per kind of clip. `song` clips hold time-aligned vocals and
accompaniment, `band` clips hold time-aligned drums, bass and other, and a directory named after
a stem holds recordings of that stem alone.
"""

from collections.abc import Callable, Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

import numpy as np
import soundfile
import soxr
import torch

from harbour_jam_ml.fourier import FFT_SIZE, HOP_SIZE
from harbour_jam_ml.separation.effects import Audio, apply_random_effects, normalize_level
from harbour_jam_ml.separation.rendered_bands import render_band, render_drum_kit
from harbour_jam_ml.separation.spectrum import (
    SAMPLE_RATE,
    STEM_NAMES,
    Spectrum,
    compute_spectrum,
)
from harbour_jam_ml.synthesis.drums import load_grooves

CLIP_FRAME_COUNT = 288
CLIP_SAMPLE_COUNT = (CLIP_FRAME_COUNT - 1) * HOP_SIZE + FFT_SIZE
BAND_STEM_NAMES = STEM_NAMES[1:]
CLIP_KINDS = ("song", "band", *STEM_NAMES)

# These takes are the evaluation clips of the beat and chord models.
HELD_OUT_PATTERN = "guitarset_*_comp.opus"

RECORDED_CLIPS_PER_SEC = {"vocals": 0.4, "drums": 0.7, "bass": 1.2, "other": 0.6}
SONG_CLIPS_PER_SEC = 0.25
CLIPS_PER_SAMPLED_BAND = 2
CLIPS_PER_SOUNDFONT = 200
CLIPS_PER_DRUM_KIT = 100

CacheJob = Callable[[Path, int], None]
"""Takes the cache directory and a seed, which also makes the names of its clips unique."""


def _resample_clip(audio: Audio, source_rate: float) -> Audio:
    """Return CLIP_SAMPLE_COUNT stereo samples. Audio that is too short is looped."""
    resampled = soxr.resample(audio.T, source_rate, SAMPLE_RATE, quality="MQ").T
    return np.stack([np.resize(resampled[channel], CLIP_SAMPLE_COUNT) for channel in (0, -1)])


def _cut_clips(paths: Sequence[Path], rng: np.random.Generator, semitones: float) -> list[Audio]:
    """Cut the same random excerpt from each file, resampled to shift its pitch by semitones."""
    info = soundfile.info(paths[0])
    source_rate = info.samplerate * 2 ** (semitones / 12)
    source_count = int(CLIP_SAMPLE_COUNT * source_rate / SAMPLE_RATE)
    start = int(rng.integers(max(1, info.frames - source_count)))
    clips = []
    for path in paths:
        audio, _ = soundfile.read(path, source_count, start, dtype="float32", always_2d=True)
        clips.append(_resample_clip(audio.T, source_rate))
    return clips


def save_clip(sources: Sequence[Audio], path: Path) -> None:
    spectra = [compute_spectrum(torch.from_numpy(normalize_level(source))) for source in sources]
    low_bins = torch.stack([spectrum.low_bins for spectrum in spectra]).half()
    high_covariance = torch.stack([spectrum.high_covariance for spectrum in spectra])
    torch.save((low_bins, high_covariance), path)


def _cache_recording(
    path: Path, stem_name: str, clips_per_sec: float, cache_directory: Path, seed: int
) -> None:
    rng = np.random.default_rng(seed)
    for index in range(round(soundfile.info(path).duration * clips_per_sec)):
        [clip] = _cut_clips([path], rng, semitones=rng.uniform(-4, 4))
        source = apply_random_effects(clip, stem_name, rng)
        save_clip([source], cache_directory / stem_name / f"{seed}_{index}.pt")


def _cache_song(song_directory: Path, cache_directory: Path, seed: int) -> None:
    rng = np.random.default_rng(seed)
    paths = [song_directory / "vocals.opus", song_directory / "accompaniment.opus"]
    for index in range(round(soundfile.info(paths[0]).duration * SONG_CLIPS_PER_SEC)):
        clips = _cut_clips(paths, rng, semitones=rng.uniform(-3, 3))
        save_clip(clips, cache_directory / "song" / f"{seed}_{index}.pt")


def _cache_sampled_band(paths: list[Path], cache_directory: Path, seed: int) -> None:
    rng = np.random.default_rng(seed)
    for index in range(CLIPS_PER_SAMPLED_BAND):
        clips = _cut_clips(paths, rng, semitones=rng.uniform(-2.5, 3))
        sources = list(map(partial(apply_random_effects, rng=rng), clips, BAND_STEM_NAMES))
        save_clip(sources, cache_directory / "band" / f"{seed}_{index}.pt")


def _cache_renders(
    render_sources: Callable[[np.random.Generator], list[Audio]],
    kind: str,
    clip_count: int,
    cache_directory: Path,
    seed: int,
) -> None:
    rng = np.random.default_rng(seed)
    for index in range(clip_count):
        source_rate = SAMPLE_RATE * 2 ** (rng.uniform(-2.5, 2.5) / 12)
        sources = [_resample_clip(source, source_rate) for source in render_sources(rng)]
        save_clip(sources, cache_directory / kind / f"{seed}_{index}.pt")


def list_recordings(stem_directory: Path) -> list[Path]:
    return [
        path
        for path in sorted(stem_directory.glob("*.opus"))
        if not path.match("sampled_*") and not path.match(HELD_OUT_PATTERN)
    ]


def _list_jobs(
    corpus_directory: Path, soundfonts: list[Path], drum_kits: list[Path]
) -> list[CacheJob]:
    isolated_directory = corpus_directory / "isolated"
    grooves = load_grooves(corpus_directory)
    jobs: list[CacheJob] = []
    for soundfont in soundfonts:
        render_sources = partial(render_band, grooves=grooves, soundfont=soundfont)
        jobs.append(partial(_cache_renders, render_sources, "band", CLIPS_PER_SOUNDFONT))
    for drum_kit in drum_kits:
        render_sources = partial(render_drum_kit, grooves=grooves, drum_kit=drum_kit)
        jobs.append(partial(_cache_renders, render_sources, "drums", CLIPS_PER_DRUM_KIT))
    for song_directory in sorted((corpus_directory / "estimated").iterdir()):
        vocals_path = song_directory / "vocals.opus"
        jobs.append(partial(_cache_song, song_directory))
        jobs.append(partial(_cache_recording, vocals_path, "vocals", SONG_CLIPS_PER_SEC))
    for path in sorted((isolated_directory / "drums").glob("sampled_*.opus")):
        paths = [isolated_directory / stem_name / path.name for stem_name in BAND_STEM_NAMES]
        jobs.append(partial(_cache_sampled_band, paths))
    for stem_name, clips_per_sec in RECORDED_CLIPS_PER_SEC.items():
        jobs.extend(
            partial(_cache_recording, path, stem_name, clips_per_sec)
            for path in list_recordings(isolated_directory / stem_name)
        )
    return jobs


def build_cache(
    *,
    corpus_directory: Path,
    soundfonts: list[Path],
    drum_kits: list[Path],
    cache_directory: Path,
    worker_count: int,
) -> None:
    for kind in CLIP_KINDS:
        (cache_directory / kind).mkdir(parents=True, exist_ok=True)
    jobs = _list_jobs(corpus_directory, soundfonts, drum_kits)
    torch.set_num_threads(1)
    with ProcessPoolExecutor(worker_count) as executor:
        futures = [executor.submit(job, cache_directory, seed) for seed, job in enumerate(jobs)]
        for future in futures:
            future.result()


def load_cache(cache_directory: Path) -> dict[str, list[Spectrum]]:
    """Memory-map every clip, by kind. The first axis of each tensor is the source."""
    return {
        kind: [
            Spectrum(*torch.load(path, mmap=True))
            for path in sorted((cache_directory / kind).glob("*.pt"))
        ]
        for kind in CLIP_KINDS
    }
