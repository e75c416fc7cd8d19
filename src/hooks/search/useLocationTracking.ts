import { useEffect, useState } from 'react';

import { CITY_ZOOM, type useMapCamera } from './useMapCamera';
import { useUserLocation } from './useUserLocation';

import { useConfig } from '@/hooks/common/useConfig';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { UserLocation } from '@/services/locationService';
import { clearPlace, subscribeToPlaceSelection, useSearchStore } from '@/stores/searchStore';

/** Centres `map` on the user at launch and on request, and reports why it could not. */
export function useLocationTracking(map: ReturnType<typeof useMapCamera>) {
  const isOnline = useIsOnline();
  const defaultCity = useConfig().data?.defaultCity;
  const [isProblemDismissed, setIsProblemDismissed] = useState(false);
  const { location, isLocating, locateUser } = useUserLocation(moveToInitialLocation);

  useEffect(() => subscribeToPlaceSelection(() => setIsProblemDismissed(true)), []);

  function moveToInitialLocation({ coordinates }: UserLocation) {
    // Offline, only the last viewport has pins.
    if (!isOnline || !map.isAtInitialCamera()) {
      return;
    }
    const center = coordinates ?? useSearchStore.getState().recentPlaces[0];
    if (coordinates) {
      clearPlace();
    }
    if (center) {
      map.moveTo(center);
    } else if (defaultCity) {
      map.moveTo(defaultCity, CITY_ZOOM);
    }
  }

  async function moveToUser() {
    const { coordinates } = await locateUser();
    setIsProblemDismissed(false);
    if (coordinates) {
      clearPlace();
      map.moveTo(coordinates);
    }
  }

  const showsProblem = isOnline && !isProblemDismissed;
  return {
    coordinates: location?.coordinates,
    problem: showsProblem && location?.status !== 'granted' ? location?.status : undefined,
    isLocating,
    moveToUser,
    dismissProblem: () => setIsProblemDismissed(true),
  };
}
