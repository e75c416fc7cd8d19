import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markThreadRead, type Message } from '@/services/chatService';
import { useSessionStore } from '@/stores/sessionStore';

/** Mark the thread as read up to `visibleMessage`. The server's event then updates the badges. */
export function useReadMark(threadId: string, visibleMessage: Message | undefined): void {
  const userId = useSessionStore((state) => state.session?.userId);
  const { mutate } = useMutation({
    mutationFn: (sequence: number) => markThreadRead(threadId, sequence),
    retry: 2,
  });
  // Sending a message already marks everything before it as read.
  const sequence = visibleMessage?.senderId === userId ? undefined : visibleMessage?.sequence;

  useEffect(() => {
    if (sequence !== undefined) {
      mutate(sequence);
    }
  }, [sequence, mutate]);
}
