import i18n from '../../i18n';
import { type BookingOutcome, describeOutcome } from './outcome';

function describeBooking(fields: Partial<BookingOutcome>) {
  return describeOutcome(i18n.t, {
    lastEvent: 'cancelled_by_client',
    isProviderView: false,
    refundHKD: 400,
    totalHKD: 0,
    client: { displayName: 'Jason' },
    provider: { name: 'Carmen' },
    ...fields,
  });
}

test.each([
  [400, 0, 'You cancelled this booking. Full refund: HK$400.'],
  [200, 200, 'You cancelled this booking. Refund: HK$200.'],
  [0, 400, 'You cancelled this booking. It was too close to the start for a refund.'],
])('a refund of %d with %d retained reads "%s"', (refundHKD, totalHKD, expectedText) => {
  expect(describeBooking({ refundHKD, totalHKD })).toBe(expectedText);
});

test('a session that was never authorised promises no refund to the other party', () => {
  expect(describeBooking({ isProviderView: true, refundHKD: 0 })).toBe(
    'Jason cancelled this booking. Nothing was charged.',
  );
});

test('the released hold of a declined request is not called a refund', () => {
  expect(describeBooking({ lastEvent: 'declined' })).toBe(
    'Carmen declined this request. Nothing was charged.',
  );
});

test('a completed booking needs no explanation', () => {
  expect(describeBooking({ lastEvent: 'completed' })).toBeUndefined();
});
