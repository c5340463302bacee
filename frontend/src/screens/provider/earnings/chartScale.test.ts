import { calculateAxisMaxHkd } from './chartScale';

test.each([
  [[0, -180], 1000],
  [[1440, 2880], 3000],
  [[3000], 3000],
  [[3001], 4000],
  [[81_000], 100_000],
])('the axis for %j ends at %i', (amountsHkd, expectedHkd) => {
  expect(calculateAxisMaxHkd(amountsHkd)).toBe(expectedHkd);
});
