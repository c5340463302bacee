import type { BarChord, Chart } from '../chords/chart';
import type { Instrument } from '../chords/diagrams';

export const MEASURES_PER_SYSTEM = 4;
/** Keeps a file name under 255 bytes of UTF-8. */
const MAX_FILE_NAME_LENGTH = 60;

export interface Score {
  title: string;
  chart: Chart;
  instrument: Instrument;
  /** In the user's language. */
  instrumentName: string;
  capoText?: string;
}

export interface Measure {
  /** 0 is the pickup. */
  number: number;
  beatCount: number;
  /** The numerator of a time signature that starts in this measure. */
  newMetre: number | null;
  chords: BarChord[];
  isLast: boolean;
}

/** Returns the measures of each line of music. A chart without bars gives one empty measure. */
export function listSystems({ bars, beatsPerBar }: Chart): Measure[][] {
  if (bars.length === 0) {
    return [
      [{ number: 1, beatCount: beatsPerBar, newMetre: beatsPerBar, chords: [], isLast: true }],
    ];
  }

  const systems: Measure[][] = [[]];
  let previousMetre = 0;
  for (const [index, { number, beats, chords }] of bars.entries()) {
    const isLast = index === bars.length - 1;
    // A recording ends part-way through its last bar, which is written in full.
    const beatCount = isLast ? Math.max(beats.length, beatsPerBar) : beats.length;
    const metre = number === 0 ? beatsPerBar : beatCount;
    const newMetre = metre === previousMetre ? null : metre;
    previousMetre = metre;
    if (number > 1 && number % MEASURES_PER_SYSTEM === 1) systems.push([]);
    systems.at(-1)!.push({ number, beatCount, newMetre, chords, isLast });
  }
  return systems;
}

export function createFileName(title: string, extension: string): string {
  const cleaned = title.replace(/[\u0000-\u001F\s\\/:*?"<>|#%]+/g, ' ').replace(/^[. ]+/, '');
  const baseName = [...cleaned].slice(0, MAX_FILE_NAME_LENGTH).join('').trim();
  return `${baseName || 'chart'}.${extension}`;
}
