"""Chords and random chord progressions."""

from dataclasses import dataclass, replace
from random import Random

# The order is the chord model's class order, which the app's chordVocabulary.ts repeats.
QUALITY_INTERVALS = {
    "maj": (0, 4, 7),
    "min": (0, 3, 7),
    "7": (0, 4, 7, 10),
    "maj7": (0, 4, 7, 11),
    "min7": (0, 3, 7, 10),
    "hdim7": (0, 3, 6, 10),
    "dim": (0, 3, 6),
    "dim7": (0, 3, 6, 9),
    "sus2": (0, 2, 7),
    "sus4": (0, 5, 7),
    "aug": (0, 4, 8),
}
MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)

# Intervals that a player may add without changing the chord's label.
EXTENSION_INTERVALS = {
    "maj": (2, 9),
    "min": (2, 5, 9),
    "7": (2, 2, 9, 9, 1, 3, 8),
    "maj7": (2, 9),
    "min7": (2, 5),
    "sus4": (10,),
}

# (semitones above the major tonic, triad, seventh chord, weight in major, weight in relative minor)
SCALE_DEGREES = (
    (0, "maj", "maj7", 22, 9),
    (2, "min", "min7", 10, 13),
    (4, "min", "min7", 7, 6),
    (5, "maj", "maj7", 17, 13),
    (7, "maj", "7", 17, 11),
    (9, "min", "min7", 12, 24),
    (11, "dim", "hdim7", 2, 5),
    (4, "maj", "7", 2.5, 9),
    (2, "maj", "7", 2.5, 2),
    (9, "maj", "7", 1.5, 1),
    (0, "7", "7", 2, 0.5),
    (5, "maj", "7", 1, 1),
    (10, "maj", "7", 2.5, 0.5),
    (8, "maj", "maj7", 1.5, 0.3),
    (3, "maj", "maj7", 1, 0.3),
    (5, "min", "min7", 1.5, 0.3),
    (7, "sus4", "sus4", 3, 1.5),
    (4, "sus4", "sus4", 0.5, 2),
    (5, "sus2", "sus2", 2, 2),
    (6, "dim", "hdim7", 0.7, 0.7),
    (8, "dim", "dim7", 1.2, 2),
    (0, "aug", "aug", 0.5, 0.5),
)


@dataclass(frozen=True)
class Chord:
    root: int
    quality: str
    bass_interval: int = 0
    extensions: tuple[int, ...] = ()

    @property
    def intervals(self) -> tuple[int, ...]:
        return QUALITY_INTERVALS[self.quality]

    @property
    def bass(self) -> int:
        return (self.root + self.bass_interval) % 12

    @property
    def pitch_classes(self) -> list[int]:
        return [(self.root + interval) % 12 for interval in self.intervals + self.extensions]


def draw_chord(random: Random, *, tonic: int, is_minor: bool, seventh_rate: float) -> Chord:
    weights = [degree[4] if is_minor else degree[3] for degree in SCALE_DEGREES]
    offset, triad, seventh, _, _ = random.choices(SCALE_DEGREES, weights)[0]
    chord = Chord((tonic + offset) % 12, seventh if random.random() < seventh_rate else triad)
    if chord.quality not in EXTENSION_INTERVALS:
        return chord
    if random.random() < 0.08 + 0.3 * seventh_rate:
        return replace(chord, extensions=(random.choice(EXTENSION_INTERVALS[chord.quality]),))
    if random.random() < 0.16 and chord.quality != "sus4":
        inversions = [chord.intervals[1], *chord.intervals[1:]]
        return replace(chord, bass_interval=random.choice(inversions))
    return chord


def generate_progression(
    random: Random, *, tonic: int, bar_count: int, beats_per_bar: int, seventh_rate: float
) -> list[Chord]:
    """Return one chord per beat."""
    is_minor = random.random() < 0.35
    hold_rate = random.choice([0, 0, 0, 0.2, 0.4, 0.6, 0.9])
    split_rate = random.choice([0, 0, 0.1, 0.25, 0.7]) * (1 - hold_rate)
    chords: list[Chord] = []
    for beat_index in range(bar_count * beats_per_bar):
        bar_index, position = divmod(beat_index, beats_per_bar)
        if position == 0:
            change_rate = 1 - (hold_rate if bar_index % 2 else hold_rate**2)
        else:
            change_rate = split_rate if position == 2 else split_rate * 0.08
        if not chords or random.random() < change_rate:
            chord = draw_chord(random, tonic=tonic, is_minor=is_minor, seventh_rate=seventh_rate)
        chords.append(chord)
    return chords
