import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { listPageItems } from '../queries/pagination';
import { QueryPlaceholder, StaleDataBanner } from './QueryView';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  /** previousItem lets a row start a section. */
  renderItem: (item: Item, previousItem: Item | undefined, index: number) => ReactNode;
  skeleton: ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, and stays usable in every state. */
  header?: ReactElement;
  gap?: number;
  /** Replaces the refetch on pull to refresh, for a header that has queries of its own. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of a paginated query, with every state and pull to refresh. */
export default function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  empty,
  header,
  gap = spacing.small,
  onRefresh = query.refetch,
}: PagedListProps<Item>) {
  const items = listPageItems(query.data);
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.small;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      {query.data && <StaleDataBanner query={query} />}
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: gap }}>{renderItem(item, items[index - 1], index)}</View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          query.data ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />
        }
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator style={styles.spinner} /> : null
        }
        onEndReached={loadNextPage}
        refreshControl={refreshControl}
        // New items belong at the top, where the user should see them.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.medium, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.medium },
});
