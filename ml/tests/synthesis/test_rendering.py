from dataclasses import replace

import mido
import numpy as np
import pytest

from harbour_jam_ml.synthesis.harmony import Chord
from harbour_jam_ml.synthesis.plucked_strings import render_plucked_part
from harbour_jam_ml.synthesis.rendering import write_midi
from harbour_jam_ml.synthesis.score import Arrangement, LeadSheet, Note, Part
from harbour_jam_ml.synthesis.styles import STYLES

SAMPLE_RATE = 22_050
# Two overlapping notes of A3, from 0.5 s and 1 s.
PART = Part(program=0, notes=[Note(0, 2, 57, 90), Note(1, 1, 57, 80)])
ARRANGEMENT = Arrangement(LeadSheet(STYLES["pop"], 9, [Chord(9, "maj")] * 2), [0.5, 1, 1.5], [PART])


@pytest.fixture
def plucked_samples():
    return render_plucked_part(
        np.random.default_rng(0),
        ARRANGEMENT,
        PART,
        sample_rate=SAMPLE_RATE,
        sample_count=SAMPLE_RATE,
    )


def test_a_midi_note_ends_before_the_next_note_of_its_pitch_starts(tmp_path):
    write_midi(ARRANGEMENT, tmp_path / "song.mid")

    notes = [
        message for message in mido.MidiFile(tmp_path / "song.mid") if message.type == "note_on"
    ]
    assert [(note.time, note.velocity) for note in notes] == [
        (0.5, 90),
        (0.5, 0),
        (0, 80),
        (0.5, 0),
    ]


def test_a_bend_starts_a_whole_tone_low_and_is_reset_after_the_note(tmp_path):
    part = Part(program=0, notes=[Note(0, 1, 57, 90, is_bent=True)])

    write_midi(replace(ARRANGEMENT, parts=[part]), tmp_path / "song.mid")

    messages = mido.MidiFile(tmp_path / "song.mid")
    _, first, *_, last = (message.pitch for message in messages if message.type == "pitchwheel")
    assert (first, last) == (mido.MIN_PITCHWHEEL, 0)


def test_a_plucked_note_starts_at_its_beat_time(plucked_samples):
    first_index = np.argmax(np.abs(plucked_samples) > 1e-3)

    assert first_index / SAMPLE_RATE == pytest.approx(0.5, abs=0.001)


def test_a_plucked_note_has_the_period_of_its_pitch(plucked_samples):
    tail = plucked_samples[-2000:]
    lags = range(60, 150)

    period = max(lags, key=lambda lag: tail[:-lag] @ tail[lag:])

    assert SAMPLE_RATE / period == pytest.approx(220, rel=0.015)
