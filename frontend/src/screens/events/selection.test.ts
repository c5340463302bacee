import { buildSelection } from './selection';

const EVENT = {
  maxTicketsPerOrder: 10,
  remainingCount: 50,
  entryTypes: [
    { id: 'standing', name: 'Standing', priceHKD: 200, remainingCount: 50 },
    { id: 'seated', name: 'Seated', priceHKD: 320, remainingCount: 2 },
  ],
};

test('the total adds every entry type', () => {
  expect(buildSelection(EVENT, { standing: 2, seated: 1 }).totalHkd).toBe(720);
});

test('a zero quantity is left out of the order', () => {
  expect(buildSelection(EVENT, { standing: 0, seated: 1 }).quantities).toEqual({ seated: 1 });
});

test('a quantity drops to what remains of its entry type', () => {
  expect(buildSelection(EVENT, { seated: 4 }).quantities).toEqual({ seated: 2 });
});

test('nothing can be added at the order limit', () => {
  expect(buildSelection(EVENT, { standing: 9, seated: 1 }).addableCount).toBe(0);
});

test('the capacity limits all entry types together', () => {
  const event = { ...EVENT, remainingCount: 3 };

  expect(buildSelection(event, { standing: 2, seated: 2 }).ticketCount).toBe(3);
});
