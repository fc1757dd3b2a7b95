import { useCallback, useState } from 'react';

import { useSession } from '../contexts/SessionContext';

/** Returns the props with which a list or a `RefreshControl` starts a sync. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const session = useSession();
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void session.synchronize().then(() => setRefreshing(false));
  }, [session]);

  return { refreshing, onRefresh };
}
