import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeNotificationsAdapter as notifications } from '@/testing/adapters/fakeNotificationsAdapter';
import { renderDetail } from '@/testing/bookingDetailScreen';
import { buildBooking } from '@/testing/builders/bookings';
import { advanceTime } from '@/testing/render';

async function renderWithBlockedNotifications(status) {
  notifications.isPermissionBlocked.mockResolvedValueOnce(true);
  const user = await renderDetail(buildBooking({ status }));
  await screen.findByText(/^Notifications are off/);
  return user;
}

test.each([
  ['requested', /miss the owner’s answer/],
  ['paid', /can’t remind you/],
])('a %s booking says what blocked notifications withhold', async (status, expectedText) => {
  await renderWithBlockedNotifications(status);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the warning leads to Settings', async () => {
  const user = await renderWithBlockedNotifications('paid');

  await user.press(screen.getByRole('button', { name: 'Settings' }));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the warning disappears when the driver returns with notifications on', async () => {
  await renderWithBlockedNotifications('paid');

  act(() => focusManager.onFocus());
  await advanceTime(100);

  expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
});
