import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotificationsAdapter } from './nativeNotificationsAdapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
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

describe('channels', () => {
  const NAMES = { updates: 'Updates', reminders: 'Reminders' };

  afterEach(() => jest.restoreAllMocks());

  test('a reminder on Android goes to the channel that is named for reminders', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await nativeNotificationsAdapter.saveChannels(NAMES);

    await nativeNotificationsAdapter.replaceReminders([{ ...REMINDER, title: 'Start' }]);

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({ name: 'Reminders' })
    );
  });

  test('iOS creates no channel', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await nativeNotificationsAdapter.saveChannels(NAMES);

    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});
