export type NotificationsAdapter = {
  /** Show the system's permission prompt, unless the user has already settled it. */
  requestPermission: () => Promise<void>;
  /** Resolve to the APNs or FCM token, or to `null` when the device cannot get one. */
  getPushToken: () => Promise<string | null>;
  /** Call `listener` with the link of each tapped notification, the launching one included. */
  subscribeToOpenedLinks: (listener: (link: string) => void) => () => void;
  /** Remove the delivered notifications from the system's tray. */
  dismissAll: () => Promise<void>;
};
