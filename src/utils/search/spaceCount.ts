import i18next from 'i18next';

import { formatNumber } from '@/utils/numbers';

/** `1,200 spaces` */
export function formatSpaceCount(count: number): string {
  return i18next.t('search.spaceCount', { count, value: formatNumber(count) });
}
