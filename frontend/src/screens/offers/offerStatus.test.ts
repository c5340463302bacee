import { getOfferStatus } from './offerStatus';

const EXPIRES_AT = '2027-01-09T12:00:00+08:00';
const EXPIRY_MS = Date.parse(EXPIRES_AT);
const offer = { state: 'open', expiresAt: EXPIRES_AT } as const;
const context = { messageState: 'sent', isThreadOpen: true, nowMs: EXPIRY_MS - 1 } as const;

test('an offer is open until expiresAt', () => {
  expect(getOfferStatus(offer, context)).toBe('open');
  expect(getOfferStatus(offer, { ...context, nowMs: EXPIRY_MS })).toBe('expired');
});

test('an accepted offer does not expire', () => {
  const acceptedOffer = { ...offer, state: 'accepted' } as const;

  expect(getOfferStatus(acceptedOffer, { ...context, nowMs: EXPIRY_MS })).toBe('accepted');
});

test('an open offer is unavailable in a closed thread', () => {
  expect(getOfferStatus(offer, { ...context, isThreadOpen: false })).toBe('unavailable');
});

test.each(['pending', 'blocked'] as const)('a %s offer is undelivered', (messageState) => {
  expect(getOfferStatus(offer, { ...context, messageState })).toBe('undelivered');
});
