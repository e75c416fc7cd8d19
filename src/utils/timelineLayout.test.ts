import { dragPeriod, getTimelineRange, listTicks } from './timelineLayout';

import { buildInterval, buildPeriod, buildSchedule, buildTime } from '@/testing/builders/schedule';

describe('dragPeriod', () => {
  // At 20 points an hour, 12:00–15:00 lies between x=240 and x=300.
  const scale = { range: buildPeriod(0, 24), width: 480 };

  test.each([
    ['the start handle moves the start', 230, -20, buildPeriod(11, 15)],
    ['the end handle moves the end in 15-minute steps', 310, 26, buildPeriod(12, 16.25)],
    ['the middle moves the whole period', 270, 40, buildPeriod(14, 17)],
    ['the end handle keeps one hour', 300, -200, buildPeriod(12, 13)],
    ['the start handle stops at the present', 240, -200, buildPeriod(9, 15)],
  ])('dragging %s', (_name, originX, distance, expectedPeriod) => {
    expect(dragPeriod(buildPeriod(12, 15), { originX, distance }, scale, buildTime(9))).toEqual(
      expectedPeriod
    );
  });
});

describe('getTimelineRange', () => {
  test('shows the open hours with a margin', () => {
    const schedule = buildSchedule([buildInterval('closed', 0, 32), buildInterval('free', 32, 46)]);

    expect(getTimelineRange(buildPeriod(34, 37), schedule)).toEqual(buildPeriod(30, 48));
  });

  test('continues past midnight for an overnight period', () => {
    const schedule = buildSchedule([buildInterval('free', 0, 100)]);

    expect(getTimelineRange(buildPeriod(44, 56), schedule)).toEqual(buildPeriod(34, 58));
  });
});

test('ticks fall on even local hours', () => {
  expect(listTicks(buildPeriod(6, 18), 'Europe/Moscow')).toEqual(
    [8, 10, 12, 14, 16].map(buildTime)
  );
});
