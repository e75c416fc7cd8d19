import { screen } from '@testing-library/react-native';

import { useSocketConnection } from './useSocketConnection';
import { useSocketEvent } from './useSocketEvent';

import { useVehicles } from '@/hooks/vehicles/useVehicles';
import { startSession, useSessionStore } from '@/stores/sessionStore';
import { buildErrorBody, fakeServer } from '@/testing/fakeServer';
import {
  acceptSocket,
  disconnectSocket,
  emitServerEvent,
  fakeSocket,
  io,
  refuseSocket,
} from '@/testing/fakeSocket';
import { advanceTime, renderWithProviders } from '@/testing/render';

const handleBookingUpdate = jest.fn();

function SocketConsumer() {
  useSocketConnection();
  useSocketEvent('booking:updated', handleBookingUpdate);
  useVehicles();
  return null;
}

beforeEach(async () => {
  fakeServer.onGet('/me/vehicles').reply(200, []);
  startSession({ token: 'session-token', userId: 'user-1' });
  await renderWithProviders(<SocketConsumer />);
  await acceptSocket();
});

test('opens one socket with the session token', () => {
  expect(io.mock.calls).toMatchObject([[expect.any(String), { auth: { token: 'session-token' } }]]);
});

test('passes an event to its listener', async () => {
  await emitServerEvent('booking:updated', { bookingId: 'booking-1' });

  expect(handleBookingUpdate).toHaveBeenCalledWith({ bookingId: 'booking-1' });
});

test('does not refetch on the first connection', () => {
  expect(fakeServer.history.get).toHaveLength(1);
});

test('refetches after a reconnect', async () => {
  await disconnectSocket();

  await acceptSocket();

  expect(fakeServer.history.get).toHaveLength(2);
});

test('reconnects after the server disconnects it', async () => {
  await disconnectSocket('io server disconnect');

  await advanceTime(1000);

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

test('waits longer after each refused handshake', async () => {
  await refuseSocket(undefined);
  await advanceTime(1000);

  await refuseSocket(undefined);
  await advanceTime(999);

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

test('keeps the session when the network fails', async () => {
  await disconnectSocket();

  await emitServerEvent('connect_error', new Error('websocket error'));

  expect(useSessionStore.getState().session).not.toBeNull();
});

test('ends the session when the handshake reports a deleted account', async () => {
  await refuseSocket(buildErrorBody('account_deleted'));

  expect(useSessionStore.getState().signOutReason).toMatchObject({ code: 'account_deleted' });
  expect(fakeSocket.disconnect).toHaveBeenCalled();
});

test('cancels a pending reconnect when it unmounts', async () => {
  await disconnectSocket('io server disconnect');

  screen.unmount();
  await advanceTime(10_000);

  expect(fakeSocket.connect).not.toHaveBeenCalled();
});
