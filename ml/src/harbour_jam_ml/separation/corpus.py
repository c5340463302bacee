"""Turns the training corpus into a cache of augmented clips, stored as spectra.

The cache has one directory per kind of clip. `song` clips hold time-aligned vocals and
accompaniment, `band` clips hold time-aligned drums, bass and other, and a directory named after
a stem holds recordings of that stem alone.
"""

from collections.abc import Callable, Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from random import Random

import numpy as np
import soundfile
import soxr
import torch

from harbour_jam_ml.separation.arrangements import (
    Part,
    compose_arrangement,
    read_groove,
    render_parts,
)
from harbour_jam_ml.separation.effects import Audio, apply_random_effects, normalize_level
from harbour_jam_ml.separation.spectrum import (
    FFT_SIZE,
    HOP_SIZE,
    SAMPLE_RATE,
    STEM_NAMES,
    Spectrum,
    compute_spectrum,
)

CLIP_FRAME_COUNT = 288
CLIP_SAMPLE_COUNT = (CLIP_FRAME_COUNT - 1) * HOP_SIZE + FFT_SIZE
BAND_STEM_NAMES = STEM_NAMES[1:]
CLIP_KINDS = ("song", "band", *STEM_NAMES)

# These takes are the evaluation clips of the beat and chord models.
HELD_OUT_PATTERN = "guitarset_*_comp.opus"

RECORDED_CLIPS_PER_SEC = {"vocals": 0.4, "drums": 0.7, "bass": 1.2, "other": 0.6}
SONG_CLIPS_PER_SEC = 0.25
CLIPS_PER_SAMPLED_BAND = 2
RENDER_BATCH_COUNT = 16
RENDER_BATCH_SIZE = 24
DRUM_KIT_CLIP_COUNT = 100


def _cut_clips(paths: Sequence[Path], rng: np.random.Generator, semitones: float) -> list[Audio]:
    """Cut the same random excerpt from each file, resampled to shift its pitch by semitones."""
    info = soundfile.info(paths[0])
    source_rate = info.samplerate * 2 ** (semitones / 12)
    source_count = int(CLIP_SAMPLE_COUNT * source_rate / SAMPLE_RATE)
    start = int(rng.integers(max(1, info.frames - source_count)))
    clips = []
    for path in paths:
        audio, _ = soundfile.read(path, source_count, start, dtype="float32", always_2d=True)
        resampled = soxr.resample(audio, source_rate, SAMPLE_RATE, quality="MQ").T
        # np.resize loops a recording that is shorter than a clip.
        clips.append(np.stack([np.resize(resampled[side], CLIP_SAMPLE_COUNT) for side in (0, -1)]))
    return clips


def save_clip(sources: Sequence[Audio], path: Path) -> None:
    spectra = [
        compute_spectrum(torch.from_numpy(normalize_level(source[:, :CLIP_SAMPLE_COUNT])))
        for source in sources
    ]
    low_bins = torch.stack([spectrum.low_bins for spectrum in spectra]).half()
    high_covariance = torch.stack([spectrum.high_covariance for spectrum in spectra])
    torch.save((low_bins, high_covariance), path)


def _cache_recording(path: Path, stem_name: str, rate: float, cache: Path, seed: int) -> None:
    rng = np.random.default_rng(seed)
    for index in range(round(soundfile.info(path).duration * rate)):
        [clip] = _cut_clips([path], rng, semitones=rng.uniform(-4, 4))
        source = apply_random_effects(clip, stem_name, rng)
        save_clip([source], cache / stem_name / f"{seed}_{index}.pt")


def _cache_song(song_directory: Path, cache: Path, seed: int) -> None:
    rng = np.random.default_rng(seed)
    paths = [song_directory / "vocals.opus", song_directory / "accompaniment.opus"]
    for index in range(round(soundfile.info(paths[0]).duration * SONG_CLIPS_PER_SEC)):
        clips = _cut_clips(paths, rng, semitones=rng.uniform(-3, 3))
        save_clip(clips, cache / "song" / f"{seed}_{index}.pt")


def _cache_sampled_band(paths: list[Path], cache: Path, seed: int) -> None:
    rng = np.random.default_rng(seed)
    for index in range(CLIPS_PER_SAMPLED_BAND):
        clips = _cut_clips(paths, rng, semitones=rng.uniform(-2.5, 3))
        sources = list(map(partial(apply_random_effects, rng=rng), clips, BAND_STEM_NAMES))
        save_clip(sources, cache / "band" / f"{seed}_{index}.pt")


