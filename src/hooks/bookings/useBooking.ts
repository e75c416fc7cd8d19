import { useQuery } from '@tanstack/react-query';

import { bookingKeys } from './bookingQueries';

import { type Booking, fetchBooking } from '@/services/bookingService';
import { getRefetchDelay, getStatusDeadline, hasParkingPass } from '@/utils/bookingDeadlines';

function listDeadlines(booking: Booking): (string | null)[] {
  const losesAccess = booking.viewerRole === 'driver' && booking.accessInfo !== null;
  return [
    getStatusDeadline(booking),
    hasParkingPass(booking) ? booking.combinedEnd : null,
    booking.freeCancellationDeadline,
    losesAccess ? booking.accessDeadline : null,
  ];
}

/** One booking of either party. It reloads whenever one of its deadlines passes. */
export function useBooking(bookingId: string) {
  return useQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: ({ signal }) => fetchBooking(bookingId, signal),
    refetchInterval: ({ state }) => getRefetchDelay(state.data ? listDeadlines(state.data) : []),
  });
}
