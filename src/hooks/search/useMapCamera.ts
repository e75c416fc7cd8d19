import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useUserLocation } from './useUserLocation';

import { MAX_ZOOM, MIN_ZOOM } from '@/adapters/map/MapAdapter';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { UserLocation } from '@/services/locationService';
import { clearPlace, setViewport, useSearchStore } from '@/stores/searchStore';
import { clampNumber } from '@/utils/bookingPeriods';
import type { Coordinates, MapCamera, Viewport } from '@/utils/geography';

const STREET_ZOOM = 15;
const ZOOM_STEP = 2;

/**
 * Where the map looks. From `initialCamera` it moves to the user's location or, without one, to the
 * last searched place, and afterwards to each place that the user selects.
 */
export function useMapCamera(initialCamera: MapCamera) {
  const isOnline = useIsOnline();
  const [camera, setCamera] = useState(initialCamera);
  const [isProblemDismissed, setIsProblemDismissed] = useState(false);
  const hasUserMovedMap = useRef(false);
  const { location, isLocating, locateUser } = useUserLocation(moveToInitialLocation);

  function moveToUserCoordinates(center: Coordinates) {
    clearPlace();
    setCamera({ center, zoom: STREET_ZOOM });
  }

  function moveToInitialLocation({ coordinates }: UserLocation) {
    // Offline, only the last viewport has pins.
    if (hasUserMovedMap.current || !onlineManager.isOnline()) {
      return;
    }
    const [lastPlace] = useSearchStore.getState().recentPlaces;
    if (coordinates) {
      moveToUserCoordinates(coordinates);
    } else if (lastPlace) {
      setCamera({ center: lastPlace, zoom: STREET_ZOOM });
    }
  }

  useEffect(
    () =>
      useSearchStore.subscribe(({ place }, previousState) => {
        if (place && place !== previousState.place) {
          hasUserMovedMap.current = true;
          setIsProblemDismissed(true);
          setCamera({ center: place, zoom: STREET_ZOOM });
        }
      }),
    []
  );

  function handleViewportChange(viewport: Viewport, cause: 'gesture' | 'camera') {
    hasUserMovedMap.current ||= cause === 'gesture';
    setViewport(viewport);
  }

  async function moveToUser() {
    const { coordinates } = await locateUser();
    if (coordinates) {
      moveToUserCoordinates(coordinates);
    } else {
      setIsProblemDismissed(false);
    }
  }

  function changeZoom(step: number, center?: Coordinates) {
    const current = useSearchStore.getState().viewport ?? camera;
    const zoom = clampNumber(current.zoom + step, MIN_ZOOM, MAX_ZOOM);
    hasUserMovedMap.current = true;
    setCamera({ center: center ?? current.center, zoom });
  }

  const showsProblem = isOnline && !isProblemDismissed;
  return {
    camera,
    location,
    isLocating,
    locationProblem: showsProblem && location?.status !== 'granted' ? location?.status : undefined,
    dismissLocationProblem: () => setIsProblemDismissed(true),
    handleViewportChange,
    moveToUser,
    zoomToCluster: (center: Coordinates) => changeZoom(ZOOM_STEP, center),
    zoomOut: () => changeZoom(-ZOOM_STEP),
  };
}
