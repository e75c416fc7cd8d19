import { Appearance } from 'react-native';

import type { AppearanceAdapter } from './AppearanceAdapter';

export const nativeAppearanceAdapter: AppearanceAdapter = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
