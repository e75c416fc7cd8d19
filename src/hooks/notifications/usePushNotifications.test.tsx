import { act, screen } from '@testing-library/react-native';

import { setLanguage } from '@/stores/preferencesStore';
import { endSession } from '@/stores/sessionStore';
import { fakeNotificationsAdapter as notifications } from '@/testing/adapters/fakeNotificationsAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, renderRoute } from '@/testing/render';

async function tapPush(link) {
  const [listener] = notifications.subscribeToOpenedLinks.mock.lastCall;
  await act(async () => listener(link));
}

async function emitPushToken(token) {
  const [listener] = notifications.subscribeToPushToken.mock.lastCall;
  await act(async () => listener(token));
  await advanceTime(0);
}

async function renderBooking(status) {
  fakeServer.onGet('/bookings/booking-1').reply(200, buildBooking({ status }));
  await renderRoute('BookingDetail', { bookingId: 'booking-1' });
  await screen.findByText(buildBooking().space.title);
}

test('registers the device token', async () => {
  notifications.getPushToken.mockResolvedValueOnce('device-token');

  await renderRoute('Profile');
  await advanceTime(0);

  expect(getRequestBodies('put', '/me/push-token')).toEqual([{ token: 'device-token' }]);
});

test('registers a token that replaces the current one', async () => {
  notifications.getPushToken.mockResolvedValueOnce('first-token');
  await renderRoute('Profile');

  await emitPushToken('second-token');

  expect(getRequestBodies('put', '/me/push-token').at(-1)).toEqual({ token: 'second-token' });
});

test('registers a repeated token once', async () => {
  notifications.getPushToken.mockResolvedValueOnce('device-token');
  await renderRoute('Profile');

  await emitPushToken('device-token');

  expect(getRequestBodies('put', '/me/push-token')).toHaveLength(1);
});

test('renames the channels when the language changes', async () => {
  await renderRoute('Profile');

  await act(async () => setLanguage('ru'));

  expect(notifications.saveChannels.mock.lastCall[0].reminders).toBe('Напоминания о парковке');
});

test('registers nothing on a device without a token', async () => {
  await renderRoute('Profile');

  expect(fakeServer.history.put).toEqual([]);
});

test('opens the link of a tapped push', async () => {
  await renderRoute('Profile');

  await tapPush('dvorik://chats');

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

test('opens the link of the push that launched the app', async () => {
  notifications.subscribeToOpenedLinks.mockImplementationOnce((listener) => {
    listener('dvorik://spaces/space-1');
    return () => {};
  });

  await renderRoute('Profile');
  await advanceTime(0);

  expect(fakeServer.history.get.map((request) => request.url)).toContain('/spaces/space-1');
});

test('ignores a link that this version does not know', async () => {
  await renderRoute('Profile');

  await tapPush('dvorik://unknown/1');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

test('does not ask for permission at launch', async () => {
  await renderRoute('Profile');

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test.each(['requested', 'paid'])('asks for permission when a %s booking opens', async (status) => {
  await renderBooking(status);

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('does not ask for permission before a payment', async () => {
  await renderBooking('awaitingPayment');

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('asks for permission when a thread opens', async () => {
  await renderRoute('Thread', { threadId: 'thread-1' });

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('clears the tray on sign-out', async () => {
  await renderRoute('Profile');

  await act(async () => endSession());

  expect(notifications.dismissAll).toHaveBeenCalled();
});
