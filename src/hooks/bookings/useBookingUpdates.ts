import { invalidateBooking } from './bookingQueries';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';

export function useBookingUpdates(): void {
  useSocketEvent('booking:updated', ({ bookingId }) => invalidateBooking(bookingId));
}
