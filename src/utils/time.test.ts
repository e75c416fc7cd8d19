import i18next from 'i18next';

import {
  formatDay,
  formatDayAndTime,
  formatDuration,
  formatInlinePeriod,
  formatPeriod,
  HOUR_MS,
  MINUTE_MS,
} from './time';

const FRIDAY_MORNING = { start: '2027-05-14T07:00:00Z', end: '2027-05-14T10:00:00Z' };

afterEach(() => i18next.changeLanguage('en'));

test('names the day once for a period within one day', () => {
  expect(formatPeriod(FRIDAY_MORNING, 'Europe/Moscow')).toBe('Fri 14 May, 10:00–13:00');
});

test('names both dates for a period across midnight', () => {
  const period = { ...FRIDAY_MORNING, end: '2027-05-14T22:00:00Z' };

  expect(formatPeriod(period, 'Europe/Moscow')).toBe('14 May, 10:00 – 15 May, 01:00');
});

test('labels a time zone that differs from the phone', () => {
  expect(formatPeriod(FRIDAY_MORNING, 'Asia/Kolkata')).toBe('Fri 14 May, 12:30–15:30 (UTC+5:30)');
});

test('formats a day in Russian', async () => {
  await i18next.changeLanguage('ru');

  expect(formatDay(FRIDAY_MORNING.start, 'Europe/Moscow')).toBe('Пт, 14 мая');
});

test('keeps a Russian weekday lowercase in a deadline', async () => {
  await i18next.changeLanguage('ru');

  expect(formatDayAndTime(FRIDAY_MORNING.start, 'Europe/Moscow')).toBe('пт, 14 мая, 10:00');
});

test.each([
  ['alone', formatPeriod, 'Пт, 14 мая, 10:00–13:00'],
  ['inside a sentence', formatInlinePeriod, 'пт, 14 мая, 10:00–13:00'],
])('formats a Russian period %s', async (_context, format, expectedText) => {
  await i18next.changeLanguage('ru');

  expect(format(FRIDAY_MORNING, 'Europe/Moscow')).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [102 * MINUTE_MS, '1 h 42 min'],
  [26 * HOUR_MS, '1 d 2 h'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs).replace(/\s/g, ' ')).toBe(expectedText);
});
