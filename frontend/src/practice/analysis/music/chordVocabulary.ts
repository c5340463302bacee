import { ChordType, Interval } from 'tonal';

/** Chord symbols in the order of the model's quality indices. */
export const CHORD_SYMBOLS = [
  '',
  'm',
  '7',
  'maj7',
  'm7',
  'm7b5',
  'dim',
  'dim7',
  'sus2',
  'sus4',
  'aug',
];

export interface ChordSegment {
  startSec: number;
  endSec: number;
  chordClass: number;
  /** Index of the bass note among the chord's tones: 0 is the root. */
  inversion: number;
}

export function getChordRoot(chordClass: number): number {
  return chordClass % 12;
}

export function getChordSymbol(chordClass: number): string {
  return CHORD_SYMBOLS[Math.floor(chordClass / 12)]!;
}

export function getChordType(chordClass: number) {
  return ChordType.get(getChordSymbol(chordClass));
}

export function getChordPitchClasses(chordClass: number): number[] {
  return getChordType(chordClass).intervals.map(
    (interval) => (getChordRoot(chordClass) + Interval.semitones(interval)) % 12,
  );
}
