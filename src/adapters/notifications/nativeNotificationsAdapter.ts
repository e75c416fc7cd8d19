import type { NotificationsAdapter } from './NotificationsAdapter';

export const nativeNotificationsAdapter: NotificationsAdapter = {};
