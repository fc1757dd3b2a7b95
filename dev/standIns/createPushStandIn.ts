import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PushGateway, PushMessage } from '../../src/clients/pushGateway';
import type { Notice, Trigger } from '../../src/entities/notifications/notice';
import { type DeviceStore, requestPermission } from './device';

/** Android's limit, which is the lower one. */
const MAX_TRIGGER_COUNT = 50;

export type NotificationCentre = {
  displayed: Notice[];
  triggers: Trigger[];
  /** Every notice that has alerted, oldest first. */
  history: Notice[];
};

export type PushStandIn = {
  pushGateway: PushGateway;
  notifications: StoreApi<NotificationCentre>;
  /** Does what the operating system does when time passes. */
  fireDueTriggers(): void;
  /** Does what the operating system does when the user taps a notice or one of its actions. */
  pressNotice(message: PushMessage): Promise<void>;
};

/** A notification centre in memory, with the limits of the phones' own. */
export function createPushStandIn(device: DeviceStore): PushStandIn {
  const notifications = createStore<NotificationCentre>(() => ({ displayed: [], triggers: [], history: [] }));
  let handleMessage: Parameters<PushGateway['onMessage']>[0] | undefined;

  const isGranted = (name: 'notifications' | 'exactAlarms'): boolean =>
    device.getState().permissions[name] === 'granted';

  function displayNotice(notice: Notice): void {
    if (!isGranted('notifications')) return;
    notifications.setState(({ displayed, history }) => ({
      displayed: [...displayed.filter(({ id }) => id !== notice.id), notice],
      history: [...history, notice],
    }));
  }

  function scheduleTrigger(trigger: Trigger): void {
    const otherTriggers = notifications.getState().triggers.filter(({ notice }) => notice.id !== trigger.notice.id);
    if (trigger.timestamp <= Date.now()) throw new Error(`timestamp=${trigger.timestamp} is not in the future`);
    if (otherTriggers.length >= MAX_TRIGGER_COUNT) throw new Error(`More than ${MAX_TRIGGER_COUNT} triggers`);
    if (trigger.isExact && !isGranted('exactAlarms')) return;
    notifications.setState({ triggers: [...otherTriggers, trigger] });
  }

  function cancelNotices(noticeIds: string[]): void {
    notifications.setState(({ displayed, triggers }) => ({
      displayed: displayed.filter(({ id }) => !noticeIds.includes(id)),
      triggers: triggers.filter(({ notice }) => !noticeIds.includes(notice.id)),
    }));
  }

  return {
    notifications,
    pushGateway: {
      register: async (token) => ({ pushToken: token, platform: 'android' }),
      onMessage: (handler) => {
        handleMessage = handler;
      },
      requestPermission: async () => requestPermission(device, 'notifications'),
      getPermission: async () => device.getState().permissions.notifications,
      canScheduleExactTriggers: async () => isGranted('exactAlarms'),
      displayNotice: async (notice) => displayNotice(notice),
      scheduleTrigger: async (trigger) => scheduleTrigger(trigger),
      listTriggers: async () => notifications.getState().triggers,
      cancelNotices: async (noticeIds) => cancelNotices(noticeIds),
      cancelAllNotices: async () => notifications.setState({ displayed: [], triggers: [] }),
    },
    fireDueTriggers: () => {
      for (const { notice, timestamp } of notifications.getState().triggers) {
        if (timestamp > Date.now()) continue;
        cancelNotices([notice.id]);
        displayNotice(notice);
      }
    },
    pressNotice: async (message) => {
      cancelNotices([message.notice.id]);
      await handleMessage?.(message);
    },
  };
}
