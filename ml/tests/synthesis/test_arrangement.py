from random import Random

import pytest

from harbour_jam_ml.synthesis.arrangement import generate_arrangement
from harbour_jam_ml.synthesis.demo_song import CHORDS
from harbour_jam_ml.synthesis.drums import KICK, Groove, excerpt_groove
from harbour_jam_ml.synthesis.harmony import QUALITY_INTERVALS, Chord
from harbour_jam_ml.synthesis.score import Note
from harbour_jam_ml.synthesis.voicing import (
    voice_guitar_chord,
    voice_keyboard_chord,
    voice_shell_chord,
)


def test_the_same_seed_gives_the_same_arrangement():
    first, second = (generate_arrangement(Random(7), duration_sec=10, grooves=[]) for _ in range(2))

    assert first == second


def test_every_note_has_a_midi_pitch_and_starts_within_the_arrangement():
    for seed in range(100):
        arrangement = generate_arrangement(Random(seed), duration_sec=8, grooves=[])
        notes = [note for part in arrangement.parts for note in part.notes]

        assert notes
        assert all(0 <= note.pitch < 128 for note in notes)
        assert all(0 <= note.start_beat < arrangement.sheet.beat_count for note in notes)


@pytest.mark.parametrize(
    "voice_chord", [voice_guitar_chord, voice_keyboard_chord, voice_shell_chord]
)
def test_voicings_have_only_chord_tones_above_the_bass_note(voice_chord):
    for quality, intervals in QUALITY_INTERVALS.items():
        chord = Chord(5, quality, bass_interval=intervals[1])

        pitches = voice_chord(Random(0), chord)

        assert min(pitches) % 12 == chord.bass
        assert {pitch % 12 for pitch in pitches} <= set(chord.pitch_classes)


def test_a_looped_groove_stays_aligned_with_the_bars():
    groove = Groove("rock", 100, [Note(beat, 0.2, KICK, 100) for beat in (0, 4, 8)])

    notes = excerpt_groove(Random(0), groove, beat_count=20)

    assert [note.start_beat for note in notes] == [0, 4, 8, 12, 16]


@pytest.mark.parametrize(("chord", "shape"), CHORDS.values(), ids=CHORDS)
def test_demo_song_guitar_shapes_spell_their_chords(chord, shape):
    assert {pitch % 12 for pitch in shape} == set(chord.pitch_classes)
