import type { Peer, ProviderSummary, UserSummary } from '../../api/generated';

export interface ThreadParams {
  userId: string;
  /** Identifies the other member until the thread has loaded, and offline. */
  peer?: Peer;
}

export function buildThreadParams(member: ProviderSummary | UserSummary): ThreadParams {
  const peer =
    'userId' in member
      ? { id: member.userId, name: member.name, provider: member }
      : { id: member.id, name: member.displayName, provider: null };
  return { userId: peer.id, peer };
}
