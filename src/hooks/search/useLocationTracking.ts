import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { CITY_ZOOM, type MapController } from './useMapCamera';
import { useUserLocation } from './useUserLocation';

import { useConfig } from '@/hooks/common/useConfig';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { UserLocation } from '@/services/locationService';
import { clearPlace, useSearchStore } from '@/stores/searchStore';
import type { Coordinates } from '@/utils/geography';

/** Centres `map` on the user at launch, on request and after Settings, or reports why not. */
export function useLocationTracking(map: MapController) {
  const isOnline = useIsOnline();
  const defaultCity = useConfig().data?.defaultCity;
  const [isProblemDismissed, setIsProblemDismissed] = useState(false);
  const { location, isLocating, locateUser } = useUserLocation(moveToInitialLocation);
  const hasOpenedSettings = useRef(false);

  // A user who has begun to search no longer needs the advice.
  useEffect(
    () =>
      useSearchStore.subscribe(({ place, filters }, previousState) => {
        if (place !== previousState.place || filters !== previousState.filters) {
          setIsProblemDismissed(true);
        }
      }),
    []
  );

  function centerOnUser(coordinates: Coordinates) {
    hasOpenedSettings.current = false;
    clearPlace();
    map.moveTo(coordinates);
  }

  const handleLocationChange = useEffectEvent(() => {
    if (hasOpenedSettings.current && location?.coordinates) {
      centerOnUser(location.coordinates);
    }
  });
  useEffect(() => handleLocationChange(), [location]);

  function openSettings() {
    hasOpenedSettings.current = true;
    void Linking.openSettings();
  }

  function moveToInitialLocation({ coordinates }: UserLocation) {
    // Offline, only the last viewport has pins.
    if (!isOnline || !map.isAtInitialCamera()) {
      return;
    }
    const [lastPlace] = useSearchStore.getState().recentPlaces;
    if (coordinates) {
      centerOnUser(coordinates);
    } else if (lastPlace) {
      map.moveTo(lastPlace);
    } else if (defaultCity) {
      map.moveTo(defaultCity, CITY_ZOOM);
    }
  }

  async function moveToUser() {
    const { coordinates } = await locateUser();
    setIsProblemDismissed(false);
    if (coordinates) {
      centerOnUser(coordinates);
    }
  }

  const showsProblem = isOnline && !isProblemDismissed;
  return {
    coordinates: location?.coordinates,
    problem: showsProblem && location?.status !== 'granted' ? location?.status : undefined,
    isLocating,
    moveToUser,
    openSettings,
    dismissProblem: () => setIsProblemDismissed(true),
  };
}
