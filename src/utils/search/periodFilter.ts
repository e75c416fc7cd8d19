import {
  getEarliestStart,
  getInitialPeriod,
  getDuration,
  movePeriod,
  type Period,
} from '../bookingPeriods';
import {
  DAY_MS,
  formatDate,
  formatTime,
  formatTimeZoneLabel,
  formatWeekday,
  getZonedTime,
} from '../time';

const MAX_DAYS_NAMED_BY_WEEKDAY = 6;

export function createDefaultPeriod(timeZone: string, now: number): Period {
  return getInitialPeriod({ intervals: [], timeZone, now });
}

/** Once `period` has begun, move it to start at `now`. Once it has ended, return `undefined`. */
export function renewPeriod(period: Period, now: number): Period | undefined {
  if (period.start >= now) {
    return period;
  }
  return period.end > now ? movePeriod(period, getEarliestStart(now)) : undefined;
}

/** `Fri 10:00–13:00`, `21 May 10:00–13:00` or `21 May – 23 May`, short enough for a chip. */
export function formatShortPeriod(period: Period, timeZone: string, now: number): string {
  const { start, end } = period;
  if (getDuration(period) >= DAY_MS) {
    return `${formatDate(start, timeZone)} – ${formatDate(end, timeZone)}`;
  }
  const day =
    start - now < MAX_DAYS_NAMED_BY_WEEKDAY * DAY_MS
      ? formatWeekday(getZonedTime(start, timeZone).isoWeekday() - 1)
      : formatDate(start, timeZone);
  const text = `${day} ${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`;
  const zoneLabel = formatTimeZoneLabel(start, timeZone);
  return zoneLabel ? `${text} (${zoneLabel})` : text;
}
