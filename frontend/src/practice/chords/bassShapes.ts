import { Note } from 'tonal';

import { type ChordParts, listClosePosition } from './chordNames';
import type { Fretboard } from './fretboard';

const BASS_STRINGS = ['E', 'A', 'D', 'G'];
const SEMITONES_PER_STRING = 5;
/** Above a bass note at this fret or lower, the arpeggio may use open strings. */
const MAX_OPEN_POSITION_FRET = 3;

/** Returns the bass note on the E or A string, and the chord's arpeggio in the same position. */
export function findBassFretboard(chord: ChordParts): Fretboard {
  const bassOffset = (Note.chroma(chord.bass) - Note.chroma('E') + 12) % 12;
  const bassFret =
    bassOffset < SEMITONES_PER_STRING ? bassOffset : bassOffset - SEMITONES_PER_STRING;
  const lowestFret = bassFret <= MAX_OPEN_POSITION_FRET ? 0 : bassFret - 1;

  const notes = listClosePosition(chord).map(({ note, semitones }) => {
    const offset = bassOffset + semitones - lowestFret;
    return {
      stringIndex: Math.floor(offset / SEMITONES_PER_STRING),
      fret: lowestFret + (offset % SEMITONES_PER_STRING),
      label: note,
      isSecondary: semitones > 0,
    };
  });
  return { stringNames: BASS_STRINGS, notes, mutedStringIndices: [], barre: null };
}
