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

export function isUnfulfilled(status: Booking['status']): boolean {
  return status === 'declined' || status === 'cancelled' || status === 'expired';
}
