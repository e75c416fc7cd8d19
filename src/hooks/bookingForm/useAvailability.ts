import { useQuery } from '@tanstack/react-query';

import { getSpaceKey } from '@/hooks/space/useSpace';
import { fetchAvailability } from '@/services/spaceService';
import {
  type Interval,
  MAX_DURATION_MS,
  MAX_LEAD_TIME_MS,
  mergeIntervals,
  parsePeriod,
} from '@/utils/bookingPeriods';
import { getNow } from '@/utils/clock';
import { DAY_MS, HOUR_MS } from '@/utils/time';

// The server answers for at most 62 days at a time.
const WINDOW_MS = 60 * DAY_MS;
const WINDOW_COUNT = Math.ceil((MAX_LEAD_TIME_MS + MAX_DURATION_MS + DAY_MS) / WINDOW_MS);

async function fetchBookableIntervals(spaceId: string, signal: AbortSignal): Promise<Interval[]> {
  const firstStart = Math.floor(getNow() / HOUR_MS) * HOUR_MS - HOUR_MS;
  const requests = Array.from({ length: WINDOW_COUNT }, (_, index) => {
    const start = firstStart + index * WINDOW_MS;
    return fetchAvailability(spaceId, { start, end: start + WINDOW_MS }, signal);
  });
  const intervals = (await Promise.all(requests)).flat();
  return mergeIntervals(intervals.map((interval) => ({ ...interval, ...parsePeriod(interval) })));
}

export function getAvailabilityKey(spaceId: string) {
  return [...getSpaceKey(spaceId), 'availability'];
}

/** The free, taken and closed intervals of all the time that can be booked. */
export function useAvailability(spaceId: string) {
  return useQuery({
    queryKey: getAvailabilityKey(spaceId),
    queryFn: ({ signal }) => fetchBookableIntervals(spaceId, signal),
    // The form's initial period must not come from an earlier visit's intervals.
    gcTime: 0,
  });
}
