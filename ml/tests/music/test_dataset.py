from dataclasses import replace

from harbour_jam_ml.music.dataset import build_beat_targets, build_chord_targets
from harbour_jam_ml.music.vocabulary import NO_BASS_CLASS, NO_CHORD_CLASS, get_chord_class
from harbour_jam_ml.synthesis.harmony import Chord
from harbour_jam_ml.synthesis.score import Arrangement, LeadSheet, Part
from harbour_jam_ml.synthesis.styles import STYLES

NO_CHORD = [NO_CHORD_CLASS, NO_BASS_CLASS]
# One bar of Am from 1 s and one of C/E from 3 s, at 120 BPM.
ARRANGEMENT = Arrangement(
    LeadSheet(STYLES["pop"], 0, [Chord(9, "min")] * 4 + [Chord(0, "maj", bass_interval=4)] * 4),
    beat_times_sec=[1 + index / 2 for index in range(9)],
    parts=[Part(program=0, notes=[])],
)


def test_beat_targets_peak_at_beats_and_downbeats():
    beats, downbeats = (build_beat_targets(ARRANGEMENT) == 1).T

    assert beats.nonzero().flatten().tolist() == list(range(50, 250, 25))
    assert downbeats.nonzero().flatten().tolist() == [50, 150]


def test_chord_targets_change_at_the_beat_of_each_chord():
    a_minor, c_over_e = [get_chord_class(9, "min"), 9], [get_chord_class(0, "maj"), 4]

    targets = build_chord_targets(ARRANGEMENT)[[9, 10, 29, 30, 49, 50]].tolist()

    assert targets == [NO_CHORD, a_minor, a_minor, c_over_e, c_over_e, NO_CHORD]


def test_drums_alone_have_no_chord():
    drums_only = replace(ARRANGEMENT, parts=[Part(program=0, notes=[], is_drums=True)])

    assert build_chord_targets(drums_only).unique(dim=0).tolist() == [NO_CHORD]
