import { formatTime } from '../../../i18n/formatters';
import { listVisibleHours, overlapsAnother, positionPeriod } from './timeline';

const PERIOD = { start: '2027-01-12T09:30:00+08:00', end: '2027-01-13T01:15:00+08:00' };

test('the grid covers the whole hours around an overnight period', () => {
  const hours = listVisibleHours('2027-01-12', [PERIOD]).map(formatTime);

  expect([hours[0], hours.at(-1)]).toEqual(['09:00', '01:00']);
});

test('a period is positioned by its minutes', () => {
  const originMs = Date.parse('2027-01-12T09:00:00+08:00');

  expect(positionPeriod(PERIOD, originMs, 60)).toEqual({ top: 30, height: 945 });
});

test.each([
  ['01:00', true],
  ['01:15', false],
])('a period from %s overlaps one that ends at 01:15: %s', (startTime, expected) => {
  const other = { start: `2027-01-13T${startTime}:00+08:00`, end: '2027-01-13T02:00:00+08:00' };

  expect(overlapsAnother(PERIOD, [PERIOD, other])).toBe(expected);
});
