import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasErrorCode } from '../../api/errors';
import { QueryPlaceholder } from '../../components/QueryView';
import { colors } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { useListedPeer, useThreadQuery } from '../../queries/chat';
import ClosedThreadBar from './ClosedThreadBar';
import Composer from './Composer';
import MessageList from './MessageList';
import PinnedBooking from './PinnedBooking';
import ThreadHeader from './ThreadHeader';
import { useOutboxStore } from './useOutbox';

export default function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const peerId = route.params.userId;
  const insets = useSafeAreaInsets();
  const outboxStore = useOutboxStore();
  const inputRef = useRef<TextInput>(null);
  const listedPeer = useListedPeer(peerId);
  const threadQuery = useThreadQuery(peerId);
  const { data: thread, refetch } = threadQuery;

  // The pinned booking can be made, moved or cancelled on a screen above this one.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  function appendToDraft(text: string) {
    const { draftsByRecipientId, setDraft } = outboxStore.getState();
    setDraft(peerId, [draftsByRecipientId[peerId], text].filter(Boolean).join('\n'));
    inputRef.current?.focus();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the composer's bottom inset, so that no gap is left between them.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ThreadHeader peer={thread?.peer ?? listedPeer} />
      {hasErrorCode(threadQuery.error, 'not_found') ? (
        <QueryPlaceholder query={threadQuery} skeleton={null} />
      ) : (
        <>
          {thread?.booking && <PinnedBooking booking={thread.booking} />}
          <MessageList
            key={peerId}
            peerId={peerId}
            peerReadSequence={thread?.peerReadSequence ?? 0}
            onEdit={appendToDraft}
          />
          {thread && !thread.canSend ? (
            <ClosedThreadBar thread={thread} />
          ) : (
            <Composer recipientId={peerId} inputRef={inputRef} />
          )}
        </>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundBase },
});
