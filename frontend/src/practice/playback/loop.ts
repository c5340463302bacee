import { findRangeIndex, isInRange, type TimeRange } from '../chords/bars';
import type { Chart } from '../chords/chart';
import { findNearestIndex } from '../chords/search';

const DEFAULT_BAR_COUNT = 4;
// For a track without bars.
const DEFAULT_DURATION_SEC = 8;
const MIN_DURATION_SEC = 0.5;

type Grid = Pick<Chart, 'bars' | 'durationSec'>;

/** Returns the nearest range of one or more whole bars, or any valid range if there are no bars. */
export function snapLoop({ bars, durationSec }: Grid, range: TimeRange): TimeRange {
  if (bars.length === 0) {
    const startSec = Math.max(0, Math.min(range.startSec, durationSec - MIN_DURATION_SEC));
    const endSec = Math.min(durationSec, Math.max(range.endSec, startSec + MIN_DURATION_SEC));
    return { startSec, endSec };
  }
  const starts = bars.map((bar) => bar.startSec);
  const ends = bars.map((bar) => bar.endSec);
  const firstIndex = findNearestIndex(starts, range.startSec);
  const lastIndex = Math.max(firstIndex, findNearestIndex(ends, range.endSec));
  return { startSec: starts[firstIndex]!, endSec: ends[lastIndex]! };
}

/** Moves one end of loop to timeSec, stopping it short of the other end. */
export function moveLoopEnd(
  grid: Grid,
  loop: TimeRange,
  end: keyof TimeRange,
  timeSec: number,
): TimeRange {
  const loopBars = listLoopBars(grid, loop);
  const limitedSec =
    end === 'startSec'
      ? Math.min(timeSec, loopBars.at(-1)?.startSec ?? loop.endSec - MIN_DURATION_SEC)
      : timeSec;
  return snapLoop(grid, { ...loop, [end]: limitedSec });
}

/** Returns the loop to switch on: savedRange if it contains positionSec, or else a new one there. */
export function findLoopAt(
  grid: Grid,
  savedRange: TimeRange | null,
  positionSec: number,
): TimeRange {
  const savedLoop = savedRange && snapLoop(grid, savedRange);
  if (savedLoop && isInRange(savedLoop, positionSec)) return savedLoop;

  const firstIndex = Math.max(0, findRangeIndex(grid.bars, positionSec));
  const bars = grid.bars.slice(firstIndex, firstIndex + DEFAULT_BAR_COUNT);
  return snapLoop(grid, {
    startSec: bars[0]?.startSec ?? positionSec,
    endSec: bars.at(-1)?.endSec ?? positionSec + DEFAULT_DURATION_SEC,
  });
}

function listLoopBars({ bars }: Grid, loop: TimeRange): Grid['bars'] {
  return bars.filter((bar) => bar.startSec >= loop.startSec && bar.startSec < loop.endSec);
}

/** Both numbers are inclusive. */
export function getLoopBarNumbers(
  grid: Grid,
  loop: TimeRange | null,
): { first: number; last: number } | null {
  const bars = loop ? listLoopBars(grid, loop) : [];
  return bars.length > 0 ? { first: bars[0]!.number, last: bars.at(-1)!.number } : null;
}
