import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE_TYPE_ICONS } from './spaceTypeIcons';

import { Icon, type IconName, Text } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { Space } from '@/services/spaceService';
import { formatLength } from '@/utils/numbers';

type Feature = { icon: IconName; title: string; caption: string };

const DIMENSION_ICONS = {
  maxHeightCm: 'resize-outline',
  lengthCm: 'swap-vertical-outline',
  widthCm: 'swap-horizontal-outline',
} as const;

function listFeatures(space: Space, t: TFunction): Feature[] {
  const approval = space.instantBooking ? 'instant' : 'byRequest';
  const features: Feature[] = [
    {
      icon: `${SPACE_TYPE_ICONS[space.type]}-outline`,
      title: t(`common.spaceTypes.${space.type}`),
      caption: t(`space.typeCaptions.${space.type}`),
    },
    {
      icon: space.instantBooking ? 'rocket-outline' : 'hourglass-outline',
      title: t(`space.${approval}.title`),
      caption: t(`space.${approval}.caption`),
    },
  ];
  if (space.evCharging) {
    features.push({
      icon: 'flash-outline',
      title: t('space.evCharging.title'),
      caption: t('space.evCharging.caption'),
    });
  }
  for (const dimension of ['maxHeightCm', 'lengthCm', 'widthCm'] as const) {
    const centimeters = space[dimension];
    if (centimeters !== null) {
      features.push({
        icon: DIMENSION_ICONS[dimension],
        title: t('space.upTo', { length: formatLength(centimeters) }),
        caption: t(`space.dimensions.${dimension}`),
      });
    }
  }
  return features;
}

export function SpaceFeatures({ space }: { space: Space }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const features = listFeatures(space, t);
  // Two columns keep the fourth of four tiles from filling a row alone.
  const flexBasis = features.length === 4 ? '40%' : '30%';

  return (
    <View className="flex-row flex-wrap gap-2">
      {features.map(({ icon, title, caption }) => (
        <View
          key={icon}
          accessible
          className="grow items-center rounded-field bg-surfaceVariant px-1 py-2.5"
          style={{ flexBasis: isLargeText ? '100%' : flexBasis }}>
          <Icon name={icon} size={20} color="primary" scalesWithText />
          <Text variant="label" className="mt-0.5 text-center">
            {title}
          </Text>
          <Text variant="micro" color="onSurfaceVariant" className="text-center">
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}
