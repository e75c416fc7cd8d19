import { findNextPeriod, formatWeekdays, getInitialRepeat } from './series';

test.each([
  [[0, 1, 2, 3, 4], 'Mon–Fri'],
  [[0, 2, 4], 'Mon, Wed, Fri'],
  [[5, 6], 'Sat, Sun'],
])('formats weekdays %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test.each([
  ['2027-05-14T20:00:00Z', [0, 1, 2, 3, 4]],
  ['2027-05-14T22:00:00Z', [5]],
])('a repeat from %s in Moscow begins with weekdays %j', (start, expected) => {
  expect(getInitialRepeat(Date.parse(start), 'Europe/Moscow').weekdays).toEqual(expected);
});

describe('findNextPeriod', () => {
  const FRIDAY = { start: '2027-03-26T09:00:00+01:00', end: '2027-03-26T18:00:00+01:00' };

  function findNextMonday(now) {
    return findNextPeriod(FRIDAY, [0], { timeZone: 'Europe/Berlin', now: Date.parse(now) });
  }

  test('keeps the local time across a change to summer time', () => {
    expect(findNextMonday('2027-03-01T00:00:00Z')).toEqual({
      start: '2027-03-29T07:00:00.000Z',
      end: '2027-03-29T16:00:00.000Z',
    });
  });

  test('skips a day that has started', () => {
    expect(findNextMonday('2027-03-29T07:01:00Z').start).toBe('2027-04-05T07:00:00.000Z');
  });
});
