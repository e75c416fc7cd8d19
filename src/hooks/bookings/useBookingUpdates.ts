import { invalidateAllBookings } from './bookingQueries';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';

export function useBookingUpdates(): void {
  // One event stands for every day of a series and every booking of a chain.
  useSocketEvent('booking:updated', invalidateAllBookings);
}
