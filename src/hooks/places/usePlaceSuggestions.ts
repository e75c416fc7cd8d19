import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { searchPlaces } from '@/services/placeService';
import type { Coordinates } from '@/utils/geography';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

export const MAX_PLACE_QUERY_LENGTH = 100;
const DEBOUNCE_DELAY_MS = 150;

/** Suggest places for `text`, preferring those near `origin`. The last result stays while typing. */
export function usePlaceSuggestions(text: string, origin?: Coordinates) {
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const parameters = { q: query, lat: origin?.lat, lon: origin?.lon };

  return useQuery({
    queryKey: ['places', 'suggestions', parameters],
    queryFn: ({ signal }) => searchPlaces(parameters, signal),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    staleTime: HOUR_MS,
    gcTime: 5 * MINUTE_MS,
  });
}
