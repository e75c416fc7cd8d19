import { type BookingDraft, useCreateBooking } from './useCreateBooking';
import { useQuote } from './useQuote';

import {
  findPeriodProblem,
  type Period,
  type Schedule,
  serializePeriod,
} from '@/utils/bookingPeriods';

export type BookingChoice = {
  schedule: Schedule;
  period: Period;
  details: Omit<BookingDraft, keyof Period>;
};

export type QuotedBooking = ReturnType<typeof useQuotedBooking>;

/** Checks, prices and creates the booking of one period. */
export function useQuotedBooking({ schedule, period, details }: BookingChoice) {
  const creation = useCreateBooking({ ...details, ...serializePeriod(period) });
  const periodProblem = findPeriodProblem(period, schedule);
  const quoteQuery = useQuote(details.spaceId, period, periodProblem);
  // Sending the draft again settles whether the booking exists, so nothing may prevent that.
  const problem = creation.mayBeCreated ? null : periodProblem;
  const quote = quoteQuery.isEnabled || creation.mayBeCreated ? quoteQuery.data : undefined;

  return { problem, quote, quoteQuery, creation };
}
