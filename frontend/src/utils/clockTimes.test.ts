import { buildPeriod, calculateDurationMin } from './clockTimes';

test('a range from midnight to midnight lasts a whole day', () => {
  expect(calculateDurationMin({ startTime: '00:00', endTime: '00:00' })).toBe(1440);
});

test('an overnight range ends on the next date in Hong Kong', () => {
  const { end } = buildPeriod('2027-01-31', { startTime: '23:00', endTime: '01:30' });

  expect(Date.parse(end)).toBe(Date.parse('2027-02-01T01:30:00+08:00'));
});
