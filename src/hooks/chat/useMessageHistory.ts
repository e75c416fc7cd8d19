import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { chatKeys } from './chatKeys';

import { cursorPagination } from '@/hooks/common/pagination';
import { fetchMessages, type Message } from '@/services/chatService';
import { useLiveMessageStore } from '@/stores/liveMessageStore';
import { appendLiveMessages, getLastSequence } from '@/utils/chat';
import { MINUTE_MS } from '@/utils/time';

const NO_MESSAGES: Message[] = [];
// Signed photo URLs expire after an hour.
const PHOTO_URL_RENEWAL_MS = 45 * MINUTE_MS;

export type MessageQuery = ReturnType<typeof useMessageQuery>;

function useMessageQuery(threadId: string) {
  return useInfiniteQuery({
    queryKey: chatKeys.messages(threadId),
    queryFn: ({ pageParam, signal }) => fetchMessages(threadId, pageParam, signal),
    ...cursorPagination,
    staleTime: 0,
    refetchInterval: PHOTO_URL_RENEWAL_MS,
  });
}

/** The loaded and live messages, oldest first. Refetches if one up to `serverSequence` is missing. */
export function useMessageHistory(threadId: string, serverSequence: number) {
  const query = useMessageQuery(threadId);
  const { data, refetch } = query;
  const liveMessages = useLiveMessageStore(
    (state) => state.messagesByThreadId[threadId] ?? NO_MESSAGES
  );
  const hiddenMessageIds = useLiveMessageStore((state) => state.hiddenMessageIds);

  const messages = useMemo(() => {
    const history = data?.pages.flatMap((page) => page.results).reverse();
    return (history ? appendLiveMessages(history, liveMessages) : NO_MESSAGES).map((message) =>
      hiddenMessageIds.includes(message.id) ? { ...message, hidden: true } : message
    );
  }, [data, liveMessages, hiddenMessageIds]);

  const expectedSequence = Math.max(serverSequence, getLastSequence(liveMessages));
  const hasGap = getLastSequence(messages) < expectedSequence;
  const canRefetch = query.isSuccess && query.fetchStatus === 'idle';

  useEffect(() => {
    if (hasGap && canRefetch) {
      void refetch();
    }
  }, [hasGap, canRefetch, refetch]);

  return { query, messages, hasGap };
}
