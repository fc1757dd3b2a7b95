import type { Notification, TimestampTrigger, TimestampTriggerAlarmManager } from '@notifee/react-native';
import type * as ReactNative from 'react-native';

import type * as Adapter from '../../src/infrastructures/createNotifeePushGateway';

type Platform = 'ios' | 'android';

const MAX_TRIGGER_COUNTS = { ios: 64, android: 50 };
/** Notifee's `AlarmType.SET_EXACT` and the values after it. */
const FIRST_EXACT_ALARM_TYPE = 2;

/** A fake of Notifee's native module. Like the real one, it drops silently what the system does not allow. */
function createNativeModule(platform: Platform) {
  const system = {
    authorizationStatus: 1,
    allowsExactAlarms: true,
    channelIds: [] as string[],
    displayed: [] as Notification[],
    triggers: new Map<string | undefined, { notification: Notification; trigger: TimestampTrigger }>(),
    initialNotification: null as Notification | null,
  };
  const getSettings = async () => ({
    authorizationStatus: system.authorizationStatus,
    android: { alarm: Number(system.allowsExactAlarms) },
  });

  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setNotificationCategories: jest.fn(),
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    getInitialNotification: async () =>
      system.initialNotification && { notification: system.initialNotification, pressAction: { id: 'default' } },
    createChannels: async (channels: { id: string }[]) => void system.channelIds.push(...channels.map(({ id }) => id)),
    displayNotification: async (notification: Notification) => {
      const hasChannel = platform === 'ios' || system.channelIds.includes(notification.android?.channelId ?? '');
      if (hasChannel && system.authorizationStatus > 0) system.displayed.push(notification);
    },
    createTriggerNotification: async (notification: Notification, trigger: TimestampTrigger) => {
      const { type = 0 } = trigger.alarmManager as TimestampTriggerAlarmManager;
      const isForbidden = platform === 'android' && type >= FIRST_EXACT_ALARM_TYPE && !system.allowsExactAlarms;
      const isFull = system.triggers.size >= MAX_TRIGGER_COUNTS[platform] && !system.triggers.has(notification.id);
      if (!isForbidden && !isFull) system.triggers.set(notification.id, { notification, trigger });
    },
    getTriggerNotifications: async () => [...system.triggers.values()],
    cancelAllNotificationsWithIds: async (ids: string[]) => ids.forEach((id) => system.triggers.delete(id)),
    cancelAllNotifications: async () => system.triggers.clear(),
  };
  return { system, nativeModule };
}

/** Loads the adapter and Notifee's real JavaScript, with its validation, for `platform`. */
export function loadNotifeeGateway(platform: Platform) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual<typeof ReactNative>('react-native');
  const { system, nativeModule } = createNativeModule(platform);
  Object.defineProperties(Platform, { OS: { value: platform }, Version: { value: nativeModule.ANDROID_API_LEVEL } });
  NativeModules.NotifeeApiModule = nativeModule;
  const adapter = jest.requireActual<typeof Adapter>('../../src/infrastructures/createNotifeePushGateway');

  return {
    gateway: adapter.createNotifeePushGateway(),
    system,
    emitEvent: (appState: 'foreground' | 'background', event: object) =>
      DeviceEventEmitter.emit(`app.notifee.notification-event${appState === 'background' ? '-background' : ''}`, event),
  };
}
