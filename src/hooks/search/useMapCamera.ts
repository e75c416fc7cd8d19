import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '@/adapters/map/MapAdapter';
import { setViewport, subscribeToPlaceSelection, useSearchStore } from '@/stores/searchStore';
import { clampNumber } from '@/utils/bookingPeriods';
import type { Coordinates, MapCamera, Viewport } from '@/utils/geography';
import { findRevealingCamera } from '@/utils/search/revealingCamera';

export const CITY_ZOOM = 14;
const STREET_ZOOM = 15;
const ZOOM_STEP = 1;
const LARGE_ZOOM_STEP = 2;

/** Where the map looks. It moves to each place that the user selects. */
export function useMapCamera(initialCamera: MapCamera) {
  const [camera, setCamera] = useState(initialCamera);
  const windowSize = useWindowDimensions();
  const hasMoved = useRef(false);

  function moveCamera(newCamera: MapCamera) {
    hasMoved.current = true;
    setCamera(newCamera);
  }

  useEffect(
    () => subscribeToPlaceSelection((place) => moveCamera({ center: place, zoom: STREET_ZOOM })),
    []
  );

  function handleViewportChange(viewport: Viewport, cause: 'gesture' | 'camera') {
    hasMoved.current ||= cause === 'gesture';
    setViewport(viewport);
  }

  function changeZoom(step: number, center?: Coordinates) {
    const current = useSearchStore.getState().viewport ?? camera;
    const zoom = clampNumber(current.zoom + step, MIN_ZOOM, MAX_ZOOM);
    moveCamera({ center: center ?? current.center, zoom });
  }

  function revealAboveCard(point: Coordinates) {
    const { viewport } = useSearchStore.getState();
    const revealingCamera = viewport && findRevealingCamera(point, viewport, windowSize);
    if (revealingCamera) {
      moveCamera(revealingCamera);
    }
  }

  return {
    camera,
    handleViewportChange,
    revealAboveCard,
    isAtInitialCamera: () => !hasMoved.current,
    moveTo: (center: Coordinates, zoom = STREET_ZOOM) => moveCamera({ center, zoom }),
    zoomToCluster: (center: Coordinates) => changeZoom(LARGE_ZOOM_STEP, center),
    widenArea: () => changeZoom(-LARGE_ZOOM_STEP),
    zoomIn: () => changeZoom(ZOOM_STEP),
    zoomOut: () => changeZoom(-ZOOM_STEP),
  };
}

export type MapController = ReturnType<typeof useMapCamera>;
