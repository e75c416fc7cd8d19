import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSearchParameters } from './useSearchParameters';

import { fetchMapMarkers } from '@/services/searchService';
import { saveMarkers, useMarkerStore } from '@/stores/markerStore';
import { getPhoneTimeZone, MINUTE_MS } from '@/utils/time';

/** The markers of the viewport. The previous ones stay until the new ones arrive. */
export function useMapMarkers() {
  const parameters = useSearchParameters();
  const savedMarkers = useMarkerStore((state) => state.markers);
  const query = useQuery({
    queryKey: ['search', 'markers', parameters],
    queryFn: parameters ? ({ signal }) => fetchMapMarkers(parameters, signal) : skipToken,
    // Availability changes at any moment, so every return to the map or to a viewport refetches.
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: MINUTE_MS,
  });
  const { data, dataUpdatedAt } = query;

  useEffect(() => {
    if (data) {
      saveMarkers(data, dataUpdatedAt);
    }
  }, [data, dataUpdatedAt]);

  const markers = data ?? savedMarkers;
  const spaceCount = markers?.clusters.reduce(
    (count, cluster) => count + cluster.spaceCount,
    markers.pins.length
  );
  return { query, markers, spaceCount };
}

/** The time zone of the area in view, in which the period filter is chosen and shown. */
export function useAreaTimeZone(): string {
  return useMarkerStore((state) => state.markers?.timeZone) ?? getPhoneTimeZone();
}
