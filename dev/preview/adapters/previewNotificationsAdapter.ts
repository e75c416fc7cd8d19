import type { NotificationsAdapter } from '@/adapters/notifications/NotificationsAdapter';

const PUSH_TOKEN_KEY = 'preview.pushToken';
/** Storing `blocked` imitates a permission that the user has denied. */
const PERMISSION_KEY = 'preview.notificationPermission';
const REMINDERS_KEY = 'preview.reminders';

/** Like a device's token, it outlives sign-out. `GET /dev/pushes` lists what was sent to it. */
async function getPushToken(): Promise<string> {
  const token = localStorage.getItem(PUSH_TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}

/** A browser tab has no notification tray, so reminders are only listed in its local storage. */
export const previewNotificationsAdapter: NotificationsAdapter = {
  saveChannels: async () => {},
  requestPermission: async () => {},
  isPermissionBlocked: async () => localStorage.getItem(PERMISSION_KEY) === 'blocked',
  getPushToken,
  subscribeToPushToken: () => () => {},
  subscribeToOpenedLinks: () => () => {},
  replaceReminders: async (reminders) =>
    localStorage.setItem(REMINDERS_KEY, JSON.stringify(reminders)),
  dismissAll: async () => {},
};
