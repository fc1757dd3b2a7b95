export type NotificationWrite = { kind: 'acknowledgeNotifications'; notificationIds: string[] };
