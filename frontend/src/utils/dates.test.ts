import { addLocalDays, countLocalDays, getLocalDate, getLocalTime, getLocalWeekday } from './dates';

const BEFORE_MIDNIGHT = '2027-01-09T15:59:59Z';
const MIDNIGHT = '2027-01-09T16:00:00Z';

test('the date changes at midnight in Hong Kong', () => {
  expect([BEFORE_MIDNIGHT, MIDNIGHT].map(getLocalDate)).toEqual(['2027-01-09', '2027-01-10']);
});

test('the time has 24 hours, from 00:00', () => {
  expect([BEFORE_MIDNIGHT, MIDNIGHT].map(getLocalTime)).toEqual(['23:59', '00:00']);
});

test('Saturday is weekday 6 and Sunday is weekday 0', () => {
  expect([BEFORE_MIDNIGHT, MIDNIGHT].map(getLocalWeekday)).toEqual([6, 0]);
});

test('a date without a time keeps its day', () => {
  expect(getLocalDate('2027-01-10')).toBe('2027-01-10');
});

test('days are counted by the calendar, not by the elapsed time', () => {
  expect(countLocalDays(BEFORE_MIDNIGHT, MIDNIGHT)).toBe(1);
});

test('subtracting a day reaches a leap day', () => {
  expect(addLocalDays('2028-03-01', -1)).toBe('2028-02-29');
});
