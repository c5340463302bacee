"""Generates band arrangements whose parts share chords and rhythm, and renders each part.

Unrelated sources are too easy to separate: in real songs the bass doubles the guitar's roots
and lands on the kick drum.
"""

import subprocess
import tempfile
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from random import Random

import mido
import numpy as np

from harbour_jam_ml.separation.effects import Audio
from harbour_jam_ml.separation.spectrum import SAMPLE_RATE

DURATION_SEC = 8
STEPS_PER_BAR = 16
DRUM_CHANNEL = 9
TICKS_PER_SEC = 960  # At the default resolution and tempo of a MIDI file.
ALL_SOUND_OFF_CONTROL = 120

GROOVE_TO_GENERAL_MIDI = {22: 42, 26: 46, 58: 43}
DRUM_PROGRAMS = (0, 0, 1, 3, 5, 8, 8, 10, 12, 16, 16, 17, 18, 24, 25, 32, 33, 35, 40)
BASS_PROGRAMS = (32, 32, 33, 33, 33, 34, 34, 34, 35, 36, 37, 38, 39)
GUITAR_PROGRAMS = (24, 25, 25, 26, 27, 27, 27, 28, 29, 29, 30, 30)
KEYBOARD_PROGRAMS = (0, 0, 1, 2, 4, 4, 5, 7, 16, 17, 18, 21, 48, 49, 50, 61, 62, 81, 89, 90)
LEAD_PROGRAMS = (*GUITAR_PROGRAMS, 0, 11, 22, 40, 56, 57, 59, 65, 66, 71, 73, 80, 105, 107, 110)

# (root in semitones above the tonic, intervals)
CHORDS = (
    *((root, (0, 4, 7)) for root in (0, 0, 3, 5, 7, 10)),
    *((root, (0, 3, 7)) for root in (0, 2, 4, 9)),
    *((root, (0, 4, 7, 10)) for root in (0, 5, 7)),
    *((root, (0, 3, 7, 10)) for root in (0, 2)),
)
PENTATONIC_SCALE = (0, 3, 5, 7, 10, 12, 15, 17, 19, 22, 24)


@dataclass(frozen=True)
class Note:
    start_sec: float
    duration_sec: float
    pitch: int
    velocity: int
    is_bent: bool = False


@dataclass(frozen=True)
class Part:
    program: int
    notes: list[Note]
    channel: int = 0


@dataclass(frozen=True)
class LeadSheet:
    step_sec: float
    tonic: int
    bar_chords: list[tuple[int, tuple[int, ...]]]
    riff: dict[int, int]
    """Maps a step of the bar to an interval above the chord's root."""


def _choose_rhythm(rng: Random) -> list[int]:
    syncopated = sorted({0, *rng.sample(range(STEPS_PER_BAR), rng.randint(3, 10))})
    eighths = sorted({0, *rng.sample(range(0, STEPS_PER_BAR, 2), rng.randint(2, 6))})
    regular = list(range(0, STEPS_PER_BAR, rng.choice([2, 2, 2, 4, 4, 8, 16])))
    return rng.choice([syncopated, eighths, regular, regular])


def _choose_riff(rng: Random) -> dict[int, int]:
    intervals = rng.choice([(0,), (0,), (0, 0, 7, 12), (0, 0, -2, 3, 5, 7), (0, 2, 4, 7, 9, 12)])
    return {step: rng.choice(intervals) if step else 0 for step in _choose_rhythm(rng)}


