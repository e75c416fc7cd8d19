import { AppState, Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { nativeCheckoutAdapter } from './nativeCheckoutAdapter';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), open: jest.fn(), openAuth: jest.fn() },
}));

const CHECKOUT_URL = 'https://provider.example/checkout/1';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'active';
  InAppBrowser.isAvailable.mockResolvedValue(true);
});

async function openCheckoutBehindPrompt() {
  AppState.currentState = 'inactive';
  void nativeCheckoutAdapter.openCheckout(CHECKOUT_URL);
  await jest.advanceTimersByTimeAsync(0);
}

test('opens the page on iOS in a session that closes at the return link', async () => {
  await nativeCheckoutAdapter.openCheckout(CHECKOUT_URL);

  expect(InAppBrowser.openAuth).toHaveBeenCalledWith(
    CHECKOUT_URL,
    'app://payment-return',
    expect.anything()
  );
});

test('opens the page on Android in a tab that outlasts a switch to another app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeCheckoutAdapter.openCheckout(CHECKOUT_URL);

  expect(InAppBrowser.open).toHaveBeenCalledWith(
    CHECKOUT_URL,
    expect.objectContaining({ showInRecents: true })
  );
});

test('opens the default browser on a phone without an in-app one', async () => {
  InAppBrowser.isAvailable.mockResolvedValue(false);

  await nativeCheckoutAdapter.openCheckout(CHECKOUT_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(CHECKOUT_URL);
});

test('opens nothing while a system prompt covers the app', async () => {
  await openCheckoutBehindPrompt();

  expect(InAppBrowser.openAuth).not.toHaveBeenCalled();
});

test('opens the page once the system prompt has closed', async () => {
  await openCheckoutBehindPrompt();
  const [, handleStateChange] = AppState.addEventListener.mock.lastCall;

  handleStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(InAppBrowser.openAuth).toHaveBeenCalledTimes(1);
});
