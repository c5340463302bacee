import { Note } from 'tonal';

import { type ChordParts, listChordNotes } from './chordNames';
import { assignFingers, GUITAR_STRINGS, type GuitarShape } from './guitarFingering';

const OPEN_CHROMAS = GUITAR_STRINGS.map(Note.chroma);
const BASS_STRING_INDICES = [0, 1, 2];
const MAX_FRET_SPAN = 3;
const FRETS = Array.from({ length: 15 }, (_, fret) => fret);

// Costs are relative to playing one fret higher.
const SPAN_COST = 0.4;
const FINGER_COST = 0.5;
/** For fretting the bass with another finger while the index finger barres. */
const PARTIAL_BARRE_COST = 3;
const MUTED_STRING_COST = 0.8;
const INNER_MUTED_STRING_COST = 3;
const OMITTED_FIFTH_COST = 2;
const OMITTED_NOTE_COST = 100;

/** Returns the easiest playable shape with the chord's bass as its lowest note. */
export function searchShape(chord: ChordParts): GuitarShape {
  const chromas = listChordNotes(chord).map(Note.chroma);
  const optionalChroma = chromas.length > 3 ? (Note.chroma(chord.root) + 7) % 12 : null;
  const candidates = BASS_STRING_INDICES.flatMap((stringIndex) =>
    listFrets(stringIndex, [Note.chroma(chord.bass)]).flatMap((fret) =>
      listShapes(stringIndex, fret, chromas),
    ),
  );

  let best = { shape: [] as GuitarShape, cost: Infinity };
  for (const shape of candidates) {
    const omissionCost = calculateOmissionCost(shape, chromas, optionalChroma);
    if (omissionCost >= best.cost) continue;
    const cost = omissionCost + calculateDifficulty(shape);
    if (cost < best.cost && assignFingers(shape)) best = { shape, cost };
  }
  return best.shape;
}

function listFrets(stringIndex: number, chromas: number[]): number[] {
  return FRETS.filter((fret) => chromas.includes((OPEN_CHROMAS[stringIndex]! + fret) % 12));
}

function listShapes(bassIndex: number, bassFret: number, chromas: number[]): GuitarShape[] {
  let shapes: GuitarShape[] = [[...Array<null>(bassIndex).fill(null), bassFret]];
  for (let index = bassIndex + 1; index < GUITAR_STRINGS.length; index++) {
    // Strings are at least four semitones apart, so these frets sound above the bass.
    const frets = listFrets(index, chromas).filter(
      (fret) => fret + 4 * (index - bassIndex) >= bassFret,
    );
    shapes = shapes.flatMap((shape) => {
      const { lowest, highest } = getFretRange(shape);
      const reachableFrets = frets.filter(
        (fret) => fret === 0 || (fret >= highest - MAX_FRET_SPAN && fret <= lowest + MAX_FRET_SPAN),
      );
      return [...reachableFrets, null].map((fret) => [...shape, fret]);
    });
  }
  return shapes;
}

function getFretRange(shape: GuitarShape) {
  const frets = shape.filter((fret): fret is number => Boolean(fret));
  return { lowest: Math.min(...frets), highest: Math.max(0, ...frets), count: frets.length };
}

function calculateOmissionCost(
  shape: GuitarShape,
  chromas: number[],
  optionalChroma: number | null,
): number {
  const played = shape.map((fret, index) => fret !== null && (OPEN_CHROMAS[index]! + fret) % 12);
  return chromas
    .filter((chroma) => !played.includes(chroma))
    .reduce(
      (sum, chroma) => sum + (chroma === optionalChroma ? OMITTED_FIFTH_COST : OMITTED_NOTE_COST),
      0,
    );
}

function calculateDifficulty(shape: GuitarShape): number {
  const { lowest, highest, count } = getFretRange(shape);
  const playedIndices = [...shape.keys()].filter((index) => shape[index] !== null);
  const innerMutedCount = playedIndices.at(-1)! - playedIndices[0]! + 1 - playedIndices.length;
  return (
    highest +
    SPAN_COST * Math.max(0, highest - lowest) ** 2 +
    FINGER_COST * count +
    (count > 4 && shape[playedIndices[0]!]! > lowest ? PARTIAL_BARRE_COST : 0) +
    MUTED_STRING_COST * (shape.length - playedIndices.length) ** 2 +
    INNER_MUTED_STRING_COST * innerMutedCount
  );
}
