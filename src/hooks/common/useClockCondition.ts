import { useCallback, useSyncExternalStore } from 'react';

import { getNow } from '@/utils/clock';

/** Evaluate `predicate` every `intervalMs`, and re-render only when its result changes. */
export function useClockCondition(
  predicate: (now: number) => boolean,
  intervalMs: number
): boolean {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs]
  );

  return useSyncExternalStore(subscribeToClock, () => predicate(getNow()));
}
