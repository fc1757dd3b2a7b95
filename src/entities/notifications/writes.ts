import type { paths } from '../../generated/api';
import type { NotificationSettings } from './settings';

export type DeviceRegistration = paths['/devices/current']['put']['requestBody']['content']['application/json'];

export type NotificationWrite =
  | { kind: 'acknowledgeNotifications'; notificationIds: string[] }
  | { kind: 'readNotifications'; notificationIds: string[] }
  | { kind: 'registerDevice'; registration: DeviceRegistration }
  | { kind: 'saveNotificationSettings'; settings: NotificationSettings };
