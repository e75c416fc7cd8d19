import { create } from 'zustand';

import type { AppSocket } from '@/services/socket';

type SocketState = { socket: AppSocket | null; isConnected: boolean };

/** The session's one socket. `useSocketConnection()` is its only writer. */
export const useSocketStore = create<SocketState>(() => ({ socket: null, isConnected: false }));
