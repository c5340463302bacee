import axios, { HttpStatusCode } from 'axios';

import { convertAxiosError } from './errors';
import { type Client, createClient } from './generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
  onSuspended?: () => void;
}

/** Returns a client whose calls reject with an ApiError. */
export function createApiClient({
  apiUrl,
  getToken,
  onUnauthorized,
  onSuspended,
}: ApiClientOptions): Client {
  const client = createClient({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    throwOnError: true,
    auth: () => getToken() ?? undefined,
  });

  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) {
      throw error;
    }
    // A late refusal of an earlier session's token must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.status === HttpStatusCode.Unauthorized && usedCurrentToken) {
      onUnauthorized();
    }
    const apiError = convertAxiosError(error);
    if (apiError.code === 'account_suspended' && usedCurrentToken) {
      onSuspended?.();
    }
    throw apiError;
  });
  return client;
}
