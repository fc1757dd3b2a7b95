import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../clients/device';
import type { PushGateway, PushMessage } from '../clients/pushGateway';
import { logError } from '../entities/logError';
import { ANDROID_CHANNELS, IOS_INVITATION_CATEGORY, toNotice, toNotification } from './notifeeNotification';

const FIRST_ANDROID_VERSION_WITH_PROMPT = 33;

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';

  const canPrompt =
    Platform.OS === 'android'
      ? Platform.Version >= FIRST_ANDROID_VERSION_WITH_PROMPT
      : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return canPrompt ? 'denied' : 'blocked';
}

function toPushMessage({ type, detail }: Event): PushMessage | null {
  if (!detail.notification || (type !== EventType.PRESS && type !== EventType.ACTION_PRESS)) return null;

  const actionId = detail.pressAction?.id;
  const action = actionId === 'accept' || actionId === 'decline' ? actionId : 'open';
  return { notice: toNotice(detail.notification), action };
}

/** Shows notices as local notifications. No push vendor is involved: the app itself receives them from the server. */
export function createNotifeePushGateway(): PushGateway {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return {
    register: async (token) => {
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.setNotificationCategories([IOS_INVITATION_CATEGORY]);
      return { pushToken: token, platform };
    },
    onMessage: (handler) => {
      async function handleEvent(event: Event): Promise<void> {
        const message = toPushMessage(event);
        if (message) await handler(message);
      }

      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent((event) => void handleEvent(event).catch(logError));
      // iOS reports a launch from a notification as a foreground event.
      if (platform === 'android') {
        notifee
          .getInitialNotification()
          .then((detail) => detail && handleEvent({ type: EventType.PRESS, detail }))
          .catch(logError);
      }
    },
    requestPermission: async () => toPermissionStatus(await notifee.requestPermission()),
    getPermission: async () => toPermissionStatus(await notifee.getNotificationSettings()),
    canScheduleExactTriggers: async () => {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    displayNotice: async (notice) => {
      await notifee.displayNotification(toNotification(notice, platform));
    },
    scheduleTrigger: async ({ notice, timestamp, isExact }) => {
      const notification = toNotification(notice, platform);
      // Android drops an exact trigger silently when the exact-alarm permission is denied.
      const alarmType = isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(
        { ...notification, data: { ...notification.data, schedule: JSON.stringify({ timestamp, isExact }) } },
        { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type: alarmType } },
      );
    },
    listTriggers: async () => {
      const triggerNotifications = await notifee.getTriggerNotifications();
      return triggerNotifications.map(({ notification }) => ({
        notice: toNotice(notification),
        ...(JSON.parse(notification.data?.schedule as string) as { timestamp: number; isExact: boolean }),
      }));
    },
    cancelNotices: async (noticeIds) => {
      if (noticeIds.length > 0) await notifee.cancelAllNotifications(noticeIds);
    },
    cancelAllNotices: () => notifee.cancelAllNotifications(),
  };
}
