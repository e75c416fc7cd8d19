import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';

import { invalidateAllBookings, storeBooking } from '@/hooks/bookings/bookingQueries';
import { storeCheckoutUrl } from '@/hooks/bookings/checkoutUrlCache';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { getSpaceKey } from '@/hooks/space/useSpace';
import { type Booking, type BookingInput, createBooking } from '@/services/bookingService';
import { hideToast } from '@/stores/toastStore';
import { isTransientError } from '@/utils/apiError';
import { playSuccessHaptic } from '@/utils/haptics';

export type BookingDraft = Omit<BookingInput, 'expectedTotal'>;

function getFingerprint(draft: BookingDraft): string {
  const { spaceId, start, end, plate, note, repeatDates, originalBookingId } = draft;
  return JSON.stringify([spaceId, start, end, plate, note, repeatDates, originalBookingId]);
}

/**
 * Equal drafts share one Idempotency-Key, so a double tap or a retry creates one booking.
 *
 * A refusal calls `refetchStaticQuote`, for a quote that ignores invalidation.
 */
export function useCreateBooking(draft: BookingDraft, refetchStaticQuote?: () => Promise<unknown>) {
  const queryClient = useQueryClient();
  const keysByFingerprint = useRef(new Map<string, string>());
  const fingerprint = getFingerprint(draft);

  const mutation = useApiMutation({
    mutationFn: (input: BookingInput) => {
      const key = keysByFingerprint.current.get(getFingerprint(input)) ?? randomUUID();
      keysByFingerprint.current.set(getFingerprint(input), key);
      return createBooking(input, key);
    },
    onSuccess: ({ checkoutUrl, ...booking }) => {
      playSuccessHaptic();
      storeBooking(booking);
      storeCheckoutUrl(booking.id, checkoutUrl);
    },
    onError: async (error) => {
      // A refusal means that the loaded price, availability, listing or booking may be out of date.
      if (!isTransientError(error)) {
        invalidateAllBookings();
        await Promise.all([
          queryClient.invalidateQueries({ queryKey: getSpaceKey(draft.spaceId) }),
          refetchStaticQuote?.(),
        ]);
      }
    },
  });

  // The retry toast would send a draft that the form no longer shows.
  useEffect(() => hideToast, [fingerprint]);

  const isDraftSent =
    mutation.variables !== undefined && getFingerprint(mutation.variables) === fingerprint;

  return {
    submitDraft: (expectedTotal: number, onSuccess: (booking: Booking) => void) =>
      mutation.mutate({ ...draft, expectedTotal }, { onSuccess }),
    isPending: mutation.isPending,
    refusal: isDraftSent ? mutation.refusal : null,
    /** Unlike `refusal`, it outlasts a change of the draft. */
    lastRefusal: mutation.refusal,
    /** The draft was sent and not refused, so the driver's own booking may now take its period. */
    mayBeCreated: isDraftSent && !mutation.refusal,
  };
}
