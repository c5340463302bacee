import { daysInWeek, minutesInDay } from 'date-fns/constants';

import {
  calculateDurationMin,
  formatClockTime,
  parseClockTime,
  type TimeRange,
} from '../../../utils/clockTimes';

/** Weekday 0 is Sunday. */
export interface WeeklyRange extends TimeRange {
  weekday: number;
}

export const MAX_RANGES_PER_DAY = 8;
const MINUTES_IN_WEEK = daysInWeek * minutesInDay;

export function listDayRanges(ranges: WeeklyRange[], weekday: number): WeeklyRange[] {
  return ranges.filter((range) => range.weekday === weekday);
}

/** Adds a range that fits sessionMin: at 10:00, or an hour after the day's last range. */
export function addRange(
  ranges: WeeklyRange[],
  weekday: number,
  sessionMin: number,
): WeeklyRange[] {
  const lastEndTime = listDayRanges(ranges, weekday).at(-1)?.endTime ?? '09:00';
  const startMin = parseClockTime(lastEndTime) + 60;
  const endMin = startMin + Math.max(2, Math.ceil(sessionMin / 60)) * 60;
  return [
    ...ranges,
    { weekday, startTime: formatClockTime(startMin), endTime: formatClockTime(endMin) },
  ];
}

/** Replaces the hours of targetWeekdays with those of sourceWeekday. */
export function copyDay(
  ranges: WeeklyRange[],
  sourceWeekday: number,
  targetWeekdays: number[],
): WeeklyRange[] {
  const sourceRanges = listDayRanges(ranges, sourceWeekday);
  return [
    ...ranges.filter((range) => !targetWeekdays.includes(range.weekday)),
    ...targetWeekdays.flatMap((weekday) => sourceRanges.map((range) => ({ ...range, weekday }))),
  ];
}

/** Overlapping ranges count once. */
export function countOpenMinutes(ranges: WeeklyRange[]): number {
  return collectWeekMinutes(ranges, 1).size;
}

export function hasOverlap(ranges: WeeklyRange[]): boolean {
  const totalMin = ranges.reduce((sum, range) => sum + calculateDurationMin(range), 0);
  return totalMin > countOpenMinutes(ranges);
}

/**
 * Returns, indexed by weekday, the number of slots in a week without bookings. It previews unsaved
 * hours; the server decides which slots are offered.
 */
export function countSlots(
  ranges: WeeklyRange[],
  { slotMin, sessionMin }: { slotMin: number; sessionMin: number },
): number[] {
  const openMinutes = collectWeekMinutes(ranges, 1);
  const closingMinutes = ranges
    .map((range) => (getWeekStartMin(range) + calculateDurationMin(range)) % MINUTES_IN_WEEK)
    .filter((minute) => !openMinutes.has(minute));
  const starts = [...collectWeekMinutes(ranges, slotMin)].filter((start) =>
    closingMinutes.every(
      (closing) => (closing - start + MINUTES_IN_WEEK) % MINUTES_IN_WEEK >= sessionMin,
    ),
  );
  return Array.from(
    { length: daysInWeek },
    (_, weekday) => starts.filter((start) => Math.floor(start / minutesInDay) === weekday).length,
  );
}

function getWeekStartMin(range: WeeklyRange): number {
  return range.weekday * minutesInDay + parseClockTime(range.startTime);
}

/** Returns every stepMin-th minute of each range, counted from Sunday at 00:00. */
function collectWeekMinutes(ranges: WeeklyRange[], stepMin: number): Set<number> {
  const minutes = new Set<number>();
  for (const range of ranges) {
    const startMin = getWeekStartMin(range);
    const endMin = startMin + calculateDurationMin(range);
    for (let minute = startMin; minute < endMin; minute += stepMin) {
      minutes.add(minute % MINUTES_IN_WEEK);
    }
  }
  return minutes;
}
