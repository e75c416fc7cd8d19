import { useEffect, useState } from 'react';

import { useMarkerStore } from '@/stores/markerStore';
import { updateFilters, useSearchStore } from '@/stores/searchStore';
import { getNow } from '@/utils/clock';
import { renewPeriod } from '@/utils/search/periodFilter';

const PERIOD_CHECK_INTERVAL_MS = 10_000;

function renewPeriodFilter(): void {
  const { period } = useSearchStore.getState().filters;
  const renewedPeriod = period && renewPeriod(period, getNow());
  if (renewedPeriod !== period) {
    updateFilters({ period: renewedPeriod });
  }
}

/** Load the last search from the phone, keep its period bookable, and return whether it has loaded. */
export function useSearchRestoration(): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void Promise.all([useSearchStore.persist.rehydrate(), useMarkerStore.persist.rehydrate()]).then(
      () => {
        renewPeriodFilter();
        setIsRestored(true);
      }
    );
    const timer = setInterval(renewPeriodFilter, PERIOD_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return isRestored;
}
