import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { startSession } from '@/stores/sessionStore';
import { fakeServer } from '@/testing/fakeServer';
import { io } from '@/testing/fakeSocket';
import { advanceTime, CURRENT_USER_ID, renderRoute, renderSignedOut } from '@/testing/render';

const SESSION = { token: 'session-token', userId: CURRENT_USER_ID };

function listRequestedPaths() {
  return fakeServer.history.get.map(({ url }) => url);
}

async function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url }));
  await advanceTime(1000);
}

/** Start the signed-in app from `url`, which the system reports after `delayMs`. */
async function launchFromLink(url, delayMs) {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, delayMs, url))
  );
  startSession(SESSION);
  await renderSignedOut();
  await advanceTime(delayMs);
  await advanceTime(1000);
}

test.each([
  ['dvorik://spaces/space-1', '/spaces/space-1'],
  ['dvorik://bookings/booking-1', '/bookings/booking-1'],
  ['dvorik://chats/thread-1', '/threads/thread-1'],
  ['dvorik://my-spaces/space-1', '/me/spaces/space-1'],
  ['dvorik://earnings', '/owner/earnings'],
  ['app://payment-return?booking=booking-1', '/bookings/booking-1'],
])('%s opens the screen that loads %s', async (url, expectedPath) => {
  await renderRoute('Profile');

  await openLink(url);

  expect(listRequestedPaths()).toContain(expectedPath);
});

test('a slow cold start from the return link opens the booking', async () => {
  await launchFromLink('app://payment-return?booking=booking-1', 500);

  expect(listRequestedPaths()).toContain('/bookings/booking-1');
});

test('a link to a tab returns to the mounted tabs and their socket', async () => {
  await renderRoute('Space', { spaceId: 'space-1' });

  await openLink('dvorik://chats');

  expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  expect(io).toHaveBeenCalledTimes(1);
});

test('a link that arrives while signed out opens after sign-in', async () => {
  await renderSignedOut();
  await openLink('dvorik://spaces/space-1');

  await act(async () => startSession(SESSION));
  await advanceTime(1000);

  expect(listRequestedPaths()).toContain('/spaces/space-1');
});
