import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { subscribeToSignOut } from './sessionStore';

import type { MapMarkers } from '@/services/searchService';

type MarkerState = { markers: MapMarkers | null; savedAt: number };

/** The latest markers of any viewport. The map shows them at launch, while loading and offline. */
export const useMarkerStore = create<MarkerState>()(
  persist((): MarkerState => ({ markers: null, savedAt: 0 }), createPersistOptions('markers'))
);

export function saveMarkers(markers: MapMarkers, savedAt: number): void {
  useMarkerStore.setState({ markers, savedAt });
}

subscribeToSignOut(() => useMarkerStore.setState(useMarkerStore.getInitialState()));
