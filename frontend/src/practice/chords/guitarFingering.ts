import type { Fretboard } from './fretboard';

export const GUITAR_STRINGS = ['E', 'A', 'D', 'G', 'B', 'E'];
const FINGER_COUNT = 4;

/** The fret of each string from the low E. Null is a muted string. */
export type GuitarShape = (number | null)[];

/** Assigns fingers from the lowest fret upwards. Returns null if one hand cannot play the shape. */
export function assignFingers(shape: GuitarShape): Fretboard | null {
  const notes = shape.flatMap((fret, stringIndex) =>
    fret === null ? [] : [{ stringIndex, fret, label: '' }],
  );
  const fretted = notes
    .filter(({ fret }) => fret > 0)
    .sort((first, second) => first.fret - second.fret || first.stringIndex - second.stringIndex);
  const lowestFret = fretted[0]?.fret ?? 0;

  const barred =
    fretted.length > FINGER_COUNT ? fretted.filter(({ fret }) => fret === lowestFret) : [];
  const barre = barred[0] && {
    fret: lowestFret,
    firstStringIndex: barred[0].stringIndex,
    lastStringIndex: barred.at(-1)!.stringIndex,
  };
  if (barre && !canBarre(shape, barre)) return null;
  barred.forEach((note) => (note.label = '1'));

  const unbarred = fretted.slice(barred.length);
  let finger = barre ? 1 : 0;
  if (finger + unbarred.length > FINGER_COUNT) return null;
  unbarred.forEach((note, index) => {
    const lastFreeFinger = FINGER_COUNT - (unbarred.length - 1 - index);
    finger = Math.min(lastFreeFinger, Math.max(finger + 1, note.fret - lowestFret + 1));
    note.label = String(finger);
  });

  const mutedStringIndices = [...shape.keys()].filter((index) => shape[index] === null);
  return { stringNames: GUITAR_STRINGS, notes, mutedStringIndices, barre: barre ?? null };
}

/** The index finger frets every string that it covers, and leaves no higher string open. */
function canBarre(shape: GuitarShape, barre: NonNullable<Fretboard['barre']>): boolean {
  const { firstStringIndex, lastStringIndex } = barre;
  return (
    !shape.slice(firstStringIndex).includes(0) &&
    !shape.slice(firstStringIndex, lastStringIndex).includes(null)
  );
}
