"""Scores the analysis.json files that the app's pipeline writes against reference annotations."""

import json
import re
from pathlib import Path
from typing import Any

import mir_eval
import numpy as np
from numpy.typing import ArrayLike

CHORD_NAME_PATTERN = re.compile(r"(?P<root>[A-G][#b]?)(?P<symbol>[^/]*)(?:/(?P<bass>[A-G][#b]?))?")
# The app's other chord symbols equal their Harte qualities.
HARTE_QUALITIES = {"": "maj", "m": "min", "m7": "min7", "m7b5": "hdim7"}
HARTE_DEGREES = ("1", "b2", "2", "b3", "3", "4", "b5", "5", "#5", "6", "b7", "7")
CHORD_METRICS = ("root", "majmin", "sevenths")


def convert_to_harte(name: str) -> str:
    """Convert a chord name of the app, such as Am7/G, to Harte syntax, such as A:min7/b7."""
    if name == "N":
        return name
    match = CHORD_NAME_PATTERN.fullmatch(name)
    if match is None:
        raise ValueError(f"name={name!r} is not a chord name")
    label = f"{match['root']}:{HARTE_QUALITIES.get(match['symbol'], match['symbol'])}"
    if match["bass"] is None:
        return label
    root, bass = map(mir_eval.chord.pitch_class_to_semitone, match.group("root", "bass"))
    return f"{label}/{HARTE_DEGREES[(bass - root) % 12]}"


def score_event_times(reference_sec: ArrayLike, estimated_sec: ArrayLike) -> float:
    """Return the F-measure with a 70 ms tolerance, ignoring the first 5 s."""
    reference, estimated = (
        mir_eval.beat.trim_beats(np.asarray(times)) for times in (reference_sec, estimated_sec)
    )
    return float(mir_eval.beat.f_measure(reference, estimated))


def score_beats(analysis: dict[str, Any], reference_path: Path) -> dict[str, float]:
    times_sec, positions = np.loadtxt(reference_path, unpack=True)
    return {
        "beat": score_event_times(times_sec, analysis["beats"]),
        "downbeat": score_event_times(times_sec[positions == 1], analysis["downbeats"]),
    }


def score_chords(analysis: dict[str, Any], reference_path: Path) -> dict[str, float]:
    chords = analysis["chords"] or [{"t": 0, "name": "N"}]
    boundaries_sec = [*(chord["t"] for chord in chords), analysis["durationSec"]]
    scores = mir_eval.chord.evaluate(
        *mir_eval.io.load_labeled_intervals(str(reference_path)),
        np.column_stack([boundaries_sec[:-1], boundaries_sec[1:]]),
        [convert_to_harte(chord["name"]) for chord in chords],
    )
    return {metric: float(scores[metric]) for metric in CHORD_METRICS}


def score_recordings(
    *, reference_directory: Path, analysis_directory: Path
) -> dict[str, dict[str, float]]:
    """Score NAME/analysis.json against each NAME.beats and NAME.chords.lab, by recording name."""
    scores: dict[str, dict[str, float]] = {}
    for suffix, score_analysis in ((".beats", score_beats), (".chords.lab", score_chords)):
        for reference_path in sorted(reference_directory.glob(f"*{suffix}")):
            name = reference_path.name.removesuffix(suffix)
            analysis = json.loads((analysis_directory / name / "analysis.json").read_text())
            scores.setdefault(name, {}).update(score_analysis(analysis, reference_path))
    return scores


def average_scores(scores: dict[str, dict[str, float]]) -> dict[str, float]:
    """Return each metric's mean over the recordings that have it."""
    metrics = dict.fromkeys(metric for recording in scores.values() for metric in recording)
    return {
        metric: float(np.mean([row[metric] for row in scores.values() if metric in row]))
        for metric in metrics
    }
