import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { openSocket } from '@/services/socket';
import { useSessionStore } from '@/stores/sessionStore';
import { useSocketStore } from '@/stores/socketStore';

/** Keep one socket open for the session, and refetch all queries after each outage. */
export function useSocketConnection(): void {
  const token = useSessionStore((state) => state.session?.token);
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!token) {
      return;
    }
    const { socket, close } = openSocket(token);
    let hasHadOutage = false;

    function recordOutage() {
      hasHadOutage = true;
      useSocketStore.setState({ isConnected: false });
    }

    socket.on('disconnect', recordOutage);
    socket.on('connect_error', recordOutage);
    socket.on('connect', () => {
      useSocketStore.setState({ isConnected: true });
      // The server does not replay the events of an outage.
      if (hasHadOutage) {
        void queryClient.invalidateQueries();
      }
    });
    useSocketStore.setState({ socket });

    return () => {
      close();
      useSocketStore.setState({ socket: null, isConnected: false });
    };
  }, [token, queryClient]);
}
