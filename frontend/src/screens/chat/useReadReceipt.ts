import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { emitEvent } from '../../api/socket';
import { useIsSocketConnected, useSocket } from '../../api/socketContext';

/** Marks the messages of peerId up to sequence as read, while the user can see the screen. */
export function useReadReceipt(peerId: string, sequence: number | undefined): void {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (sequence !== undefined && isConnected && isScreenFocused && isAppActive) {
      // A receipt that fails is sent again on the next connection.
      emitEvent(socket, 'thread:read', { peerId, sequence }).catch(() => {});
    }
  }, [isAppActive, isConnected, isScreenFocused, peerId, sequence, socket]);
}
