import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useSearchParameters } from './useSearchParameters';

import { searchSpaces } from '@/services/searchService';
import { useSearchStore } from '@/stores/searchStore';
import type { Coordinates } from '@/utils/geography';
import { MINUTE_MS } from '@/utils/time';

export function useSearchResults(origin: Coordinates | undefined) {
  const searchParameters = useSearchParameters();
  const sort = useSearchStore((state) => state.sortOrder);
  const parameters = searchParameters && { ...searchParameters, ...origin, sort };

  return useQuery({
    queryKey: ['search', 'results', parameters],
    queryFn: parameters ? ({ signal }) => searchSpaces(parameters, signal) : skipToken,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: MINUTE_MS,
  });
}
