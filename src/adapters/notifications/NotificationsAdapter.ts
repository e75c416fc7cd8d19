/** `time` is epoch milliseconds on the server's clock. */
export type Reminder = { time: number; title: string; body: string; link: string };

/** The categories that Android's settings list. A push names `updates` as its `channelId`. */
export type ChannelNames = { updates: string; reminders: string };

export type NotificationsAdapter = {
  /** Create Android's notification channels, or rename them. iOS has none. */
  saveChannels: (names: ChannelNames) => Promise<void>;
  /** Show the system's permission prompt, unless the user has already settled it. */
  requestPermission: () => Promise<void>;
  /** Whether only the system's settings can still turn notifications on. */
  isPermissionBlocked: () => Promise<boolean>;
  /** Resolve to the APNs or FCM token, or to `null` when the device cannot get one. */
  getPushToken: () => Promise<string | null>;
  /** Call `listener` with the new token when APNs or FCM replaces it. It may repeat a token. */
  subscribeToPushToken: (listener: (token: string) => void) => () => void;
  /** Call `listener` with the link of each tapped notification, the launching one included. */
  subscribeToOpenedLinks: (listener: (link: string) => void) => () => void;
  /** Replace every scheduled notification. The system shows them without the app or a signal. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Remove the delivered notifications from the system's tray. */
  dismissAll: () => Promise<void>;
};
