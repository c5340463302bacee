"""Renders generated arrangements as time-aligned stems.

Unrelated sources are too easy to separate: in real songs the parts share chords and rhythm.
"""

from dataclasses import replace
from pathlib import Path
from random import Random

import numpy as np

from harbour_jam_ml.separation.effects import Audio, apply_random_effects, normalize_level
from harbour_jam_ml.separation.spectrum import SAMPLE_RATE
from harbour_jam_ml.synthesis.arrangement import Role, generate_arrangement
from harbour_jam_ml.synthesis.drums import Groove
from harbour_jam_ml.synthesis.rendering import render_arrangement
from harbour_jam_ml.synthesis.score import Arrangement, Part

DURATION_SEC = 8
SAMPLE_COUNT = DURATION_SEC * SAMPLE_RATE

# The roles that make up the "other" stem, and the weight of each combination.
OTHER_ROLES: dict[tuple[Role, ...], int] = {
    ("chords",): 3,
    ("chords", "chords"): 3,
    ("chords", "lead"): 5,
    ("chords", "pad"): 1,
    ("bass_doubling",): 2,
    ("bass_doubling", "chords"): 2,
    ("bass_doubling", "lead"): 2,
}


def _render_part(arrangement: Arrangement, part: Part, soundfont: Path) -> Audio:
    """Return SAMPLE_COUNT samples of part alone, from the first beat."""
    solo = replace(arrangement, parts=[part])
    start = round(arrangement.beat_times_sec[0] * SAMPLE_RATE)
    samples = render_arrangement(solo, soundfont=soundfont, sample_rate=SAMPLE_RATE)
    excerpt = samples[start : start + SAMPLE_COUNT]
    return np.pad(excerpt.T, [(0, 0), (0, SAMPLE_COUNT - len(excerpt))])


def render_band(rng: np.random.Generator, grooves: list[Groove], soundfont: Path) -> list[Audio]:
    """Return the drums, bass and other stems of a random arrangement, with random effects."""
    random = Random(rng.bytes(8))
    [other_roles] = random.choices(list(OTHER_ROLES), list(OTHER_ROLES.values()))
    arrangement = generate_arrangement(
        random, roles=("drums", "bass", *other_roles), duration_sec=DURATION_SEC, grooves=grooves
    )

    def render_source(part: Part, stem_name: str) -> Audio:
        audio = _render_part(arrangement, part, soundfont)
        return normalize_level(apply_random_effects(audio, stem_name, rng))

    drums, bass, rhythm_part, *extra_parts = arrangement.parts
    pan = random.choice([0, random.uniform(-0.9, 0.9)])
    pan_gains = np.array([[1 + pan], [1 - pan]], dtype=np.float32)
    other = render_source(rhythm_part, "other") * pan_gains
    for part in extra_parts:
        if part.notes:
            other += render_source(part, "other") * pan_gains[::-1] * random.uniform(0.5, 1.3)
    return [render_source(drums, "drums"), render_source(bass, "bass"), other]


def render_drum_kit(rng: np.random.Generator, grooves: list[Groove], drum_kit: Path) -> list[Audio]:
    """Return the drums stem of a random arrangement, with random effects."""
    arrangement = generate_arrangement(
        Random(rng.bytes(8)), roles=("drums",), duration_sec=DURATION_SEC, grooves=grooves
    )
    # A single-kit soundfont has one melodic preset and no percussion bank.
    part = replace(arrangement.parts[0], program=0, is_drums=False)
    return [apply_random_effects(_render_part(arrangement, part, drum_kit), "drums", rng)]
