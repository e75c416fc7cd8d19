import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { useQuote } from '@/hooks/bookingForm/useQuote';
import type { Space } from '@/services/spaceService';
import type { Period } from '@/utils/bookingPeriods';
import { formatMoney } from '@/utils/numbers';
import { formatPeriod } from '@/utils/time';

/** The period of the search, with its total or the note that it is not free. */
export function PeriodTotal({ space, period }: { space: Space; period: Period }) {
  const { t } = useTranslation();
  // The booking form reads the same query, so it opens with its price.
  const { data: quote } = useQuote(space.id, period, null);

  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="caption" className="shrink">
        {formatPeriod(period, space.timeZone)}
      </Text>
      {quote && (
        <Text variant="label" color={quote.isAvailable ? 'onSurface' : 'warning'}>
          {quote.isAvailable
            ? t('space.periodTotal', { total: formatMoney(quote.total) })
            : t('space.periodUnavailable')}
        </Text>
      )}
    </View>
  );
}
