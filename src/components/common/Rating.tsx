import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

import { formatNumber } from '@/utils/numbers';

export function Rating({ average, count }: { average: number; count: number }) {
  const { t } = useTranslation();
  if (count === 0) {
    return (
      <View className="flex-row items-center gap-1">
        <Icon name="star-outline" size={14} color="onSurfaceVariant" scalesWithText />
        <Text variant="caption">{t('common.unrated')}</Text>
      </View>
    );
  }
  const value = formatNumber(average, 1);

  return (
    <View
      accessible
      aria-label={t('common.rating', { value })}
      className="flex-row items-center gap-1">
      <Icon name="star" size={14} color="accent" scalesWithText />
      <Text variant="label">{value}</Text>
      <Text variant="caption">({formatNumber(count)})</Text>
    </View>
  );
}
