"""The class indices of the chord and bass outputs."""

from harbour_jam_ml.synthesis.harmony import QUALITY_INTERVALS

QUALITIES = list(QUALITY_INTERVALS)
NO_CHORD_CLASS = 12 * len(QUALITIES)
NO_BASS_CLASS = 12


def get_chord_class(root: int, quality: str) -> int:
    return 12 * QUALITIES.index(quality) + root
