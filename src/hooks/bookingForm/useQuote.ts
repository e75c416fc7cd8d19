import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getAvailabilityKey } from './useAvailability';

import { getSpaceKey } from '@/hooks/space/useSpace';
import { fetchQuote } from '@/services/spaceService';
import { getRefetchDelay } from '@/utils/bookingDeadlines';
import type { Period, PeriodProblem } from '@/utils/bookingPeriods';

/** The server's price for `period`. While it loads, the previous period's quote is the placeholder. */
export function useQuote(spaceId: string, period: Period, problem: PeriodProblem | null) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [...getSpaceKey(spaceId), 'quote', period],
    queryFn: ({ signal }) => fetchQuote(spaceId, period, signal),
    enabled: !problem || problem.code === 'time_unavailable',
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => getRefetchDelay([state.data?.freeCancellationDeadline ?? null]),
    gcTime: 0,
  });

  // A quote that contradicts the loaded intervals means that a booking was made or released since.
  const isAvailable =
    query.isEnabled && !query.isPlaceholderData ? query.data?.isAvailable : undefined;
  const areIntervalsStale = isAvailable === (problem !== null);
  useEffect(() => {
    if (areIntervalsStale) {
      void queryClient.invalidateQueries({ queryKey: getAvailabilityKey(spaceId) });
    }
  }, [areIntervalsStale, queryClient, spaceId]);

  return query;
}
