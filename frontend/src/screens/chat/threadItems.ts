import { millisecondsInMinute } from 'date-fns/constants';

import type { MessageResponse, MessageState } from '../../api/generated';
import type { OutboxEntry } from '../../store/outboxStore';
import { countLocalDays } from '../../utils/dates';
import type { MessageContent } from './messagePreview';

const MAX_GROUP_GAP_MS = 5 * millisecondsInMinute;

/** One bubble: a message that the server has stored, or an entry that is still in the outbox. */
export interface ThreadItem extends MessageContent {
  /** Stays the same when an entry becomes a message. */
  key: string;
  isOwn: boolean;
  timeMs: number;
  status: MessageState | 'read' | 'queued' | 'failed';
  message?: MessageResponse;
  entry?: OutboxEntry;
}

interface ThreadContents {
  peerId: string;
  peerReadSequence: number;
  /** Newest first. */
  messages: MessageResponse[];
  /** The whole outbox. */
  entries: OutboxEntry[];
}

/** Returns the bubbles of a thread, newest first. */
export function buildThreadItems({
  peerId,
  peerReadSequence,
  messages,
  entries,
}: ThreadContents): ThreadItem[] {
  const storedItems = messages.map((message): ThreadItem => {
    const isOwn = message.recipientId === peerId;
    const isRead = isOwn && message.state === 'sent' && message.sequence <= peerReadSequence;
    return {
      key: isOwn ? message.clientId : message.id,
      kind: message.kind,
      text: message.text,
      offer: message.offer,
      isOwn,
      timeMs: Date.parse(message.at),
      status: isRead ? 'read' : message.state,
      message,
    };
  });
  const storedKeys = new Set(storedItems.map((item) => item.key));
  const outboxItems = entries
    .filter((entry) => entry.recipientId === peerId && !storedKeys.has(entry.clientId))
    .map((entry): ThreadItem => ({
      key: entry.clientId,
      kind: entry.image ? 'image' : 'text',
      text: entry.text ?? null,
      offer: null,
      isOwn: true,
      timeMs: entry.createdAtMs,
      status: entry.error ? 'failed' : 'queued',
      entry,
    }));
  return [...outboxItems.reverse(), ...storedItems];
}

export function isUnsent({ status }: ThreadItem): boolean {
  return status === 'blocked' || status === 'failed';
}

export function isWaiting({ status }: ThreadItem): boolean {
  return status === 'pending' || status === 'queued';
}

export function isFirstOfDay(item: ThreadItem, olderItem: ThreadItem | undefined): boolean {
  return !olderItem || countLocalDays(olderItem.timeMs, item.timeMs) !== 0;
}

/** Consecutive bubbles of one sender and status share the time below the last of them. */
export function isLastOfGroup(item: ThreadItem, newerItem: ThreadItem | undefined): boolean {
  return (
    newerItem?.isOwn !== item.isOwn ||
    newerItem.status !== item.status ||
    newerItem.timeMs - item.timeMs > MAX_GROUP_GAP_MS
  );
}
