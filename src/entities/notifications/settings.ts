import type { Entity } from '../collections';
import type { Snapshot } from '../snapshot';
import { filterWrites } from '../writes';

export type NotificationSettings = Entity<'accounts'>['notificationSettings'];

const DEFAULT_SETTINGS: NotificationSettings = { disabledKinds: [], emailEnabled: true };

/** Returns the settings with the latest queued change applied. */
export function getNotificationSettings({ collections, writes, account }: Snapshot): NotificationSettings {
  const write = filterWrites(writes, 'saveNotificationSettings').at(-1);
  return write?.settings ?? collections.accounts.get(account.id)?.notificationSettings ?? DEFAULT_SETTINGS;
}
