import {
  type Bar,
  countBeats,
  createFreeBar,
  findRange,
  findRangeIndex,
  listBars,
  type TimeRange,
} from './bars';
import { transposeChord, transposeKey } from './chordNames';
import {
  type Analysis,
  applyCorrections,
  type ChordEdit,
  type Corrections,
  listChordChanges,
  NO_CHORD,
  NO_CORRECTIONS,
} from './corrections';

/** Spells the chords of a track whose key is unknown. */
export const DEFAULT_KEY = 'C major';

export interface ChordSpan extends TimeRange {
  name: string;
}

export interface BarChord extends ChordSpan {
  beatIndex: number;
  /** False if the chord continues from the previous bar. */
  isChange: boolean;
}

export interface ChartBar extends Bar {
  /** Covers the whole bar, with each change on its nearest beat. */
  chords: BarChord[];
}

/** What the player shows and exports. The key and the chords are as written, after any capo. */
export interface Chart extends Omit<Analysis, 'chords'> {
  beatsPerBar: number;
  capoFret: number;
  chords: ChordSpan[];
  bars: ChartBar[];
}

interface ChartOptions {
  corrections?: Corrections;
  transposeSemitones?: number;
  capoFret?: number;
}

export function createChart(
  analysis: Analysis,
  { corrections = NO_CORRECTIONS, transposeSemitones = 0, capoFret = 0 }: ChartOptions = {},
): Chart {
  const corrected = applyCorrections(analysis, corrections);
  const sourceKey = analysis.key ?? DEFAULT_KEY;
  const writtenKey = transposeKey(sourceKey, transposeSemitones - capoFret);
  const chords = listChordSpans(corrected).map((span) => ({
    ...span,
    name: transposeChord(span.name, sourceKey, writtenKey),
  }));
  const bars = appendFreeBars(listBars(corrected), chords, corrected.beatsPerBar);
  const key = writtenKey === sourceKey ? analysis.key : writtenKey;
  return { ...corrected, key, capoFret, chords, bars: assignChords(bars, chords) };
}

/** Converts a name as the chart writes it into an edit in the recording's own key. */
export function createChordEdit(
  analysis: Analysis,
  chart: Chart,
  ranges: TimeRange[],
  writtenName: string,
): ChordEdit {
  return {
    name: transposeChord(writtenName, chart.key ?? DEFAULT_KEY, analysis.key ?? DEFAULT_KEY),
    ranges: ranges.map(({ startSec, endSec }) => ({ startSec, endSec })),
  };
}

/** Returns the chord at positionSec, the next one to be heard, and the beats until that starts. */
export function findUpcomingChords(
  { chords, beats }: Chart,
  loop: TimeRange | null,
  positionSec: number,
) {
  const index = findRangeIndex(chords, positionSec);
  const currentName = chords[index]?.name ?? NO_CHORD;
  const following = chords.slice(index + 1, index + 3).find(({ name }) => name !== NO_CHORD);
  const next =
    loop && (following?.startSec ?? Infinity) >= loop.endSec
      ? { name: findRange(chords, loop.startSec)?.name, startSec: loop.endSec }
      : following;
  const beatCount = next && countBeats(beats, next.startSec) - countBeats(beats, positionSec);
  return { currentName, nextName: next?.name, beatCount };
}

function listChordSpans({ chords, durationSec }: Analysis): ChordSpan[] {
  return listChordChanges(chords)
    .filter(({ t }) => t < durationSec)
    .map(({ t, name }, index, changes) => ({
      name,
      startSec: t,
      endSec: changes[index + 1]?.t ?? durationSec,
    }));
}

/** Gives one bar to each chord after the last beat, or to every chord if there are no beats. */
function appendFreeBars(bars: Bar[], chords: ChordSpan[], beatsPerBar: number): Bar[] {
  const { endSec, number } = bars.at(-1) ?? { endSec: 0, number: 0 };
  const freeBars = chords
    .filter((chord) => chord.startSec >= endSec && chord.name !== NO_CHORD)
    .map((chord, index) => createFreeBar(chord, number + 1 + index, beatsPerBar));
  return [...bars, ...freeBars];
}

function assignChords(bars: Bar[], spans: ChordSpan[]): ChartBar[] {
  let previousName = NO_CHORD;
  return bars.map((bar) => {
    const chords: BarChord[] = [];
    bar.beats.forEach((beat, beatIndex) => {
      const name = findRange(spans, (beat.startSec + beat.endSec) / 2)?.name ?? NO_CHORD;
      const isChange = name !== previousName;
      if (isChange || beatIndex === 0) chords.push({ ...beat, name, beatIndex, isChange });
      else chords.at(-1)!.endSec = beat.endSec;
      previousName = name;
    });
    return { ...bar, chords };
  });
}
