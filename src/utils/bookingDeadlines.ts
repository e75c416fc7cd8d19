import { getNow } from './clock';
import { HOUR_MS } from './time';

import type { BookingSummary } from '@/services/bookingService';

const MIN_REFETCH_DELAY_MS = 2_000;

/** Return when time alone next changes the status, or `null` if it never does. */
export function getStatusDeadline(booking: BookingSummary): string | null {
  switch (booking.status) {
    case 'requested':
      return booking.answerDeadline;
    case 'awaitingPayment':
      return booking.paymentDeadline;
    case 'paid':
      return booking.start;
    case 'active':
      return booking.end;
    default:
      return null;
  }
}

/** A completed booking keeps its pass while one of its extensions runs. */
export function hasParkingPass({ status, end, combinedEnd }: BookingSummary): boolean {
  const isExtendedPastNow = Date.parse(combinedEnd) > Math.max(Date.parse(end), getNow());
  return status === 'paid' || status === 'active' || (status === 'completed' && isExtendedPastNow);
}

/** Return the `refetchInterval` that reloads a query at the earliest of `deadlines`. */
export function getRefetchDelay(deadlines: (string | null)[]): number | false {
  const times = deadlines.filter((deadline) => deadline !== null).map(Date.parse);
  if (times.length === 0) {
    return false;
  }
  return Math.min(Math.max(Math.min(...times) - getNow(), MIN_REFETCH_DELAY_MS), HOUR_MS);
}
