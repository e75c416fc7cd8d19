import { useQuery } from '@tanstack/react-query';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { fetchOwnerBookings } from '@/services/ownerBookingService';
import { getRefetchDelay, getStatusDeadline } from '@/utils/bookingDeadlines';
import { getMonthWindow, groupBookingsByDate } from '@/utils/calendarDates';

/** The owner's bookings in `month`, by date. Without `spaceId`, those of all their spaces. */
export function useCalendarBookings(month: string, spaceId: string | undefined) {
  return useQuery({
    queryKey: [...bookingKeys.lists, 'ownerCalendar', month, spaceId],
    queryFn: ({ signal }) => fetchOwnerBookings({ ...getMonthWindow(month), spaceId }, signal),
    select: groupBookingsByDate,
    refetchInterval: ({ state }) => getRefetchDelay(state.data?.map(getStatusDeadline) ?? []),
  });
}
