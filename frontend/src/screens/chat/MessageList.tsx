import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import Column from '../../components/Column';
import { QueryPlaceholder, StaleDataBanner } from '../../components/QueryView';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useMessagesQuery } from '../../queries/chat';
import { listPageItems } from '../../queries/pagination';
import MessageMenuSheet from './MessageMenuSheet';
import MessageRow from './MessageRow';
import { buildThreadItems, isFirstOfDay, isLastOfGroup, type ThreadItem } from './threadItems';
import { useOutbox } from './useOutbox';
import { useReadReceipt } from './useReadReceipt';

/** An arriving message scrolls the list only if the user is this close to the newest one. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface MessageListProps {
  peerId: string;
  peerReadSequence: number;
  onEdit: (text: string) => void;
}

export default function MessageList({ peerId, peerReadSequence, onEdit }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const messagesQuery = useMessagesQuery(peerId);
  const entries = useOutbox((outbox) => outbox.entries);
  const [menuItem, setMenuItem] = useState<ThreadItem | null>(null);
  const messages = listPageItems(messagesQuery.data);
  const items = buildThreadItems({ peerId, peerReadSequence, messages, entries });
  const newestEntryId = items[0]?.entry?.clientId;

  useReadReceipt(peerId, messages.find((message) => message.senderId === peerId)?.sequence);

  useEffect(() => {
    if (newestEntryId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestEntryId]);

  function loadOlderMessages() {
    if (messagesQuery.hasNextPage && !messagesQuery.isFetching) {
      messagesQuery.fetchNextPage();
    }
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {messagesQuery.data ? (
          <StateView
            isCompact
            icon="chatbubbles-outline"
            title={t('chat.startTitle')}
            message={t('chat.startMessage')}
          />
        ) : (
          <QueryPlaceholder isCompact query={messagesQuery} skeleton={<BubblesSkeleton />} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      {(messagesQuery.data || messagesQuery.error) && <StaleDataBanner query={messagesQuery} />}
      <FlatList
        ref={listRef}
        inverted
        data={items}
        renderItem={({ item, index }) => (
          <MessageRow
            item={item}
            showsDay={isFirstOfDay(item, items[index + 1])}
            showsTime={isLastOfGroup(item, items[index - 1])}
            onOpenMenu={() => setMenuItem(item)}
            onEdit={onEdit}
          />
        )}
        ListFooterComponent={
          messagesQuery.isFetchingNextPage ? <ActivityIndicator style={styles.spinner} /> : null
        }
        initialNumToRender={20}
        onEndReached={loadOlderMessages}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuItem && <MessageMenuSheet item={menuItem} onClose={() => setMenuItem(null)} />}
    </>
  );
}

function BubblesSkeleton() {
  return (
    <Skeleton>
      {(['62%', '48%', '72%', '36%', '56%'] as const).map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={42} />
        </Column>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.extraLarge },
  content: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  spinner: { padding: spacing.medium },
});
