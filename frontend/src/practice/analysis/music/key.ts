import { NO_CHORD_CLASS } from './activations';
import { type ChordSegment, getChordRoot, getChordType } from './chordVocabulary';
import { calculateSum, findMaxIndex } from '../../statistics';

export interface Key {
  tonic: string;
  mode: 'major' | 'minor';
}

/** Tonics by pitch class, each spelled for the key signature with the fewest accidentals. */
const TONICS = {
  major: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'],
};

/** Evidence for a key, by mode, tonal's chord quality and the root's semitones above the tonic. */
const CHORD_WEIGHTS: Record<Key['mode'], Record<string, Record<number, number>>> = {
  major: {
    Major: { 0: 1.5, 5: 1, 7: 1.1, 2: 0.3, 4: 0.3, 9: 0.2, 10: 0.4 },
    Minor: { 2: 0.9, 4: 0.9, 9: 0.9, 5: 0.2 },
    Diminished: { 11: 0.7 },
    Unknown: { 0: 1, 2: 0.7, 5: 0.7, 7: 1, 9: 0.6 },
  },
  minor: {
    Major: { 3: 0.9, 7: 1.1, 8: 0.9, 10: 0.9, 5: 0.5, 1: 0.2 },
    Minor: { 0: 1.6, 5: 1, 7: 0.9 },
    Diminished: { 2: 1, 11: 0.7 },
    Unknown: { 0: 1, 3: 0.6, 5: 0.7, 7: 1, 8: 0.6, 10: 0.7 },
  },
};

/** Songs tend to start and end on the tonic, so those chords count for this much more of the track. */
const BOUNDARY_CHORD_FRACTION = 0.05;

/** Returns the key that best explains the chords, or null if there are none. */
export function estimateKey(segments: ChordSegment[]): Key | null {
  const chords = segments.filter(({ chordClass }) => chordClass !== NO_CHORD_CLASS);
  if (chords.length === 0) return null;

  const boundarySec = BOUNDARY_CHORD_FRACTION * (chords.at(-1)!.endSec - chords[0]!.startSec);
  const evidence = chords.map(({ startSec, endSec, chordClass }, index) => ({
    root: getChordRoot(chordClass),
    quality: getChordType(chordClass).quality,
    weightSec: endSec - startSec + (index === 0 || index === chords.length - 1 ? boundarySec : 0),
  }));
  const candidates = (['major', 'minor'] as const).flatMap((mode) =>
    TONICS[mode].map((tonic, tonicPitchClass) => {
      const scores = evidence.map(
        ({ root, quality, weightSec }) =>
          weightSec * (CHORD_WEIGHTS[mode][quality]?.[(root - tonicPitchClass + 12) % 12] ?? 0),
      );
      return { key: { tonic, mode }, score: calculateSum(scores) };
    }),
  );
  return candidates[findMaxIndex(candidates.map(({ score }) => score))]!.key;
}
