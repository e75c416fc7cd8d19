import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { cursorPagination } from '@/hooks/common/pagination';
import { fetchOwnerRequests, fetchRequestSummary } from '@/services/ownerBookingService';
import { getRefetchDelay } from '@/utils/bookingDeadlines';

/** The open requests, most urgent first. Without `spaceId`, those of all the owner's spaces. */
export function useOwnerRequests(spaceId: string | undefined) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...bookingKeys.lists, 'ownerRequests', spaceId],
    queryFn: ({ pageParam, signal }) => fetchOwnerRequests({ spaceId, cursor: pageParam }, signal),
    refetchInterval: ({ state }) =>
      getRefetchDelay([state.data?.pages[0]?.results[0]?.answerDeadline ?? null]),
  });
}

export function useRequestSummary() {
  return useQuery({
    queryKey: [...bookingKeys.lists, 'requestSummary'],
    queryFn: ({ signal }) => fetchRequestSummary(signal),
    refetchInterval: ({ state }) => getRefetchDelay([state.data?.earliestDeadline ?? null]),
  });
}
