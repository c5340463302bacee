import { addRange, copyDay, countSlots, hasOverlap } from './weeklyHours';

const HOURLY = { slotMin: 60, sessionMin: 60 };

function createRange(weekday: number, startTime: string, endTime: string) {
  return { weekday, startTime, endTime };
}

test('Monday from 10:00 to 12:00 has two hourly slots', () => {
  expect(countSlots([createRange(1, '10:00', '12:00')], HOURLY)).toEqual([0, 2, 0, 0, 0, 0, 0]);
});

test('a session must end before overnight hours do', () => {
  const slotCounts = countSlots([createRange(2, '18:00', '02:00')], {
    slotMin: 60,
    sessionMin: 180,
  });

  expect(slotCounts).toEqual([0, 0, 6, 0, 0, 0, 0]);
});

test('slots after midnight on Saturday count towards Sunday', () => {
  expect(countSlots([createRange(6, '23:00', '02:00')], HOURLY)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});

test('a session may span two touching ranges', () => {
  const ranges = [createRange(1, '10:00', '11:00'), createRange(1, '11:00', '12:00')];

  expect(countSlots(ranges, { slotMin: 60, sessionMin: 120 })[1]).toBe(1);
});

test.each([
  ['11:45', true],
  ['12:00', false],
])('a range from %s overlaps one that ends at 12:00: %s', (startTime, expected) => {
  const ranges = [createRange(1, '10:00', '12:00'), createRange(1, startTime, '14:00')];

  expect(hasOverlap(ranges)).toBe(expected);
});

test('copying a day replaces the hours of the target days only', () => {
  const ranges = [1, 2, 3].map((weekday) => createRange(weekday, `1${weekday}:00`, '18:00'));

  expect(copyDay(ranges, 1, [2])).toEqual([ranges[0], ranges[2], createRange(2, '11:00', '18:00')]);
});

test('an added range starts an hour after the last one', () => {
  expect(addRange([createRange(1, '18:00', '22:00')], 1, 60)[1]).toEqual(
    createRange(1, '23:00', '01:00'),
  );
});

test('an added range is long enough for one session', () => {
  expect(addRange([], 6, 210)).toEqual([createRange(6, '10:00', '14:00')]);
});
