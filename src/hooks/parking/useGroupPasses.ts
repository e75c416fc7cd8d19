import { useNow } from '@/hooks/common/useNow';
import type { BookingGroup } from '@/services/bookingService';
import type { Pass } from '@/services/passService';
import { usePassStore } from '@/stores/passStore';
import { getPassStatus, listUnfinishedPasses } from '@/utils/passes';
import { MINUTE_MS } from '@/utils/time';

const STATUSES_BY_GROUP = { upcoming: 'paid', active: 'active', past: 'completed' } as const;

/** The stored passes that belong in `group` of the Bookings tab. */
export function useGroupPasses(group: BookingGroup): Pass[] {
  const now = useNow(MINUTE_MS);
  const passes = usePassStore((state) => state.passes);

  return listUnfinishedPasses(passes, now)
    .map((pass) => ({ ...pass, status: getPassStatus(pass, now) }) as const)
    .filter(({ status }) => status === STATUSES_BY_GROUP[group]);
}
