import { findRangeIndex, isInRange, type TimeRange } from '../chords/bars';
import type { Chart } from '../chords/chart';

const BARS_PER_PAGE = 4;
/** A loop of up to this many pages is shown whole. */
const MAX_LOOP_PAGE_COUNT = 2.1;
/** Over half a bar of a four-bar page, so that a loop handle can snap to the next bar line. */
const MARGIN_FRACTION = 0.16;
const MIN_MARGIN_SEC = 1.5;
// For the parts of a track that have no bars.
const PAGE_DURATION_SEC = 8;
const SKIP_DURATION_SEC = 5;
/** Within this time after a bar line, skipping back goes to the previous bar. */
const RESTART_THRESHOLD_SEC = 0.6;

/** Returns the loop, or the group of bars, that the waveform shows while at positionSec. */
export function findPage({ bars }: Chart, loop: TimeRange | null, positionSec: number): TimeRange {
  const index = findRangeIndex(bars, positionSec);
  const [firstBar] = bars;
  const barSec = firstBar && (bars.at(-1)!.endSec - firstBar.startSec) / bars.length;
  const pageSec = barSec ? BARS_PER_PAGE * barSec : PAGE_DURATION_SEC;
  if (loop && loop.endSec - loop.startSec <= MAX_LOOP_PAGE_COUNT * pageSec) return loop;

  const barOne = bars.find(({ number }) => number === 1);
  const originSec = barOne?.startSec ?? 0;
  const isInLeadIn = positionSec < originSec && originSec - positionSec < MARGIN_FRACTION * pageSec;
  const bar = isInLeadIn ? barOne : bars[index];
  if (bar && bar.number > 0 && (isInLeadIn || isInRange(bar, positionSec))) {
    const firstIndex = bars.indexOf(bar) - ((bar.number - 1) % BARS_PER_PAGE);
    const { startSec } = bars[firstIndex]!;
    const endSec = bars[firstIndex + BARS_PER_PAGE - 1]?.endSec;
    return { startSec, endSec: endSec ?? Math.max(startSec + pageSec, bars.at(-1)!.endSec) };
  }
  const startSec = originSec + Math.floor((positionSec - originSec) / pageSec) * pageSec;
  return { startSec: Math.max(0, startSec), endSec: Math.max(0, startSec) + pageSec };
}

export function addMargins({ startSec, endSec }: TimeRange): TimeRange {
  const marginSec = Math.max(MIN_MARGIN_SEC, MARGIN_FRACTION * (endSec - startSec));
  return { startSec: startSec - marginSec, endSec: endSec + marginSec };
}

/** Returns the next or the previous bar line, or a fixed step where there is none. */
export function findSkipTarget({ bars }: Chart, positionSec: number, direction: 1 | -1): number {
  const index =
    direction === 1
      ? findRangeIndex(bars, positionSec) + 1
      : findRangeIndex(bars, positionSec - RESTART_THRESHOLD_SEC);
  return bars[index]?.startSec ?? positionSec + direction * SKIP_DURATION_SEC;
}
