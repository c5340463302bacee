import { Chord, Note } from 'tonal';

import { findBassFretboard } from './bassShapes';
import {
  buildChordName,
  type ChordParts,
  EDITABLE_CHORD_SYMBOLS,
  listNoteNames,
  parseChord,
} from './chordNames';
import { listPianoKeys } from './drawKeyboard';
import type { Fretboard } from './fretboard';
import { findGuitarFretboard } from './guitarShapes';

const ROOTS = listNoteNames('C major');
const STRING_PITCHES = [40, 45, 50, 55, 59, 64];

const listTones = ({ root, symbol }: Omit<ChordParts, 'bass'>) =>
  Chord.getChord(symbol, root).notes;
const listPitches = ({ notes }: Fretboard) =>
  notes.map(({ stringIndex, fret }) => STRING_PITCHES[stringIndex]! + fret);

/** Every root and type, in every inversion. */
const CHORDS = ROOTS.flatMap((root) =>
  EDITABLE_CHORD_SYMBOLS.flatMap((symbol) =>
    listTones({ root, symbol }).map((bass) => ({ root, symbol, bass: Note.simplify(bass) })),
  ),
);

const listFailures = (isValid: (chord: ChordParts) => boolean) =>
  CHORDS.filter((chord) => !isValid(chord)).map(buildChordName);

/** A chord of four or more notes may omit its perfect fifth. */
function soundsLike(pitches: number[], chord: ChordParts): boolean {
  const chromas = listTones(chord).map(Note.chroma);
  const played = pitches.map((pitch) => pitch % 12);
  const optionalChroma = chromas.length > 3 && (Note.chroma(chord.root) + 7) % 12;
  return (
    Math.min(...pitches) % 12 === Note.chroma(chord.bass) &&
    played.every((chroma) => chromas.includes(chroma)) &&
    chromas.every((chroma) => played.includes(chroma) || chroma === optionalChroma)
  );
}

describe('guitar', () => {
  const fretboards = new Map(CHORDS.map((chord) => [chord, findGuitarFretboard(chord)]));

  test('every shape sounds its chord over its bass note', () => {
    expect(listFailures((chord) => soundsLike(listPitches(fretboards.get(chord)!), chord))).toEqual(
      [],
    );
  });

  test('every shape lies within four frets', () => {
    const failures = listFailures((chord) => {
      const frets = fretboards.get(chord)!.notes.flatMap(({ fret }) => fret || []);
      return Math.max(...frets) - Math.min(...frets) < 4;
    });

    expect(failures).toEqual([]);
  });

  test.each([
    ['C', '32010', '321'],
    ['F', '133211', '134211'],
    ['Bm', '24432', '13421'],
    ['F#m7', '242222', '131111'],
    ['Asus4', '02230', '123'],
  ])('%s has its usual frets %s and fingers %s', (name, frets, fingers) => {
    const { notes } = findGuitarFretboard(parseChord(name)!);

    expect(notes.map(({ fret }) => fret).join('')).toBe(frets);
    expect(notes.map(({ label }) => label).join('')).toBe(fingers);
  });

  test.each(ROOTS)('a ninth chord over %s has that note in the bass', (bass) => {
    const pitches = listPitches(findGuitarFretboard({ root: 'C', symbol: '9', bass }));

    expect(Math.min(...pitches) % 12).toBe(Note.chroma(bass));
  });
});

test('every bass arpeggio sounds its chord on four strings', () => {
  const failures = listFailures((chord) => {
    const fretboard = findBassFretboard(chord);
    return (
      soundsLike(listPitches(fretboard), chord) &&
      fretboard.notes.every(({ stringIndex }) => stringIndex < 4)
    );
  });

  expect(failures).toEqual([]);
});

test('every piano diagram shows all the notes, from the bass upwards', () => {
  const failures = listFailures((chord) => {
    const notes = listPianoKeys(chord).flatMap(({ note }) => note ?? []);
    return (
      notes.length === listTones(chord).length && Note.chroma(notes[0]!) === Note.chroma(chord.bass)
    );
  });

  expect(failures).toEqual([]);
});

test('notes are spelled for their chord', () => {
  const notes = listPianoKeys(parseChord('Ebm7')!).flatMap(({ note }) => note ?? []);

  expect(notes).toEqual(['Eb', 'Gb', 'Bb', 'Db']);
});
