import {
  clampNumber,
  getDuration,
  getEarliestStart,
  getLocalDay,
  listOpenIntervals,
  MIN_DURATION_MS,
  movePeriod,
  type Period,
  type Schedule,
} from './bookingPeriods';
import { DAY_MS, getZonedTime, HOUR_MS, MINUTE_MS } from './time';

export const TIMELINE_STEP_MS = 15 * MINUTE_MS;

const MARGIN_MS = 2 * HOUR_MS;
const MIN_SPAN_MS = 12 * HOUR_MS;
const MAX_TICK_COUNT = 9;
// A handle takes touches up to this many points outside the selection, and fewer inside it.
const HANDLE_OUTER_REACH = 34;
const HANDLE_INNER_REACH = 10;

/** The `range` of time that is drawn across `width` points. */
export type TimelineScale = { range: Period; width: number };

/** Return the open hours of the period's first day, widened to show up to a day of the period. */
export function getTimelineRange(period: Period, schedule: Schedule): Period {
  const day = getLocalDay(period.start, schedule.timeZone);
  const openIntervals = listOpenIntervals(day, schedule);
  const opening = Math.max(openIntervals[0]?.start ?? day.start, schedule.now);
  const closing = openIntervals.at(-1)?.end ?? day.end;
  const shownEnd = clampNumber(period.end, period.start, period.start + DAY_MS);

  const end = Math.max(Math.min(closing + MARGIN_MS, day.end), shownEnd + MARGIN_MS);
  const start = Math.min(
    Math.max(opening - MARGIN_MS, day.start, end - DAY_MS),
    period.start - MARGIN_MS
  );
  return { start, end: Math.max(end, start + MIN_SPAN_MS) };
}

/** Return evenly spaced whole local hours, away from the edges of `range`. */
export function listTicks(range: Period, timeZone: string): number[] {
  const hourStep =
    [2, 3].find((hours) => getDuration(range) <= hours * HOUR_MS * MAX_TICK_COUNT) ?? 4;
  const ticks = [];
  const time = getZonedTime(range.start + 1.5 * HOUR_MS, timeZone).startOf('hour');
  for (; time.valueOf() < range.end - HOUR_MS / 2; time.add(1, 'hour')) {
    if (time.hour() % hourStep === 0) {
      ticks.push(time.valueOf());
    }
  }
  return ticks;
}

export function getPosition(instant: number, { range, width }: TimelineScale): number {
  return clampNumber((instant - range.start) / getDuration(range), 0, 1) * width;
}

function getInstant(x: number, { range, width }: TimelineScale): number {
  const instant = range.start + clampNumber(x / width, 0, 1) * getDuration(range);
  return Math.round(instant / TIMELINE_STEP_MS) * TIMELINE_STEP_MS;
}

/** Move one edge, keeping the minimum duration and the start out of the past. */
export function resizePeriod(
  period: Period,
  edge: keyof Period,
  instant: number,
  now: number
): Period {
  if (edge === 'end') {
    return { ...period, end: Math.max(instant, period.start + MIN_DURATION_MS) };
  }
  return {
    ...period,
    start: clampNumber(instant, getEarliestStart(now), period.end - MIN_DURATION_MS),
  };
}

export function movePeriodToPosition(
  period: Period,
  x: number,
  scale: TimelineScale,
  now: number
): Period {
  return movePeriod(period, Math.max(getInstant(x, scale), getEarliestStart(now)));
}

/** Apply a drag: from a handle it resizes `period`, and from anywhere else it moves it. */
export function dragPeriod(
  period: Period,
  drag: { originX: number; distance: number },
  scale: TimelineScale,
  now: number
): Period {
  const startX = getPosition(period.start, scale);
  const endX = getPosition(period.end, scale);
  const innerReach = Math.min(HANDLE_INNER_REACH, (endX - startX) / 3);
  const { originX, distance } = drag;

  if (originX >= startX - HANDLE_OUTER_REACH && originX <= startX + innerReach) {
    return resizePeriod(period, 'start', getInstant(startX + distance, scale), now);
  }
  const hasEndHandle = period.end <= scale.range.end;
  if (hasEndHandle && originX >= endX - innerReach && originX <= endX + HANDLE_OUTER_REACH) {
    return resizePeriod(period, 'end', getInstant(endX + distance, scale), now);
  }
  return movePeriodToPosition(period, startX + distance, scale, now);
}
