import { createContext, use } from 'react';

import type { Client } from './generated/client';

export const ApiClientContext = createContext<Client | null>(null);

export function useApiClient(): Client {
  const client = use(ApiClientContext);
  if (!client) {
    throw new Error('useApiClient requires an ApiClientContext ancestor.');
  }
  return client;
}
