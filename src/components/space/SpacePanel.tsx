import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Rating, Text } from '@/components/common';
import type { Space } from '@/services/spaceService';
import { radii, useTheme } from '@/theme/theme';
import { formatDistance } from '@/utils/numbers';

type SpacePanelProps = PropsWithChildren<{
  space: Pick<Space, 'title' | 'address' | 'ratingAvg' | 'ratingCount'>;
  distanceMeters?: number;
}>;

/** The panel that overlaps the photo: the title, address and rating, then `children`. */
export function SpacePanel({ space, distanceMeters, children }: SpacePanelProps) {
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
      {children}
    </View>
  );
}
