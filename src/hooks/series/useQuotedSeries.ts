import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useCreateBooking } from '@/hooks/bookingForm/useCreateBooking';
import type { BookingChoice } from '@/hooks/bookingForm/useQuotedBooking';
import { getSpaceKey } from '@/hooks/space/useSpace';
import { fetchSeriesQuote } from '@/services/seriesService';
import { hasErrorCode } from '@/utils/apiError';
import { findPeriodProblem, serializePeriod } from '@/utils/bookingPeriods';
import { getLocalDate } from '@/utils/calendarDates';
import { addLocalDays, MIN_SERIES_DAY_COUNT, type Repeat } from '@/utils/series';

export type QuotedSeries = ReturnType<typeof useQuotedSeries>;

/** Prices and creates the free days of `repeat`. `quote` is set only when they can be booked. */
export function useQuotedSeries(choice: BookingChoice, repeat: Repeat | null) {
  const { schedule, period, details } = choice;
  const { timeZone } = schedule;
  const periodProblem = findPeriodProblem(period, schedule);
  // An unavailable first day is skipped like any other.
  const problem = periodProblem?.code === 'time_unavailable' ? null : periodProblem;
  const pattern = repeat && {
    ...serializePeriod(period),
    weekdays: repeat.weekdays,
    lastDate: getLocalDate(addLocalDays(period.start, repeat.lastDayOffset, timeZone), timeZone),
  };
  const isQuotable = pattern !== null && pattern.weekdays.length > 0 && !problem;

  const quoteQuery = useQuery({
    queryKey: [...getSpaceKey(details.spaceId), 'seriesQuote', pattern],
    queryFn: isQuotable
      ? ({ signal }) => fetchSeriesQuote(details.spaceId, pattern, signal)
      : skipToken,
    placeholderData: keepPreviousData,
    // After a lost response, a reload would show the driver's own new days as taken.
    // Unlike Infinity, 'static' also ignores the invalidation that follows a reconnection.
    staleTime: 'static',
    gcTime: 0,
  });
  const days = isQuotable ? quoteQuery.data?.days : [];
  const bookedDays = (days ?? []).filter(
    ({ state, date }) => state === 'free' && !repeat?.excludedDates.includes(date)
  );
  const repeatDates = bookedDays.map(({ date }) => date);
  const total = bookedDays.reduce((sum, day) => sum + day.total, 0);
  const creation = useCreateBooking(
    { ...details, ...serializePeriod(period), repeatDates },
    quoteQuery.refetch
  );
  const quote =
    repeatDates.length >= MIN_SERIES_DAY_COUNT ? { total, dayCount: bookedDays.length } : undefined;
  const { lastRefusal } = creation;
  // The refusal reloads the quote, which then skips the day that another driver took.
  const lostDay = hasErrorCode(lastRefusal, 'time_unavailable')
    ? days?.find(
        ({ start, state }) =>
          state !== 'free' && Date.parse(start) === Date.parse(String(lastRefusal.details.start))
      )
    : undefined;

  return { problem, days, lostDate: lostDay?.date, quote, quoteQuery, creation };
}
