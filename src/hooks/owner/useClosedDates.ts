import { useQuery, useQueryClient } from '@tanstack/react-query';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import {
  changeClosedDates,
  type Closure,
  fetchClosedDates,
  fetchClosureConflicts,
} from '@/services/closedDateService';

const CLOSED_DATES_KEY = ['spaces', 'closedDates'];

/** The owner's published spaces with their closed dates: the one with `spaceId`, or else all. */
export function useClosedDates(spaceId: string | undefined) {
  return useQuery({
    queryKey: CLOSED_DATES_KEY,
    queryFn: ({ signal }) => fetchClosedDates(signal),
    select: (spaces) => spaces.filter(({ id }) => spaceId === undefined || id === spaceId),
  });
}

export function useClosureConflicts(closure: Closure) {
  return useQuery({
    queryKey: [...bookingKeys.lists, 'closureConflicts', closure],
    queryFn: ({ signal }) => fetchClosureConflicts(closure, signal),
    gcTime: 0,
  });
}

export function useChangeClosedDates() {
  const queryClient = useQueryClient();

  return useApiMutation({
    mutationFn: changeClosedDates,
    onSuccess: (spaces) => {
      queryClient.setQueryData(CLOSED_DATES_KEY, spaces);
      void queryClient.invalidateQueries({ queryKey: ['search'] });
    },
  });
}
