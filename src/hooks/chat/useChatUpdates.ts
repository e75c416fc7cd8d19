import { useQueryClient } from '@tanstack/react-query';

import { chatKeys } from './chatKeys';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';
import { addHiddenMessageId, addLiveMessage } from '@/stores/liveMessageStore';

/** Keep messages, the thread list and the tab badge current for the whole session. */
export function useChatUpdates(): void {
  const queryClient = useQueryClient();

  function refetch(queryKey: string[]) {
    void queryClient.invalidateQueries({ queryKey });
  }

  useSocketEvent('message:new', (message) => {
    addLiveMessage(message);
    refetch(chatKeys.list);
    refetch(chatKeys.unreadCount);
  });
  useSocketEvent('message:hidden', ({ messageId }) => {
    addHiddenMessageId(messageId);
    refetch(chatKeys.list);
  });
  useSocketEvent('threads:changed', () => refetch(chatKeys.threads));
  useSocketEvent('booking:updated', () => refetch(chatKeys.details));
}
