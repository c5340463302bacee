"""Turns repeating step patterns into the onsets of a part."""

from random import Random
from typing import NamedTuple

from harbour_jam_ml.synthesis.harmony import Chord
from harbour_jam_ml.synthesis.score import LeadSheet
from harbour_jam_ml.synthesis.styles import Style


class Onset(NamedTuple):
    step: int
    beat: float
    duration_beats: float
    chord: Chord
    velocity: float


def generate_pattern(random: Random, style: Style) -> str:
    """Return a random pattern of one or two bars that favours metrically strong steps."""
    steps_per_bar = style.steps_per_beat * style.beats_per_bar
    offbeat_rate = random.uniform(0.15, 0.75)
    beat_rate = random.uniform(0.45, 0.95)

    def get_onset_rate(step: int) -> float:
        if step % steps_per_bar == 0:
            return 0.93 if step == 0 else 0.75
        if step % style.steps_per_beat == 0:
            return beat_rate
        is_weakest = style.steps_per_beat > 2 and step % style.steps_per_beat != 2
        return offbeat_rate * (0.5 if is_weakest else 1)

    steps = range(steps_per_bar * random.choice([1, 1, 2]))
    return "".join("x" if random.random() < get_onset_rate(step) else "." for step in steps)


def draw_pattern(random: Random, style: Style) -> str:
    if random.random() < 0.55:
        return random.choice(style.rhythms)
    return generate_pattern(random, style)


def build_pulse_pattern(step_count: int) -> str:
    return "x".ljust(step_count, ".")


def generate_onsets(random: Random, sheet: LeadSheet, pattern: str) -> list[Onset]:
    """Repeat pattern over the sheet, with variations, accents and anticipated chord changes."""
    steps_per_beat = sheet.style.steps_per_beat
    variation_rate = random.choice([0, 0.05, 0.15, 0.4])
    steps: list[int] = []
    for beat_index in range(sheet.beat_count):
        is_varied = random.random() < variation_rate
        source = generate_pattern(random, sheet.style) if is_varied else pattern
        beat_steps = range(beat_index * steps_per_beat, (beat_index + 1) * steps_per_beat)
        steps += [step for step in beat_steps if source[step % len(source)] == "x"]

    backbeat_accent = random.uniform(-4, 20)
    accents = [random.uniform(0, 18), backbeat_accent, random.uniform(0, 12), backbeat_accent]
    base_velocity = random.uniform(55, 95)
    beats = [*map(sheet.get_step_beat, steps), sheet.beat_count]
    onsets = []
    for step, beat, next_beat in zip(steps, beats, beats[1:], strict=False):
        is_anticipation = beat % 1 >= 0.5 and next_beat > int(beat) + 1
        accent = accents[int(beat) % sheet.style.beats_per_bar] if beat % 1 == 0 else 0
        velocity = base_velocity + accent + 8 * is_anticipation + random.gauss(0, 6)
        chord = sheet.get_chord(beat + is_anticipation)
        onsets.append(Onset(step, beat, next_beat - beat, chord, velocity))
    return onsets


def list_chord_onsets(sheet: LeadSheet, velocity: float) -> list[Onset]:
    """Return one onset at each chord change and each downbeat."""
    chords = sheet.beat_chords
    starts = [
        index
        for index, chord in enumerate(chords)
        if index % sheet.style.beats_per_bar == 0 or chord != chords[index - 1]
    ]
    return [
        Onset(start * sheet.style.steps_per_beat, start, end - start, chords[start], velocity)
        for start, end in zip(starts, [*starts[1:], sheet.beat_count], strict=True)
    ]


def limit_to_chord(sheet: LeadSheet, onset: Onset, duration_beats: float) -> float:
    """Shorten duration_beats so that a note from onset ends by the next chord change."""
    end_beat = int(onset.beat) + 1
    while end_beat < sheet.beat_count and sheet.beat_chords[end_beat] == onset.chord:
        end_beat += 1
    return min(duration_beats, end_beat - onset.beat)
