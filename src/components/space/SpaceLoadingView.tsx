import { View } from 'react-native';

import { SpaceActionBar } from './SpaceActionBar';
import { SpaceHeader } from './SpaceHeader';
import { SpacePanel } from './SpacePanel';
import { SpaceTitle } from './SpaceTitle';

import { LoadingView, Photo, Screen, Skeleton } from '@/components/common';
import { usePhotoHeight } from '@/hooks/space/usePhotoHeight';
import type { SpaceCard } from '@/services/searchService';
import type { IsoPeriod } from '@/utils/bookingPeriods';

type SpaceLoadingViewProps = {
  /** The search result that opened the screen. A link has none. */
  card: SpaceCard | undefined;
  period?: IsoPeriod;
  distanceMeters?: number;
};

function TileRowSkeleton({ tileCount, className }: { tileCount: number; className: string }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: tileCount }, (_value, index) => (
        <Skeleton key={index} className={`flex-1 ${className}`} />
      ))}
    </View>
  );
}

/** The Space screen while the space loads, with everything that `card` already gives. */
export function SpaceLoadingView({ card, period, distanceMeters }: SpaceLoadingViewProps) {
  const photoHeight = usePhotoHeight();

  return (
    <Screen isPlain isEdgeToEdge>
      <SpaceHeader isOverPhoto />
      <View className="flex-1 overflow-hidden">
        <Photo url={card?.thumbnailUrl} width="100%" height={photoHeight} borderRadius={0} />
        <SpacePanel>
          {card && <SpaceTitle space={card} distanceMeters={distanceMeters} />}
          <LoadingView>
            <View className="gap-4">
              {!card && (
                <View className="gap-2">
                  <Skeleton className="h-7 w-3/4" />
                  <Skeleton className="h-4 w-1/2" />
                </View>
              )}
              <TileRowSkeleton tileCount={3} className="h-[74px]" />
              <Skeleton className="h-5 w-1/3" />
              <TileRowSkeleton tileCount={7} className="h-12" />
              <Skeleton className="h-5 w-1/4" />
              <Skeleton className="h-16" />
            </View>
          </LoadingView>
        </SpacePanel>
      </View>
      {card && <SpaceActionBar space={card} period={period} />}
    </Screen>
  );
}
