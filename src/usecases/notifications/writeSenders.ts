import type { NotificationWrite } from '../../entities/notifications/writes';
import type { WriteSenders } from '../queue/writeSender';

const MAX_IDS_PER_REQUEST = 1000;

async function sendInBatches(ids: string[], send: (ids: string[]) => Promise<unknown>): Promise<void> {
  for (let index = 0; index < ids.length; index += MAX_IDS_PER_REQUEST) {
    await send(ids.slice(index, index + MAX_IDS_PER_REQUEST));
  }
}

export const notificationWriteSenders: WriteSenders<NotificationWrite> = {
  acknowledgeNotifications: async ({ api }, { notificationIds }) => {
    await sendInBatches(notificationIds, (ids) => api.POST('/notifications/acknowledge', { body: { ids } }));
    // An acknowledgement changes nothing that a sync would bring.
    return {};
  },
  readNotifications: ({ api }, { notificationIds }) =>
    sendInBatches(notificationIds, (ids) => api.POST('/notifications/read', { body: { ids } })),
  registerDevice: async ({ api }, { registration }) => {
    await api.PUT('/devices/current', { body: registration });
    return {};
  },
  saveNotificationSettings: async ({ api }, { settings }) => {
    await api.PUT('/notification-settings', { body: settings });
  },
};
