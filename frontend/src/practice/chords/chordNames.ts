import { Chord, ChordType, Interval, Note } from 'tonal';

import { CHORD_SYMBOLS } from '../analysis/music/chordVocabulary';
import { NO_CHORD } from './corrections';

/** What the analysis detects, and the further types that a correction can choose. */
export const EDITABLE_CHORD_SYMBOLS = [...CHORD_SYMBOLS, '6', 'm6', '9', 'add9', '7sus4', '5'];

export interface ChordParts {
  root: string;
  symbol: string;
  /** Equals root unless the chord is a slash chord. */
  bass: string;
}

export interface KeyParts {
  tonic: string;
  mode: 'major' | 'minor';
  /** The number of sharps in the key signature. Flats are negative. */
  fifths: number;
}

/** Returns null for NO_CHORD. */
export function parseChord(name: string): ChordParts | null {
  if (name === NO_CHORD) return null;
  const [root, symbol, bass] = Chord.tokenize(name);
  return { root, symbol, bass: bass || root };
}

export function buildChordName({ root, symbol, bass }: ChordParts): string {
  return Note.chroma(bass) === Note.chroma(root) ? root + symbol : `${root}${symbol}/${bass}`;
}

/** Returns the notes from the root upwards, after the bass if that is not one of them. */
export function listChordNotes({ root, symbol, bass }: ChordParts): string[] {
  const notes = ChordType.get(symbol).intervals.map((interval) => {
    const note = Note.transpose(root, interval);
    return Math.abs(Note.get(note).alt) > 1 ? Note.simplify(note) : note;
  });
  return notes.map(Note.chroma).includes(Note.chroma(bass)) ? notes : [bass, ...notes];
}

/** Returns each note with its distance above the bass, within one octave. */
export function listClosePosition(chord: ChordParts): { note: string; semitones: number }[] {
  return listChordNotes(chord).map((note) => ({
    note,
    semitones: (Note.chroma(note) - Note.chroma(chord.bass) + 12) % 12,
  }));
}

/** Accidentals stay ASCII, because ♯ and ♭ can fall back to a full-width Chinese font. */
export function formatChord(name: string): string {
  return name === NO_CHORD ? 'N.C.' : name;
}

export function parseKey(key: string): KeyParts {
  const [tonic, mode] = key.split(' ') as [string, KeyParts['mode']];
  const [fifthsFromC = 0] = Note.get(tonic).coord;
  return { tonic, mode, fifths: mode === 'major' ? fifthsFromC : fifthsFromC - 3 };
}

/** Of two enharmonic keys, returns the one with fewer accidentals. */
export function transposeKey(key: string, semitones: number): string {
  if (semitones % 12 === 0) return key;
  const { tonic, mode } = parseKey(key);
  const note = Note.simplify(Note.transpose(tonic, Interval.fromSemitones(semitones)));
  const [first, second] = [`${note} ${mode}`, `${Note.enharmonic(note)} ${mode}`];
  return Math.abs(parseKey(first).fifths) <= Math.abs(parseKey(second).fifths) ? first : second;
}

/** Keeps the chord's scale degree, so that it is spelled for targetKey. */
export function transposeChord(name: string, sourceKey: string, targetKey: string): string {
  const chord = parseChord(name);
  if (!chord || sourceKey === targetKey) return name;
  const interval = Interval.distance(parseKey(sourceKey).tonic, parseKey(targetKey).tonic);
  const root = Note.simplify(Note.transpose(chord.root, interval));
  const bass = Note.simplify(Note.transpose(root, Interval.distance(chord.root, chord.bass)));
  return buildChordName({ root, symbol: chord.symbol, bass });
}

/** Returns the twelve notes from C, spelled as in preferredNames or else as degrees of key. */
export function listNoteNames(key: string, preferredNames: string[] = []): string[] {
  // On the line of fifths, from the flat sixth of the relative major key to its sharp tonic.
  const notes = Array.from({ length: 12 }, (_, index) =>
    Note.simplify(Note.transposeFifths('C', parseKey(key).fifths + index - 4)),
  );
  return notes
    .map((note) => preferredNames.find((name) => Note.chroma(name) === Note.chroma(note)) ?? note)
    .sort((first, second) => Note.chroma(first) - Note.chroma(second));
}
