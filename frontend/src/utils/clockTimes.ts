import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';

/** Two `HH:mm` times in Hong Kong. An endTime that is not after startTime is on the next day. */
export interface TimeRange {
  startTime: string;
  endTime: string;
}

/** Returns the minutes from midnight to an `HH:mm` time. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Formats minutes from midnight as `HH:mm`, wrapping at 24:00. */
export function formatClockTime(offsetMin: number): string {
  const parts = [Math.floor(offsetMin / 60) % 24, offsetMin % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function isOvernight({ startTime, endTime }: TimeRange): boolean {
  return endTime <= startTime;
}

export function calculateDurationMin(range: TimeRange): number {
  const differenceMin = parseClockTime(range.endTime) - parseClockTime(range.startTime);
  return isOvernight(range) ? differenceMin + minutesInDay : differenceMin;
}

/** Returns the ISO timestamps of range when it starts on a `yyyy-MM-dd` date. */
export function buildPeriod(date: string, range: TimeRange): { start: string; end: string } {
  const start = `${date}T${range.startTime}:00+08:00`;
  return { start, end: addMinutes(start, calculateDurationMin(range)).toISOString() };
}
