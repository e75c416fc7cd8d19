import i18next from 'i18next';

const NO_BREAK_SPACE = '\u00A0';

export function formatNumber(value: number, fractionDigits = 0): string {
  const text = value.toLocaleString(i18next.language, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  // Some systems group digits with U+202F, which Nunito lacks.
  return text.replace(/\s/g, NO_BREAK_SPACE);
}

/** `1,200 ₽` or `19.99 ₽` */
export function formatMoney(kopecks: number): string {
  return `${formatNumber(kopecks / 100, kopecks % 100 === 0 ? 0 : 2)}${NO_BREAK_SPACE}₽`;
}

/** `350 m` or `1.2 km` */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000
    ? i18next.t('common.meters', { value: formatNumber(roundedMeters) })
    : i18next.t('common.kilometers', {
        value: formatNumber(meters / 1000, meters < 10_000 ? 1 : 0),
      });
}

/** `2.4 m` or `2.05 m` */
export function formatLength(centimeters: number): string {
  const value = formatNumber(centimeters / 100, centimeters % 10 === 0 ? 1 : 2);
  return i18next.t('common.meters', { value });
}
