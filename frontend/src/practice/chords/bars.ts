import type { Analysis } from './corrections';
import { countUpTo } from './search';

/** A playback position is rounded to a frame, which can put it just before the time it was set to. */
const TIME_TOLERANCE_SEC = 1e-4;

/** Half-open. */
export interface TimeRange {
  startSec: number;
  endSec: number;
}

export interface Bar extends TimeRange {
  /** The first downbeat starts bar 1. Beats before it are the pickup, bar 0. */
  number: number;
  beats: TimeRange[];
}

export function isInRange({ startSec, endSec }: TimeRange, timeSec: number): boolean {
  return timeSec + TIME_TOLERANCE_SEC >= startSec && timeSec < endSec;
}

/** Returns the index of the last range that has started by timeSec, or -1. */
export function findRangeIndex(ranges: readonly TimeRange[], timeSec: number): number {
  return countUpTo(ranges, timeSec + TIME_TOLERANCE_SEC, (range) => range.startSec) - 1;
}

export function findRange<Range extends TimeRange>(
  ranges: readonly Range[],
  timeSec: number,
): Range | undefined {
  const range = ranges[findRangeIndex(ranges, timeSec)];
  return range && isInRange(range, timeSec) ? range : undefined;
}

/** Returns how many of beats have sounded by timeSec. */
export function countBeats(beats: readonly number[], timeSec: number): number {
  return countUpTo(beats, timeSec + TIME_TOLERANCE_SEC, Number);
}

/** Counts from 1. A pickup holds the last beats of its bar. */
export function getBeatNumber(bar: Bar, beatIndex: number, beatsPerBar: number): number {
  const skippedCount = bar.number === 0 ? Math.max(0, beatsPerBar - bar.beats.length) : 0;
  return skippedCount + beatIndex + 1;
}

export function listBars({ beats, downbeats, durationSec }: Analysis): Bar[] {
  if (beats.length < 2) return [];
  const downbeatSet = new Set(downbeats);
  const gridEndSec = Math.min(durationSec, 2 * beats.at(-1)! - beats.at(-2)!);

  const bars: Bar[] = [];
  beats.forEach((startSec, index) => {
    const beat = { startSec, endSec: beats[index + 1] ?? gridEndSec };
    if (beat.endSec <= startSec) return;
    const bar = bars.at(-1);
    if (downbeatSet.has(startSec)) {
      bars.push({ ...beat, number: (bar?.number ?? 0) + 1, beats: [beat] });
    } else if (bar) {
      bar.beats.push(beat);
      bar.endSec = beat.endSec;
    } else {
      bars.push({ ...beat, number: 0, beats: [beat] });
    }
  });
  return bars;
}

/** Returns a bar of equal beats, for music in which no beat was detected. */
export function createFreeBar(range: TimeRange, number: number, beatCount: number): Bar {
  const { startSec, endSec } = range;
  const getBeatSec = (index: number) => startSec + ((endSec - startSec) * index) / beatCount;
  const beats = Array.from({ length: beatCount }, (_, index) => ({
    startSec: getBeatSec(index),
    endSec: index === beatCount - 1 ? endSec : getBeatSec(index + 1),
  }));
  return { startSec, endSec, number, beats };
}
