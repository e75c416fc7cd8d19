import { useState } from 'react';
import { View } from 'react-native';

import { QueryFallback, Screen, Skeleton } from '@/components/common';
import { PassShortcut } from '@/components/parking/PassShortcut';
import { AreaNotice } from '@/components/search/AreaNotice';
import { LocationNotice } from '@/components/search/LocationNotice';
import { MapButtons } from '@/components/search/MapButtons';
import { MapHeader } from '@/components/search/MapHeader';
import { ResultsSheet } from '@/components/search/ResultsSheet';
import { SpaceMap } from '@/components/search/SpaceMap';
import { SpacePreviewCard } from '@/components/search/SpacePreviewCard';
import { ZoomButtons } from '@/components/search/ZoomButtons';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { useBackPress } from '@/hooks/common/useBackPress';
import { useConfig } from '@/hooks/common/useConfig';
import { useLocationTracking } from '@/hooks/search/useLocationTracking';
import { CITY_ZOOM, useMapCamera } from '@/hooks/search/useMapCamera';
import { useMapMarkers } from '@/hooks/search/useMapMarkers';
import { useSearchOrigin } from '@/hooks/search/useSearchParameters';
import { useSearchRestoration } from '@/hooks/search/useSearchRestoration';
import { useSearchStore } from '@/stores/searchStore';
import type { MapCamera } from '@/utils/geography';
import { formatSpaceCount } from '@/utils/search/spaceCount';

export function MapScreen() {
  const isRestored = useSearchRestoration();
  const configQuery = useConfig();
  if (!isRestored) {
    return <Screen />;
  }
  const defaultCity = configQuery.data?.defaultCity;
  const initialCamera =
    useSearchStore.getState().viewport ?? (defaultCity && { center: defaultCity, zoom: CITY_ZOOM });

  if (!initialCamera) {
    return (
      <Screen>
        <QueryFallback query={configQuery} skeleton={<Skeleton className="m-4 flex-1" />} />
      </Screen>
    );
  }
  return <SearchMap initialCamera={initialCamera} />;
}

function SearchMap({ initialCamera }: { initialCamera: MapCamera }) {
  const map = useMapCamera(initialCamera);
  const { query, markers, spaceCount } = useMapMarkers();
  const location = useLocationTracking(map);
  const origin = useSearchOrigin(location.coordinates);
  const [selectedSpaceId, setSelectedSpaceId] = useState<string>();
  const [isListOpen, setIsListOpen] = useState(false);
  const selectedPin = markers?.pins.find(({ id }) => id === selectedSpaceId);

  useAnnouncement(query.data ? formatSpaceCount(spaceCount ?? 0) : null);
  useBackPress(isListOpen || selectedPin !== undefined, () =>
    isListOpen ? setIsListOpen(false) : setSelectedSpaceId(undefined)
  );

  function selectSpace(spaceId: string | undefined) {
    setSelectedSpaceId(spaceId);
    setIsListOpen(false);
    const pin = markers?.pins.find(({ id }) => id === spaceId);
    if (pin) {
      map.revealAboveCard(pin);
    }
  }

  return (
    <Screen isEdgeToEdge>
      <SpaceMap
        camera={map.camera}
        markers={markers}
        selectedPin={selectedPin}
        userCoordinates={location.coordinates}
        onViewportChange={map.handleViewportChange}
        onSelectSpace={selectSpace}
        onPressCluster={map.zoomToCluster}
      />
      <View pointerEvents="box-none" className="absolute inset-0">
        <MapHeader />
        {isListOpen ? (
          <ResultsSheet
            spaceCount={spaceCount ?? 0}
            origin={origin}
            map={map}
            onClose={() => setIsListOpen(false)}
          />
        ) : (
          <View pointerEvents="box-none" className="flex-1 gap-3 px-4 pb-6 pt-1">
            {location.problem && !selectedPin && (
              <LocationNotice
                status={location.problem}
                onOpenSettings={location.openSettings}
                onRetry={location.moveToUser}
                onClose={location.dismissProblem}
              />
            )}
            <ZoomButtons onZoomIn={map.zoomIn} onZoomOut={map.zoomOut} />
            <MapButtons
              spaceCount={spaceCount}
              isLoading={query.isLoading}
              hasLocation={location.coordinates !== undefined}
              isLocating={location.isLocating}
              onOpenList={() => setIsListOpen(true)}
              onLocate={location.moveToUser}
            />
            {selectedPin ? (
              <SpacePreviewCard pin={selectedPin} origin={origin} />
            ) : (
              <>
                <AreaNotice query={query} map={map} />
                <PassShortcut />
              </>
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}
