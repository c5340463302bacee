import { type ReactNode, useEffect, useState } from 'react';

import { createSocket, openSocket } from '../api/socket';
import { SocketContext } from '../api/socketContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../services/context';
import {
  endSession,
  setSessionSuspended,
  useIsSignedIn,
  useSessionStore,
} from '../store/sessionStore';

/** Provides one socket, which is open while the user is signed in and the phone is online. */
export default function SocketProvider({ children }: { children: ReactNode }) {
  const { apiUrl } = useServices();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const [socket] = useState(() =>
    createSocket({
      apiUrl,
      getToken: () => useSessionStore.getState().token,
      onRefused: (error) =>
        error.code === 'account_suspended' ? setSessionSuspended(true) : endSession('expired'),
    }),
  );

  useEffect(() => {
    if (isSignedIn && isOnline) {
      return openSocket(socket);
    }
  }, [isOnline, isSignedIn, socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
