import { View } from 'react-native';

import { Skeleton } from '@/components/common';

/** The shape of a `SpaceListItem` or of the mini card. */
export function SpaceCardSkeleton() {
  return (
    <View className="flex-row gap-3">
      <Skeleton className="size-[92px]" />
      <View className="flex-1 justify-center gap-3">
        <Skeleton className="h-5 w-4/5" />
        <Skeleton className="h-4 w-3/5" />
        <Skeleton className="h-5 w-2/5" />
      </View>
    </View>
  );
}

export function SpaceListSkeleton() {
  return (
    <View className="gap-6 px-5 pt-3">
      {[0, 1, 2, 3, 4].map((index) => (
        <SpaceCardSkeleton key={index} />
      ))}
    </View>
  );
}
