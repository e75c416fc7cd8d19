import { View } from 'react-native';

import { Text } from '@/components/common';
import type { SpaceCard } from '@/services/searchService';
import { formatDistance } from '@/utils/numbers';

/** A space's title over its address. A long address is cut before the distance is. */
export function SpaceCaption({ space }: { space: SpaceCard }) {
  return (
    <View>
      <Text variant="bodyBold" numberOfLines={1}>
        {space.title}
      </Text>
      <View className="flex-row gap-1">
        <Text variant="caption" numberOfLines={1} className="shrink">
          {space.address}
        </Text>
        {space.distanceMeters !== null && (
          <Text variant="caption" className="shrink-0">
            · {formatDistance(space.distanceMeters)}
          </Text>
        )}
      </View>
    </View>
  );
}
