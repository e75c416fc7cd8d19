import { io, type Socket } from 'socket.io-client';

import type { Schemas } from './apiTypes';
import type { ChatClientEvents, ChatServerEvents } from './chatSocket';
import { buildServerUrl } from './httpClient';

import { endSession } from '@/stores/sessionStore';

export type ServerEvents = ChatServerEvents & {
  'booking:updated': (data: { bookingId: string }) => void;
  'space:updated': (data: { spaceId: string }) => void;
};

export type AppSocket = Socket<ServerEvents, ChatClientEvents>;

const SESSION_ERROR_CODES = ['invalid_token', 'account_deleted', 'account_suspended'];
// Socket.IO notices a connection that closes during its handshake only at this timeout.
const CONNECT_TIMEOUT_MS = 8000;
const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** Open a socket that reconnects until `close()` is called or the server refuses `token`. */
export function openSocket(token: string): { socket: AppSocket; close: () => void } {
  const socket: AppSocket = io(buildServerUrl('/'), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: INITIAL_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a network failure, but not a disconnection or a refusal by the server.
  function scheduleReconnect() {
    if (!socket.active) {
      const jitter = 0.5 + Math.random() / 2;
      reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs * jitter);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  });
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', ({ data }: Error & { data?: Schemas['Error'] }) => {
    if (data && SESSION_ERROR_CODES.includes(data.code)) {
      endSession({ code: data.code, details: data.details });
    } else {
      scheduleReconnect();
    }
  });

  function close() {
    socket.disconnect();
    clearTimeout(reconnectTimer);
  }

  return { socket, close };
}
