import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpaceFeatures } from './SpaceFeatures';
import { SpaceOwner } from './SpaceOwner';
import { WeekAvailability } from './WeekAvailability';

import { Icon, Rating, Text } from '@/components/common';
import { LatestReviews } from '@/components/reviews/LatestReviews';
import type { Space } from '@/services/spaceService';
import { radii, useTheme } from '@/theme/theme';
import { formatDistance } from '@/utils/numbers';
import type { Instant } from '@/utils/time';

type SpaceDetailsProps = { space: Space; highlightedDay: Instant; distanceMeters?: number };

export function SpaceDetails({ space, highlightedDay, distanceMeters }: SpaceDetailsProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const location =
    distanceMeters === undefined
      ? space.address
      : t('space.addressAndDistance', {
          address: space.address,
          distance: formatDistance(distanceMeters),
        });

  return (
    <View
      className="gap-4 px-5 pb-6 pt-4"
      style={{
        marginTop: -radii.sheet,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: scheme === 'light' ? colors.surface : colors.background,
      }}>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {space.title}
        </Text>
        <View className="flex-row items-start gap-3">
          <Text selectable variant="caption" className="flex-1">
            {location}
          </Text>
          <Rating average={space.ratingAvg} count={space.ratingCount} />
        </View>
      </View>
      <SpaceFeatures space={space} />
      <WeekAvailability space={space} highlightedDay={highlightedDay} />
      <View className="gap-2">
        <Text role="heading" variant="subtitle">
          {t('space.rules')}
        </Text>
        {space.rules ? <Text color="onSurfaceVariant">{space.rules}</Text> : null}
        <View className="flex-row gap-2">
          <Icon name="shield-checkmark" size={18} color="success" />
          <Text variant="caption" className="flex-1">
            {t('space.cancellationPolicy')}
          </Text>
        </View>
      </View>
      <SpaceOwner space={space} />
      <LatestReviews space={space} />
    </View>
  );
}
