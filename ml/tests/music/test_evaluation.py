import json

import pytest

from harbour_jam_ml.music.evaluation import average_scores, convert_to_harte, score_recordings


def score_analysis(directory, **analysis):
    (directory / "song").mkdir()
    (directory / "song/analysis.json").write_text(json.dumps(analysis))
    return score_recordings(reference_directory=directory, analysis_directory=directory)["song"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("N", "N"),
        ("Bb", "Bb:maj"),
        ("F#m7b5", "F#:hdim7"),
        ("Am7/G", "A:min7/b7"),
        ("Dsus4", "D:sus4"),
    ],
)
def test_chord_names_convert_to_harte_syntax(name, expected):
    assert convert_to_harte(name) == expected


def test_bars_that_start_on_the_wrong_beat_fail_only_the_downbeat_score(tmp_path):
    (tmp_path / "song.beats").write_text("".join(f"{t}\t{t % 4 + 1}\n" for t in range(20)))

    scores = score_analysis(tmp_path, beats=list(range(20)), downbeats=list(range(2, 20, 4)))

    assert scores == {"beat": 1, "downbeat": 0}


def test_chord_accuracy_is_weighted_by_duration(tmp_path):
    (tmp_path / "song.chords.lab").write_text("0\t3\tC:maj\n3\t4\tA:min\n")

    scores = score_analysis(tmp_path, durationSec=4, chords=[{"t": 0, "name": "Cmaj7"}])

    assert scores["majmin"] == 0.75


def test_means_skip_recordings_without_the_metric():
    scores = {"guitar": {"beat": 1, "root": 1}, "piano": {"root": 0}}

    assert average_scores(scores) == {"beat": 1, "root": 0.5}
