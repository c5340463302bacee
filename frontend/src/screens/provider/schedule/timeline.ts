import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { millisecondsInHour } from 'date-fns/constants';

import type { OpenPeriod } from '../../../api/generated';
import { buildPeriod } from '../../../utils/clockTimes';

/** Every day shows at least these hours, so that a day off still has a grid. */
const MIN_VISIBLE_RANGE = { startTime: '13:00', endTime: '22:00' };

/** Returns, in epoch milliseconds, the start of each hour that the grid of date must show. */
export function listVisibleHours(date: string, periods: OpenPeriod[]): number[] {
  const bounds = [buildPeriod(date, MIN_VISIBLE_RANGE), ...periods].flatMap(({ start, end }) => [
    Date.parse(start) / millisecondsInHour,
    Date.parse(end) / millisecondsInHour,
  ]);
  const firstHour = Math.floor(Math.min(...bounds));
  return Array.from(
    { length: Math.ceil(Math.max(...bounds)) - firstHour },
    (_, index) => (firstHour + index) * millisecondsInHour,
  );
}

/** Whether another of periods covers part of period. */
export function overlapsAnother(period: OpenPeriod, periods: OpenPeriod[]): boolean {
  return periods.some((other) => other !== period && areIntervalsOverlapping(period, other));
}

/** Returns the vertical position of period in a grid that begins at originMs. */
export function positionPeriod(period: OpenPeriod, originMs: number, hourHeight: number) {
  const top = ((Date.parse(period.start) - originMs) / millisecondsInHour) * hourHeight;
  const bottom = ((Date.parse(period.end) - originMs) / millisecondsInHour) * hourHeight;
  return { top, height: bottom - top };
}
