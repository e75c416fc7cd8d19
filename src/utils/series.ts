import type { IsoPeriod, Schedule } from './bookingPeriods';
import { formatWeekday, getZonedTime, type Instant } from './time';

import type { BookingSummary } from '@/services/bookingService';

/** `lastDayOffset` counts days from the start, so a new start keeps the length of the series. */
export type Repeat = { weekdays: number[]; lastDayOffset: number; excludedDates: string[] };

export const MIN_SERIES_DAY_COUNT = 2;
export const MAX_LAST_DAY_OFFSET = 29;

const WORKDAYS = [0, 1, 2, 3, 4];
const DEFAULT_LAST_DAY_OFFSET = 27;
const MIN_WEEKDAY_RANGE_LENGTH = 3;

function getWeekday(instant: Instant, timeZone: string): number {
  return getZonedTime(instant, timeZone).isoWeekday() - 1;
}

/** Return four weeks of `weekdays`. */
export function createRepeat(weekdays: number[]): Repeat {
  return { weekdays, lastDayOffset: DEFAULT_LAST_DAY_OFFSET, excludedDates: [] };
}

/** Repeat on workdays, or on the start's weekday if that is in the weekend. */
export function getInitialRepeat(start: number, timeZone: string): Repeat {
  const weekday = getWeekday(start, timeZone);
  return createRepeat(WORKDAYS.includes(weekday) ? WORKDAYS : [weekday]);
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item].sort();
}

/** Return the sorted weekdays on which `periods` start. */
export function listWeekdays(periods: IsoPeriod[], timeZone: string): number[] {
  return [...new Set(periods.map(({ start }) => getWeekday(start, timeZone)))].sort();
}

/** Move `period` to the first later day among the non-empty `weekdays` that has not started. */
export function findNextPeriod(
  period: IsoPeriod,
  weekdays: number[],
  { timeZone, now }: Pick<Schedule, 'timeZone' | 'now'>
): IsoPeriod {
  const start = getZonedTime(period.start, timeZone);
  const end = getZonedTime(period.end, timeZone);
  do {
    start.add(1, 'day');
    end.add(1, 'day');
  } while (start.valueOf() < now || !weekdays.includes(getWeekday(start, timeZone)));
  return { start: start.toISOString(), end: end.toISOString() };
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
