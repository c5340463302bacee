import { createMessage } from '../../../dev/testing/messages';
import { buildThreadItems, isFirstOfDay } from './threadItems';

const EMPTY_THREAD = { peerId: 'peer', peerReadSequence: 0, messages: [], entries: [] };
const ENTRY = { clientId: 'client-1', recipientId: 'peer', createdAtMs: 0, text: 'Hello' };

test('an outbox entry that the server has stored appears once', () => {
  const items = buildThreadItems({
    ...EMPTY_THREAD,
    messages: [createMessage(1)],
    entries: [ENTRY],
  });

  expect(items).toMatchObject([{ status: 'sent' }]);
});

test('an outbox entry for another recipient is left out', () => {
  const entries = [{ ...ENTRY, recipientId: 'other' }];

  expect(buildThreadItems({ ...EMPTY_THREAD, entries })).toEqual([]);
});

test('only delivered messages up to the read position count as read', () => {
  const messages = [createMessage(3), createMessage(2), createMessage(1, { state: 'blocked' })];

  const items = buildThreadItems({ ...EMPTY_THREAD, messages, peerReadSequence: 2 });

  expect(items.map((item) => item.status)).toEqual(['sent', 'read', 'blocked']);
});

test('a day starts at midnight in Hong Kong', () => {
  const messages = ['2027-01-09T00:00Z', '2027-01-08T16:00Z', '2027-01-08T15:59Z'].map(
    (at, index) => createMessage(3 - index, { at }),
  );

  const items = buildThreadItems({ ...EMPTY_THREAD, messages });

  expect(items.map((item, index) => isFirstOfDay(item, items[index + 1]))).toEqual([
    false,
    true,
    true,
  ]);
});
