from pathlib import Path
from random import Random

import mido
import pytest

from harbour_jam_ml.separation.arrangements import compose_arrangement
from harbour_jam_ml.separation.corpus import list_recordings


@pytest.fixture
def groove_path(tmp_path):
    hits = [mido.Message("note_on", channel=9, note=22, time=480) for _ in range(8)]
    track = mido.MidiTrack([mido.MetaMessage("set_tempo", tempo=500_000), *hits])
    mido.MidiFile(tracks=[track]).save(tmp_path / "groove.mid")
    return tmp_path / "groove.mid"


def test_guitarset_evaluation_takes_are_held_out(tmp_path):
    for name in ("guitarset_00_rock_comp.opus", "guitarset_00_rock_solo.opus"):
        Path(tmp_path, name).touch()

    assert [path.name for path in list_recordings(tmp_path)] == ["guitarset_00_rock_solo.opus"]


def test_groove_hi_hat_maps_to_general_midi(groove_path):
    drums, *_ = compose_arrangement(groove_path, Random(0))

    assert {note.pitch for note in drums.notes} == {42}


def test_bass_follows_the_tempo_of_the_groove(groove_path):
    _, bass, *_ = compose_arrangement(groove_path, Random(0))

    sixteenth_sec = 0.125
    assert max(note.start_sec % sixteenth_sec for note in bass.notes) <= 0.02
