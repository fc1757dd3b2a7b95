import type { NotificationWrite } from '../../entities/notifications/writes';
import type { WriteSenders } from '../queue/writeSender';

export const notificationWriteSenders: WriteSenders<NotificationWrite> = {
  acknowledgeNotifications: () => Promise.resolve({}),
};
