"""Draws random training mixtures from the clip cache."""

import math
from random import Random
from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from harbour_jam_ml.separation.spectrum import (
    BAND_CENTRES_HZ,
    LOW_BAND_COUNT,
    LOW_POOLING,
    STEM_NAMES,
    Spectrum,
    correlate_bins,
)


class MixingRule(NamedTuple):
    gain_db: float
    mute_probability: float
    replace_probability: float
    """How often an unrelated recording replaces this stem of an aligned band."""
    pan_deviation: float


MIXING_RULES = {
    "vocals": MixingRule(0, mute_probability=0.22, replace_probability=1, pan_deviation=0.08),
    "drums": MixingRule(-1, mute_probability=0.06, replace_probability=0.45, pan_deviation=0.08),
    "bass": MixingRule(-1, mute_probability=0.07, replace_probability=0.2, pan_deviation=0.04),
    "other": MixingRule(-1, mute_probability=0.04, replace_probability=0.4, pan_deviation=0.35),
}
ACCOMPANIMENT_RULE = MixingRule(3, mute_probability=0, replace_probability=0, pan_deviation=0.02)
SONG_PROBABILITY = 0.2
# A song labels only its vocals. Their error counts twice, because it is also the accompaniment's.
SONG_LOSS_WEIGHTS = torch.tensor([2.0, 0.0, 0.0, 0.0])
MONO_PROBABILITY = 0.12
GAIN_DEVIATION_DB = 3.5
EQUALIZER_DEVIATION_DB = 3.5

# Overlapping bell curves, one per octave from 40 Hz.
_OCTAVES = torch.log2(BAND_CENTRES_HZ / 40).clamp(min=0)
EQUALIZER_BELLS = torch.exp(-((_OCTAVES - torch.arange(10)[:, None]) ** 2))


class Example(NamedTuple):
    """A mixture, and the band statistics that give any filter's exact error for each stem."""

    low_bins: Tensor
    high_covariance: Tensor
    cross_covariance: Tensor
    """Between each stem and the mixture: shape (stem, 3, frame, band)."""
    stem_power: Tensor
    loss_weights: Tensor


def _crop_clip(clip: Spectrum, frame_count: int, rng: Random) -> list[Spectrum]:
    start = rng.randint(0, clip.low_bins.shape[-2] - frame_count)
    tensors = (tensor.narrow(-2, start, frame_count) for tensor in clip)
    return [Spectrum(*source) for source in zip(*tensors, strict=True)]


def _pan_source(source: Spectrum, pan: float, width: float) -> Spectrum:
    """Replace side with pan * mid + width * side."""
    mid, side = source.low_bins.float()
    mid_power, side_power, cross_power = source.high_covariance
    return Spectrum(
        torch.stack([mid, pan * mid + width * side]),
        torch.stack(
            [
                mid_power,
                (pan**2 * mid_power + width**2 * side_power + 2 * pan * width * cross_power).relu(),
                pan * mid_power + width * cross_power,
            ]
        ),
    )


def _mix_source(source: Spectrum, rule: MixingRule, is_mono: bool, rng: Random) -> Spectrum:
    pan = rng.choice([0, math.tanh(rng.gauss(0, rule.pan_deviation * 1.5))])
    width = rng.choice([-1, 1]) * rng.choice([0, 1, 1, rng.uniform(0, 1.3), rng.uniform(0, 1.3)])
    low_bins, high_covariance = _pan_source(source, *((0, 0) if is_mono else (pan, width)))

    bell_gains_db = torch.tensor([rng.gauss(0, EQUALIZER_DEVIATION_DB) for _ in EQUALIZER_BELLS])
    gains_db = bell_gains_db @ EQUALIZER_BELLS
    # The level is set by the rule alone: remove the equaliser's gain where the source is loud.
    weights = torch.cat(
        [low_bins[0].square().sum((0, 1)) @ LOW_POOLING, high_covariance[0].sum(0)]
    ).add(1e-6)
    gains_db -= 10 * torch.log10((10 ** (gains_db / 10) * weights).sum() / weights.sum())
    gains = 10 ** ((gains_db + rng.gauss(rule.gain_db, GAIN_DEVIATION_DB)) / 20)
    gains *= rng.random() >= rule.mute_probability
    return Spectrum(
        low_bins * (LOW_POOLING @ gains[:LOW_BAND_COUNT]),
        high_covariance * gains[LOW_BAND_COUNT:] ** 2,
    )


def _choose_sources(
    cache: dict[str, list[Spectrum]], frame_count: int, rng: Random
) -> list[tuple[Spectrum, MixingRule]]:
    def draw_sources(kind: str) -> list[Spectrum]:
        return _crop_clip(rng.choice(cache[kind]), frame_count, rng)

    [vocals] = draw_sources("vocals")
    if rng.random() < SONG_PROBABILITY:
        own_vocals, accompaniment = draw_sources("song")
        return [
            (rng.choice([vocals, own_vocals]), MIXING_RULES["vocals"]),
            (accompaniment, ACCOMPANIMENT_RULE),
        ]
    sources = [(vocals, MIXING_RULES["vocals"])]
    for stem_name, source in zip(STEM_NAMES[1:], draw_sources("band"), strict=True):
        rule = MIXING_RULES[stem_name]
        is_replaced = rng.random() < rule.replace_probability
        sources.append((draw_sources(stem_name)[0] if is_replaced else source, rule))
    return sources


def mix_example(sources: list[Spectrum]) -> Example:
    """Mix four stems, or vocals and an accompaniment."""
    low_bins, high_covariance = map(torch.stack, zip(*sources, strict=True))
    mixture_bins = low_bins.sum(0)
    low_cross_covariance = correlate_bins(low_bins, mixture_bins) @ LOW_POOLING
    cross_covariance = torch.cat([low_cross_covariance, high_covariance], dim=-1)
    low_power = low_bins.square().sum((1, 2)) @ LOW_POOLING
    stem_power = torch.cat([low_power, high_covariance[:, :2].sum(1)], dim=-1)
    missing_count = len(STEM_NAMES) - len(sources)
    return Example(
        low_bins=mixture_bins,
        high_covariance=high_covariance.sum(0),
        cross_covariance=functional.pad(cross_covariance, (0, 0, 0, 0, 0, 0, 0, missing_count)),
        stem_power=functional.pad(stem_power, (0, 0, 0, 0, 0, missing_count)),
        loss_weights=SONG_LOSS_WEIGHTS if missing_count else torch.ones(len(STEM_NAMES)),
    )


def draw_batch(
    cache: dict[str, list[Spectrum]], *, batch_size: int, frame_count: int, rng: Random
) -> Example:
    examples = []
    for _ in range(batch_size):
        is_mono = rng.random() < MONO_PROBABILITY
        sources = _choose_sources(cache, frame_count, rng)
        examples.append(mix_example([_mix_source(*source, is_mono, rng) for source in sources]))
    return Example(*map(torch.stack, zip(*examples, strict=True)))
