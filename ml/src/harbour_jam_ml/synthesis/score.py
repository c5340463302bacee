"""The data types that the part generators share."""

from dataclasses import dataclass
from typing import NamedTuple

from harbour_jam_ml.synthesis.harmony import MAJOR_SCALE, Chord
from harbour_jam_ml.synthesis.styles import Style


class Note(NamedTuple):
    start_beat: float
    duration_beats: float
    pitch: int
    velocity: float
    # Offset from start_beat that does not scale with tempo, such as a string's delay in a strum.
    delay_sec: float = 0.0
    # A bend moves the pitch of the whole part, so it suits only parts with one note at a time.
    is_bent: bool = False


@dataclass(frozen=True)
class Part:
    program: int
    notes: list[Note]
    volume: int = 100
    pan: int = 64
    is_drums: bool = False


@dataclass(frozen=True)
class LeadSheet:
    style: Style
    # Pitch class of the major tonic. A minor key uses that of its relative major.
    tonic: int
    beat_chords: list[Chord]
    # Delay of each odd step, as a fraction of one step.
    swing: float = 0.0

    @property
    def beat_count(self) -> int:
        return len(self.beat_chords)

    def get_chord(self, beat: float) -> Chord:
        return self.beat_chords[min(int(beat), self.beat_count - 1)]

    def get_step_beat(self, step: int) -> float:
        return (step + self.swing * (step % 2)) / self.style.steps_per_beat

    def get_scale(self, chord: Chord) -> list[int]:
        """Return the key's pitch classes, with chromatic chord tones replacing their neighbours."""
        scale = {(self.tonic + interval) % 12 for interval in MAJOR_SCALE}
        chromatic = set(chord.pitch_classes) - scale
        neighbours = {(pitch + offset) % 12 for pitch in chromatic for offset in (-1, 1)}
        return sorted((scale - neighbours) | set(chord.pitch_classes))


@dataclass(frozen=True)
class Arrangement:
    sheet: LeadSheet
    # One time per beat, followed by the end time of the last beat.
    beat_times_sec: list[float]
    parts: list[Part]
    detune_cents: float = 0.0


def find_pitch_above(pitch_class: int, lowest_pitch: int) -> int:
    """Return the lowest MIDI pitch of pitch_class that is at least lowest_pitch."""
    return lowest_pitch + (pitch_class - lowest_pitch) % 12
