import type { Booking, BookingGroup } from '@/services/bookingService';
import { queryClient } from '@/services/queryClient';

export const bookingKeys = {
  all: ['bookings'] as const,
  /** The prefix of every query that lists or counts bookings. */
  lists: ['bookings', 'lists'] as const,
  group: (group: BookingGroup) => [...bookingKeys.lists, group] as const,
  counts: ['bookings', 'lists', 'counts'] as const,
  detail: (bookingId: string) => [...bookingKeys.all, 'detail', bookingId] as const,
};

/** Cache the booking that a write returned, and refresh the lists and the linked bookings. */
export function storeBooking(booking: Booking): void {
  queryClient.setQueryData(bookingKeys.detail(booking.id), booking);
  void queryClient.invalidateQueries({
    queryKey: bookingKeys.all,
    predicate: ({ queryKey }) => !queryKey.includes(booking.id),
  });
}

export function invalidateAllBookings(): void {
  void queryClient.invalidateQueries({ queryKey: bookingKeys.all });
}

export function invalidateBooking(bookingId: string): void {
  void queryClient.invalidateQueries({ queryKey: bookingKeys.lists });
  void queryClient.invalidateQueries({ queryKey: bookingKeys.detail(bookingId) });
}

/** Reload the booking, unless a request for it is still running. */
export function refetchBooking(bookingId: string): void {
  void queryClient.refetchQueries(
    { queryKey: bookingKeys.detail(bookingId) },
    { cancelRefetch: false }
  );
}
