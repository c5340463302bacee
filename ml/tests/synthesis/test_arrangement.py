from random import Random
from typing import get_args

import mido
import pytest

from harbour_jam_ml.synthesis.arrangement import Role, generate_arrangement
from harbour_jam_ml.synthesis.demo_song import CHORDS
from harbour_jam_ml.synthesis.drums import CLOSED_HAT, KICK, Groove, excerpt_groove, load_groove
from harbour_jam_ml.synthesis.harmony import QUALITY_INTERVALS, Chord
from harbour_jam_ml.synthesis.score import Note
from harbour_jam_ml.synthesis.voicing import (
    voice_guitar_chord,
    voice_keyboard_chord,
    voice_shell_chord,
)

ROLES = get_args(Role)


def create_arrangement(seed, roles=ROLES):
    return generate_arrangement(Random(seed), roles=roles, duration_sec=8, grooves=[])


def test_the_same_seed_gives_the_same_arrangement():
    assert create_arrangement(seed=7) == create_arrangement(seed=7)


def test_every_note_has_a_midi_pitch_and_starts_within_the_arrangement():
    for seed in range(100):
        arrangement = create_arrangement(seed)
        notes = [note for part in arrangement.parts for note in part.notes]

        assert notes
        assert all(0 <= note.pitch < 128 for note in notes)
        assert all(0 <= note.start_beat < arrangement.sheet.beat_count for note in notes)


def test_a_doubling_part_plays_each_bass_note_an_octave_higher():
    bass, doubling = create_arrangement(seed=0, roles=["bass", "bass_doubling"]).parts

    expected = {(note.start_beat, note.pitch + 12) for note in bass.notes}
    assert expected <= {(note.start_beat, note.pitch) for note in doubling.notes}


@pytest.mark.parametrize(
    "voice_chord", [voice_guitar_chord, voice_keyboard_chord, voice_shell_chord]
)
def test_voicings_have_only_chord_tones_above_the_bass_note(voice_chord):
    for quality, intervals in QUALITY_INTERVALS.items():
        chord = Chord(5, quality, bass_interval=intervals[1])

        pitches = voice_chord(Random(0), chord)

        assert min(pitches) % 12 == chord.bass
        assert {pitch % 12 for pitch in pitches} <= set(chord.pitch_classes)


def test_a_groove_hi_hat_maps_to_general_midi(tmp_path):
    track = mido.MidiTrack([mido.Message("note_on", channel=9, note=22)])
    mido.MidiFile(tracks=[track]).save(tmp_path / "groove.mid")

    [note] = load_groove(tmp_path / "groove.mid").notes

    assert note.pitch == CLOSED_HAT


def test_a_looped_groove_stays_aligned_with_the_bars():
    groove = Groove("rock", 100, [Note(beat, 0.2, KICK, 100) for beat in (0, 4, 8)])

    notes = excerpt_groove(Random(0), groove, beat_count=20)

    assert [note.start_beat for note in notes] == [0, 4, 8, 12, 16]


@pytest.mark.parametrize(("chord", "shape"), CHORDS.values(), ids=CHORDS)
def test_demo_song_guitar_shapes_spell_their_chords(chord, shape):
    assert {pitch % 12 for pitch in shape} == set(chord.pitch_classes)
