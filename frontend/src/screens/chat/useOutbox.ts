import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';

import { createOutboxStore, type OutboxState, type OutboxStore } from '../../store/outboxStore';
import { useSessionStore } from '../../store/sessionStore';

const storesByAccountId = new Map<string, OutboxStore>();

// An expired session keeps its unsent messages. Signing out leaves none on the phone.
useSessionStore.subscribe((session, previousSession) => {
  if (session.status === 'signedOut' && previousSession.accountId) {
    const store = getOutboxStore(previousSession.accountId);
    store.setState(store.getInitialState());
    store.persist.clearStorage();
  }
});

export function useOutboxStore(): OutboxStore {
  return getOutboxStore(useSessionStore((session) => session.accountId ?? ''));
}

export function useOutbox<Value>(selector: (state: OutboxState) => Value): Value {
  return useStore(useOutboxStore(), selector);
}

function getOutboxStore(accountId: string): OutboxStore {
  const store = storesByAccountId.get(accountId) ?? createOutboxStore(accountId, AsyncStorage);
  storesByAccountId.set(accountId, store);
  return store;
}
