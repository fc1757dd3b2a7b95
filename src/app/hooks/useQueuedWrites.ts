import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { filterWrites, type QueuedWrite, type WriteKind, type WriteOfKind } from '../../entities/writes';
import { useSession } from '../contexts/SessionContext';

/** Returns the queued writes of `kinds`, oldest first. The array keeps its identity until one of them changes. */
export function useQueuedWrites<Kind extends WriteKind>(...kinds: Kind[]): QueuedWrite<WriteOfKind<Kind>>[] {
  return useStore(
    useSession().queue.store,
    useShallow(({ writes }) => filterWrites(writes, ...kinds)),
  );
}
