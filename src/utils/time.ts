import i18next from 'i18next';
import type { Moment } from 'moment';
// The default entry holds every zone's whole history, which adds 670 KB to the bundle.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/ru';

import { getNow } from './clock';

export type Instant = string | number | Date | Moment;
type InstantPeriod = { start: Instant; end: Instant };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

// Importing a moment locale also makes it the global one.
moment.locale('en');

export function getPhoneTimeZone(): string {
  return moment.tz.guess();
}

/** Return `instant` in `timeZone` and in the app's language. */
export function getZonedTime(instant: Instant, timeZone: string = getPhoneTimeZone()): Moment {
  return moment.tz(moment(instant), timeZone).locale(i18next.language);
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `10:00` */
export function formatTime(instant: Instant, timeZone?: string): string {
  return getZonedTime(instant, timeZone).format('HH:mm');
}

/** `14 May`, with the year when it is not the current one. */
export function formatDate(instant: Instant, timeZone?: string): string {
  const time = getZonedTime(instant, timeZone);
  return time.format(time.isSame(getNow(), 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** `May 2027` */
export function formatMonth(instant: Instant, timeZone?: string): string {
  return capitalizeFirstLetter(getZonedTime(instant, timeZone).format('MMMM YYYY'));
}

/** `Fri`. Weekday 0 is Monday. */
export function formatWeekday(weekday: number): string {
  return capitalizeFirstLetter(
    getZonedTime(getNow())
      .isoWeekday(weekday + 1)
      .format('ddd')
  );
}

/** Inside a sentence, a Russian weekday is lowercase. */
function formatInlineDay(instant: Instant, timeZone?: string): string {
  const weekday = getZonedTime(instant, timeZone).format('ddd');
  return i18next.t('common.day', { weekday, date: formatDate(instant, timeZone) });
}

/** `Fri 14 May` */
export function formatDay(instant: Instant, timeZone?: string): string {
  return capitalizeFirstLetter(formatInlineDay(instant, timeZone));
}

/** `Fri 14 May, 10:00`, for use inside a sentence. */
export function formatDayAndTime(instant: Instant, timeZone?: string): string {
  return `${formatInlineDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** `UTC+5`, or `null` when the phone shows the same time as `timeZone`. */
export function formatTimeZoneLabel(instant: Instant, timeZone: string): string | null {
  const time = getZonedTime(instant, timeZone);
  if (time.utcOffset() === getZonedTime(instant).utcOffset()) {
    return null;
  }
  return `UTC${time
    .format('Z')
    .replace(/^([+-])0/, '$1')
    .replace(':00', '')}`;
}

/** `formatPeriod()` for use inside a sentence. */
export function formatInlinePeriod(period: InstantPeriod, timeZone: string): string {
  const { start, end } = period;
  const [startTime, endTime] = [formatTime(start, timeZone), formatTime(end, timeZone)];
  const text = getZonedTime(start, timeZone).isSame(end, 'day')
    ? `${formatInlineDay(start, timeZone)}, ${startTime}–${endTime}`
    : `${formatDate(start, timeZone)}, ${startTime} – ${formatDate(end, timeZone)}, ${endTime}`;
  const zoneLabel = formatTimeZoneLabel(start, timeZone);
  return zoneLabel ? `${text} (${zoneLabel})` : text;
}

/** `Fri 14 May, 10:00–13:00` or `21 May, 09:00 – 22 May, 11:00`, with the time zone label. */
export function formatPeriod(period: InstantPeriod, timeZone: string): string {
  return capitalizeFirstLetter(formatInlinePeriod(period, timeZone));
}

/** `1 h 42 min` or `2 d 3 h`: the two largest units, rounded up to a minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / MINUTE_MS));
  const units = [
    { key: 'common.days', count: Math.floor(totalMinutes / (24 * 60)) },
    { key: 'common.hours', count: Math.floor(totalMinutes / 60) % 24 },
    { key: 'common.minutes', count: totalMinutes % 60 },
  ] as const;
  const parts = units
    .filter(({ count }) => count > 0)
    .slice(0, 2)
    .map(({ key, count }) => i18next.t(key, { value: count }));
  return parts.join(' ') || i18next.t('common.minutes', { value: 0 });
}

/** `12:36` */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
