/** A chord on a fretted instrument. Strings are ordered from the lowest pitch. */
export interface Fretboard {
  stringNames: string[];
  /** Fret 0 is an open string. A secondary note is drawn in a neutral colour. */
  notes: { stringIndex: number; fret: number; label: string; isSecondary?: boolean }[];
  mutedStringIndices: number[];
  barre: { fret: number; firstStringIndex: number; lastStringIndex: number } | null;
}
