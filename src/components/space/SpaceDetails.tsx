import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpaceFeatures } from './SpaceFeatures';
import { SpaceLocation } from './SpaceLocation';
import { SpaceOwner } from './SpaceOwner';
import { SpacePanel } from './SpacePanel';
import { SpaceTitle } from './SpaceTitle';
import { WeekAvailability } from './WeekAvailability';

import { Icon, Text } from '@/components/common';
import { LatestReviews } from '@/components/reviews/LatestReviews';
import type { Space } from '@/services/spaceService';
import type { Instant } from '@/utils/time';

type SpaceDetailsProps = {
  space: Space;
  highlightedDay: Instant;
  distanceMeters?: number;
  isMapMounted: boolean;
};

export function SpaceDetails(props: SpaceDetailsProps) {
  const { space, highlightedDay, distanceMeters, isMapMounted } = props;
  const { t } = useTranslation();

  return (
    <SpacePanel>
      <SpaceTitle space={space} distanceMeters={distanceMeters} />
      <SpaceFeatures space={space} />
      <WeekAvailability space={space} highlightedDay={highlightedDay} />
      <View className="gap-2">
        <Text role="heading" variant="subtitle">
          {t('space.rules')}
        </Text>
        {space.rules ? <Text color="onSurfaceVariant">{space.rules}</Text> : null}
        <View className="flex-row gap-2">
          <Icon name="shield-checkmark" size={18} color="success" scalesWithText />
          <Text variant="caption" className="flex-1">
            {t('space.cancellationPolicy')}
          </Text>
        </View>
      </View>
      <SpaceOwner space={space} />
      <LatestReviews space={space} />
      <SpaceLocation space={space} isMapMounted={isMapMounted} />
    </SpacePanel>
  );
}
