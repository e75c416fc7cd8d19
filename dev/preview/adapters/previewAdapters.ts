import type { Adapters } from '@/adapters/Adapters';

import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { previewCheckoutAdapter } from './previewCheckoutAdapter';
import { previewFilesAdapter } from './previewFilesAdapter';
import { previewMapAdapter } from './previewMapAdapter';
import { previewNotificationsAdapter } from './previewNotificationsAdapter';

export const previewAdapters: Adapters = {
  checkout: previewCheckoutAdapter,
  DateTimePicker: PreviewDateTimePicker,
  files: previewFilesAdapter,
  map: previewMapAdapter,
  notifications: previewNotificationsAdapter,
};
