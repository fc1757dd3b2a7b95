import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Upserts } from '../../../../entities/collections';
import type { Thread } from '../../../../entities/threads/thread';
import { useSession } from '../../../contexts/SessionContext';
import { useIsOnline } from '../../../hooks/useIsOnline';

export type FetchHistoryPage = (before: number | undefined) => Promise<Upserts>;

export type ThreadHistory = {
  status: 'idle' | 'loading' | 'offline' | 'failed';
  requestPage: () => void;
  retry: () => void;
};

/** Adds older items to the cache, one page for each request. A request made offline waits for the connection. */
export function useThreadHistory({ id, hasOlder, historyCursor }: Thread, fetchPage: FetchHistoryPage): ThreadHistory {
  const { cache } = useSession();
  const isOnline = useIsOnline();
  // A thread without a cursor has nothing to scroll, so it starts out as requested.
  const [requestedCursor, setRequestedCursor] = useState<number>();

  const { isFetching, isError, refetch } = useQuery({
    queryKey: ['history', id, historyCursor],
    queryFn: () => cache.fetchEntities(() => fetchPage(historyCursor)).then(() => null),
    enabled: hasOlder && isOnline && requestedCursor === historyCursor,
    gcTime: 0,
  });

  function getStatus(): ThreadHistory['status'] {
    if (!hasOlder) return 'idle';
    if (!isOnline) return 'offline';
    if (isFetching) return 'loading';
    return isError ? 'failed' : 'idle';
  }

  return { status: getStatus(), requestPage: () => setRequestedCursor(historyCursor), retry: () => void refetch() };
}
