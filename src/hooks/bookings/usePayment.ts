import { useEffect, useRef, useState } from 'react';

import { invalidateBooking, refetchBooking } from './bookingQueries';
import { takeCheckoutUrl } from './checkoutUrlCache';

import { useAdapters } from '@/adapters/Adapters';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { type Booking, startCheckout } from '@/services/bookingService';
import { playSuccessHaptic } from '@/utils/haptics';
import { MINUTE_MS } from '@/utils/time';

const POLL_INTERVAL_MS = 5_000;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;

type CheckPhase = 'idle' | 'polling' | 'timedOut';

export type Payment = ReturnType<typeof usePayment>;

/** Opens the checkout of `booking` and, once the driver is back, polls for the result. */
export function usePayment(booking: Booking) {
  const { checkout } = useAdapters();
  const [phase, setPhase] = useState<CheckPhase>('idle');
  const isPending = booking.status === 'awaitingPayment' && booking.paymentStatus === 'pending';
  const isChecking = isPending && phase === 'polling';

  function checkPayment() {
    setPhase('polling');
    invalidateBooking(booking.id);
  }

  const mutation = useApiMutation({
    mutationFn: async () => {
      setPhase('idle');
      const checkoutUrl = takeCheckoutUrl(booking.id) ?? (await startCheckout(booking.id));
      // Replaces the status of an earlier, failed attempt while the browser covers the screen.
      invalidateBooking(booking.id);
      await checkout.openCheckout(checkoutUrl);
    },
    onSuccess: checkPayment,
    onError: () => invalidateBooking(booking.id),
  });

  useEffect(() => {
    if (!isChecking) {
      return;
    }
    const pollTimer = setInterval(() => refetchBooking(booking.id), POLL_INTERVAL_MS);
    const timeoutTimer = setTimeout(() => setPhase('timedOut'), POLL_TIMEOUT_MS);
    return () => {
      clearInterval(pollTimer);
      clearTimeout(timeoutTimer);
    };
  }, [isChecking, booking.id]);

  usePaidHaptic(booking);

  return {
    openCheckout: () => mutation.mutate(),
    checkPayment,
    isOpening: mutation.isPending,
    isChecking,
    isUnconfirmed: isPending && phase === 'timedOut',
    refusal: mutation.refusal,
  };
}

function usePaidHaptic({ paymentId }: Booking): void {
  const initialPaymentId = useRef(paymentId);

  useEffect(() => {
    if (paymentId !== initialPaymentId.current) {
      playSuccessHaptic();
    }
  }, [paymentId]);
}
