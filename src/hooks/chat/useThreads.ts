import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { chatKeys } from './chatKeys';

import { cursorPagination } from '@/hooks/common/pagination';
import { fetchThread, fetchThreads } from '@/services/chatService';

export function useThreads() {
  return useInfiniteQuery({
    queryKey: chatKeys.list,
    queryFn: ({ pageParam, signal }) => fetchThreads(pageParam, signal),
    ...cursorPagination,
  });
}

export function useThread(threadId: string) {
  return useQuery({
    queryKey: chatKeys.detail(threadId),
    queryFn: ({ signal }) => fetchThread(threadId, signal),
  });
}
