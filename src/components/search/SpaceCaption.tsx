import { View } from 'react-native';

import { Text } from '@/components/common';
import type { SpaceCard } from '@/services/searchService';
import { formatDistance } from '@/utils/numbers';

/** A space's title over its address. The distance comes first, so a long address cannot cut it. */
export function SpaceCaption({ space }: { space: SpaceCard }) {
  const { title, address, distanceMeters } = space;

  return (
    <View>
      <Text variant="bodyBold" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {distanceMeters === null ? address : `${formatDistance(distanceMeters)} · ${address}`}
      </Text>
    </View>
  );
}
