import { NavigationContainer } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import { Portal } from 'react-native-paper';

import { FakeDateTimePicker } from './adapters/FakeDateTimePicker';
import { fakeAppearanceAdapter } from './adapters/fakeAppearanceAdapter';
import { fakeCheckoutAdapter } from './adapters/fakeCheckoutAdapter';
import { fakeExternalAppsAdapter } from './adapters/fakeExternalAppsAdapter';
import { fakeFilesAdapter } from './adapters/fakeFilesAdapter';
import { fakeMapAdapter } from './adapters/fakeMapAdapter';
import { fakeNotificationsAdapter } from './adapters/fakeNotificationsAdapter';
import { fakeOfflinePhotosAdapter } from './adapters/fakeOfflinePhotosAdapter';

import { AppProviders } from '@/AppProviders';
import { AppNavigation } from '@/navigation/AppNavigation';
import { queryClient } from '@/services/queryClient';
import { startSession } from '@/stores/sessionStore';

export const CURRENT_USER_ID = 'current-user';

const TAB_NAMES = ['Map', 'Bookings', 'MySpaces', 'Chats', 'Profile'];

const fakeAdapters = {
  appearance: fakeAppearanceAdapter,
  checkout: fakeCheckoutAdapter,
  DateTimePicker: FakeDateTimePicker,
  externalApps: fakeExternalAppsAdapter,
  files: fakeFilesAdapter,
  map: fakeMapAdapter,
  notifications: fakeNotificationsAdapter,
  offlinePhotos: fakeOfflinePhotosAdapter,
};

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}

async function renderRoot(element) {
  render(
    <QueryClientProvider client={queryClient}>
      <AppProviders adapters={fakeAdapters}>{element}</AppProviders>
    </QueryClientProvider>
  );
  await advanceTime(0);
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

/** Render `element` inside the app's providers and return the user who operates it. */
export function renderWithProviders(element) {
  return renderRoot(
    <NavigationContainer>
      <Portal.Host>{element}</Portal.Host>
    </NavigationContainer>
  );
}

export function renderSignedOut() {
  return renderRoot(<AppNavigation />);
}

/** Render the signed-in app at a tab, or at a stack screen above the Profile tab. */
export function renderRoute(name, params) {
  startSession({ token: 'session-token', userId: CURRENT_USER_ID });
  const isTab = TAB_NAMES.includes(name);
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: isTab ? name : 'Profile' }] } };
  const routes = isTab ? [tabsRoute] : [tabsRoute, { name, params }];
  return renderRoot(<AppNavigation initialState={{ routes }} />);
}
