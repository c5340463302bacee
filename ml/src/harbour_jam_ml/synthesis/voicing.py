"""Assigns MIDI pitches to a chord, lowest first."""

from random import Random

from harbour_jam_ml.synthesis.harmony import Chord
from harbour_jam_ml.synthesis.score import find_pitch_above

GUITAR_STRING_PITCHES = (40, 45, 50, 55, 59, 64)


def voice_guitar_chord(random: Random, chord: Chord) -> list[int]:
    """Return an open or barre shape: the bass note, then one chord tone per higher string."""
    bass_string = random.choice([0, 0, 1, 1, 1, 2, 2])
    pitches = [find_pitch_above(chord.bass, GUITAR_STRING_PITCHES[bass_string])]
    bass_fret = pitches[0] - GUITAR_STRING_PITCHES[bass_string]
    lowest_fret = max(0, bass_fret - random.choice([0, 0, 1, 3]))
    for string_pitch in GUITAR_STRING_PITCHES[bass_string + 1 :]:
        lowest_pitch = string_pitch + lowest_fret
        candidates = sorted(find_pitch_above(tone, lowest_pitch) for tone in chord.pitch_classes)
        used = {pitch % 12 for pitch in pitches}
        unused = [pitch for pitch in candidates if pitch % 12 not in used]
        is_reachable = unused and unused[0] - lowest_pitch <= 3
        pitches.append(unused[0] if is_reachable else candidates[0])
    return sorted(pitches)


def voice_shell_chord(random: Random, chord: Chord) -> list[int]:
    """Return the bass note under the third and the seventh, often without the fifth."""
    tones = chord.pitch_classes
    if len(tones) > 3 and chord.bass_interval == 0:
        omits_fifth = chord.intervals[2] == 7 and random.random() < 0.5
        tones = [tones[1], *tones[3:]] if omits_fifth else tones[1:]
    bass_pitch = find_pitch_above(chord.bass, random.randint(40, 52))
    lowest_pitch = bass_pitch + random.randint(3, 10)
    return [bass_pitch, *sorted(find_pitch_above(tone, lowest_pitch) for tone in tones)]


def voice_upper_chord(random: Random, chord: Chord) -> list[int]:
    """Return a close voicing on the top strings, in which any chord tone may be the lowest."""
    lowest_pitch = random.randint(52, 62)
    if chord.bass_interval or random.random() < 0.5:
        lowest_pitch = find_pitch_above(chord.bass, lowest_pitch - 4)
    return sorted(find_pitch_above(tone, lowest_pitch) for tone in chord.pitch_classes)


def voice_keyboard_chord(random: Random, chord: Chord) -> list[int]:
    bass_pitch = find_pitch_above(chord.bass, random.randint(33, 45))
    left_hand = [bass_pitch, *random.choice([[], [bass_pitch + 12]])]
    lowest_pitch = random.randint(52, 64)
    right_hand = [find_pitch_above(tone, lowest_pitch) for tone in chord.pitch_classes]
    return sorted({*left_hand, *right_hand})
