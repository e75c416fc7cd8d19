import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchSpaceCard } from '@/services/searchService';
import { useSearchStore } from '@/stores/searchStore';
import { serializePeriod } from '@/utils/bookingPeriods';
import type { Coordinates } from '@/utils/geography';
import { MINUTE_MS } from '@/utils/time';

export function useSpaceCard(spaceId: string, origin: Coordinates | undefined) {
  const period = useSearchStore((state) => state.filters.period);
  const parameters = { ...(period && serializePeriod(period)), ...origin };

  return useQuery({
    queryKey: ['search', 'card', spaceId, parameters],
    queryFn: ({ signal }) => fetchSpaceCard(spaceId, parameters, signal),
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
  });
}
