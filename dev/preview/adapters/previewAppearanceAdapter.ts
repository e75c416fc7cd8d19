import type { AppearanceAdapter } from '@/adapters/appearance/AppearanceAdapter';

export const previewAppearanceAdapter: AppearanceAdapter = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
};
