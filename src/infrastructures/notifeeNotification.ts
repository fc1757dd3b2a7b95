import {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';

import type { Notice, NotificationKind } from '../entities/notifications/notice';

const { HIGH, DEFAULT } = AndroidImportance;
const CHANGES_CHANNEL = { id: 'changes', name: 'Changes and cancellations', importance: HIGH };
const OTHER_CHANNEL = { id: 'other', name: 'Other', importance: HIGH };

const CHANNELS: Record<NotificationKind, AndroidChannel> = {
  reminder: { id: 'reminders', name: 'Reminders', importance: HIGH },
  invitation: { id: 'invitations', name: 'Invitations', importance: HIGH },
  changed: CHANGES_CHANNEL,
  cancelled: CHANGES_CHANNEL,
  removed: CHANGES_CHANNEL,
  meeting: { id: 'meetings', name: 'Meetings', importance: HIGH },
  message: { id: 'messages', name: 'Chat messages', importance: HIGH },
  groupPost: { id: 'groupPosts', name: 'Group posts', importance: DEFAULT },
  news: { id: 'news', name: 'News', importance: DEFAULT },
  deletionRequest: OTHER_CHANNEL,
  test: OTHER_CHANNEL,
};

const INVITATION_ACTIONS = [
  { id: 'accept', title: 'Accept' },
  { id: 'decline', title: 'Decline' },
];

export const ANDROID_CHANNELS: AndroidChannel[] = [...new Set(Object.values(CHANNELS))].map((channel) => ({
  sound: 'default',
  ...channel,
}));

/** The actions open the app, because on iOS React Native starts only with a window. */
export const IOS_INVITATION_CATEGORY: IOSNotificationCategory = {
  id: 'invitation',
  actions: INVITATION_ACTIONS.map((action) => ({ ...action, foreground: true })),
};

/** Notifee renders the title and the body as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

export function toNotification(notice: Notice, platform: 'ios' | 'android'): Notification {
  const { id, title, body } = notice;
  const channel = CHANNELS[notice.kind];
  const data = { notice: JSON.stringify(notice) };
  const isInvitation = notice.invitationAppointmentId !== undefined;

  if (platform === 'ios') {
    const actions = isInvitation ? { categoryId: IOS_INVITATION_CATEGORY.id } : {};
    return { id, title, body, data, ios: { sound: 'default', threadId: channel.id, ...actions } };
  }
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      importance: channel.importance,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: isInvitation
        ? INVITATION_ACTIONS.map((action) => ({ title: action.title, pressAction: { id: action.id } }))
        : [],
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeHtml(body) } }),
    },
  };
}

export function toNotice(notification: Notification): Notice {
  return JSON.parse(notification.data?.notice as string) as Notice;
}