def _iterate_onsets(
    sheet: LeadSheet, riff: dict[int, int], lowest_root: int, rng: Random
) -> Iterator[tuple[float, float, int, tuple[int, ...]]]:
    """Yield (start_sec, duration_sec, pitch, chord intervals) for riff in every bar."""
    steps = list(riff)
    legato = rng.choice([0.5, 0.75, 0.9, 0.97, 0.97])
    for bar_index, (root, intervals) in enumerate(sheet.bar_chords):
        root_pitch = lowest_root + (sheet.tonic + root - lowest_root) % 12
        for step, next_step in zip(steps, [*steps[1:], STEPS_PER_BAR], strict=True):
            delay_sec = rng.uniform(0, 0.02)
            start_sec = (bar_index * STEPS_PER_BAR + step) * sheet.step_sec + delay_sec
            duration_sec = ((next_step - step) * sheet.step_sec - delay_sec) * legato
            yield start_sec, duration_sec, root_pitch + riff[step], intervals


def _compose_bass(sheet: LeadSheet, rng: Random) -> Part:
    onsets = _iterate_onsets(sheet, sheet.riff, rng.choice([26, 28, 28, 31, 33, 36]), rng)
    notes = [Note(start, length, pitch, rng.randint(80, 120)) for start, length, pitch, _ in onsets]
    return Part(rng.choice(BASS_PROGRAMS), notes)


def _compose_guitar_riff(sheet: LeadSheet, rng: Random) -> Part:
    voicing = rng.choice([(0,), (0, 7), (0, 7, 12), (0, 7, 12)])
    notes = [
        Note(start, length, pitch + interval, rng.randint(80, 120))
        for start, length, pitch, _ in _iterate_onsets(sheet, sheet.riff, 40, rng)
        for interval in voicing
    ]
    return Part(rng.choice(GUITAR_PROGRAMS), notes)


def _compose_chords(sheet: LeadSheet, rng: Random) -> Part:
    program = rng.choice(rng.choice([GUITAR_PROGRAMS, KEYBOARD_PROGRAMS]))
    rhythm = dict.fromkeys(rng.choice([_choose_rhythm(rng)] * 4 + [[4, 12], [2, 6, 10, 14]]), 0)
    is_arpeggio = len(rhythm) <= 4 and rng.random() < 0.4
    notes = []
    for start, length, root, intervals in _iterate_onsets(sheet, rhythm, rng.randint(40, 54), rng):
        voicing = [0, 7, *(12 + interval for interval in intervals)]
        spread_sec = length if is_arpeggio else min(length / 2, rng.uniform(0.005, 0.05))
        for index, interval in enumerate(voicing):
            delay = spread_sec * index / len(voicing)
            notes.append(Note(start + delay, length - delay, root + interval, rng.randint(60, 110)))
    return Part(program, notes)


def _compose_lead(sheet: LeadSheet, rng: Random) -> Part:
    program = rng.choice(LEAD_PROGRAMS)
    lowest_pitch = 50 + (sheet.tonic - 50) % 12
    degree = rng.randrange(len(PENTATONIC_SCALE))
    notes = []
    start_sec = 0.0
    while start_sec < DURATION_SEC:
        length = rng.choice([1, 2, 2, 2, 4, 4, 6, 8]) * sheet.step_sec
        degree = min(max(degree + rng.randint(-2, 2), 0), len(PENTATONIC_SCALE) - 1)
        if rng.random() < 0.8:
            pitch = lowest_pitch + PENTATONIC_SCALE[degree]
            is_bent = program in GUITAR_PROGRAMS and length > 0.3 and rng.random() < 0.6
            notes.append(Note(start_sec, length * 0.97, pitch, rng.randint(75, 120), is_bent))
        start_sec += length
    return Part(program, notes)


def read_groove(path: Path, rng: Random) -> tuple[Part, float]:
    """Return an excerpt of a drum performance that starts on a bar, and its beat in seconds."""
    messages = list(mido.MidiFile(path))
    beat_sec = next(message.tempo for message in messages if message.type == "set_tempo") / 1e6
    times = np.cumsum([message.time for message in messages])
    bar_sec = 4 * beat_sec
    times -= rng.uniform(0, max(0, times[-1] - DURATION_SEC)) // bar_sec * bar_sec
    # Produced records have more even, harder hits than these unprocessed performances.
    velocity_boost = rng.randint(0, 40)
    notes = [
        Note(
            start_sec,
            0.05,
            GROOVE_TO_GENERAL_MIDI.get(message.note, message.note),
            min(127, message.velocity + velocity_boost * (message.note <= 40)),
        )
        for start_sec, message in zip(times, messages, strict=True)
        if message.type == "note_on" and message.velocity > 0 and 0 <= start_sec < DURATION_SEC
    ]
    return Part(rng.choice(DRUM_PROGRAMS), notes, DRUM_CHANNEL), beat_sec


