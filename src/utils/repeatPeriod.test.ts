import { findRepeatPeriod } from './repeatPeriod';

import { buildInterval, buildPeriod, buildSchedule } from '@/testing/builders/schedule';

const FREE_WEEK = buildSchedule([
  buildInterval('free', 0, 168),
  buildInterval('closed', 168, 9999),
]);

test('repeats the time today while it is still ahead', () => {
  expect(findRepeatPeriod(buildPeriod(-14, -11), FREE_WEEK)).toEqual(buildPeriod(10, 13));
});

test('repeats the time tomorrow once it has passed today', () => {
  expect(findRepeatPeriod(buildPeriod(-16, -13), FREE_WEEK)).toEqual(buildPeriod(32, 35));
});

test('skips a day on which part of the period is taken', () => {
  const schedule = buildSchedule([
    buildInterval('free', 0, 12),
    buildInterval('taken', 12, 14),
    buildInterval('free', 14, 9999),
  ]);

  expect(findRepeatPeriod(buildPeriod(-14, -11), schedule)).toEqual(buildPeriod(34, 37));
});

test('keeps the duration when the time is never free', () => {
  const schedule = buildSchedule([
    buildInterval('closed', 0, 18),
    buildInterval('free', 18, 22),
    buildInterval('closed', 22, 9999),
  ]);

  expect(findRepeatPeriod(buildPeriod(-14, -11), schedule)).toEqual(buildPeriod(18, 21));
});
