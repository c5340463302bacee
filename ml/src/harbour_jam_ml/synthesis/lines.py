"""Single-note parts: riffs, bass lines and melodies."""

from random import Random

from harbour_jam_ml.synthesis.rhythm import (
    build_pulse_pattern,
    draw_pattern,
    generate_onsets,
    generate_pattern,
    limit_to_chord,
    list_chord_onsets,
)
from harbour_jam_ml.synthesis.score import LeadSheet, Note, find_pitch_above


def find_nearest_pitch(pitch_classes: list[int], target_pitch: float) -> int:
    candidates = [find_pitch_above(tone, round(target_pitch) - 6) for tone in pitch_classes]
    return min(candidates, key=lambda pitch: abs(pitch - target_pitch))


def generate_riff(random: Random, sheet: LeadSheet, *, lowest_pitch: int) -> list[Note]:
    pattern = generate_pattern(random, sheet.style)
    intervals = [0, *random.choices([0, 0, 0, 0, 12, 7, 7, 3.5, 3.5, 5, 10, -2], k=len(pattern))]
    gate = random.uniform(0.5, 1)
    notes = []
    for onset in generate_onsets(random, sheet, pattern):
        bass_pitch = find_pitch_above(onset.chord.bass, lowest_pitch)
        target_pitch = bass_pitch + intervals[onset.step % len(pattern)]
        pitch = find_nearest_pitch(sheet.get_scale(onset.chord), target_pitch)
        notes.append(Note(onset.beat, onset.duration_beats * gate, pitch, onset.velocity + 10))
    return notes


def generate_walking_bass(random: Random, sheet: LeadSheet, lowest_pitch: int) -> list[Note]:
    notes = []
    for beat, chord in enumerate(sheet.beat_chords):
        next_chord = sheet.get_chord(beat + 1)
        is_downbeat = beat % sheet.style.beats_per_bar == 0
        if chord != sheet.beat_chords[beat - 1] or (is_downbeat and random.random() < 0.6):
            pitch_class = chord.bass
        elif next_chord != chord and random.random() < 0.6:
            pitch_class = next_chord.bass + random.choice([-1, 1, 2, 7])
        else:
            pitch_class = random.choice(chord.pitch_classes * 3 + sheet.get_scale(chord))
        pitch = find_pitch_above(pitch_class, lowest_pitch + random.randint(0, 5))
        notes.append(Note(beat, 0.95, pitch, random.gauss(90, 7)))
    return notes


def generate_bass_line(random: Random, sheet: LeadSheet, line_name: str) -> list[Note]:
    lowest_pitch = random.randint(28, 34)
    if line_name == "walking":
        return generate_walking_bass(random, sheet, lowest_pitch)
    if line_name == "riff":
        return generate_riff(random, sheet, lowest_pitch=lowest_pitch)

    eighth_steps = sheet.style.steps_per_beat // 2
    patterns = {
        "pulse": build_pulse_pattern(eighth_steps),
        "fifths": build_pulse_pattern(2 * sheet.style.steps_per_beat),
        "dotted": build_pulse_pattern(3 * eighth_steps) + build_pulse_pattern(eighth_steps),
        "rhythm": draw_pattern(random, sheet.style),
    }
    if line_name == "sustain":
        onsets = list_chord_onsets(sheet, velocity=80)
    else:
        onsets = generate_onsets(random, sheet, patterns[line_name])
    gate = random.uniform(0.6, 1)
    notes = []
    for onset in onsets:
        is_repeat = onset.beat % 4 == 2 and onset.chord == sheet.get_chord(onset.beat - 1)
        is_fifth = line_name == "fifths" and is_repeat
        pitch_class = onset.chord.pitch_classes[2] if is_fifth else onset.chord.bass
        duration_beats = limit_to_chord(sheet, onset, onset.duration_beats * gate)
        pitch = find_pitch_above(pitch_class, lowest_pitch)
        notes.append(Note(onset.beat, duration_beats, pitch, onset.velocity + 10))
    return notes


def double_bass_line(random: Random, bass_line: list[Note]) -> list[Note]:
    """Return bass_line an octave higher, as single notes or power chords."""
    intervals = random.choice([(12,), (12, 19), (12, 19, 24), (12, 19, 24)])
    return [
        note._replace(pitch=note.pitch + interval) for note in bass_line for interval in intervals
    ]


def bend_long_notes(random: Random, notes: list[Note]) -> list[Note]:
    return [
        note._replace(is_bent=note.duration_beats > 0.6 and random.random() < 0.6) for note in notes
    ]


def generate_melody(random: Random, sheet: LeadSheet) -> list[Note]:
    """Return a random walk on the scale that favours chord tones on long notes."""
    centre_pitch = pitch = random.randint(58, 76)
    rest = "." * sheet.style.steps_per_beat * sheet.style.beats_per_bar
    phrases = [generate_pattern(random, sheet.style) for _ in range(3)]
    pattern = "".join(random.choices([*phrases, rest], k=8))
    notes = []
    for onset in generate_onsets(random, sheet, pattern):
        is_chord_tone = random.random() < (0.75 if onset.duration_beats >= 1 else 0.25)
        tones = onset.chord.pitch_classes if is_chord_tone else sheet.get_scale(onset.chord)
        pitch = find_nearest_pitch(tones, 0.8 * pitch + 0.2 * centre_pitch + random.gauss(0, 3))
        duration_beats = min(onset.duration_beats * 0.95, 2.5)
        notes.append(Note(onset.beat, duration_beats, pitch, onset.velocity + 10))
    return notes
