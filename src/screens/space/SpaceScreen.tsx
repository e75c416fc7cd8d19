import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen, Skeleton } from '@/components/common';
import { SpaceActionBar } from '@/components/space/SpaceActionBar';
import { SpaceDetails } from '@/components/space/SpaceDetails';
import { SpaceFallback } from '@/components/space/SpaceFallback';
import { SpaceHeader } from '@/components/space/SpaceHeader';
import { SpaceLoadingView } from '@/components/space/SpaceLoadingView';
import { PHOTO_HEIGHT, SpacePhotos } from '@/components/space/SpacePhotos';
import { getStoredSpaceCard } from '@/hooks/space/spaceCardCache';
import { useSpace } from '@/hooks/space/useSpace';
import type { ScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/utils/apiError';
import { getNow } from '@/utils/clock';

function SpaceSkeleton() {
  return (
    <View className="gap-4 px-5">
      <Skeleton className="h-48" />
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-[72px]" />
      <Skeleton className="h-12" />
      <Skeleton className="h-24" />
    </View>
  );
}

export function SpaceScreen({ navigation, route }: ScreenProps<'Space'>) {
  const { spaceId, period, distanceMeters } = route.params;
  const spaceQuery = useSpace(spaceId);
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  const space = spaceQuery.data;
  const card = getStoredSpaceCard(spaceId);

  if (spaceQuery.isLoading && card) {
    return <SpaceLoadingView card={card} distanceMeters={distanceMeters} />;
  }
  // A failed refetch keeps the saved space, unless it shows that the space is no longer listed.
  if (!space || hasErrorCode(spaceQuery.error, 'not_found')) {
    return <SpaceFallback query={spaceQuery} skeleton={<SpaceSkeleton />} />;
  }
  return (
    <Screen isPlain isEdgeToEdge>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsPhotoVisible(event.nativeEvent.contentOffset.y < PHOTO_HEIGHT / 2)
        }>
        <SpacePhotos photos={space.photos} />
        <SpaceDetails
          space={space}
          highlightedDay={period?.start ?? getNow()}
          distanceMeters={distanceMeters}
        />
      </ScrollView>
      <SpaceHeader space={space} isOverPhoto={isPhotoVisible} />
      <SpaceActionBar
        space={space}
        onBook={() => navigation.navigate('BookingForm', { spaceId, period })}
      />
    </Screen>
  );
}
