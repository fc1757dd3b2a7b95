import type { NotificationSettings } from './settings';

export type NotificationWrite =
  | { kind: 'acknowledgeNotifications'; notificationIds: string[] }
  | { kind: 'readNotifications'; notificationIds: string[] }
  | { kind: 'saveNotificationSettings'; settings: NotificationSettings };
