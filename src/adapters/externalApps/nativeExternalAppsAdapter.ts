import { Linking, Platform, Share } from 'react-native';

import type { ExternalAppsAdapter } from './ExternalAppsAdapter';

export const nativeExternalAppsAdapter: ExternalAppsAdapter = {
  async openDirections({ lat, lon }) {
    const point = `${lat},${lon}`;
    // On Android, every installed maps app answers `geo:`, and the user chooses one.
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${point}&dirflg=d`
        : `geo:${point}?q=${point}`
    );
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
