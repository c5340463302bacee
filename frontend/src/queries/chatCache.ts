import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { MessagePage, MessageResponse } from '../api/generated';

export type MessageHistory = InfiniteData<MessagePage, number | null>;

export const chatKeys = {
  all: ['chat'] as const,
  overview: ['chat', 'overview'] as const,
  threads: ['chat', 'overview', 'threads'] as const,
  unreadCount: ['chat', 'overview', 'unreadCount'] as const,
  blockedUsers: ['chat', 'blockedUsers'] as const,
  details: ['chat', 'detail'] as const,
  detail: (peerId: string) => ['chat', 'detail', peerId] as const,
  histories: ['chat', 'history'] as const,
  history: (peerId: string) => ['chat', 'history', peerId] as const,
};

/** Adds message to the cached history of its thread, or replaces its earlier version. */
export function cacheMessage(queryClient: QueryClient, peerId: string, message: MessageResponse) {
  updateHistory(queryClient, peerId, ({ items, nextBeforeSequence }, beforeSequence) => {
    const otherItems = items.filter((item) => item.id !== message.id);
    // The acknowledgement of a pending message can arrive after the event with its verdict.
    if (message.state === 'pending' && otherItems.length < items.length) {
      return items;
    }
    const isInPage =
      message.sequence >= (nextBeforeSequence ?? 0) && message.sequence < beforeSequence;
    return isInPage
      ? [message, ...otherItems].sort((first, second) => second.sequence - first.sequence)
      : otherItems;
  });
}

export function removeCachedMessage(queryClient: QueryClient, peerId: string, messageId: string) {
  updateHistory(queryClient, peerId, ({ items }) => items.filter((item) => item.id !== messageId));
}

/** Keeps only the newest page of the thread with peerId, because a refetch loads every page. */
export function trimHistory(queryClient: QueryClient, peerId: string) {
  queryClient.setQueryData<MessageHistory>(chatKeys.history(peerId), (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}

function updateHistory(
  queryClient: QueryClient,
  peerId: string,
  updateItems: (page: MessagePage, beforeSequence: number) => MessageResponse[],
) {
  const queryKey = chatKeys.history(peerId);
  // A response that is already on its way predates this update and would overwrite it.
  if (queryClient.isFetching({ queryKey })) {
    queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
  queryClient.setQueryData<MessageHistory>(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page, data.pageParams[index] ?? Infinity),
        })),
      },
  );
}
