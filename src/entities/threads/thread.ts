import type { Snapshot } from '../snapshot';
import type { QueuedWrite } from '../writes';
import {
  type ItemCreation,
  type ItemDeletion,
  listStoredEntries,
  type StoredEntry,
  type ThreadEntry,
  type ThreadItem,
} from './entries';
import { getReadMarker, type ReadMarker } from './readMarkers';

/** A conversation or a group's posts: the cache with the queued writes on top. */
export type Thread = ReadMarker & {
  id: string;
  /** Oldest first and without gaps. Queued items come last. */
  entries: readonly ThreadEntry[];
  /** What others wrote after the read position, oldest first. */
  unreadEntries: readonly StoredEntry[];
  /** Whether the server has items that precede `entries`. */
  hasOlder: boolean;
  /** The `before` parameter of the next history page. */
  historyCursor: number | undefined;
};

/** `items` and the writes may include those of other threads. */
type ThreadSource = {
  id: string;
  firstSequence: number | null;
  items: ReadonlyMap<string, ThreadItem>;
  creations: readonly (QueuedWrite & ItemCreation)[];
  deletions: readonly (QueuedWrite & ItemDeletion)[];
};

function buildQueuedEntry(write: QueuedWrite & ItemCreation, authorId: string): ThreadEntry {
  const { id, text, attachments, queuedAt } = write;
  return { id, authorId, text, images: attachments, createdAt: queuedAt, deleted: false, sequence: null, write };
}

function applyWrites(entries: readonly ThreadEntry[], source: ThreadSource, userId: string): readonly ThreadEntry[] {
  // After a lost acknowledgement, an item is in the cache and in the queue at once.
  const creations = source.creations.filter(({ id, threadId }) => threadId === source.id && !source.items.has(id));
  const deletions = source.deletions.filter(({ threadId }) => threadId === source.id);
  if (creations.length === 0 && deletions.length === 0) return entries;

  return [...entries, ...creations.map((write) => buildQueuedEntry(write, userId))].map((entry) => {
    const write = deletions.find(({ id }) => id === entry.id);
    if (!write) return entry;
    return write.status === 'failed' ? { ...entry, write } : { ...entry, text: '', images: [], deleted: true, write };
  });
}

export function buildThread(snapshot: Snapshot, source: ThreadSource): Thread {
  const { id, firstSequence } = source;
  const userId = snapshot.account.id;
  const marker = getReadMarker(snapshot, id);
  const storedEntries = listStoredEntries(source.items, id);

  // A sync also brings the deletion of an item that is older than the loaded history. That item is no cursor.
  const oldestEntry = storedEntries.find(({ deleted }) => !deleted);
  const hasOlder = firstSequence !== null && (oldestEntry?.sequence ?? Infinity) > firstSequence;
  const startIndex = hasOlder && oldestEntry ? storedEntries.indexOf(oldestEntry) : 0;

  return {
    ...marker,
    id,
    entries: applyWrites(startIndex > 0 ? storedEntries.slice(startIndex) : storedEntries, source, userId),
    unreadEntries: storedEntries.filter(
      ({ sequence, authorId, deleted }) => sequence > marker.readSequence && authorId !== userId && !deleted,
    ),
    hasOlder,
    historyCursor: oldestEntry?.sequence,
  };
}

/** Returns the number for a tab badge, which leaves out muted threads. */
export function countUnreadEntries(threads: readonly Thread[]): number {
  return threads.reduce((count, { muted, unreadEntries }) => count + (muted ? 0 : unreadEntries.length), 0);
}
