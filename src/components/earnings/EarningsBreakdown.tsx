import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { formatMoney } from '@/utils/numbers';

type BreakdownRow = { id: string; title: string; amount: number; bookingCount: number };

/** Totals with bars that compare them. It shows nothing when `rows` is empty. */
export function EarningsBreakdown({ title, rows }: { title: string; rows: BreakdownRow[] }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const largestAmount = Math.max(...rows.map((row) => row.amount));

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <Text role="heading" variant="label" color="onSurfaceVariant" className="mt-2">
        {title}
      </Text>
      <ListGroup>
        {rows.map((row) => (
          <View key={row.id} accessible className="gap-1 px-4 py-3">
            <View className={isLargeText ? '' : 'flex-row justify-between gap-3'}>
              <Text variant="bodyBold" numberOfLines={2} className="shrink">
                {row.title}
              </Text>
              <Text variant="bodyBold">{formatMoney(row.amount)}</Text>
            </View>
            <View className="flex-row items-center gap-3">
              <Text variant="caption" className="flex-1">
                {t('earnings.bookingCount', { count: row.bookingCount })}
              </Text>
              <View className="h-1.5 w-1/2 rounded-full bg-primaryContainer">
                <View
                  className="h-1.5 min-w-1.5 rounded-full bg-primary"
                  style={{ width: `${(row.amount / largestAmount) * 100}%` }}
                />
              </View>
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}
