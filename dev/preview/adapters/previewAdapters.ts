import type { Adapters } from '@/adapters/Adapters';
import { Linking } from 'react-native';

import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewAppearanceAdapter } from './previewAppearanceAdapter';
import { previewCheckoutAdapter } from './previewCheckoutAdapter';
import { previewExternalAppsAdapter } from './previewExternalAppsAdapter';
import { previewFilesAdapter } from './previewFilesAdapter';
import { previewMapAdapter } from './previewMapAdapter';
import { previewNotificationsAdapter } from './previewNotificationsAdapter';
import { previewOfflinePhotosAdapter } from './previewOfflinePhotosAdapter';

// react-native-web has no openSettings(), and a page cannot open the browser's own settings.
Linking.openSettings = async () =>
  window.alert("A phone opens the app's settings here. Use the browser's site settings instead.");

export const previewAdapters: Adapters = {
  appearance: previewAppearanceAdapter,
  checkout: previewCheckoutAdapter,
  DateTimePicker: PreviewDateTimePicker,
  externalApps: previewExternalAppsAdapter,
  files: previewFilesAdapter,
  map: previewMapAdapter,
  notifications: previewNotificationsAdapter,
  offlinePhotos: previewOfflinePhotosAdapter,
};
