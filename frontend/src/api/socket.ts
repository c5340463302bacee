import { io, type Socket } from 'socket.io-client';

import { REQUEST_TIMEOUT_MS } from './client';
import { ApiError } from './errors';
import type { ClientEventPayloads, ClientEventResults, ErrorResponse } from './generated';

const REFUSAL_RETRY_DELAY_MS = 5_000;

interface SocketOptions {
  apiUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the token or the account. The socket then stays closed. */
  onRefused: (error: ApiError) => void;
}

type ConnectError = Error & { data?: ErrorResponse };
type Acknowledgement<Result> = { data: Result } | { error: ErrorResponse };

/** Returns a closed socket. Once opened, it reconnects by itself after a network failure. */
export function createSocket({ apiUrl, getToken, onRefused }: SocketOptions): Socket {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: (sendCredentials) => sendCredentials({ token: getToken() }),
  });

  socket.on('connect_error', (error: ConnectError) => {
    if (error.data) {
      onRefused(new ApiError(error.data.code, error.data.context));
    }
  });
  socket.on('disconnect', (reason) => {
    // A disconnection carries no cause. The refusal of the next connection does.
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });
  return socket;
}

/** Connects socket, and returns the function that closes it. */
export function openSocket(socket: Socket): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO never retries a refusal, but one without a code is a temporary server failure.
  function retryTemporaryRefusal(error: ConnectError) {
    if (!error.data && !socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  }

  socket.on('connect_error', retryTemporaryRefusal).connect();
  return () => {
    clearTimeout(retryTimer);
    socket.off('connect_error', retryTemporaryRefusal).disconnect();
  };
}

/** Resolves to the server's acknowledgement, or rejects with an ApiError. It never buffers. */
export async function emitEvent<Name extends keyof ClientEventPayloads & string>(
  socket: Socket,
  name: Name,
  payload: ClientEventPayloads[Name],
): Promise<ClientEventResults[Name]> {
  if (!socket.connected) {
    throw new ApiError('offline');
  }
  const acknowledgement: Acknowledgement<ClientEventResults[Name]> = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => {
      throw new ApiError(socket.connected ? 'timeout' : 'offline');
    });
  if ('error' in acknowledgement) {
    throw new ApiError(acknowledgement.error.code, acknowledgement.error.context);
  }
  return acknowledgement.data;
}
