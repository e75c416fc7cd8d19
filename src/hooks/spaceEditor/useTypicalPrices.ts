import { skipToken, useQuery } from '@tanstack/react-query';

import { type ComparedSpace, fetchTypicalPrices } from '@/services/typicalPriceService';

export function useTypicalPrices(space: ComparedSpace | null) {
  return useQuery({
    queryKey: ['typicalPrices', space],
    queryFn: space ? ({ signal }) => fetchTypicalPrices(space, signal) : skipToken,
  });
}
