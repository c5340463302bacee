import type { Peer } from '../../api/generated';
import type { OutboxEntry } from '../../store/outboxStore';

/** Returns the recipients of entries that are not among listedPeers, most recent first. */
export function listOutboxOnlyPeers(entries: OutboxEntry[], listedPeers: Peer[]): Peer[] {
  const peersById = new Map<string, Peer>();
  for (const { recipient } of [...entries].reverse()) {
    if (recipient && !listedPeers.some(({ id }) => id === recipient.id)) {
      peersById.set(recipient.id, recipient);
    }
  }
  return [...peersById.values()];
}
