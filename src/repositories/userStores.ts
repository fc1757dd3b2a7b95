import type { KeyValueStorage } from '../clients/storage';
import type { NoticeLog } from '../entities/notifications/reconcileNotices';
import type { ReminderLog } from '../entities/notifications/reconcileReminders';
import { loadPersistedRecord, type PersistedRecord } from './persistedRecord';
import { createStorageNamespace, removeKeys } from './storageNamespace';
import { loadSyncCache, type SyncCache } from './syncCache';
import { loadWriteQueue, type WriteQueue } from './writeQueue';

const USERS_PREFIX = 'users/';

/** What this phone has shown and acknowledged since the sign-in. */
type NotificationLog = {
  /** Epoch milliseconds. */
  startedAt: number | null;
  /** Null until the first sync is complete. */
  notices: NoticeLog | null;
  reminders: ReminderLog;
  acknowledgedIds: string[];
};

/** Everything that the phone stores for one user. */
export type UserStores = {
  cache: SyncCache;
  queue: WriteQueue;
  /** Typed text that has not been submitted, by a key that its screen chooses. */
  drafts: PersistedRecord<Record<string, unknown>>;
  notificationLog: PersistedRecord<NotificationLog>;
  /** Waits for the saves in progress. Later changes are not saved. */
  closeStores(): Promise<void>;
};

function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

export async function loadUserStores(storage: KeyValueStorage, userId: string): Promise<UserStores> {
  const prefix = getUserPrefix(userId);
  const namespaces = {
    cache: createStorageNamespace(storage, `${prefix}cache/`),
    queue: createStorageNamespace(storage, `${prefix}queue/`),
    drafts: createStorageNamespace(storage, `${prefix}drafts/`),
    notificationLog: createStorageNamespace(storage, `${prefix}notificationLog/`),
  };
  const [cache, queue, drafts, notificationLog] = await Promise.all([
    loadSyncCache(namespaces.cache),
    loadWriteQueue(namespaces.queue),
    loadPersistedRecord<Record<string, unknown>>(namespaces.drafts, {}),
    loadPersistedRecord<NotificationLog>(namespaces.notificationLog, {
      startedAt: null,
      notices: null,
      reminders: {},
      acknowledgedIds: [],
    }),
  ]);

  return {
    cache,
    queue,
    drafts,
    notificationLog,
    closeStores: async () => {
      await Promise.all(Object.values(namespaces).map((namespace) => namespace.close()));
    },
  };
}

/** Keeps what the user wrote: the queue and the drafts. */
export function removeSyncedUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  const prefixes = ['cache/', 'notificationLog/'].map((name) => getUserPrefix(userId) + name);
  return removeKeys(storage, (key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

export function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(storage, (key) => key.startsWith(getUserPrefix(userId)));
}

export function removeOtherUsersData(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(storage, (key) => key.startsWith(USERS_PREFIX) && !key.startsWith(getUserPrefix(userId)));
}
