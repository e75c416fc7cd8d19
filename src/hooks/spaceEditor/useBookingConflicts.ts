import { useQuery } from '@tanstack/react-query';

import { findBookingConflicts } from '@/services/ownedSpaceService';
import type { AvailabilityRule } from '@/utils/spaceEditor/availability';

/** The unfinished bookings outside `availability`. No rules gives the conflicts of a pause. */
export function useBookingConflicts(spaceId: string, availability: AvailabilityRule[] = []) {
  return useQuery({
    queryKey: ['bookingConflicts', spaceId, availability],
    queryFn: ({ signal }) => findBookingConflicts(spaceId, availability, signal),
    staleTime: 0,
    gcTime: 0,
  });
}
