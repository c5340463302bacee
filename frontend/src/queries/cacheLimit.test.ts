import { dehydrate, QueryClient } from '@tanstack/react-query';

import { limitCacheSize } from './cacheLimit';

const MAX_LENGTH = 25_000;

/** Caches text of each length under its key, oldest first, and returns the keys that are kept. */
function listKeptKeys(lengthsByKey: Record<string, number>) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(lengthsByKey).forEach(([key, length], index) =>
    queryClient.setQueryData([key], 'x'.repeat(length), { updatedAt: index }),
  );
  const client = { timestamp: 0, buster: '', clientState: dehydrate(queryClient) };
  return limitCacheSize(client, MAX_LENGTH).clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('the least recently updated query is dropped first', () => {
  const keys = listKeptKeys({ events: 10_000, chat: 10_000, providers: 10_000 });

  expect(keys).toEqual(['providers', 'chat']);
});

test('tickets and bookings are kept before newer queries', () => {
  const keys = listKeptKeys({ tickets: 10_000, bookings: 10_000, providers: 10_000 });

  expect(keys).toEqual(['bookings', 'tickets']);
});

test('a query that exceeds the limit displaces no other', () => {
  expect(listKeptKeys({ events: 10_000, chat: 30_000 })).toEqual(['events']);
});
