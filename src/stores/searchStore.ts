import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { subscribeToSignOut } from './sessionStore';

import type { Place } from '@/services/placeService';
import type { SortOrder } from '@/services/searchService';
import { hasSameBounds, type Viewport } from '@/utils/geography';
import type { SearchFilters } from '@/utils/search/filters';

const MAX_RECENT_PLACE_COUNT = 6;

type SearchState = {
  viewport: Viewport | null;
  /** The place shown in the search bar. */
  place: Place | null;
  /** Newest first. */
  recentPlaces: Place[];
  filters: SearchFilters;
  sortOrder: SortOrder;
};

export const useSearchStore = create<SearchState>()(
  persist(
    (): SearchState => ({
      viewport: null,
      place: null,
      recentPlaces: [],
      filters: {},
      sortOrder: 'distance',
    }),
    createPersistOptions('search')
  )
);

/** The saved, calculated and measured bounds of one view differ slightly, and need one request. */
export function setViewport(viewport: Viewport): void {
  const currentViewport = useSearchStore.getState().viewport;
  if (!currentViewport || !hasSameBounds(currentViewport, viewport)) {
    useSearchStore.setState({ viewport });
  }
}

export function selectPlace(place: Place): void {
  useSearchStore.setState(({ recentPlaces }) => {
    const otherPlaces = recentPlaces.filter(({ label }) => label !== place.label);
    return {
      // A new object, so that choosing the same place again still moves the map.
      place: { ...place },
      recentPlaces: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT),
    };
  });
}

export function subscribeToPlaceSelection(listener: (place: Place) => void): () => void {
  return useSearchStore.subscribe(({ place }, previousState) => {
    if (place && place !== previousState.place) {
      listener(place);
    }
  });
}

export function clearPlace(): void {
  useSearchStore.setState({ place: null });
}

export function clearRecentPlaces(): void {
  useSearchStore.setState({ recentPlaces: [] });
}

export function updateFilters(changes: SearchFilters): void {
  useSearchStore.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function clearFilters(): void {
  useSearchStore.setState({ filters: {} });
}

export function setSortOrder(sortOrder: SortOrder): void {
  useSearchStore.setState({ sortOrder });
}

subscribeToSignOut(() => useSearchStore.setState(useSearchStore.getInitialState()));
