import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { formatMoney } from '@/utils/numbers';

export function SeriesTotal({ dayCount, total }: { dayCount: number; total: number }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="subtitle" className="shrink">
        {t('series.total', { count: dayCount })}
      </Text>
      <Text variant="subtitle" className="ml-auto">
        {formatMoney(total)}
      </Text>
    </View>
  );
}
