import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { formatMoney } from '@/utils/numbers';

/** What a cancellation would return to the driver. */
export function RefundAmount({ amount }: { amount: number }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-surfaceVariant p-4">
      <Text variant="bodyBold">{t('bookings.cancellation.refund')}</Text>
      <Text variant="title" color={amount > 0 ? 'success' : 'error'}>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}
