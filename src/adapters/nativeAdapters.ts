import { Platform } from 'react-native';

import type { Adapters } from './Adapters';
import { nativeAppearanceAdapter } from './appearance/nativeAppearanceAdapter';
import { nativeCheckoutAdapter } from './checkout/nativeCheckoutAdapter';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { nativeExternalAppsAdapter } from './externalApps/nativeExternalAppsAdapter';
import { nativeFilesAdapter } from './files/nativeFilesAdapter';
import { nativeMapAdapter } from './map/nativeMapAdapter';
import { nativeNotificationsAdapter } from './notifications/nativeNotificationsAdapter';
import { nativeOfflinePhotosAdapter } from './offlinePhotos/nativeOfflinePhotosAdapter';

export const nativeAdapters: Adapters = {
  appearance: nativeAppearanceAdapter,
  checkout: nativeCheckoutAdapter,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  externalApps: nativeExternalAppsAdapter,
  files: nativeFilesAdapter,
  map: nativeMapAdapter,
  notifications: nativeNotificationsAdapter,
  offlinePhotos: nativeOfflinePhotosAdapter,
};
