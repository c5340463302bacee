import { Note } from 'tonal';

import { buildChordName, type ChordParts } from './chordNames';
import type { Fretboard } from './fretboard';
import { assignFingers, GUITAR_STRINGS, type GuitarShape } from './guitarFingering';
import { searchShape } from './guitarSearch';

// prettier-ignore
const FIXED_SHAPES: Record<string, string> = {
  C: 'x32010', C7: 'x32310', Cmaj7: 'x32000', C6: 'x32210', Cadd9: 'x32033', Csus2: 'x30013',
  Csus4: 'x33011', 'C/E': '032010', 'C/G': '332010',
  D: 'xx0232', Dm: 'xx0231', D7: 'xx0212', Dmaj7: 'xx0222', Dm7: 'xx0211', D6: 'xx0202',
  Dsus2: 'xx0230', Dsus4: 'xx0233', 'D/F#': '200232', 'D/A': 'x00232', 'Dm/F': 'xx3231',
  E: '022100', Em: '022000', E7: '020100', Emaj7: '021100', Em7: '022033', Esus4: '022200',
  Fmaj7: 'xx3210', Fadd9: 'xx3213',
  G: '320003', G7: '320001', Gmaj7: '320002', G6: '320000', Gsus4: '3x0013', 'G/B': 'x20003',
  A: 'x02220', Am: 'x02210', A7: 'x02020', Amaj7: 'x02120', Am7: 'x02010', 'Am/E': '002210',
  B7: 'x21202', 'Bm/D': 'xx0432', 'Bm/F#': '224432', 'Bb/F': '113331',
};

/** Shapes whose lowest note is the root. They are moved along the neck to any other root. */
const MOVABLE_SHAPES: Record<string, string[]> = {
  '': ['133211', 'x13331'],
  m: ['133111', 'x13321'],
  '7': ['131211', 'x13131'],
  maj7: ['1x221x', 'x13231'],
  m7: ['131111', 'x13121'],
  m7b5: ['2x221x', 'x1212x', 'xx1222'],
  dim: ['x1232x', 'xx1242'],
  dim7: ['x2313x', 'xx1212'],
  sus2: ['x13311', 'xx1341'],
  sus4: ['133311', 'x13341'],
  aug: ['x3211x', 'xx3221'],
  '7sus4': ['131311', 'x13141'],
  '5': ['133xxx', 'x133xx'],
};

/** Returns the shape that guitarists learn first, or else the easiest one that a search finds. */
export function findGuitarFretboard(chord: ChordParts): Fretboard {
  const fixedShape = FIXED_SHAPES[buildChordName(chord)];
  const shape = fixedShape
    ? parseShape(fixedShape)
    : (findMovableShape(chord) ?? searchShape(chord));
  return assignFingers(shape)!;
}

function parseShape(text: string): GuitarShape {
  return [...text].map((character) => (character === 'x' ? null : Number(character)));
}

function findMovableShape({ root, symbol, bass }: ChordParts): GuitarShape | undefined {
  if (bass !== root) return undefined;
  const getHighestFret = (shape: GuitarShape) => Math.max(...shape.map(Number));
  return MOVABLE_SHAPES[symbol]
    ?.map((text) => moveShape(parseShape(text), root))
    .sort((first, second) => getHighestFret(first) - getHighestFret(second))[0];
}

/** Returns the lowest position of shape that has the given root. */
function moveShape(shape: GuitarShape, root: string): GuitarShape {
  const rootIndex = shape.findIndex((fret) => fret !== null);
  const shapeChroma = Note.chroma(GUITAR_STRINGS[rootIndex]!) + shape[rootIndex]!;
  // Every movable shape starts at fret 1, so a shift of -1 uses open strings.
  const shift = ((Note.chroma(root) - shapeChroma + 25) % 12) - 1;
  return shape.map((fret) => (fret === null ? null : fret + shift));
}
