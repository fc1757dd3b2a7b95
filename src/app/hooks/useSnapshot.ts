import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Snapshot } from '../../entities/snapshot';
import { useSession } from '../contexts/SessionContext';
import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/** Re-renders on every change of the cache or the queue, and each minute. */
export function useSnapshot(): Snapshot {
  const { cache, queue } = useSession();
  const collections = useStore(cache.store, (state) => state.collections);
  const writes = useStore(queue.store, (state) => state.writes);
  const account = useCurrentUser();
  const now = useNow().getTime();
  return useMemo(() => ({ collections, writes, account, now }), [collections, writes, account, now]);
}
