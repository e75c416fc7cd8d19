import type { NotificationsAdapter } from '@/adapters/notifications/NotificationsAdapter';

export const previewNotificationsAdapter: NotificationsAdapter = {};
