import { useProfile } from './useProfile';

import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useBlocks } from '@/hooks/safety/useBlocks';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

/** Pull to refresh for everything that the Profile tab shows. */
export function useProfileRefresh() {
  const queries = [useProfile(), useVehicles(), useBlocks()];

  return usePullToRefresh(async () => {
    const results = await Promise.all(queries.map((query) => query.refetch()));
    return { error: results.find(({ error }) => error)?.error ?? null };
  });
}
