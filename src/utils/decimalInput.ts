import { formatNumber } from './numbers';

// The whole part may be grouped in threes, which tells `1,200` from `19,99`.
const DECIMAL_PATTERN = /^(\d{1,9}|[1-9]\d{0,2}(?:[.,]\d{3}){1,2})(?:[.,](\d{0,2}))?$/;

/**
 * Convert typed rubles to kopecks, or metres to centimetres, without floating-point arithmetic.
 * Accepts `19,99`, `19.99`, `1 200` and `1,200.50 ₽`; returns `null` for other text.
 */
export function parseHundredths(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text.replace(/[\s₽]/g, ''));
  if (!match) {
    return null;
  }
  const [, wholePart = '', fraction = ''] = match;
  return Number(wholePart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

/** The inverse of `parseHundredths`. An absent value is an empty field. */
export function formatHundredths(value: number | null): string {
  return value === null ? '' : formatNumber(value / 100, value % 100 === 0 ? 0 : 2);
}
