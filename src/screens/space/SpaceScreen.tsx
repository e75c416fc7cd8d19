import { useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ThemedRefreshControl } from '@/components/common';
import { PeriodTotal } from '@/components/space/PeriodTotal';
import { SpaceActionBar } from '@/components/space/SpaceActionBar';
import { SpaceDetails } from '@/components/space/SpaceDetails';
import { SpaceFallback } from '@/components/space/SpaceFallback';
import { SpaceHeader } from '@/components/space/SpaceHeader';
import { SpaceLoadingView } from '@/components/space/SpaceLoadingView';
import { SpacePhotos } from '@/components/space/SpacePhotos';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { getStoredSpaceCard } from '@/hooks/space/spaceCardCache';
import { usePhotoHeight } from '@/hooks/space/usePhotoHeight';
import { useSpace } from '@/hooks/space/useSpace';
import type { ScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/stores/sessionStore';
import { hasErrorCode } from '@/utils/apiError';
import { parsePeriod } from '@/utils/bookingPeriods';
import { getNow } from '@/utils/clock';

export function SpaceScreen({ route }: ScreenProps<'Space'>) {
  const { spaceId, period, distanceMeters } = route.params;
  const insets = useSafeAreaInsets();
  const photoHeight = usePhotoHeight();
  const spaceQuery = useSpace(spaceId);
  const refresh = usePullToRefresh(spaceQuery.refetch);
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  // The map lies below the first screenful, so opening the screen does not wait for a native map.
  const [hasScrolled, setHasScrolled] = useState(false);
  const space = spaceQuery.data;
  const isOwnSpace = useSessionStore((state) => state.session?.userId === space?.ownerId);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    setIsPhotoVisible(nativeEvent.contentOffset.y < photoHeight / 2);
    setHasScrolled(true);
  };

  if (spaceQuery.isLoading) {
    const card = getStoredSpaceCard(spaceId);
    return <SpaceLoadingView card={card} period={period} distanceMeters={distanceMeters} />;
  }
  // A failed refetch keeps the saved space, unless it shows that the space is no longer listed.
  if (!space || hasErrorCode(spaceQuery.error, 'not_found')) {
    return <SpaceFallback query={spaceQuery} />;
  }
  return (
    <Screen isPlain isEdgeToEdge>
      <SpaceHeader space={space} isOwnSpace={isOwnSpace} isOverPhoto={isPhotoVisible} />
      <ScrollView
        refreshControl={<ThemedRefreshControl progressViewOffset={insets.top} {...refresh} />}
        scrollEventThrottle={32}
        onScroll={handleScroll}>
        <SpacePhotos photos={space.photos} />
        <SpaceDetails
          space={space}
          highlightedDay={period?.start ?? getNow()}
          distanceMeters={distanceMeters}
          isMapMounted={hasScrolled}
        />
      </ScrollView>
      <SpaceActionBar space={space} period={period} isOwnSpace={isOwnSpace}>
        {period && !isOwnSpace && <PeriodTotal space={space} period={parsePeriod(period)} />}
      </SpaceActionBar>
    </Screen>
  );
}
