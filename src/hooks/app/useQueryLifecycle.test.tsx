import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useQueryLifecycle } from './useQueryLifecycle';

import { useVehicles } from '@/hooks/vehicles/useVehicles';
import { fakeServer } from '@/testing/fakeServer';
import { advanceTime, renderWithProviders } from '@/testing/render';

function QueryConsumer() {
  useQueryLifecycle();
  useVehicles();
  return null;
}

async function setAppState(state) {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => subscriptions.forEach(([, listener]) => listener(state)));
  await advanceTime(0);
}

async function setConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected }));
  await advanceTime(0);
}

beforeEach(async () => {
  fakeServer.onGet('/me/vehicles').reply(200, []);
  await renderWithProviders(<QueryConsumer />);
});

afterEach(() => focusManager.setFocused(undefined));

test('refetches stale data on returning to the foreground', async () => {
  await setAppState('background');
  await advanceTime(60_000);

  await setAppState('active');

  expect(fakeServer.history.get).toHaveLength(2);
});

test('reads the connection state on returning to the foreground', async () => {
  await setAppState('background');

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('refetches stale data when the connection returns', async () => {
  await setConnected(false);
  await advanceTime(60_000);

  await setConnected(true);

  expect(fakeServer.history.get).toHaveLength(2);
});
