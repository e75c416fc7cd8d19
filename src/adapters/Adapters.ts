import { createContext, use } from 'react';

import type { AppearanceAdapter } from './appearance/AppearanceAdapter';
import type { CheckoutAdapter } from './checkout/CheckoutAdapter';
import type { DateTimePickerAdapter } from './dateTimePicker/DateTimePickerAdapter';
import type { ExternalAppsAdapter } from './externalApps/ExternalAppsAdapter';
import type { FilesAdapter } from './files/FilesAdapter';
import type { MapAdapter } from './map/MapAdapter';
import type { NotificationsAdapter } from './notifications/NotificationsAdapter';
import type { OfflinePhotosAdapter } from './offlinePhotos/OfflinePhotosAdapter';

/** The device capabilities that exist only on a phone. The entry point supplies them. */
export type Adapters = {
  appearance: AppearanceAdapter;
  checkout: CheckoutAdapter;
  DateTimePicker: DateTimePickerAdapter;
  externalApps: ExternalAppsAdapter;
  files: FilesAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  offlinePhotos: OfflinePhotosAdapter;
};

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters() was called outside AdaptersContext.');
  }
  return adapters;
}
