import { changeStartTime } from './timeRange';

const MORNING = { startTime: '10:00', endTime: '12:00' };

test('a start before the end leaves the end', () => {
  expect(changeStartTime(MORNING, '11:45')).toEqual({ startTime: '11:45', endTime: '12:00' });
});

test('a start that reaches the end keeps the duration', () => {
  expect(changeStartTime(MORNING, '12:00')).toEqual({ startTime: '12:00', endTime: '14:00' });
});

test('an overnight range keeps its end', () => {
  const range = { startTime: '18:00', endTime: '02:00' };

  expect(changeStartTime(range, '20:00')).toEqual({ startTime: '20:00', endTime: '02:00' });
});
