import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';

import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { invalidateSpaces } from '@/hooks/spaceEditor/useOwnedSpaces';

/** Pull to refresh for spaces, requests, calendar and earnings. The spinner follows `mainQuery`. */
export function useOwnerRefresh(mainQuery: Pick<UseQueryResult, 'refetch'>) {
  const queryClient = useQueryClient();

  return usePullToRefresh(() => {
    void invalidateSpaces();
    void queryClient.invalidateQueries({ queryKey: bookingKeys.lists });
    return mainQuery.refetch({ cancelRefetch: false });
  });
}
