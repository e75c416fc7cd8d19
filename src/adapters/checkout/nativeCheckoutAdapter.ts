import { AppState, Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import type { CheckoutAdapter } from './CheckoutAdapter';

const RETURN_URL = 'app://payment-return';

/** iOS refuses to present the browser behind a system prompt, such as a permission request. */
function waitUntilForeground(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export const nativeCheckoutAdapter: CheckoutAdapter = {
  async openCheckout(checkoutUrl) {
    await waitUntilForeground();
    // Without a Custom Tabs browser on Android, the return link brings the driver back.
    if (!(await InAppBrowser.isAvailable())) {
      await Linking.openURL(checkoutUrl);
      return;
    }
    if (Platform.OS === 'android') {
      // When the app's icon closes the tab, openAuth() stays pending until the next foregrounding.
      // Without `showInRecents`, a switch to a banking app destroys the tab.
      await InAppBrowser.open(checkoutUrl, { showInRecents: true, showTitle: true });
      return;
    }
    // iOS asks for permission to "sign in" before a session that shares Safari's cookies.
    await InAppBrowser.openAuth(checkoutUrl, RETURN_URL, { ephemeralWebSession: true });
  },
};
