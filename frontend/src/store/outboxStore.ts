import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { ApiError } from '../api/errors';
import type { Peer } from '../api/generated';
import type { LocalImage } from '../services/images';

/** A message that the server has not acknowledged. It has either text or image. */
export interface OutboxEntry {
  clientId: string;
  recipientId: string;
  /** Lets the thread list show a thread that the server does not have yet. */
  recipient?: Peer;
  createdAtMs: number;
  text?: string;
  image?: LocalImage;
  /** Set once image is uploaded, so that a resend does not upload it again. */
  imageId?: string;
  /** Set when sending failed in a way that automatic retries cannot fix. */
  error?: Pick<ApiError, 'code' | 'context'>;
}

export interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
  draftsByRecipientId: Record<string, string | undefined>;
  addEntry(entry: OutboxEntry): void;
  updateEntry(clientId: string, changes: Pick<OutboxEntry, 'imageId' | 'error'>): void;
  removeEntry(clientId: string): void;
  setDraft(recipientId: string, text: string): void;
}

export type OutboxStore = ReturnType<typeof createOutboxStore>;

export function createOutboxStore(accountId: string, storage: StateStorage) {
  return createStore<OutboxState>()(
    persist(
      (set, get) => ({
        entries: [],
        draftsByRecipientId: {},
        addEntry: (entry) => set({ entries: [...get().entries, entry] }),
        updateEntry: (clientId, changes) =>
          set({
            entries: get().entries.map((entry) =>
              entry.clientId === clientId ? { ...entry, ...changes } : entry,
            ),
          }),
        removeEntry: (clientId) =>
          set({ entries: get().entries.filter((entry) => entry.clientId !== clientId) }),
        setDraft: (recipientId, text) =>
          set({
            draftsByRecipientId: { ...get().draftsByRecipientId, [recipientId]: text || undefined },
          }),
      }),
      { name: `outbox:${accountId}`, storage: createJSONStorage(() => storage) },
    ),
  );
}

export function hasUnsentContent({ entries, draftsByRecipientId }: OutboxState): boolean {
  return entries.length > 0 || Object.values(draftsByRecipientId).some((draft) => draft?.trim());
}
