import { AppState, Linking } from 'react-native';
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
    await InAppBrowser.openAuth(checkoutUrl, RETURN_URL, {
      // iOS asks for permission to "sign in" before a session that shares Safari's cookies.
      ephemeralWebSession: true,
      // Android otherwise destroys the tab when the driver switches to a banking app.
      showInRecents: true,
      showTitle: true,
    });
  },
};
