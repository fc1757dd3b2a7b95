import { useStore } from 'zustand';

import type { CollectionName, Collections, Entity } from '../../entities/collections';
import { useSession } from '../contexts/SessionContext';

/** Returns the collection by id. Its identity changes only when one of its entities does. */
export function useCollection<Name extends CollectionName>(name: Name): Collections[Name] {
  return useStore(useSession().cache.store, ({ collections }) => collections[name]);
}

export function useEntity<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): Entity<Name> | undefined {
  return useStore(useSession().cache.store, ({ collections }) => collections[name].get(id ?? ''));
}

/** Returns false until the first sync is complete. Before that, a missing entity may only be late. */
export function useHasSynced(): boolean {
  return useStore(useSession().cache.store, ({ syncedAt }) => syncedAt !== null);
}
