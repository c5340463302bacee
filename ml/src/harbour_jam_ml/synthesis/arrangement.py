"""Draws a complete random arrangement: style, tempo, chords and parts."""

import math
import re
from collections.abc import Sequence
from dataclasses import replace
from random import Random
from typing import Literal

from harbour_jam_ml.synthesis.accompaniment import TEXTURES
from harbour_jam_ml.synthesis.drums import (
    Groove,
    accent_kick_and_snare,
    excerpt_groove,
    generate_drum_pattern,
)
from harbour_jam_ml.synthesis.harmony import generate_progression
from harbour_jam_ml.synthesis.lines import (
    bend_long_notes,
    double_bass_line,
    generate_bass_line,
    generate_melody,
)
from harbour_jam_ml.synthesis.score import Arrangement, LeadSheet, Note, Part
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
PAD_PROGRAMS = (16, 18, 19, 48, 48, 49, 50, 62, 88, 89)
BASS_PROGRAMS = (32, 32, 33, 33, 34, 35, 36, 38, 39)
MELODY_PROGRAMS = (0, 11, 22, 26, 29, 30, 40, 52, 53, 53, 54, 56, 59, 65, 66, 71, 73, 80, 85)
# A lead is a melody on an instrument: unlike MELODY_PROGRAMS, these include no voice.
LEAD_GUITAR_PROGRAMS = (24, 25, 26, 27, 27, 29, 29, 30, 30)
LEAD_PROGRAMS = (*LEAD_GUITAR_PROGRAMS, 0, 11, 22, 40, 56, 57, 59, 65, 66, 71, 73, 80, 105, 107)
DRUM_KITS = (0, 0, 1, 3, 5, 8, 8, 10, 12, 16, 16, 17, 18, 24, 25, 32, 32, 33, 35, 40)

Role = Literal["drums", "bass", "bass_doubling", "chords", "pad", "melody", "lead"]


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
        excerpt = excerpt_groove(random, random.choice(grooves), sheet.beat_count)
        notes = accent_kick_and_snare(excerpt, added_velocity=random.uniform(0, 40))
    else:
        notes = generate_drum_pattern(random, sheet)
    return Part(random.choice(DRUM_KITS), notes, volume=127, is_drums=True)


def generate_lead_part(random: Random, sheet: LeadSheet) -> Part:
    program, notes = random.choice(LEAD_PROGRAMS), generate_melody(random, sheet)
    if program in LEAD_GUITAR_PROGRAMS:
        notes = bend_long_notes(random, notes)
    return Part(program, notes, volume=95)


def generate_part(
    random: Random, sheet: LeadSheet, role: Role, bass_line: list[Note], grooves: list[Groove]
) -> Part:
    match role:
        case "drums":
            return generate_drum_part(random, sheet, grooves)
        case "bass":
            return Part(random.choice(BASS_PROGRAMS), bass_line, volume=95)
        case "bass_doubling":
            notes = double_bass_line(random, bass_line)
            return Part(random.choice(ROCK_GUITAR_PROGRAMS), notes, volume=85)
        case "chords":
            return generate_chord_part(random, sheet, random.choice(sheet.style.textures))
        case "pad":
            return generate_chord_part(random, sheet, "pad")
        case "melody":
            return Part(random.choice(MELODY_PROGRAMS), generate_melody(random, sheet), volume=95)
        case "lead":
            return generate_lead_part(random, sheet)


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
    random: Random, *, roles: Sequence[Role], duration_sec: float, grooves: list[Groove]
) -> Arrangement:
    """Return one part per role, in whole bars that last at least duration_sec at nominal tempo."""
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
    bass_line = generate_bass_line(random, sheet, random.choice(style.bass_lines))
    parts = [generate_part(random, sheet, role, bass_line, matching_grooves) for role in roles]
    return Arrangement(
        sheet,
        generate_beat_times(random, bpm, sheet.beat_count),
        [humanize_part(random, part) for part in parts],
        detune_cents=random.triangular(-40, 40),
    )
