import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Spread into a useInfiniteQuery whose pageParam is the server's offset. */
export const offsetPagination = {
  initialPageParam: 0,
  getNextPageParam: <Page extends { nextOffset: number | null }>(page: Page) => page.nextOffset,
};

/** Returns the items of all pages. An item that moved between two pages appears once. */
export function listPageItems<Item extends { id: string }>(
  data: InfiniteData<{ items: Item[] }> | undefined,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Returns the options that start a detail query from the item in the cached list with listKey. */
export function getInitialDataFromList<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
) {
  const listState = queryClient.getQueryState<InfiniteData<{ items: Item[] }>>(listKey);
  return {
    initialData: () => listPageItems(listState?.data).find(({ id }) => id === itemId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  };
}
