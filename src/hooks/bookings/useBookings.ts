import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { bookingKeys } from './bookingQueries';

import { cursorPagination } from '@/hooks/common/pagination';
import { type BookingGroup, fetchBookingCounts, fetchBookings } from '@/services/bookingService';
import { getRefetchDelay, getStatusDeadline } from '@/utils/bookingDeadlines';

/** The driver's bookings in `group`. The list reloads when a deadline of one of them passes. */
export function useBookings(group: BookingGroup) {
  return useInfiniteQuery({
    queryKey: bookingKeys.group(group),
    queryFn: ({ pageParam, signal }) => fetchBookings({ group, cursor: pageParam }, signal),
    ...cursorPagination,
    refetchInterval: ({ state }) =>
      getRefetchDelay(
        state.data?.pages.flatMap((page) => page.results.map(getStatusDeadline)) ?? []
      ),
    // Past bookings grow without a limit and are not needed offline.
    meta: { isPersisted: group !== 'past' },
  });
}

export function useBookingCounts() {
  return useQuery({
    queryKey: bookingKeys.counts,
    queryFn: ({ signal }) => fetchBookingCounts(signal),
    meta: { isPersisted: true },
  });
}
