"""Draws a complete random arrangement: style, tempo, chords and parts."""

import math
import re
from dataclasses import replace
from random import Random

from harbour_jam_ml.synthesis.accompaniment import TEXTURES
from harbour_jam_ml.synthesis.drums import Groove, excerpt_groove, generate_drum_pattern
from harbour_jam_ml.synthesis.harmony import generate_progression
from harbour_jam_ml.synthesis.lines import generate_bass_line, generate_melody
from harbour_jam_ml.synthesis.score import Arrangement, LeadSheet, Part
from harbour_jam_ml.synthesis.styles import STYLES
from harbour_jam_ml.synthesis.voicing import (
    voice_guitar_chord,
    voice_keyboard_chord,
    voice_shell_chord,
    voice_upper_chord,
)

# Zero-based General MIDI programs. A repeated program is drawn more often.
GUITAR_PROGRAMS = (24, 24, 25, 25, 25, 26, 27, 27)
ROCK_GUITAR_PROGRAMS = (25, 27, 28, 29, 29, 30, 30)
KEYBOARD_PROGRAMS = (0, 0, 0, 0, 1, 2, 4, 4, 5, 7, 11, 16, 17, 18, 21, 46, 61, 81, 90)
PAD_PROGRAMS = (16, 18, 19, 48, 48, 49, 50, 52, 88, 89, 91)
BASS_PROGRAMS = (32, 32, 33, 33, 34, 35, 36, 38, 39)
MELODY_PROGRAMS = (0, 11, 22, 26, 29, 30, 40, 52, 53, 53, 54, 56, 59, 65, 66, 71, 73, 80, 85)
DRUM_KITS = (0, 0, 8, 16, 24, 25, 32, 32, 40)

# Comma-separated roles, and the weight of each ensemble.
ENSEMBLES = {
    "chords": 45,
    "chords,melody": 10,
    "chords,bass,pad,melody": 5,
    "chords,bass,drums": 13,
    "chords,bass,drums,melody": 17,
    "chords,chords,bass,drums,melody": 10,
    "chords,chords,pad,bass,drums,melody": 12,
    "chords,drums": 2,
    "drums": 3,
}


def generate_beat_times(random: Random, bpm: float, beat_count: int) -> list[float]:
    """Return beat_count + 1 times, with the log tempo following a mean-reverting random walk."""
    drift = random.choice([0, 0, 0, 0.004, 0.01, 0.025])
    times_sec = [random.uniform(0.1, 1.5)]
    log_deviation = 0.0
    for _ in range(beat_count):
        log_deviation = 0.93 * log_deviation + random.gauss(0, drift)
        times_sec.append(times_sec[-1] + 60 / bpm * math.exp(log_deviation))
    return times_sec


def generate_chord_part(random: Random, sheet: LeadSheet, texture: str) -> Part:
    programs: tuple[int, ...]
    if texture == "pad":
        programs, voice_chord = PAD_PROGRAMS, voice_keyboard_chord
    elif texture in ("power", "riff"):
        programs, voice_chord = ROCK_GUITAR_PROGRAMS, voice_guitar_chord
    elif texture in ("strum", "scratch") or random.random() < 0.5:
        programs = GUITAR_PROGRAMS
        voicers = [voice_guitar_chord, voice_shell_chord, voice_upper_chord]
        voice_chord = random.choices(voicers, [0.7, sheet.style.seventh_rate, 0.25])[0]
    else:
        programs, voice_chord = KEYBOARD_PROGRAMS, voice_keyboard_chord
    voicings = {chord: voice_chord(random, chord) for chord in dict.fromkeys(sheet.beat_chords)}
    notes = TEXTURES[texture](random, sheet, voicings)
    if (
        texture not in ("pad", "arpeggio")
        and random.random() < 0.12 + 0.3 * sheet.style.seventh_rate
    ):
        staccato_beats = random.uniform(0.15, 0.5)
        notes = [
            note._replace(duration_beats=min(note.duration_beats, staccato_beats)) for note in notes
        ]
    return Part(random.choice(programs), notes, volume=85)


def generate_drum_part(random: Random, sheet: LeadSheet, grooves: list[Groove]) -> Part:
    if grooves and random.random() < 0.6:
        notes = excerpt_groove(random, random.choice(grooves), sheet.beat_count)
    else:
        notes = generate_drum_pattern(random, sheet)
    return Part(random.choice(DRUM_KITS), notes, volume=127, is_drums=True)


def generate_part(random: Random, sheet: LeadSheet, role: str, grooves: list[Groove]) -> Part:
    match role:
        case "drums":
            return generate_drum_part(random, sheet, grooves)
        case "bass":
            notes = generate_bass_line(random, sheet, random.choice(sheet.style.bass_lines))
            return Part(random.choice(BASS_PROGRAMS), notes, volume=95)
        case "melody":
            return Part(random.choice(MELODY_PROGRAMS), generate_melody(random, sheet), volume=95)
        case "pad":
            return generate_chord_part(random, sheet, "pad")
        case _:
            return generate_chord_part(random, sheet, random.choice(sheet.style.textures))


def humanize_part(random: Random, part: Part) -> Part:
    """Randomise the volume and the timing. Notes that start together keep a common offset."""
    jitter_sec = random.uniform(0, 0.006 if part.is_drums else 0.018)
    offsets_sec = {note.start_beat: random.gauss(0, jitter_sec) for note in part.notes}
    notes = [
        note._replace(delay_sec=note.delay_sec + offsets_sec[note.start_beat])
        for note in part.notes
    ]
    return replace(part, notes=notes, volume=round(part.volume * random.uniform(0.65, 1)))


def generate_arrangement(
    random: Random, *, duration_sec: float, grooves: list[Groove]
) -> Arrangement:
    """Return whole bars that last at least duration_sec at the nominal tempo."""
    styles = list(STYLES.values())
    style = random.choices(styles, [style.weight for style in styles])[0]
    bpm = math.exp(random.uniform(*map(math.log, style.bpm_range)))
    tonic = random.randrange(12)
    beat_chords = generate_progression(
        random,
        tonic=tonic,
        bar_count=math.ceil(duration_sec * bpm / 60 / style.beats_per_bar),
        beats_per_bar=style.beats_per_bar,
        seventh_rate=style.seventh_rate,
    )
    swing = random.uniform(0.18, 0.42) if random.random() < style.swing_rate else 0
    sheet = LeadSheet(style, tonic, beat_chords, swing)
    matching_grooves = [
        groove
        for groove in grooves
        if style.groove_pattern
        and re.search(style.groove_pattern, groove.name)
        and 0.78 < groove.bpm / bpm < 1.28
    ]
    roles = random.choices(list(ENSEMBLES), list(ENSEMBLES.values()))[0].split(",")
    parts = [generate_part(random, sheet, role, matching_grooves) for role in roles]
    return Arrangement(
        sheet,
        generate_beat_times(random, bpm, sheet.beat_count),
        [humanize_part(random, part) for part in parts],
        detune_cents=random.triangular(-40, 40),
    )
