import { useQueryClient } from '@tanstack/react-query';

import type { MessageResponse } from '../../api/generated';
import { useSocketEvent } from '../../api/socketContext';
import { cacheMessage, chatKeys } from '../../queries/chatCache';
import { useSessionStore } from '../../store/sessionStore';
import { useOutboxSender } from './useOutboxSender';
import { useShowMessagePush } from './useShowMessagePush';

/** Sends the outbox and applies arriving chat events, whichever screen is open. */
export default function ChatListener() {
  const queryClient = useQueryClient();
  const accountId = useSessionStore((session) => session.accountId);
  const showMessagePush = useShowMessagePush();
  useOutboxSender();

  function applyMessage(message: MessageResponse) {
    const isOwn = message.senderId === accountId;
    cacheMessage(queryClient, isOwn ? message.recipientId : message.senderId, message);
    queryClient.invalidateQueries({ queryKey: isOwn ? chatKeys.threads : chatKeys.overview });
    if (!isOwn && message.kind !== 'removed') {
      showMessagePush(message);
    }
  }

  useSocketEvent('message:new', applyMessage);
  useSocketEvent('message:blocked', applyMessage);
  useSocketEvent('thread:read', ({ readerId }) =>
    queryClient.invalidateQueries({
      queryKey: readerId === accountId ? chatKeys.overview : chatKeys.detail(readerId),
    }),
  );
  useSocketEvent('offer:changed', ({ peerId }) => {
    queryClient.invalidateQueries({ queryKey: chatKeys.history(peerId) });
    queryClient.invalidateQueries({ queryKey: chatKeys.detail(peerId) });
  });
  useSocketEvent('connect', () => queryClient.invalidateQueries({ queryKey: chatKeys.all }));

  return null;
}
