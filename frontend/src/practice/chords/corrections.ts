import { z } from 'zod';

import type { Track } from '../library/track';
import { findNearestIndex } from './search';

export const NO_CHORD = 'N';
export const TEMPO_FACTORS = [0.5, 1, 2] as const;
export const BEATS_PER_BAR_OPTIONS = [2, 3, 4, 5, 6, 7];
const DEFAULT_BEATS_PER_BAR = 4;

export const timeRangeSchema = z.object({ startSec: z.number(), endSec: z.number() });

/** Corrections refer to times, never to beat or bar numbers, so that each survives the others. */
export const correctionsSchema = z.object({
  tempoFactor: z.literal(TEMPO_FACTORS),
  /** The time of any one downbeat. */
  downbeatSec: z.number().nullable(),
  beatsPerBar: z.int().positive().nullable(),
  /** Applied in order. */
  chordEdits: z.array(z.object({ name: z.string(), ranges: z.array(timeRangeSchema) })),
});
export type Corrections = z.infer<typeof correctionsSchema>;
export type ChordEdit = Corrections['chordEdits'][number];

export const NO_CORRECTIONS: Corrections = {
  tempoFactor: 1,
  downbeatSec: null,
  beatsPerBar: null,
  chordEdits: [],
};

export type Analysis = Pick<
  Track,
  'durationSec' | 'bpm' | 'beatsPerBar' | 'beats' | 'downbeats' | 'key' | 'chords'
>;

export function applyCorrections(
  analysis: Analysis,
  corrections: Corrections,
): Analysis & { beatsPerBar: number } {
  const { tempoFactor, downbeatSec, chordEdits } = corrections;
  const beatsPerBar = corrections.beatsPerBar ?? analysis.beatsPerBar ?? DEFAULT_BEATS_PER_BAR;
  const anchorSec = downbeatSec ?? findDetectedDownbeat(analysis, tempoFactor);
  const beats = scaleTempo(analysis.beats, tempoFactor, anchorSec);
  // Detected downbeats allow for short bars, so they are kept until a correction contradicts them.
  const keepsDownbeats =
    tempoFactor === 1 && downbeatSec === null && beatsPerBar === analysis.beatsPerBar;

  return {
    durationSec: analysis.durationSec,
    key: analysis.key,
    bpm: analysis.bpm && analysis.bpm * tempoFactor,
    beatsPerBar,
    beats,
    downbeats: keepsDownbeats ? analysis.downbeats : selectEveryNth(beats, beatsPerBar, anchorSec),
    chords: chordEdits.reduce(applyChordEdit, analysis.chords),
  };
}

/** Drops each chord that repeats the one before it. */
export function listChordChanges(chords: Track['chords']): Track['chords'] {
  return chords.filter(({ name }, index) => name !== chords[index - 1]?.name);
}

/** Half tempo keeps every other detected downbeat: the half on which more chords change. */
function findDetectedDownbeat({ downbeats, chords }: Analysis, tempoFactor: number): number {
  const changeTimes = new Set(listChordChanges(chords).map(({ t }) => t));
  const countChanges = (parity: number) =>
    downbeats.filter((timeSec, index) => index % 2 === parity && changeTimes.has(timeSec)).length;
  return downbeats[tempoFactor < 1 && countChanges(1) > countChanges(0) ? 1 : 0] ?? 0;
}

function selectEveryNth(beats: number[], step: number, anchorSec: number): number[] {
  const anchorIndex = findNearestIndex(beats, anchorSec);
  return beats.filter((_, index) => (index - anchorIndex) % step === 0);
}

function scaleTempo(beats: number[], tempoFactor: number, anchorSec: number): number[] {
  if (tempoFactor === 1) return beats;
  if (tempoFactor < 1) return selectEveryNth(beats, 2, anchorSec);
  return beats.flatMap((beat, index) =>
    index === 0 ? [beat] : [(beats[index - 1]! + beat) / 2, beat],
  );
}

function applyChordEdit(originalChords: Track['chords'], edit: ChordEdit): Track['chords'] {
  return edit.ranges.reduce(
    (chords, { startSec, endSec }) => [
      ...chords.filter(({ t }) => t < startSec),
      { t: startSec, name: edit.name },
      { t: endSec, name: chords.filter(({ t }) => t <= endSec).at(-1)?.name ?? NO_CHORD },
      ...chords.filter(({ t }) => t > endSec),
    ],
    originalChords,
  );
}