def _augment_render(
    render: Audio, stem_name: str, rng: np.random.Generator, semitones: float
) -> Audio:
    source_rate = SAMPLE_RATE * 2 ** (semitones / 12)
    shifted = soxr.resample(render.T, source_rate, SAMPLE_RATE, quality="MQ").T
    return apply_random_effects(shifted, stem_name, rng)


def _cache_rendered_bands(grooves: list[Path], soundfont: Path, cache: Path, seed: int) -> None:
    rng, composer = np.random.default_rng(seed), Random(seed)
    arrangements = [
        compose_arrangement(composer.choice(grooves), composer) for _ in range(RENDER_BATCH_SIZE)
    ]
    renders = iter(render_parts([part for parts in arrangements for part in parts], soundfont))
    for index in range(RENDER_BATCH_SIZE):
        semitones = rng.uniform(-2.5, 2.5)
        drums, bass, rhythm, second = (
            _augment_render(next(renders), stem_name, rng, semitones)
            for stem_name in (*BAND_STEM_NAMES, "other")
        )
        pan = composer.choice([0, composer.uniform(-0.9, 0.9)])
        gains = np.array([[1 + pan], [1 - pan]], dtype=np.float32)
        second_gains = gains[::-1] * composer.choice([0, 0.5, 0.8, 1.3])
        other = normalize_level(rhythm) * gains + normalize_level(second) * second_gains
        save_clip([drums, bass, other], cache / "band" / f"{seed}_{index}.pt")


def _cache_rendered_drums(grooves: list[Path], drum_kit: Path, cache: Path, seed: int) -> None:
    rng, composer = np.random.default_rng(seed), Random(seed)
    grooves = composer.choices(grooves, k=DRUM_KIT_CLIP_COUNT)
    # A single-kit soundfont has one melodic preset and no percussion bank.
    parts = [Part(program=0, notes=read_groove(path, composer)[0].notes) for path in grooves]
    for index, render in enumerate(render_parts(parts, drum_kit)):
        drums = _augment_render(render, "drums", rng, semitones=rng.uniform(-3, 2.5))
        save_clip([drums], cache / "drums" / f"{seed}_{index}.pt")


def list_recordings(stem_directory: Path) -> list[Path]:
    return [
        path
        for path in sorted(stem_directory.glob("*.opus"))
        if not path.match("sampled_*") and not path.match(HELD_OUT_PATTERN)
    ]


def _list_jobs(
    corpus: Path, soundfont: Path, drum_kits: list[Path]
) -> list[Callable[[Path, int], None]]:
    isolated = corpus / "isolated"
    grooves = sorted((corpus / "midi" / "drums").glob("*_4_4.mid"))
    jobs: list[Callable[[Path, int], None]] = [
        partial(_cache_rendered_bands, grooves, soundfont) for _ in range(RENDER_BATCH_COUNT)
    ]
    for song_directory in sorted((corpus / "estimated").iterdir()):
        vocals_path = song_directory / "vocals.opus"
        jobs.append(partial(_cache_song, song_directory))
        jobs.append(partial(_cache_recording, vocals_path, "vocals", SONG_CLIPS_PER_SEC))
    for path in sorted((isolated / "drums").glob("sampled_*.opus")):
        paths = [isolated / stem_name / path.name for stem_name in BAND_STEM_NAMES]
        jobs.append(partial(_cache_sampled_band, paths))
    for stem_name, rate in RECORDED_CLIPS_PER_SEC.items():
        jobs.extend(
            partial(_cache_recording, path, stem_name, rate)
            for path in list_recordings(isolated / stem_name)
        )
    jobs.extend(partial(_cache_rendered_drums, grooves, drum_kit) for drum_kit in drum_kits)
    return jobs


def build_cache(
    *,
    corpus_directory: Path,
    soundfont: Path,
    drum_kits: list[Path],
    cache_directory: Path,
    worker_count: int,
) -> None:
    for kind in CLIP_KINDS:
        (cache_directory / kind).mkdir(parents=True, exist_ok=True)
    jobs = _list_jobs(corpus_directory, soundfont, drum_kits)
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
