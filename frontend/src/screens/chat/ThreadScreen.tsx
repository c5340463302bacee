import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { QueryPlaceholder } from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/useKeyboard';
import type { RootScreenProps } from '../../navigation/types';
import { useThreadQuery } from '../../queries/chat';
import ClosedThreadBar from './ClosedThreadBar';
import Composer from './Composer';
import MessageList from './MessageList';
import PinnedBooking from './PinnedBooking';
import ThreadHeader from './ThreadHeader';
import { useOutboxStore } from './useOutbox';

export default function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const peerId = route.params.userId;
  const outboxStore = useOutboxStore();
  const inputRef = useRef<TextInput>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const threadQuery = useThreadQuery(peerId);
  const { data: thread, refetch } = threadQuery;
  const peer = thread?.peer ?? route.params.peer;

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
    <Screen>
      <ThreadHeader peer={peer} />
      {hasErrorCode(threadQuery.error, 'not_found') ? (
        <QueryPlaceholder query={threadQuery} skeleton={null} />
      ) : (
        <>
          {thread?.booking && !isKeyboardVisible && <PinnedBooking booking={thread.booking} />}
          <MessageList
            key={peerId}
            peerId={peerId}
            peerReadSequence={thread?.peerReadSequence ?? 0}
            onEdit={appendToDraft}
          />
          {thread && !thread.canSend ? (
            <ClosedThreadBar thread={thread} />
          ) : (
            <Composer recipientId={peerId} recipient={peer} inputRef={inputRef} />
          )}
        </>
      )}
    </Screen>
  );
}
