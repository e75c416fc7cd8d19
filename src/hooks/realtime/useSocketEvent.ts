import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import type { ServerEvents } from '@/services/socket';
import { useSocketStore } from '@/stores/socketStore';

/** Call the latest `listener` with the data of each `event` while the component is mounted. */
export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (data: Parameters<ServerEvents[Event]>[0]) => void
): void {
  // Socket.IO's listener types do not resolve for a generic event name.
  const socket: Socket | null = useSocketStore((state) => state.socket);
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    socket?.on<string>(event, handleEvent);
    return () => {
      socket?.off<string>(event, handleEvent);
    };
  }, [socket, event]);
}
