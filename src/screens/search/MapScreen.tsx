import { useCallback, useState } from 'react';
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
import { useConfig } from '@/hooks/common/useConfig';
import { useLocationTracking } from '@/hooks/search/useLocationTracking';
import { CITY_ZOOM, useMapCamera } from '@/hooks/search/useMapCamera';
import { useMapMarkers } from '@/hooks/search/useMapMarkers';
import { useSearchOrigin } from '@/hooks/search/useSearchParameters';
import { useSearchRestoration } from '@/hooks/search/useSearchRestoration';
import { useSearchStore } from '@/stores/searchStore';
import type { MapCamera } from '@/utils/geography';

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
  const closeList = useCallback(() => setIsListOpen(false), []);
  const selectedPin = markers?.pins.find(({ id }) => id === selectedSpaceId);

  function selectSpace(spaceId: string | undefined) {
    setSelectedSpaceId(spaceId);
    closeList();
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
      <MapHeader>
        {location.problem && !isListOpen && (
          <LocationNotice
            status={location.problem}
            onRetry={location.moveToUser}
            onClose={location.dismissProblem}
          />
        )}
      </MapHeader>
      {isListOpen ? (
        <ResultsSheet
          spaceCount={spaceCount ?? 0}
          origin={origin}
          onZoomOut={map.zoomOut}
          onClose={closeList}
        />
      ) : (
        <View pointerEvents="box-none" className="absolute inset-x-4 bottom-6 gap-3">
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
              <AreaNotice query={query} onZoomOut={map.zoomOut} />
              <PassShortcut />
            </>
          )}
        </View>
      )}
    </Screen>
  );
}
