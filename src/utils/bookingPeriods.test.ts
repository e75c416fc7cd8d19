import {
  findNearestFreePeriod,
  findPeriodProblem,
  fitPeriodIntoInterval,
  getInitialPeriod,
  getLocalDay,
  listBookableDays,
  mergeIntervals,
  movePeriodToDay,
  serializePeriod,
} from './bookingPeriods';
import { HOUR_MS } from './time';

import { buildInterval, buildPeriod, buildSchedule, buildTime } from '@/testing/builders/schedule';

const alwaysFree = buildSchedule([buildInterval('free', 0, 24 * 240)]);
const busyDay = buildSchedule([
  buildInterval('free', 8, 15),
  buildInterval('taken', 15, 20),
  buildInterval('free', 20, 22),
  buildInterval('closed', 22, 32),
  buildInterval('free', 32, 46),
]);

describe('findPeriodProblem', () => {
  test.each([
    ['a start 5 minutes ago', 9 - 5 / 60, 11, undefined],
    ['a start 6 minutes ago', 9 - 6 / 60, 11, 'start_in_past'],
    ['a start 180 days ahead', 9 + 24 * 180, 11 + 24 * 180, undefined],
    ['a later start', 10 + 24 * 180, 11 + 24 * 180, 'start_too_far'],
    ['1 hour', 10, 11, undefined],
    ['59 minutes', 10, 11 - 1 / 60, 'period_too_short'],
    ['30 days', 10, 10 + 24 * 30, undefined],
    ['more than 30 days', 10, 11 + 24 * 30, 'period_too_long'],
  ])('applies the limits to %s', (_name, startHour, endHour, expectedCode) => {
    expect(findPeriodProblem(buildPeriod(startHour, endHour), alwaysFree)?.code).toBe(expectedCode);
  });

  test('accepts a period that only touches taken and closed time', () => {
    expect(findPeriodProblem(buildPeriod(20, 22), busyDay)).toBeNull();
  });

  test.each([
    [13, 16, 'end'],
    [19, 21, 'start'],
  ])('attributes the conflict of %d to %d to the %s', (startHour, endHour, field) => {
    expect(findPeriodProblem(buildPeriod(startHour, endHour), busyDay)).toEqual({
      code: 'time_unavailable',
      field,
      conflict: buildInterval('taken', 15, 20),
    });
  });
});

describe('findNearestFreePeriod', () => {
  test('moves earlier when that is nearer', () => {
    expect(findNearestFreePeriod(buildPeriod(13, 16), busyDay)).toEqual(buildPeriod(12, 15));
  });

  test('prefers the later of two equally near periods', () => {
    expect(findNearestFreePeriod(buildPeriod(17, 18), busyDay)).toEqual(buildPeriod(20, 21));
  });

  test('skips free time that is too short or has passed', () => {
    expect(findNearestFreePeriod(buildPeriod(10, 17), busyDay)).toEqual(buildPeriod(32, 39));
  });

  test('lengthens a period that is below the minimum', () => {
    expect(findNearestFreePeriod(buildPeriod(10, 10.5), busyDay)).toEqual(buildPeriod(10, 11));
  });

  test('returns null when no free interval is long enough', () => {
    expect(findNearestFreePeriod(buildPeriod(10, 34), busyDay)).toBeNull();
  });
});

describe('getInitialPeriod', () => {
  test('keeps the searched period even when it is taken', () => {
    expect(getInitialPeriod(busyDay, serializePeriod(buildPeriod(16, 18)))).toEqual(
      buildPeriod(16, 18)
    );
  });

  test('moves a searched period that has started to the present', () => {
    expect(getInitialPeriod(busyDay, serializePeriod(buildPeriod(8, 11)))).toEqual(
      buildPeriod(9, 12)
    );
  });

  test.each([
    ['two hours from the next five-minute mark', 9.2, buildPeriod(9.25, 11.25)],
    ['one hour when two do not fit', 13.5, buildPeriod(13.5, 14.5)],
    ['the next morning after closing', 23, buildPeriod(32, 34)],
  ])('defaults to %s', (_name, currentHour, expectedPeriod) => {
    expect(getInitialPeriod({ ...busyDay, now: buildTime(currentHour) })).toEqual(expectedPeriod);
  });
});

describe('movePeriodToDay', () => {
  const tomorrow = buildPeriod(24, 48);

  test('keeps the time of day', () => {
    expect(movePeriodToDay(buildPeriod(10, 13), tomorrow, busyDay)).toEqual(buildPeriod(34, 37));
  });

  test('moves to the free time of that day', () => {
    expect(movePeriodToDay(buildPeriod(1, 3), tomorrow, busyDay)).toEqual(buildPeriod(32, 34));
  });

  test('keeps the local time across a change of UTC offset', () => {
    const start = Date.parse('2027-10-30T10:00+02:00');
    const day = getLocalDay(Date.parse('2027-10-31T12:00Z'), 'Europe/Berlin');

    const period = movePeriodToDay({ start, end: start + HOUR_MS }, day, {
      ...alwaysFree,
      timeZone: 'Europe/Berlin',
    });

    expect(period.start).toBe(Date.parse('2027-10-31T10:00+01:00'));
  });
});

test('bookable days are today and the next 180', () => {
  expect(listBookableDays(buildTime(9), 'Europe/Moscow')).toHaveLength(181);
});

test('intervals split at a window boundary are merged', () => {
  const intervals = [
    buildInterval('free', 0, 5),
    buildInterval('free', 5, 9),
    buildInterval('taken', 9, 10),
  ];

  expect(mergeIntervals(intervals)).toEqual([
    buildInterval('free', 0, 9),
    buildInterval('taken', 9, 10),
  ]);
});

describe('fitPeriodIntoInterval', () => {
  test.each([
    ['moves to the start of a later interval', buildPeriod(18, 24), buildPeriod(18, 21)],
    ['moves to the end of an earlier interval', buildPeriod(10, 14), buildPeriod(11, 14)],
    ['shrinks to a shorter interval', buildPeriod(18, 20), buildPeriod(18, 20)],
    ['starts no earlier than now', buildPeriod(0, 11), buildPeriod(9, 11)],
    ['does not fit less than an hour', buildPeriod(18, 18.5), null],
  ])('13:00–16:00 %s', (_name, interval, expected) => {
    expect(fitPeriodIntoInterval(buildPeriod(13, 16), interval, buildTime(9))).toEqual(expected);
  });
});
