import { useInfiniteQuery } from '@tanstack/react-query';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { chatKeys } from '@/hooks/chat/chatKeys';
import { cursorPagination } from '@/hooks/common/pagination';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { queryClient } from '@/services/queryClient';
import { blockUser, fetchBlocks, unblockUser } from '@/services/safetyService';

const BLOCKS_KEY = ['blocks'];

/** Resolves once the queries that hold an Unblock button are current. */
async function invalidateAffectedQueries(): Promise<void> {
  for (const queryKey of [bookingKeys.all, ['search'], ['space']]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  await Promise.all(
    [BLOCKS_KEY, chatKeys.threads].map((queryKey) => queryClient.invalidateQueries({ queryKey }))
  );
}

export function useBlocks() {
  return useInfiniteQuery({
    queryKey: BLOCKS_KEY,
    queryFn: ({ pageParam, signal }) => fetchBlocks(pageParam, signal),
    ...cursorPagination,
  });
}

export function useBlockUser() {
  return useApiMutation({
    mutationFn: blockUser,
    onSuccess: () => void invalidateAffectedQueries(),
  });
}

export function useUnblockUser() {
  return useApiMutation({ mutationFn: unblockUser, onSuccess: invalidateAffectedQueries });
}
