import { formatHundredths, parseHundredths } from './decimalInput';

test.each([
  ['19,99', 1999],
  ['19.99', 1999],
  ['19,9', 1990],
  ['1 200', 120_000],
  ['1\u00A0200', 120_000],
  ['1,200', 120_000],
  ['1,200.50 ₽', 120_050],
  [' 100. ', 10_000],
  ['0,07', 7],
])('%j is %d hundredths', (text, expectedValue) => {
  expect(parseHundredths(text)).toBe(expectedValue);
});

test.each(['', 'free', '-5', '1e3', '0,123', '19.9999', '1.2.3', '9'.repeat(30)])(
  '%j is not a number',
  (text) => {
    expect(parseHundredths(text)).toBeNull();
  }
);

test.each([100, 1999, 120_050, 10_000_000])('formatted %d parses to the same value', (value) => {
  expect(parseHundredths(formatHundredths(value))).toBe(value);
});
