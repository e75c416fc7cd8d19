import { getEarliestStart, MIN_DURATION_MS, type Period } from './bookingPeriods';

export const MAX_DISPUTE_TEXT_LENGTH = 2000;

/** Return what remains of `booked` at `now`, extended to the shortest period that can be booked. */
export function getReplacementPeriod(booked: Period, now: number): Period {
  const start = Math.max(booked.start, getEarliestStart(now));
  return { start, end: Math.max(booked.end, start + MIN_DURATION_MS) };
}
