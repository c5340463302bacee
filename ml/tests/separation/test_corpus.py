from pathlib import Path

from harbour_jam_ml.separation.corpus import list_recordings


def test_guitarset_evaluation_takes_are_held_out(tmp_path):
    for name in ("guitarset_00_rock_comp.opus", "guitarset_00_rock_solo.opus"):
        Path(tmp_path, name).touch()

    assert [path.name for path in list_recordings(tmp_path)] == ["guitarset_00_rock_solo.opus"]
