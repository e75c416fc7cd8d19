import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { AppSocket } from '@/services/socket';
import { useSocketStore } from '@/stores/socketStore';

/** The socket while it can send. The phone notices a lost network sooner than the socket does. */
export function useConnectedSocket(): AppSocket | null {
  const isOnline = useIsOnline();
  return useSocketStore(({ socket, isConnected }) => (isOnline && isConnected ? socket : null));
}
