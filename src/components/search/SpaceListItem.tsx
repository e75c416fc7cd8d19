import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpaceCaption } from './SpaceCaption';
import { SpaceHighlight } from './SpaceHighlight';

import { Photo, Rating, Text, Touchable } from '@/components/common';
import type { SpaceCard } from '@/services/searchService';
import { formatMoney } from '@/utils/numbers';

type SpaceListItemProps = { space: SpaceCard; onPress: (space: SpaceCard) => void };

/** One space in a list, with its total when the list is for a period. */
export function SpaceListItem({ space, onPress }: SpaceListItemProps) {
  const { t } = useTranslation();
  const hourlyPrice = t('common.pricePerHour', { price: formatMoney(space.pricePerHour) });
  const dailyPrice =
    space.pricePerDay && t('common.pricePerDay', { price: formatMoney(space.pricePerDay) });
  const [mainPrice, secondaryPrice] =
    space.total === null ? [hourlyPrice, dailyPrice] : [formatMoney(space.total), hourlyPrice];

  return (
    <Touchable onPress={() => onPress(space)} className="flex-row items-start gap-3 py-3">
      <Photo url={space.thumbnailUrl} width={92} height={92} />
      <View className="flex-1 gap-1.5">
        <SpaceCaption space={space} />
        <View className="flex-row flex-wrap items-end gap-x-2 gap-y-1">
          <View className="shrink gap-1">
            <Rating average={space.ratingAvg} count={space.ratingCount} />
            <SpaceHighlight space={space} />
          </View>
          <View className="grow items-end">
            <Text variant="subtitle">{mainPrice}</Text>
            {secondaryPrice ? <Text variant="caption">{secondaryPrice}</Text> : null}
          </View>
        </View>
      </View>
    </Touchable>
  );
}
