import { formatWeekday, getZonedTime } from './time';

import type { BookingSummary } from '@/services/bookingService';

/** `lastDayOffset` counts days from the start, so a new start keeps the length of the series. */
export type Repeat = { weekdays: number[]; lastDayOffset: number };

export const MIN_SERIES_DAY_COUNT = 2;
export const MAX_LAST_DAY_OFFSET = 29;

const WORKDAYS = [0, 1, 2, 3, 4];
const DEFAULT_LAST_DAY_OFFSET = 27;
const MIN_WEEKDAY_RANGE_LENGTH = 3;

/** Return four weeks of workdays, or of the start's weekday if that is in the weekend. */
export function getInitialRepeat(start: number, timeZone: string): Repeat {
  const weekday = getZonedTime(start, timeZone).isoWeekday() - 1;
  return {
    weekdays: WORKDAYS.includes(weekday) ? WORKDAYS : [weekday],
    lastDayOffset: DEFAULT_LAST_DAY_OFFSET,
  };
}

export function addLocalDays(instant: number, dayCount: number, timeZone: string): number {
  return getZonedTime(instant, timeZone).add(dayCount, 'days').valueOf();
}

/** `Mon–Fri` or `Mon, Wed`, for sorted `weekdays`. */
export function formatWeekdays(weekdays: number[]): string {
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  const isRange =
    weekdays.length >= MIN_WEEKDAY_RANGE_LENGTH && last - first + 1 === weekdays.length;
  return isRange
    ? `${formatWeekday(first)}–${formatWeekday(last)}`
    : weekdays.map(formatWeekday).join(', ');
}

/** Return the price of all the days for which `booking` stands. */
export function getSeriesTotal(booking: BookingSummary): number {
  return booking.series?.total ?? booking.total;
}
