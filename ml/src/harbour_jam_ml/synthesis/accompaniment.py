"""Chord-playing textures for guitars and keyboards."""

from collections.abc import Callable
from random import Random

from harbour_jam_ml.synthesis.harmony import Chord
from harbour_jam_ml.synthesis.lines import generate_riff
from harbour_jam_ml.synthesis.rhythm import (
    Onset,
    draw_pattern,
    generate_onsets,
    limit_to_chord,
    list_chord_onsets,
)
from harbour_jam_ml.synthesis.score import LeadSheet, Note, find_pitch_above

Voicings = dict[Chord, list[int]]
MUTED_DURATION_BEATS = 0.03


def strike_pitches(
    random: Random, onset: Onset, pitches: list[int], duration_beats: float, spread_sec: float
) -> list[Note]:
    """Play pitches in order, spread_sec apart and centred on the onset."""
    return [
        Note(
            onset.beat,
            duration_beats,
            pitch,
            onset.velocity + random.gauss(0, 7),
            (index - len(pitches) / 2) * spread_sec,
        )
        for index, pitch in enumerate(pitches)
    ]


def draw_onsets(random: Random, sheet: LeadSheet) -> list[Onset]:
    return generate_onsets(random, sheet, draw_pattern(random, sheet.style))


def generate_strumming(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    spread_sec = random.uniform(0.002, 0.013)
    gate = random.choice([1, 1, 1, 0.85, 0.55])
    mutes_backbeat = random.random() < 0.2
    notes = []
    for onset in draw_onsets(random, sheet):
        pitches = voicings[onset.chord]
        if onset.step % 2:
            pitches = pitches[::-1][: random.randint(2, 5)]
        elif random.random() < 0.3:
            pitches = pitches[: random.randint(2, 4)]
        duration_beats = limit_to_chord(
            sheet, onset, 2 if gate == 1 else onset.duration_beats * gate
        )
        if mutes_backbeat and onset.beat % 2 == 1:
            duration_beats = MUTED_DURATION_BEATS
        notes += strike_pitches(random, onset, pitches, duration_beats, spread_sec)
    return notes


def generate_scratching(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    """Return short chords, with muted strokes on the steps between them."""
    chord_onsets = {onset.step: onset for onset in draw_onsets(random, sheet)}
    muted_rate = random.uniform(0.1, 0.9)
    string_count = random.randint(3, 6)
    duration_beats = random.uniform(0.15, 0.5)
    notes = []
    for stroke in generate_onsets(random, sheet, "x"):
        if onset := chord_onsets.get(stroke.step):
            pitches = voicings[onset.chord][-string_count:]
            notes += strike_pitches(random, onset, pitches, duration_beats, 0.004)
        elif random.random() < muted_rate:
            muted = stroke._replace(velocity=stroke.velocity * 0.6)
            pitches = random.sample(range(45, 70), 4)
            notes += strike_pitches(random, muted, pitches, MUTED_DURATION_BEATS, 0.004)
    return notes


def generate_power_chords(random: Random, sheet: LeadSheet, _voicings: Voicings) -> list[Note]:
    gate = random.uniform(0.45, 1)
    alternates_sixth = random.random() < 0.25
    notes = []
    for onset in draw_onsets(random, sheet):
        root_pitch = find_pitch_above(onset.chord.root, 40)
        is_sixth = alternates_sixth and int(onset.beat) % 2 == 1
        intervals = [0, 9 if is_sixth else onset.chord.intervals[2], 12]
        intervals.append(12 + onset.chord.intervals[1])
        pitches = [root_pitch + interval for interval in intervals[: random.randint(2, 4)]]
        duration_beats = limit_to_chord(sheet, onset, onset.duration_beats * gate)
        notes += strike_pitches(random, onset, pitches, duration_beats, 0.004)
    return notes


def generate_block_chords(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    gate = random.choice([1, 0.95, 0.7, 0.4])
    sustains_bass = random.random() < 0.5
    notes = []
    for onset in draw_onsets(random, sheet):
        duration_beats = limit_to_chord(sheet, onset, onset.duration_beats * gate)
        pitches = voicings[onset.chord][1:] if sustains_bass else voicings[onset.chord]
        notes += strike_pitches(random, onset, pitches, duration_beats, random.uniform(0, 0.005))
    if sustains_bass:
        bass_voicings = {chord: pitches[:1] for chord, pitches in voicings.items()}
        notes += generate_pad(random, sheet, bass_voicings)
    return notes


def generate_pad(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    return [
        note
        for onset in list_chord_onsets(sheet, random.uniform(60, 90))
        for note in strike_pitches(random, onset, voicings[onset.chord], onset.duration_beats, 0)
    ]


def generate_arpeggios(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    steps_per_bar = sheet.style.steps_per_beat * sheet.style.beats_per_bar
    contour = [random.randrange(12) for _ in range(steps_per_bar)]
    ring_beats = random.choice([0.5, 1, 2, 4])
    pinches = random.random() < 0.4
    outer_voicings = {
        chord: [pitches[0], pitches[-1]] if pinches else pitches[:1]
        for chord, pitches in voicings.items()
    }
    notes = generate_pad(random, sheet, outer_voicings)
    for onset in draw_onsets(random, sheet):
        if position := onset.step % steps_per_bar:
            pitches = voicings[onset.chord][1:]
            pitch = pitches[(contour[position] + (random.random() < 0.2)) % len(pitches)]
            duration_beats = limit_to_chord(sheet, onset, ring_beats)
            notes.append(Note(onset.beat, duration_beats, pitch, onset.velocity))
    return notes


def generate_thumb_bass(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    """Return the bass note on each downbeat, and in 4/4 the bass note or the fifth on beat 3."""
    period_beats = 3 if sheet.style.beats_per_bar == 3 else 2
    alternates_fifth = random.random() < 0.6
    velocity = random.uniform(65, 100)
    duration_beats = period_beats * random.uniform(0.5, 1)
    notes = []
    for beat in range(0, sheet.beat_count, period_beats):
        chord = sheet.get_chord(beat)
        pitch = voicings[chord][0]
        is_repeat = beat % sheet.style.beats_per_bar and chord == sheet.get_chord(beat - 1)
        if alternates_fifth and is_repeat:
            pitch = find_pitch_above(chord.pitch_classes[2], max(40, pitch - 7))
        notes.append(Note(beat, duration_beats, pitch, velocity + random.gauss(0, 6)))
    return notes


def generate_upper_chords(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    gate = random.uniform(0.4, 1)
    notes = []
    for onset in draw_onsets(random, sheet):
        duration_beats = limit_to_chord(sheet, onset, onset.duration_beats * gate)
        notes += strike_pitches(random, onset, voicings[onset.chord][1:], duration_beats, 0.003)
    return notes


def generate_picking(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    bass_notes = generate_thumb_bass(random, sheet, voicings)
    return bass_notes + generate_upper_chords(random, sheet, voicings)


def generate_alternating(random: Random, sheet: LeadSheet, voicings: Voicings) -> list[Note]:
    """Return bass notes and chords that never start together."""
    bass_notes = generate_thumb_bass(random, sheet, voicings)
    bass_beats = {note.start_beat for note in bass_notes}
    chord_notes = generate_upper_chords(random, sheet, voicings)
    return bass_notes + [note for note in chord_notes if note.start_beat not in bass_beats]


TEXTURES: dict[str, Callable[[Random, LeadSheet, Voicings], list[Note]]] = {
    "strum": generate_strumming,
    "scratch": generate_scratching,
    "power": generate_power_chords,
    "block": generate_block_chords,
    "pad": generate_pad,
    "arpeggio": generate_arpeggios,
    "picking": generate_picking,
    "alternating": generate_alternating,
    "riff": lambda random, sheet, _voicings: generate_riff(random, sheet, lowest_pitch=42),
}
