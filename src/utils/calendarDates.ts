/** Dates (`2027-05-14`) and months (`2027-05`) without a time zone. Both sort as strings. */
import moment from 'moment';

import { getNow } from './clock';
import { formatDay, formatMonth, getPhoneTimeZone, getZonedTime, type Instant } from './time';

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

type ZonedPeriod = { start: string; end: string; space: { timeZone: string } };

export function getLocalDate(instant: Instant, timeZone: string): string {
  return getZonedTime(instant, timeZone).format(DATE_FORMAT);
}

export function getToday(): string {
  return getLocalDate(getNow(), getPhoneTimeZone());
}

export function getMonth(date: string): string {
  return date.slice(0, MONTH_FORMAT.length);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month: string, monthCount: number): string {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

/** Return a period that contains `month` in every time zone. */
export function getMonthWindow(month: string): { start: string; end: string } {
  return {
    start: moment.utc(month).subtract(1, 'day').toISOString(),
    end: moment.utc(month).add(1, 'month').add(1, 'day').toISOString(),
  };
}

/** Return `firstDate`, `lastDate` and every date between them. */
export function listDates(firstDate: string, lastDate: string): string[] {
  const dateCount = moment.utc(lastDate).diff(moment.utc(firstDate), 'days') + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index));
}

/** Return the dates of each week, Monday first, from the week of `firstDate` to that of `lastDate`. */
export function listWeeks(firstDate: string, lastDate: string): string[][] {
  const dates = listDates(
    moment.utc(firstDate).startOf('isoWeek').format(DATE_FORMAT),
    moment.utc(lastDate).endOf('isoWeek').format(DATE_FORMAT)
  );
  return Array.from({ length: dates.length / 7 }, (_, week) => dates.slice(week * 7, week * 7 + 7));
}

export function getDayOfMonth(date: string): number {
  return moment.utc(date).date();
}

export function countDaysBetween(first: Instant, last: Instant, timeZone: string): number {
  const firstDate = moment.utc(getLocalDate(first, timeZone));
  return moment.utc(getLocalDate(last, timeZone)).diff(firstDate, 'days');
}

/** Put each booking under every date that it covers in the time zone of its space. */
export function groupBookingsByDate<Booking extends ZonedPeriod>(
  bookings: Booking[]
): Record<string, Booking[]> {
  const bookingsByDate: Record<string, Booking[]> = {};
  for (const booking of bookings) {
    const firstDate = getLocalDate(booking.start, booking.space.timeZone);
    // The end is exclusive, so a booking until midnight does not cover the next date.
    const lastDate = getLocalDate(Date.parse(booking.end) - 1, booking.space.timeZone);
    for (const date of listDates(firstDate, lastDate)) {
      (bookingsByDate[date] ??= []).push(booking);
    }
  }
  return bookingsByDate;
}

/** `Fri 14 May` */
export function formatCalendarDate(date: string): string {
  return formatDay(moment.utc(date), 'UTC');
}

/** `Fri 14 May – Sun 16 May`, or `Fri 14 May` for one day. */
export function formatDateRange(firstDate: string, lastDate: string): string {
  return [...new Set([firstDate, lastDate])].map(formatCalendarDate).join(' – ');
}

/** `May 2027` */
export function formatCalendarMonth(month: string): string {
  return formatMonth(moment.utc(month), 'UTC');
}
