import type { Booking } from '@/services/bookingService';

const CANCELLED_STATES_BY_ACTOR = {
  driver: 'cancelledByDriver',
  owner: 'cancelledByOwner',
  staff: 'cancelledByStaff',
  system: 'cancelledBySystem',
} as const;

/** Return the status, or for a booking that did not take place, the cause. */
export function getBookingState({ status, closedBy, paymentDeadline }: Booking) {
  switch (status) {
    case 'declined':
      return closedBy === 'system' ? 'declinedAsTaken' : 'declinedByOwner';
    case 'cancelled':
      return CANCELLED_STATES_BY_ACTOR[closedBy || 'system'];
    case 'expired':
      return paymentDeadline ? 'unpaid' : 'unanswered';
    default:
      return status;
  }
}

/** The driver lost a booking that has not ended at `now`, and not by their own choice. */
export function needsReplacement(booking: Booking, now: number): boolean {
  const state = getBookingState(booking);
  const isDriverChoice = state === 'cancelledByDriver' || state === 'unpaid';
  return isUnfulfilled(booking.status) && !isDriverChoice && Date.parse(booking.end) > now;
}

export function isUnfulfilled(status: Booking['status']): boolean {
  return status === 'declined' || status === 'cancelled' || status === 'expired';
}

/** Return the extension that still awaits an answer or a payment. */
export function findUnpaidExtension({ extensions }: Booking) {
  return extensions.find(({ status }) => status === 'requested' || status === 'awaitingPayment');
}
