import { useMemo } from 'react';

import { useNow } from '@/hooks/common/useNow';
import type { Interval, Schedule } from '@/utils/bookingPeriods';

const CLOCK_INTERVAL_MS = 15_000;

export function useSchedule(intervals: Interval[], timeZone: string): Schedule {
  const now = useNow(CLOCK_INTERVAL_MS);
  return useMemo(() => ({ intervals, timeZone, now }), [intervals, timeZone, now]);
}
