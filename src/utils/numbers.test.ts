import i18next from 'i18next';

import { formatDistance, formatMoney } from './numbers';

afterEach(() => i18next.changeLanguage('en'));

test.each([
  ['en', 120_000, '1,200\u00A0₽'],
  ['ru', 120_000, '1\u00A0200\u00A0₽'],
  ['ru', 1999, '19,99\u00A0₽'],
])('formats money in %s: %d kopecks', async (language, kopecks, expectedText) => {
  await i18next.changeLanguage(language);

  expect(formatMoney(kopecks)).toBe(expectedText);
});

test.each([
  [347, '350\u00A0m'],
  [998, '1.0\u00A0km'],
  [12_400, '12\u00A0km'],
])('formats a distance of %d meters', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
