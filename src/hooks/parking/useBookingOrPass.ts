import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PASSES_KEY } from './usePassDownload';

import { useBooking } from '@/hooks/bookings/useBooking';
import { useClockCondition } from '@/hooks/common/useClockCondition';
import { eraseBookingPasses, usePassStore } from '@/stores/passStore';
import { findPass, hasAccessEnded } from '@/utils/passes';

const CLOCK_INTERVAL_MS = 10_000;

/** The server's booking, and the stored pass that stands in while the booking is unavailable. */
export function useBookingOrPass(bookingId: string) {
  const queryClient = useQueryClient();
  const query = useBooking(bookingId);
  const pass = usePassStore(({ passes }) => findPass(passes, bookingId));
  const booking = query.data;
  const hasAccess = booking?.viewerRole === 'driver' && booking.accessInfo !== null;
  const isPassMissing = hasAccess && !pass;
  const isCancelled = booking?.status === 'cancelled';

  // Polling can learn of a payment that the socket has not announced.
  useEffect(() => {
    if (isPassMissing) {
      void queryClient.invalidateQueries({ queryKey: PASSES_KEY });
    }
  }, [isPassMissing, queryClient]);

  useEffect(() => {
    if (isCancelled) {
      eraseBookingPasses(bookingId);
    }
  }, [isCancelled, bookingId]);

  const isOutdated = useClockCondition(
    (now) => hasAccess && hasAccessEnded(booking, now),
    CLOCK_INTERVAL_MS
  );
  return { query, pass, booking: isOutdated ? undefined : booking };
}
