import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import type { Socket } from 'socket.io-client';

import type { ServerEventPayloads } from './generated';

/** Events are lost while the socket is closed, so listeners refetch on `connect`. */
type SocketEvents = ServerEventPayloads & { connect: undefined };

export const SocketContext = createContext<Socket | null>(null);

export function useSocket(): Socket {
  const socket = use(SocketContext);
  if (!socket) {
    throw new Error('useSocket requires a SocketContext ancestor.');
  }
  return socket;
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );

  return useSyncExternalStore(subscribe, () => socket.connected);
}

/** Calls the latest listener for each event while the component is mounted. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  listener: (payload: SocketEvents[Name]) => void,
): void {
  const socket = useSocket();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = (payload: SocketEvents[Name]) => handleEvent(payload);
    socket.on<string>(name, forwardEvent);
    return () => {
      socket.off<string>(name, forwardEvent);
    };
  }, [name, socket]);
}
