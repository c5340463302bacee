import type { TimeRange } from '../../../practice/chords/bars';

export const RULER_HEIGHT = 22;
export const WAVEFORM_HEIGHT = 96;

/** Maps the visible range of the track to points from the left edge. */
export interface TimeScale extends TimeRange {
  width: number;
  pointsPerSec: number;
  getX(timeSec: number): number;
  getTimeSec(x: number): number;
  isVisible(range: TimeRange): boolean;
}

export function createTimeScale({ startSec, endSec }: TimeRange, width: number): TimeScale {
  const pointsPerSec = width / (endSec - startSec);
  return {
    startSec,
    endSec,
    width,
    pointsPerSec,
    getX: (timeSec) => (timeSec - startSec) * pointsPerSec,
    getTimeSec: (x) => startSec + x / pointsPerSec,
    isVisible: (range) => range.endSec > startSec && range.startSec < endSec,
  };
}
