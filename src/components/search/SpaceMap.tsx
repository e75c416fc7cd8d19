import { useMemo } from 'react';

import type { MapCanvasProps, MapPress } from '@/adapters/map/MapAdapter';
import { MapView } from '@/components/map/MapView';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { MapMarkers, Pin } from '@/services/searchService';
import { useSearchStore } from '@/stores/searchStore';
import { useTheme } from '@/theme/theme';
import type { Coordinates } from '@/utils/geography';
import { playSelectionHaptic } from '@/utils/haptics';
import {
  buildMarkerSources,
  buildPositionSource,
  findPressedMarker,
} from '@/utils/search/mapSources';

type SpaceMapProps = Pick<MapCanvasProps, 'camera' | 'onViewportChange'> & {
  markers: MapMarkers | null;
  selectedPin: Pin | undefined;
  userCoordinates: Coordinates | undefined;
  /** Called with `undefined` for a press that hits no pin. */
  onSelectSpace: (spaceId: string | undefined) => void;
  onPressCluster: (center: Coordinates) => void;
};

/** The map with its pins, clusters, the searched place and the user's position. */
export function SpaceMap(props: SpaceMapProps) {
  const { markers, selectedPin, userCoordinates } = props;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const place = useSearchStore((state) => state.place);

  const sources = useMemo(
    () => [
      buildPositionSource('place', place, colors.tertiary),
      buildPositionSource('user', userCoordinates, colors.gradientStart),
      ...buildMarkerSources(markers, selectedPin, { colors, isOnline }),
    ],
    [place, userCoordinates, markers, selectedPin, colors, isOnline]
  );

  function handlePress(press: MapPress) {
    const marker = findPressedMarker(press);
    props.onSelectSpace(marker?.spaceId);
    if (marker) {
      playSelectionHaptic();
    }
    if (marker && !marker.spaceId) {
      props.onPressCluster(marker.center);
    }
  }

  return (
    <MapView
      camera={props.camera}
      sources={sources}
      onViewportChange={props.onViewportChange}
      onPress={handlePress}
    />
  );
}
