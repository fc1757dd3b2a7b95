import type { Notice, Trigger } from '../entities/notifications/notice';
import type { DeviceRegistration } from '../entities/notifications/writes';
import type { PermissionStatus } from './device';

/** A notice together with what the user did with it. */
export type PushMessage = { notice: Notice; action: 'open' | 'accept' | 'decline' };

export type PushGateway = {
  /** Prepares this installation to show notices and returns what the server stores for it. */
  register(token: string): Promise<DeviceRegistration>;
  /** Sets the handler for every app state, including a launch from a notification. Called once. */
  onMessage(handler: (message: PushMessage) => Promise<void>): void;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<PermissionStatus>;
  /** Android 13 and later report a blocked permission as `denied`. */
  getPermission(): Promise<PermissionStatus>;
  canScheduleExactTriggers(): Promise<boolean>;
  displayNotice(notice: Notice): Promise<void>;
  /** Replaces the trigger with the same notice id. Rejects when `trigger.timestamp` is not in the future. */
  scheduleTrigger(trigger: Trigger): Promise<void>;
  /** Returns the triggers that have not fired. */
  listTriggers(): Promise<Trigger[]>;
  /** Removes displayed notices and pending triggers. */
  cancelNotices(noticeIds: string[]): Promise<void>;
  cancelAllNotices(): Promise<void>;
};
