import { useStore } from 'zustand';

import { useSession } from '../contexts/SessionContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { OfflineBanner } from './OfflineBanner';

/** Renders nothing while the server is reachable. */
export function ConnectedOfflineBanner() {
  const isOnline = useIsOnline();
  const syncedAt = useStore(useSession().cache.store, (state) => (isOnline ? null : state.syncedAt));
  return isOnline ? null : <OfflineBanner lastSyncedAt={syncedAt} />;
}
