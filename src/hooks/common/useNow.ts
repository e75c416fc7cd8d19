import { useEffect, useState } from 'react';

import { getNow } from '@/utils/clock';

/** The current time, refreshed every `intervalMs`. Call it in the smallest component that shows it. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
