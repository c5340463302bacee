import type { Peer } from '../../api/generated';
import { listOutboxOnlyPeers } from './outboxPeers';

const CARMEN = { id: 'carmen', name: 'Carmen', provider: null };
const MARCUS = { id: 'marcus', name: 'Marcus', provider: null };

function createEntry(recipient: Peer, index: number) {
  return { clientId: `client-${index}`, recipientId: recipient.id, recipient, createdAtMs: index };
}

test('each recipient appears once, by its most recent entry', () => {
  const entries = [CARMEN, MARCUS, MARCUS].map(createEntry);

  expect(listOutboxOnlyPeers(entries, [])).toEqual([MARCUS, CARMEN]);
});

test('a recipient that the server lists is omitted', () => {
  const entries = [CARMEN, MARCUS].map(createEntry);

  expect(listOutboxOnlyPeers(entries, [MARCUS])).toEqual([CARMEN]);
});
