import * as Notifications from 'expo-notifications';

import { nativeNotificationsAdapter } from './nativeNotificationsAdapter';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
}));

const REMINDER = { time: 0, body: 'Lesnaya 5', link: 'dvorik://bookings/1' };

test('a rejected reminder does not prevent the later ones', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('The time has passed'));

  await nativeNotificationsAdapter.replaceReminders([
    { ...REMINDER, title: 'Start' },
    { ...REMINDER, title: 'End' },
  ]);

  const [lastRequest] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(lastRequest.content.title).toBe('End');
});
