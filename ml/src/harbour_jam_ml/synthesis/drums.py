"""Drum parts, from step patterns or from performances of the Groove MIDI Dataset."""

from dataclasses import dataclass
from pathlib import Path
from random import Random

import mido

from harbour_jam_ml.synthesis.score import LeadSheet, Note

KICK, SIDE_STICK, SNARE, CLAP, ELECTRIC_SNARE = 36, 37, 38, 39, 40
CLOSED_HAT, PEDAL_HAT, OPEN_HAT, CRASH, RIDE, TAMBOURINE, SHAKER = 42, 44, 46, 49, 51, 54, 70
FILL_PITCHES = (SNARE, SNARE, 48, 47, 45, 43)
GROOVE_TO_GENERAL_MIDI = {22: CLOSED_HAT, 26: OPEN_HAT, 58: 43}


@dataclass(frozen=True)
class Groove:
    name: str
    bpm: float
    notes: list[Note]


def load_groove(path: Path) -> Groove:
    midi_file = mido.MidiFile(path)
    tick, bpm, notes = 0, 120.0, []
    for message in midi_file.merged_track:
        tick += message.time
        if message.type == "set_tempo":
            bpm = mido.tempo2bpm(message.tempo)
        elif message.type == "note_on" and message.velocity:
            pitch = GROOVE_TO_GENERAL_MIDI.get(message.note, message.note)
            notes.append(Note(tick / midi_file.ticks_per_beat, 0.2, pitch, message.velocity))
    return Groove(path.stem, bpm, notes)


def load_grooves(corpus_directory: Path) -> list[Groove]:
    """Load the performances in 4/4."""
    return [load_groove(path) for path in sorted(corpus_directory.glob("midi/drums/*_4_4.mid"))]


def excerpt_groove(random: Random, groove: Groove, beat_count: int) -> list[Note]:
    """Return beat_count beats of a 4/4 groove from a random downbeat, looped if it is shorter."""
    bar_count = max(1, int(groove.notes[-1].start_beat / 4))
    first_beat = 4 * random.randrange(bar_count)
    return [
        note._replace(start_beat=note.start_beat + offset)
        for offset in range(-first_beat, beat_count, 4 * bar_count)
        for note in groove.notes
        # The margin keeps a hit that is played just ahead of a downbeat with that downbeat's bar.
        if note.start_beat + 0.1 < 4 * bar_count
        and 0 <= note.start_beat + offset + 0.1 < beat_count
    ]


def accent_kick_and_snare(notes: list[Note], *, added_velocity: float) -> list[Note]:
    """Imitate a produced record, which has harder hits than an unprocessed performance."""
    return [
        note._replace(velocity=note.velocity + added_velocity)
        if KICK <= note.pitch <= ELECTRIC_SNARE
        else note
        for note in notes
    ]


def generate_drum_pattern(random: Random, sheet: LeadSheet) -> list[Note]:
    style = sheet.style
    steps_per_bar = style.steps_per_beat * style.beats_per_bar
    steps_per_phrase = steps_per_bar * random.choice([4, 8])
    is_jazz = sheet.swing > 0 and style.steps_per_beat == 2
    snare = random.choice([SNARE, SNARE, ELECTRIC_SNARE, SIDE_STICK, CLAP])
    cymbal = random.choice([CLOSED_HAT] * 4 + [RIDE, OPEN_HAT, TAMBOURINE, SHAKER])
    pitches = (KICK, snare, RIDE if is_jazz else cymbal)
    velocities = (random.uniform(75, 120), random.uniform(75, 120), random.uniform(50, 100))
    patterns = random.choice(style.drum_patterns).split()
    offbeat_gain = random.uniform(0.6, 1)
    ghost_rate = random.choice([0, 0.02, 0.08])
    fill_step_count = style.steps_per_beat * random.randint(0, 3)

    notes = []
    for step in range(sheet.beat_count * style.steps_per_beat):
        beat = sheet.get_step_beat(step)
        if step % steps_per_phrase >= steps_per_phrase - fill_step_count:
            if random.random() < 0.85:
                notes.append(Note(beat, 0.2, random.choice(FILL_PITCHES), random.gauss(90, 12)))
            continue
        if step % steps_per_phrase == 0:
            notes.append(Note(beat, 2, CRASH, velocities[2]))
        if is_jazz and beat % style.beats_per_bar in (1, 3):
            notes.append(Note(beat, 0.2, PEDAL_HAT, velocities[2]))
        gain = offbeat_gain if step % style.steps_per_beat else 1
        for pitch, velocity, pattern in zip(pitches, velocities, patterns, strict=True):
            if pattern[step % len(pattern)] == "x":
                notes.append(Note(beat, 0.2, pitch, velocity * gain + random.gauss(0, 5)))
            elif random.random() < ghost_rate:
                notes.append(Note(beat, 0.2, pitch, velocity * random.uniform(0.3, 0.8)))
    return notes
