import { invalidateBooking, storeBooking } from './bookingQueries';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import { cancelBooking, type Cancellation } from '@/services/bookingService';

/** Cancels as the driver or the owner. A refusal reloads the booking, whose terms have changed. */
export function useCancelBooking(bookingId: string) {
  return useApiMutation({
    mutationFn: (cancellation: Cancellation) => cancelBooking(bookingId, cancellation),
    onSuccess: storeBooking,
    onError: () => invalidateBooking(bookingId),
  });
}
