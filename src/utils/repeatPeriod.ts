import {
  findNearestFreePeriod,
  findPeriodProblem,
  getEarliestStart,
  listBookableDays,
  movePeriod,
  type Period,
  type Schedule,
} from './bookingPeriods';
import { getZonedTime } from './time';

/**
 * Return the first free period with the local start time and the duration of `pastPeriod`.
 * If no day has one, return the first free period of that duration.
 */
export function findRepeatPeriod(pastPeriod: Period, schedule: Schedule): Period | null {
  const { now, timeZone } = schedule;
  const pastStart = getZonedTime(pastPeriod.start, timeZone);
  const startTime = { hour: pastStart.hour(), minute: pastStart.minute() };

  for (const day of listBookableDays(now, timeZone)) {
    const start = getZonedTime(day.start, timeZone).set(startTime).valueOf();
    const period = movePeriod(pastPeriod, start);
    if (start >= now && !findPeriodProblem(period, schedule)) {
      return period;
    }
  }
  return findNearestFreePeriod(movePeriod(pastPeriod, getEarliestStart(now)), schedule);
}
