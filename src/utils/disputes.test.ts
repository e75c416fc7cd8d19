import { getReplacementPeriod } from './disputes';

function parseTime(time) {
  return Date.parse(`2027-05-12T${time}Z`);
}

test.each([
  ['keeps a period that has not started', '09:40', '10:00', '13:00'],
  ['starts a running period at the next five minutes', '10:12', '10:15', '13:00'],
  ['extends a remainder that is shorter than an hour', '12:31', '12:35', '13:35'],
])('getReplacementPeriod %s', (_name, now, expectedStart, expectedEnd) => {
  const booked = { start: parseTime('10:00'), end: parseTime('13:00') };

  const period = getReplacementPeriod(booked, parseTime(now));

  expect(period).toEqual({ start: parseTime(expectedStart), end: parseTime(expectedEnd) });
});
