import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ChannelNames, NotificationsAdapter, Reminder } from './NotificationsAdapter';

import { getNow } from '@/utils/clock';

// Without a handler, a notification that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function saveChannels(names: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const [channelId, name] of Object.entries(names)) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
}

async function requestPermission(): Promise<void> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync();
  }
}

async function isPermissionBlocked(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && !canAskAgain;
}

async function getPushToken(): Promise<string | null> {
  try {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return String(data);
  } catch {
    // Android has no token without Firebase configuration, and iOS none without the entitlement.
    return null;
  }
}

function subscribeToPushToken(listener: (token: string) => void): () => void {
  const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
  return () => subscription.remove();
}

function subscribeToOpenedLinks(listener: (link: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    // The library keeps the last response, which the next subscriber would open again.
    Notifications.clearLastNotificationResponse();
    const link = response?.notification.request.content.data?.link;
    if (typeof link === 'string') {
      listener(link);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function scheduleReminder({ time, title, body, link }: Reminder): Promise<string> {
  const phoneClockOffsetMs = Date.now() - getNow();
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { link } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time + phoneClockOffsetMs,
      channelId: 'reminders' satisfies keyof ChannelNames,
    },
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // iOS refuses to schedule without the permission.
  if (!(await Notifications.getPermissionsAsync()).granted) {
    return;
  }
  // iOS rejects a time that has just passed, which must not cancel the later reminders.
  await Promise.allSettled(reminders.map(scheduleReminder));
}

export const nativeNotificationsAdapter: NotificationsAdapter = {
  saveChannels,
  requestPermission,
  isPermissionBlocked,
  getPushToken,
  subscribeToPushToken,
  subscribeToOpenedLinks,
  replaceReminders,
  dismissAll: Notifications.dismissAllNotificationsAsync,
};
