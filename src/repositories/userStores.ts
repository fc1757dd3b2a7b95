import type { KeyValueStorage } from '../clients/storage';
import { loadPersistedRecord, type PersistedRecord } from './persistedRecord';
import { createStorageNamespace, removeKeys } from './storageNamespace';
import { loadSyncCache, type SyncCache } from './syncCache';
import { loadWriteQueue, type WriteQueue } from './writeQueue';

const USERS_PREFIX = 'users/';

/** Everything that the phone stores for one user. */
export type UserStores = {
  cache: SyncCache;
  queue: WriteQueue;
  /** Typed text that has not been submitted, by a key that its screen chooses. */
  drafts: PersistedRecord<Record<string, unknown>>;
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
  };
  const [cache, queue, drafts] = await Promise.all([
    loadSyncCache(namespaces.cache),
    loadWriteQueue(namespaces.queue),
    loadPersistedRecord<Record<string, unknown>>(namespaces.drafts, {}),
  ]);

  return {
    cache,
    queue,
    drafts,
    closeStores: async () => {
      await Promise.all(Object.values(namespaces).map((namespace) => namespace.close()));
    },
  };
}

export function removeUserCache(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(storage, (key) => key.startsWith(`${getUserPrefix(userId)}cache/`));
}

export function removeUserData(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(storage, (key) => key.startsWith(getUserPrefix(userId)));
}

export function removeOtherUsersData(storage: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(storage, (key) => key.startsWith(USERS_PREFIX) && !key.startsWith(getUserPrefix(userId)));
}
