import type { Socket } from 'socket.io-client';

import type { LocalImage } from '../services/images';
import type { OutboxEntry, OutboxStore } from '../store/outboxStore';
import { ApiError, hasErrorCode } from './errors';
import type { MessageResponse } from './generated';
import { emitEvent } from './socket';

const RETRY_DELAY_SEC = 2;
/** An entry that needs a longer delay fails instead. */
const MAX_RETRY_DELAY_SEC = 60;

interface OutboxSenderOptions {
  store: OutboxStore;
  socket: Socket;
  /** Resolves to the id of the uploaded image. */
  uploadImage: (image: LocalImage) => Promise<string>;
  /** Called with the stored message, just before its entry leaves the store. */
  onAcknowledged: (message: MessageResponse) => void;
  /** Called when an entry has failed and will not be retried automatically. */
  onFailed?: (recipientId: string) => void;
}

/**
 * Sends the entries of store whenever socket is connected: one at a time for each recipient, which
 * keeps their order. Returns the function that stops sending.
 */
export function startOutboxSender({
  store,
  socket,
  uploadImage,
  onAcknowledged,
  onFailed,
}: OutboxSenderOptions): () => void {
  const { updateEntry, removeEntry } = store.getState();
  const busyRecipientIds = new Set<string>();
  let isStopped = false;

  function processNextEntries() {
    if (isStopped || !socket.connected) {
      return;
    }
    for (const entry of store.getState().entries) {
      if (!entry.error && !busyRecipientIds.has(entry.recipientId)) {
        busyRecipientIds.add(entry.recipientId);
        processEntry(entry).then(() => {
          busyRecipientIds.delete(entry.recipientId);
          processNextEntries();
        });
      }
    }
  }

  /** Performs the next step of an entry: its upload, or else its send. */
  async function processEntry({ clientId, recipientId, text, image, imageId }: OutboxEntry) {
    try {
      if (image && !imageId) {
        updateEntry(clientId, { imageId: await uploadImage(image) });
      } else {
        const request = { clientId, recipientId, text, imageId };
        onAcknowledged(await emitEvent(socket, 'message:send', request));
        removeEntry(clientId);
      }
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : new ApiError('unexpected');
      const delaySec = getRetryDelaySec(error);
      if (delaySec <= MAX_RETRY_DELAY_SEC) {
        await new Promise((resolve) => setTimeout(resolve, delaySec * 1000));
      } else {
        updateEntry(clientId, { error: { code: error.code, context: error.context } });
        onFailed?.(recipientId);
      }
    }
  }

  const unsubscribe = store.subscribe(processNextEntries);
  socket.on('connect', processNextEntries);
  processNextEntries();
  return () => {
    isStopped = true;
    unsubscribe();
    socket.off('connect', processNextEntries);
  };
}

function getRetryDelaySec(error: ApiError): number {
  if (error.code === 'rate_limited') {
    return Number(error.context.retryAfterSec);
  }
  // After an expired session, the entry is sent at the next sign-in.
  return hasErrorCode(error, 'offline', 'timeout', 'unauthenticated') ? RETRY_DELAY_SEC : Infinity;
}
