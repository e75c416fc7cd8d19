import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchSpaces } from '@/services/searchService';
import type { IsoPeriod } from '@/utils/bookingPeriods';
import { type Coordinates, formatBoundingBox, getBoundsAround } from '@/utils/geography';
import { MINUTE_MS } from '@/utils/time';

const SEARCH_RADIUS_METERS = 3000;
const MAX_SPACE_COUNT = 10;

export type NearbySearch = { center: Coordinates; period: IsoPeriod; excludedSpaceId: string };

/** The spaces nearest to `center` that are free for the whole `period`. */
export function useNearbyFreeSpaces({ center, period, excludedSpaceId }: NearbySearch) {
  const bbox = formatBoundingBox(getBoundsAround(center, SEARCH_RADIUS_METERS));
  const parameters = {
    bbox,
    lat: center.lat,
    lon: center.lon,
    ...period,
    sort: 'distance',
  } as const;

  return useQuery({
    queryKey: ['search', 'results', parameters],
    queryFn: ({ signal }) => searchSpaces(parameters, signal),
    select: (spaces) => spaces.filter(({ id }) => id !== excludedSpaceId).slice(0, MAX_SPACE_COUNT),
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
  });
}
