import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { millisecondsInDay } from 'date-fns/constants';

import packageJson from '../../package.json';
import { useSessionStore } from '../store/sessionStore';
import { limitCacheSize } from './cacheLimit';

const MAX_ENTRY_AGE_MS = 60 * millisecondsInDay;
/** Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes. */
const MAX_CACHE_LENGTH = 600_000;

/** Spread into the options of a query whose data must be readable offline, after a restart too. */
export const persistedQueryOptions = { meta: { isPersisted: true }, gcTime: Infinity };

export function createPersistOptions(
  accountId: string | null,
): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Writes are throttled, so one can still be pending at sign-out.
    async setItem(key: string, value: string) {
      if (useSessionStore.getState().accountId === accountId) {
        await AsyncStorage.setItem(key, value);
      }
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      serialize: (client) => JSON.stringify(limitCacheSize(client, MAX_CACHE_LENGTH)),
    }),
    // A cache with another buster is deleted: at sign-out, and when response shapes may differ.
    buster: `${packageJson.version}:${accountId}`,
    maxAge: MAX_ENTRY_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    hydrateOptions: { defaultOptions: { queries: persistedQueryOptions } },
  };
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < MAX_ENTRY_AGE_MS;
}
