import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Rating, Text, Touchable } from '@/components/common';
import { useDirections } from '@/hooks/space/useDirections';
import type { SpaceCard } from '@/services/searchService';
import type { Space } from '@/services/spaceService';
import { formatDistance } from '@/utils/numbers';

type SpaceTitleProps = { space: Space | SpaceCard; distanceMeters?: number };

/** The title, the rating and the address, which opens directions. */
export function SpaceTitle({ space, distanceMeters }: SpaceTitleProps) {
  const { t } = useTranslation();
  const openDirections = useDirections(space);
  const location =
    distanceMeters === undefined
      ? space.address
      : t('space.addressAndDistance', {
          address: space.address,
          distance: formatDistance(distanceMeters),
        });

  return (
    <View className="gap-1">
      <Text role="heading" variant="title">
        {space.title}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Touchable
          role="link"
          accessibilityHint={t('space.addressHint')}
          onPress={openDirections}
          className="-my-[13px] shrink flex-row items-center gap-1 py-[13px]">
          <Icon name="navigate" size={14} color="primary" scalesWithText />
          <Text variant="label" color="primary" className="shrink">
            {location}
          </Text>
        </Touchable>
        <Rating average={space.ratingAvg} count={space.ratingCount} />
      </View>
    </View>
  );
}
