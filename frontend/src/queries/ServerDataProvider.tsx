import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import { createApiClient } from '../api/client';
import { ApiClientContext } from '../api/context';
import { useServices } from '../services/context';
import { endSession, setSessionSuspended, useSessionStore } from '../store/sessionStore';
import { createPersistOptions } from './offlineCache';
import SocketProvider from './SocketProvider';

interface ServerDataProviderProps {
  accountId: string | null;
  children: ReactNode;
}

/** Provides the API client and one account's query cache. Key it by accountId. */
export default function ServerDataProvider({ accountId, children }: ServerDataProviderProps) {
  const { apiUrl } = useServices();
  const [apiClient] = useState(() =>
    createApiClient({
      apiUrl,
      getToken: () => useSessionStore.getState().token,
      onUnauthorized: () => endSession('expired'),
      onSuspended: () => setSessionSuspended(true),
    }),
  );
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(accountId));

  return (
    <ApiClientContext value={apiClient}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SocketProvider>{children}</SocketProvider>
      </PersistQueryClientProvider>
    </ApiClientContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Automatic retries would multiply the timeout before the user sees Retry.
      queries: { retry: false, staleTime: 15_000 },
      // The default mode would queue a payment while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  });
}
