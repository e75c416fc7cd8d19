import { formatWeekdays, getInitialRepeat } from './series';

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
