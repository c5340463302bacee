import i18n from '.';
import { ApiError } from '../api/errors';
import type { Locale } from '../api/generated';
import { createFormatters, formatPrice } from './formatters';

function getFormatters(locale: Locale = 'en') {
  return createFormatters(i18n.getFixedT(locale), locale);
}

beforeAll(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T23:30:00+08:00') }));

test.each([
  [90, 'HK$90'],
  [1200, 'HK$1,200'],
  [-1000000, '−HK$1,000,000'],
])('%i is written as %s', (amountHkd, expected) => {
  expect(formatPrice(amountHkd)).toBe(expected);
});

test.each([
  ['en', 'Tue 12 Jan'],
  ['zh-Hant', '1月12日（星期二）'],
  ['zh-Hans', '1月12日 周二'],
] as const)('%s writes the Hong Kong date as %s', (locale, expected) => {
  expect(getFormatters(locale).formatDate('2027-01-11T16:00:00Z')).toBe(expected);
});

test('a date in another year includes the year', () => {
  expect(getFormatters().formatDate('2028-03-04')).toBe('Sat 4 Mar 2028');
});

test('tomorrow starts at midnight in Hong Kong', () => {
  expect(getFormatters().formatRelativeDay('2027-01-09T00:00:00+08:00')).toBe('Tomorrow');
});

test.each([
  ['2027-01-08T00:00:00+08:00', 'Today'],
  ['2027-01-07T23:59:00+08:00', 'Yesterday'],
  ['2027-01-06T23:59:00+08:00', 'Wed 6 Jan'],
])('the past day of %s is %s', (timestamp, expected) => {
  expect(getFormatters().formatPastDay(timestamp)).toBe(expected);
});

test('an end on the next day is marked', () => {
  const period = { start: '2027-01-12T22:00:00+08:00', end: '2027-01-13T01:00:00+08:00' };

  expect(getFormatters('zh-Hant').formatTimeRange(period)).toBe('22:00–翌日 01:00');
});

test('an error message includes the values from the server', () => {
  const error = new ApiError('rate_limited', { retryAfterSec: 42 });

  expect(getFormatters().formatError(error)).toBe('Too many attempts. Try again in 42 seconds.');
});

test('blocked content is explained by its reason', () => {
  const error = new ApiError('content_blocked', { field: 'note', reason: 'threat' });

  expect(getFormatters().formatError(error)).toBe('Threats aren’t allowed.');
});

test('a code from a newer server gets the general message', () => {
  expect(getFormatters().formatError(new ApiError('added_later' as never))).toMatch(/went wrong/);
});
