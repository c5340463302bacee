import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** The first key segments of the queries that a user needs at a venue without a connection. */
const PRIORITY_KEY_ROOTS: unknown[] = ['account', 'bookings', 'tickets'];

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/**
 * Returns client with as many queries as fit in maxLength characters of JSON: priority queries
 * first, then the most recently updated.
 */
export function limitCacheSize(client: PersistedClient, maxLength: number): PersistedClient {
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of [...client.clientState.queries].sort(compareQueries)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= maxLength) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return { ...client, clientState: { ...client.clientState, queries } };
}

function compareQueries(first: PersistedQuery, second: PersistedQuery): number {
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriority({ queryKey }: PersistedQuery): number {
  return PRIORITY_KEY_ROOTS.includes(queryKey[0]) ? 1 : 0;
}
