import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/common';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import { useTypicalPrices } from '@/hooks/spaceEditor/useTypicalPrices';
import type { PriceRange } from '@/services/typicalPriceService';
import { formatMoney, formatNumber } from '@/utils/numbers';

/** `100–150 ₽`, or `100 ₽` when the bounds are equal. */
function formatPriceRange({ low, high }: PriceRange): string {
  return low === high ? formatMoney(high) : `${formatNumber(low / 100)}–${formatMoney(high)}`;
}

/** Advice only: it renders nothing while loading, offline, or with too few comparable spaces. */
export function TypicalPrices({ form }: { form: SpaceForm }) {
  const { t } = useTranslation();
  const { position, type } = form.getValues();
  const { data } = useTypicalPrices(position && { lat: position.lat, lon: position.lon, type });

  if (!data?.pricePerHour) {
    return null;
  }
  const ranges = [t('common.pricePerHour', { price: formatPriceRange(data.pricePerHour) })];
  if (data.pricePerDay) {
    ranges.push(t('common.pricePerDay', { price: formatPriceRange(data.pricePerDay) }));
  }

  return (
    <Card padding="compact" className="flex-row items-center gap-3">
      <View className="size-10 items-center justify-center rounded-full bg-primaryContainer">
        <Icon name="stats-chart" size={18} color="primary" />
      </View>
      <View className="flex-1">
        <Text variant="caption">
          {t('spaceEditor.typicalPrices', { count: data.pricePerHour.spaceCount })}
        </Text>
        <Text variant="bodyBold">{ranges.join(' · ')}</Text>
      </View>
    </Card>
  );
}
