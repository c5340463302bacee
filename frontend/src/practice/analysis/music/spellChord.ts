import { Note } from 'tonal';

import { NO_CHORD } from '../../chords/corrections';
import { NO_CHORD_CLASS } from './activations';
import { type ChordSegment, getChordRoot, getChordSymbol, getChordType } from './chordVocabulary';
import type { Key } from './key';

/** The interval from the tonic that spells a root, by semitones above the tonic. */
const ROOT_INTERVALS = {
  major: ['1P', '2m', '2M', '3m', '3M', '4P', '4A', '5P', '6m', '6M', '7m', '7M'],
  // A diminished chord leads up by a semitone, so its root is a raised degree: C#dim, not Dbdim.
  diminished: ['1P', '1A', '2M', '2A', '3M', '4P', '4A', '5P', '5A', '6M', '6A', '7M'],
};

/** Returns a name that tonal parses, such as `Bbm7` or `D/F#`, or NO_CHORD. */
export function spellChord(
  { chordClass, inversion }: Pick<ChordSegment, 'chordClass' | 'inversion'>,
  key: Key,
): string {
  if (chordClass === NO_CHORD_CLASS) return NO_CHORD;

  const { intervals, quality } = getChordType(chordClass);
  const rootIntervals = quality === 'Diminished' ? ROOT_INTERVALS.diminished : ROOT_INTERVALS.major;
  const semitones = (getChordRoot(chordClass) - Note.chroma(key.tonic) + 12) % 12;
  const root = Note.simplify(Note.transpose(key.tonic, rootIntervals[semitones]!));
  const name = root + getChordSymbol(chordClass);
  if (inversion === 0) return name;
  return `${name}/${Note.simplify(Note.transpose(root, intervals[inversion]!))}`;
}