def compose_arrangement(groove_path: Path, rng: Random) -> tuple[Part, Part, Part, Part]:
    """Return drums, bass, a rhythm part and a second pitched part."""
    drums, beat_sec = read_groove(groove_path, rng)
    bar_chords = [rng.choice(CHORDS)]
    while len(bar_chords) * 4 * beat_sec < DURATION_SEC:
        bar_chords.append(bar_chords[-1] if rng.random() < 0.35 else rng.choice(CHORDS))
    sheet = LeadSheet(beat_sec / 4, rng.randrange(12), bar_chords, _choose_riff(rng))
    compose_rhythm = rng.choice([_compose_guitar_riff, _compose_chords, _compose_chords])
    compose_second = rng.choice([_compose_lead, _compose_lead, _compose_chords])
    return drums, _compose_bass(sheet, rng), compose_rhythm(sheet, rng), compose_second(sheet, rng)


def _iterate_messages(part: Part) -> Iterator[tuple[float, mido.Message]]:
    channel = part.channel
    yield 0, mido.Message("control_change", channel=channel, control=ALL_SOUND_OFF_CONTROL)
    yield 0, mido.Message("program_change", channel=channel, program=part.program)
    for note in part.notes:
        end_sec = min(note.start_sec + note.duration_sec, DURATION_SEC - 0.01)
        if end_sec <= note.start_sec:
            continue
        note_on = mido.Message("note_on", channel=channel, note=note.pitch, velocity=note.velocity)
        yield note.start_sec, note_on
        yield end_sec, note_on.copy(velocity=0)
        if note.is_bent:
            # A bend up from a whole tone below, then vibrato.
            for elapsed in np.arange(0, end_sec - note.start_sec, 0.015):
                bend = -8000 * max(0, 1 - elapsed / 0.15) + 1200 * np.sin(36 * elapsed)
                yield note.start_sec + elapsed, mido.Message("pitchwheel", pitch=int(bend))
            yield end_sec, mido.Message("pitchwheel", pitch=0)


def render_parts(parts: list[Part], soundfont_path: Path) -> list[Audio]:
    """Render parts one after another in a single FluidSynth run, which loads the font once."""
    track = mido.MidiTrack()
    previous_tick = 0
    for index, part in enumerate([*parts, Part(program=0, notes=[])]):
        for time_sec, message in sorted(_iterate_messages(part), key=lambda event: event[0]):
            tick = round((index * DURATION_SEC + time_sec) * TICKS_PER_SEC)
            track.append(message.copy(time=tick - previous_tick))
            previous_tick = tick

    with tempfile.TemporaryDirectory() as directory:
        midi_path, audio_path = Path(directory, "parts.mid"), Path(directory, "parts.raw")
        mido.MidiFile(tracks=[track]).save(midi_path)
        options = f"-niq -R 0 -C 0 -g 0.5 -r {SAMPLE_RATE} -T raw -O float".split()
        command = ["fluidsynth", *options, "-F", str(audio_path), str(soundfont_path)]
        subprocess.run([*command, str(midi_path)], check=True, capture_output=True)
        part_shape = (len(parts), DURATION_SEC * SAMPLE_RATE, 2)
        samples = np.fromfile(audio_path, dtype=np.float32, count=int(np.prod(part_shape)))
    return list(samples.reshape(part_shape).transpose(0, 2, 1))
