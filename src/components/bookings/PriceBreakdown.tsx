import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import type { Price } from '@/services/bookingService';
import { formatMoney } from '@/utils/numbers';

function UnitRow({ quantity, count, rate }: { quantity: string; count: number; rate: number }) {
  if (count === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text color="onSurfaceVariant" className="shrink">
        {`${quantity} × ${formatMoney(rate)}`}
      </Text>
      <Text className="ml-auto">{formatMoney(count * rate)}</Text>
    </View>
  );
}

/** The day and hour lines of a quote or a booking, and the total. */
export function PriceBreakdown({ price }: { price: Price }) {
  const { t } = useTranslation();

  return (
    <View className="gap-2.5">
      <UnitRow
        quantity={t('common.days', { value: price.dayCount })}
        count={price.dayCount}
        rate={price.pricePerDay ?? 0}
      />
      <UnitRow
        quantity={t('common.hours', { value: price.hourCount })}
        count={price.hourCount}
        rate={price.pricePerHour}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="subtitle">{t('bookings.total')}</Text>
        <Text variant="subtitle" className="ml-auto">
          {formatMoney(price.total)}
        </Text>
      </View>
    </View>
  );
}
