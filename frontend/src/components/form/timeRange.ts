import {
  calculateDurationMin,
  formatClockTime,
  isOvernight,
  parseClockTime,
  type TimeRange,
} from '../../utils/clockTimes';

/** A startTime that reaches endTime moves it too, instead of making the range overnight. */
export function changeStartTime(range: TimeRange, startTime: string): TimeRange {
  if (isOvernight(range) || startTime < range.endTime) {
    return { startTime, endTime: range.endTime };
  }
  const endTime = formatClockTime(parseClockTime(startTime) + calculateDurationMin(range));
  return { startTime, endTime };
}
