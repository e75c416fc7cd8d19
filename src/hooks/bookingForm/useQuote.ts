import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getAvailabilityKey } from './useAvailability';

import { getSpaceKey } from '@/hooks/space/useSpace';
import { fetchQuote } from '@/services/spaceService';
import { getRefetchDelay } from '@/utils/bookingDeadlines';
import {
  getInitialPeriod,
  type Interval,
  type IsoPeriod,
  type Period,
  type PeriodProblem,
} from '@/utils/bookingPeriods';
import { getNow } from '@/utils/clock';

const ALWAYS_FREE: Interval[] = [{ state: 'free', start: 0, end: Infinity }];

function buildQuoteOptions(spaceId: string, period: Period) {
  return queryOptions({
    queryKey: [...getSpaceKey(spaceId), 'quote', period],
    queryFn: ({ signal }) => fetchQuote(spaceId, period, signal),
    gcTime: 0,
  });
}

/** While the availability loads, request the price of the period that a free space starts with. */
export function usePrefetchQuote(spaceId: string, searchedPeriod: IsoPeriod | undefined): void {
  const [period] = useState(() =>
    getInitialPeriod({ intervals: ALWAYS_FREE, timeZone: 'UTC', now: getNow() }, searchedPeriod)
  );
  // Unlike prefetchQuery(), an observer keeps the quote in the cache until the form mounts.
  useQuery({
    ...buildQuoteOptions(spaceId, period),
    enabled: ({ state }) => state.data === undefined,
    notifyOnChangeProps: [],
  });
}

/** The server's price for `period`. While it loads, the previous period's quote is the placeholder. */
export function useQuote(spaceId: string, period: Period, problem: PeriodProblem | null) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...buildQuoteOptions(spaceId, period),
    enabled: !problem || problem.code === 'time_unavailable',
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => getRefetchDelay([state.data?.freeCancellationDeadline ?? null]),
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
