import { DAY_MS, getZonedTime, HOUR_MS, MINUTE_MS } from './time';

/** The half-open period `[start, end)` in epoch milliseconds. */
export type Period = { start: number; end: number };
export type IsoPeriod = { start: string; end: string };
export type Interval = Period & { state: 'free' | 'taken' | 'closed' };

/** A space's consecutive `intervals`, in which neighbours differ in state, as seen at `now`. */
export type Schedule = { intervals: Interval[]; timeZone: string; now: number };

/** `code` is the error with which the server would refuse the period. */
export type PeriodProblem = {
  code:
    'start_in_past' | 'start_too_far' | 'period_too_short' | 'period_too_long' | 'time_unavailable';
  field: keyof Period;
  conflict?: Interval;
};

export const MIN_DURATION_MS = HOUR_MS;
export const MAX_DURATION_MS = 30 * DAY_MS;
export const MAX_LEAD_TIME_MS = 180 * DAY_MS;

const MAX_START_DELAY_MS = 5 * MINUTE_MS;
const START_STEP_MS = 5 * MINUTE_MS;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;

export function parsePeriod({ start, end }: IsoPeriod): Period {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function serializePeriod({ start, end }: Period): IsoPeriod {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

export function getDuration(period: Period): number {
  return period.end - period.start;
}

export function movePeriod(period: Period, start: number): Period {
  return { start, end: start + getDuration(period) };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function getEarliestStart(now: number): number {
  return Math.ceil(now / START_STEP_MS) * START_STEP_MS;
}

/** Return the calendar day in `timeZone` that contains `instant`. */
export function getLocalDay(instant: number, timeZone: string): Period {
  const midnight = getZonedTime(instant, timeZone).startOf('day');
  return { start: midnight.valueOf(), end: midnight.add(1, 'day').startOf('day').valueOf() };
}

export function listBookableDays(now: number, timeZone: string): Period[] {
  const days = [];
  let day = getLocalDay(now, timeZone);
  while (day.start <= now + MAX_LEAD_TIME_MS) {
    days.push(day);
    day = getLocalDay(day.end, timeZone);
  }
  return days;
}

/** Join consecutive intervals that have the same state. */
export function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const interval of intervals) {
    const previous = merged.at(-1);
    if (previous?.state === interval.state) {
      previous.end = interval.end;
    } else {
      merged.push({ ...interval });
    }
  }
  return merged;
}

export function filterOverlapping(intervals: Interval[], period: Period): Interval[] {
  return intervals.filter(({ start, end }) => start < period.end && end > period.start);
}

/** Return the free and taken intervals in the part of `day` that has not passed. */
export function listOpenIntervals(day: Period, { intervals, now }: Schedule): Interval[] {
  const remainder = { start: Math.max(day.start, now), end: day.end };
  return filterOverlapping(intervals, remainder).filter(({ state }) => state !== 'closed');
}

export function findPeriodProblem(period: Period, schedule: Schedule): PeriodProblem | null {
  if (period.start < schedule.now - MAX_START_DELAY_MS) {
    return { code: 'start_in_past', field: 'start' };
  }
  if (period.start > schedule.now + MAX_LEAD_TIME_MS) {
    return { code: 'start_too_far', field: 'start' };
  }
  if (getDuration(period) < MIN_DURATION_MS) {
    return { code: 'period_too_short', field: 'end' };
  }
  if (getDuration(period) > MAX_DURATION_MS) {
    return { code: 'period_too_long', field: 'end' };
  }
  const conflict = filterOverlapping(schedule.intervals, period).find(
    ({ state }) => state !== 'free'
  );
  if (!conflict) {
    return null;
  }
  return {
    code: 'time_unavailable',
    field: conflict.start > period.start ? 'end' : 'start',
    conflict,
  };
}

/**
 * Return the bookable period that starts nearest to `period`, the later one of two equally near.
 * It has the same duration, unless that is outside the limits.
 */
export function findNearestFreePeriod(period: Period, { intervals, now }: Schedule): Period | null {
  const duration = clampNumber(getDuration(period), MIN_DURATION_MS, MAX_DURATION_MS);
  const lastAllowedStart = getEarliestStart(now + MAX_LEAD_TIME_MS) - START_STEP_MS;
  const starts = intervals
    .filter(({ state }) => state === 'free')
    .map(({ start, end }) => ({
      earliest: Math.max(start, getEarliestStart(now)),
      latest: Math.min(end - duration, lastAllowedStart),
    }))
    .filter(({ earliest, latest }) => earliest <= latest)
    .map(({ earliest, latest }) => clampNumber(period.start, earliest, latest));
  const [start] = starts.sort(
    (first, second) =>
      Math.abs(first - period.start) - Math.abs(second - period.start) || second - first
  );
  return start === undefined ? null : { start, end: start + duration };
}

/** Return the uninterrupted free time from `start`, if that is long enough to book. */
export function findFreePeriodFrom(start: number, intervals: Interval[]): Period | null {
  const [interval] = filterOverlapping(intervals, { start, end: start + MIN_DURATION_MS });
  const isBookable = interval?.state === 'free' && interval.end - start >= MIN_DURATION_MS;
  return isBookable ? { start, end: interval.end } : null;
}

/** Move `period` the least distance into `interval`, and shorten it if it is the longer one. */
export function fitPeriodIntoInterval(
  period: Period,
  interval: Period,
  now: number
): Period | null {
  const earliestStart = Math.max(interval.start, getEarliestStart(now));
  const availableMs = interval.end - earliestStart;
  if (availableMs < MIN_DURATION_MS) {
    return null;
  }
  const duration = clampNumber(getDuration(period), MIN_DURATION_MS, availableMs);
  const start = clampNumber(period.start, earliestStart, interval.end - duration);
  return { start, end: start + duration };
}

/** Return the part of `period` before its first `conflict`, if that is long enough to book. */
export function shortenBeforeConflict(period: Period, conflict: Interval): Period | null {
  const shortenedPeriod = { start: period.start, end: conflict.start };
  return getDuration(shortenedPeriod) >= MIN_DURATION_MS ? shortenedPeriod : null;
}

/** Return the searched period, or else the next free two hours, or one where two do not fit. */
export function getInitialPeriod(schedule: Schedule, searchedPeriod?: IsoPeriod): Period {
  if (searchedPeriod) {
    const period = parsePeriod(searchedPeriod);
    const hasStarted = findPeriodProblem(period, schedule)?.code === 'start_in_past';
    return hasStarted ? movePeriod(period, getEarliestStart(schedule.now)) : period;
  }
  const earliestHour = movePeriod(
    { start: 0, end: MIN_DURATION_MS },
    getEarliestStart(schedule.now)
  );
  const firstFreeHour = findNearestFreePeriod(earliestHour, schedule) ?? earliestHour;
  const defaultPeriod = { ...firstFreeHour, end: firstFreeHour.start + DEFAULT_DURATION_MS };
  return findPeriodProblem(defaultPeriod, schedule) ? firstFreeHour : defaultPeriod;
}

/** Keep the local start time on `day`, unless only another time of that day is free. */
export function movePeriodToDay(period: Period, day: Period, schedule: Schedule): Period {
  const time = getZonedTime(period.start, schedule.timeZone);
  const start = getZonedTime(day.start, schedule.timeZone).set({
    hour: time.hour(),
    minute: time.minute(),
  });
  const movedPeriod = movePeriod(period, start.valueOf());
  const intervals = filterOverlapping(schedule.intervals, day).map((interval) => ({
    ...interval,
    start: Math.max(interval.start, day.start),
  }));
  const freePeriod = findNearestFreePeriod(movedPeriod, { ...schedule, intervals });
  return freePeriod && freePeriod.start < day.end ? freePeriod : movedPeriod;
}
