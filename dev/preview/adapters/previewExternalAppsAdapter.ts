import type { ExternalAppsAdapter } from '@/adapters/externalApps/ExternalAppsAdapter';

/** Shows what a phone would hand to another app. */
export const previewExternalAppsAdapter: ExternalAppsAdapter = {
  openDirections: async ({ lat, lon }) =>
    window.alert(`A phone opens its maps app here, at ${lat}, ${lon}.`),
  shareText: async (text) => window.alert(`A phone opens its share sheet here, with:\n\n${text}`),
};
