import type { Entity } from '../collections';
import type { Snapshot } from '../snapshot';
import { filterWrites, type QueuedWrite } from '../writes';

/** The news has no entity of its own, so its thread id is that of the scope that everyone shares. */
export const NEWS_THREAD_ID = '00000000-0000-0000-0000-000000000000';

/** The user has read the thread's items whose `sequence` is at most `readSequence`. */
export type ReadMarker = Pick<Entity<'readMarkers'>, 'readSequence' | 'muted'>;

export type ReadMarkerWrite = { kind: 'updateReadMarker'; threadId: string; changes: Partial<ReadMarker> };

/** Returns the marker that the server will hold once it has `writes`. */
export function resolveReadMarker(
  cachedMarker: ReadMarker | undefined,
  writes: readonly QueuedWrite[],
  threadId: string,
): ReadMarker {
  return filterWrites(writes, 'updateReadMarker')
    .filter((write) => write.threadId === threadId)
    .reduce(
      (marker, { changes }) => ({
        readSequence: Math.max(marker.readSequence, changes.readSequence ?? 0),
        muted: changes.muted ?? marker.muted,
      }),
      { readSequence: cachedMarker?.readSequence ?? 0, muted: cachedMarker?.muted ?? false },
    );
}

export function getReadMarker({ collections, writes }: Snapshot, threadId: string): ReadMarker {
  return resolveReadMarker(collections.readMarkers.get(threadId), writes, threadId);
}
