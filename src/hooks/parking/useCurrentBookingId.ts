import type { BookingSummary } from '@/services/bookingService';
import { usePassStore } from '@/stores/passStore';
import { findPass, getChainId, listUnfinishedPasses } from '@/utils/passes';

/** The ID of the earliest booking in the chain of `booking` that has not ended at `now`. */
export function useCurrentBookingId(booking: BookingSummary, now: number): string {
  const passes = usePassStore((state) => state.passes);
  return findPass(listUnfinishedPasses(passes, now), getChainId(booking))?.id ?? booking.id;
}
