import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';

import type { Notice, NoticeCategory } from '../entities/notifications/notice';

const CHANNELS: Record<NoticeCategory, Omit<AndroidChannel, 'id'>> = {
  reminders: { name: 'Reminders', importance: AndroidImportance.HIGH },
  invitations: { name: 'Invitations', importance: AndroidImportance.HIGH },
  changes: { name: 'Changes and cancellations', importance: AndroidImportance.HIGH },
  meetings: { name: 'Meetings', importance: AndroidImportance.HIGH },
  messages: { name: 'Chat messages', importance: AndroidImportance.HIGH },
  groupPosts: { name: 'Group posts', importance: AndroidImportance.DEFAULT },
  news: { name: 'News', importance: AndroidImportance.DEFAULT },
  general: { name: 'Other', importance: AndroidImportance.HIGH },
};

const INVITATION_ACTIONS = [
  { id: 'accept', title: 'Accept' },
  { id: 'decline', title: 'Decline' },
];

export const ANDROID_CHANNELS: AndroidChannel[] = Object.entries(CHANNELS).map(([id, channel]) => ({
  id,
  sound: 'default',
  ...channel,
}));

export const IOS_INVITATION_CATEGORY: IOSNotificationCategory = { id: 'invitation', actions: INVITATION_ACTIONS };

/** Notifee renders the title and the body as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

export function toNotification(notice: Notice, platform: 'ios' | 'android'): Notification {
  const { id, title, body, category } = notice;
  const data = { notice: JSON.stringify(notice) };
  const isInvitation = notice.invitationAppointmentId !== undefined;

  if (platform === 'ios') {
    const actions = isInvitation ? { categoryId: IOS_INVITATION_CATEGORY.id } : {};
    return { id, title, body, data, ios: { sound: 'default', threadId: category, ...actions } };
  }
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: category,
      smallIcon: 'ic_notification',
      importance: CHANNELS[category].importance,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: isInvitation ? INVITATION_ACTIONS.map((action) => ({ title: action.title, pressAction: { id: action.id } })) : [],
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } }),
    },
  };
}

export function toNotice(notification: Notification): Notice {
  return JSON.parse(notification.data?.notice as string) as Notice;
}
