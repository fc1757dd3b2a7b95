import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesceCalls } from '../entities/coalesceCalls';
import {
  applySyncPage,
  applyUpserts,
  type CollectionName,
  EMPTY_COLLECTIONS,
  type Entity,
  omitSyncedEntities,
  type SyncPage,
  type Upserts,
} from '../entities/collections';
import { logError } from '../entities/logError';
import { type CacheState, loadCacheStorage } from './cacheStorage';
import type { StorageNamespace } from './storageNamespace';

/** The phone's copy of the server's data. Methods update `store` first and resolve when the change is saved. */
export type SyncCache = {
  store: StoreApi<CacheState>;
  /** Applies the response to `GET /sync?since=<since>`. With `since` null the page replaces the cache. */
  applyPage(page: SyncPage, since: string | null): Promise<void>;
  /** Caches what `request` returns, except entities that a sync changed or purged while it ran. */
  fetchEntities(request: () => Promise<Upserts>): Promise<void>;
  /** Caches entities from a socket event. A cached entity is replaced only when `isNewer` returns true. */
  putEntities<Name extends CollectionName>(
    name: Name,
    entities: readonly Entity<Name>[],
    isNewer?: (incoming: Entity<Name>, cached: Entity<Name>) => boolean,
  ): Promise<void>;
  /** Makes the next sync start from empty. */
  resetCursor(): void;
};

export async function loadSyncCache(namespace: StorageNamespace): Promise<SyncCache> {
  const { initialState, saveState } = await loadCacheStorage(namespace);
  const store = createStore(() => initialState);
  const save = coalesceCalls(() => saveState(store.getState()).catch(logError));
  /** For each request in flight, the pages applied since it started. */
  const pagesByRequest = new Set<SyncPage[]>();

  function saveUpserts(upserts: Upserts): Promise<void> {
    store.setState(({ collections }) => ({ collections: applyUpserts(collections, upserts) }));
    return save();
  }

  return {
    store,
    applyPage: (page, since) => {
      pagesByRequest.forEach((pages) => pages.push(page));
      const previous = since === null ? { collections: EMPTY_COLLECTIONS, syncedAt: null } : store.getState();
      store.setState({
        collections: applySyncPage(previous.collections, page),
        cursor: page.cursor,
        syncedAt: page.hasMore ? previous.syncedAt : Date.now(),
      });
      return save();
    },
    fetchEntities: async (request) => {
      const pages: SyncPage[] = [];
      pagesByRequest.add(pages);
      try {
        const upserts = await request();
        await saveUpserts(pages.reduce(omitSyncedEntities, upserts));
      } finally {
        pagesByRequest.delete(pages);
      }
    },
    putEntities: (name, entities, isNewer) => {
      const collection = store.getState().collections[name];
      const newerEntities = entities.filter((entity) => {
        const cached = collection.get(entity.id);
        return !cached || isNewer?.(entity, cached);
      });
      return saveUpserts({ [name]: newerEntities });
    },
    resetCursor: () => store.setState({ cursor: null }),
  };
}
