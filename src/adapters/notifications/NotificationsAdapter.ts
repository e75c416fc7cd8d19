export type NotificationsAdapter = Record<string, never>;
