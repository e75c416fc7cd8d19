import 'react-native-gesture-handler/jestSetup';
import '@/locales/i18n';

import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { Platform, ReactNativeVersion } from 'react-native';

import { setLocation } from './fakeLocation';
import { fakeServer } from './fakeServer';

import { queryClient } from '@/services/queryClient';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useRevocationStore } from '@/stores/revocationStore';
import { endSession } from '@/stores/sessionStore';
import { hideToast } from '@/stores/toastStore';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@sentry/react-native', () => ({
  ErrorBoundary: jest.requireActual('@sentry/react').ErrorBoundary,
  init: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-location', () => jest.requireActual('./fakeLocation'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('socket.io-client', () => jest.requireActual('./fakeSocket'));

// The preset reports version 1000.0.0, for which React Navigation picks deprecated APIs.
Platform.constants.reactNativeVersion = ReactNativeVersion;

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  // Wednesday 12 May 2027, 09:00 in Moscow. Queries such as findByText() advance the timers.
  jest.useFakeTimers({ now: new Date('2027-05-12T06:00:00Z') });
  jest.spyOn(moment.tz, 'guess').mockReturnValue('Europe/Moscow');
});

afterEach(() => {
  cleanup();
  endSession();
  hideToast();
  setLocation();
  queryClient.clear();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useRevocationStore.setState(useRevocationStore.getInitialState());
  onlineManager.setOnline(true);
  fakeServer.reset();
  jest.clearAllMocks();
  jest.clearAllTimers();
});
