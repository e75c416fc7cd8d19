import { HOUR_MS } from '@/utils/time';

const MIDNIGHT = Date.parse('2027-05-12T00:00+03:00');

/** Return the instant `hour` hours after the midnight that starts the tests' day in Moscow. */
export function buildTime(hour) {
  return MIDNIGHT + Math.round(hour * HOUR_MS);
}

export function buildPeriod(startHour, endHour) {
  return { start: buildTime(startHour), end: buildTime(endHour) };
}

export function buildInterval(state, startHour, endHour) {
  return { state, ...buildPeriod(startHour, endHour) };
}

export function buildSchedule(intervals) {
  return { intervals, timeZone: 'Europe/Moscow', now: buildTime(9) };
}
